import { SubmitBar } from '../../../components/FormScreen';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import type { GuestStage } from '../application/guestLock';
import { useHandOver } from '../hooks/useGuestLock';
import { PinField } from './PinField';

interface Props {
  projectId: string;
  /** For a worker who must take the induction again. */
  passId?: string | null;
  stage?: GuestStage;
  onClose(): void;
}

export function HandOverSheet({
  projectId,
  passId = null,
  stage,
  onClose,
}: Props) {
  const form = useHandOver({ projectId, passId, stage }, onClose);
  return (
    <Sheet
      title="Hand over this device"
      onClose={onClose}
      bar={<SubmitBar form={form} label="Start guest screen" />}
    >
      <Words>
        {`The app will show only ${stage ? 'this stage' : 'the induction'}. Choose a PIN of 4 to 8 digits to get back in.${stage ? ' It is kept for the rest of the day.' : ''}`}
      </Words>
      <PinField form={form} name="pin" />
      <PinField form={form} name="again" />
    </Sheet>
  );
}
