import {
  datesOfRange,
  diaryRangeFields,
  weekOf,
  type DiaryRange,
} from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import type { DaySheetProps } from './useDayForms';
import { firstOfMonth, lastOfMonth } from './useMonth';

export function useShareDiary({ day, onClose }: DaySheetProps, today: string) {
  const { projectId, date } = day;
  const { files, sync } = useDevice();
  const form = useFieldsForm<DiaryRange>({
    fields: diaryRangeFields,
    initial: { report: 'diary', first: date, last: date },
    async onSubmit(range) {
      // Refuses a bad range before any wait for the network.
      datesOfRange(range);
      await sync.syncNow();
      await files.shareFromServer(`/projects/${projectId}/diary-report`, range);
      onClose();
    },
  });

  const week = weekOf(date);
  const upTo = (last = date) => (date <= today && today < last ? today : last);
  const presets = Object.entries({
    Day: { first: date, last: date },
    Week: { first: week[0] ?? date, last: upTo(week[6]) },
    Month: { first: firstOfMonth(date), last: upTo(lastOfMonth(date)) },
  });
  const { first, last } = form.values;
  return {
    form,
    presets: presets.map(([name]) => [name, name] as const),
    preset:
      presets.find(
        ([, one]) => one.first === first && one.last === last,
      )?.[0] ?? null,
    choosePreset: (name: string | null) =>
      form.setAll({
        ...form.values,
        ...presets.find(([one]) => one === name)?.[1],
      }),
  };
}
