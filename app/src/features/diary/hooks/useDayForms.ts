import {
  crewFields,
  diaryDayType,
  hasHours,
  labourDay,
  newId,
  noteFields,
  plantFields,
  resourcesToCopy,
  type Crew,
  type Plant,
  type SiteDay,
} from '@site-records/domain';
import { useRef } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useChangesForm } from '../../../hooks/useChangesForm';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useRead } from '../../../hooks/useRead';
import { readLastResources } from '../application/readCalendar';
import {
  copyResources,
  writeOnDay,
  type DayInHand,
  type DayWriting,
} from '../application/writeDiary';
import { useNames } from './useNames';

/** What every sheet over a day is given. */
export interface DaySheetProps {
  day: SiteDay & DayInHand;
  onClose(): void;
}

export function useDayWriter({ day, onClose }: DaySheetProps, part: string) {
  const device = useDevice();
  return {
    draftKey: `${part} ${day.projectId} ${day.date}`,
    async write(changed: DayWriting, seq = day.seq) {
      if (Object.keys(changed).length > 0) {
        await writeOnDay(device, { ...day, seq }, changed);
      }
      onClose();
    },
  };
}

export function useWeatherForm(props: DaySheetProps) {
  const { draftKey, write } = useDayWriter(props, 'weather');
  const { written, seq } = props.day;
  const { weather = '', temperature = null, rainMm = null } = written ?? {};
  // The form's own state is a render behind a tap that also submits it.
  const picked = useRef<{ weather?: string }>({});
  const form = useChangesForm(draftKey, {
    fields: diaryDayType.fields,
    seen: { temperature, rainMm },
    seq,
    onSave: saved => write({ ...saved.changed, ...picked.current }, saved.seq),
  });
  const remove = useAction(() =>
    write({ weather: '', temperature: null, rainMm: null }),
  );
  const entered = !!weather || temperature !== null || rainMm !== null;
  return {
    form,
    remove: entered ? remove.run : undefined,
    weather: picked.current.weather ?? weather,
    pick(word: string) {
      picked.current = word === weather ? {} : { weather: word };
      form.submit();
    },
  };
}

export function useHeadcountForm(props: DaySheetProps) {
  const { draftKey, write } = useDayWriter(props, 'headcount');
  return useChangesForm(draftKey, {
    fields: diaryDayType.fields,
    seen: { workforce: props.day.workforce.counted },
    seq: props.day.seq,
    onSave: ({ changed, seq }) => write(changed, seq),
  });
}

export function useNoteForm(props: DaySheetProps) {
  const { draftKey, write } = useDayWriter(props, 'note');
  return useDraftForm(draftKey, {
    fields: noteFields,
    initial: { text: '', internal: false },
    onSubmit: ({ text, internal }) => write({ note: text, internal }),
  });
}

export function useCrewForm(props: DaySheetProps, crew?: Crew) {
  const { draftKey, write } = useDayWriter(props, `crew ${crew?.id ?? 'new'}`);
  const { company = '', people = null, hours = null, work = '' } = crew ?? {};
  const form = useChangesForm(draftKey, {
    fields: crewFields,
    seen: { company, people, hours, work },
    seq: props.day.seq,
    onSave({ values, seq }) {
      const row = { id: newId(), removed: false, ...crew, ...values } as Crew;
      return write({ crews: [row] }, seq);
    },
  });
  const remove = useAction((row: Crew) =>
    write({ crews: [{ ...row, removed: true }] }),
  );
  const names = useNames(props.day.projectId);
  const key = names.firms.key(form.values.company);
  const firm = labourDay(props.day, names).firms.find(one => one.key === key);
  return {
    form,
    remove: crew && (() => remove.run(crew)),
    /** How many of this firm's people are already counted, by the gate. */
    signedIn: (key && firm?.people.length) || 0,
  };
}

export function usePlantForm(props: DaySheetProps, item?: Plant) {
  const { draftKey, write } = useDayWriter(props, `plant ${item?.id ?? 'new'}`);
  const { name = '', state = 'working', note = '' } = item ?? {};
  const { company = '', workingHours = null, standbyHours = null } = item ?? {};
  const form = useChangesForm(draftKey, {
    fields: plantFields,
    seen: { name, state, note, company, workingHours, standbyHours },
    seq: props.day.seq,
    onSave({ values, seq }) {
      const row = { id: newId(), removed: false, ...item, ...values };
      if (hasHours(row)) {
        row.state = row.workingHours ? 'working' : 'idle';
      }
      return write({ plant: [row] }, seq);
    },
  });
  const remove = useAction((row: Plant) =>
    write({ plant: [{ ...row, removed: true }] }),
  );
  return { form, remove: item && (() => remove.run(item)) };
}

export function useCopyResources({ day, onClose }: DaySheetProps) {
  const device = useDevice();
  const read = useRead(readLastResources, day.projectId, day.date);
  const { crews, plant, already } = resourcesToCopy(
    read.data ?? {},
    day,
    useNames(day.projectId),
  );
  const copy = useAction(() =>
    copyResources(device, day, { ...read.data, crews, plant }).then(onClose),
  );
  return { read, crews, plant, already, copy };
}
