import type { PhotoOrigin } from '../files';
import type { Bag, FileKind, SiteRecord } from '../records';
import type { ChangeReceipt, Resent } from '../restores';
import type { Member } from '../team';

/** Sent as the `x-protocol` header, so that a server can tell an app that it is too old. */
export const PROTOCOL_VERSION = 2;

/** One outbox item. */
export interface Change {
  id: string;
  op: 'create' | 'update';
  table: string;
  recordId: string;
  payload: Bag;
  /** The record's `seq` as the device had it. */
  baseSeq?: number;
  /** The device's time of the change. */
  at?: string;
  /** How far the device's clock was ahead at its last sync before the change. */
  clockSkewMs?: number;
  resent?: Resent;
}

export interface PushRequest {
  items: Change[];
  /** `answered` is the count in the last reply that the device had under this id, or 0. */
  device?: { id: string; label: string; answered?: number };
  /** The device's time now, from which the server measures its clock. */
  sentAt?: string;
  /** The server's epoch at the device's last pull. */
  epoch?: string;
}

export interface ChangeResult {
  id: string;
  status: number;
  code?: string;
  message?: string;
  /** For a change that was kept, in a push with an `epoch`. */
  receipt?: ChangeReceipt;
}

export interface PushReply {
  results: ChangeResult[];
  answered?: number;
  /** The request's. */
  epoch?: string;
}

export interface PullQuery {
  since: string;
  /** Which records come first when `since` is empty. The default is `oldest`. */
  order?: 'oldest' | 'newest';
  /** About the most JSON that a page is to hold, for a weak link. */
  pageBytes?: number;
}

export interface PulledRecord {
  table: string;
  id: string;
  seq: number;
  data: SiteRecord;
}

export interface PullReply {
  records: PulledRecord[];
  removed: { table: string; id: string }[];
  /** Projects that the member has lost: drop every record of theirs. */
  removedProjects: string[];
  /** The member's access has narrowed: drop every record held, then take these. */
  removeAll: boolean;
  /** The member's access has widened: older records follow, until `more` is false. */
  widened: boolean;
  cursor: string;
  more: boolean;
  /** Changes when the server is restored from a backup. */
  epoch: string;
  serverTime: string;
}

export interface SignInReply {
  token: string;
  member: Member | null;
  /** Tells one server installation from another, whatever its address. */
  installationId: string;
  /** Set where creating a company takes the code from the server's console. */
  needsSetupCode?: true;
}

/** A company that an email is in, or is invited to. */
export interface Membership extends Pick<
  Member,
  'companyId' | 'role' | 'status'
> {
  name: string;
}

export interface FileAnnouncement extends PhotoOrigin {
  id: string;
  projectId: string;
  kind: FileKind;
  size: number;
  sha256: string;
  name?: string;
  createdAt?: string;
}

export interface UploadReply {
  uploadUrl: string;
  uploaded: boolean;
  /** How many of its bytes the server holds. */
  offset: number;
}
