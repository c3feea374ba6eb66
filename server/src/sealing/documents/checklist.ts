import {
  counted,
  dotted,
  fileType,
  limitsText,
  OUTCOMES,
  outsideLimits,
  readingText,
  resultsByItem,
  tallyResults,
  type ChecklistItem,
  type ItemOutcome,
  type ItemResult,
} from '@site-records/domain';
import {
  quiet,
  strong,
  type Block,
  type Paragraph,
  type Photo,
  type Pill,
  type Tone,
} from '../../pdf/document';
import { timeWithOffset } from '../../pdf/wording';
import type { DocumentSource } from '../sealable';
import { remarksOn, type HeldAgainst } from './heldAgainst';

export interface Checklist {
  items: readonly ChecklistItem[];
  results: readonly ItemResult[];
  /** Goes before each item's number: "2." */
  prefix?: string;
  held: HeldAgainst;
}

const TONES: Record<ItemOutcome, Tone> = {
  pass: 'pass',
  fail: 'fail',
  na: 'quiet',
};

/** "2 pass · 1 fail · 1 N/A" */
export function outcomeText(results: readonly ItemResult[]): string {
  const { pass, fail, na } = tallyResults(results);
  return dotted(`${pass} pass`, `${fail} fail`, `${na} N/A`);
}

export function outcomeBadge(results: readonly ItemResult[]): Pill {
  const { fail } = tallyResults(results);
  return fail > 0
    ? { pill: `Signed with ${counted(fail, 'failed item')}`, tone: 'fail' }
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

/** The table of items and outcomes, then the photos, numbered to match. */
export async function checklistBlocks(
  { items, results, prefix = '', held }: Checklist,
  { reader, project }: DocumentSource,
): Promise<Block[]> {
  const byItem = resultsByItem(results);
  const photos: Photo[] = [];
  const rows: Paragraph[][][] = [];
  for (const [index, item] of items.entries()) {
    const number = `${prefix}${index + 1}`;
    const { outcome, reading, note, photoIds = [] } = byItem.get(item.id) ?? {};
    const limits = item.measurement && limitsText(item.measurement);
    rows.push([
      [number],
      [strong(item.text), quiet(dotted(item.criteria, limits, item.reference))],
      [outcome && { pill: OUTCOMES[outcome], tone: TONES[outcome] }],
      [
        readingLine(item, reading ?? null),
        note,
        ...remarksOn(held, item.id),
        photoNumbers(photos.length + 1, photoIds.length),
      ],
    ]);
    for (const fileId of photoIds) {
      const file = await reader.get(fileType, fileId);
      const added = file && timeWithOffset(file.createdAt, project.timeZone);
      const name = `Photo ${photos.length + 1} · item ${number}`;
      photos.push({
        fileId,
        caption: added ? `${name}\n${added}` : name,
      });
    }
  }
  const columns = [
    { label: 'No.', width: items.length > 9 ? 44 : 36 },
    { label: 'Item and acceptance criteria', width: 225 },
    { label: 'Outcome', width: 68 },
    { label: 'Reading, note, photos', width: 194 },
  ];
  return [
    { kind: 'table', columns, rows },
    { kind: 'photos', photos },
  ];
}
