import {
  dotted,
  LIMITS,
  readingText,
  type ChecklistItem,
  type ItemResult,
} from '@site-records/domain';

/** What the defect form starts with for a failed item, from what was recorded with the Fail. */
export function defectFor(
  item: ChecklistItem,
  found: Pick<ItemResult, 'reading' | 'note' | 'photoIds'> | undefined,
) {
  const { reading = null, note = '', photoIds = [] } = found ?? {};
  const measured =
    reading !== null && readingText(reading, item.measurement?.unit ?? '');
  const cut = (text: string) =>
    [...text].slice(0, LIMITS.textCharacters).join('');
  return {
    title: cut(dotted(item.text, measured)),
    note: cut(note),
    photoIds: photoIds.slice(0, LIMITS.itemPhotos).join(','),
    sourceItemId: item.id,
  };
}
