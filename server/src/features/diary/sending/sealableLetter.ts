import {
  DELAY_CAUSES,
  deadlineOf,
  delayEventName,
  delayEventType,
  dotted,
  formatDay,
  instructionName,
  LETTER_KINDS,
  letterType,
  readEvidence,
  saysNothing,
  siteDate,
  siteInstructionType,
  workingDaysText,
  type Letter,
  type RecordReader,
} from '@site-records/domain';
import { strong, type Fact, type MaybeBlock } from '../../../pdf/document';
import { timeWithOffset } from '../../../pdf/wording';
import type { DocumentSource, Sealable } from '../../../sealing/sealable';
import { longDay } from '../sealableDay';
import {
  enclosureBlocks,
  evidenceBlocks,
  readClaimDays,
  readEnclosures,
  timeLostBlocks,
} from './claimBlocks';
import {
  currentCopy,
  firstUnsealed,
  readWithheld,
  signoffsOf,
} from './withheld';

/** What a kind of letter says, under the facts that they all begin with. */
interface Body {
  reference: string;
  opening: string;
  blocks: MaybeBlock[];
  context?: object;
}

const section = (heading: string, text: string): MaybeBlock[] =>
  text
    ? [
        { kind: 'heading', text: heading },
        { kind: 'text', lines: text.split('\n') },
      ]
    : [];

async function confirmation(
  letter: Letter,
  { reader, project, company }: DocumentSource,
): Promise<Body> {
  const { instructionId, subject, givenAt, createdAt } = letter;
  const instruction = await reader.get(
    siteInstructionType,
    instructionId ?? '',
  );
  const withheld = await readWithheld(reader, project.id, []);
  const photos = letter.photoIds
    .filter(id => !withheld.photoIds.has(id))
    .map((fileId, at) => ({ fileId, caption: `Photo ${at + 1}` }));
  return {
    reference: instruction ? instructionName(instruction) : 'Instruction',
    opening: `${subject} gave ${company.name} the instruction below by word, on ${timeWithOffset(givenAt ?? createdAt, project.timeZone)}.`,
    blocks: [
      ...section('The instruction', letter.text),
      { kind: 'photos', photos },
      {
        kind: 'text',
        lines: [
          `If this is not what was meant, please tell ${letter.signerName} in writing straight away.`,
        ],
      },
    ],
  };
}

async function noticeOrClaim(
  letter: Letter,
  source: DocumentSource,
): Promise<Body> {
  const { reader, project, company } = source;
  const { kind, cause, daysSought, happenedOn } = letter;
  const event = await reader.get(delayEventType, letter.eventId ?? '');
  const linked = await readEvidence(reader, project, letter.links);
  const withheld = await readWithheld(reader, project.id, linked.dates);
  const evidence = await readEvidence(
    reader,
    project,
    letter.links.filter(({ id }) => !withheld.subjects.has(id)),
  );
  const { daysLost, lost } = evidence;
  const isClaim = kind === 'claim';
  const noticeOn =
    event && deadlineOf('notice', event, undefined, project.timeZone).sentOn;
  const facts: (Fact | false | null | undefined)[] = [
    cause && { label: 'Cause', lines: [DELAY_CAUSES[cause]] },
    { label: 'Began', lines: [formatDay(happenedOn, 'ddd D MMM YYYY')] },
    isClaim &&
      !!noticeOn && {
        label: 'Notice given',
        lines: [formatDay(noticeOn, 'ddd D MMM YYYY')],
      },
    !!daysLost && {
      label: isClaim ? 'Time lost on site' : 'Time lost so far',
      lines: [workingDaysText(daysLost)],
    },
  ];
  const told: MaybeBlock[] = [
    { kind: 'facts', facts },
    ...section('What happened', letter.text),
    ...section('The work that was held up', letter.workHeldUp),
  ];
  const reference = delayEventName(event ?? { number: null });
  if (!isClaim) {
    const closing =
      'Any claim for an extension of time will follow, with its evidence.';
    return {
      reference,
      opening: `${company.name} gives notice of a delay to the work, which began on ${longDay(happenedOn)}: ${letter.subject}`,
      blocks: [...told, { kind: 'text', lines: [closing] }],
      context: { daysLost },
    };
  }
  const days = await readClaimDays(letter, evidence, withheld, source);
  const enclosures = await readEnclosures(letter, reader);
  return {
    reference,
    opening: `${company.name} claims an extension of time of ${workingDaysText(daysSought ?? 0)} for this delay: ${letter.subject}`,
    blocks: [
      ...told,
      ...timeLostBlocks(evidence),
      ...evidenceBlocks(days, project.timeZone),
      ...enclosureBlocks(enclosures),
      {
        kind: 'text',
        lines: [
          `Please tell ${letter.signerName} in writing how many days are granted.`,
        ],
      },
    ],
    context: { daysLost, lost, noticeOn, days, enclosures },
  };
}

/** The copies that go with a letter, as things stand. */
export async function copiesFor(letter: Letter, reader: RecordReader) {
  const signoffs = await signoffsOf(reader, letter.signoffIds);
  const dates = signoffs.map(({ date }) => date);
  const withheld = await readWithheld(reader, letter.projectId, dates);
  const copies = [];
  for (const signoff of signoffs) {
    copies.push(await currentCopy(reader, signoff, withheld));
  }
  return { withheld, copies: copies.filter(copy => !saysNothing(copy)) };
}

export const sealableLetter: Sealable<Letter> = {
  type: letterType,
  // A claim gives the hash of each day that it encloses.
  async waitsFor(letter, tx) {
    const signoffs = await signoffsOf(tx, letter.signoffIds);
    const unsealed = signoffs.find(({ pdfId }) => !pdfId);
    if (unsealed || signoffs.length === 0) {
      return unsealed?.id;
    }
    const { copies } = await copiesFor(letter, tx);
    const awaited = await firstUnsealed(tx, copies);
    if (!awaited) {
      tx.put(letterType, { ...letter, copyIds: copies.map(({ id }) => id) });
    }
    return awaited?.id;
  },
  async describe(letter, source) {
    const { company, project } = source;
    const { kind, addressees, signerName, signedAt, createdAt } = letter;
    const { reference, opening, blocks, context } = await (
      kind === 'confirmation' ? confirmation : noticeOrClaim
    )(letter, source);
    const title = `${LETTER_KINDS[kind]}, ${reference.toLowerCase()}`;
    const date = siteDate(signedAt ?? createdAt, project.timeZone);
    return {
      title,
      context: { reference, ...context },
      follows: [],
      document: {
        eyebrow: dotted(company.name, reference),
        title: LETTER_KINDS[kind],
        subtitle: project.name,
        footer: dotted(title, project.name),
        blocks: [
          {
            kind: 'facts',
            facts: [
              addressees.length > 0 && { label: 'To', lines: addressees },
              { label: 'From', lines: [signerName, company.name] },
              { label: 'Date', lines: [formatDay(date, 'ddd D MMM YYYY')] },
              !!project.siteAddress && {
                label: 'Site',
                lines: [project.siteAddress],
              },
            ],
          },
          { kind: 'notice', tone: 'quiet', lines: [strong(opening)] },
          ...blocks,
        ],
      },
    };
  },
};
