import {
  addDays,
  datesOfRange,
  diaryRangeFields,
  weekOf,
  type Project,
} from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import { useMakeReport } from '../../reports';
import { useAskedDate, useToday } from './useDays';
import { firstOfMonth, lastOfMonth } from './useMonth';

export function useLabourReport({ id, timeZone, startDate }: Project) {
  const { files, sync } = useDevice();
  const makeReport = useMakeReport(id);
  const today = useToday(timeZone);
  const date = useAskedDate(today);
  const monthOf = (day: string) => ({
    first: firstOfMonth(day),
    last: day <= today && today < lastOfMonth(day) ? today : lastOfMonth(day),
  });
  const [monday = today] = weekOf(today);
  const presets = Object.entries({
    'This week': { first: monday, last: today },
    'Last week': { first: addDays(monday, -7), last: addDays(monday, -1) },
    'This month': monthOf(today),
    'Last month': monthOf(addDays(firstOfMonth(today), -1)),
    ...(startDate &&
      startDate < today && { 'Whole job': { first: startDate, last: today } }),
  });
  const form = useFieldsForm({
    fields: diaryRangeFields,
    initial: { ...monthOf(date), format: 'pdf', withInternal: false },
    async onSubmit({ format, ...days }) {
      const asked = { report: 'labour' as const, ...days };
      // Refuses a bad range before any wait for the network.
      datesOfRange(asked);
      await sync.syncRecordsNow();
      await (format === 'pdf'
        ? makeReport('diary', asked)
        : files.shareFromServer(`/projects/${id}/diary-report`, {
            ...asked,
            format,
          }));
    },
  });
  const { first, last } = form.values;
  return {
    form,
    presets: {
      choices: presets.map(([name]) => [name, name] as const),
      value:
        presets.find(
          ([, one]) => one.first === first && one.last === last,
        )?.[0] ?? null,
      onChange: (name: string | null) =>
        form.setAll({
          ...form.values,
          ...presets.find(([one]) => one === name)?.[1],
        }),
    },
  };
}
