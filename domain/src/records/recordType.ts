import Joi from 'joi';
import { type Actor, type Grant, type Outsider, type Role } from './actor';
import { editsField, type PastEdit } from './edits';
import {
  objectSchema,
  type Fields,
  type InputsOf,
  type ValuesOf,
} from './field';
import type { Bag } from './json';
import type { Clash } from './merge';
import {
  hasWithdrawableParts,
  PART_KEYS,
  withdrawnFields,
  withdrawnPartsField,
  type Withdrawals,
  type WithdrawnPart,
} from './withdrawal';

/** What every record has. */
export interface SiteRecord {
  id: string;
  companyId: string;
  createdBy: string;
  /** The device's time when it was made. */
  createdAt: string;
  /** Its history. Absent until it is first changed. */
  edits?: PastEdit[];
  /** Entered by mistake. It leaves lists, counts and the diary, and is kept. */
  withdrawn?: boolean;
  withdrawnReason?: string;
  withdrawnParts?: WithdrawnPart[];
}

export type RecordOf<F> = SiteRecord & ValuesOf<F>;

export interface RecordFilter<Index extends string = string> {
  projectId?: string;
  /** A key in each of some of the type's `indexes`. */
  by?: { [Name in Index]?: string };
  /** Only a device has an index for this. */
  statuses?: readonly string[];
  /** Withdrawn records are left out, unless this asks for them. */
  withdrawn?: 'only' | 'also';
}

/** How rules read other records, on the device and on the server alike. */
export interface RecordReader {
  get<R extends SiteRecord>(
    type: RecordType<R>,
    id: string,
  ): Promise<R | undefined>;
  list<R extends SiteRecord, Index extends string>(
    type: RecordType<R, object, Index>,
    filter?: RecordFilter<NoInfer<Index>>,
  ): Promise<R[]>;
}

/** What only the server knows of a change. */
export interface Receipt {
  at: string;
  device: string;
  /** How far the device's clock was ahead of the server's. */
  clockSkewMs: number | null;
  /** For a change that the server had taken once before: when, and its `issuedNumber`. */
  first?: { at: string; number?: number };
}

export interface RuleContext<R> {
  before: R | undefined;
  /** What the change said, validated. */
  patch: Bag;
  actor: Actor;
  /** The device's time of the change. */
  at: string;
  /** Null on the device. */
  receipt: Receipt | null;
  reader: RecordReader;
  /** Writes another record along with this one. */
  put<Other extends SiteRecord>(type: RecordType<Other>, record: Other): void;
  /** Keeps part of the change, which can no longer apply, as a conflict. */
  lose(clash: Clash): void;
}

export interface DiaryText {
  title: string;
  detail: string;
}

/** Something that a record says happened on site. */
export interface DiaryEvent {
  /** Stable, and unique within the record. */
  key: string;
  kind: string;
  at: string;
  by: string | null;
  /** The name to show, where it isn't that of a member. */
  byName?: string;
  /** When it was written down, where that can be later than `at`. */
  enteredAt?: string;
  photoIds?: readonly string[];
  describe(reader: RecordReader): DiaryText | Promise<DiaryText>;
}

/** Something that one member should hear of: in the app or, if they do not open it, by mail. */
export interface News {
  memberId: string;
  text: string;
}

/** Written as a method's type, so that one type's declaration can stand for any. */
type KeyOf<R> = { key(record: R): string | null }['key'];

