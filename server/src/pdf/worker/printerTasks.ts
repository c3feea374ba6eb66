import { buffer } from 'node:stream/consumers';
import { workerData } from 'node:worker_threads';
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
};

export type PrinterTasks = typeof printerTasks;
