import {
  itpTemplateType,
  newId,
  type ChecklistItem,
  type ItpTemplate,
  type Stage,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';

export const blankItem = (): ChecklistItem => ({
  id: newId(),
  text: '',
  photoRequired: false,
  criteria: '',
  reference: '',
  measurement: null,
});

export const blankStage = (): Stage => ({
  id: newId(),
  title: '',
  holdPoint: false,
  witnessPoint: false,
  countersigners: [],
  items: [blankItem()],
});

/** Makes a template, or a new version of the one that was `seen`. Returns its id. */
export async function saveTemplate(
  { writer }: Device,
  wording: Pick<ItpTemplate, 'name' | 'stages'>,
  seen?: { id: string; seq: number },
): Promise<string> {
  if (!seen) {
    return writer.create(itpTemplateType, wording);
  }
  await writer.update(itpTemplateType, seen, wording);
  return seen.id;
}
