import { refuse } from '../errors';
import { projectType } from '../projects';
import {
  defineRecord,
  derivedId,
  dotted,
  field,
  STAFF,
  timeZoneSchema,
  type DiaryEvent,
  type RecordOf,
  type RecordReader,
  type RuleContext,
} from '../records';
import { memberType } from '../team';
import { itpType } from './itp';
import { answersField, shownField } from './releaseAnswer';
import { ANSWER_WORDS, requestEvents } from './releaseDiary';
import { itpSummaryId, itpSummaryType, withStatus } from './summary';

export const USUAL_NOTICE_HOURS = 24;

export const MOST_REMINDERS = 20;

/** What the member who asks enters. */
export const noticeFields = {
  party: field.text('Party').fixed(),
  name: field.text('Their name').fixed(),
  /** Without one, a member shares the link. */
  email: field.email('Their email').optional().fixed(),
  inspectAt: field.instant('Inspection').optional().fixed(),
  noticeHours: field
    .count('Notice period in hours', 24 * 365)
    .orElse(() => USUAL_NOTICE_HOURS)
    .fixed(),
  message: field.note('Message').fixed(),
};

const fields = {
  projectId: field.project().serverSet(),
  itpId: field.ref('ITP', 'itp').fixed(),
  stageId: field.key('Stage').optional().fixed(),
  /** In place of a stage. */
  ncrId: field.ref('NCR', 'ncr').optional().fixed(),
  /** "Pre-pour · Lot 4" */
  subject: field.text('About').serverSet(),
  kind: field
    .choice('Kind', {
      hold: 'Hold point',
      witness: 'Witness point',
      approval: 'Approval',
    })
    .serverSet(),
  ...noticeFields,
  /** The project's when it was made, so that its diary entries never change. */
  timeZone: field.data<string>('Time zone', timeZoneSchema).serverSet(),
  /** The same on requests that go in one mail, behind one link. */
  noticeId: field.key('Notice').optional().fixed().bookkeeping(),
  /** Shared only by one member's requests to one address. It is no secret, and opens nothing. */
  linkId: field.key('Link').serverSet(),
  reminders: field.log('Reminders', {}, MOST_REMINDERS),
  cancelled: field.flag('Cancelled'),
  cancelledAt: field.instant('Cancelled at').optional().serverSet(),
  cancelledBy: field.member('Cancelled by').optional().serverSet(),
  /** Closed once what it asks about is signed. */
  status: field
    .choice('Status', {
      open: 'Open',
      cancelled: 'Cancelled',
      closed: 'Closed',
    })
    .orElse(() => 'open')
    .serverSet(),
  /** When it first reached a server. */
  receivedAt: field.instant('Received by server').optional().serverSet(),
  /** Whether its mail held a link. A server that does not know its own address sends notice alone. */
  linkMailed: field.flag('Link is in the mail').serverSet(),
  /** Each mail that listed it, until one was accepted. A mail leaves out the lots of its notice that await nothing. */
  mailIds: field
    .list(field.key('In mails'), { max: Number.MAX_SAFE_INTEGER })
    .serverSet()
    .secret()
    .bookkeeping(),
  /** When the mail server accepted the notice. */
  mailedAt: field.instant('Mailed').optional().serverSet(),
  /** When a member first took the link to pass on. */
  sharedAt: field.instant('Link shared').optional().serverSet(),
  sharedBy: field.member('Link shared by').optional().serverSet(),
  openedAt: field.instant('Link opened').optional().serverSet(),
  answers: answersField.serverSet(),
  shown: shownField.serverSet().secret(),
  /** When the party gave the release that now stands: by the link, in person or by a certificate. */
  releasedAt: field.instant('Released').optional().serverSet(),
};

/** Notice to an outside party that something waits for them, and all that they answered. */
export type ReleaseRequest = RecordOf<typeof fields>;

/** The same for the addresses of one mailbox, such as a@example.com and a+itp@example.com. */
const mailboxOf = (email: string) => email.replace(/\+[^@]*@/, '@');

/** Otherwise a builder could release their own hold point, under a PDF that says the link was mailed. */
async function checkOutside(reader: RecordReader, email: string) {
  const team = await reader.list(memberType);
  const isTheirs = team.some(
    one =>
      one.status !== 'removed' && mailboxOf(one.email) === mailboxOf(email),
  );
  if (isTheirs) {
    throw refuse.invalid(
      `${email} belongs to someone in your team. A link is mailed only to an outside party.`,
    );
  }
}

type About = Pick<ReleaseRequest, 'projectId' | 'subject' | 'kind' | 'status'>;

