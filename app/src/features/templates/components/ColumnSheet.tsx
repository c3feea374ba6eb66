import {
  COLUMN_KINDS,
  columnProblems,
  holdsNumbers,
  type ColumnKind,
  type TableColumn,
} from '@site-records/domain';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { CheckField } from '../../../components/fields/CheckField';
import { Labelled } from '../../../components/fields/Labelled';
import { TextField } from '../../../components/fields/TextField';
import { Sheet } from '../../../components/Sheet';
import { LaterDaysField } from './LaterDaysField';
import { LimitFields } from './LimitFields';

const KINDS = Object.entries(COLUMN_KINDS) as [ColumnKind, string][];

const ENDS = [
  ['from', 'From'],
  ['to', 'To'],
] as const;

interface Props {
  column: TableColumn;
  columns: readonly TableColumn[];
  showErrors: boolean;
  onChange(column: TableColumn): void;
  onClose(): void;
}

/** One column of a table item. Each change goes straight into the template's draft. */
export function ColumnSheet({
  column,
  columns,
  showErrors,
  onChange,
  onClose,
}: Props) {
  const [tried, setTried] = useState(showErrors);
  const found = columnProblems(column, columns);
  const problems = tried ? found : {};
  const set = (part: Partial<TableColumn>) => onChange({ ...column, ...part });
  const times = columns.filter(one => one.kind === 'time' && one !== column);
  const counted = column.kind === 'minutes';

  return (
    <Sheet
      title={`Column ${columns.indexOf(column) + 1}`}
      onClose={onClose}
      bar={
        <Button
          label="Done"
          onPress={() =>
            Object.keys(found).length > 0 ? setTried(true) : onClose()
          }
        />
      }
    >
      <TextField
        label="Column name"
        autoFocus={!column.label}
        value={column.label}
        error={problems.label}
        onChange={label => set({ label })}
      />
      <Labelled
        label="Holds"
        error={
          counted && times.length < 2
            ? 'Add two time columns first.'
            : undefined
        }
      >
        <Chips
          label="Holds"
          choices={KINDS}
          value={column.kind}
          onChange={kind =>
            set({
              kind,
              from: column.from ?? times[0]?.id ?? null,
              to: column.to ?? times[1]?.id ?? null,
            })
          }
        />
      </Labelled>
      {counted &&
        times.length > 1 &&
        ENDS.map(([end, label]) => (
          <Labelled key={end} label={label} error={problems[end]}>
            <Chips<string | null>
              label={label}
              choices={times.map(one => [one.id, one.label])}
              value={column[end]}
              onChange={id => set({ [end]: id })}
            />
          </Labelled>
        ))}
      {holdsNumbers(column) && (
        <>
          <LimitFields
            value={column}
            problems={problems}
            fixedUnit={counted ? 'min' : undefined}
            onChange={set}
          />
          <CheckField
            label="Show a total"
            value={column.total}
            onChange={total => set({ total })}
          />
        </>
      )}
      {!counted && (
        <LaterDaysField
          value={column.laterDays}
          error={problems.laterDays}
          onChange={laterDays => set({ laterDays })}
        />
      )}
    </Sheet>
  );
}
