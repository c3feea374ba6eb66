import { counted, locationType } from '@site-records/domain';
import { Card } from '../../../components/Card';
import { bound, FormField } from '../../../components/fields/FormField';
import { TextField } from '../../../components/fields/TextField';
import { FormScreen } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { EditRecordScreen } from '../../../components/records/RecordForms';
import { SectionLabel } from '../../../components/SectionLabel';
import { Words } from '../../../components/Words';
import { useParams } from '../../../navigation/useGo';
import { useAddLocations } from '../hooks/useAddLocations';

const EXAMPLES = `One to a line, or pasted from a spreadsheet. For example:
Block A-B / Level 1-3 / Unit 1-4
CH 0-500 every 100
"Grid 1-4" in quotes, for one name`;

export function AddLocationsScreen() {
  const { projectId, form, any, count, named, there, problem, back } =
    useAddLocations();
  return (
    <FormScreen
      title="Add locations"
      onBack={back}
      form={form}
      submitLabel={count > 0 ? `Add ${counted(count, 'location')}` : 'Add'}
    >
      {any && <FormField form={form} name="parentId" projectId={projectId} />}
      <TextField
        multiline
        autoCorrect={false}
        label="Locations"
        hint={EXAMPLES}
        {...bound<string>(form, 'list')}
      />
      {!!problem && <Notice tone="fail" text={problem} />}
      {count > 0 && (
        <Card testID="preview" className="gap-1 p-4">
          <SectionLabel text="New" count={count} />
          <Words kind="small">{named.join('\n')}</Words>
        </Card>
      )}
      {there > 0 && <Notice text={`${there} already there.`} />}
    </FormScreen>
  );
}

const keepsOldName = () => (
  <Notice text="What is already recorded here stays here, under the name that it was recorded with. No signed record changes." />
);

export const EditLocationScreen = () => (
  <EditRecordScreen
    type={locationType}
    id={useParams<'EditLocation'>().locationId}
    title="Rename or move"
    asked={['name', 'parentId']}
    lead={keepsOldName}
  />
);
