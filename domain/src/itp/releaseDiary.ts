import { dotted, type DiaryEvent } from '../records';
import { siteDateTime } from '../time';
import type { Decision, ReleaseAnswer } from './releaseAnswer';

export type RequestKind = 'hold' | 'witness' | 'approval';

/** What each answer is called, by what was asked. */
export const ANSWER_WORDS: Record<RequestKind, Record<Decision, string>> = {
  hold: {
    release: 'Released',
    conditions: 'Released with conditions',
    refuse: 'Not released',
  },
  witness: {
    release: 'Accepted',
    conditions: 'Accepted with conditions',
    refuse: 'Not accepted',
  },
  approval: {
    release: 'Approved',
    conditions: 'Approved with conditions',
    refuse: 'Not approved',
  },
};

export const ASKING_WORDS: Record<RequestKind, string> = {
  hold: 'Release requested',
  witness: 'Witness invited',
  approval: 'Approval requested',
};

interface Asked {
  timeZone: string;
  createdAt: string;
  createdBy: string;
  kind: RequestKind;
  subject: string;
  party: string;
  name: string;
  inspectAt: string | null;
  reminders: readonly { id: string; at: string; by: string }[];
  cancelledAt: string | null;
  cancelledBy: string | null;
  answers: readonly ReleaseAnswer[];
}

/** A request's diary entries. Each answer says what time was asked for, so that a late one shows. */
export function requestEvents(request: Asked): DiaryEvent[] {
  const { timeZone, kind, subject, party, name, inspectAt } = request;
  const saying =
    (title: string, ...more: string[]) =>
    () => ({
      title,
      detail: dotted(
        subject,
        ...more,
        inspectAt && `asked for ${siteDateTime(inspectAt, timeZone)}`,
      ),
    });
  const whom = `${name} (${party})`;
  const { createdAt, createdBy, cancelledAt, cancelledBy } = request;
  const step = (key: string, title: string, at: string, by: string | null) => ({
    key,
    kind: 'releaseAsked',
    at,
    by,
    describe: saying(title, whom),
  });
  return [
    step('asked', ASKING_WORDS[kind], createdAt, createdBy),
    ...request.reminders.map(({ id, at, by }) =>
      step(`reminder/${id}`, 'Reminder', at, by),
    ),
    ...(cancelledAt
      ? [step('cancelled', 'Request cancelled', cancelledAt, cancelledBy)]
      : []),
    ...request.answers.map(answer => ({
      key: `answer/${answer.id}`,
      kind: answer.decision === 'refuse' ? 'releaseRefused' : 'released',
      at: answer.at,
      by: null,
      byName: answer.name,
      describe: saying(
        `${ANSWER_WORDS[kind][answer.decision]} by ${party}`,
        answer.note,
      ),
    })),
  ];
}
