import type { Mail } from '../mail/mail';
import { counted } from '../records';
import { addDays, formatAtSite, siteDate, siteInstant, weekOf } from '../time';
import type { ReleaseRequest } from './releaseRequest';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

export const LAPSE_DAYS = 14;

/** An inspection takes a while, so an answer within this long of its time is not late. */
export const LATE_AFTER_MINUTES = 60;

const between = (from: string, to: string) => Date.parse(to) - Date.parse(from);

export const lapsesAt = ({
  inspectAt,
  receivedAt,
  createdAt,
}: ReleaseRequest) =>
  new Date(
    Date.parse(inspectAt ?? receivedAt ?? createdAt) + LAPSE_DAYS * 24 * HOUR,
  ).toISOString();

export const linkWorks = (request: ReleaseRequest, now: string) =>
  !request.cancelled && now < lapsesAt(request);

/** Their last answer, if it was a refusal and they have not released since. */
export function standingRefusal({ answers, releasedAt }: ReleaseRequest) {
  const last = answers.at(-1);
  return last?.decision === 'refuse' && (releasedAt ?? '') < last.at
    ? last
    : undefined;
}

/** `changed`: they released, and that no longer counts. `passed`: a witness's time has come, and work goes on. */
export type RequestStanding =
  | 'waiting'
  | 'released'
  | 'refused'
  | 'changed'
  | 'passed'
  | 'lapsed'
  | 'cancelled'
  | 'closed';

export function requestStanding(
  request: ReleaseRequest,
  now: string,
): RequestStanding {
  const { status, kind, inspectAt, releasedAt, answers } = request;
  if (status !== 'open') {
    return status;
  }
  if (releasedAt && !standingRefusal(request)) {
    return 'released';
  }
  if (kind === 'witness' && !answers[0] && (inspectAt ?? '') <= now) {
    return 'passed';
  }
  if (!linkWorks(request, now)) {
    return 'lapsed';
  }
  if (standingRefusal(request)) {
    return 'refused';
  }
  return answers[0] ? 'changed' : 'waiting';
}

/** When the notice left, as far as the server knows. */
export const noticeGivenAt = ({ mailedAt, sharedAt }: ReleaseRequest) =>
  [mailedAt, sharedAt].filter(at => at !== null).sort()[0] ?? null;

/** How much notice `givenAt` is of an inspection: "25 h notice", or "Short notice: 3 h of 24". */
export function noticeLength(
  { inspectAt, noticeHours }: Pick<ReleaseRequest, 'inspectAt' | 'noticeHours'>,
  givenAt: string,
) {
  if (!inspectAt) {
    return null;
  }
  const ms = between(givenAt, inspectAt);
  const length =
    ms < HOUR ? `${Math.floor(ms / MINUTE)} min` : `${Math.floor(ms / HOUR)} h`;
  const short = ms < noticeHours * HOUR;
  if (ms < 0) {
    return { short, text: 'Notice after the inspection time' };
  }
  return {
    short,
    text: short
      ? `Short notice: ${length} of ${noticeHours} h`
      : `${length} notice`,
  };
}

export interface LateRelease {
  dueAt: string;
  /** Null while it is still awaited. */
  releasedAt: string | null;
  minutes: number;
  /** "3 hours" */
  lateBy: string;
}

/**
 * How late a hold point's release came or, given `now`, is so far. Null if it was on time, and
 * where their first answer was a refusal: the wait after that is for the work to be put right.
 */
export function lateRelease(
  request: ReleaseRequest,
  now?: string,
): LateRelease | null {
  const { kind, inspectAt: dueAt, answers, status } = request;
  const [first] = answers.filter(one => !one.late);
  const releasedAt = first?.at ?? request.releasedAt;
  const until = releasedAt ?? (status === 'open' ? now : undefined);
  if (kind !== 'hold' || !dueAt || !until || first?.decision === 'refuse') {
    return null;
  }
  const minutes = Math.floor(between(dueAt, until) / MINUTE);
  const hours = Math.floor(minutes / 60);
  const lateBy =
    hours < 48
      ? counted(hours, 'hour')
      : counted(Math.floor(hours / 24), 'day');
  return minutes >= LATE_AFTER_MINUTES
    ? { dueAt, releasedAt, minutes, lateBy }
    : null;
}

/** How the latest notice or reminder went, of the mails about a request's `linkId`. */
export const latestMail = (mails: readonly Mail[]): Mail | undefined =>
  [...mails].sort((a, b) => a.createdAt.localeCompare(b.createdAt)).at(-1);

/** A member passes the link on only where it was not mailed, and is not about to be. */
export const mayShareLink = (
  { email, linkMailed }: ReleaseRequest,
  mails: readonly Mail[],
) =>
  !email ||
  !linkMailed ||
  !mails.some(({ status }) => status === 'accepted' || status === 'waiting');

const [FIRST_HOUR, LAST_HOUR] = [7, 16];

/** The first whole hour of a weekday's working time that gives full notice, with some minutes in hand to send it. */
export function firstInspection(
  now: string,
  noticeHours: number,
  timeZone: string,
): string {
  const ms = Date.parse(now) + (noticeHours + 1) * HOUR + 10 * MINUTE;
  const earliest = new Date(ms).toISOString();
  let date = siteDate(earliest, timeZone);
  let hour = Math.max(
    FIRST_HOUR,
    Number(formatAtSite(earliest, timeZone, 'H')),
  );
  while (hour > LAST_HOUR || weekOf(date).indexOf(date) > 4) {
    [date, hour] = [addDays(date, 1), FIRST_HOUR];
  }
  return siteInstant(date, `${String(hour).padStart(2, '0')}:00`, timeZone);
}
