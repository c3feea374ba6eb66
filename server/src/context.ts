import type { Installation } from './storage/database/installation';
import type { Database } from './storage/database/schema';
import type { BlobStore } from './storage/blobStore';
import type { Ledger } from './storage/ledger';
import type { MailQueue } from './mail/mailQueue';
import type { Printer } from './pdf/printer';
import type { ReportMaker } from './reports/reportKind';
import type { Sealable } from './sealing/sealable';
import type { Settings } from './settings';

/** How people are let in. `serve` and `demo` differ here. */
export interface Admission {
  newCode(): string;
  deliverCode(email: string, code: string): Promise<void>;
  /** The account that an email signs in to. */
  accountFor(email: string): string;
}

/** What every part of a running server shares. */
export interface ServerContext {
  settings: Settings;
  /** Holds `web/`, the browser build, and `fonts/`. */
  assetsDir: string;
  db: Database;
  ledger: Ledger;
  blobs: BlobStore;
  /** For PDFs made on request. Sealing has its own, so neither waits for the other. */
  printer: Printer;
  installation: Installation;
  admission: Admission;
  mail: MailQueue;
  /** Where links in mail lead. Undefined where the server does not know its own address. */
  mailOrigin(): string | undefined;
  reports: ReportMaker;
  /** Everything that is sealed once it is locked. */
  sealables: readonly Sealable[];
}
