import {
  dotted,
  lapsesAt,
  siteDateTime,
  type Company,
  type Project,
  type ReleaseRequest,
} from '@site-records/domain';
import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { OutgoingMail } from '../../../mail/mailQueue';
import { PAGE_WORDS, siteMoment } from './pageWords';

/** Requests behind one link. */
export interface Notice {
  company: Company;
  project: Project;
  sender: string;
  requests: [ReleaseRequest, ...ReleaseRequest[]];
}

type Text = Pick<OutgoingMail, 'subject' | 'text' | 'attachments'>;

const INSPECTION_MS = 60 * 60_000;

const KINDS = {
  hold: 'Hold point',
  witness: 'Witness point',
  approval: 'Approval needed',
};

const paragraphs = (...parts: (string | false | null)[]) =>
  `${parts.filter(Boolean).join('\n\n')}\n`;

function headline({ project, requests: [first, ...more] }: Notice) {
  const what = more[0]
    ? `${first.subject} and ${more.length} more`
    : first.subject;
  const line = `${KINDS[first.kind]}: ${dotted(what, project.name)}`;
  return [...line.replace(/\s+/g, ' ')].slice(0, 200).join('');
}

const listed = ({ requests }: Notice) =>
  requests.map(({ subject }) => `- ${subject}`).join('\n');

/** It holds no link, since calendars are shared, and names no organiser, so that no reply quotes the mail to a member. */
function calendarFile(notice: Notice, cancelled = false): Text['attachments'] {
  const [{ linkId, inspectAt }] = notice.requests;
  if (!inspectAt) {
    return [];
  }
  const calendar = ical({
    prodId: { company: 'Site Records', product: 'Notice' },
    method: ICalCalendarMethod.PUBLISH,
  });
  // The library escapes a new line, and leaves a lone carriage return.
  const clean = (text: string) => text.replace(/\r\n?/g, '\n');
  calendar.createEvent({
    id: linkId,
    sequence: Number(cancelled),
    status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    start: new Date(inspectAt),
    end: new Date(Date.parse(inspectAt) + INSPECTION_MS),
    summary: headline(notice),
    description: clean(`${notice.company.name}\n${listed(notice)}`),
    location: clean(notice.project.siteAddress) || null,
  });
  const content = calendar.toString();
  return [
    { filename: 'inspection.ics', contentType: 'text/calendar', content },
  ];
}

export type Occasion = 'first' | 'reminder' | 'restored';

const LEADS: Record<Occasion, string> = {
  first: '',
  reminder: 'Reminder. ',
  restored: 'Please check. ',
};

/** `url` is absent where the server does not know its own address. */
export function noticeMail(
  notice: Notice,
  occasion: Occasion,
  url: string | undefined,
): Text {
  const { company, project, sender, requests } = notice;
  const [first] = requests;
  const { name, kind, inspectAt, message } = first;
  const { timeZone, siteAddress } = project;
  return {
    subject: LEADS[occasion] + headline(notice),
    text: paragraphs(
      `${name},`,
      occasion === 'restored' &&
        'Our server was restored from a backup, and holds no answer from you on what is listed here. If you have answered already, please do so again.',
      `${sender} of ${company.name} asks you to ${PAGE_WORDS[kind].asks}:\n${listed(notice)}`,
      requests.some(one => one.answers[0]) &&
        'You are asked again. The page marks what has changed since your last answer.',
      [
        inspectAt && `When: ${siteMoment(inspectAt, timeZone)}`,
        `Where: ${dotted(project.name, siteAddress)}`,
      ]
        .filter(Boolean)
        .join('\n'),
      message,
      url
        ? `See the results and answer here. No account is needed.\n${url}`
        : `${sender} will send you a link to the results.`,
      !!url &&
        `Whoever holds the link can answer in your name, so do not forward this mail, even to the builder. It works until ${siteDateTime(lapsesAt(first), timeZone)}.`,
    ),
    attachments: occasion === 'first' ? calendarFile(notice) : [],
  };
}

/** `whole`: no other lot is left on the link, so the appointment goes too. */
export function cancellationMail(notice: Notice, whole: boolean): Text {
  const { company, project, sender, requests } = notice;
  const [{ name, inspectAt }] = requests;
  const when = inspectAt
    ? ` for ${siteMoment(inspectAt, project.timeZone)}`
    : '';
  return {
    subject: `Cancelled. ${headline(notice)}`,
    text: paragraphs(
      `${name},`,
      `${sender} of ${company.name} has cancelled the request${when}:\n${listed(notice)}`,
      !whole && 'The other lots in that notice still stand.',
    ),
    attachments: whole ? calendarFile(notice, true) : [],
  };
}

/** A PDF that is too large to attach is at the link. */
export function sealedCopyMail(
  notice: Notice,
  pdf: { attachments: Text['attachments']; url?: string },
): Text {
  const [{ name, subject }] = notice.requests;
  const { attachments, url } = pdf;
  return {
    subject: `Sealed record. ${headline(notice)}`,
    text: paragraphs(
      `${name},`,
      `${notice.company.name} has signed and sealed ${subject}, at ${notice.project.name}.`,
      attachments?.[0]
        ? 'Your copy is attached.'
        : `Your copy is too large to attach. ${url ? `It is here:\n${url}` : `Ask ${notice.sender} for it.`}`,
    ),
    attachments,
  };
}
