import { buffer } from 'node:stream/consumers';
import { workerData } from 'node:worker_threads';
import { zipSync } from 'fflate';
import type { Identity } from '../signature/sealingKey';
import type { PdfDocument, Pictures } from '../document';

interface Printable {
  document: PdfDocument;
  pictures: Pictures;
}

interface Sealable extends Printable {
  recordJson: string;
  sealedAt: string;
  identity: Identity;
}

/** Info-ZIP garbles UTF-8 names in an archive that says it was made on DOS. */
const UNIX_FILE = { os: 3, attrs: 0o100644 * 0x10000 };

const drawing = () => import('./drawDocument');

/** What the Printer's thread can do. Each task loads its libraries when first run. */
export const printerTasks = {
  async print({ document, pictures }: Printable): Promise<Uint8Array> {
    const { drawDocument, fontsFor, newPdf } = await drawing();
    const pdf = newPdf(document, new Date());
    drawDocument(pdf, document, pictures, await fontsFor(document, workerData));
    pdf.end();
    return buffer(pdf);
  },

  async seal(job: Sealable): Promise<Uint8Array> {
    const { drawDocument, fontsFor, newPdf } = await drawing();
    const { sealPdf } = await import('../signature/sealPdf');
    const pdf = newPdf(job.document, new Date(job.sealedAt));
    const fonts = await fontsFor(job.document, workerData);
    return sealPdf(pdf, job, () =>
      drawDocument(pdf, job.document, job.pictures, fonts),
    );
  },

  async check(bytes: Uint8Array) {
    const { checkSealedPdf } = await import('../signature/checkSealedPdf');
    return checkSealedPdf(bytes);
  },

  async selfIssue(installationId: string): Promise<string> {
    const { selfIssue } = await import('../signature/selfIssue');
    return selfIssue(installationId);
  },

  /** PDFs and photos are compressed already. */
  zip: async (files: Record<string, Uint8Array>): Promise<Uint8Array> =>
    zipSync(files, { level: 0, ...UNIX_FILE }),
};

export type PrinterTasks = typeof printerTasks;
