import {
  diaryDayId,
  diaryDayType,
  diarySignoffType,
  isInternal,
  linesOf,
  markedBy,
  newId,
  nextId,
  subjectOf,
  type Address,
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
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import {
  creating,
  updating,
} from '../../../infrastructure/records/recordWriter';
import {
  dispatching,
  marking,
  readInternal,
} from '../../../infrastructure/records/sending';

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
  Pick<Withdrawals, 'withdrawPart'> & {
    note?: string;
    /** Whether that note is. */
    internal?: boolean;
    /** The ids of those of its rows that are. */
    internalRows?: string[];
  };

/** Give only what changed: whatever is sent replaces what others wrote. */
export function writeOnDay(
  { writer }: Device,
  { projectId, date, seq }: DayInHand,
  { note, internal, internalRows = [], ...changed }: DayWriting,
) {
  const [id, part] = [diaryDayId(projectId, date), newId()];
  const notes = note ? [{ id: part, text: note }] : undefined;
  const marked = { table: diaryDayType.table, recordId: id };
  return writer.commit([
    ...[...(internal ? [part] : []), ...internalRows].map(one =>
      marking(projectId, { ...marked, part: one }),
    ),
    updating(diaryDayType, { id, seq }, { projectId, date, ...changed, notes }),
  ]);
}

/** Rows keep their ids, so two devices that both copy make one list. What was done that day is left behind, and what was internal stays so. */
export async function copyResources(
  device: Device,
  day: DayInHand,
  { date, crews, plant }: { date?: string; crews: Crew[]; plant: Plant[] },
) {
  const recordId = date ? diaryDayId(day.projectId, date) : '';
  const internal = await readInternal(device.records, [recordId]);
  return writeOnDay(device, day, {
    crews: crews.map(crew => ({ ...crew, work: '', copied: true })),
    plant: plant.map(item => ({
      ...item,
      note: '',
      workingHours: null,
      standbyHours: null,
    })),
    internalRows: [...crews, ...plant]
      .map(({ id }) => id)
      .filter(part => internal.includes(subjectOf({ recordId, part }))),
  });
}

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

/** Which of a day's lines are internal as things stand. */
async function readInternalOn(records: LocalRecords, day: SiteDay) {
  const lines = linesOf(day);
  const ids = lines.map(({ recordId }) => recordId);
  const subjects = new Set(await readInternal(records, ids));
  const own = lines.filter(line => isInternal(line, subjects));
  return [...new Set(own.map(line => subjectOf(markedBy(line))))];
}

/** Freezes the day exactly as `shown` has it, has its client's copy sent `to` these people, and returns the sign-off's id. */
export async function signOffDay(
  device: Device,
  shown: SiteDay,
  signature: Signature,
  to: readonly Address[] = [],
): Promise<string> {
  const { projectId, date, timeZone, facts, entries, delayMinutes } = shown;
  const photos = [];
  for (const id of new Set(entries.flatMap(entry => entry.photoIds))) {
    const file = await describeFile(device.records, id);
    if (file) {
      photos.push({ id, sha256: file.sha256 });
    }
  }
  const signoffId = nextId();
  const signoff = {
    projectId,
    date,
    timeZone,
    follows: shown.signoffs.map(({ id }) => id),
    facts,
    entries,
    removals: shown.addenda
      .filter(({ change }) => change === 'removed')
      .map(({ line, at, byName }) => ({ key: line.key, at, byName })),
    internal: await readInternalOn(device.records, shown),
    workforce: shown.workforce.total,
    delayMinutes,
    photos,
    ...(await keepSignature(device, projectId, signature)),
  };
  await device.writer.commit([
    creating(diarySignoffType, signoff, signoffId),
    ...dispatching({ projectId, signoffId }, to),
  ]);
  return signoffId;
}
