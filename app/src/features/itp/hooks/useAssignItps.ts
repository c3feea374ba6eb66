import {
  counted,
  isStaff,
  itpType,
  memberName,
  memberType,
} from '@site-records/domain';
import { useDeferredValue, useState } from 'react';
import { tell, useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { useMay, useRecordList } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { assignItps } from '../application/checkStage';
import { readOpenLots } from '../application/findItps';

/** Those to whom this member can give an ITP, as ids and names. With none, nothing offers to assign. */
export function useSubcontractors() {
  const members = useRecordList(memberType).data ?? [];
  return (useMay('edit', itpType) ? members : [])
    .filter(member => !isStaff(member) && member.status !== 'removed')
    .map(member => [member.id, memberName(member)] as const)
    .sort(([, a], [, b]) => a.localeCompare(b));
}

const NOBODY = 'nobody';

export function useAssignItps() {
  const { projectId, templateId } = useParams<'AssignItps'>();
  const device = useDevice();
  const go = useGo();
  const subcontractors = useSubcontractors();
  const [picked, pick] = useState<string | null>(null);
  const assignee =
    picked ?? (subcontractors[1] ? null : subcontractors[0]?.[0]);
  const [search, setSearch] = useState('');
  const read = useRead(readOpenLots, {
    projectId,
    templateId,
    search: useDeferredValue(search),
  });
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  const tick = (ids: readonly string[], on: boolean) => {
    const next = new Set(ticked);
    ids.forEach(id => (on ? next.add(id) : next.delete(id)));
    setTicked(next);
  };
  const shownIds = (read.data ?? []).map(line => line.itpId);
  const itps = counted(ticked.size, 'ITP');
  return {
    read,
    assignee: {
      value: assignee ?? null,
      onChange: pick,
      choices: [...subcontractors, [NOBODY, 'Nobody'] as const],
    },
    search: { value: search, onChange: setSearch, maxLength: 100 },
    ticked,
    tick,
    all: {
      label: `All ${shownIds.length}`,
      value: shownIds.every(id => ticked.has(id)),
      onChange: (on: boolean) => tick(shownIds, on),
    },
    ready: !!assignee && ticked.size > 0,
    label: `${assignee === NOBODY ? 'Take back' : 'Assign'} ${itps}`,
    assign: useAction(async () => {
      if (!assignee || ticked.size === 0) {
        throw new Error('Choose a subcontractor, and tick the ITPs.');
      }
      const back = assignee === NOBODY;
      await assignItps(device, [...ticked], back ? null : assignee);
      go.back();
      tell(`${itps} ${back ? 'taken back' : 'assigned'}`);
    }),
    back: go.back,
  };
}
