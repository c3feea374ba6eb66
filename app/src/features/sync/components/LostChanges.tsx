import { capitalised, dotted, recordTypeOf } from '@site-records/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ConflictCard } from '../../../components/ConflictNotice';
import { SectionLabel } from '../../../components/SectionLabel';
import { Sheet } from '../../../components/Sheet';
import {
  useLostChanges,
  useSettling,
  type ShownConflict,
} from '../../../hooks/useConflicts';
import { useGo } from '../../../navigation/useGo';

function LostChangeSheet(props: { shown: ShownConflict; onClose(): void }) {
  const { shown, onClose } = props;
  const { conflict, record } = shown;
  const { maySettle, markSeen } = useSettling(shown);
  const go = useGo();
  return (
    <Sheet title={shown.recordTitle} onClose={onClose}>
      <ConflictCard shown={shown} />
      {record && go.opens(conflict.table) && (
        <Button
          kind="link"
          label={`Open the ${recordTypeOf(conflict.table).noun}`}
          onPress={() => {
            onClose();
            go.toRecord(conflict.table, record);
          }}
        />
      )}
      {maySettle && markSeen && (
        <Button kind="link" label="Leave it to others" onPress={markSeen} />
      )}
    </Sheet>
  );
}

/** This member's changes that met someone else's and do not stand. */
export function LostChanges() {
  const lost = useLostChanges();
  const [openId, open] = useState<string>();
  const opened = lost.find(({ conflict }) => conflict.id === openId);
  return lost.length > 0 ? (
    <>
      <SectionLabel text="Did not apply" count={lost.length} />
      {lost.map(({ conflict, recordTitle, explanation }) => (
        <RowCard
          key={conflict.id}
          icon={TriangleAlert}
          tone="hold"
          title={dotted(
            capitalised(recordTypeOf(conflict.table).noun),
            recordTitle,
          )}
          detail={explanation}
          onPress={() => open(conflict.id)}
        />
      ))}
      {opened && (
        <LostChangeSheet shown={opened} onClose={() => open(undefined)} />
      )}
    </>
  ) : null;
}
