import { diaryDayType, field, type DiaryDay } from '@site-records/domain';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { FormField } from '../../../components/fields/FormField';
import { DraftNotice, SubmitBar } from '../../../components/FormScreen';
import { Icon, type Glyph } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { writeOnDay } from '../application/writeDiary';

export function DayFigure({
  icon,
  value,
  label,
  onPress,
}: {
  icon: Glyph;
  value: string;
  label: string;
  onPress(): void;
}) {
  return (
    <Card onPress={onPress} className="flex-1 px-3 py-2.5">
      <View className="flex-row items-center gap-1.5">
        <Icon of={icon} size={16} />
        <Words kind="label" numberOfLines={1} className="flex-1">
          {value}
        </Words>
      </View>
      <Words kind="caption" ink="quiet">
        {label}
      </Words>
    </Card>
  );
}

const fields = { ...diaryDayType.fields, note: field.note('Add a note') };

interface Props {
  projectId: string;
  date: string;
  written: Seen<DiaryDay> | undefined;
  onClose(): void;
}

export function DayDetailsSheet({ projectId, date, written, onClose }: Props) {
  const device = useDevice();
  const { weather = '', workforce = null, seq = 0 } = written ?? {};
  const form = useDraftForm(`day ${projectId} ${date}`, {
    fields,
    initial: { weather, workforce, note: '', seq },
    async onSubmit({ seq: seen, ...values }) {
      await writeOnDay(device, { projectId, date, seq: seen }, values);
      onClose();
    },
  });
  return (
    <Sheet
      title="Day details"
      onClose={onClose}
      bar={<SubmitBar form={form} label="Save" />}
    >
      <DraftNotice form={form} />
      <FormField form={form} name="weather" />
      <FormField form={form} name="workforce" />
      <FormField form={form} name="note" />
    </Sheet>
  );
}
