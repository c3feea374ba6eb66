import {
  blankInductionForm,
  currentInduction,
  derivedId,
  findPass,
  inductionFormFields,
  isId,
  looseName,
  newId,
  NO_INDUCTION,
  objectSchema,
  passStanding,
  PLAIN_WORDS,
  readFirmsOnSite,
  Refusal,
  refuse,
  signInSteps,
  signOutSteps,
  standingWords,
  wordingIdOf,
  type Gate,
  type Induction,
  type InductionForm,
  type PassStanding,
  type Project,
} from '@site-records/domain';
import type { ServerContext } from '../../context';
import { formPage, type FormView } from './formPage';
import { html, type Html } from '../../publicPages/html';
import { notice, pageFrame } from '../../publicPages/pageFrame';
import { nightSignOut, passPage, someoneElse } from './passPage';
import { gateOf, inductVisitor, moveVisitor } from './visitors';

/** One request from someone who has the site's link. */
export interface Visit {
  context: ServerContext;
  gate: Gate;
  induction: Induction | undefined;
  /** Of the pass that their browser holds. */
  standing: PassStanding | undefined;
  /** For the form to offer. */
  firms: readonly string[];
}

/** A page to show, or else the pass for the browser to hold (empty for none) as it goes back to the link. */
export type Outcome = { status: number; page: Html } | { passCode: string };

export async function openVisit(
  context: ServerContext,
  project: Project,
  passCode: string,
): Promise<Visit> {
  const gate = gateOf(context.ledger.read(project.companyId), project);
  const pass = await findPass(gate, passCode);
  const standing = pass && (await passStanding(gate, pass));
  return {
    context,
    gate,
    induction: await currentInduction(gate.reader, project.id),
    standing,
    firms: standing?.inducted
      ? []
      : await readFirmsOnSite(gate.reader, project, gate.now),
  };
}

const CHANGED = 'The induction has changed. Read it, and sign again.';

/** The pass for someone who is inducted or has still to sign out, and otherwise the form. */
export function visitPage(visit: Visit): Html {
  const { standing, gate } = visit;
  if (standing && (standing.inducted || standing.openVisits.length > 0)) {
    return passPage(gate.project, standing);
  }
  const lead =
    standing &&
    html`${!!standing.since && notice('pass', standingWords(standing, gate.project))}
    ${nightSignOut(standing)} ${notice('hold', CHANGED)}
    ${someoneElse(standing)}`;
  return formFor(visit, { renewing: !!standing, lead });
}

function formFor(
  { gate: { project }, induction, standing, firms }: Visit,
  shown: Partial<FormView>,
): Html {
  if (!induction) {
    return pageFrame(
      'Site induction',
      project.name,
      notice('hold', NO_INDUCTION),
    );
  }
  return formPage(project, {
    induction,
    form: blankInductionForm(
      induction,
      shown.renewing ? standing?.pass : undefined,
    ),
    firms,
    errors: {},
    attempt: newId(),
    renewing: false,
    ...shown,
  });
}

function errorsIn(induction: Induction, form: InductionForm) {
  const { error } = objectSchema(inductionFormFields(induction)).validate(
    form,
    {
      ...PLAIN_WORDS,
      abortEarly: false,
    },
  );
  return Object.fromEntries(
    (error?.details ?? []).map(({ path, message }) => [path[0], message]),
  ) as Record<string, string>;
}

/** What was entered, to be shown again. A signature that is no picture is left out, as are answers to an older wording. */
function readForm(induction: Induction, sent: URLSearchParams) {
  const form = blankInductionForm(induction);
  Object.keys(form).forEach(
    name => (form[name] = sent.get(name)?.trim() ?? ''),
  );
  const errors = errorsIn(induction, form);
  const changed = sent.get('wordingId') !== wordingIdOf(induction);
  const shown = changed
    ? blankInductionForm(induction, form)
    : { ...form, signature: errors.signature ? '' : form.signature };
  return { form, errors, changed, shown };
}

async function induct(visit: Visit, sent: URLSearchParams): Promise<Outcome> {
  const { context, gate, induction } = visit;
  const attempt = sent.get('attempt') ?? '';
  if (!induction || !isId(attempt)) {
    return { status: 422, page: visitPage(visit) };
  }
  const { form, errors, changed, shown } = readForm(induction, sent);
  const held = sent.get('do') === 'renew' ? visit.standing?.pass : undefined;
  const again = (status: number, view: Partial<FormView>) => ({
    status,
    page: formFor(visit, { form: shown, attempt, renewing: !!held, ...view }),
  });

  if (changed) {
    return again(409, { lead: notice('hold', CHANGED) });
  }
  if (Object.keys(errors).length > 0) {
    return again(422, { errors });
  }
  // The name is part of it because, on a shared phone, the next worker may go back to the same form.
  const passId = held?.id ?? derivedId(attempt, looseName(form.personName));
  try {
    const inducting = { induction, form, passId };
    return { passCode: await inductVisitor(context, gate.project, inducting) };
  } catch (error) {
    if (error instanceof Refusal && error.code === 'bad_file') {
      const unsigned = { ...form, signature: '' };
      return again(422, {
        form: unsigned,
        errors: { signature: error.message },
      });
    }
    throw error;
  }
}

async function takePass(visit: Visit, sent: URLSearchParams): Promise<Outcome> {
  const code = sent.get('code') ?? '';
  const entered = visit.induction && {
    form: readForm(visit.induction, sent).shown,
  };
  const pass = await findPass(visit.gate, code);
  const { status, message } = refuse.codeNotRecognised();
  return pass
    ? { passCode: pass.code }
    : {
        status,
        page: formFor(visit, { ...entered, code, errors: { code: message } }),
      };
}

/** Does what a form's `do` field asks. */
export async function actOn(
  visit: Visit,
  sent: URLSearchParams,
): Promise<Outcome> {
  const { context, gate, standing } = visit;
  const asked = sent.get('do');
  // Enter in any box presses the form's first button, which is Use pass.
  const byEnter =
    asked === 'usePass' && !sent.get('code') && !!sent.get('personName');
  if (asked === 'induct' || asked === 'renew' || byEnter) {
    return induct(visit, sent);
  }
  if (asked === 'usePass') {
    return takePass(visit, sent);
  }
  if (asked === 'forget' || !standing) {
    return { passCode: '' };
  }
  if (asked === 'signOut') {
    await moveVisitor(context, gate.project, standing.pass, signOutSteps);
  } else if (asked === 'signIn' && standing.inducted) {
    await moveVisitor(context, gate.project, standing.pass, signInSteps);
  }
  return { passCode: standing.pass.code };
}
