import { diaryDayType } from '../diary/diaryDay';
import type { DiaryLine } from '../diary/line';
import {
  defineRecord,
  derivedId,
  field,
  notInDiary,
  plainString,
  STAFF,
  type RecordOf,
} from '../records';

const fields = {
  projectId: field.project(),
  table: field.key('Kind of record').fixed(),
  recordId: field.key('Record').fixed(),
  /** For what is written on a diary day, the id of its note or row. Otherwise empty. */
  part: field
    .data<string>('Line', plainString.max(200).allow(''))
    .orElse(() => '')
    .fixed(),
  internal: field.flag('Internal'),
};

export type InternalMark = RecordOf<typeof fields>;

export type Marked = Pick<InternalMark, 'table' | 'recordId' | 'part'>;

/** What marking a line marks: its whole record, whose other entries repeat its words, or one line of a diary day. */
export const markedBy = ({
  table,
  recordId,
  key,
}: Pick<DiaryLine, 'table' | 'recordId' | 'key'>): Marked => ({
  table,
  recordId,
  // By its id alone, since a crew's words can move to a row of work done.
  part: table === diaryDayType.table ? key.slice(key.indexOf('/') + 1) : '',
});

export const subjectOf = ({ recordId, part }: Omit<Marked, 'table'>) =>
  part ? `${recordId}/${part}` : recordId;

export const internalMarkId = (
  projectId: string,
  marked: Omit<Marked, 'table'>,
) => derivedId(projectId, `internal ${subjectOf(marked)}`);

/** The subjects that these marks keep from the client. */
export const internalSubjects = (marks: readonly InternalMark[]) =>
  marks.filter(mark => mark.internal).map(subjectOf);

/** Apart from what it marks, which may be locked, and so that marking makes no addendum. */
export const internalMarkType = defineRecord(fields, {
  table: 'internalMark',
  noun: 'internal mark',
  title: ({ internal }) => (internal ? 'Internal' : 'No longer internal'),
  writers: STAFF,
  derivedId: mark => internalMarkId(mark.projectId, mark),
  indexes: { recordId: mark => mark.recordId },
  diary: notInDiary,
});
