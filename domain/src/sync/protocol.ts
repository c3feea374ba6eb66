import type { Bag, FileKind, SiteRecord } from '../records';
import type { Member } from '../team';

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
}

export interface PushRequest {
  items: Change[];
  device?: { id: string; label: string };
  /** The device's time now, from which the server measures its clock. */
  sentAt?: string;
}

export interface ChangeResult {
  id: string;
  status: number;
  code?: string;
  message?: string;
}

export interface PushReply {
  results: ChangeResult[];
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
  cursor: string;
  more: boolean;
  serverTime: string;
}

export interface SignInReply {
  token: string;
  member: Member | null;
  /** Tells one server installation from another, whatever its address. */
  installationId: string;
}

export interface FileAnnouncement {
  id: string;
  projectId: string;
  kind: FileKind;
  size: number;
  sha256: string;
  createdAt?: string;
}
