import FileUp from 'lucide-react-native/icons/file-up';
import { Button, IconButton } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { Notice } from '../../../components/Notice';
import type { ScreenProps } from '../../../components/Screen';
import { Words } from '../../../components/Words';
import type { ImportReading } from '../application/readImport';
import { useImportPreview, type PreviewTab } from '../hooks/useImportPreview';
import { ImportColumns } from './ImportColumns';
import { ImportLeftOut } from './ImportLeftOut';
import { ImportLimits } from './ImportLimits';
import { ImportStages } from './ImportStages';

const TABS = {
  stages: ImportStages,
  columns: ImportColumns,
  leftOut: ImportLeftOut,
  limits: ImportLimits,
};

/** What a file will import as, with the guesses open to change. */
export function ImportPreview({
  reading,
  onChooseFile,
}: {
  reading: ImportReading;
  onChooseFile(): void;
}) {
  const preview = useImportPreview(reading);
  const { tab, problem, leftOut, columnsLeftOut, holds, save } = preview;
  const Tab = TABS[tab];
  const frame: ScreenProps = {
    title: 'Check the import',
    subtitle: reading.plan.fileName,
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
          ['leftOut', `Left out (${leftOut.length + columnsLeftOut.length})`],
        ]}
        value={tab}
        onChange={preview.setTab}
      />
    ),
    children: problem && <Notice tone="fail" text={problem} />,
    bar: (
      <>
        {!holds.seen && (
          <Words kind="small" ink="fail-ink" className="text-center">
            To save, first tap the warning about hold points.
          </Words>
        )}
        <Button
          kind={problem || !holds.seen ? 'blocked' : 'main'}
          label="Save template"
          busy={save.busy || preview.behind}
          onPress={save.run}
        />
      </>
    ),
  };
  return <Tab preview={preview} frame={frame} />;
}
