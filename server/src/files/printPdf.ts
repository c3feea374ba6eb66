import { fileType } from '@site-records/domain';
import type { ServerContext } from '../context';
import { pictureIds, type PdfDocument } from '../pdf/document';
import { loadPictures } from './pictures';

/** An unsealed PDF, such as a report. A picture that the server does not hold is printed as missing. */
export async function printPdf(
  { ledger, blobs, printer }: ServerContext,
  companyId: string,
  document: PdfDocument,
): Promise<Uint8Array> {
  const ids = pictureIds(document);
  const reader = ledger.read(companyId);
  const files = [];
  for (const id of ids) {
    const file = await reader.get(fileType, id);
    if (file?.uploaded) {
      files.push(file);
    }
  }
  const { pictures } = await loadPictures(blobs, files, new Set(ids));
  return printer.run('print', { document, pictures });
}
