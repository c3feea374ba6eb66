import {
  clientCopyType,
  clientLines,
  formatDay,
  hoursText,
  isWorkingDay,
  lateRelease,
  noticeGivenAt,
  noticeLength,
  peopleText,
  releaseRequestType,
  rfiType,
  roundedDays,
  sealType,
  siteDate,
  siteInstructionType,
  spacedHash,
  WEEKDAYS,
  type Contract,
  type DelayEvidence,
  type DiaryLine,
  type Letter,
  type RecordReader,
  type Withheld,
} from '@site-records/domain';
import {
  mono,
  quiet,
  strong,
  warning,
  type MaybeBlock,
} from '../../../pdf/document';
import type { DocumentSource } from '../../../sealing/sealable';
import { entryRow, lineBlocks } from '../dayBlocks';
import { readDay } from '../readDays';
import { longDay } from '../sealableDay';
import { signedText } from '../signatures';

const clockText = (time: string) => formatDay(`2000-01-01T${time}`, 'h:mm a');

function weekText({ workDays, startsAt, endsAt }: Contract): string {
  const days = Object.entries(WEEKDAYS).flatMap(([day, name]) =>
    workDays.some(one => one === day) ? name : [],
  );
  return `${clockText(startsAt)} to ${clockText(endsAt)} on ${new Intl.ListFormat('en-AU').format(days)}`;
}

/** How the hours in the diary become working days. */
export function timeLostBlocks(evidence: DelayEvidence): MaybeBlock[] {
  const { lost, contract, daysLost, delayMinutes } = evidence;
  if (!contract || lost.length === 0) {
    const logged = `The site diary records ${hoursText(delayMinutes)} of delay for this event${contract ? ', all outside working hours' : ''}.`;
    return [delayMinutes > 0 && { kind: 'text', lines: [logged] }];
  }
  const minutes = lost.reduce((sum, one) => sum + one.minutes, 0);
  return [
    { kind: 'heading', text: 'Time lost' },
    {
      kind: 'table',
      columns: [
        { label: 'Day', width: 50 },
        { label: 'Working hours lost', width: 25 },
        { label: 'Working days lost', width: 25 },
      ],
      rows: [
        ...lost.map(one => [
          [longDay(one.date)],
          [hoursText(one.minutes)],
          [String(roundedDays(one.days))],
        ]),
        ['Total', hoursText(minutes), String(daysLost)].map(text => [
          strong(text),
        ]),
      ],
    },
    {
      kind: 'text',
      lines: [
        quiet(
          `The site works from ${weekText(contract)}, except on its days off. Only delay within those hours counts, and delays that overlap count once.`,
        ),
      ],
    },
  ];
}