async function aboutStage(
  { itpId, stageId, party, inspectAt }: ReleaseRequest,
  reader: RecordReader,
): Promise<About> {
  const itp = await reader.get(itpType, itpId);
  const stage = itp?.stages.find(({ id }) => id === stageId);
  if (!itp || !stage) {
    throw refuse.invalid(`This ITP has no stageId ${stageId}.`);
  }
  if (!inspectAt) {
    throw refuse.invalid('Inspection is required (inspectAt).');
  }
  const line = await reader.get(itpSummaryType, itpSummaryId(itpId));
  const { progress } = line?.stages.find(({ id }) => id === stageId) ?? {};
  const holds =
    stage.countersigners.includes(party) ||
    (stage.holdPoint && stage.countersigners.length === 0);
  return {
    projectId: itp.projectId,
    subject: dotted(stage.title, itp.location),
    kind: holds ? 'hold' : 'witness',
    status: progress === 'signed' ? 'closed' : 'open',
  };
}

async function aboutNcr(
  { itpId, ncrId, stageId, inspectAt }: ReleaseRequest,
  reader: RecordReader,
): Promise<About> {
  const line = await reader.get(itpSummaryType, itpSummaryId(itpId));
  if (!line || stageId || inspectAt) {
    throw refuse.invalid(
      'A request about an NCR takes no stageId or inspectAt.',
    );
  }
  // One that is withdrawn is not on the line.
  const ncr = line.ncrs?.find(({ id }) => id === ncrId);
  const stage = line.stages.find(({ id }) => id === ncr?.stageId);
  return {
    projectId: line.projectId,
    // It leaves out the number, which a device that is offline does not know.
    subject: dotted(`NCR on ${stage?.title ?? line.name}`, line.location),
    kind: 'approval',
    status: !ncr || ncr.status === 'closed' ? 'closed' : 'open',
  };
}

/** As any work on an ITP does, so that nobody is sent a link that opens nothing. */
async function putBack(
  itpId: string,
  { reader, put }: RuleContext<ReleaseRequest>,
) {
  const itp = await reader.get(itpType, itpId);
  const line = await reader.get(itpSummaryType, itpSummaryId(itpId));
  if (itp?.withdrawn && line) {
    put(itpType, { ...itp, withdrawn: false, status: 'open' });
    put(itpSummaryType, { ...line, ...withStatus(line.stages) });
  }
}

export const releaseRequestType = defineRecord(fields, {
  table: 'releaseRequest',
  noun: 'request',
  title: ({ subject, name }) => `${subject}, to ${name}`,
  writers: STAFF,
  indexes: {
    itpId: request => request.itpId,
    linkId: request => request.linkId,
    openIn: ({ status, projectId }) => (status === 'open' ? projectId : null),
  },
  partOf: request => request.itpId,
  async rules(merged, context): Promise<ReleaseRequest> {
    const { before, reader, actor, at, receipt } = context;
    if (merged.reminders.length > MOST_REMINDERS) {
      throw refuse.invalid(`The limit is ${MOST_REMINDERS} reminders.`);
    }
    if (before?.cancelled && !merged.cancelled) {
      throw refuse.invalid('This request is cancelled. Make a new one.');
    }
    let request = merged;
    if (!before) {
      const { id, noticeId, createdBy, party, name, email, inspectAt } = merged;
      if (email && !receipt?.first) {
        await checkOutside(reader, email);
      }
      const about = await (merged.ncrId ? aboutNcr : aboutStage)(
        merged,
        reader,
      );
      if (about.status === 'open') {
        await putBack(merged.itpId, context);
      }
      const notice = [noticeId ?? id, createdBy, party, name, email, inspectAt];
      const project = await reader.get(projectType, about.projectId);
      request = {
        ...merged,
        ...about,
        timeZone: project?.timeZone ?? 'UTC',
        linkId: derivedId(about.projectId, JSON.stringify(notice)),
        receivedAt: receipt?.first?.at ?? receipt?.at ?? null,
      };
    }
    return request.cancelled && !request.cancelledAt
      ? {
          ...request,
          status: 'cancelled',
          cancelledAt: at,
          cancelledBy: actor.memberId,
        }
      : request;
  },
  news({ answers, createdBy, kind, subject }, before) {
    const answer = before && answers[before.answers.length];
    return answer
      ? {
          memberId: createdBy,
          text: `${ANSWER_WORDS[kind][answer.decision]} by ${answer.name}: ${subject}`,
        }
      : null;
  },
  diary: (request): DiaryEvent[] => requestEvents(request),
});
