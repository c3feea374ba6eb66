import { filledCells, onlyText, type GridRow } from '../files/grid';
import { hintOf, isChecklistHeadings } from './headings';

/** The title over a list that a plan keeps beside its checklist. */
export const SIDE_TITLE =
  /^[\d.\s]*(((reference[ds]?|related|applicable|associated|relevant|governing|supporting) (documents?|documentation|drawings|standards|specifications)|references)( (and|&) \w+)?|definitions|(revision|document|amendment) (history|control|record)):?$/i;

/** The names of sheets that are kept beside a checklist. */
export const SIDE_SHEET =
  /\b(index|contents|ncrs?( register| log)?|lookups?|instructions|history|references)$|^(lists?|defects?( list| register| log)?)$/i;

const FIRST_HEADING =
  /^(rev(ision)?|version|issue|code|key|symbol|abbreviation|term|(reference |ref\.? )?(doc(ument)?|drawing|dwg|standard|spec(ification)?)s?)\b/i;

/** Whether a row heads a list of documents, a revision history or a key to the codes. */
export function headsSideList(rows: readonly GridRow[], at: number): boolean {
  const row = rows[at];
  const cells = row ? filledCells(row) : [];
  if (!row || cells.length < 2 || isChecklistHeadings(row)) {
    return false;
  }
  const [first = ''] = cells.filter(cell => hintOf(cell) !== 'number');
  const checks = cells.some(
    cell =>
      ['check', 'criteria', 'point'].includes(hintOf(cell) ?? '') &&
      cell !== first &&
      !/\b(title|name)\b/i.test(cell),
  );
  return (
    SIDE_TITLE.test(onlyText(rows[at - 1])) ||
    (FIRST_HEADING.test(first) && !checks)
  );
}
