import type { SignedStatement } from './sealStatement';
import type { DateRange } from './selection';

/** What stands at the top of every archive, beside the folders. */
export const ROOT_FILES = {
  index: 'index.html',
  sums: 'SHA256SUMS',
  manifest: 'archive.json',
  omissions: 'Not included.csv',
};

export const OMISSION_REASONS = {
  elsewhere: 'Still on the device that made it',
  declined: 'Not yet uploaded, and local copies were left out',
  unreachable: 'Could not be fetched from the server',
  damaged: 'Its bytes do not match its recorded hash',
  unsealed: 'Signed, but the server has not sealed its PDF yet',
};

export const UNSYNCED_WARNING =
  'The device could not sync before this export, so recent work from other devices may be missing.';

export type OmissionReason = keyof typeof OMISSION_REASONS;

/** Something that belongs in the archive and is not there. */
export interface Omission {
  /** The file's, or for a PDF not yet sealed, the signed record's. */
  id: string;
  what: string;
  reason: OmissionReason;
}

/** `archive.json`: what a program needs to read the archive. */
export interface ArchiveManifest extends DateRange {
  format: 1;
  company: string;
  exportedAt: string;
  exportedBy: string;
  /** Whether the device synced just before. */
  synced: boolean;
  projects: {
    id: string;
    name: string;
    timeZone: string;
    /** The path of each record type's JSON, by table. */
    data: Record<string, string>;
  }[];
  omissions: Omission[];
  /** Null where the server could not be asked. Release 0.1.0 left it out. */
  lastSeals?: SignedStatement | null;
}

/** One line of SHA256SUMS. Paths hold no backslash or line break, so none needs escaping. */
export const sumLine = (sha256: string, path: string) => `${sha256}  ${path}\n`;
