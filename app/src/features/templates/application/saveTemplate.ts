import {
  itpTemplateType,
  templateWording,
  type TemplateWording,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';

/** Makes a template, or a new version of the one that was `seen`. Returns its id. */
export async function saveTemplate(
  { writer }: Device,
  wording: TemplateWording,
  seen?: { id: string; seq: number },
): Promise<string> {
  if (!seen) {
    return writer.create(itpTemplateType, templateWording(wording));
  }
  await writer.update(itpTemplateType, seen, templateWording(wording));
  return seen.id;
}
