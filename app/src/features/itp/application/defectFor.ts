import {
  cellOutside,
  cellText,
  dotted,
  LIMITS,
  readingText,
  type ChecklistItem,
  type ItemResult,
} from '@site-records/domain';

/** What the defect form starts with for a failed item, from what was recorded with the Fail. */
export function defectFor(
  item: ChecklistItem,
  found: Pick<ItemResult, 'reading' | 'note' | 'photoIds' | 'rows'> | undefined,
) {
  const { reading = null, note = '', photoIds = [], rows = [] } = found ?? {};
  const measured =
    reading !== null && readingText(reading, item.measurement?.unit ?? '');
  const outside = rows.flatMap(row =>
    (item.table?.columns ?? [])
      .filter(column => cellOutside(row, column))
      .map(one => `${one.label} ${readingText(cellText(row, one), one.unit)}`),
  );
  const cut = (text: string) =>
    [...text].slice(0, LIMITS.textCharacters).join('');
  return {
    title: cut(dotted(item.text, measured, ...outside)),
    note: cut(note),
    photoIds: photoIds.slice(0, LIMITS.itemPhotos).join(','),
    sourceItemId: item.id,
  };
}
