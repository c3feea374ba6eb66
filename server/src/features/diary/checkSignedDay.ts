import {
  diaryDayType,
  provenance,
  sameValue,
  saysTheSame,
  type DiaryLine,
  type DiarySignoff,
  type RecordReader,
  type SiteDay,
} from '@site-records/domain';
import { readKeptApart } from '../../sealing/documents/keptApart';

/** Whether a page would show the two alike. */
function printsTheSame(a: DiaryLine, b: DiaryLine, day: SiteDay) {
  const around = (line: DiaryLine) => [
    line.kind,
    line.table,
    line.recordId,
    line.byName,
    provenance(line, day.date, day.timeZone),
  ];
  return saysTheSame(a, b) && sameValue(around(a), around(b));
}

/** Holds a sign-off, which is only what a device sent, against the day that the server's own records make. */
export async function checkSignedDay(
  signoff: DiarySignoff,
  day: SiteDay,
  reader: RecordReader,
) {
  const unrecorded: DiaryLine[] = [];
  const differing: DiaryLine[] = [];
  const unseen: DiaryLine[] = [];
  for (const list of ['facts', 'entries'] as const) {
    const held = new Map(day[list].map(line => [line.key, line]));
    for (const line of signoff[list]) {
      const own = held.get(line.key);
      held.delete(line.key);
      if (!own) {
        unrecorded.push(line);
      } else if (!printsTheSame(line, own, day)) {
        differing.push(line);
        unseen.push(own);
      }
    }
    held.forEach(line => unseen.push(line));
  }
  return {
    workforce: day.workforce.total,
    delayMinutes: day.delayMinutes,
    /** Signed lines that no record supports. */
    unrecorded,
    /** Signed lines whose records say something else. */
    differing,
    /** The server's lines that are not in the sign-off as they stand. */
    unseen,
    keptApart: day.written
      ? await readKeptApart(reader, diaryDayType, day.written)
      : [],
  };
}

export type DayCheck = Awaited<ReturnType<typeof checkSignedDay>>;
