import { refuse } from '../../errors';
import type { Clash, RecordWrite, SiteRecord } from '../../records';
import type { Edit } from '../changeContext';

export function checkDerivedId({ type, change }: Edit, merged: SiteRecord) {
  if (type.derivedId && type.derivedId(merged) !== change.recordId) {
    throw refuse.invalid(
      `The recordId of this ${type.noun} must be ${type.derivedId(merged)}.`,
    );
  }
}

/** The record as its own rules leave it, and what they wrote with it. */
export async function runRules(
  { type, before, patch, actor, at, reader, server }: Edit,
  merged: SiteRecord,
) {
  const others: RecordWrite[] = [];
  const lost: Clash[] = [];
  const record = await type.rules?.(merged, {
    before,
    patch,
    actor,
    at,
    receipt: server?.receipt ?? null,
    reader,
    put: (other, written) => others.push({ type: other, record: written }),
    // The device sends the change on, and hears of the conflict from the server.
    lose: clash => server && lost.push(clash),
  });
  return { record: record ?? merged, others, lost };
}
