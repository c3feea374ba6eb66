import {
  ANSWER_WORDS,
  formatAtSite,
  lateRelease,
  MOST_REMINDERS,
  noticeGivenAt,
  noticeLength,
  requestStanding,
  type RequestStanding,
} from '@site-records/domain';
import type { PillLook } from '../../../components/Pill';
import { tell, useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useNow } from '../../../hooks/useNow';
import { useRead } from '../../../hooks/useRead';
import {
  cancelRequests,
  readContact,
  readOtherLots,
  readRequests,
  readSameNotice,
  remind,
  shareLink,
  type OtherLotsOf,
  type RequestInHand,
} from '../application/requests';

/** All of an ITP's, oldest first; undefined until they are read. */
export const useRequests = (itpId: string) => useRead(readRequests, itpId).data;

/** Null where the project has none; undefined until it is read. */
export const useContact = (projectId: string, party: string) =>
  useRead(readContact, projectId, party).data;

export const useOtherLots = (of: OtherLotsOf) =>
  useRead(readOtherLots, of).data;

const REMIND_AFTER_MS = 10 * 60_000;

const STANDING_PILLS: Partial<Record<RequestStanding, PillLook>> = {
  changed: { label: 'Changed since they answered', tone: 'hold' },
  lapsed: { label: 'Link lapsed', tone: 'fail' },
  passed: { label: 'Time has passed: work goes on' },
  cancelled: { label: 'Cancelled' },
};

/** Where the notice has got to, when it has not simply gone. */
function troubleWith({ request, mail, shareable }: RequestInHand) {
  if (shareable && !request.sharedAt) {
    const why = mail?.status === 'refused' ? mail.reason : '';
    return `No link has been mailed, so share it yourself. ${why}`.trim();
  }
  if (!request.receivedAt) {
    return 'Not sent yet. It goes when this device syncs.';
  }
  if (mail?.status === 'waiting') {
    return `The mail is waiting to go. ${mail.reason}`.trim();
  }
  return mail?.status === 'refused' && !request.sharedAt
    ? `The last mail was refused. ${mail.reason}`
    : undefined;
}

/** How one request stands, and what can be done with it. */
export function useRequest(inHand: RequestInHand) {
  const { request, shareable } = inHand;
  const { name, kind, inspectAt, timeZone, reminders } = request;
  const device = useDevice();
  const now = useNow();
  const standing = requestStanding(request, now);
  const awaited = ['waiting', 'refused', 'changed'].includes(standing);
  const when = (at: string) => formatAtSite(at, timeZone, 'ddd D MMM, h:mm a');
  const givenAt = noticeGivenAt(request);
  const length = givenAt && noticeLength(request, givenAt);
  const late = lateRelease(request, now);
  const reminded = reminders.at(-1)?.at;
  const pills: (PillLook | false | '' | null | undefined)[] = [
    length && { label: length.text, tone: length.short ? 'hold' : 'quiet' },
    late && { label: `${late.lateBy} late`, tone: 'fail' },
    STANDING_PILLS[standing],
  ];

  const reminding = useAction(async () => {
    if (reminded && Date.parse(now) - Date.parse(reminded) < REMIND_AFTER_MS) {
      throw new Error(`${name} was reminded a few minutes ago.`);
    }
    await remind(device, request);
    tell(`${name} will be mailed again`);
  });
  const sharing = useAction(async () => {
    if ((await shareLink(device, request)) === 'copied') {
      tell(`Link copied. Send it to ${name}.`);
    }
  });

  return {
    standing,
    awaited,
    lines: [
      inspectAt ? `${name}, for ${when(inspectAt)}` : name,
      request.mailedAt && `Mailed ${when(request.mailedAt)}`,
      request.sharedAt && `Link shared ${when(request.sharedAt)}`,
      reminded && `Reminded ${when(reminded)}`,
      request.openedAt && `Link opened ${when(request.openedAt)}`,
    ].filter(line => !!line),
    pills: pills.filter((one): one is PillLook => !!one),
    trouble: awaited ? troubleWith(inHand) : undefined,
    answers: request.answers.map(answer => ({
      ...answer,
      text: [
        `${ANSWER_WORDS[kind][answer.decision]} by ${answer.name}, ${when(answer.at)}${answer.late ? ', after signing' : ''}`,
        answer.note,
      ]
        .filter(Boolean)
        .join(': '),
    })),
    remind:
      awaited &&
      !shareable &&
      !!request.receivedAt &&
      inHand.mail?.status !== 'waiting' &&
      reminders.length < MOST_REMINDERS &&
      reminding,
    share: awaited && shareable && sharing,
  };
}

/** Cancelling one request, or every lot of its notice. */
export function useCancelRequest({ request }: RequestInHand) {
  const device = useDevice();
  const all = useRead(readSameNotice, request.linkId).data ?? [];
  const unanswered = all.filter(one => !one.releasedAt);
  return {
    lots: unanswered.length,
    one: () => cancelRequests(device, [request]),
    all: () => cancelRequests(device, unanswered),
  };
}
