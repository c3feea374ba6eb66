import { isBag, sameValue, type Bag, type SiteRecord } from '../../records';
import type { Edit } from '../changeContext';

/** The record itself if it is signed, and each countersignature that it holds or has held. */
function signedParts(value: unknown): Bag[] {
  const inner = isBag(value) ? Object.values(value) : value;
  return [
    ...(isBag(value) && value.signatureImageId ? [value] : []),
    ...(Array.isArray(inner) ? inner.flatMap(signedParts) : []),
  ];
}

/**
 * Says which images must be the sender's own: those that the change puts to a new use on a record that
 * is sealed. A signer may repeat a colleague's countersignature, but only exactly as it stood.
 */
export function mustBeOwn(
  { type, before, patch, server }: Edit,
  record: SiteRecord,
): Set<unknown> {
  const images = signedParts(patch).map(part => part.signatureImageId);
  if (!type.isLocked || !server || server.receipt.first || !images[0]) {
    return new Set();
  }
  const earlier = signedParts(before);
  const isNew = (part: Bag) => !earlier.some(one => sameValue(one, part));
  const parts = signedParts({ ...record, edits: null }).filter(isNew);
  return new Set(
    images.filter(
      id =>
        parts.some(part => part.signatureImageId === id) ||
        !earlier.some(part => part.signatureImageId === id),
    ),
  );
}
