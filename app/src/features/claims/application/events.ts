import {
  daysBetween,
  delayEventType,
  lateRelease,
  letterType,
  readContract,
  readEvidence,
  RecordOverlay,
  recordTypeOf,
  stillThere,
  type DelayEvent,
  type EvidenceLink,
  type ReleaseRequest,
  type SiteRecord,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import type {
  LocalRecords,
  Seen,
} from '../../../infrastructure/records/localRecords';
import { readEventEvidence, type Site } from './letters';

export async function readEventStanding(
  records: LocalRecords,
  site: Site,
  eventId: string,
) {
  const event = await records.get(delayEventType, eventId);
  return (
    event && {
      ...(await readEventEvidence(records, site, event)),
      letters: await records.list(letterType, { by: { aboutId: eventId } }),
    }
  );
}

/** Newest first. */
export async function readEvents(records: LocalRecords, projectId: string) {
  const events = await records.list(delayEventType, { projectId });
  return events.reverse();
}

export const readProjectContract = (records: LocalRecords, projectId: string) =>
  readContract(records, projectId);

export const isLinked = ({ links }: DelayEvent, recordId: string) =>
  stillThere(links).some(({ id }) => id === recordId);

const MOST_OFFERED = 150;

/** The records of one kind that lie nearest an event's day, nearest first, each as its last diary entry. */
export async function readCandidates(
  records: LocalRecords,
  site: Site,
  table: EvidenceLink['table'],
  date: string,
) {
  const type = recordTypeOf(table);
  const all = await records.list(type, { projectId: site.id });
  const now = new Date().toISOString();
  const nearest = all
    .filter(
      one =>
        table !== 'releaseRequest' ||
        lateRelease(one as SiteRecord as ReleaseRequest, now),
    )
    .map(record => {
      const gaps = type.diary(record).map(({ at }) => daysBetween(date, at));
      return { id: record.id, table, gap: Math.min(...gaps.map(Math.abs)) };
    })
    .sort((a, b) => a.gap - b.gap)
    .slice(0, MOST_OFFERED);
  const reader = new RecordOverlay(records);
  all.forEach(record => reader.put(type, record));
  const { lines } = await readEvidence(reader, site, nearest);
  const byId = new Map(lines.map(line => [line.recordId, line]));
  return nearest.flatMap(({ id }) => byId.get(id) ?? []);
}

export const setLinked = (
  { writer }: Device,
  event: Seen<DelayEvent>,
  link: EvidenceLink,
  linked: boolean,
) =>
  writer.update(delayEventType, event, {
    links: [{ ...link, removed: !linked }],
  });
