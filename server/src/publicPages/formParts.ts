import { html } from './html';
import { notice } from './pageFrame';

interface Marked {
  /** By field name. */
  errors: Record<string, string>;
}

export const errorAt = (name: string, { errors }: Marked) =>
  errors[name] && html`<p class="error" id="${name}-error">${errors[name]}</p>`;

export const validity = (name: string, { errors }: Marked) =>
  errors[name] && html`aria-invalid="true" aria-describedby="${name}-error"`;

/** The page's script makes it take ink. `signature` is one that was drawn before, as a data URI. */
export const signaturePad = (signature: string, view: Marked) =>
  html`<h2>Signature</h2>
    <div class="pad">
      <canvas role="img" aria-label="Signature pad"></canvas>
      ${signature && html`<img src="${signature}" alt="Your signature" />`}
      <button type="button">Clear</button>
      <input type="hidden" name="signature" value="${signature}" />
    </div>
    ${errorAt('signature', view)}
    <noscript>${notice('hold', 'Turn on JavaScript to sign.')}</noscript>`;
