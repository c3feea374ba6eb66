import {
  addendaSignedBy,
  addendumDate,
  counted,
  DELAY_CAUSES,
  delayTotals,
  dotted,
  hoursText,
  siteDateTime,
  wasText,
  type Addendum,
  type DiaryRange,
  type SiteDay,
} from '@site-records/domain';
import {
  quiet,
  strong,
  warning,
  type MaybeBlock,
  type Paragraph,
} from '../../pdf/document';
import type { DocumentSource } from '../../sealing/sealable';
import { chooseDelays, type ChosenDelays } from './chosenDelays';
import { dayFigures, entryRow, lineBlocks } from './dayBlocks';
import { NOT_SIGNED, standing } from './diaryReport';
import { readDays } from './readDays';
import { longDay } from './sealableDay';
import { sealLines, signedLine } from './signatures';

/** What a claim rests on. Where any of it changed after the day was signed, the report says so. */
const CLAIMED = ['delay', 'weather', 'headcount', 'register', 'crew'];

function laterChanges(
  { signoffs, addenda }: SiteDay,
  timeZone: string,
  { tellsOf }: ChosenDelays,
): Paragraph[] {
  const told = (some: Addendum[], state: string) =>
    some
      .filter(({ line }) => CLAIMED.includes(line.kind) && tellsOf(line))
      .map(one => [
        warning(`${state}: `),
        dotted(
          one.line.title,
          addendumDate(one, timeZone),
          wasText(one, timeZone),
        ),
      ]);
  return [
    ...told(
      signoffs.flatMap(one => addendaSignedBy(one, signoffs)),
      'Signed addendum',
    ),
    ...told(addenda, 'Addendum, not signed'),
  ];
}

async function delayedDay(
  day: SiteDay,
  chosen: ChosenDelays,
  source: DocumentSource,
): Promise<MaybeBlock[]> {
  const { timeZone } = day;
  const page = { date: day.date, timeZone };
  const rows = day.entries
    .filter(line => line.kind === 'delay' && chosen.tellsOf(line))
    .map(line => entryRow(line, page));
  const seals = await Promise.all(
    day.signoffs.map(async signoff => [
      signedLine(signoff, timeZone),
      ...(await sealLines(signoff, source)),
    ]),
  );
  return [
    { kind: 'heading', text: longDay(day.date) },
    { kind: 'facts', facts: dayFigures(standing(day)) },
    ...lineBlocks(rows, ['Delay', 'By'], page),
    seals.length === 0
      ? NOT_SIGNED
      : {
          kind: 'panel',
          lines: [...seals.flat(), ...laterChanges(day, timeZone, chosen)],
        },
  ];
}

const instructionsTable = (
  { instructions }: ChosenDelays,
  timeZone: string,
): MaybeBlock => ({
  kind: 'table',
  columns: [
    { label: 'Given', width: 25 },
    { label: 'Linked instructions', width: 75 },
  ],
  rows: instructions.map(({ at, title, detail }) => [
    [siteDateTime(at, timeZone)],
    [strong(title), detail],
  ]),
});

/** The hours lost by cause and the instructions behind them, then the evidence for each day. */
export async function delayBlocks(
  range: DiaryRange,
  source: DocumentSource,
): Promise<MaybeBlock[]> {
  const chosen = await chooseDelays(
    await readDays(range, source),
    range,
    source,
  );
  const { days, limit } = chosen;
  const scope: MaybeBlock = !!limit && { kind: 'text', lines: [strong(limit)] };
  if (days.length === 0) {
    return [
      scope,
      { kind: 'text', lines: ['No delays are recorded on these days.'] },
    ];
  }
  const { byCause, all } = delayTotals(days);
  const unsigned = days.filter(day => day.signoffs.length === 0).length;
  const blocks: MaybeBlock[] = [
    scope,
    {
      kind: 'table',
      columns: [
        { label: 'Cause', width: 50 },
        { label: 'Hours lost', width: 25 },
        { label: 'Days affected', width: 25 },
      ],
      rows: [
        ...byCause.map(one => [
          [DELAY_CAUSES[one.cause]],
          [hoursText(one.minutes)],
          [String(one.days)],
        ]),
        ['All causes', hoursText(all.minutes), String(all.days)].map(text => [
          strong(text),
        ]),
      ],
    },
    {
      kind: 'text',
      lines: [
        quiet(
          'Time that delays share is counted once, so the causes can add up to more than the total.',
        ),
        unsigned > 0 &&
          warning(
            `Not signed off: ${unsigned} of ${counted(days.length, 'day')}.`,
          ),
      ],
    },
    instructionsTable(chosen, source.project.timeZone),
  ];
  for (const day of days) {
    blocks.push(...(await delayedDay(day, chosen, source)));
  }
  return blocks;
}
