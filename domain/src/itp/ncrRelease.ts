import Joi from 'joi';
import { refuse } from '../errors';
import {
  Field,
  field,
  idSchema,
  type RuleContext,
  type SiteRecord,
} from '../records';
import { ncrsHolding, ncrsReleasing } from './ncrHolds';
import { readFamily } from './readLot';

/** Sent with a signature: the NCRs that the signer saw approved. It is stored only where there were some. */
export const ncrsReleasedField = new Field<string[] | undefined>({
  ...field.data('NCRs seen approved', Joi.array().items(idSchema).max(1000)).is,
  required: false,
  secret: true,
  bookkeeping: true,
  initial: undefined,
  merge: undefined,
});

interface Signed extends SiteRecord {
  itpId: string;
  stageId: string;
  locked: boolean;
  ncrsReleased: string[] | undefined;
}

/**
 * A signature that says what its signer saw stands, whatever NCR they did not see, and `signedPastNcrs` flags it.
 * One that does not say knew of them all, and waits for their approval.
 */
export async function passNcrs<R extends Signed>(
  { ncrsReleased: _claimed, ...rest }: R,
  { reader, patch, receipt }: RuleContext<R>,
): Promise<R> {
  const record = rest as R;
  if (!record.locked) {
    return record;
  }
  const family = await readFamily(reader, record.itpId);
  const claimed = (patch.ncrsReleased ?? (receipt?.first && [])) as
    string[] | undefined;
  if (!claimed && ncrsHolding(family, record.stageId)[0]) {
    throw refuse.waitingFor('an NCR on this lot to be approved first');
  }
  const released = ncrsReleasing(family, record.stageId);
  const ncrsReleased = receipt?.first
    ? (claimed ?? [])
    : released.filter(id => claimed?.includes(id) ?? true);
  return ncrsReleased[0] ? { ...record, ncrsReleased } : record;
}
