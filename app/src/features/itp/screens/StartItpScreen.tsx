import type { LocationTree } from '@site-records/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { bound, FormField } from '../../../components/fields/FormField';
import { LocationField } from '../../../components/fields/LocationField';
import { TextField } from '../../../components/fields/TextField';
import { FormScreen } from '../../../components/FormScreen';
import { NothingYet } from '../../../components/NothingYet';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { WaitingScreen } from '../../../components/Waiting';
import { ChooseLots } from '../components/ChooseLots';
import { useStartItp, useTemplateToStart } from '../hooks/useStartItp';

const HOW_MANY = Object.entries({ one: 'One lot', many: 'Many lots' });

function StartItpForm({
  likelyId,
  tree,
}: {
  likelyId: string;
  tree: LocationTree;
}) {
  const start = useStartItp(likelyId, tree);
  const { form, many, back } = start;
  return (
    <FormScreen
      title="Start ITP"
      onBack={back}
      form={form}
      submitLabel={start.submitLabel}
    >
      <FormField form={form} name="templateId" />
      <Chips
        label="How many"
        choices={HOW_MANY}
        value={many ? 'many' : 'one'}
        onChange={chosen => start.setMany(chosen === 'many')}
      />
      {many ? (
        <>
          <TextField
            multiline
            label="Lots"
            hint="Such as Unit 101-124, 130"
            {...bound<string>(form, 'location')}
          />
          {tree.all.length > 0 && (
            <ChooseLots tree={tree} {...bound<string[]>(form, 'chosenIds')} />
          )}
        </>
      ) : (
        <LocationField
          projectId={start.projectId}
          label="Location or lot"
          hint="Such as Lot 4"
          onSubmitEditing={form.submit}
          {...bound<string>(form, 'location')}
        />
      )}
      {!!start.offerMany && (
        <Notice
          tone="primary"
          text={start.offerMany}
          onPress={() => start.setMany(true)}
        />
      )}
      {!!start.problem && <Notice tone="fail" text={start.problem} />}
      {!!start.preview && <Notice text={start.preview} />}
      {!!start.warning && <Notice tone="hold" text={start.warning} />}
    </FormScreen>
  );
}

export function StartItpScreen() {
  const { read, addTemplate, back } = useTemplateToStart();
  // The form keeps the template that it opens with, so an answer from an earlier visit will not do.
  if (!read.data || (read.isStale && !read.isFetchedAfterMount)) {
    return <WaitingScreen title="Start ITP" read={read} onBack={back} />;
  }
  return read.data.none ? (
    <Screen title="Start ITP" onBack={back}>
      <NothingYet
        icon={ListChecks}
        title="No templates yet"
        advice={`An ITP follows a template. ${addTemplate ? 'Import yours, adapt a starter, or write one.' : 'Ask an admin to add one.'}`}
      >
        {addTemplate && <Button label="Add a template" onPress={addTemplate} />}
      </NothingYet>
    </Screen>
  ) : (
    <StartItpForm likelyId={read.data.likelyId} tree={read.data.tree} />
  );
}
