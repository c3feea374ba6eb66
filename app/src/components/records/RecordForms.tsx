import {
  projectType,
  type Bag,
  type Project,
  type RecordType,
  type RecordWrite,
  type SiteRecord,
} from '@site-records/domain';
import type { ComponentProps, ReactNode } from 'react';
import { useDevice } from '../../hooks/useDevice';
import { useDraftForm } from '../../hooks/useDraftForm';
import type { FieldsForm } from '../../hooks/useFieldsForm';
import { blankValues, useEditForm } from '../../hooks/useRecordForm';
import { useRecord } from '../../hooks/useRecords';
import type { Seen } from '../../infrastructure/records/localRecords';
import type { Destination } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { FormField } from '../fields/FormField';
import { FormScreen } from '../FormScreen';
import { Notice } from '../Notice';
import { WithRecord } from './WithRecord';

interface FieldsProps<Values extends Bag> extends Pick<
  ComponentProps<typeof FormScreen>,
  'title' | 'submitLabel'
> {
  form: FieldsForm<Values>;
  /** The fields to ask for, in order. */
  asked: readonly string[];
  /** Above them. */
  lead?: ReactNode;
  projectId: string;
}

/** A form of declared fields, within a project. */
export function FieldsScreen<Values extends Bag>({
  asked,
  lead,
  projectId,
  ...screen
}: FieldsProps<Values>) {
  const project = useRecord(projectType, projectId).data;
  return (
    <FormScreen {...screen} subtitle={project?.name} onBack={useGo().back}>
      {lead}
      {asked.map(name => (
        <FormField
          key={name}
          form={screen.form}
          name={name}
          projectId={projectId}
        />
      ))}
    </FormScreen>
  );
}

interface RecordFormProps<R extends SiteRecord> {
  type: RecordType<R>;
  asked: readonly (keyof R & string)[];
  title?: string;
}

interface NewProps<R extends SiteRecord> extends RecordFormProps<R> {
  projectId: string;
  /** Starting values. Those that are not asked for are saved as they are. */
  prefill?(project: Project): Partial<R>;
  /** Keeps this form's draft apart from that of the project's blank one. */
  draftOf?: string;
  /** The screen that takes the form's place. */
  saved(id: string): Destination;
}

function NewRecordForm<R extends SiteRecord>(
  props: NewProps<R> & { project: Project },
) {
  const {
    type,
    asked,
    title,
    projectId,
    project,
    prefill,
    draftOf = '',
    saved,
  } = props;
  const { writer } = useDevice();
  const go = useGo();
  const form = useDraftForm<Bag>(`${type.table} ${projectId} ${draftOf}`, {
    fields: type.fields,
    initial: { ...blankValues(type.fields, asked), ...prefill?.(project) },
    onSubmit: async values =>
      go.instead(...saved(await writer.create(type, { ...values, projectId }))),
  });
  return (
    <FieldsScreen
      title={title ?? `New ${type.noun}`}
      submitLabel={`Save ${type.noun}`}
      {...{ form, asked, projectId }}
    />
  );
}

export function NewRecordScreen<R extends SiteRecord>(props: NewProps<R>) {
  return (
    <WithRecord type={projectType} id={props.projectId}>
      {project => <NewRecordForm {...props} project={project} />}
    </WithRecord>
  );
}

type InProject = SiteRecord & { projectId: string };

interface EditProps<R extends InProject> extends RecordFormProps<R> {
  /** What to show of the record above the fields. */
  lead?(record: R): ReactNode;
}

/** For a form that was already open when its record was closed or withdrawn. */
function NoChangesNotice({ type, record }: RecordWrite) {
  const state = record.withdrawn
    ? 'withdrawn'
    : type.isClosed?.(record) && 'closed';
  return state ? (
    <Notice
      tone="hold"
      text={`This ${type.noun} is ${state}. What you have typed is kept as a draft.`}
    />
  ) : null;
}

function EditRecordForm<R extends InProject>(
  props: EditProps<R> & { record: Seen<R> },
) {
  const { type, asked, title, lead, record } = props;
  return (
    <FieldsScreen
      title={title ?? `Edit ${type.noun}`}
      submitLabel="Save changes"
      form={useEditForm(type, record, asked, useGo().back)}
      asked={asked}
      lead={
        <>
          <NoChangesNotice type={type} record={record} />
          {lead?.(record)}
        </>
      }
      projectId={record.projectId}
    />
  );
}

export function EditRecordScreen<R extends InProject>(
  props: EditProps<R> & { id: string },
) {
  return (
    <WithRecord type={props.type} id={props.id}>
      {record => <EditRecordForm {...props} record={record} />}
    </WithRecord>
  );
}
