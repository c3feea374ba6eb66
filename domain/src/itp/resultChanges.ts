import { counted, sameValue } from '../records';
import type { ChecklistItem } from './checklist';
import { readingText } from './reading';
import { blankResult, OUTCOMES, type ItemResult } from './results';
import type { TableRow } from './tableRows';
import { cellText, rowNameOf } from './tableValues';

/** One value that differs between two results of an item, in words. A blank is empty. */
export interface ResultChange {
  label: string;
  was: string;
  now: string;
}

function rowChanges(
  { table }: ChecklistItem,
  was: readonly TableRow[] = [],
  now: readonly TableRow[] = [],
): ResultChange[] {
  const ids = [...new Set([...was, ...now].map(row => row.id))];
  return ids.flatMap((id, place) => {
    const [old, row] = [was, now].map(all => all.find(one => one.id === id));
    return (table?.columns ?? []).flatMap(column => {
      const [from, to] = [old, row].map(one =>
        one?.cells.find(cell => cell.columnId === column.id),
      );
      const inWords = (one: TableRow | undefined, photo: string) =>
        column.kind === 'photo' ? photo : one ? cellText(one, column) : '';
      return table && !sameValue(from, to)
        ? {
            label: `${column.label}, ${rowNameOf(table)} ${place + 1}`,
            was: inWords(old, from ? 'a photo' : ''),
            now: inWords(row, to ? `${from ? 'another' : 'a'} photo` : ''),
          }
        : [];
    });
  });
}

/** How an item's result was changed: by a correction, or by whoever verified it. */
export function resultChanges(
  item: ChecklistItem,
  was: ItemResult = blankResult(item.id),
  now: ItemResult = blankResult(item.id),
): ResultChange[] {
  const unit = item.measurement?.unit ?? '';
  const values: Record<string, (one: ItemResult) => string> = {
    Outcome: ({ outcome }) => (outcome ? OUTCOMES[outcome] : ''),
    Reading: ({ reading }) =>
      reading === null ? '' : readingText(reading, unit),
    Note: ({ note }) => note,
  };
  const kept = now.photoIds.filter(id => was.photoIds.includes(id)).length;
  const added = now.photoIds.length - kept;
  const photos = {
    label: 'Photos',
    was: counted(was.photoIds.length, 'photo'),
    now: `${kept} kept, ${added} added`,
  };
  return [
    ...Object.entries(values)
      .map(([label, of]) => ({ label, was: of(was), now: of(now) }))
      .filter(one => one.was !== one.now),
    ...rowChanges(item, was.rows, now.rows),
    ...(added > 0 || kept < was.photoIds.length ? [photos] : []),
  ];
}
