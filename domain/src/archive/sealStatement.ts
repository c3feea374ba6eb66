import type { DateRange } from './selection';

export const STATEMENT_FORMAT = 'site-records-last-seals/1';

export interface StatedSeal {
  id: string;
  epoch: string;
  number: number;
  /** Of its PDF. */
  sha256: string;
}

/** The server's word on where each project's seals end. Nothing else shows that the newest is not missing. */
export interface SealStatement extends DateRange {
  format: typeof STATEMENT_FORMAT;
  statedAt: string;
  projects: {
    id: string;
    name: string;
    /** The first and last seal of each series, among those made within the dates. */
    ends: StatedSeal[];
  }[];
}

export interface SignedStatement {
  /** A `SealStatement`, as JSON. */
  statement: string;
  /** Over the statement's UTF-8 bytes with SHA-256, in base64. */
  signature: string;
  /** The sealing certificate, as PEM. */
  certificate: string;
}
