import {
  itpTitle,
  itpType,
  releaseConditionType,
  type ReleaseCondition,
} from '@site-records/domain';
import { tell } from '../../../hooks/useAction';
import { useChangesForm } from '../../../hooks/useChangesForm';
import { useDevice } from '../../../hooks/useDevice';
import { useRecord } from '../../../hooks/useRecords';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';

export function useConditionsLot({ itpId, stageId }: ReleaseCondition) {
  const itp = useRecord(itpType, itpId).data;
  const go = useGo();
  return (
    itp && {
      title: itpTitle(itp),
      detail: itp.stages.find(({ id }) => id === stageId)?.title,
      onPress: () => go.to('ItpRun', { itpId, stageId: stageId || undefined }),
    }
  );
}

export function useCloseCondition(
  condition: Seen<ReleaseCondition>,
  onDone: () => void,
) {
  const { writer } = useDevice();
  const { id, evidence, photoIds, fileId } = condition;
  return useChangesForm(`close condition ${id}`, {
    fields: releaseConditionType.fields,
    seen: { evidence, photoIds, fileId },
    seq: condition.seq,
    async onSave({ changed, seq }) {
      await writer.update(
        releaseConditionType,
        { id, seq },
        { ...changed, status: 'closed' },
      );
      onDone();
      tell('Condition closed');
    },
  });
}
