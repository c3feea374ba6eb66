import { refuse } from '../../errors';
import {
  asBag,
  findPart,
  isStaff,
  linksOf,
  withoutPart,
  withPart,
  type Actor,
  type Bag,
  type Difference,
  type Fields,
  type SiteRecord,
  type Withdrawals,
  type WithdrawnPart,
} from '../../records';
import type { Edit } from '../changeContext';

const holding = (record: Bag, withdrawnParts: WithdrawnPart[]) =>
  ({ ...record, withdrawnParts }) as SiteRecord;

function checkOwn(actor: Actor, memberId: unknown) {
  if (!isStaff(actor) && memberId !== actor.memberId) {
    throw refuse.notAllowed('You can withdraw and put back only your own.');
  }
}

function withdraw(
  { type, actor, at }: Edit,
  record: SiteRecord,
  { id, reason }: NonNullable<Withdrawals['withdrawPart']>,
) {
  const found = findPart(type.fields, asBag(record), id);
  if (!found) {
    throw refuse.invalid(`That is no longer on this ${type.noun}.`);
  }
  const { declared, needed, addedBy, ...place } = found;
  checkOwn(actor, addedBy);
  if (needed) {
    throw refuse.invalid(
      `This is the only one left. Withdraw the whole ${type.noun} instead.`,
    );
  }
  const { files } = linksOf({ declared }, { declared: place.value });
  const fileIds = files.map(file => file.id);
  const part = { id, reason, at, by: actor.memberId, ...place, fileIds };
  const parts = [...(record.withdrawnParts ?? []), part];
  return {
    record: holding(withoutPart(asBag(record), place), parts),
    moved: [{ path: `withdrawnParts/${id}`, was: null, now: part }],
  };
}

function putBack({ actor }: Edit, record: SiteRecord, part: WithdrawnPart) {
  checkOwn(actor, part.by);
  const others = (record.withdrawnParts ?? []).filter(one => one !== part);
  return {
    record: holding(withPart(asBag(record), part), others),
    moved: [{ path: `withdrawnParts/${part.id}`, was: part, now: null }],
  };
}

export interface MovedParts {
  record: SiteRecord | undefined;
  /** What its history is to say of that. */
  moved: Difference[];
}

/** The record once the change has withdrawn or put back a part of it. */
export function moveParts(edit: Edit): MovedParts {
  const { before } = edit;
  const { withdrawPart, putBackPart }: Withdrawals = edit.patch;
  const id = withdrawPart?.id ?? putBackPart;
  const gone = before?.withdrawnParts?.find(part => part.id === id);
  if (before && withdrawPart && !gone) {
    return withdraw(edit, before, withdrawPart);
  }
  return before && putBackPart && gone
    ? putBack(edit, before, gone)
    : { record: before, moved: [] };
}

/** A device that has not heard of a withdrawal may send the part again. It stays out. */
export const withoutWithdrawn = (fields: Fields, record: SiteRecord) =>
  (record.withdrawnParts ?? []).reduce((rest, { id }) => {
    const found = findPart(fields, asBag(rest), id);
    return found ? { ...rest, ...withoutPart(asBag(rest), found) } : rest;
  }, record);
