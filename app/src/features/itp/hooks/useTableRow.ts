import {
  cellOf,
  columnHeading,
  field,
  isBlank,
  newId,
  NOT_TESTED,
  type CellValue,
  type ItemTable,
  type RowsPatch,
  type TableCell,
  type TableRow,
} from '@site-records/domain';
import { useMemo } from 'react';
import { useChangesForm } from '../../../hooks/useChangesForm';

export interface RowInHand {
  /** Tells this table's drafts from every other's. */
  draftKey: string;
  table: ItemTable;
  /** Absent for a new row. */
  row: TableRow | undefined;
  /** The stage's. */
  seq: number;
  save(patch: Omit<RowsPatch, 'itemId'>, seenSeq: number): Promise<unknown>;
  onClose(): void;
}

type Values = Record<string, CellValue | boolean | null>;

const FIELD_OF = {
  text: (label: string) => field.note(label, { long: false }),
  number: (label: string) => field.number(label).optional(),
  time: (label: string) => field.text(label).optional(),
  date: (label: string) => field.date(label).optional(),
  photo: (label: string) => field.file(label, 'photo').optional(),
};

/** The form for one row of a table item. Its values go by the column's place, since an id may hold a dot. */
export function useTableRow(inHand: RowInHand) {
  const { draftKey, table, row, seq, save, onClose } = inHand;
  const inputs = useMemo(
    () =>
      table.columns.map((column, place) => ({
        column,
        name: `value${place}`,
        untested: `untested${place}`,
      })),
    [table],
  );
  const fields = useMemo(
    () =>
      Object.fromEntries(
        inputs.flatMap(({ column, name }) =>
          column.kind === 'minutes'
            ? []
            : [[name, FIELD_OF[column.kind](columnHeading(column))]],
        ),
      ),
    [inputs],
  );
  const typed = inputs.filter(({ name }) => name in fields);

  const seen: Values = {};
  for (const { column, name, untested } of typed) {
    const cell = row && cellOf(row, column.id);
    const none = !!column.laterDays && cell?.value === NOT_TESTED;
    const blank = column.kind === 'text' ? '' : null;
    seen[name] = none ? blank : (cell?.photoId ?? cell?.value ?? blank);
    seen[untested] = none;
  }
  const cellsIn = (values: Values, some = typed) =>
    some.map(({ column, name, untested }): TableCell => {
      const entered = isBlank(values[name])
        ? null
        : (values[name] as CellValue);
      const pictured = column.kind === 'photo' && !values[untested];
      const value = values[untested] ? NOT_TESTED : entered;
      return {
        columnId: column.id,
        value: pictured ? null : value,
        photoId: pictured ? (entered as string | null) : null,
      };
    });

  const form = useChangesForm<Values>(`${draftKey} ${row?.id}`, {
    fields,
    seen,
    seq,
    async onSave({ values, changed, seq: seenSeq }) {
      if (cellsIn(values).every(one => one.value === null && !one.photoId)) {
        throw new Error('Fill in at least one value first.');
      }
      const cells = cellsIn(
        values,
        typed.filter(one => one.name in changed || one.untested in changed),
      );
      await save({ rows: [{ id: row?.id ?? newId(), cells }] }, seenSeq);
      onClose();
    },
  });

  return {
    form,
    inputs,
    /** The row as it is being typed. */
    typedRow: { cells: cellsIn(form.values) },
    remove: row && (() => save({ removedRowIds: [row.id] }, seq).then(onClose)),
  };
}
