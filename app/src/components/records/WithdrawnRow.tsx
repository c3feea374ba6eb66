import { capitalised, dotted, type RecordWrite } from '@site-records/domain';
import Undo from 'lucide-react-native/icons/undo-2';
import { RowCard } from '../Card';
import { Pill } from '../Pill';

/** A withdrawn record of any type, in a list. */
export function WithdrawnRow({
  type,
  record,
  onPress,
}: RecordWrite & { onPress(): void }) {
  return (
    <RowCard
      icon={Undo}
      tone="quiet"
      title={type.title(record)}
      detail={dotted(capitalised(type.noun), record.withdrawnReason)}
      onPress={onPress}
    >
      <Pill tone="hold" label="Withdrawn" />
    </RowCard>
  );
}
