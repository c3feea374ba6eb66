import { counted, DEFECT_STATUSES } from '@site-records/domain';
import type { MaybeBlock, Pill } from '../../pdf/document';
import { serverNotice } from '../../sealing/documents/serverNotice';
import type { StageContext } from './stageContext';

function earlierReleases({ earlierStages }: StageContext): MaybeBlock {
  const lines = earlierStages.flatMap((one, index) =>
    [
      one.holdPoint &&
        one.failedItems > 0 && [
          `this earlier hold point was signed with ${counted(one.failedItems, 'failed item')}.`,
        ],
      one.unseenFails > 0 && [
        `the server holds ${counted(one.unseenFails, 'Fail')} on this earlier hold point that its signer did not see.`,
      ],
      ...one.refusedCertificates.map(party => [
        'the server could not open the certificate given for ',
        party,
        '.',
      ]),
    ].map(said => said && [`Stage ${index + 1}, `, one.title, ': ', ...said]),
  );
  return serverNotice('hold', 'An earlier stage was not signed clear.', lines);
}

function stillOpen({ itp, openOnLot }: StageContext): MaybeBlock {
  const { failures, defects } = openOnLot;
  return serverNotice(
    failures.length > 0 ? 'fail' : 'hold',
    'These were outstanding on this lot when this was sealed.',
    [
      ...failures.map(({ reference, stage, item, unseenBySigner }) => [
        reference === itp.reference ? 'Fail in ' : `Fail in ${reference}, `,
        stage,
        unseenBySigner ? ', not seen by its signer: ' : ': ',
        item,
      ]),
      ...defects.map(({ status, title }) => [
        `Defect ${DEFECT_STATUSES[status].toLowerCase()}: `,
        title,
      ]),
    ],
  );
}

/** What the server holds against the rest of a stage's lot. */
export const lotNotices = (context: StageContext) => [
  earlierReleases(context),
  stillOpen(context),
];

/** A stage that passed does not show green while its lot has a Fail. */
export function withLotInView(badge: Pill, { openOnLot }: StageContext): Pill {
  const { length } = openOnLot.failures;
  return badge.tone === 'pass' && length > 0
    ? {
        pill: `Signed; the lot has ${counted(length, 'failed item')}`,
        tone: 'hold',
      }
    : badge;
}
