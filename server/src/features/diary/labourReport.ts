import { setImmediate as letOthersIn } from 'node:timers/promises';
import {
  companyText,
  counted,
  crewText,
  datesOfRange,
  firmTotals,
  formatDay,
  labourFigures,
  plantFigures,
  plantText,
  plantTotals,
  readLabour,
  totalLabour,
  workOf,
  type DatedLabour,
  type DiaryRange,
  type LabourFigures,
} from '@site-records/domain';
import {
  quiet,
  strong,
  warning,
  type MaybeBlock,
  type Paragraph,
} from '../../pdf/document';
import type { DocumentSource } from '../../sealing/sealable';
import { leftOutOf } from './sending/withheld';
import { labourWithoutInternal } from './withoutInternal';

export async function readLabourIn(range: DiaryRange, source: DocumentSource) {
  const { reader, project } = source;
  const internal = await leftOutOf(range, source);
  const dates = datesOfRange(range);
  return (await readLabour(reader, project, dates, letOthersIn)).map(day =>
    labourWithoutInternal(day, project.id, internal),
  );
}

const figure = (value: number) =>
  value.toLocaleString('en-AU', { maximumFractionDigits: 2 });

const columns = (widths: Record<string, number>) =>
  Object.entries(widths).map(([label, width]) => ({ label, width }));

const cells = (...texts: Paragraph[]) => texts.map(text => [text]);

const noEnd = ({ visitsWithNoEnd }: LabourFigures) =>
  `${counted(visitsWithNoEnd, 'visit')} with no end`;

function whatIsMissing(all: LabourFigures, plantDays: number): MaybeBlock {
  const lines = [
    all.visitsWithNoEnd > 0 &&
      `${noEnd(all)}: nobody signed out, and no time has been stated.`,
    all.inCrewsWithNoHours > 0 &&
      `${counted(all.inCrewsWithNoHours, 'person-day')} in crews with no hours entered.`,
    plantDays > 0 &&
      `${counted(plantDays, 'day')} of plant with no hours entered.`,
  ];
  return (
    lines.some(Boolean) && {
      kind: 'notice',
      tone: 'hold',
      lines: [strong('These add no hours to the totals.'), ...lines],
    }
  );
}

const labourCells = (one: LabourFigures) =>
  [
    one.signedIn + one.inCrews,
    one.gateHours,
    one.crewHours,
    one.hours,
    one.visitsWithNoEnd,
  ].map(figure);

function firmTable(days: readonly DatedLabour[]): MaybeBlock {
  const firms = firmTotals(days);
  const worked = days.filter(day => day.firms.length > 0).length;
  const total = [
    'All firms',
    figure(worked),
    ...labourCells(totalLabour(days)),
  ];
  return (
    firms.length > 0 && {
      kind: 'table',
      columns: columns({
        Firm: 28,
        Days: 9,
        'Person-days': 14,
        'Hours signed in': 13,
        'Hours in crews': 12,
        'All hours': 12,
        'Visits with no end': 13,
      }),
      rows: [
        ...firms.map(one =>
          cells(companyText(one.name), figure(one.days), ...labourCells(one)),
        ),
        cells(...total.map(strong)),
      ],
    }
  );
}

const plantTable = (days: readonly DatedLabour[]): MaybeBlock => ({
  kind: 'table',
  columns: columns({
    Plant: 28,
    Firm: 23,
    Days: 9,
    'Working hours': 13,
    'Standby hours': 13,
    'Days with no hours': 14,
  }),
  rows: plantTotals(days).map(one =>
    cells(
      one.name,
      one.company,
      ...[one.days, one.workingHours, one.standbyHours, one.withNoHours].map(
        figure,
      ),
    ),
  ),
});

function dayRows({ date, firms, plant }: DatedLabour): Paragraph[][][] {
  const rows: Paragraph[][][] = [
    ...firms.map(firm => {
      const own = labourFigures(firm);
      return [
        [companyText(firm.name)],
        [
          own.signedIn > 0 && `${own.signedIn} signed in`,
          ...firm.crews.map(crewText),
          own.visitsWithNoEnd > 0 && warning(noEnd(own)),
        ],
        [figure(own.hours)],
        workOf(firm),
      ];
    }),
    ...plant.map(item => [
      [item.company],
      [item.name],
      [],
      [plantText({ ...item, company: '' })],
    ]),
  ];
  const day = strong(formatDay(date, 'ddd D MMM YY'));
  return rows.map((row, index) => [[index === 0 && day], ...row]);
}

/** Totals by firm and for plant, then each day. */
export function labourBlocks(days: readonly DatedLabour[]): MaybeBlock[] {
  if (days.length === 0) {
    return [
      {
        kind: 'text',
        lines: ['No labour or plant is recorded on these days.'],
      },
    ];
  }
  const all = totalLabour(days);
  const plant = plantFigures(days.flatMap(day => day.plant));
  const fact = (label: string, text: string) => ({ label, lines: [text] });
  return [
    {
      kind: 'facts',
      facts: [
        fact('Labour', `${figure(all.hours)} h`),
        fact('Visits with no end', figure(all.visitsWithNoEnd)),
        fact('Plant working', `${figure(plant.workingHours)} h`),
        fact('Plant on standby', `${figure(plant.standbyHours)} h`),
      ],
    },
    whatIsMissing(all, plant.withNoHours),
    { kind: 'heading', text: 'By firm' },
    firmTable(days),
    {
      kind: 'text',
      lines: [
        quiet(
          'Hours run from sign-in to sign-out, or to the time that staff stated, with no breaks taken off. A shift that passes midnight gives each day its share, and counts as a person on both.',
        ),
      ],
    },
    { kind: 'heading', text: 'Plant' },
    plantTable(days),
    { kind: 'heading', text: 'By day' },
    {
      kind: 'table',
      columns: columns({
        Day: 15,
        Firm: 21,
        'People or plant': 22,
        Hours: 9,
        Work: 33,
      }),
      rows: days.flatMap(dayRows),
    },
  ];
}
