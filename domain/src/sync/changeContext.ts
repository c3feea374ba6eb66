import type {
  Actor,
  Bag,
  MergeOrigin,
  Receipt,
  RecordReader,
  RecordType,
  SiteRecord,
  Stamps,
} from '../records';
import type { Change } from './protocol';

export interface ChangeContext {
  actor: Actor;
  reader: RecordReader;
  /** The device's time of the change. */
  at: string;
  /** Absent on the device, which therefore finds no conflicts. */
  server?: Pick<MergeOrigin, 'resent' | 'onSeen'> & {
    receipt: Receipt;
    stamps: Stamps;
    seq: number;
    deviceId: string;
    /** Whether the record was taken from the actor after the version that they changed. */
    takenSinceSeen?: boolean;
  };
}

/** A valid change and the record that it meets: what each step of `applyChange` is given. */
export interface Edit extends ChangeContext {
  change: Change;
  type: RecordType;
  before: SiteRecord | undefined;
  /** Only what the payload said, validated. */
  patch: Bag;
}

/** What every record that the change makes starts with. */
export const headOf = ({ change, actor, at }: Edit): SiteRecord => ({
  id: change.recordId,
  companyId: actor.companyId,
  createdBy: actor.memberId,
  createdAt: at,
});
