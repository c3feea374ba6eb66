import { spacedHash, type Seal } from '@site-records/domain';
import { html } from '../publicPages/html';
import { notice, pageFrame } from '../publicPages/pageFrame';
import type { SealFact } from '../pdf/signature/sealFacts';

export const CHECK_SCRIPT = '/public/seal.js';

const STYLE = html`<style>
  dt {
    color: var(--quiet);
    font-size: 0.875rem;
  }
  .hash {
    font:
      0.875rem/1.5 ui-monospace,
      monospace;
  }
  #copy {
    width: 100%;
    padding: 20px 12px;
    border: 1px dashed var(--quiet);
    border-radius: 12px;
    font: inherit;
    cursor: pointer;
  }
  #copy::file-selector-button {
    min-height: 44px;
    margin-right: 12px;
    padding: 0 16px;
    border: 1px solid var(--primary);
    border-radius: 12px;
    background: none;
    color: var(--primary);
    font: inherit;
    font-weight: 600;
  }
  #verdict:empty {
    display: none;
  }
</style>`;

const fact = ([label, value]: SealFact) =>
  html`<div>
    <dt>${label}</dt>
    <dd class="${/^([0-9a-f]{8} ?){8}$/.test(value) && 'hash'}">${value}</dd>
  </div>`;

export function sealPage(seal: Seal, facts: SealFact[], superseded?: string) {
  const hashes: SealFact[] = [
    ['SHA-256 of the PDF', spacedHash(seal.sha256)],
    ['SHA-256 of its record.json', spacedHash(seal.recordSha256)],
    ['Fingerprint of the sealing certificate', spacedHash(seal.fingerprint)],
  ];
  return pageFrame(
    `Seal ${seal.number}`,
    'Site Records',
    html`${STYLE} ${notice('pass', 'This server issued this seal.')}
      ${!!superseded && notice('hold', superseded)}
      <dl class="card">${facts.map(fact)}</dl>
      <h2>Check your copy</h2>
      <div class="card">
        <label for="copy">Choose the PDF, or drop it on this page</label>
        <input
          id="copy"
          type="file"
          accept=".pdf,application/pdf"
          data-sha256="${seal.sha256}"
        />
        <p id="verdict" role="status"></p>
        <p class="quiet">
          A QR code can be copied onto any page, so only this check shows that
          your PDF is the sealed one. The file stays on your device.
        </p>
      </div>
      <h2>Hashes</h2>
      <dl class="card">${hashes.map(fact)}</dl>
      <script src="${CHECK_SCRIPT}"></script>`,
  );
}

export const unknownSealPage = () =>
  pageFrame(
    'Seal not found',
    'Site Records',
    html`${notice('fail', 'This server has no record of that seal.')}
      <p>
        Check the address. If it is right, ask the builder about the PDF: it was
        not sealed here, its project has been deleted, or the server was
        restored from a backup older than the seal.
      </p>`,
  );
