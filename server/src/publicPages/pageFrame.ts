import { html, type Html } from './html';

export const PAD_SCRIPT = '/public/induction.js';

// The colours are those of the app's theme. The fonts are the phone's own, so that the page is small.
const STYLE = html`<style>
  :root {
    color-scheme: light dark;
    --ground: #fafbfc;
    --card: #fff;
    --text: #0f172a;
    --quiet: #475569;
    --border: #e2e8f0;
    --primary: #2563eb;
    --on-solid: #fff;
    --pass: #166534;
    --hold: #92400e;
    --fail: #b91c1c;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --ground: #0f172a;
      --card: #1e293b;
      --text: #f8fafc;
      --quiet: #cbd5e1;
      --border: #334155;
      --primary: #60a5fa;
      --on-solid: #0f172a;
      --pass: #4ade80;
      --hold: #fbbf24;
      --fail: #fca5a5;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    min-width: 0;
  }
  body {
    background: var(--ground);
    color: var(--text);
    font:
      1rem/1.5 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  main {
    max-width: 40rem;
    margin: auto;
    padding: 20px 24px 32px;
  }
  main,
  form,
  .card {
    display: grid;
    gap: 12px;
  }
  h1 {
    font-size: 1.5rem;
    line-height: 1.3;
  }
  h2 {
    margin-top: 8px;
    color: var(--quiet);
    font-size: 0.75rem;
    letter-spacing: 0.05em;
    text-transform: uppercase;
  }
  .quiet {
    color: var(--quiet);
    font-size: 0.875rem;
  }
  .card {
    padding: 16px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: var(--card);
  }
  .card:has(.error) {
    border-color: var(--fail);
  }
  .written {
    white-space: pre-wrap;
  }
  .notice {
    padding: 12px;
    border-radius: 12px;
    background: #8881;
    background: color-mix(in srgb, currentColor 10%, transparent);
    font-weight: 600;
  }
  .pass {
    color: var(--pass);
  }
  .hold {
    color: var(--hold);
  }
  .fail,
  .error {
    color: var(--fail);
  }
  .error {
    font-size: 0.875rem;
  }
  .field {
    display: grid;
    gap: 6px;
  }
  label,
  summary {
    font-size: 0.875rem;
    font-weight: 600;
  }
  summary {
    padding: 14px 0;
    color: var(--primary);
    cursor: pointer;
  }
  details.card {
    display: block;
    padding-block: 0;
  }
  details .entry {
    display: grid;
    gap: 12px;
    padding-bottom: 16px;
  }
  [hidden] {
    display: none !important;
  }
  .field input,
  .field textarea {
    width: 100%;
    min-height: 48px;
    padding: 0 12px;
    border: 1px solid #8896a8;
    border-radius: 12px;
    background: var(--card);
    color: inherit;
    font: inherit;
  }
  .field textarea {
    padding-block: 12px;
  }
  .field [aria-invalid='true'] {
    border-color: var(--fail);
  }
  .answers {
    display: flex;
    gap: 8px;
  }
  .answers label {
    display: flex;
    flex: 1;
    gap: 8px;
    align-items: center;
    min-height: 48px;
    padding: 0 12px;
    border: 1px solid #8896a8;
    border-radius: 12px;
    font-size: 1rem;
  }
  .answers input {
    width: 20px;
    height: 20px;
    accent-color: var(--primary);
  }
  button,
  .button {
    min-height: 52px;
    border: 0;
    border-radius: 12px;
    background: var(--primary);
    color: var(--on-solid);
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }
  button:active {
    opacity: 0.7;
  }
  button.plain {
    border: 1px solid var(--border);
    background: var(--card);
    color: inherit;
  }
  /* Covers a page for its first moments, so that a double tap on Sign in does not reach Sign out. */
  .second-tap {
    position: fixed;
    inset: 0;
    visibility: hidden;
    animation: second-tap 0.7s;
  }
  @keyframes second-tap {
    from {
      visibility: visible;
    }
  }
  .pad {
    position: relative;
    height: 176px;
    overflow: hidden;
    border: 1px dashed var(--quiet);
    border-radius: 12px;
    background: #fff;
  }
  .pad canvas,
  .pad img {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: contain;
    background: #fff;
  }
  .pad button {
    position: absolute;
    right: 0;
    padding: 0 16px;
    background: none;
    color: #2563eb;
    font-size: 0.875rem;
  }
  .ticket {
    justify-items: center;
    gap: 4px;
    text-align: center;
  }
  .ticket svg {
    width: 100%;
    max-width: 16rem;
    border-radius: 12px;
    background: #fff;
  }
  .code {
    font:
      700 1.5rem ui-monospace,
      monospace;
    letter-spacing: 0.1em;
  }
</style>`;

export const notice = (
  tone: 'pass' | 'hold' | 'fail' | 'quiet',
  text: string,
) =>
  html`<p class="notice ${tone}" role="${tone === 'fail' ? 'alert' : 'status'}">
    ${text}
  </p>`;

export const pageFrame = (title: string, subtitle: string, content: Html) =>
  html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="/icon.svg" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <header>
            <h1>${title}</h1>
            <p class="quiet">${subtitle}</p>
          </header>
          ${content}
        </main>
      </body>
    </html>`;
