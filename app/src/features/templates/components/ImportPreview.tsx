import { counted, dotted, type ImportPlan } from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { TextField } from '../../../components/fields/TextField';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { Notice } from '../../../components/Notice';
import type { ScreenProps } from '../../../components/Screen';
import { SectionLabel } from '../../../components/SectionLabel';
import { Words } from '../../../components/Words';
import { useImportPreview, type PreviewTab } from '../hooks/useTemplateImport';
import { ImportColumns, type TabProps } from './ImportColumns';
import { ReadOnlyRow } from './ReadOnlyRow';

function StagesTab({ preview, frame }: TabProps) {
  const { stages, outline, doubts } = preview;
  const items = stages.reduce((sum, stage) => sum + stage.items.length, 0);
  return (
    <ListScreen
      {...frame}
      {...outline.list}
      renderRow={row => (
        <ReadOnlyRow
          row={row}
          onToggle={outline.toggle}
          onPoint={point => preview.setPoint(row.stage, row.stageAt, point)}
        />
      )}
    >
      {frame.children}
      {doubts.length > 0 && (
        <Notice
          tone="hold"
          icon={TriangleAlert}
          text={`${counted(doubts.length, 'thing')} to check before you save`}
          onPress={() => preview.setTab('leftOut')}
        />
      )}
      {stages.length > 0 && (
        <>
          <TextField label="Template name" {...preview.name} />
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

function LeftOutTab({ preview, frame }: TabProps) {
  const { doubts, leftOut, problem } = preview;
  const rows = [...doubts, ...leftOut].map((row, at) => ({
    ...row,
    at,
    doubted: at < doubts.length,
  }));
  return (
    <ListScreen
      {...frame}
      rows={rows}
      keyOf={row => String(row.at)}
      renderRow={({ where, text, reason, doubted }) => (
        <Card flagged={doubted} className="gap-1 p-4">
          <Words kind="tag" ink="quiet">
            {dotted(where, doubted && 'check this')}
          </Words>
          <Words numberOfLines={4}>{text}</Words>
          <Words kind="small" ink={doubted ? 'hold-ink' : 'quiet'}>
            {reason}
          </Words>
        </Card>
      )}
      empty={
        problem ? undefined : (
          <NothingYet
            icon={CircleCheck}
            title="No rows left out"
            advice="Every row under the headings is in the template."
          />
        )
      }
    >
      {rows.length > 0 && (
        <Notice
          text="If a row belongs in the template, check what each column was read as."
          onPress={() => preview.setTab('columns')}
        />
      )}
    </ListScreen>
  );
}

const TABS = { stages: StagesTab, columns: ImportColumns, leftOut: LeftOutTab };

/** What a file will import as, with the guesses open to change. */
export function ImportPreview({
  plan,
  onChooseFile,
}: {
  plan: ImportPlan;
  onChooseFile(): void;
}) {
  const preview = useImportPreview(plan);
  const { tab, problem, leftOut, save } = preview;
  const Tab = TABS[tab];
  const frame: ScreenProps = {
    title: 'Check the import',
    subtitle: plan.fileName,
    onBack: preview.back,
    actions: (
      <IconButton
        icon={FileUp}
        label="Choose another file"
        onPress={onChooseFile}
      />
    ),
    pinned: (
      <Chips<PreviewTab>
        label="Show"
        choices={[
          ['stages', 'Stages'],
          ['columns', 'Columns'],
          ['leftOut', `Left out (${leftOut.length})`],
        ]}
        value={tab}
        onChange={preview.setTab}
      />
    ),
    children: problem && <Notice tone="fail" text={problem} />,
    bar: (
      <Button
        kind={problem ? 'blocked' : 'main'}
        label="Save template"
        busy={save.busy}
        onPress={save.run}
      />
    ),
  };
  return <Tab preview={preview} frame={frame} />;
}
