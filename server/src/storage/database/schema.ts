import type { Kysely } from 'kysely';
import type { SealingTables } from './sealingTables';

/** Instants are ISO text and documents are JSON text, so that any SQL database holds them alike. */
export interface Tables extends SealingTables {
  /** Facts about this installation, such as its id and epoch. */
  installation: { name: string; value: string };
  /** `counter` numbers the company's writes, and is raised inside each write's transaction. */
  companies: { id: string; counter: number };
  records: {
    companyId: string;
    tableName: string;
    id: string;
    seq: number;
    projectId: string | null;
    /** The type's declared indexes. */
    key1: string | null;
    key2: string | null;
    key3: string | null;
    /** The times of its first and last diary entries. */
    firstAt: string | null;
    lastAt: string | null;
    /** The one member outside the staff whom it is for. */
    assigneeId: string | null;
    data: string;
    stamps: string;
  };
  /** The audit trail, and the final answer that a repeated item gets. */
  changes: {
    companyId: string;
    id: string;
    memberId: string;
    tableName: string;
    recordId: string;
    op: string;
    payload: string;
    device: string;
    deviceTime: string;
    clockSkewMs: number | null;
    receivedAt: string;
    result: string;
  };
  /** The last change to each record that came from a device, which could resend it. */
  lastChanges: {
    companyId: string;
    recordId: string;
    changeId: string;
    memberId: string;
  };
  /** How many of each device's changes have had their final answer. */
  devices: {
    companyId: string;
    memberId: string;
    id: string;
    answered: number;
  };
  /** Uses of files that had not arrived, to check when they do. */
  fileClaims: { companyId: string; fileId: string; claim: string };
  /** Pieces of unfinished uploads. Each is in the file store under its own id, once `stored` is 1. */
  uploadParts: {
    id: string;
    companyId: string;
    fileId: string;
    memberId: string;
    start: number;
    size: number;
    stored: number;
    receivedAt: string;
  };
  /** The ids of erased projects' records. `hasBytes` is 1 until a file's bytes are gone too. */
  erasedRecords: { companyId: string; id: string; hasBytes: number };
  /** When a member last gained a project (`held` 1) or lost it. One who has always had every project has no rows. */
  projectAccess: {
    companyId: string;
    memberId: string;
    projectId: string;
    held: number;
    seq: number;
  };
  /** When a record was last due to go to a subcontractor, or (`held` 0) be taken from them. `via` is the record that gives it. */
  shares: {
    companyId: string;
    memberId: string;
    tableName: string;
    id: string;
    via: string;
    held: number;
    seq: number;
  };
  /** `dueAt` is null, and `message` empty, once it is accepted or refused. */
  mailQueue: {
    id: string;
    companyId: string;
    message: string;
    toOutsider: number;
    queuedAt: string;
    dueAt: string | null;
    tries: number;
  };
  /** What a member's app would tell them, until it has pulled it. */
  unseenMessages: {
    id: string;
    companyId: string;
    memberId: string;
    tableName: string;
    recordId: string;
    text: string;
    raisedAt: string;
  };
  /** The last date on which a member's Today was looked at for mailing. */
  mornings: { memberId: string; timeZone: string; date: string };
  noMorningMail: { memberId: string };
  signInCodes: {
    id: string;
    email: string;
    codeHash: string | null;
    tries: number;
    createdAt: string;
  };
  rateLimits: { key: string; hits: number; until: string };
  sessions: {
    tokenHash: string;
    email: string;
    companyId: string | null;
    memberId: string | null;
    expiresAt: string;
    /** When removing its member ended it. */
    removedAt: string | null;
  };
}

export type Database = Kysely<Tables>;
