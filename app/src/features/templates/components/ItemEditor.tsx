import {
  blankItem,
  copyOfItem,
  dotted,
  isUnwrittenItem,
  itemProblems,
  LIMITS,
  replacedAt,
  stopsSave,
  type ChecklistItem,
  type Party,
} from '@site-records/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CheckField } from '../../../components/fields/CheckField';
import { TextField } from '../../../components/fields/TextField';
import type { MenuOption } from '../../../components/MenuSheet';
import { Notice } from '../../../components/Notice';
import { Words } from '../../../components/Words';
import type { RowsChange } from '../application/outlineRows';
import { ItemDetails } from './ItemDetails';
import { itemSummary, pointsSummary } from './itemSummary';
import { RowMenu } from './RowMenu';

interface ListProps {
  value: readonly ChecklistItem[];
  onChange(items: ChecklistItem[], change?: RowsChange): void;
  /** Set once a save has been tried. */
  showErrors: boolean;
}

interface Props extends ListProps {
  item: ChecklistItem;
  index: number;
  /** As the inspector will see it, such as "2.1". */
  number: string;
  autoFocus?: boolean;
  onFocus?(): void;
  more?: MenuOption[];
  /** The plan's, where the item is an ITP's. */
  parties?: readonly Party[];
}

export function ItemEditor(props: Props) {
  const { value: items, item, index, number, onChange, showErrors } = props;
  const problems =
    showErrors && stopsSave(item, items) ? itemProblems(item) : {};
  const [open, setOpen] = useState(false);
  if (!open && Object.keys(problems).some(name => name !== 'text')) {
    setOpen(true);
  }
  const set = (part: Partial<ChecklistItem>) =>
    onChange(replacedAt(items, index, { ...item, ...part }));
  const summary = dotted(pointsSummary(item), itemSummary(item));

  return (
    <Card testID={`template item ${number}`} className="pb-1 pl-4 pr-1">
      <View className="flex-row items-center">
        <Words kind="label" className="flex-1">{`Item ${number}`}</Words>
        <RowMenu
          name={`item ${number}`}
          rows={items}
          index={index}
          most={LIMITS.stageItems}
          blank={blankItem}
          copy={copyOfItem}
          loss={
            isUnwrittenItem(item)
              ? undefined
              : `“${item.text}” will be removed.`
          }
          more={props.more}
          onChange={onChange}
        />
      </View>
      <View className="gap-1 pr-3">
        <TextField
          unlabelled
          multiline
          label={`Item ${number}`}
          placeholder="What to check"
          autoFocus={props.autoFocus}
          onFocus={props.onFocus}
          value={item.text}
          error={problems.text}
          onChange={text => set({ text })}
        />
        {!open && !!summary && (
          <Words kind="small" ink="quiet" numberOfLines={2}>
            {summary}
          </Words>
        )}
        <View className="flex-row justify-between">
          <CheckField
            label="Photo required"
            spoken={`Photo required for item ${number}`}
            value={item.photoRequired}
            onChange={photoRequired => set({ photoRequired })}
          />
          <Button
            kind="link"
            icon={open ? ChevronUp : ChevronDown}
            label="Details"
            spoken={`${open ? 'Hide details' : 'Details'} of item ${number}`}
            onPress={() => setOpen(!open)}
          />
        </View>
      </View>
      {open && (
        <ItemDetails
          item={item}
          parties={props.parties}
          problems={problems}
          onChange={set}
        />
      )}
    </Card>
  );
}

export function AddItemButton({
  value,
  onChange,
  spoken,
}: Omit<ListProps, 'showErrors'> & { spoken?: string }) {
  function add() {
    const item = blankItem();
    onChange([...value, item], { shown: item.id, added: true });
  }
  return value.length < LIMITS.stageItems ? (
    <Button
      kind="link"
      icon={Plus}
      label="Add item"
      spoken={spoken}
      onPress={add}
    />
  ) : (
    <Notice text={`The limit is ${LIMITS.stageItems} items.`} />
  );
}

/** A checklist with no stages, for a form. Save what `tidyItems` makes of its value. */
export function ItemListEditor({ value, onChange, showErrors }: ListProps) {
  const [newId, setNewId] = useState<string>();
  function change(items: ChecklistItem[], { shown, added }: RowsChange = {}) {
    setNewId(added ? shown : undefined);
    onChange(items);
  }
  return (
    <>
      {value.map((item, index) => (
        <ItemEditor
          key={item.id}
          value={value}
          item={item}
          index={index}
          number={String(index + 1)}
          autoFocus={item.id === newId}
          showErrors={showErrors}
          onChange={change}
        />
      ))}
      <AddItemButton value={value} onChange={change} />
    </>
  );
}
