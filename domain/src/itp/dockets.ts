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

/** Keeps a delivery in the diary for each row of a stage's tables of deliveries. Removing the row withdraws it. */
export async function enterDockets<R extends Recorded>(
  itp: Itp,
  stage: Stage,
  { results, locked }: R,
  { reader, put, patch, actor }: RuleContext<R>,
): Promise<void> {
  const patches = (patch.results ?? []) as ItemResultPatch[];
  for (const { id: itemId, table } of stage.items) {
    const said = patches.find(one => one.itemId === itemId);
    if (
      !table ||
      !listsDeliveries(table) ||
      !(said?.rows ?? said?.removedRowIds)
    ) {
      continue;
    }
    const { companyId, projectId } = itp;
    const { timeZone = 'UTC' } =
      (await reader.get(projectType, projectId)) ?? {};
    // A correction repeats its stage's rows, and they are the same deliveries.
    const [{ itpId: lotId = itp.id } = {}] = await readFamily(reader, itp.id);
    const idOf = (rowId: string) =>
      derivedId(lotId, JSON.stringify(['delivery', stage.id, itemId, rowId]));
    const rows = results.find(one => one.itemId === itemId)?.rows ?? [];
    for (const row of rows.filter(one =>
      said.rows?.some(({ id }) => id === one.id),
    )) {
      const held = await reader.get(deliveryType, idOf(row.id));
      const delivery = {
        id: idOf(row.id),
        companyId,
        projectId,
        createdBy: actor.memberId,
        createdAt: row.addedAt,
        changedAt: undefined,
        changedBy: undefined,
        sourceItpId: itp.id,
        sourceStageId: stage.id,
        ...held,
        ...(held?.withdrawn && { withdrawn: false }),
        ...docketOf(itp, table, row, timeZone),
      };
      if (
        (locked || delivery.sourceItpId === itp.id) &&
        !sameValue(held, delivery)
      ) {
        put(deliveryType, delivery);
      }
    }
    for (const rowId of said.removedRowIds ?? []) {
      const held = await reader.get(deliveryType, idOf(rowId));
      if (
        held?.sourceItpId === itp.id &&
        !rows.some(({ id }) => id === rowId)
      ) {
        const withdrawnReason = 'Removed from the ITP’s table';
        put(deliveryType, { ...held, withdrawn: true, withdrawnReason });
      }
    }
  }
}
