import type { Company, Project, RecordType } from '@site-records/domain';
import type { Paragraph, PdfDocument } from '../pdf/document';
import type { SignedRecord } from '../pdf/signature/sealedRecord';
import type { LedgerTransaction } from '../storage/ledger';
import type { StoredRecords } from '../storage/storedRecords';

/** What a document's description can draw on. */
export interface DocumentSource {
  reader: StoredRecords;
  company: Company;
  project: Project;
}

export interface Moment {
  /** Follows "before": "this ITP was started". */
  what: string;
  at: string;
}

export interface Signer {
  /** Heads the box: "Countersigned in person by". */
  role: string;
  name: string;
  signedAt: string;
  signatureImageId: string | null;
  details?: Paragraph[];
  /** Set where `signedAt` is no device's time. */
  byServerClock?: boolean;
  /** What must have come before the signature. */
  follows?: Moment[];
}

export interface Description {
  /** Names the seal on its public page, where the record's own title would not say enough. */
  title?: string;
  /** The signatures and the seal are added after its blocks. */
  document: PdfDocument;
  /** What must have come before the record's own signature. */
  follows: Moment[];
  /** Any besides the record's own. */
  signers?: Signer[];
  /** Goes into record.json: what the pages print that the record itself does not hold. */
  context?: object;
}

/** A type with `signOffFields`, and what its PDF says. */
export interface Sealable<R extends SignedRecord = SignedRecord> {
  type: RecordType<R>;
  /** The id of a record that must be sealed before this one, if any is left. It may write what that takes. */
  waitsFor?(record: R, tx: LedgerTransaction): Promise<string | undefined>;
  describe(record: R, source: DocumentSource): Promise<Description>;
  /** What its public page says, where a later record stands in its place. */
  superseded?(id: string, reader: StoredRecords): Promise<string | undefined>;
}

export const sealableFor = (sealables: readonly Sealable[], table: string) =>
  sealables.find(({ type }) => type.table === table);
