import Joi from 'joi';
import {
  Field,
  field,
  isBlank,
  LIMITS,
  objectSchema,
  sameValue,
  textSchema,
  type Merge,
  type ValuesOf,
} from '../records';

export const MOST_TABLE_ROWS = 500;

export type CellValue = string | number;

const cellFields = {
  columnId: field.key('Column'),
  /** Text, a number, `HH:mm` or `YYYY-MM-DD`, by the column's kind. */
  value: field
    .data<CellValue>(
      'Value',
      Joi.alternatives(textSchema.allow(''), Joi.number()),
    )
    .optional(),
  photoId: field.file('Photo', 'photo').optional(),
};

export type TableCell = ValuesOf<typeof cellFields>;

const cells = field.list(field.group('Cells', cellFields), {
  max: LIMITS.stageItems,
}).is;

const rowFields = {
  id: field.key(),
  /** The device's time, unless the row brings one. */
  addedAt: new Field({ ...field.instant('Added').is, required: false }),
  /** Only those that hold something. */
  cells: new Field<TableCell[]>({
    ...cells,
    schema: (cells.schema as Joi.ArraySchema).unique('columnId'),
  }),
};

/** One line of a table item, such as a truck. */
export type TableRow = ValuesOf<typeof rowFields>;

/** A new row, or the cells that changed in one. A cell with neither value nor photo is cleared. */
export interface TableRowPatch {
  id: string;
  addedAt?: string;
  cells: (Pick<TableCell, 'columnId'> & Partial<TableCell>)[];
}

export const rowsField = field.list(field.group('Rows', rowFields), {
  max: MOST_TABLE_ROWS,
});

export const ROW_PATCH_KEYS = {
  rows: Joi.array()
    .max(MOST_TABLE_ROWS)
    .unique('id')
    .items(objectSchema(rowFields)),
  removedRowIds: Joi.array().max(MOST_TABLE_ROWS).items(rowFields.id.is.schema),
};

export interface RowsPatch {
  itemId: string;
  rows?: TableRowPatch[];
  removedRowIds?: string[];
}

const holdsSomething = ({ value, photoId }: Partial<TableCell>) =>
  !isBlank(value) || !!photoId;

const wholeCell = ({
  columnId,
  value = null,
  photoId = null,
}: TableRowPatch['cells'][number]): TableCell => ({
  columnId,
  value: value === '' ? null : value,
  photoId,
});

const rowPath = (itemId: string, rowId: string) =>
  `results/${itemId}/rows/${rowId}`;

function mergeRow(
  itemId: string,
  before: TableRow | undefined,
  { id, addedAt, cells: changed }: TableRowPatch,
  merge: Merge,
): TableRow {
  const merged = new Map(before?.cells.map(cell => [cell.columnId, cell]));
  for (const cell of changed.map(wholeCell)) {
    const { columnId } = cell;
    const was = merged.get(columnId);
    const part = <Name extends 'value' | 'photoId'>(name: Name) =>
      (was?.[name] ?? cell[name]) === null
        ? null
        : merge.value<TableCell[Name] | null>(
            {
              path: `${rowPath(itemId, id)}/cells/${columnId}/${name}`,
              label: cellFields[name].is.label,
              asUpdate: other => ({
                results: [
                  {
                    itemId,
                    rows: [{ id, cells: [{ columnId, [name]: other }] }],
                  },
                ],
              }),
            },
            was?.[name] ?? null,
            cell[name],
          );
    merged.set(columnId, {
      columnId,
      value: part('value'),
      photoId: part('photoId'),
    });
  }
  const row = {
    id,
    addedAt: before?.addedAt ?? addedAt ?? merge.origin.at,
    cells: [...merged.values()].filter(holdsSomething),
  };
  if (!sameValue(before, row)) {
    merge.touch(rowPath(itemId, id));
  }
  return row;
}

/** Rows add up, and merge cell by cell. One that somebody else has changed unseen is not removed. */
export function mergeRows(
  current: readonly TableRow[],
  { itemId, rows = [], removedRowIds = [] }: RowsPatch,
  merge: Merge,
): TableRow[] {
  const merged = new Map(current.map(row => [row.id, row]));
  for (const patch of rows) {
    merged.set(patch.id, mergeRow(itemId, merged.get(patch.id), patch, merge));
  }
  for (const id of removedRowIds.filter(one => merged.has(one))) {
    const slot = {
      path: rowPath(itemId, id),
      label: 'Row',
      asUpdate: () => ({ results: [{ itemId, removedRowIds: [id] }] }),
      holds: () => true,
    };
    if (!merge.value<TableRow | null>(slot, merged.get(id), null)) {
      merged.delete(id);
    }
  }
  return [...merged.values()];
}

/** The rows exactly as the signer saw them. Any that others had added or changed unseen is kept as a clash. */
export function rowsAsSigned(
  current: readonly TableRow[],
  { itemId, rows = [] }: RowsPatch,
  merge: Merge,
): TableRow[] {
  const before = new Map(current.map(row => [row.id, row]));
  const signed = new Map(
    rows.map(({ id, addedAt, cells: seen }) => [
      id,
      {
        id,
        addedAt: before.get(id)?.addedAt ?? addedAt ?? merge.origin.at,
        cells: seen.map(wholeCell).filter(holdsSomething),
      },
    ]),
  );
  for (const row of current) {
    const path = rowPath(itemId, row.id);
    const rival = merge.unseen(path);
    const standing = signed.get(row.id) ?? null;
    if (rival && !sameValue(row, standing)) {
      merge.clashes.push({
        reason: 'unseen_by_signer',
        path,
        label: 'Row',
        standing,
        standingBy: merge.origin.stamp.by,
        other: row,
        otherBy: rival.by,
        restore: null,
      });
    }
  }
  return [...signed.values()];
}
