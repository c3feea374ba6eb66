import { REPORT_FORMATS } from '@site-records/domain';
import { Chips } from '../../../components/Chips';
import { ChipsField } from '../../../components/fields/ChipsField';
import { bound, FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { Words } from '../../../components/Words';
import { WithInternalField } from '../../sending';
import { forProject, type ProjectProps } from '../components/screenMakers';
import { useLabourReport } from '../hooks/useLabourReport';

function LabourReport({ project, onBack }: ProjectProps) {
  const { form, presets } = useLabourReport(project);
  return (
    <FormScreen
      title="Labour and plant report"
      subtitle={project.name}
      onBack={onBack}
      form={form}
      submitLabel={`Share ${form.values.format.toUpperCase()}`}
    >
      <Chips label="Days" {...presets} />
      <FormField form={form} name="first" />
      <FormField form={form} name="last" />
      <ChipsField
        label="Format"
        choices={Object.entries(REPORT_FORMATS)}
        {...bound<string>(form, 'format')}
      />
      <WithInternalField
        projectId={project.id}
        {...bound<boolean>(form, 'withInternal')}
      />
      <Words kind="caption" ink="quiet">
        Hours by firm and day, from what has synced, so this needs a signal.
        Visits with no sign-out are counted, and add no hours.
      </Words>
    </FormScreen>
  );
}

export const LabourReportScreen = forProject(LabourReport);
