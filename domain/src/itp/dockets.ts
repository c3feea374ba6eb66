import { deliveryType } from '../diary/delivery';
import { projectType } from '../projects';
import {
  derivedId,
  dotted,
  sameValue,
  type RuleContext,
  type SiteRecord,
} from '../records';
import { formatAtSite, isCalendarDate, siteDate, siteInstant } from '../time';
import { itpTitle, type Itp } from './itp';
import type { Stage } from './checklist';
import { originalOf } from './corrections';
import { rowDay } from './laterResults';
import { readFamily } from './readLot';
import { readingText } from './reading';
import { photosOf, type ItemResult, type ItemResultPatch } from './results';
import type { ItemTable, TableColumn } from './tableColumns';
import type { TableRow } from './tableRows';
import { cellText, cellValue } from './tableValues';

/** Unless the plan says, a table is of deliveries if it has a column for the docket. */
export const listsDeliveries = ({ deliveries, columns }: ItemTable): boolean =>
  deliveries ?? columns.some(({ label }) => /docket/i.test(label));

const SUPPLIER = /supplier/i;

const ARRIVAL = /arriv|receiv|deliver|on site/i;

/** The row's own date and time of arrival, as far as it has them, and otherwise when it was added. */
function arrivalOf(table: ItemTable, row: TableRow, timeZone: string): string {
  const column = table.columns.find(
    ({ kind, label }) => kind === 'time' && ARRIVAL.test(label),
  );
  const time = column && cellValue(row, column);
  const day = rowDay(table, row);
  if (!time && !isCalendarDate(day)) {
    return row.addedAt;
  }
  return siteInstant(
    isCalendarDate(day) ? day : siteDate(day, timeZone),
    String(time || formatAtSite(row.addedAt, timeZone, 'HH:mm')),
    timeZone,
  );
}

/** What a row says of its delivery: the words and totals of its docket, and none of its tests. */
function docketOf(itp: Itp, table: ItemTable, row: TableRow, timeZone: string) {
  const filled = table.columns.filter(
    one => !one.laterDays && cellText(row, one),
  );
  const supplier = filled.find(({ label }) => SUPPLIER.test(label));
  const worded = (one: TableColumn) =>
    `${one.label} ${readingText(cellText(row, one), one.unit)}`;
  const told = filled.filter(
    one => one !== supplier && (one.kind === 'text' || one.total),
  );
  return {
    supplier: supplier
      ? cellText(row, supplier)
      : (itp.details.find(({ label }) => SUPPLIER.test(label))?.value ?? ''),
    items: dotted(...told.map(worded), itpTitle(itp)),
    docketPhotoId: photosOf({ photoIds: [], rows: [row] })[0] ?? null,
    receivedAt: arrivalOf(table, row, timeZone),
  };
}

interface Recorded extends SiteRecord {
  results: ItemResult[];
  locked: boolean;
}

const rowsOf = (stage: Recorded | undefined, itemId: string) =>
  stage?.results.find(one => one.itemId === itemId)?.rows ?? [];

/**
 * Keeps a delivery in the diary for each row of a stage's tables of deliveries. Removing the row withdraws it.
 * A correction's rows are the same deliveries as those of the stage that it `corrects`, and change them once it is signed.
 */
export async function enterDockets<R extends Recorded>(
  itp: Itp,
  stage: Stage,
  recorded: R,
  corrects: R | undefined,
  { reader, put, patch, actor, before }: RuleContext<R>,
): Promise<void> {
  const { companyId, projectId } = itp;
  const patches = (patch.results ?? []) as ItemResultPatch[];
  for (const { id: itemId, table } of stage.items) {
    const rows = rowsOf(recorded, itemId);
    const earlier = rowsOf(corrects ?? before, itemId);
    const due = recorded.locked || (!corrects && !sameValue(rows, earlier));
    if (!table || !listsDeliveries(table) || !due) {
      continue;
    }
    const { timeZone = 'UTC' } =
      (await reader.get(projectType, projectId)) ?? {};
    const family = await readFamily(reader, itp.id);
    const line = family.find(one => one.itpId === itp.id);
    const firstId = line ? originalOf(family, line).itpId : itp.id;
    const idOf = (rowId: string) =>
      derivedId(firstId, JSON.stringify(['delivery', stage.id, itemId, rowId]));
    for (const row of rows) {
      const held = await reader.get(deliveryType, idOf(row.id));
      const delivery = {
        ...{ id: idOf(row.id), companyId, projectId },
        ...{ createdBy: actor.memberId, createdAt: row.addedAt },
        ...{ changedAt: undefined, changedBy: undefined },
        ...{ sourceItpId: itp.id, sourceStageId: stage.id },
        ...held,
        ...(held?.withdrawn && { withdrawn: false }),
        ...docketOf(itp, table, row, timeZone),
      };
      if (!sameValue(held, delivery)) {
        put(deliveryType, delivery);
      }
    }
    // A row that a signature displaced unseen was still delivered.
    const removedIds = corrects
      ? earlier.map(row => row.id)
      : (patches.find(one => one.itemId === itemId)?.removedRowIds ?? []);
    for (const rowId of removedIds.filter(
      id => !rows.some(row => row.id === id),
    )) {
      const held = await reader.get(deliveryType, idOf(rowId));
      if (held && !held.withdrawn) {
        const withdrawnReason = 'Removed from the ITP’s table';
        put(deliveryType, { ...held, withdrawn: true, withdrawnReason });
      }
    }
  }
}
