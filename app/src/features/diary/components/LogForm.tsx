import {
  DELAY_CAUSES,
  hoursText,
  minutesCovered,
  projectType,
  type Bag,
} from '@site-records/domain';
import { Fragment } from 'react';
import { Chips } from '../../../components/Chips';
import { bound, FormField } from '../../../components/fields/FormField';
import { Labelled, type FieldProps } from '../../../components/fields/Labelled';
import { NameField } from '../../../components/fields/NameField';
import { FormScreen } from '../../../components/FormScreen';
import type { FieldsForm } from '../../../hooks/useFieldsForm';
import { useRead } from '../../../hooks/useRead';
import { useRecord } from '../../../hooks/useRecords';
import { useGo } from '../../../navigation/useGo';
import { InternalField } from '../../sending';
import { readSuppliers } from '../application/readSuppliers';
import { useFollowingEnd } from '../hooks/useFollowingEnd';
import { DayTaken } from './DayTaken';

type Input = Omit<FieldProps<string>, 'label'>;

function SupplierField({ projectId, ...input }: Input & { projectId: string }) {
  const likely = useRead(readSuppliers, projectId).data ?? [];
  return (
    <NameField
      list="firms"
      label="Supplier"
      {...{ projectId, likely }}
      {...input}
    />
  );
}

const CauseField = (input: Input) => (
  <Labelled label="Cause" error={input.error}>
    <Chips label="Cause" choices={Object.entries(DELAY_CAUSES)} {...input} />
  </Labelled>
);

function timeLost({ from, to }: Bag) {
  const minutes = minutesCovered([{ from: String(from), until: String(to) }]);
  return minutes > 0
    ? `${hoursText(minutes)} lost`
    : 'It must end after it starts.';
}

interface Props<Values extends Bag> {
  title: string;
  submitLabel: string;
  form: FieldsForm<Values>;
  names: readonly string[];
  projectId: string;
  /** Whether it corrects what was saved before. */
  correcting?: boolean;
}

export function LogForm<Values extends Bag>({
  names,
  projectId,
  correcting = false,
  ...screen
}: Props<Values>) {
  const project = useRecord(projectType, projectId).data;
  const form = useFollowingEnd(
    screen.form,
    project?.timeZone ?? 'UTC',
    correcting,
  );
  function inputFor(name: string) {
    const input = bound<string>(form, name);
    switch (name) {
      case 'supplier':
        return <SupplierField key={name} projectId={projectId} {...input} />;
      case 'cause':
        return <CauseField key={name} {...input} />;
      case 'internal':
        return (
          <InternalField
            key={name}
            projectId={projectId}
            {...bound<boolean>(form, name)}
          />
        );
      case 'to':
        return (
          <FormField
            key={name}
            {...{ form, name, projectId }}
            hint={timeLost(form.values)}
          />
        );
      case 'takenAt':
        return (
          <Fragment key={name}>
            {project && (
              <DayTaken
                photoIds={(form.values.photoIds as string[] | undefined) ?? []}
                at={input.value}
                timeZone={project.timeZone}
                onChange={input.onChange}
              />
            )}
            <FormField {...{ form, name, projectId }} />
          </Fragment>
        );
      default:
        return <FormField key={name} {...{ form, name, projectId }} />;
    }
  }
  return (
    <FormScreen {...screen} subtitle={project?.name} onBack={useGo().back}>
      {names.map(inputFor)}
    </FormScreen>
  );
}
