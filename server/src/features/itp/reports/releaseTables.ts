import { DECISIONS, dotted, type Decision } from '@site-records/domain';
import {
  quiet,
  strong,
  type MaybeBlock,
  type Tone,
} from '../../../pdf/document';
import type { Lot } from '../itpLot';
import { headedTable, stageTitle, type Telling } from './telling';

const TONES: Record<Decision, Tone> = {
  release: 'pass',
  conditions: 'hold',
  refuse: 'fail',
};

export const conditionsOf = ({ inspections }: Lot) =>
  inspections.flatMap(one => one.conditions);

/** Every answer that came by a link, refusals included. */
export function releasesTable({ lot, time, nameOf }: Telling) {
  const answers = lot.inspections.flatMap(one =>
    one.requests.flatMap(({ stageId, subject, party, answers: given }) =>
      given.map(answer => ({
        ...answer,
        party,
        about: stageId ? stageTitle(lot, one, stageId) : subject,
      })),
    ),
  );
  return headedTable(
    'Answers from outside parties',
    { About: 165, 'Answered by': 208, Answer: 150 },
    answers.map(one => [
      [strong(one.about), quiet(one.party)],
      [
        [one.name, one.company && ', ', one.company],
        quiet(time(one.at)),
        quiet(
          one.mailedTo
            ? `By a link mailed to ${one.mailedTo}`
            : `By a link that ${nameOf(one.sharedBy)} shared`,
        ),
      ],
      [
        { pill: DECISIONS[one.decision], tone: TONES[one.decision] },
        one.late && quiet('After the stage was signed'),
      ],
    ]),
    answers.map(one => [one.note]),
  );
}

export function conditionBlocks({
  lot,
  time,
  nameOf,
  enclosed,
}: Telling): MaybeBlock[] {
  const conditions = conditionsOf(lot);
  const closed = conditions.filter(one => one.closedAt);
  return [
    ...headedTable(
      'Conditions of release',
      { 'No.': 44, Condition: 205, Now: 74, 'What was done': 200 },
      conditions.map((one, index) => [
        [`C${index + 1}`],
        [
          [one.kind === 'refusal' ? strong('Refused: ') : '', one.text],
          quiet(dotted(one.name, one.party)),
        ],
        [
          one.closedAt
            ? { pill: 'Closed', tone: 'pass' }
            : { pill: 'Open', tone: 'hold' },
        ],
        one.closedAt
          ? [
              one.evidence,
              ...(one.fileId
                ? enclosed(one.fileId, 'Its document is not here')
                : []),
              quiet(`Closed by ${nameOf(one.closedBy)}, ${time(one.closedAt)}`),
            ]
          : [],
      ]),
    ),
    {
      kind: 'photos',
      photos: closed.flatMap(one =>
        one.photoIds.map(fileId => ({
          fileId,
          caption: `Closing condition C${conditions.indexOf(one) + 1}`,
        })),
      ),
    },
  ];
}
