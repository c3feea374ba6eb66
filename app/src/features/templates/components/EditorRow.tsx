import {
  blankStage,
  copyOfStage,
  counted,
  isUnwrittenItem,
  LIMITS,
  pointOfStage,
  stageProblems,
  termsOfPoints,
  withChosenPoint,
  type ChecklistItem,
  type Stage,
} from '@site-records/domain';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Labelled } from '../../../components/fields/Labelled';
import { TextField } from '../../../components/fields/TextField';
import { MenuSheet } from '../../../components/MenuSheet';
import type { OutlineRow, RowsChange } from '../application/outlineRows';
import type { TemplateEditing } from '../hooks/useTemplateEditor';
import { Countersigners } from './Countersigners';
import { AddItemButton, ItemEditor } from './ItemEditor';
import { RowMenu } from './RowMenu';
import { PointChips, StageHeading } from './StageHeading';

interface Props<Kind = OutlineRow['kind']> {
  row: Extract<OutlineRow, { kind: Kind }>;
  editor: TemplateEditing;
}

const POINT_HINTS = {
  none: undefined,
  witness: 'Records who was notified, and whether they attended.',
  hold: 'Waits for the stage before it, and later stages wait for it.',
};

function StageRow({ row, editor }: Props<'stage'>) {
  const { stage, stageAt, open } = row;
  const number = stageAt + 1;
  const { title: titleProblem, ...partyProblems } =
    open && editor.showErrors ? stageProblems(stage) : {};
  const set = (part: Partial<Stage>) =>
    editor.changeStage(stage.id, now => ({ ...now, ...part }));
  const { parties } = editor.plan.value;
  const holders = termsOfPoints(
    open ? stage.items : [],
    parties,
  ).countersigners;
  const above = editor.stages[stageAt - 1];
  const join = {
    title: 'Join with the stage above',
    icon: Merge,
    onPress: () => editor.joinAbove(stageAt),
  };
  const written = stage.title || !stage.items.every(isUnwrittenItem);
  return (
    <Card testID={`template stage ${number}`} className="py-1 pl-3 pr-1">
      <View className="flex-row items-center">
        <StageHeading
          stage={stage}
          number={number}
          open={open}
          withoutPoint={open}
          onToggle={() => editor.outline.toggle(stage.id)}
        />
        <RowMenu
          name={`stage ${number}`}
          rows={editor.stages}
          index={stageAt}
          most={LIMITS.stages}
          blank={blankStage}
          copy={copyOfStage}
          loss={
            written
              ? `“${stage.title}” and its ${counted(stage.items.length, 'item')} will be removed.`
              : undefined
          }
          more={
            above &&
            above.items.length + stage.items.length <= LIMITS.stageItems
              ? [join]
              : []
          }
          onChange={editor.changeStages}
        />
      </View>
      {open && (
        <View className="gap-3 pl-1 pr-3 pt-1">
          <TextField
            label={`Stage ${number} title`}
            autoFocus={editor.newRowId === stage.id}
            onFocus={editor.settleNewRow}
            value={stage.title}
            error={titleProblem}
            onChange={title => set({ title })}
          />
          <Labelled
            label="Inspection point"
            hint={POINT_HINTS[pointOfStage(stage)]}
          >
            <PointChips
              stage={stage}
              number={number}
              onChange={point =>
                editor.changeStage(stage.id, now => withChosenPoint(now, point))
              }
            />
          </Labelled>
          <Countersigners
            label="Countersigned by"
            value={stage.countersigners.filter(name => !holders.includes(name))}
            holders={holders}
            outside={parties
              .filter(one => !one.us && !one.doesWork)
              .map(one => one.name)}
            error={Object.values<string | undefined>(partyProblems)[0]}
            onChange={countersigners => set({ countersigners })}
          />
        </View>
      )}
    </Card>
  );
}

function ItemRow({ row, editor }: Props<'item'>) {
  const { stage, stageAt, item, itemAt } = row;
  const [sending, setSending] = useState(false);
  const others = editor.stages.filter(
    one => one !== stage && one.items.length < LIMITS.stageItems,
  );
  const list = {
    value: stage.items,
    onChange: (items: ChecklistItem[], change?: RowsChange) =>
      editor.changeItems(stage.id, items, change),
  };
  const send = {
    title: 'Move to another stage',
    icon: CornerDownRight,
    onPress: () => setSending(true),
  };
  const split = {
    title: 'Start a new stage here',
    icon: Scissors,
    onPress: () => editor.splitAt(stageAt, itemAt),
  };
  return (
    <View className="gap-1 pl-3">
      <ItemEditor
        {...list}
        item={item}
        index={itemAt}
        number={`${stageAt + 1}.${itemAt + 1}`}
        showErrors={editor.showErrors}
        autoFocus={editor.newRowId === item.id}
        onFocus={editor.settleNewRow}
        parties={editor.plan.value.parties}
        more={[
          ...(others.length > 0 && stage.items.length > 1 ? [send] : []),
          ...(itemAt > 0 && editor.addStage ? [split] : []),
        ]}
      />
      {itemAt === stage.items.length - 1 && (
        <AddItemButton {...list} spoken={`Add item to stage ${stageAt + 1}`} />
      )}
      {sending && (
        <MenuSheet
          title="Move to which stage?"
          onClose={() => setSending(false)}
          options={others.map(to => ({
            key: to.id,
            title: `${editor.stages.indexOf(to) + 1}. ${to.title}`,
            onPress: () => editor.sendItem(stage, itemAt, to),
          }))}
        />
      )}
    </View>
  );
}

export function EditorRow({ row, editor }: Props) {
  return row.kind === 'stage' ? (
    <StageRow row={row} editor={editor} />
  ) : (
    <ItemRow row={row} editor={editor} />
  );
}
