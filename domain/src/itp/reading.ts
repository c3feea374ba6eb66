import { ITEM_NOTES, type ChecklistItem } from './checklist';

export type Measurement = NonNullable<ChecklistItem['measurement']>;

/** "Method: Visual", for each of the plan's notes that the item has. */
export const itemNotes = (item: ChecklistItem): string[] =>
  Object.entries(ITEM_NOTES).flatMap(([name, label]) => {
    const note = item[name as keyof typeof ITEM_NOTES];
    return note ? `${label}: ${note}` : [];
  });

/** "22 mm". */
export const readingText = (reading: number | string, unit: string) =>
  `${reading} ${unit}`.trim();

/** "30–40 mm", "at least 25 MPa" or "at most 5 mm"; empty where there are no limits. */
export function limitsText({ min, max, unit }: Measurement): string {
  if (min !== null && max !== null) {
    return readingText(`${min}${min < 0 ? ' to ' : '–'}${max}`, unit);
  }
  if (min !== null) {
    return `at least ${readingText(min, unit)}`;
  }
  return max === null ? '' : `at most ${readingText(max, unit)}`;
}

/** A reading on a limit is within it. */
export const outsideLimits = (
  measurement: Measurement | null,
  reading: number | null | undefined,
): boolean =>
  !!measurement &&
  typeof reading === 'number' &&
  (reading < (measurement.min ?? -Infinity) ||
    reading > (measurement.max ?? Infinity));
