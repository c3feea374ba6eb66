import { isBag, type Bag, type Field, type Fields } from '../records';
import { formatAtSite } from '../time';
import { isKeyField, titleOf, type Catalogue, type Holder } from './catalogue';
import type { Cell } from './csv';
import { archivedFields, eachOf } from './values';

/** What one row's cells are made with. */
export interface RowContext {
  catalogue: Catalogue;
  timeZone: string;
  scopes: Holder[];
  /** Where a file is in the archive. */
  pathOf(fileId: string): string;
}

export interface Column {
  heading: string;
  cell(values: Bag, context: RowContext): Cell;
}

type Show = (value: unknown, context: RowContext) => Cell;

/** Excel reads this as a time in every locale. */
export const sheetTime = (instant: string, timeZone: string) =>
  formatAtSite(instant, timeZone, 'YYYY-MM-DD HH:mm:ss');

const plain: Show = value =>
  typeof value === 'string' || typeof value === 'number'
    ? value
    : JSON.stringify(value);

/** How a value reads, and whether it is an id that stands beside that. */
function reading(fields: Fields, name: string, { is }: Field): [Show, boolean] {
  const { shape } = is;
  if (isKeyField(fields, name)) {
    return [(key, row) => row.catalogue.nameOfKey(row.scopes, key), true];
  }
  switch (shape.kind) {
    case 'ref':
      return [
        (id, row) => titleOf(row.catalogue.find(shape.table, String(id))),
        true,
      ];
    case 'file':
      return [(id, row) => row.pathOf(String(id)), true];
    case 'instant':
      return [(at, row) => sheetTime(String(at), row.timeZone), false];
    case 'choice':
      return [key => shape.choices[String(key)] ?? String(key), false];
    case 'flag':
      return [flag => (flag ? 'Yes' : 'No'), false];
    default:
      return [plain, false];
  }
}

function fieldColumns(fields: Fields, name: string, field: Field): Column[] {
  const { label, shape, many } = field.is;
  if (shape.kind === 'group') {
    const inner = (values: Bag) => (isBag(values[name]) ? values[name] : {});
    return (many ? [] : columnsOf(shape.fields)).map(({ heading, cell }) => ({
      heading: `${label}: ${heading}`,
      cell: (values, row) => cell(inner(values), row),
    }));
  }
  const column = (heading: string, show: Show): Column => ({
    heading,
    cell(values, row) {
      const cells = eachOf(field, values[name]).map(one => show(one, row));
      return cells.length === 1 ? (cells[0] ?? null) : cells.join('\n');
    },
  });
  const [show, isId] = reading(fields, name, field);
  // Beside a name as it was typed, that of the record which it stands for.
  const twinned = archivedFields(fields).some(
    ([other, { is }]) => other !== name && is.label === label,
  );
  return isId
    ? [
        column(twinned ? `${label} now` : label, show),
        column(`${label} id`, plain),
      ]
    : [column(label, show)];
}

/** The columns that a declaration calls for. A list of groups has none: it gets a sheet of its own. */
export const columnsOf = (fields: Fields): Column[] =>
  archivedFields(fields).flatMap(([name, field]) =>
    fieldColumns(fields, name, field),
  );
