import { itpTemplateType, type TemplateWording } from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';

/** Makes a template, or a new version of the one that was `seen`. Returns its id. */
export async function saveTemplate(
  { writer }: Device,
  { name, stages }: TemplateWording,
  seen?: { id: string; seq: number },
): Promise<string> {
  if (!seen) {
    return writer.create(itpTemplateType, { name, stages });
  }
  await writer.update(itpTemplateType, seen, { name, stages });
  return seen.id;
}
