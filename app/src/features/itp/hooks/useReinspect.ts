import {
  failedItems,
  field,
  itpType,
  REINSPECTION_SCOPES,
  type ReinspectionScope,
} from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useGo } from '../../../navigation/useGo';
import { reinspect } from '../application/startItps';
import type { ItpInHand } from './useItp';

const fields = {
  ...itpType.fields,
  reason: field.text('Reason', { long: true }),
};

export function useReinspect({ itp, failures, outstanding }: ItpInHand) {
  const device = useDevice();
  const go = useGo();
  // An item whose defect is closed may still be checked again.
  const left = failedItems(outstanding);
  const failed = left.length > 0 ? left : failures;
  const counts = {
    failed: failed.length,
    all: itp.stages.reduce((sum, stage) => sum + stage.items.length, 0),
  };
  const scopeOf = (chosen: ReinspectionScope): ReinspectionScope =>
    failed.length > 0 ? chosen : 'all';
  const form = useDraftForm(`re-inspect ${itp.id}`, {
    fields,
    initial: { reason: '', reinspectionScope: 'failed' as ReinspectionScope },
    async onSubmit({ reason, reinspectionScope }) {
      const items =
        scopeOf(reinspectionScope) === 'failed' ? failed : undefined;
      go.instead('ItpRun', {
        itpId: await reinspect(device, itp, reason, items),
      });
    },
  });
  return {
    form,
    scope: {
      value: scopeOf(form.values.reinspectionScope),
      onChange: (scope: ReinspectionScope) =>
        form.set('reinspectionScope', scope),
      choices: (['failed', 'all'] as const)
        .filter(scope => counts[scope] > 0)
        .map(
          scope =>
            [
              scope,
              `${REINSPECTION_SCOPES[scope]} (${counts[scope]})`,
            ] as const,
        ),
    },
    back: go.back,
  };
}
