import FileUp from 'lucide-react-native/icons/file-up';
import { Button } from '../../../components/Button';
import { DropTarget } from '../../../components/DropTarget';
import { NothingYet } from '../../../components/NothingYet';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ImportPreview } from '../components/ImportPreview';
import { useImportFile } from '../hooks/useImportFile';

export function TemplateImportScreen() {
  const { file, refusal, choose, back } = useImportFile();
  if (file) {
    return (
      <ImportPreview
        key={file.uri}
        reading={file.reading}
        onChooseFile={choose.run}
      />
    );
  }
  return (
    <Screen
      title="Import a template"
      onBack={back}
      bar={
        <Button
          icon={FileUp}
          label="Choose file"
          busy={choose.busy}
          onPress={choose.run}
        />
      }
    >
      {!!refusal && <Notice tone="fail" text={refusal} />}
      <DropTarget onDrop={() => choose.run()}>
        {' '}
        <NothingYet
          icon={FileUp}
          title="Bring the ITP that you already use"
          advice="Choose an Excel, Word, CSV or tab-separated file of up to 10 MB, as it is. You will see how it was read before anything is saved."
        />
      </DropTarget>
    </Screen>
  );
}
