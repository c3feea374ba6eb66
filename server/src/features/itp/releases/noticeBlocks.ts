import {
  ANSWER_WORDS,
  ASKING_WORDS,
  nameOfMember,
  noticeGivenAt,
  noticeLength,
  releaseConditionType,
  releaseRequestType,
  type LinkWay,
  type Outstanding,
  type RecordReader,
  type ReleaseRequest,
} from '@site-records/domain';
import {
  quiet,
  strong,
  warning,
  type MaybeBlock,
  type Paragraph,
  type Pill,
} from '../../../pdf/document';
import { timeWithOffset } from '../../../pdf/wording';
import { serverNotice } from '../../../sealing/documents/serverNotice';

/** How a name got onto a record by a link. */
export async function linkWayText(reader: RecordReader, way: LinkWay) {
  return way.mailedTo
    ? `By a link that the server mailed to ${way.mailedTo}`
    : `By a link that ${(await nameOfMember(reader, way.sharedBy)) || 'a member'} held and shared by hand`;
}

/** What a PDF prints of one request. `standing` are the ids of the answers that the signed record carries. */
async function noticeFacts(
  reader: RecordReader,
  request: ReleaseRequest,
  standing: readonly string[] | undefined,
) {
  const { kind, party, name, email, inspectAt, noticeHours } = request;
  const { receivedAt, mailedAt, sharedAt, cancelledAt } = request;
  const givenAt = noticeGivenAt(request);
  const answers = request.answers.map(async answer => ({
    ...answer,
    way: await linkWayText(reader, answer),
    dropped:
      answer.decision !== 'refuse' &&
      !answer.late &&
      !!standing &&
      !standing.includes(answer.id),
  }));
  return {
    ...{ kind, party, name, email, inspectAt, noticeHours },
    ...{ receivedAt, mailedAt, sharedAt, cancelledAt },
    askedBy: await nameOfMember(reader, request.createdBy),
    sharedBy: await nameOfMember(reader, request.sharedBy),
    length: givenAt ? noticeLength(request, givenAt) : null,
    answers: await Promise.all(answers),
  };
}

export type NoticeFacts = Awaited<ReturnType<typeof noticeFacts>>;

/** An ITP's requests that `about` picks, oldest first. */
export async function readNotices(
  reader: RecordReader,
  itpId: string,
  about: (request: ReleaseRequest) => boolean,
  standing?: readonly string[],
): Promise<NoticeFacts[]> {
  const all = await reader.list(releaseRequestType, { by: { itpId } });
  return Promise.all(
    all
      .filter(about)
      .sort((a, b) => (a.receivedAt ?? '').localeCompare(b.receivedAt ?? ''))
      .map(request => noticeFacts(reader, request, standing)),
  );
}

const TONES = { release: 'pass', conditions: 'hold', refuse: 'fail' } as const;

function rowsOf(notice: NoticeFacts, timeZone: string): Paragraph[][][] {
  const time = (instant: string | null) =>
    instant && timeWithOffset(instant, timeZone);
  const { kind, email, inspectAt, mailedAt, sharedAt, length } = notice;
  const asked = [
    [time(notice.receivedAt)],
    [strong(ASKING_WORDS[kind]), ['By ', notice.askedBy]],
    [
      ['To ', notice.name, ' (', notice.party, ')'],
      inspectAt && `Inspection: ${time(inspectAt)}`,
      mailedAt && `Mail to ${email} accepted ${time(mailedAt)}`,
      sharedAt && [
        'Link taken by ',
        notice.sharedBy,
        ` to share by hand, ${time(sharedAt)}`,
      ],
      !mailedAt &&
        !sharedAt &&
        warning('The server holds no proof that this notice went out.'),
      length && (length.short ? warning(length.text) : length.text),
      notice.cancelledAt &&
        `Cancelled ${time(notice.cancelledAt)}, by the device’s clock`,
    ],
  ];
  const answers = notice.answers.map((one): Paragraph[][] => [
    [time(one.at)],
    [
      {
        pill: ANSWER_WORDS[kind][one.decision],
        tone: one.dropped ? 'quiet' : TONES[one.decision],
      },
      ['By ', one.name],
    ],
    [
      one.note,
      quiet(one.way),
      one.late && warning('It arrived after the signature.'),
      one.dropped &&
        warning(
          'It does not count: it was for other results, or was withdrawn or replaced.',
        ),
    ],
  ]);
  return [asked, ...answers];
}

/** Each notice and every answer to it, by the server's clock. */
export const noticeBlocks = (
  notices: readonly NoticeFacts[],
  timeZone: string,
): MaybeBlock[] => [
  { kind: 'heading', text: 'Notice and answers' },
  {
    kind: 'table',
    columns: [
      { label: 'Server time', width: 115 },
      { label: 'Step', width: 140 },
      { label: 'Details', width: 268 },
    ],
    rows: notices.flatMap(notice => rowsOf(notice, timeZone)),
  },
];

export async function readOpenConditions(
  reader: RecordReader,
  outstanding: readonly Outstanding[],
) {
  const found = [];
  for (const one of outstanding) {
    const condition =
      one.kind === 'condition' &&
      (await reader.get(releaseConditionType, one.id));
    if (condition) {
      const { kind, party, name, text } = condition;
      found.push({ kind, party, name, text });
    }
  }
  return found;
}

type OpenConditions = Awaited<ReturnType<typeof readOpenConditions>>;

export const conditionNotices = (conditions: OpenConditions): MaybeBlock[] => {
  const lines = (kind: 'condition' | 'refusal') =>
    conditions
      .filter(one => one.kind === kind)
      .map(({ name, party, text }) => [name, ' (', party, '): ', text]);
  return [
    serverNotice(
      'fail',
      'An outside party refused, and no release of theirs followed.',
      lines('refusal'),
    ),
    serverNotice(
      'hold',
      'These conditions were open on this lot when this was sealed.',
      lines('condition'),
    ),
  ];
};

/** A stage that passed does not show green while its lot has one open. */
export function withConditions(badge: Pill, conditions: OpenConditions): Pill {
  if (badge.tone === 'fail' || !conditions[0]) {
    return badge;
  }
  if (conditions.some(one => one.kind === 'refusal')) {
    return { pill: 'Signed; a party refused', tone: 'fail' };
  }
  return badge.tone === 'pass'
    ? { pill: 'Signed, with conditions open', tone: 'hold' }
    : badge;
}
