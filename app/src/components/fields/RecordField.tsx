import {
  actorOf,
  asBag,
  dotted,
  isStaff,
  memberType,
  reachesProject,
  recordTypeOf,
  type Member,
  type RecordType,
  type SiteRecord,
} from '@site-records/domain';
import { useRecord, useRecordList } from '../../hooks/useRecords';
import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './Labelled';

interface Props extends FieldProps<string | null> {
  table: string;
  projectId?: string;
  clearable?: boolean;
}

/** Records with these statuses are offered only if already chosen. */
const FINISHED = ['removed', 'closed'];

/** Many defects share a title, and only their locations tell them apart. */
function titleAndPlace(type: RecordType, record: SiteRecord): string {
  const [title, { location }] = [type.title(record), asBag(record)];
  return typeof location === 'string' && !title.endsWith(` · ${location}`)
    ? dotted(title, location)
    : title;
}

/** A subcontractor gains a project by being picked in it. A member who lacks it would never see the record. */
const isShutOut = (member: Member, projectId?: string) =>
  isStaff(member) && !reachesProject(actorOf(member), projectId ?? null);

/** Picks one record of a type, from this project where the type belongs to projects. */
export function RecordField({ table, projectId, clearable, ...field }: Props) {
  const type = recordTypeOf(table);
  const status = type.fields.status?.is.shape;
  const unfinished = useRecordList(type, {
    projectId: 'projectId' in type.fields ? projectId : undefined,
    statuses:
      status?.kind === 'choice'
        ? Object.keys(status.choices).filter(one => !FINISHED.includes(one))
        : undefined,
  }).data;
  const chosen = useRecord(type, field.value).data;
  const choices = (unfinished ?? [])
    .filter(record => record.id !== chosen?.id)
    .filter(
      (one: SiteRecord) =>
        type !== memberType || !isShutOut(one as Member, projectId),
    )
    .concat(chosen ?? [])
    .map(record => [record.id, titleAndPlace(type, record)] as const)
    .sort(([, a], [, b]) => a.localeCompare(b));
  return (
    <ChoiceField<string | null>
      {...field}
      choices={clearable ? [[null, 'None'], ...choices] : choices}
    />
  );
}
