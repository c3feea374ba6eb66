import {
  datesOfRange,
  delayEventType,
  diaryRangeFields,
  reportFields,
  sameValue,
  weekOf,
  type DiaryRange,
} from '@site-records/domain';
import { useState } from 'react';
import { useDevice } from '../../../hooks/useDevice';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import { useRecordList } from '../../../hooks/useRecords';
import { useMakeReport } from '../../reports';
import { countUnsentFiles } from '../application/unsentFiles';
import { firstOfMonth, lastOfMonth } from './useMonth';

const fields = { ...diaryRangeFields, ...reportFields };

type Choices = DiaryRange & { withoutPhotos: boolean };

interface Sharing {
  projectId: string;
  /** The day that Day, Week and Month are those of. */
  date: string;
  today: string;
  initial?: Partial<DiaryRange>;
  onShared?(): void;
}

export function useShareDiary({ projectId, date, today, ...sharing }: Sharing) {
  const { records, sync } = useDevice();
  const make = useMakeReport(projectId);
  const [warned, setWarned] = useState<{ range: DiaryRange; count: number }>();
  const form = useFieldsForm<Choices>({
    fields,
    initial: {
      report: 'diary',
      first: date,
      last: date,
      withoutPhotos: false,
      withInternal: false,
      ...sharing.initial,
    },
    async onSubmit(range) {
      // Refuses a bad range before any wait for the network.
      datesOfRange(range);
      await sync.syncNow();
      const count = await countUnsentFiles(records, projectId, range);
      if (count > 0 && !sameValue(warned?.range, range)) {
        return setWarned({ range, count });
      }
      await make('diary', range);
      sharing.onShared?.();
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
  const events = useRecordList(delayEventType, { projectId }).data ?? [];
  return {
    form,
    projectId,
    events: events.map(one => [one.id, delayEventType.title(one)] as const),
    /** Widens the days to all that the event can have. */
    chooseEvent(eventId: string) {
      const began = events.find(({ id }) => id === eventId)?.date;
      const days = began && { first: began, last: today };
      form.setAll({ ...form.values, eventId, ...days });
    },
    /** How many pictures the server lacks, once Share has been tapped for these days. */
    unsent: sameValue(warned?.range, form.values) ? warned?.count : undefined,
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
