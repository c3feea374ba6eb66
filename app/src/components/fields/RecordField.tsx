import { asBag, recordTypeOf } from '@site-records/domain';
import { useRecordList } from '../../hooks/useRecords';
import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './Labelled';

interface Props extends FieldProps<string | null> {
  table: string;
  projectId?: string;
  clearable?: boolean;
}

/** Records with these statuses are offered only if already chosen. */
const FINISHED: unknown[] = ['removed', 'closed'];

/** Picks one record of a type, from this project where the type belongs to projects. */
export function RecordField({ table, projectId, clearable, ...field }: Props) {
  const type = recordTypeOf(table);
  const filter = 'projectId' in type.fields ? { projectId } : {};
  const choices = (useRecordList(type, filter).data ?? [])
    .filter(
      record =>
        !FINISHED.includes(asBag(record).status) || record.id === field.value,
    )
    .map(record => [record.id, type.title(record)] as const)
    .sort(([, a], [, b]) => a.localeCompare(b));
  return (
    <ChoiceField<string | null>
      {...field}
      choices={clearable ? [[null, 'None'], ...choices] : choices}
    />
  );
}
