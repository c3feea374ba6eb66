import {
  answerFormFields,
  LIMITS,
  type AnswerForm,
  type Decision,
  type ReleaseRequest,
} from '@site-records/domain';
import {
  errorAt,
  signaturePad,
  validity,
} from '../../../publicPages/formParts';
import { html, type Html } from '../../../publicPages/html';
import { PAGE_WORDS } from './pageWords';

export interface FormView {
  form: AnswerForm;
  signature: string;
  errors: Record<string, string>;
  seen: string;
}

const INPUTS = {
  name: html`autocomplete="name" required`,
  company: html`autocomplete="organization"`,
  registration: html`autocomplete="off"`,
};

const input = (name: keyof typeof INPUTS, view: FormView) =>
  html`<div class="field">
    <label for="${name}">${answerFormFields[name].is.label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${view.form[name]}"
      maxlength="${LIMITS.textCharacters}"
      ${INPUTS[name]}
      ${validity(name, view)}
    />
    ${errorAt(name, view)}
  </div>`;

export function answerForm(
  { kind, answers }: ReleaseRequest,
  view: FormView,
  getsCopy: boolean,
): Html {
  const { form, signature, seen } = view;
  const { choices, buttons } = PAGE_WORDS[kind];
  const choice = ([decision, words]: [string, string]) =>
    html`<label>
      <input
        type="radio"
        name="decision"
        value="${decision}"
        data-button="${buttons[decision as Decision]}"
        required
        ${form.decision === decision && 'checked'}
      />
      ${words}
    </label>`;
  return html`<form method="post">
    <input type="hidden" name="seen" value="${seen}" />
    <input type="hidden" name="after" value="${answers.length}" />
    <h2 id="decision">Your decision</h2>
    <div class="answers stacked" role="radiogroup" aria-labelledby="decision">
      ${Object.entries(choices).map(choice)}
    </div>
    ${errorAt('decision', view)}
    <div class="field" id="note-field">
      <label for="note">Conditions, or your reason</label>
      <textarea
        id="note"
        name="note"
        rows="3"
        dir="auto"
        maxlength="${LIMITS.textCharacters}"
        ${validity('note', view)}
      >
${form.note}</textarea>
      ${errorAt('note', view)}
    </div>
    ${input('name', view)} ${input('company', view)}
    ${input('registration', view)} ${signaturePad(signature, view)}
    <p class="quiet">
      No account is needed.
      ${getsCopy ? 'You get a copy of the sealed record.' : 'The sealed record will be at this link.'}
    </p>
    <button id="send">Sign and send</button>
  </form>`;
}
