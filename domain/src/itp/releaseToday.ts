import { dotted, type RecordReader } from '../records';
import { formatAtSite } from '../time';
import type { TodayContext, TodayLine, TodaySource } from '../today/todayLine';
import { releaseConditionType } from './conditions';
import { itpSummaryId, itpSummaryType } from './summary';
import { ANSWER_WORDS } from './releaseDiary';
import { releaseRequestType, type ReleaseRequest } from './releaseRequest';
import {
  lateRelease,
  noticeGivenAt,
  requestStanding,
  type RequestStanding,
} from './releaseStanding';

async function openRequests(
  reader: RecordReader,
  { project, now }: TodayContext,
) {
  const by = { openIn: project.id };
  return (await reader.list(releaseRequestType, { by })).map(request => ({
    request,
    standing: requestStanding(request, now),
  }));
}

const lineFor = (request: ReleaseRequest) => ({
  key: request.id,
  title: request.subject,
  table: releaseRequestType.table,
  record: request,
});

function flagFor(request: ReleaseRequest, now: string) {
  if (!noticeGivenAt(request)) {
    return 'Not sent';
  }
  if (lateRelease(request, now)) {
    return 'Late';
  }
  return request.openedAt ? 'Opened' : undefined;
}

/** Who is being waited for, and since when. */
export const awaitedAnswers: TodaySource = {
  kind: 'awaitedAnswer',
  many: 'answers awaited',
  async lines(reader, context) {
    const { project, now } = context;
    return (await openRequests(reader, context))
      .filter(({ standing }) => standing === 'waiting')
      .map(({ request }): TodayLine => {
        const { name, party, inspectAt, createdAt } = request;
        return {
          ...lineFor(request),
          detail: inspectAt
            ? formatAtSite(inspectAt, project.timeZone, 'ddd D MMM, h:mm a')
            : party,
          waitingOn: name,
          since: noticeGivenAt(request) ?? createdAt,
          flag: flagFor(request, now),
        };
      });
  },
};

function nextStep(request: ReleaseRequest, standing: RequestStanding) {
  const { kind, name, answers } = request;
  const words = ANSWER_WORDS[kind];
  const steps: Partial<Record<RequestStanding, string | false>> = {
    released: kind === 'hold' && `${words.release} by ${name}: sign it`,
    refused: `${words.refuse} by ${name}: ${answers.at(-1)?.note}`,
    changed: `Changed since ${name} answered: ask again`,
    lapsed: kind !== 'witness' && `${name}'s link has lapsed: ask again`,
  };
  return steps[standing];
}

/** Requests that are back with the member who made them. */
export const answersToActOn: TodaySource = {
  kind: 'answerGiven',
  many: 'answers to act on',
  async lines(reader, context) {
    return (await openRequests(reader, context)).flatMap(
      ({ request, standing }) => {
        const { createdBy, createdAt, answers, releasedAt } = request;
        const detail = nextStep(request, standing);
        const since = releasedAt ?? answers.at(-1)?.at ?? createdAt;
        return detail && createdBy === context.actor.memberId
          ? [{ ...lineFor(request), detail, since }]
          : [];
      },
    );
  },
};

export const conditionsToClose: TodaySource = {
  kind: 'condition',
  many: 'conditions to close',
  async lines(reader, { project }) {
    const by = { openIn: project.id };
    const lines: TodayLine[] = [];
    for (const record of await reader.list(releaseConditionType, { by })) {
      const { id, itpId, party, text, createdAt } = record;
      const lot = await reader.get(itpSummaryType, itpSummaryId(itpId));
      lines.push({
        key: id,
        title: dotted(`${party}'s ${record.kind}`, lot?.location),
        detail: text,
        since: createdAt,
        table: releaseConditionType.table,
        record,
      });
    }
    return lines;
  },
};
