import {
  contractType,
  daysBetween,
  daysLeftText,
  deadlineOf,
  nextDeadline,
  workingDaysText,
  type Contract,
  type DelayEvent,
  type EvidenceLink,
  type Project,
  type Step,
} from '@site-records/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import type { PillLook } from '../../../components/Pill';
import { tellError } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { useMay, useSiteZone } from '../../../hooks/useRecords';
import { useSiteToday } from '../../../hooks/useSiteToday';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';
import {
  isLinked,
  readCandidates,
  readEvents,
  readEventStanding,
  readProjectContract,
  setLinked,
} from '../application/events';

export interface EventProps {
  event: Seen<DelayEvent>;
  project: Project;
}

export const siteOf = ({ id, timeZone }: Project) => ({ id, timeZone });

const URGENT_DAYS = 3;

function pillOf(
  event: DelayEvent,
  contract: Contract | undefined,
  timeZone: string,
  today: string,
): PillLook | undefined {
  const next = nextDeadline(event, contract, timeZone);
  if (next && today) {
    const urgent = daysBetween(today, next.due) <= URGENT_DAYS;
    return {
      icon: Clock,
      tone: urgent ? 'fail' : 'hold',
      label: `${next.step === 'notice' ? 'Notice' : 'Claim'}: ${daysLeftText(today, next.due).toLowerCase()}`,
    };
  }
  if (event.daysGranted !== null) {
    const label = `${workingDaysText(event.daysGranted)} granted`;
    return { icon: Check, tone: 'pass', label };
  }
  if (event.claimSentAt || event.claimGivenOn) {
    return { icon: Check, tone: 'primary', label: 'Claim sent' };
  }
  return event.claimable ? undefined : { label: 'Not claimable' };
}

export function useDelayEvents(projectId: string) {
  const device = useDevice();
  const contract = useRead(readProjectContract, projectId).data ?? undefined;
  const timeZone = useSiteZone(projectId) ?? 'UTC';
  const today = useSiteToday(projectId);
  return {
    read: useRead(readEvents, projectId),
    pillOf: (event: DelayEvent) => pillOf(event, contract, timeZone, today),
    isLinked,
    link: (event: Seen<DelayEvent>, link: EvidenceLink) =>
      void setLinked(device, event, link, true).catch(tellError),
  };
}

export function useDelayEvent({ event, project }: EventProps) {
  const go = useGo();
  const { id: projectId, timeZone } = project;
  const today = useSiteToday(projectId);
  const standing = useRead(readEventStanding, siteOf(project), event.id).data;
  const [writing, setWriting] = useState<Step | null>(null);
  const contract = standing?.contract;
  const steps = (['notice', 'claim'] as const).map(step => ({
    ...deadlineOf(step, event, contract, timeZone),
    letters: standing?.letters.filter(({ kind }) => kind === step) ?? [],
  }));
  const [notice, claim] = steps.map(one => !!(one.sentOn || one.letters[0]));
  return {
    standing,
    steps,
    pill: pillOf(event, contract, timeZone, today),
    /** What the bar offers. */
    next: claim
      ? ('granted' as const)
      : event.claimable && (notice ? ('claim' as const) : ('notice' as const)),
    writing,
    setWriting,
    setContract: useMay('edit', contractType)
      ? () => go.to('Contract', { projectId })
      : undefined,
    go,
  };
}

export type DelayEventView = ReturnType<typeof useDelayEvent>;

export function useLinking({ event, project }: EventProps) {
  const device = useDevice();
  const [table, setTable] = useState<EvidenceLink['table']>('delay');
  return {
    table,
    setTable,
    read: useRead(readCandidates, siteOf(project), table, event.date),
    isLinked: (id: string) => isLinked(event, id),
    setLinked: (id: string, linked: boolean) =>
      void setLinked(device, event, { id, table }, linked).catch(tellError),
  };
}
