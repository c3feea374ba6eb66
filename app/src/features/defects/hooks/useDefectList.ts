import {
  DEFECT_STATUSES,
  defectType,
  dotted,
  memberName,
  memberType,
  projectType,
  siteDate,
  UNCLOSED_DEFECTS,
  type Defect,
} from '@site-records/domain';
import { useState } from 'react';
import { useNow } from '../../../hooks/useNow';
import { usePages } from '../../../hooks/usePages';
import {
  useMay,
  useMemberNames,
  useRecordList,
} from '../../../hooks/useRecords';
import { findDefects } from '../application/findDefects';

const STATUS_CHOICES = Object.entries({
  unclosed: 'Not closed',
  overdue: 'Overdue',
  ...DEFECT_STATUSES,
  any: 'Any',
});

const GROUPS: Record<string, readonly string[]> = {
  unclosed: UNCLOSED_DEFECTS,
  overdue: UNCLOSED_DEFECTS,
  any: Object.keys(DEFECT_STATUSES),
};

/** One project's defects or, without a project, all that this member can see. */
export function useDefectList(projectId?: string) {
  const [status, setStatus] = useState('unclosed');
  const [assignee, setAssignee] = useState<string | null>('any');
  const [query, setQuery] = useState('');
  const projects = useRecordList(projectType).data;
  const now = useNow();
  const todays =
    status === 'overdue'
      ? Object.fromEntries(
          (projects ?? []).map(({ id, timeZone }) => [
            id,
            siteDate(now, timeZone),
          ]),
        )
      : null;
  const read = usePages(
    findDefects,
    {
      projectId,
      statuses: GROUPS[status] ?? [status],
      by: assignee === 'any' ? {} : { assignee },
      search: { text: query, fields: ['title', 'location'] },
    },
    todays,
  );
  const members = useRecordList(memberType).data ?? [];
  const nameOf = useMemberNames();
  const staff = useMay('edit', defectType);
  const assignees: [string | null, string][] = [
    ['any', 'Anyone'],
    [null, 'Unassigned'],
    ...members
      .map<[string, string]>(member => [member.id, memberName(member)])
      .sort(([, a], [, b]) => a.localeCompare(b)),
  ];
  return {
    read,
    rows: read.data ?? undefined,
    staff,
    filtered: status !== 'unclosed' || assignee !== 'any' || query !== '',
    search: { value: query, onChange: setQuery },
    statusFilter: {
      value: status,
      onChange: setStatus,
      choices: STATUS_CHOICES,
    },
    assigneeFilter: {
      value: assignee,
      onChange: setAssignee,
      choices: assignees,
    },
    detailOf: (defect: Defect) =>
      dotted(
        !projectId && projects?.find(({ id }) => id === defect.projectId)?.name,
        defect.location,
        staff && nameOf(defect.assigneeMemberId),
      ),
  };
}
