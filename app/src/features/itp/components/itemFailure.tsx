import {
  blankResult,
  originalOf,
  passAnswers,
  supersededBy,
  showsRepair,
  type ChecklistItem,
  type Fail,
  type ItemResult,
} from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Notice } from '../../../components/Notice';
import type { StageView } from '../hooks/useStage';
import { FailedItem } from './FailedItem';
import { ItemNcrs } from './LotNcrs';

function elsewhereText(
  { family, line, stage }: StageView,
  { itemId, outcome }: ItemResult,
  fail: Fail,
): string {
  const where = family.find(one => one.itpId === fail.itpId)?.reference;
  const here = line.stages.find(({ id }) => id === stage.id);
  if (outcome !== 'pass' || passAnswers(here, itemId, fail)) {
    return `Failed in ${where}`;
  }
  return here?.progress === 'signed'
    ? `Failed since, in ${where}`
    : `Failed since, in ${where}. Check it again, then clear and tap Pass.`;
}

/** How a failed item stands across the lot. It is null for most items, which keeps their rows from drawing again. */
export function itemFailure(
  view: StageView,
  item: ChecklistItem,
  number: string,
  result: ItemResult | undefined,
) {
  const defects = view.defectsOn(item);
  const failure = view.failureOn(item);
  const fails = failure?.fails ?? [];
  const own = fails.find(fail => fail.itpId === view.itp.id && !fail.test);
  const { family, line, stage } = view;
  // A correction and what it corrects are one inspection.
  const isOurs = (itpId: string) =>
    family.some(
      one =>
        one.itpId === itpId &&
        originalOf(family, one).itpId === originalOf(family, line).itpId,
    );
  const other = fails.find(
    fail => !isOurs(fail.itpId) && !fail.clearedBy && !fail.test?.rowId,
  );
  const failed = result?.outcome === 'fail' || !!own?.unseen;
  const ncrs = <ItemNcrs {...{ view, item, number, failure }} />;
  if (!failed && !other && defects.length === 0) {
    const raised = family.some(one =>
      one.ncrs?.some(ncr => ncr.itemId === item.id),
    );
    return failure || raised ? ncrs : null;
  }
  const repeated = line.correction && !own && !!failure?.clearedBy;
  const unanswered =
    failed &&
    !repeated &&
    !supersededBy(family, line.itpId, stage.id)[0] &&
    !own?.clearedBy &&
    defects.every(one => one.status === 'closed');
  const last = defects.at(-1);
  return (
    <FailedItem
      number={number}
      unseen={own?.unseen}
      cleared={!!own?.clearedBy}
      defects={defects}
      onRaise={
        unanswered && (() => view.raiseDefect(item, own?.unseen ?? result))
      }
    >
      {unanswered && last && !showsRepair(last.history) && (
        <Notice
          tone="hold"
          text="Its defect was closed with no note or photo of the repair. Add one to the defect to clear this item."
        />
      )}
      {own && failure?.clearedBy === 'reinspection' && (
        <Notice
          tone="pass"
          icon={CircleCheck}
          text="Cleared by re-inspection"
        />
      )}
      {other && (
        <Notice
          tone="hold"
          icon={TriangleAlert}
          text={elsewhereText(view, result ?? blankResult(item.id), other)}
          onPress={() => view.openItp(other.itpId, view.stage.id, item.id)}
        />
      )}
      {ncrs}
    </FailedItem>
  );
}
