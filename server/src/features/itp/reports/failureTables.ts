import {
  DEFECT_STATUSES,
  ncrTitle,
  OUTCOMES,
  repairSteps,
  testFindingText,
  testTitle,
  type Defect,
  type Failure,
} from '@site-records/domain';
import {
  quiet,
  strong,
  warning,
  type MaybeBlock,
  type Paragraph,
} from '../../../pdf/document';
import type { Inspection } from '../itpLot';
import {
  headedTable,
  itemCells,
  itemIn,
  signerOf,
  type Telling,
} from './telling';

const raisedOn = ({ defects }: Inspection, { stageId, itemId }: Failure) =>
  defects.filter(
    one => one.sourceStageId === stageId && one.sourceItemId === itemId,
  );

/** What was said and shown in handing a closed defect back and closing it. Its other notes are the builder's own. */
const repairOf = ({ status, history }: Defect) =>
  status === 'closed' ? repairSteps(history) : [];

/** What one ITP of the lot found of a failed item, and what was raised on it there. */
function findings(
  one: Inspection,
  failure: Failure,
  telling: Telling,
): Paragraph[] {
  const { itp, stages, tests, ncrs } = one;
  const { stageId, itemId, fails } = failure;
  const { time, nameOf } = telling;
  const signed = stages.find(({ stage }) => stage.id === stageId)?.result;
  const result = signed?.results.find(each => each.itemId === itemId);
  const unseen = fails.find(
    fail => fail.itpId === itp.id && fail.unseen,
  )?.unseen;
  return [
    result?.outcome && [
      strong(`${OUTCOMES[result.outcome]} in ${itp.reference}`),
      ...(signed?.signedAt
        ? [
            ', signed by ',
            ...signerOf(signed, telling),
            `, ${time(signed.signedAt)}`,
          ]
        : [', not signed']),
    ],
    signed?.locked && result?.outcome === 'fail' && quiet(result.note),
    unseen && [
      warning('Failed on another device by '),
      warning(nameOf(unseen.by)),
      warning('. The signer did not see this.'),
    ],
    unseen && quiet(unseen.note),
    ...tests
      .filter(test => fails.some(fail => fail.test?.id === test.id))
      .map(test => [
        strong('Test failed: '),
        testTitle(test),
        ', ',
        testFindingText(test),
      ]),
    ...ncrs
      .filter(ncr => ncr.stageId === stageId && ncr.itemId === itemId)
      .map(ncr => `${ncrTitle(ncr)}: ${ncr.locked ? 'closed' : 'open'}`),
    ...raisedOn(one, failure).flatMap((defect): Paragraph[] => {
      const { title, status, closedAt, closedBy } = defect;
      return [
        [`Defect ${DEFECT_STATUSES[status].toLowerCase()}: `, title],
        !!closedAt && ['Closed by ', nameOf(closedBy), `, ${time(closedAt)}`],
        ...repairOf(defect).map(step => quiet(step.note)),
      ];
    }),
  ];
}

/** Each item once, however often it failed. */
export const failuresTable = (telling: Telling) =>
  headedTable(
    'Failed items',
    { 'No.': 44, Item: 150, Now: 94, 'What was found and done': 235 },
    telling.lot.failures.map(failure => [
      ...itemCells(telling.lot, failure),
      [
        failure.clearedBy
          ? { pill: 'Closed', tone: 'pass' }
          : { pill: 'Outstanding', tone: 'fail' },
      ],
      telling.lot.family.flatMap(one => findings(one, failure, telling)),
    ]),
  );

export const repairPhotos = ({ lot, time }: Telling): MaybeBlock => ({
  kind: 'photos',
  photos: lot.failures.flatMap(failure =>
    lot.family
      .flatMap(one => raisedOn(one, failure))
      .flatMap(repairOf)
      .flatMap(({ photoIds, at }) =>
        photoIds.map(fileId => ({
          fileId,
          caption: `Repair of item ${itemIn(lot, failure).number}\nAdded ${time(at)}`,
        })),
      ),
  ),
});
