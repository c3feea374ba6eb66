import { isBlank, sameValue, type Bag } from './json';

/** Who last changed a value, from which device, at which count of the server. */
export interface Stamp {
  seq: number;
  by: string;
  device: string;
  /** For a resent change, its seq on the server that was lost. */
  first?: number;
  /** And the device that sent it there. */
  firstDevice?: string;
  /** Another device that gave the same value, which this one had not seen. */
  also?: Omit<Stamp, 'also'>;
}

/** A record's stamps by path, such as `weather` or `results/ITEM/outcome`. Only the server keeps them. */
export type Stamps = Record<string, Stamp>;

export const CLASH_REASONS = {
  same_field: 'Changed on two devices',
  unseen_by_signer: 'Not seen by the signer',
  after_signing: 'Arrived after signing',
  after_closing: 'Arrived after closing',
  after_withdrawal: 'Arrived after withdrawal',
  results_changed: 'The results had changed',
  after_reassignment: 'Arrived after reassignment',
  moved_on: 'The record had moved on',
};

/** Two values that met. One stands on the record; the other is kept as a conflict. */
export interface Clash {
  reason: keyof typeof CLASH_REASONS;
  path: string;
  label: string;
  standing: unknown;
  standingBy: string | null;
  other: unknown;
  otherBy: string;
  /** The update that would put the other value in place; null where the record is locked. */
  restore: Bag | null;
}

/** Work that lost as a whole: `other` is a change, and no one field's value stands against it. */
export const wholeClash = (
  lost: Pick<Clash, 'reason' | 'label' | 'other' | 'otherBy'> &
    Partial<Pick<Clash, 'standingBy' | 'restore'>>,
): Clash => ({
  path: '',
  standing: null,
  standingBy: null,
  restore: null,
  ...lost,
});

/** Stands in for `baseSeq` where a change was made before a restore, when the server counted differently. */
export interface ResentOrigin extends Pick<Stamp, 'first' | 'firstDevice'> {
  saw(stamp: Stamp): boolean;
  cameBefore(stamp: Stamp): boolean;
}

export interface MergeOrigin {
  stamp: Stamp;
  /** Null where the sender did not say. */
  baseSeq: number | null;
  /** The device's time of the change. */
  at: string;
  creating: boolean;
  resent?: ResentOrigin;
  /** Told of each stamp that the change met and had seen. */
  onSeen?(stamp: Stamp): void;
}

/** One value of a record, as a merge needs to know it. */
export interface Slot<V> {
  path: string;
  label: string;
  asUpdate(value: V): Bag;
  /** Whether this value stands against a later arrival. */
  holds?(value: V): boolean;
}

/** Resent changes compare as they first did, whichever copy of a phone brings them back. */
const isSameDevice = (stamp: Stamp, own: Stamp) =>
  stamp.by === own.by &&
  (own.firstDevice
    ? own.firstDevice === (stamp.firstDevice ?? stamp.device)
    : own.device === stamp.device);

/** The working state of merging one change into one record. */
export class Merge {
  readonly stamps: Stamps;
  readonly clashes: Clash[] = [];
  /** Whether some of the change gave way to what was there. */
  lost = false;

  constructor(
    readonly record: Bag,
    readonly patch: Bag,
    readonly origin: MergeOrigin,
    stamps: Stamps,
  ) {
    this.stamps = Object.assign({}, stamps);
  }

  /** The stamp of a change that another device made and this one had not seen. */
  unseen(path: string): Stamp | undefined {
    const last = this.stamps[path];
    const { stamp: own, baseSeq, resent, onSeen } = this.origin;
    for (const stamp of [last ?? [], last?.also ?? []].flat()) {
      const seen =
        isSameDevice(stamp, own) ||
        (resent ? resent.saw(stamp) : stamp.seq <= (baseSeq ?? 0));
      if (!seen) {
        return stamp;
      }
      onSeen?.(stamp);
    }
    return undefined;
  }

  touch(path: string): void {
    this.stamps[path] = this.origin.stamp;
  }

  /** The later arrival wins, and an unseen value that it replaces is kept as a clash. */
  value<V>(slot: Slot<V>, current: V | undefined, incoming: V): V {
    // A blank in a create is a default, not somebody clearing the value.
    if (this.origin.creating && isBlank(incoming)) {
      return current === undefined ? incoming : current;
    }
    const rival = this.unseen(slot.path);
    if (current !== undefined && sameValue(current, incoming)) {
      if (rival) {
        // Ann and Bob, both offline, each give Fail.
        // Bob then changes his to Pass, still not having seen hers.
        // `also` remembers Ann's stamp, so that his Pass meets her Fail as a conflict.
        const { also: _earlier, ...also } = rival;
        this.stamps[slot.path] = { ...this.origin.stamp, also };
      } else if (this.origin.baseSeq !== null && !this.origin.creating) {
        // Ann sets Fine to Rain, Bob sets it back to Fine, and the server is restored to Fine.
        // Bob's arrives first, and changes nothing.
        // The stamp makes Ann's Rain meet it as a conflict, and not replace it unseen.
        this.touch(slot.path);
      }
      return current;
    }
    if (rival && current !== undefined) {
      const mine = { value: incoming, by: this.origin.stamp.by };
      const theirs = { value: current, by: rival.by };
      const theyHold =
        slot.holds?.(current) ||
        (this.origin.resent?.cameBefore(rival) && !slot.holds?.(incoming));
      const [standing, other] = theyHold ? [theirs, mine] : [mine, theirs];
      this.clashes.push({
        reason: 'same_field',
        path: slot.path,
        label: slot.label,
        standing: standing.value,
        standingBy: standing.by,
        other: other.value,
        otherBy: other.by,
        restore: slot.asUpdate(other.value),
      });
      if (theyHold) {
        this.lost = true;
        return current;
      }
    }
    this.touch(slot.path);
    return incoming;
  }
}
