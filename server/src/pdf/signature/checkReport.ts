import { PDF } from '@libpdf/core';
import { sha256Of } from '../../storage/sha256';
import {
  CONTENTS_FILE,
  CONTENTS_FORMAT,
  type EmbeddedFile,
  type ReportContents,
} from '../volumeParts';
import { checkSealedPdf, type SealCheck } from './checkSealedPdf';
import { checkSignature } from './checkSignature';
import { fingerprintOf } from './sealingKey';

async function open(bytes: Buffer) {
  const pdf = await PDF.load(bytes);
  const listed = Buffer.from(pdf.getAttachment(CONTENTS_FILE) ?? []);
  const contents = JSON.parse(listed.toString()) as ReportContents;
  const sound =
    contents.format === CONTENTS_FORMAT &&
    contents.files.every(({ id, name }) => `${id}${name}`);
  return sound ? { pdf, contents } : null;
}

/** Null for a file that is as listed, and is not a sealed original. */
function checkFile(pdf: PDF, file: EmbeddedFile): SealCheck | null {
  try {
    const bytes = pdf.getAttachment(file.id);
    if (!bytes) {
      return { intact: false, problem: 'It is listed, but is not inside.' };
    }
    if (sha256Of(bytes) === file.sha256) {
      return file.sealed ? checkSealedPdf(bytes) : null;
    }
  } catch {
    // It is as unreadable as one that fails its hash.
  }
  return { intact: false, problem: 'It is not the file that is listed.' };
}

/**
 * Checks a report's own signature, and each file inside it. The originals are checked
 * even where the report has been marked up or saved again. Null if it is not a report.
 */
export async function checkReport(bytes: Buffer) {
  const opened = await open(bytes).catch(() => null);
  if (!opened) {
    return null;
  }
  const { pdf, contents } = opened;
  const signed = checkSignature(bytes);
  return {
    title: contents.title,
    madeAt: contents.madeAt,
    fingerprint: 'problem' in signed ? null : fingerprintOf(signed.certificate),
    *files() {
      for (const file of contents.files) {
        yield { name: file.name, check: checkFile(pdf, file) };
      }
    },
  };
}

export type ReportCheck = NonNullable<Awaited<ReturnType<typeof checkReport>>>;
