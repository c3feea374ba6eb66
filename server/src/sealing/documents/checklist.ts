import {
  caveatTexts,
  counted,
  dotted,
  formatDay,
  isAwaited,
  itemDueDate,
  itemNotes,
  limitsText,
  OUTCOMES,
  outsideCount,
  outsideLimits,
  photosOf,
  pointText,
  readingText,
  resultsByItem,
  rowsText,
  tallyCaveats,
  tallyResults,
  type ChecklistItem,
  type ItemOutcome,
  type ItemResult,
} from '@site-records/domain';
import {
  isLongNote,
  quiet,
  strong,
  warning,
  type Block,
  type Paragraph,
  type Photo,
  type Pill,
  type Tone,
} from '../../pdf/document';
import type { DocumentSource } from '../sealable';
import { remarksOn, type HeldAgainst } from './heldAgainst';
import { itemTableBlocks } from './itemTable';

export interface Checklist {
  items: readonly ChecklistItem[];
  results: readonly ItemResult[];
  /** From which later results fall due. */
  signedAt?: string | null;
  /** Goes before each item's number: "2." */
  prefix?: string;
  held: HeldAgainst;
}

const TONES: Record<ItemOutcome, Tone> = {
  pass: 'pass',
  fail: 'fail',
  na: 'quiet',
};

type Marked = Pick<Checklist, 'items' | 'results'>;

/** "2 pass · 1 fail · 1 N/A", and anything outside its limits or awaited. */
export function outcomeText({ items, results }: Marked): string {
  const { pass, fail, na } = tallyResults(results);
  const caveats = caveatTexts(tallyCaveats(items, results));
  const outcomes = dotted(`${pass} pass`, `${fail} fail`, `${na} N/A`);
  return [outcomes, ...caveats].join('\n');
}

export function outcomeBadge({ items, results }: Marked): Pill {
  const { fail } = tallyResults(results);
  const [caveat] = caveatTexts(tallyCaveats(items, results));
  if (fail > 0) {
    return {
      pill: `Signed with ${counted(fail, 'failed item')}`,
      tone: 'fail',
    };
  }
  return caveat
    ? { pill: `Signed with ${caveat}`, tone: 'hold' }
    : { pill: 'Signed with no failed items', tone: 'pass' };
}

function readingLine(item: ChecklistItem, reading: number | null): Paragraph {
  return (
    reading !== null && [
      strong(readingText(reading, item.measurement?.unit ?? '')),
      outsideLimits(item.measurement, reading) ? ', outside range' : '',
    ]
  );
}

export function photoNumbers(first: number, count: number): Paragraph {
  const last = first + count - 1;
  return count > 1
    ? `Photos ${first}${count === 2 ? ', ' : '–'}${last}`
    : count === 1 && `Photo ${first}`;
}

/** The item, and all that its plan says of it. */
function planLines(item: ChecklistItem): Paragraph[] {
  const limits = item.measurement && limitsText(item.measurement);
  return [
    strong(item.text),
    quiet(dotted(item.criteria, limits, item.reference)),
    ...itemNotes(item).map(quiet),
    ...(item.points ?? []).map(point =>
      point.codes.includes('H') ? pointText(point) : quiet(pointText(point)),
    ),
  ];
}

function rowsLine(item: ChecklistItem, result?: ItemResult): Paragraph {
  const outside = outsideCount(item, result);
  return (
    item.table &&
    result?.rows && [
      strong(rowsText(item.table, result.rows.length)),
      ', listed below. ',
      warning(caveatTexts({ outside, awaited: 0 }).join()),
    ]
  );
}

/** The table of items and outcomes, each table item's rows, then the photos, numbered to match. */
export function checklistBlocks(
  { items, results, signedAt, prefix = '', held }: Checklist,
  { project: { timeZone } }: DocumentSource,
): Block[] {
  const byItem = resultsByItem(results);
  const photos: Photo[] = [];
  const rows: Paragraph[][][] = [];
  const notes: Paragraph[][] = [];
  const tables: Block[] = [];
  for (const [index, item] of items.entries()) {
    const number = `${prefix}${index + 1}`;
    const result = byItem.get(item.id);
    const { outcome, reading = null, note } = result ?? {};
    const photoIds = result ? photosOf(result) : [];
    const firstPhoto = photos.length + 1;
    const due =
      !!signedAt &&
      isAwaited(item, result) &&
      formatDay(itemDueDate(item, signedAt, timeZone));
    notes.push([isLongNote(note) && note]);
    rows.push([
      [number],
      planLines(item),
      [
        outcome && { pill: OUTCOMES[outcome], tone: TONES[outcome] },
        !!due && { pill: 'Awaited', tone: 'hold' },
      ],
      [
        !!due && strong(`Result due ${due}`),
        readingLine(item, reading),
        rowsLine(item, result),
        !isLongNote(note) && note,
        ...remarksOn(held, item.id),
        photoNumbers(firstPhoto, photoIds.length),
      ],
    ]);
    if (item.table && result?.rows) {
      tables.push(
        ...itemTableBlocks(`${number} ${item.text}`, item.table, result.rows, {
          timeZone,
          photoName: id => `Photo ${firstPhoto + photoIds.indexOf(id)}`,
        }),
      );
    }
    for (const fileId of photoIds) {
      photos.push({
        fileId,
        caption: `Photo ${photos.length + 1} · item ${number}`,
      });
    }
  }
  const columns = [
    { label: 'No.', width: items.length > 9 ? 44 : 36 },
    { label: 'Item and acceptance criteria', width: 225 },
    { label: 'Outcome', width: items.some(item => item.laterDays) ? 86 : 68 },
    { label: 'Reading, note, photos', width: 194 },
  ];
  return [
    { kind: 'table', columns, rows, notes },
    ...tables,
    { kind: 'photos', photos },
  ];
}