/** What the client needs of a line's record that the diary does not say. */
async function remarkOn(line: DiaryLine, { reader, project }: DocumentSource) {
  if (line.table === siteInstructionType.table) {
    const { confirmedAt } =
      (await reader.get(siteInstructionType, line.recordId)) ?? {};
    return confirmedAt
      ? `Given by word, and confirmed in writing on ${formatDay(siteDate(confirmedAt, project.timeZone))}.`
      : '';
  }
  const request =
    line.table === releaseRequestType.table &&
    (await reader.get(releaseRequestType, line.recordId));
  if (request && line.at === request.createdAt) {
    const late = lateRelease(request, new Date().toISOString());
    const state = late?.releasedAt ? 'It was released' : 'It was still held';
    const givenAt = noticeGivenAt(request);
    const notice = givenAt
      ? noticeLength(request, givenAt)?.text
      : 'No record shows that the request was sent';
    return late
      ? `Work could not pass this hold point without a release. ${state} ${late.lateBy} after the time asked for. ${notice}.`
      : '';
  }
  const rfi =
    line.table === rfiType.table && (await reader.get(rfiType, line.recordId));
  if (!rfi) {
    return '';
  }
  // One that is closed as its response is entered is never just answered.
  const answered =
    rfi.history.findLast(({ status }) => status === 'answered') ??
    rfi.history.at(-1);
  return [
    line.at === rfi.history[0]?.at &&
      `A request for information. Its answer was needed by ${formatDay(rfi.requiredBy)}.`,
    line.at === answered?.at && rfi.response && `Answer: ${rfi.response}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Each day of the event as the client may have it. All of this goes into `record.json`. */
export async function readClaimDays(
  letter: Letter,
  evidence: DelayEvidence,
  withheld: Required<Withheld>,
  source: DocumentSource,
) {
  const { contract, lost } = evidence;
  const days = [];
  for (const date of evidence.dates) {
    const day = await readDay(date, source);
    const own = evidence.lines.filter(
      ({ at }) => siteDate(at, source.project.timeZone) === date,
    );
    const lines = [];
    for (const line of clientLines(own, withheld)) {
      lines.push({
        ...line,
        // Only those that the signer saw are under the seal.
        photoIds: line.photoIds.filter(id => letter.photoIds.includes(id)),
        remark: withheld.removePhones(await remarkOn(line, source)),
      });
    }
    const weather = clientLines(day.facts, withheld).find(
      ({ kind }) => kind === 'weather',
    );
    const [signoff] = day.signoffs;
    days.push({
      date,
      lines,
      weather: weather?.detail ?? '',
      workforce: day.workforce.total,
      minutesLost: lost.find(one => one.date === date)?.minutes ?? 0,
      dayOff: !!contract && !isWorkingDay(contract, date),
      signed: signoff ? signedText(signoff, day.timeZone) : '',
      enclosed: day.signoffs.some(({ id }) => letter.signoffIds.includes(id)),
      changedSince: day.addenda.some(({ line }) =>
        own.some(({ key }) => key === line.key),
      ),
    });
  }
  return days;
}

type ClaimDay = Awaited<ReturnType<typeof readClaimDays>>[number];

function claimDayBlocks(day: ClaimDay, timeZone: string): MaybeBlock[] {
  const { date, weather, workforce, minutesLost, signed } = day;
  const page = { date, timeZone };
  const unrecorded = quiet('Not recorded');
  return [
    { kind: 'heading', text: longDay(date) },
    {
      kind: 'facts',
      facts: [
        { label: 'Weather', lines: [weather || unrecorded] },
        {
          label: 'Workforce',
          lines: [workforce === null ? unrecorded : peopleText(workforce)],
        },
        (minutesLost > 0 || day.dayOff) && {
          label: 'Working hours lost',
          lines: [minutesLost ? hoursText(minutesLost) : 'Not a working day'],
        },
      ],
    },
    {
      kind: 'text',
      lines: [
        signed
          ? quiet(
              `This day’s site diary was signed by ${signed}, and is ${day.enclosed ? '' : 'not '}enclosed.`,
            )
          : warning('This day’s site diary has not been signed.'),
        day.changedSince &&
          warning('What is below was added to or changed after that.'),
      ],
    },
    ...lineBlocks(
      day.lines.map(line => ({
        ...entryRow(line, page),
        remarks: [quiet(line.remark)],
      })),
      ['What was recorded', 'By'],
      page,
    ),
  ];
}

export const evidenceBlocks = (
  days: readonly ClaimDay[],
  timeZone: string,
): MaybeBlock[] =>
  days.length === 0
    ? []
    : [
        { kind: 'heading', text: 'The evidence, day by day' },
        {
          kind: 'text',
          lines: [
            quiet(
              'This is what the builder’s site diary records of the delay. “Entered” marks what was written down at another time than it happened.',
            ),
          ],
        },
        ...days.flatMap(day => claimDayBlocks(day, timeZone)),
      ];

export async function readEnclosures(
  { copyIds }: Letter,
  reader: RecordReader,
) {
  const enclosures = [];
  for (const recordId of copyIds) {
    const copy = await reader.get(clientCopyType, recordId);
    const seals = await reader.list(sealType, { by: { recordId } });
    const seal = seals.find(({ pdfId }) => pdfId === copy?.pdfId);
    if (seal) {
      const { title, number, sha256 } = seal;
      enclosures.push({ title, number, sha256 });
    }
  }
  return enclosures;
}

export const enclosureBlocks = (
  enclosures: Awaited<ReturnType<typeof readEnclosures>>,
): MaybeBlock[] =>
  enclosures.length === 0
    ? []
    : [
        { kind: 'heading', text: 'Enclosed with this claim' },
        {
          kind: 'text',
          lines: [
            quiet(
              'The site diary of these days comes as separate PDFs. Each is sealed, so that a change to it shows, and its SHA-256 below identifies that very file.',
            ),
          ],
        },
        {
          kind: 'table',
          columns: [
            { label: 'Document', width: 46 },
            { label: 'Seal', width: 8 },
            { label: 'SHA-256', width: 46 },
          ],
          rows: enclosures.map(({ title, number, sha256 }) => [
            [title],
            [String(number)],
            [mono(spacedHash(sha256))],
          ]),
        },
      ];