interface Behaviour<R, Patch, Index extends string> {
  table: string;
  /** Lower case unless an acronym: "delivery", "ITP". */
  noun: string;
  /** Names one record in a list, a conflict or an archive. */
  title(record: R): string;
  /** The staff who may push it. Empty where only the server writes it. */
  writers: readonly Role[];
  /** Narrows `writers` for one change. */
  allows?(actor: Actor, before: R | undefined, patch: Patch): boolean;
  /** What others than staff may do with it. Without a grant, nothing. */
  grants?: { [Kind in Outsider]?: Grant<R, Patch> };
  /** The part that is read by whoever reads a record that names it. */
  whenNamed?(record: R): Partial<R>;
  /** A member to whom the record opens its project. */
  assignee?(record: R): string | null;
  /** What a member should hear of a change, besides that it was assigned to them. */
  news?(record: R, before: R | undefined): News | null;
  /** For records that two devices may both create: the id that both must give it. */
  derivedId?(record: R): string;
  /** What it can be found by, besides its id, project and status: up to three keys, by name. */
  indexes?: Record<Index, KeyOf<R>>;
  /** The id of the record that it is a part of, as a stage is of its ITP. */
  partOf?(record: R): string;
  /** The ids of others whose state decides how a change to it applies. After a restore, changes to them all keep their order. */
  restsOn?(record: R): string[];
  /** Rewrites a shorthand in a payload before it is validated. */
  expand?(payload: Bag, changeId: string, before: R | undefined): Bag;
  /** A number that the rules gave it, and must give again if it is resent. */
  issuedNumber?(record: R): number | null;
  /** Whether it is signed, and so never changes again. */
  isLocked?(record: R): boolean;
  /** Whether it refuses edits until it is reopened. */
  isClosed?(record: R): boolean;
  /** The update that reopens it, where that is not one of its ordinary steps, and only an admin may. */
  adminReopens?(record: R): Patch;
  /** Whether one that was entered by mistake can be withdrawn, until it is signed. */
  withdrawable?: boolean;
  /** Checks the merged record, fills its server-set fields and writes what follows from it. Throws a Refusal. */
  rules?(record: R, context: RuleContext<R>): R | Promise<R>;
  /** The record as it stands at an instant, where time alone can change it. */
  asOf?(record: R, now: string): R;
  /** Its diary entries; `notInDiary` where it has none. */
  diary(record: R): DiaryEvent[];
}

/** A record type, declared once. Storage, sync, export and the diary work from it. */
export interface RecordType<
  R extends SiteRecord = SiteRecord,
  Patch extends object = object,
  Index extends string = string,
> extends Behaviour<R, Patch, Index> {
  fields: Fields;
  schemas: { create: Joi.ObjectSchema<Bag>; update: Joi.ObjectSchema<Bag> };
}

export const notInDiary = (): DiaryEvent[] => [];

const HEAD = ['id', 'companyId', 'createdBy', 'createdAt'];

export function defineRecord<F extends Fields, Index extends string = never>(
  declared: F,
  behaviour: Behaviour<RecordOf<F>, InputsOf<F>, Index>,
): RecordType<RecordOf<F>, InputsOf<F> & Withdrawals, Index> {
  const { writers, withdrawable, diary } = behaviour;
  const hasParts = writers.length > 0 && hasWithdrawableParts(declared);
  const fields: Fields = {
    ...declared,
    ...(withdrawable && withdrawnFields),
    ...(hasParts && { withdrawnParts: withdrawnPartsField }),
    ...(writers.length > 0 && { edits: editsField }),
  };
  const given = Object.fromEntries(
    Object.entries(fields).filter(([, { is }]) => is.setBy !== 'server'),
  );
  // What the server sets is ignored. As a pattern, that costs nothing where a payload leaves it out.
  const create = objectSchema(given).pattern(
    Joi.valid(...HEAD, ...Object.keys(fields)),
    Joi.any().strip(),
  );
  const update = create
    .fork(Object.keys(given), key => key.optional())
    .append(hasParts ? PART_KEYS : {});
  return {
    ...behaviour,
    fields,
    schemas: { create, update },
    diary:
      diary === notInDiary
        ? diary
        : record => (record.withdrawn ? [] : diary(record)),
  };
}

/** A record's fields by name, for code that works from the declaration. */
export const asBag = (record: object): Bag => record as Bag;
