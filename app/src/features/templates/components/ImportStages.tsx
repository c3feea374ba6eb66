import { counted, dotted, leastPoint } from '@site-records/domain';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Hand from 'lucide-react-native/icons/hand';
import Merge from 'lucide-react-native/icons/merge';
import Ruler from 'lucide-react-native/icons/ruler';
import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { CheckField } from '../../../components/fields/CheckField';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { Labelled } from '../../../components/fields/Labelled';
import { TextField } from '../../../components/fields/TextField';
import { ListScreen } from '../../../components/ListScreen';
import { MenuSheet } from '../../../components/MenuSheet';
import { Notice } from '../../../components/Notice';
import { SectionLabel } from '../../../components/SectionLabel';
import type { OutlineRow } from '../application/outlineRows';
import type { ImportPreviewing } from '../hooks/useImportPreview';
import type { TabProps } from './ImportColumns';
import { detailLabel, documentLine } from './PlanSummary';
import { ReadOnlyRow } from './ReadOnlyRow';
import { PointChips } from './StageHeading';

interface Props {
  preview: ImportPreviewing;
}

function Row({ row, preview }: Props & { row: OutlineRow }) {
  const [menu, setMenu] = useState(false);
  const { stage, stageAt } = row;
  const number = stageAt + 1;
  const isStage = row.kind === 'stage';
  const name = isStage ? `stage ${number}` : `item ${number}.${row.itemAt + 1}`;
  const recut = preview.recutting(row);
  return (
    <>
      <ReadOnlyRow
        row={row}
        onToggle={preview.outline.toggle}
        points={
          isStage &&
          leastPoint(stage) !== 'hold' && (
            <PointChips
              stage={stage}
              number={number}
              onChange={point => preview.setPoint(stage, point)}
            />
          )
        }
        action={
          recut && (
            <IconButton
              icon={EllipsisVertical}
              ink="quiet"
              label={`Options for ${name}`}
              onPress={() => setMenu(true)}
            />
          )
        }
      />
      {menu && recut && (
        <MenuSheet
          title={`Options for ${name}`}
          onClose={() => setMenu(false)}
          options={[
            isStage
              ? {
                  title: 'Join with the stage above',
                  icon: Merge,
                  onPress: recut,
                }
              : {
                  title: 'Start a new stage here',
                  icon: Scissors,
                  onPress: recut,
                },
          ]}
        />
      )}
    </>
  );
}

function Parties({ preview: { parties } }: Props) {
  const names = parties.names.map(name => [name, name] as const);
  const choices = [...names, [null, 'None of these'] as const];
  return (
    <Card flagged={parties.us === undefined}>
      <Labelled
        label="Which of these is you?"
        hint="Each other party countersigns the stages that it holds, unless it does the work."
      >
        <Chips<string | null>
          label="Which of these is you?"
          choices={choices}
          value={parties.us === undefined ? '' : parties.us}
          onChange={parties.setUs}
        />
      </Labelled>
      <ChoiceField<string | null>
        label="Who does the work?"
        choices={choices}
        value={parties.worker}
        onChange={parties.setWorker}
      />
    </Card>
  );
}

/** What needs a look, the gravest first. */
function Warnings({ preview }: Props) {
  const { holds, doubts, columnsLeftOut, limits, setTab } = preview;
  const lost = holds.remarks.length;
  const suggested = limits.items.length;
  return (
    <>
      {lost > 0 && (
        <Notice
          tone={holds.seen ? 'hold' : 'fail'}
          icon={Hand}
          text={`${counted(lost, 'row')} may have a hold point that is not in the template`}
          onPress={holds.see}
        />
      )}
      {doubts.length > 0 && (
        <Notice
          tone="hold"
          icon={TriangleAlert}
          text={`${counted(doubts.length, 'thing')} to check before you save`}
          onPress={() => setTab('leftOut')}
        />
      )}
      {suggested > 0 && (
        <Notice
          tone="primary"
          icon={Ruler}
          text={`${counted(suggested, 'limit')} found in the criteria, ${limits.accepted || 'none'} accepted`}
          onPress={() => setTab('limits')}
        />
      )}
      {columnsLeftOut.length > 0 && (
        <Notice
          text={`Columns not imported: ${[...new Set(columnsLeftOut.map(column => column.text))].join(', ')}`}
          onPress={() => setTab('columns')}
        />
      )}
    </>
  );
}

/** The template as it will be saved. */
export function ImportStages({ preview, frame }: TabProps) {
  const { wording, outline, details } = preview;
  const stages = wording?.stages ?? [];
  const items = stages.reduce((sum, stage) => sum + stage.items.length, 0);
  return (
    <ListScreen
      {...frame}
      {...outline.list}
      renderRow={row => <Row row={row} preview={preview} />}
    >
      {frame.children}
      <Warnings preview={preview} />
      {wording && (
        <>
          <TextField
            label="Template name"
            hint={documentLine(wording) || undefined}
            {...preview.name}
          />
          {wording.parties.length > 0 && <Parties preview={preview} />}
          {details.length > 0 && (
            <Card className="px-4 pb-1 pt-4">
              <Labelled label="Details to fill in for each lot">
                {details.map(({ detail, ...kept }) => (
                  <CheckField
                    key={detail.id}
                    label={detailLabel(detail)}
                    {...kept}
                  />
                ))}
              </Labelled>
            </Card>
          )}
          <SectionLabel
            text={dotted(
              counted(stages.length, 'stage'),
              counted(items, 'item'),
            )}
          />
        </>
      )}
    </ListScreen>
  );
}
