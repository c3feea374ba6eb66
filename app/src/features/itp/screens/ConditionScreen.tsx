import {
  releaseConditionType,
  type ReleaseCondition,
} from '@site-records/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { FormField } from '../../../components/fields/FormField';
import { DraftNotice, SubmitBar } from '../../../components/FormScreen';
import { Pill } from '../../../components/Pill';
import { RecordScreen } from '../../../components/records/RecordScreen';
import { WithRecord } from '../../../components/records/WithRecord';
import { Sheet } from '../../../components/Sheet';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useParams } from '../../../navigation/useGo';
import { useCloseCondition, useConditionsLot } from '../hooks/useCondition';

interface Props {
  condition: Seen<ReleaseCondition>;
}

function CloseSheet({ condition, onClose }: Props & { onClose(): void }) {
  const form = useCloseCondition(condition, onClose);
  const { projectId } = condition;
  return (
    <Sheet
      title="Close with evidence"
      onClose={onClose}
      bar={<SubmitBar form={form} label="Close condition" />}
    >
      <DraftNotice form={form} />
      <FormField form={form} name="evidence" />
      <FormField form={form} name="photoIds" projectId={projectId} />
      <FormField form={form} name="fileId" projectId={projectId} />
    </Sheet>
  );
}

function ConditionDetails({ condition }: Props) {
  const [closing, setClosing] = useState(false);
  const lot = useConditionsLot(condition);
  const open = condition.status === 'open';
  return (
    <RecordScreen
      type={releaseConditionType}
      record={condition}
      title={condition.kind === 'refusal' ? 'Refusal' : 'Condition'}
      pills={
        <Pill label={open ? 'Open' : 'Closed'} tone={open ? 'hold' : 'pass'} />
      }
      shown={[
        'text',
        'party',
        'name',
        'evidence',
        'photoIds',
        'fileId',
        'closedBy',
        'closedAt',
      ]}
      bar={
        open && (
          <Button
            label="Close with evidence"
            onPress={() => setClosing(true)}
          />
        )
      }
    >
      {lot && <RowCard icon={ClipboardCheck} {...lot} />}
      {closing && open && (
        <CloseSheet condition={condition} onClose={() => setClosing(false)} />
      )}
    </RecordScreen>
  );
}

export function ConditionScreen() {
  const { conditionId } = useParams<'Condition'>();
  return (
    <WithRecord type={releaseConditionType} id={conditionId}>
      {condition => <ConditionDetails condition={condition} />}
    </WithRecord>
  );
}
