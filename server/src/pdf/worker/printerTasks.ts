import { buffer } from 'node:stream/consumers';
import { workerData } from 'node:worker_threads';
import type { Identity } from '../signature/sealingKey';
import type { PdfDocument, Pictures } from '../document';
import type { Part, VolumeStart } from '../volumeParts';
import type { Volume } from './volume';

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

let openVolume: Volume | undefined;

function volume(): Volume {
  if (!openVolume) {
    throw new Error('No volume has been started.');
  }
  return openVolume;
}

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

  /** Throws if the PDF's pages cannot be bound in. */
  async tryBinding(bytes: Uint8Array) {
    const { tryBinding } = await import('./boundPages');
    return tryBinding(bytes);
  },

  async startVolume(start: VolumeStart): Promise<void> {
    const { Volume } = await import('./volume');
    openVolume = new Volume(start, workerData);
  },

  addToVolume: (part: Part) => volume().add(part),

  async endVolume(_nothing: null) {
    const digest = await volume().end();
    openVolume = undefined;
    return digest;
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
