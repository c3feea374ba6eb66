import {
  addendaSignedBy,
  linesOf,
  type DiarySignoff,
  type SiteDay,
} from '@site-records/domain';
import { quiet, strong, type MaybeBlock } from '../../pdf/document';
import { ownSigner, signatureBlocks } from '../../sealing/documents/closing';
import type { DocumentSource } from '../../sealing/sealable';
import { addendaBlocks, dayBlocks } from './dayBlocks';
import { longDay } from './sealableDay';
import { sealLines, signedLine } from './signatures';

export const standing = (day: SiteDay) => ({
  ...day,
  workforce: day.workforce.total,
});

export const NOT_SIGNED: MaybeBlock = {
  kind: 'notice',
  tone: 'hold',
  lines: [
    [
      strong('Not signed off. '),
      'This is the day as it stood when the PDF was made.',
    ],
  ],
};

async function signoffBlocks(
  signoff: DiarySignoff,
  day: SiteDay,
  source: DocumentSource,
): Promise<MaybeBlock[]> {
  const { date, timeZone, signoffs } = day;
  const page = { date, timeZone, totals: standing(day) };
  const isAddendum = signoff.follows.length > 0;
  return [
    { kind: 'notice', tone: 'pass', lines: [signedLine(signoff, timeZone)] },
    ...(isAddendum
      ? addendaBlocks(addendaSignedBy(signoff, signoffs), page)
      : dayBlocks(signoff, page)),
    ...signatureBlocks(signoff, [ownSigner(signoff, source.company)], timeZone),
    { kind: 'text', lines: await sealLines(signoff, source) },
  ];
}

async function wholeDay(
  day: SiteDay,
  source: DocumentSource,
): Promise<MaybeBlock[]> {
  const page = { date: day.date, timeZone: day.timeZone };
  if (day.signoffs.length === 0) {
    return [NOT_SIGNED, ...dayBlocks(standing(day), page)];
  }
  const signed = await Promise.all(
    day.signoffs.map(signoff => signoffBlocks(signoff, day, source)),
  );
  return [
    ...signed.flat(),
    day.addenda.length > 0 && {
      kind: 'notice',
      tone: 'hold',
      lines: [strong('Addenda, not signed')],
    },
    ...addendaBlocks(day.addenda, page),
  ];
}

/** Each day as it was signed, with its addenda; an unsigned day as it stands. An empty day is listed too, so that no gap goes unexplained. */
export async function diaryBlocks(
  days: readonly SiteDay[],
  source: DocumentSource,
): Promise<MaybeBlock[]> {
  const sections: MaybeBlock[][] = [];
  let pageInUse = false;
  for (const day of days) {
    const empty = linesOf(day).length + day.signoffs.length === 0;
    sections.push([
      pageInUse && !empty && { kind: 'newPage' },
      days.length > 1 && { kind: 'heading', text: longDay(day.date) },
      ...(empty
        ? [
            {
              kind: 'text' as const,
              lines: [quiet('Nothing recorded. Not signed off.')],
            },
          ]
        : await wholeDay(day, source)),
    ]);
    pageInUse ||= !empty;
  }
  return sections.flat();
}
