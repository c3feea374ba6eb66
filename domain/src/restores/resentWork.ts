import { asBag, field, type Bag } from '../records';

/**
 * When the server that was lost had received a signature. After a restore, devices send it
 * with that signature, which keeps it, and with each step that led to it.
 */
export const firstReceivedField = field
  .instant('First received, before a restore')
  .optional()
  .mergedBy<string | null>((current = null, incoming, { patch }) =>
    patch.locked ? incoming : current,
  );

/** Whether this is a resent step towards the signature that stands. It may have come back first, in its PDF. */
export function ledToSignature(signed: object, patch: Bag): boolean {
  const { firstReceivedAt, receivedAt } = asBag(signed);
  return (
    !!receivedAt && patch.firstReceivedAt === (firstReceivedAt ?? receivedAt)
  );
}
