import {
  dotted,
  FILE_FORMATS,
  fileType,
  itpTitle,
  legalFileName,
  MEGABYTE,
  ncrTitle,
  refuse,
  testTitle,
  type RecordReader,
  type SiteFile,
  ZIP_OPTIONS,
} from '@site-records/domain';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import type { ServerContext } from '../../context';
import { intactBytes } from '../../files/pictures';
import { printPdf } from '../../files/printPdf';
import { itpSummary, type Enclosures } from './summaryDocument';
import type { Lot } from './itpLot';
import { readClientsLot } from './reports/clientsLot';
import { inspectionName } from './reports/telling';
import { documentSourceOf } from '../../sealing/documentSource';

const LARGEST_MB = 200;

/** The files that go with the summary, each under a name of its own. */
async function enclosuresOf(lot: Lot, reader: RecordReader) {
  const found: { file: SiteFile; path: string }[] = [];
  const add = async (id: string | null, folder: string, name: string) => {
    const file = id && (await reader.get(fileType, id));
    if (file && file.uploaded) {
      const { extension } = FILE_FORMATS[file.kind];
      const path = `${folder}${legalFileName(name)}.${extension}`;
      found.push({ file, path });
    }
  };
  for (const inspection of lot.inspections) {
    const { stages, conditions, tests, ncrs, attachments } = inspection;
    const again = inspectionName(lot, inspection);
    const folder = again ? `${again}/` : '';
    for (const { stage, number, result } of stages) {
      const signed = result?.locked ? result : undefined;
      const name = `Stage ${number} ${stage.title}`;
      await add(signed?.pdfId ?? null, folder, name);
      for (const [at, one] of (signed?.countersignatures ?? []).entries()) {
        const title = `Stage ${number}-${at + 1} ${one.party}`;
        await add(one.certificateId, `${folder}Certificates/`, title);
      }
    }
    for (const [at, { closedAt, fileId }] of conditions.entries()) {
      await add(closedAt && fileId, `${folder}Conditions/`, `${at + 1}`);
    }
    for (const [at, test] of tests.entries()) {
      const name = `${at + 1} ${testTitle(test)}`;
      await add(test.pdfId, `${folder}Test results/`, name);
      await add(test.reportId, `${folder}Test reports/`, name);
    }
    for (const ncr of ncrs) {
      await add(ncr.pdfId, folder, ncrTitle(ncr));
    }
    for (const [at, { fileId, title }] of attachments.entries()) {
      await add(fileId, `${folder}Attachments/`, `${at + 1} ${title}`);
    }
  }
  return found;
}

async function zipOf(files: Record<string, Uint8Array>): Promise<Uint8Array> {
  const zip = new ZipWriter(new Uint8ArrayWriter(), ZIP_OPTIONS);
  for (const [path, bytes] of Object.entries(files)) {
    await zip.add(path, new Uint8ArrayReader(bytes));
  }
  return zip.close();
}

/** The whole lot as a ZIP: a summary, the sealed PDFs byte for byte, and the attachments. */
export async function itpBundle(
  context: ServerContext,
  companyId: string,
  itpId: string,
) {
  const reader = context.ledger.read(companyId);
  const lot = await readClientsLot(reader, itpId);
  const { itp } = lot.first;
  const found = await enclosuresOf(lot, reader);
  const size = found.reduce((sum, { file }) => sum + file.size, 0);
  if (size > LARGEST_MB * MEGABYTE) {
    throw refuse.tooLarge(
      `Sharing one ITP is limited to ${LARGEST_MB} MB. Share its stages singly, or export the project.`,
    );
  }
  const entries: Record<string, Uint8Array> = {};
  const enclosures: Enclosures = new Map();
  for (const { file, path } of found) {
    const bytes = await intactBytes(context.blobs, file);
    if (!bytes) {
      throw refuse.badFile(
        `The server’s copy of “${path}” is lost or damaged. Ask its operator to restore it from a backup.`,
      );
    }
    entries[path] = bytes;
    enclosures.set(file.id, { path, sha256: file.sha256 });
  }
  const source = await documentSourceOf(reader, itp);
  const document = await itpSummary(lot, enclosures, source);
  const summary = await printPdf(context, companyId, document);
  return {
    title: dotted(itp.reference, itpTitle(itp)),
    bytes: await zipOf({
      'Summary.pdf': summary,
      ...entries,
    }),
  };
}
