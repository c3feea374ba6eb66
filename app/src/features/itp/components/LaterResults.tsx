import {
  awaitedResults,
  counted,
  dotted,
  dueOn,
  formatDay,
  grouped,
  itemKey,
  originalOf,
  sampleKey,
  standingTests,
  testResultType,
  testTitle,
  type ChecklistItem,
  type ItemAddress,
} from '@site-records/domain';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Pill } from '../../../components/Pill';
import { Words } from '../../../components/Words';
import { useRecordList } from '../../../hooks/useRecords';
import { useGo } from '../../../navigation/useGo';
import type { ItpInHand } from '../hooks/useItp';
import { CELL_LOOKS } from './cellLooks';
import { TestRow } from './ResultRows';

export const comesLater = ({ laterDays, table }: ChecklistItem): boolean =>
  !!laterDays || !!table?.columns.some(column => column.laterDays);

interface Props {
  run: ItpInHand;
  /** Without it, those of every item. */
  item?: ItemAddress;
}

/** The values that came, or are still to come, after their stage was signed. A sample with two results shows the worse. */
export function LaterResults({ run, item }: Props) {
  const { itp, line, family, outstanding, timeZone } = run;
  const go = useGo();
  const isShown = (one: ItemAddress) =>
    item
      ? itemKey(one) === itemKey(item)
      : line.stages.some(({ id }) => id === one.stageId);
  // A stage and its corrections wait for the same samples.
  const itpIds = family
    .filter(one => originalOf(family, one).id === originalOf(family, line).id)
    .map(one => one.itpId);
  const tests =
    useRecordList(testResultType, { by: { itpId: itpIds } }).data ?? [];
  const samples = [...grouped(tests.filter(isShown), sampleKey).values()].map(
    standingTests,
  );
  const awaited = awaitedResults(outstanding)
    .filter(one => itpIds.includes(one.itpId) && isShown(one))
    .map(one => ({ ...one, due: dueOn(one, timeZone) }))
    .sort((a, b) => a.due.localeCompare(b.due));
  const groups = [...grouped(awaited, one => `${one.due} ${one.name}`)];
  return (
    <>
      {samples.map(
        ([worst, ...others]) =>
          worst && (
            <TestRow
              key={worst.id}
              test={worst}
              text={dotted(
                testTitle(worst),
                others[0] && `the worst of ${others.length + 1} results`,
              )}
            />
          ),
      )}
      {groups.map(
        ([key, [first, ...others]]) =>
          first && (
            <View
              key={key}
              className="flex-row flex-wrap items-center gap-x-2 gap-y-1"
            >
              <Pill
                {...CELL_LOOKS.awaited}
                {...(others[0] && {
                  label: `${counted(others.length + 1, 'result')} awaited`,
                })}
              />
              <Words kind="small" ink="quiet" className="shrink">
                {dotted(
                  (first.rowId || !item) && first.name,
                  `Due ${formatDay(first.due, 'ddd D MMM YYYY')}`,
                )}
              </Words>
            </View>
          ),
      )}
      {awaited.some(one => one.stageSigned) && (
        <Button
          kind="plain"
          icon={FlaskConical}
          label="Enter results"
          onPress={() =>
            go.to('EnterResults', { projectId: itp.projectId, itpId: itp.id })
          }
        />
      )}
    </>
  );
}
