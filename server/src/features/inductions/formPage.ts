import {
  answerName,
  ANSWERS,
  SIGNING_MEANS,
  workerFields,
  wordingIdOf,
  type Induction,
  type InductionForm,
  type Project,
} from '@site-records/domain';
import { errorAt, signaturePad, validity } from '../../publicPages/formParts';
import { html, type Html } from '../../publicPages/html';
import { notice, PAD_SCRIPT, pageFrame } from '../../publicPages/pageFrame';

export interface FormView {
  induction: Induction;
  form: InductionForm;
  /** Offered as the worker's company. */
  firms: readonly string[];
  /** By field name. */
  errors: Record<string, string>;
  /** Names this filling-in, so that sending it twice issues one pass. */
  attempt: string;
  /** Whether it renews the pass that this browser holds. */
  renewing: boolean;
  /** A pass code that was typed and not recognised. */
  code?: string;
  /** Above the form. */
  lead?: Html;
}

const INPUTS = {
  personName: html`autocomplete="name" autocapitalize="words" required`,
  company: html`autocomplete="organization" autocapitalize="words" list="firms"`,
  phone: html`autocomplete="tel" type="tel"`,
};

const input = (name: keyof typeof INPUTS, view: FormView) =>
  html`<div class="field">
    <label for="${name}">${workerFields[name].is.label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${view.form[name]}"
      ${INPUTS[name]}
      ${validity(name, view)}
    />
    ${errorAt(name, view)}
  </div>`;

function question(text: string, index: number, view: FormView) {
  const name = answerName(index);
  const choices = Object.entries(ANSWERS).map(
    ([value, words]) =>
      html`<label>
        <input
          type="radio"
          name="${name}"
          value="${value}"
          required
          ${view.form[name] === value && 'checked'}
        />
        ${words}
      </label>`,
  );
  return html`<div
    class="card"
    role="radiogroup"
    aria-labelledby="${name}-text"
    ${validity(name, view)}
  >
    <strong class="written" id="${name}-text" dir="auto">${text}</strong>
    <div class="answers">${choices}</div>
    ${errorAt(name, view)}
  </div>`;
}

/** It is part of the form, so that a wrong code sends back all that was entered. */
const passEntry = (code = '', error?: string) =>
  html`<details class="card" ${!!error && 'open'}>
    <summary>Already inducted? Use your pass</summary>
    <div class="entry">
      <div class="field">
        <label for="code">Pass code</label>
        <input
          id="code"
          name="code"
          value="${code}"
          autocomplete="off"
          autocapitalize="characters"
          spellcheck="false"
        />
        ${error && html`<p class="error" role="alert">${error}</p>`}
      </div>
      <button class="plain" name="do" value="usePass" formnovalidate>
        Use pass
      </button>
    </div>
  </details>`;

export function formPage(project: Project, view: FormView): Html {
  const { induction, form, errors, attempt, renewing, lead } = view;
  const { code: codeError, ...marked } = errors;
  const questions = induction.questions.map(({ text }, index) =>
    question(text, index, view),
  );
  return pageFrame(
    'Site induction',
    project.name,
    html`${
        Object.keys(marked).length > 0 &&
        notice('fail', 'You are not signed in yet. Check what is marked below.')
      }
      ${lead}
      <form method="post">
        ${!renewing && passEntry(view.code, codeError)}
        <input
          type="hidden"
          name="do"
          value="${renewing ? 'renew' : 'induct'}"
        />
        <input type="hidden" name="attempt" value="${attempt}" />
        <input
          type="hidden"
          name="wordingId"
          value="${wordingIdOf(induction)}"
        />
        <p class="card written" dir="auto">${induction.contentText}</p>
        ${questions.length > 0 && html`<h2>Questions</h2>`} ${questions}
        <h2>Your details</h2>
        ${input('personName', view)} ${input('company', view)}
        <datalist id="firms">
          ${view.firms.map(name => html`<option value="${name}"></option>`)}
        </datalist>
        ${input('phone', view)} ${signaturePad(form.signature, view)}
        <p class="quiet">${SIGNING_MEANS}</p>
        <button>Finish and sign in</button>
      </form>
      <script src="${PAD_SCRIPT}"></script>`,
  );
}
