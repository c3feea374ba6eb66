import { fileType } from '../files';
import type { RecordReader } from '../records';
import { missingPhotosType } from '../seals';
import type { Stage } from './checklist';
import {
  missingCountersigners,
  type Countersignature,
} from './countersignatures';

/**
 * Whether a signed hold point rests on a certificate that the server has since refused.
 * It then releases nothing, until an admin answers for it by declaring the certificate missing.
 */
export async function restsOnRefusedCertificate(
  reader: RecordReader,
  stage: Stage,
  signed: { id: string; countersignatures: Countersignature[] },
): Promise<boolean> {
  const standing = [];
  for (const one of signed.countersignatures) {
    const { certificateId: id } = one;
    const file = id ? await reader.get(fileType, id) : undefined;
    const isVoid =
      !!file?.refused &&
      !(
        await reader.list(missingPhotosType, { by: { recordId: signed.id } })
      ).some(declared => declared.fileIds.includes(file.id));
    if (!isVoid) {
      standing.push(one);
    }
  }
  return missingCountersigners(stage, standing).length > 0;
}
