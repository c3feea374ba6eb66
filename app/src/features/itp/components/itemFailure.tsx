import type { ChecklistItem, ItemResult } from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';
import { DefectStatusPill } from '../../defects';
import type { StageView } from '../hooks/useStage';

/** An item's defects with their live status, and the offer to raise one. It is null for most items, which keeps their rows from drawing again. */
export function itemFailure(
  view: StageView,
  item: ChecklistItem,
  number: string,
  result: ItemResult | undefined,
) {
  const defects = view.defectsOn(item);
  const failure = view.failureOn(item);
  const failed = result?.outcome === 'fail' || failure?.unseen;
  if (!failed && defects.length === 0) {
    return null;
  }
  const reinspected = failure?.clearedBy === 'reinspection';
  // Until the stage is signed, an item can fail again after its defect was closed.
  const signed = view.signedIds.has(view.stage.id);
  const raised = defects.some(one => signed || one.status !== 'closed');
  return (
    <>
      {failure?.unseen && (
        <Notice
          tone={failure.clearedBy ? 'quiet' : 'fail'}
          icon={TriangleAlert}
          text="Marked Fail on another device. The signer did not see that."
        />
      )}
      {defects.map(({ id, title, status }) => (
        <Tappable
          key={id}
          role="button"
          onPress={() => view.openDefect(id)}
          className="min-h-12 flex-row items-center gap-2 rounded-xl border border-border px-3 py-2 active:opacity-70"
        >
          <Icon of={Flag} size={16} />
          <Words kind="small" numberOfLines={2} className="flex-1">
            {`Defect: ${title}`}
          </Words>
          <DefectStatusPill status={status} />
        </Tappable>
      ))}
      {reinspected && (
        <Notice
          tone="pass"
          icon={CircleCheck}
          text="Cleared by re-inspection"
        />
      )}
      {failed && !reinspected && !raised && (
        <Button
          kind="danger"
          icon={Flag}
          label="Raise defect"
          spoken={`Raise defect on ${number}`}
          onPress={() => view.raiseDefect(item, result)}
        />
      )}
    </>
  );
}
