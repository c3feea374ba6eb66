import type {
  Company,
  Project,
  RecordReader,
  RecordType,
} from '@site-records/domain';
import type { Paragraph, PdfDocument } from '../pdf/document';
import type { SignedRecord } from '../pdf/signature/sealedRecord';

/** What a document's description can draw on. */
export interface DocumentSource {
  reader: RecordReader;
  company: Company;
  project: Project;
}

export interface Signer {
  /** Heads the box: "Countersigned in person by". */
  role: string;
  name: string;
  signedAt: string;
  signatureImageId: string | null;
  details?: Paragraph[];
}

export interface Description {
  /** Names the seal on its public page, where the record's own title would not say enough. */
  title?: string;
  /** The signatures and the seal are added after its blocks. */
  document: PdfDocument;
  /** Any besides the record's own. */
  signers?: Signer[];
  /** Goes into record.json: what the pages print that the record itself does not hold. */
  context?: object;
}

/** A type with `signOffFields`, and what its PDF says. */
export interface Sealable<R extends SignedRecord = SignedRecord> {
  type: RecordType<R>;
  describe(record: R, source: DocumentSource): Promise<Description>;
}

export const sealableFor = (sealables: readonly Sealable[], table: string) =>
  sealables.find(({ type }) => type.table === table);
