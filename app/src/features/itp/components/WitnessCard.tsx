import {
  ATTENDANCE,
  siteDateTime,
  witnessFields,
  type Witness,
} from '@site-records/domain';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { RowCard } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { FormField } from '../../../components/fields/FormField';
import { Labelled } from '../../../components/fields/Labelled';
import { DraftNotice, SubmitBar } from '../../../components/FormScreen';
import { Pill, type PillLook } from '../../../components/Pill';
import { Sheet } from '../../../components/Sheet';
import { useChangesForm } from '../../../hooks/useChangesForm';
import { useNow } from '../../../hooks/useNow';
import type { StageView } from '../hooks/useStage';

const LOOKS: Record<Witness['attendance'], PillLook> = {
  awaited: { tone: 'hold', label: 'Attendance not recorded' },
  attended: { tone: 'pass', label: ATTENDANCE.attended },
  absent: { label: ATTENDANCE.absent },
};

interface Props {
  view: StageView;
  witness: Witness | null;
  /** The stage's. */
  seq?: number;
  /** Absent once the stage is signed. */
  onSave?(witness: Witness, seenSeq: number): Promise<unknown>;
}

function WitnessSheet({
  view,
  witness,
  seq = 0,
  onSave,
  onClose,
}: Props & { onClose(): void }) {
  const [now] = useState(useNow());
  const form = useChangesForm<Witness>(
    `witness ${view.itp.id} ${view.stage.id}`,
    {
      fields: witnessFields,
      seen: {
        notified: '',
        notifiedAt: now,
        attendance: 'awaited',
        ...witness,
      },
      seq,
      async onSave(saved) {
        await onSave?.(saved.values, saved.seq);
        onClose();
      },
    },
  );
  return (
    <Sheet
      title="Witness point"
      onClose={onClose}
      bar={<SubmitBar form={form} label="Save" />}
    >
      <DraftNotice form={form} />
      <FormField form={form} name="notified" hint="Their name and company" />
      <FormField form={form} name="notifiedAt" projectId={view.itp.projectId} />
      <Labelled label="Did they attend?">
        <Chips
          label="Did they attend?"
          choices={Object.entries(ATTENDANCE)}
          value={form.values.attendance}
          onChange={attendance => form.set('attendance', attendance)}
        />
      </Labelled>
    </Sheet>
  );
}

/** Who was told of a witness point and when, and whether they came. */
export function WitnessCard(props: Props) {
  const { view, witness, onSave } = props;
  const [editing, setEditing] = useState(false);
  const unrecorded = onSave
    ? 'Record who was notified, and when.'
    : 'No notification was recorded.';
  return (
    <>
      <RowCard
        icon={Eye}
        title="Witness point"
        detail={witness ? `Notified ${witness.notified}` : unrecorded}
        onPress={onSave && (() => setEditing(true))}
      >
        {witness && (
          <>
            <Pill label={siteDateTime(witness.notifiedAt, view.timeZone)} />
            <Pill {...LOOKS[witness.attendance]} />
          </>
        )}
      </RowCard>
      {editing && <WitnessSheet {...props} onClose={() => setEditing(false)} />}
    </>
  );
}
