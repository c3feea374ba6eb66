import { field } from '../records';

const email = field.email('Email');

/** The sign-in forms, declared once for the screens and the API. */
export const codeRequestFields = { email };

export const codeCheckFields = { email, code: field.text('Code') };

export const newCompanyFields = {
  name: field.text('Company name'),
  displayName: field.text('Your name'),
};
