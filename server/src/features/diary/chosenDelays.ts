import {
  DELAY_CAUSES,
  delayEventType,
  delaySpan,
  delayType,
  dotted,
  minutesCovered,
  readEvidence,
  refuse,
  siteInstructionType,
  stillThere,
  type DiaryLine,
  type DiaryRange,
  type SiteDay,
} from '@site-records/domain';
import type { DocumentSource } from '../../sealing/sealable';
import { leftOutOf } from './sending/withheld';
import { dayWithoutInternal } from './withoutInternal';

/** The days of a delay report with only the delays that it asks for, and the instructions that their events link. */
export async function chooseDelays(
  all: readonly SiteDay[],
  range: DiaryRange,
  source: DocumentSource,
) {
  const { cause, eventId } = range;
  const { reader, project } = source;
  const projectId = project.id;
  const events = (await reader.list(delayEventType, { projectId }))
    .filter(({ id }) => !eventId || id === eventId)
    .map(event => ({ ...event, links: stillThere(event.links) }));
  if (eventId && !events[0]) {
    throw refuse.notFound('That delay event');
  }
  const linked = new Set(events.flatMap(one => one.links.map(({ id }) => id)));
  const internal = await leftOutOf(range, source);
  const days = all
    .map(day => dayWithoutInternal(day, internal))
    .map(day => {
      const delays = day.delays.filter(
        one =>
          (!cause || one.cause === cause) && (!eventId || linked.has(one.id)),
      );
      const delayMinutes = minutesCovered(delays.map(delaySpan), day.span);
      return { ...day, delays, delayMinutes };
    })
    .filter(day => day.delays.length > 0);
  const chosen = new Set(days.flatMap(day => day.delays.map(({ id }) => id)));
  const links = events
    .filter(event => event.links.some(({ id }) => chosen.has(id)))
    .flatMap(event => event.links)
    .filter(one => one.table === siteInstructionType.table)
    .filter(({ id }) => !internal.subjects.has(id));
  const limit = dotted(
    cause && `Cause: ${DELAY_CAUSES[cause]}`,
    eventId && events[0] && delayEventType.title(events[0]),
  );
  return {
    days,
    instructions: (await readEvidence(reader, project, links)).lines,
    /** What it is limited to, in words. */
    limit,
    /** Whether a line, which may have been removed since it was signed, is the report's to tell of. */
    tellsOf: (line: DiaryLine) =>
      line.table !== delayType.table || !limit || chosen.has(line.recordId),
  };
}

export type ChosenDelays = Awaited<ReturnType<typeof chooseDelays>>;
