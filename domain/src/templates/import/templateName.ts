import { oneLine, onlyText, type GridRow } from '../files/grid';
import type { ImportPlan, ImportTable } from './tables';
import type { TitleBlock } from './titleBlock';
import { isDocumentTitle } from './titles';

/** Says what kind of document it is, and not what it is for. */
const GENERIC =
  /^(itp|(inspection )?checklist|inspection (and|&) test plan( \(itp\))?|cover|sep=.?)$/i;

const NAMES_A_PLAN =
  /\b(itp|check ?(list|sheet)|test plan)\b|\b(record|register|log)$/i;

/** Whether a line is a document's title, wherever it stands. */
const isPlanTitle = (text: string) =>
  text.length <= 120 &&
  !/[:?.]$|\b(no|number|ref|reference|title)\b|^(itp )?\S*\d\S*( rev \w+)?$/i.test(
    text,
  ) &&
  NAMES_A_PLAN.test(text);

/** "Stormwater drainage", where it stands under "Inspection and test plan". */
function underGenericTitle(rows: readonly GridRow[]): string | undefined {
  return rows
    .flatMap(({ cells }, at) => {
      const column = cells.findIndex(
        cell => /test plan/i.test(cell) && GENERIC.test(cell),
      );
      const below = rows[at + 1]?.cells ?? [];
      return !below[column + 1] && !below[column - 1]
        ? (below[column] ?? [])
        : [];
    })
    .find(
      text =>
        /^[A-Z][^:\d\n]{5,80}$/.test(text) &&
        !/\b(details|project|lot|documents)\b/i.test(text),
    );
}

/** The plan's title: above the checklist, or alone on any row. Failing that, its subject or the file's name. */
export function templateName(
  { tables, fileName }: ImportPlan,
  above: readonly ImportTable[],
  { title, subject }: TitleBlock,
): string {
  const place = tables[above.length]?.place;
  const near = [
    ...above.filter(table => table.place === place),
    ...above.filter(table => table.place !== place),
  ].flatMap(table => table.rows);
  const isName = (text: string) => isPlanTitle(text) && !GENERIC.test(text);
  const calledPlan = (text: string) =>
    isName(text) && /\b(itp|test plan)\b/i.test(text);
  return (
    title ??
    near.map(onlyText).find(isName) ??
    near.flatMap(row => row.cells.map(oneLine)).find(calledPlan) ??
    tables
      .flatMap(table => (table.register ? table.caption : []))
      .find(
        caption =>
          isName(caption) && tables.every(one => one.layout === undefined),
      ) ??
    tables
      .flatMap(table => table.rows)
      .map(onlyText)
      .find(text => isDocumentTitle(text) && isName(text)) ??
    [onlyText(tables[above.length]?.rows[0])].find(
      text => isName(text) && /check ?list$/i.test(text) && /^\D/.test(text),
    ) ??
    subject ??
    underGenericTitle(near) ??
    (fileName
      .replace(/\.\w{2,4}$/, '')
      .replace(/_/g, ' ')
      .trim() ||
      'Imported ITP')
  );
}
