import { refuse } from '../errors';
import { projectType } from '../projects';
import {
  defineRecord,
  dotted,
  field,
  STAFF,
  type RecordOf,
  type RecordReader,
} from '../records';
import { addDays, siteClock, siteDate, siteInstant, type Span } from '../time';
import { correctableFields, loggedEvents } from './correctable';
import { hoursText, minutesCovered } from './hours';

export const DELAY_CAUSES = {
  rain: 'Rain',
  wind: 'Wind',
  heat: 'Heat',
  ground: 'Wet ground',
  materials: 'Materials',
  labour: 'Labour',
  breakdown: 'Breakdown',
  design: 'Design',
  client: 'Client',
  inspection: 'Inspection',
  access: 'Access',
  safety: 'Safety',
  other: 'Other',
};

export type DelayCause = keyof typeof DELAY_CAUSES;

const LONGEST_MINUTES = 24 * 60;

const fields = {
  cause: field.choice('Cause', DELAY_CAUSES),
  from: field.instant('From', { happened: true }),
  to: field.instant('To'),
  workAffected: field.note('Work affected'),
  photoIds: field.files('Photos', 'photo'),
  /** Each midnight that it runs past, so that the next day lists it too. */
  midnights: field.list(field.instant('Runs past'), { max: 2 }).serverSet(),
  ...correctableFields,
};

export type Delay = RecordOf<typeof fields>;

export const delaySpan = ({ from, to }: Pick<Delay, 'from' | 'to'>) => ({
  from,
  until: to,
});

/** A delay with the one midnight that matters to the day that starts at `from`, whichever zone it was logged in. */
export function delayOnDay(delay: Delay, { from }: Span): Delay {
  const midnights = delay.from < from && from < delay.to ? [from] : [];
  return delay.midnights.includes(from) ? delay : { ...delay, midnights };
}

const zoneOf = async ({ projectId }: Delay, reader: RecordReader) =>
  (await reader.get(projectType, projectId))?.timeZone ?? 'UTC';

const titleOf = (delay: Delay) =>
  `${DELAY_CAUSES[delay.cause].toLowerCase()}, ${hoursText(minutesCovered([delaySpan(delay)]))}`;

export const delayType = defineRecord(fields, {
  table: 'delay',
  noun: 'delay',
  title: delay => `Delay: ${titleOf(delay)}`,
  writers: STAFF,
  withdrawable: true,
  async rules(delay, context) {
    if (delay.to <= delay.from) {
      throw refuse.invalid('A delay must end after it starts.');
    }
    if (minutesCovered([delaySpan(delay)]) > LONGEST_MINUTES) {
      throw refuse.invalid(
        'One delay is limited to 24 hours. Log the hours lost on each day, so that nights are not counted.',
      );
    }
    const zone = await zoneOf(delay, context.reader);
    const midnights = [1, 2]
      .map(days => addDays(siteDate(delay.from, zone), days))
      .map(date => siteInstant(date, '00:00', zone))
      .filter(midnight => midnight < delay.to);
    return { ...delay, midnights };
  },
  diary: delay =>
    loggedEvents(
      delay,
      ...[delay.from, ...delay.midnights].map((at, day) => ({
        key: `day-${day + 1}`,
        kind: 'delay',
        at,
        photoIds: delay.photoIds,
        async describe(reader: RecordReader) {
          const zone = await zoneOf(delay, reader);
          return {
            title: `${day === 0 ? 'Delay' : 'Delay continues'}: ${titleOf(delay)}`,
            detail: dotted(
              `${siteClock(delay.from, zone)} to ${siteClock(delay.to, zone)}`,
              delay.workAffected,
            ),
          };
        },
      })),
    ),
});
