import { MEGABYTE, type PullReply } from '@site-records/domain';
import {
  rowsOf,
  type CompanyScope,
  type RecordRow,
} from '../access/subcontractorReach';

export const PAGE_RECORDS = 2000;
const PAGE_BYTES = 2 * MEGABYTE;

export interface Page extends Pick<PullReply, 'more'> {
  rows: RecordRow[];
  removed?: PullReply['removed'];
  /** Every change up to here has been sent, but for history. */
  position: number;
  /** Set while history, the records with a lower seq than this, is still to be sent. */
  historyBelow?: number;
}

/** The first items that fit on a page, and always at least one. */
export function fitting<T>(
  items: T[],
  bytesOf: (item: T) => number,
  most = PAGE_RECORDS,
): T[] {
  let bytes = 0;
  return items
    .slice(0, most)
    .filter((item, i) => (bytes += bytesOf(item)) <= PAGE_BYTES || i === 0);
}

/** A page of the rows that `all` finds, in this order of seq. Only the rows that fit are read. */
export async function pageOf(
  all: ReturnType<typeof rowsOf>,
  order: 'asc' | 'desc',
  most = PAGE_RECORDS,
) {
  const inOrder = all.orderBy('seq', order);
  const sizes = await inOrder
    .clearSelect()
    .select(eb => ['seq', eb.fn<number>('octet_length', ['data']).as('bytes')])
    .limit(most + 1)
    .execute();
  const last = fitting(sizes, size => size.bytes, most).at(-1)?.seq;
  const rows = last
    ? await inOrder.where('seq', order === 'asc' ? '<=' : '>=', last).execute()
    : [];
  // A row that was rewritten between the two queries has moved to a later page.
  return { rows, last, more: rows.length < sizes.length };
}

export async function changesAfter(
  company: CompanyScope,
  position: number,
): Promise<Page> {
  const later = rowsOf(company).where('seq', '>', position);
  const { last = position, ...page } = await pageOf(later, 'asc');
  return { ...page, position: last };
}
