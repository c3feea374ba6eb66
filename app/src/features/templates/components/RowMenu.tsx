import {
  insertedAt,
  movedTo,
  removedAt,
  type TypedNumber,
} from '@site-records/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button, IconButton } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { NumberField } from '../../../components/fields/NumberField';
import { MenuSheet, type MenuOption } from '../../../components/MenuSheet';
import { Sheet } from '../../../components/Sheet';
import type { RowsChange } from '../application/outlineRows';

function PositionSheet(props: {
  name: string;
  count: number;
  onMove(index: number): void;
  onClose(): void;
}) {
  const { name, count, onMove, onClose } = props;
  const [position, setPosition] = useState<TypedNumber>(null);
  const [error, setError] = useState<string>();
  function move() {
    const index = Number(position) - 1;
    if (Number.isInteger(index) && index >= 0 && index < count) {
      onClose();
      onMove(index);
    } else {
      setError(`Type a number from 1 to ${count}`);
    }
  }
  return (
    <Sheet
      title={`Move ${name}`}
      onClose={onClose}
      bar={<Button label="Move" onPress={move} />}
    >
      <NumberField
        whole
        autoFocus
        label={`New position, 1 to ${count}`}
        value={position}
        error={error}
        onChange={setPosition}
        onSubmitEditing={move}
      />
    </Sheet>
  );
}

interface Props<Row> {
  /** Such as "item 2.1". */
  name: string;
  rows: readonly Row[];
  index: number;
  most: number;
  blank(): Row;
  copy(row: Row): Row;
  /** What deleting it loses. Without this, it is deleted unasked. */
  loss?: string;
  more?: MenuOption[];
  onChange(rows: Row[], change?: RowsChange): void;
}

/** Moves, copies or deletes one stage or item. */
export function RowMenu<Row extends { id: string }>(props: Props<Row>) {
  const {
    name,
    rows,
    index,
    most,
    blank,
    copy,
    loss,
    more = [],
    onChange,
  } = props;
  const [sheet, setSheet] = useState<'menu' | 'position' | 'delete'>();
  const row = rows[index];
  if (!row) {
    return null;
  }
  const close = () => setSheet(undefined);
  const move = (to: number) =>
    onChange(movedTo(rows, index, to), { shown: row.id });
  const insert = (made: Row) =>
    onChange(insertedAt(rows, index + 1, made), {
      shown: made.id,
      added: true,
    });
  const remove = async () =>
    onChange(rows.length > 1 ? removedAt(rows, index) : [blank()]);
  const room = rows.length < most;

  const options = [
    index > 0 && {
      title: 'Move up',
      icon: ArrowUp,
      onPress: () => move(index - 1),
    },
    index < rows.length - 1 && {
      title: 'Move down',
      icon: ArrowDown,
      onPress: () => move(index + 1),
    },
    rows.length > 3 && {
      title: 'Move to position',
      icon: ArrowUpDown,
      onPress: () => setSheet('position'),
    },
    ...more,
    room && {
      title: 'Duplicate',
      icon: Copy,
      onPress: () => insert(copy(row)),
    },
    room && {
      title: 'Add one below',
      icon: ListPlus,
      onPress: () => insert(blank()),
    },
    {
      title: 'Delete',
      icon: Trash,
      onPress: loss ? () => setSheet('delete') : remove,
    },
  ].filter(option => option !== false);

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        ink="quiet"
        label={`Options for ${name}`}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <MenuSheet
          title={`Options for ${name}`}
          options={options}
          onClose={close}
        />
      )}
      {sheet === 'position' && (
        <PositionSheet
          name={name}
          count={rows.length}
          onMove={move}
          onClose={close}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${name}?`}
          consequence={`${loss} Inspections already started keep it.`}
          confirmLabel="Delete"
          onConfirm={remove}
          onClose={close}
        />
      )}
    </>
  );
}
