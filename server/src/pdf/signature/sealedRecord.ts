import type {
  FileKind,
  SeriesEnds,
  SignOff,
  SiteRecord,
} from '@site-records/domain';

export const RECORD_FILE = 'record.json';
export const RECORD_FORMAT = 'site-records-seal/1';

export type SignedRecord = SiteRecord & SignOff & { projectId: string };

export interface SealedFile {
  id: string;
  kind: FileKind;
  /** Null only for a missing file of which the server never heard. */
  sha256: string | null;
  missing: { declaredBy: string; declaredAt: string; reason: string } | null;
}

export interface Account {
  id: string;
  name: string;
  email: string;
}

/** A restore of the server from a backup. */
export interface Restore {
  backupAt: string;
  restoredAt: string;
  /** Of this project. */
  sealsKept: SeriesEnds;
}

/** The attachment of a sealed PDF. */
export interface SealedRecord {
  format: typeof RECORD_FORMAT;
  seal: {
    id: string;
    epoch: string;
    number: number;
    /** Of the whole PDF of the seal before. */
    previousSha256: string | null;
    sealedAt: string;
    /** The id of this PDF's file record. */
    pdfId: string;
    /** Whether a restore may have lost an earlier PDF of this record. */
    reissued: boolean;
  };
  /** Oldest first. They account for seals that earlier series lack. */
  restores: Restore[];
  company: { id: string; name: string };
  /** As it was at signing. Its client and contract number, where it has them, are as at sealing. */
  project: {
    id: string;
    name: string;
    siteAddress: string;
    timeZone: string;
    client?: string;
    contractNumber?: string;
  };
  title: string;
  table: string;
  /** Without its history and withdrawn parts, which were not signed and are not the reader's to see. */
  record: SignedRecord;
  /** The member who sent the signature, whatever name they typed. Release 0.1.0 left it out. */
  account?: Account;
  /** The headline of each notice that the server printed. Release 0.1.0 left them out. */
  notices?: string[];
  /** Everyone who signed, the record's own signer first. */
  signers: { role: string; name: string; signedAt: string }[];
  /** Whatever else the pages print, such as the checklist's wording. */
  context: object;
  files: SealedFile[];
}
