import {
  DIARY_REPORTS,
  dotted,
  formatDay,
  type DiaryRange,
} from '@site-records/domain';
import {
  quiet,
  warning,
  type MaybeBlock,
  type PdfDocument,
} from '../../pdf/document';
import { timeWithOffset } from '../../pdf/wording';
import type { DocumentSource } from '../../sealing/sealable';
import { delayBlocks } from './delayReport';
import { diaryBlocks } from './diaryReport';
import { labourBlocks, readLabourIn } from './labourReport';
import { readDays } from './readDays';
import { longDay } from './sealableDay';
import { leftOutOf, readInternal } from './sending/withheld';
import { dayWithoutInternal } from './withoutInternal';

const datesText = ({ first, last }: DiaryRange) =>
  [...new Set([first, last])].map(date => formatDay(date)).join(' to ');

/** "Delay report 4 Jan 2027 to 10 Jan 2027" */
export const rangeTitle = (range: DiaryRange) =>
  `${DIARY_REPORTS[range.report].title} ${datesText(range)}`;

const BLOCKS: Record<
  DiaryRange['report'],
  (range: DiaryRange, source: DocumentSource) => Promise<MaybeBlock[]>
> = {
  async diary(range, source) {
    const internal = await leftOutOf(range, source);
    const days = await readDays(range, source);
    return diaryBlocks(
      days.map(day => dayWithoutInternal(day, internal)),
      source,
    );
  },
  delays: delayBlocks,
  labour: async (range, source) =>
    labourBlocks(await readLabourIn(range, source)),
};

/** A project that marks nothing is told nothing of marks. */
async function internalNote(
  { report, withInternal }: DiaryRange,
  { reader, project }: DocumentSource,
) {
  const { subjects } = await readInternal(reader, project.id);
  const leftOut =
    report === 'labour'
      ? 'Work and notes that are marked internal are left out. Their hours count.'
      : 'Entries that are marked internal are left out.';
  return (
    subjects.size > 0 &&
    (withInternal ? warning('Internal entries are included.') : quiet(leftOut))
  );
}

export async function describeRange(
  range: DiaryRange,
  source: DocumentSource,
): Promise<PdfDocument> {
  const { report, first, last } = range;
  const { company, project } = source;
  const name = DIARY_REPORTS[report].title;
  const made = timeWithOffset(new Date().toISOString(), project.timeZone);
  return {
    eyebrow: dotted(company.name, name),
    title: first === last ? longDay(first) : datesText(range),
    subtitle: dotted(project.name, project.siteAddress),
    footer: dotted(rangeTitle(range), project.name),
    blocks: [
      {
        kind: 'text',
        lines: [
          quiet(
            `Made ${made} from what had synced by then. Times are the site’s. This report is not sealed; each sign-off has a sealed PDF of its own.`,
          ),
          await internalNote(range, source),
        ],
      },
      ...(await BLOCKS[report](range, source)),
    ],
  };
}
