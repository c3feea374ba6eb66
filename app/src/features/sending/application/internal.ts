import {
  internalMarkId,
  internalMarkType,
  type Marked,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import { marking } from '../../../infrastructure/records/sending';

export async function markInternal(
  { records, writer }: Device,
  projectId: string,
  marked: Marked,
  internal: boolean,
) {
  const id = internalMarkId(projectId, marked);
  const seen = await records.get(internalMarkType, id);
  await writer.commit([marking(projectId, marked, internal, seen?.seq)]);
}
