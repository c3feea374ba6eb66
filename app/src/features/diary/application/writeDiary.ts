import {
  diaryDayId,
  diaryDayType,
  diarySignoffType,
  newId,
  type Crew,
  type DiaryDay,
  type Plant,
  type SiteDay,
  type Withdrawals,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import { describeFile } from '../../../infrastructure/files/fileService';
import {
  keepSignature,
  type Signature,
} from '../../../infrastructure/files/keepSignature';

/** A day as the user has it in front of them. `seq` is 0 until something is written on it. */
export type DayInHand = Pick<DiaryDay, 'projectId' | 'date'> & { seq: number };

export type DayWriting = Partial<
  Pick<
    DiaryDay,
    | 'status'
    | 'weather'
    | 'temperature'
    | 'rainMm'
    | 'workforce'
    | 'crews'
    | 'plant'
    | 'work'
  >
> &
  Pick<Withdrawals, 'withdrawPart'> & { note?: string };

/** Give only what changed: whatever is sent replaces what others wrote. */
export const writeOnDay = (
  { writer }: Device,
  { projectId, date, seq }: DayInHand,
  { note, ...changed }: DayWriting,
) =>
  writer.update(
    diaryDayType,
    { id: diaryDayId(projectId, date), seq },
    {
      projectId,
      date,
      ...changed,
      notes: note ? [{ id: newId(), text: note }] : undefined,
    },
  );

/** Rows keep their ids, so two devices that both copy make one list. What was done that day is left behind. */
export const copyResources = (
  device: Device,
  day: DayInHand,
  { crews, plant }: { crews: Crew[]; plant: Plant[] },
) =>
  writeOnDay(device, day, {
    crews: crews.map(crew => ({ ...crew, work: '' })),
    plant: plant.map(item => ({
      ...item,
      note: '',
      workingHours: null,
      standbyHours: null,
    })),
  });

/** For crews whose people are already counted. What they did becomes their firm's work. */
export const removeCrewsKeepingWork = (
  device: Device,
  day: DayInHand,
  crews: readonly Crew[],
) =>
  writeOnDay(device, day, {
    crews: crews.map(crew => ({ ...crew, removed: true })),
    work: crews
      .filter(crew => crew.work.trim())
      .map(({ id, company, work: text }) => ({
        id,
        company,
        text,
        locations: [],
        removed: false,
      })),
  });

/** Freezes the day exactly as `shown` has it, and returns the sign-off's id. */
export async function signOffDay(
  device: Device,
  shown: SiteDay,
  signature: Signature,
): Promise<string> {
  const { projectId, date, timeZone, facts, entries, delayMinutes } = shown;
  const photos = [];
  for (const id of new Set(entries.flatMap(entry => entry.photoIds))) {
    const file = await describeFile(device.records, id);
    if (file) {
      photos.push({ id, sha256: file.sha256 });
    }
  }
  return device.writer.create(diarySignoffType, {
    projectId,
    date,
    timeZone,
    follows: shown.signoffs.map(({ id }) => id),
    facts,
    entries,
    removals: shown.addenda
      .filter(({ change }) => change === 'removed')
      .map(({ line, at, byName }) => ({ key: line.key, at, byName })),
    workforce: shown.workforce.total,
    delayMinutes,
    photos,
    ...(await keepSignature(device, projectId, signature)),
  });
}
