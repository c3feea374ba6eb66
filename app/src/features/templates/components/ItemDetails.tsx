import {
  ITEM_NOTES,
  NOTE_NAMES,
  type ChecklistItem,
  type FieldProblems,
  type Party,
} from '@site-records/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { CheckField } from '../../../components/fields/CheckField';
import { TextField } from '../../../components/fields/TextField';
import { LaterDaysField } from './LaterDaysField';
import { LimitFields } from './LimitFields';
import { PointsField } from './PointsField';
import { blankTable, TableEditor } from './TableEditor';

interface Props {
  item: ChecklistItem;
  /** The plan's. A checklist that is no ITP has none of a plan's fields. */
  parties?: readonly Party[];
  problems: FieldProblems;
  onChange(part: Partial<ChecklistItem>): void;
}

/** What an approved plan says of an item, beyond its criteria. */
function PlanFields({ item, problems, onChange }: Props) {
  // Unticking is easily undone: the columns are kept until the item is closed.
  const [lastTable, setLastTable] = useState(item.table);
  return (
    <>
      {!item.measurement && (
        <CheckField
          label="Takes a table of rows, such as trucks"
          value={!!item.table}
          onChange={on => {
            setLastTable(item.table);
            onChange({
              table: on ? (lastTable ?? blankTable()) : undefined,
              laterDays: undefined,
            });
          }}
        />
      )}
      {item.table ? (
        <TableEditor
          value={item.table}
          showErrors={!!problems.table}
          onChange={table => onChange({ table })}
        />
      ) : (
        <LaterDaysField
          value={item.laterDays ?? null}
          error={problems.laterDays}
          onChange={days => onChange({ laterDays: days ?? undefined })}
        />
      )}
      {NOTE_NAMES.map(name => (
        <TextField
          key={name}
          label={ITEM_NOTES[name]}
          multiline={name === 'method' || name === 'records'}
          value={item[name] ?? ''}
          error={problems[name]}
          onChange={text => onChange({ [name]: text || undefined })}
        />
      ))}
    </>
  );
}

/** An item's optional fields. */
export function ItemDetails(props: Props) {
  const { item, parties, problems, onChange } = props;
  const { measurement } = item;
  const [more, setMore] = useState(
    !!(item.table ?? item.laterDays) || NOTE_NAMES.some(name => item[name]),
  );
  return (
    <View className="gap-3 pb-3 pr-3">
      <TextField
        multiline
        label="Acceptance criteria"
        value={item.criteria}
        error={problems.criteria}
        onChange={criteria => onChange({ criteria })}
      />
      <TextField
        label="Reference"
        placeholder="Standard, clause or drawing"
        value={item.reference}
        error={problems.reference}
        onChange={reference => onChange({ reference })}
      />
      {parties && (
        <PointsField
          parties={parties}
          value={item.points ?? []}
          onChange={points => onChange({ points: points[0] && points })}
        />
      )}
      {!item.table && (
        <CheckField
          label="Takes a measurement"
          value={!!measurement}
          onChange={on =>
            onChange({
              measurement: on ? { unit: '', min: null, max: null } : null,
            })
          }
        />
      )}
      {measurement && (
        <LimitFields
          value={measurement}
          problems={problems}
          onChange={limits => onChange({ measurement: limits })}
        />
      )}
      {parties &&
        (more || problems.table ? (
          <PlanFields {...props} />
        ) : (
          <Button
            kind="link"
            icon={ChevronDown}
            label="Table, later result, method and more"
            className="self-start"
            onPress={() => setMore(true)}
          />
        ))}
    </View>
  );
}
