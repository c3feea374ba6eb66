import { diaryDayId, diaryDayType, stillThere, type DiaryDay } from '../diary';
import type { Project } from '../projects';
import { grouped, type RecordReader } from '../records';
import { looseName } from '../safety';
import { addDays, siteDate } from '../time';
import { readNames, type Names } from './spelling';

export interface NameInUse {
  name: string;
  /** Those that were merged into it. */
  otherSpellings: string[];
}

/** Each name once, in the order that it first comes in `typed`, and as it is first spelt there. */
export function namesInUse(
  typed: readonly string[],
  names: Names,
): NameInUse[] {
  const all = [...typed, ...names.merges.map(one => one.name)];
  const filled = all.filter(text => text.trim());
  return [...grouped(filled, names.key)].map(([key, [first = '']]) => ({
    name: names.of(first),
    otherSpellings: names.merges
      .map(one => one.name)
      .filter(name => names.key(name) === key && looseName(name) !== key),
  }));
}

type Rows = Partial<Pick<DiaryDay, 'crews' | 'plant' | 'work'>>;

export const firmsWrittenOn = ({ crews, work, plant }: Rows) =>
  [crews, work, plant]
    .flatMap(rows =>
      stillThere<{ removed: boolean; company: string }>(rows ?? []),
    )
    .map(row => row.company ?? '');

const RECENT_DAYS = 30;

/** What the gate's web form offers, from A to Z: the firms that staff have lately listed. What one visitor typed is never shown to another. */
export async function readFirmsOnSite(
  reader: RecordReader,
  { id: projectId, timeZone }: Project,
  now: string,
): Promise<string[]> {
  const typed: string[] = [];
  const today = siteDate(now, timeZone);
  for (let ago = 0; ago < RECENT_DAYS; ago++) {
    const id = diaryDayId(projectId, addDays(today, -ago));
    const { crews, work } = (await reader.get(diaryDayType, id)) ?? {};
    typed.push(...firmsWrittenOn({ crews, work }));
  }
  const { firms } = await readNames(reader, projectId);
  const all = typed.filter(Boolean);
  return [...grouped(all, firms.key)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, [first = '']]) => firms.of(first));
}
