import { delaySpan, delayType, type Delay } from '../diary/delay';
import { diaryEntries, type DiaryEntry } from '../diary/entries';
import { minutesCovered } from '../diary/hours';
import type { Project } from '../projects';
import {
  asBag,
  projectOf,
  type RecordReader,
  type RecordWrite,
} from '../records';
import { recordTypeOf } from '../registry';
import { siteDate } from '../time';
import { readContract } from './contract';
import type { EvidenceLink } from './delayEvent';
import { daysLostIn, workingTimeLost } from './workingTime';

const ALL_TIME = { from: '1000', until: '3000' };

/** The diary leaves numbers out of its lines, and a claim needs them: "RFI 12 raised", "Instruction 7 from…". */
export function withNumber<Line extends Pick<DiaryEntry, 'title'>>(
  line: Line,
  record: object | undefined,
): Line {
  const { number } = asBag(record ?? {});
  return typeof number === 'number'
    ? {
        ...line,
        title: line.title.replace(/^\S+/, noun => `${noun} ${number}`),
      }
    : line;
}

/** What these records show. One that is withdrawn, absent or of another project is passed over. */
export async function readEvidence(
  reader: RecordReader,
  { id: projectId, timeZone }: Pick<Project, 'id' | 'timeZone'>,
  links: readonly EvidenceLink[],
) {
  const sources = new Map<string, RecordWrite>();
  for (const { table, id } of links) {
    const type = recordTypeOf(table);
    const record = await reader.get(type, id);
    if (record && !record.withdrawn && projectOf(type, record) === projectId) {
      sources.set(id, { type, record });
    }
  }
  const all = [...sources.values()];
  const lines = (await diaryEntries(all, ALL_TIME, reader)).map(line =>
    withNumber(line, sources.get(line.recordId)?.record),
  );
  const spans = all
    .filter(({ type }) => type === delayType)
    .map(({ record }) => delaySpan(record as Delay));
  const contract = await readContract(reader, projectId);
  const lost = contract ? workingTimeLost(spans, contract, timeZone) : [];
  return {
    sources: all,
    lines,
    /** The days that have a line, in order. */
    dates: [...new Set(lines.map(({ at }) => siteDate(at, timeZone)))],
    delayMinutes: minutesCovered(spans),
    contract,
    lost,
    /** Null until the project's working hours are set. */
    daysLost: contract ? daysLostIn(lost) : null,
  };
}

export type DelayEvidence = Awaited<ReturnType<typeof readEvidence>>;
