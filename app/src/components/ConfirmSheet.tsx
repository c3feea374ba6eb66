import { useAction } from '../hooks/useAction';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Words } from './Words';

interface Props {
  title: string;
  /** What will happen, and what is kept. */
  consequence: string;
  confirmLabel: string;
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

/** Asks before something that is hard to undo. */
export function ConfirmSheet({
  title,
  consequence,
  confirmLabel,
  onConfirm,
  onClose,
}: Props) {
  const confirm = useAction(() => onConfirm().then(onClose));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      bar={
        <Button
          kind="danger"
          label={confirmLabel}
          busy={confirm.busy}
          onPress={confirm.run}
        />
      }
    >
      <Words>{consequence}</Words>
    </Sheet>
  );
}
