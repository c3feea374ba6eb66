import type { SignOff, SiteRecord } from '@site-records/domain';

export const RECORD_FILE = 'record.json';
export const RECORD_FORMAT = 'site-records-seal/1';

export type SignedRecord = SiteRecord & SignOff & { projectId: string };

export interface SealedFile {
  id: string;
  kind: string;
  /** Null only for a missing photo of which the server never heard. */
  sha256: string | null;
  missing: { declaredBy: string; declaredAt: string; reason: string } | null;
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
  };
  company: { id: string; name: string };
  project: { id: string; name: string; siteAddress: string; timeZone: string };
  title: string;
  table: string;
  record: SignedRecord;
  /** Everyone who signed, the record's own signer first. */
  signers: { role: string; name: string; signedAt: string }[];
  /** Whatever else the pages print, such as the checklist's wording. */
  context: object;
  files: SealedFile[];
}
