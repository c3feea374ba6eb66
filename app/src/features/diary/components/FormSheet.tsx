import type { Bag } from '@site-records/domain';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/fields/FormField';
import { DraftNotice, SubmitBar } from '../../../components/FormScreen';
import { Sheet } from '../../../components/Sheet';
import type { FieldsForm } from '../../../hooks/useFieldsForm';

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

/** Short fields in one row. */
export function SideBySide<Values extends Bag>({
  form,
  names,
}: {
  form: FieldsForm<Values>;
  names: (keyof Values & string)[];
}) {
  return (
    <View className="flex-row gap-2">
      {names.map(name => (
        <View key={name} className="flex-1">
          <FormField form={form} name={name} />
        </View>
      ))}
    </View>
  );
}
