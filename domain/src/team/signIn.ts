import { field, type ValuesOf } from '../records';

const email = field.email('Email');

/** The sign-in forms, declared once for the screens and the API. */
export const codeRequestFields = { email };

export const codeCheckFields = { email, code: field.text('Code') };

export const newCompanyFields = {
  name: field.text('Company name'),
  displayName: field.text('Your name'),
  /** For the first company on a server with mail. */
  setupCode: field.note('Setup code', { long: false }),
};

export type NewCompany = ValuesOf<typeof newCompanyFields> & {
  /** The same at every try, so that a lost reply makes no second company. */
  requestId?: string;
};
