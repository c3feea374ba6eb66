import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { DraftNotice, SubmitBar } from '../../../components/FormScreen';
import { Sheet } from '../../../components/Sheet';

interface Props {
  title: string;
  form: ComponentProps<typeof SubmitBar>['form'];
  onClose(): void;
  onRemove?(): void;
  children: ReactNode;
}

export function FormSheet({ title, form, onClose, onRemove, children }: Props) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      bar={<SubmitBar form={form} label="Save" />}
    >
      <DraftNotice form={form} />
      {children}
      {onRemove && (
        <Button kind="danger" label="Remove from this day" onPress={onRemove} />
      )}
    </Sheet>
  );
}
