import { refuse } from '../errors';

/** Readers accept a PDF whose header is anywhere in this many bytes from its start. */
export const PDF_HEADER_WITHIN = 1024;

export function checkPdfStart(start: Uint8Array = new Uint8Array()): void {
  if (
    !String.fromCharCode(...start.subarray(0, PDF_HEADER_WITHIN)).includes(
      '%PDF-',
    )
  ) {
    throw refuse.badFile('The file is not a PDF.');
  }
}
