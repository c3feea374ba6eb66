import { filledCells, onlyText, type Grid } from '../files/grid';
import { couldBeTitle, isNumberedMarker } from './rowKinds';
import { isDocumentTitle } from './titles';

type Table = Grid & { layout?: number; skipped?: boolean };

/** The last row of a table, if it is a title and not one of its items. */
function closingTitle({ rows, layout }: Table): string {
  const [above, row] = [rows.at(-2), rows.at(-1)];
  const cells = row ? filledCells(row) : [];
  const numbered =
    cells.length > 1 && /^(\d[\d.]*|[A-Z]\.?)$/.test(cells[0] ?? '');
  const title = row
    ? onlyText({ ...row, cells: cells.slice(Number(numbered)) })
    : '';
  const setApart =
    layout === undefined ||
    row?.bold ||
    row?.spans ||
    (above &&
      (above.number + 1 !== row?.number || (!numbered && !onlyText(above))));
  return setApart && !isDocumentTitle(title) ? title : '';
}

/** Where every run of headings has a different line of text just above it, those lines name the stages. */
export function captionFromTitles(tables: Table[]): void {
  const titled = tables.flatMap((table, at) => {
    const before = tables[at - 1];
    const title = before?.place === table.place ? closingTitle(before) : '';
    return table.layout === undefined || table.skipped
      ? []
      : [{ table, before, title }];
  });
  const distinct = new Set(titled.map(one => one.title)).size;
  if (
    distinct > 1 &&
    titled.every(
      ({ title }) =>
        title && couldBeTitle(title, isNumberedMarker(titled[0]?.title)),
    )
  ) {
    for (const { table, before, title } of titled) {
      table.caption = title;
      before?.rows.pop();
    }
  }
}
