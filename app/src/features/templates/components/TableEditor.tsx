import {
  blankColumn,
  columnProblems,
  listsDeliveries,
  MOST_TABLE_COLUMNS,
  newId,
  replacedAt,
  type ItemTable,
  type TableColumn,
} from '@site-records/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { CheckField } from '../../../components/fields/CheckField';
import { Labelled } from '../../../components/fields/Labelled';
import { TextField } from '../../../components/fields/TextField';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';
import type { RowsChange } from '../application/outlineRows';
import { ColumnSheet } from './ColumnSheet';
import { columnSummary } from './itemSummary';
import { RowMenu } from './RowMenu';

export const blankTable = (): ItemTable => ({
  rowName: '',
  columns: [blankColumn()],
});

interface Props {
  value: ItemTable;
  showErrors: boolean;
  onChange(table: ItemTable): void;
}

/** A table item's columns, each of which opens in a sheet. */
export function TableEditor({ value, showErrors, onChange }: Props) {
  const { columns } = value;
  const [openId, setOpenId] = useState<string>();
  const open = columns.find(column => column.id === openId);

  function change(next: TableColumn[], { shown, added }: RowsChange = {}) {
    onChange({ ...value, columns: next });
    setOpenId(added ? shown : undefined);
  }

  function add() {
    const column = blankColumn();
    change([...columns, column], { shown: column.id, added: true });
  }

  return (
    <>
      <TextField
        label="One row is a"
        placeholder="truck, sample or test"
        autoCapitalize="none"
        value={value.rowName}
        onChange={rowName => onChange({ ...value, rowName })}
      />
      <CheckField
        label="Each row is a delivery, and goes in the diary"
        value={listsDeliveries(value)}
        onChange={deliveries => onChange({ ...value, deliveries })}
      />
      <Labelled label="Columns">
        {columns.map((column, at) => {
          const [problem] = showErrors
            ? Object.values(columnProblems(column, columns))
            : [];
          return (
            <View
              key={column.id}
              className={`flex-row items-center rounded-xl border pl-3 ${problem ? 'border-fail' : 'border-border'}`}
            >
              <Tappable
                role="button"
                onPress={() => setOpenId(column.id)}
                className="min-h-12 flex-1 justify-center py-1.5 active:opacity-70"
              >
                <Words kind="label" ink="primary-ink">
                  {column.label.trim() || 'Name this column'}
                </Words>
                <Words kind="small" ink={problem ? 'fail-ink' : 'quiet'}>
                  {problem ?? columnSummary(column, columns)}
                </Words>
              </Tappable>
              <RowMenu
                name={`column ${at + 1}`}
                rows={columns}
                index={at}
                most={MOST_TABLE_COLUMNS}
                blank={blankColumn}
                copy={one => ({ ...one, id: newId() })}
                loss={
                  column.label
                    ? `“${column.label}” will be removed.`
                    : undefined
                }
                onChange={change}
              />
            </View>
          );
        })}
        {columns.length < MOST_TABLE_COLUMNS && (
          <Button
            kind="link"
            icon={Plus}
            label="Add column"
            className="self-start"
            onPress={add}
          />
        )}
      </Labelled>
      {open && (
        <ColumnSheet
          column={open}
          columns={columns}
          showErrors={showErrors}
          onChange={column =>
            onChange({
              ...value,
              columns: replacedAt(columns, columns.indexOf(open), column),
            })
          }
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
