import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { bound, FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { NothingYet } from '../../../components/NothingYet';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SyncBanner } from '../../../components/SyncBanner';
import { Words } from '../../../components/Words';
import { BuiltArchiveView } from '../components/BuiltArchiveView';
import { ProgressCard } from '../components/ProgressCard';
import { useExport } from '../hooks/useExport';

export function ExportScreen() {
  const { form, job, back, ...view } = useExport();
  const { built, progress } = job;
  if (!view.allowed) {
    return (
      <Screen title="Export" onBack={back}>
        <NothingYet
          icon={Lock}
          title="Exports are made by the builder"
          advice="Ask the site manager for the records that you need."
        />
      </Screen>
    );
  }
  if (built) {
    return (
      <BuiltArchiveView
        archive={built}
        sharing={job.share.busy}
        onShare={() => job.share.run(built)}
        onAgain={job.reset}
        onBack={back}
      />
    );
  }
  if (progress) {
    return (
      <Screen
        title="Exporting"
        bar={<Button kind="plain" label="Cancel" onPress={job.cancel} />}
      >
        <ProgressCard {...progress} />
      </Screen>
    );
  }
  return (
    <FormScreen
      title="Export"
      onBack={back}
      form={form}
      submitLabel="Export archive"
    >
      <Words ink="quiet">
        Sealed PDFs, photos and spreadsheets, in one ZIP that opens without this
        app.
      </Words>
      <SyncBanner />
      <ChoiceField
        label="Project"
        choices={view.projects}
        {...bound<string | null>(form, 'projectId')}
      />
      <FormField form={form} name="from" />
      <FormField
        form={form}
        name="to"
        hint="Leave the dates empty for the whole job."
      />
      {!!view.warning && (
        <Notice tone="hold" icon={CloudOff} text={view.warning} />
      )}
      {view.hasLocalCopies && <FormField form={form} name="localCopies" />}
      {view.elsewhere > 0 && (
        <Words kind="small" ink="quiet">
          Other devices hold {view.elsewhere} of them. The archive will list
          those as not included.
        </Words>
      )}
    </FormScreen>
  );
}
