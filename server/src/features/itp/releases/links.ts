import { timingSafeEqual } from 'node:crypto';
import { NIL, parse, stringify } from 'uuid';
import type { Installation } from '../../../storage/database/installation';

export const LINK_PAGES = '/public/requests';

/** A link that is shared by hand differs from the mailed one, and says who took it. */
export interface Link {
  companyId: string;
  linkId: string;
  sharedBy: string | null;
}

const ID_BYTES = 16;
const TOKEN_BYTES = 4 * ID_BYTES;

/** Nothing of a link is stored. Its key is in every backup, so it outlives a restore. */
const proofOf = (installation: Installation, ids: Buffer) =>
  Buffer.from(installation.mac('link', ids.toString('hex')), 'hex').subarray(
    0,
    ID_BYTES,
  );

export function linkPath(
  installation: Installation,
  { companyId, linkId, sharedBy }: Link,
): string {
  const ids = Buffer.concat([companyId, linkId, sharedBy ?? NIL].map(parse));
  const token = Buffer.concat([ids, proofOf(installation, ids)]);
  return `${LINK_PAGES}/${token.toString('base64url')}`;
}

export function readLink(
  installation: Installation,
  token: string,
): Link | undefined {
  const bytes = Buffer.from(token, 'base64url');
  const ids = bytes.subarray(0, -ID_BYTES);
  if (
    bytes.length !== TOKEN_BYTES ||
    bytes.toString('base64url') !== token ||
    !timingSafeEqual(bytes.subarray(-ID_BYTES), proofOf(installation, ids))
  ) {
    return undefined;
  }
  const idAt = (place: number) =>
    stringify(ids.subarray(place * ID_BYTES, (place + 1) * ID_BYTES));
  const sharedBy = idAt(2);
  return {
    companyId: idAt(0),
    linkId: idAt(1),
    sharedBy: sharedBy === NIL ? null : sharedBy,
  };
}
