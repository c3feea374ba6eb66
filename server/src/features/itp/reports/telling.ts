import {
  dotted,
  memberName,
  memberType,
  stageWith,
  type ItemAddress,
  type SignOff,
} from '@site-records/domain';
import { strong, type MaybeBlock, type Paragraph } from '../../../pdf/document';
import { timeWithOffset } from '../../../pdf/wording';
import type { DocumentSource } from '../../../sealing/sealable';
import type { Inspection, Lot } from '../itpLot';

/** How one project's times and people are told. */
export interface Wording {
  timeZone: string;
  time(instant: string): string;
  nameOf(memberId: string | null): string;
}

/** What the tables about one lot draw on. */
export interface Telling extends Wording {
  lot: Lot;
  /** Where a file that goes with the document is, or `otherwise` if it is not there. */
  enclosed(fileId: string | null, otherwise: string): Paragraph[];
}

export async function wordingOf({
  reader,
  project,
}: DocumentSource): Promise<Wording> {
  const members = await reader.list(memberType);
  const names = new Map(members.map(one => [one.id, memberName(one)]));
  const { timeZone } = project;
  return {
    timeZone,
    time: instant => timeWithOffset(instant, timeZone),
    nameOf: id => names.get(id ?? '') ?? '',
  };
}

/** A table under its heading. With no rows, neither is printed. */
export const headedTable = (
  heading: string,
  widths: Record<string, number>,
  rows: Paragraph[][][],
  notes?: Paragraph[][],
): MaybeBlock[] => [
  { kind: 'heading', text: heading },
  {
    kind: 'table',
    columns: Object.entries(widths).map(([label, width]) => ({ label, width })),
    rows,
    notes,
  },
];

/** "Re-inspection ITP-7K3Q9M2XB"; nothing for the lot's own ITP. */
export const inspectionName = ({ first }: Lot, one: Inspection) =>
  one !== first &&
  `${one.line.correction ? 'Correction' : 'Re-inspection'} ${one.itp.reference}`;

/** "Stage 2: Pre-pour", by its place in the lot's own ITP. */
export function stageTitle(lot: Lot, one: Inspection, stageId: string) {
  const among = ({ stages }: Inspection) =>
    stages.find(({ stage }) => stage.id === stageId);
  const found = among(lot.first) ?? among(one);
  return dotted(
    inspectionName(lot, one),
    found && `Stage ${found.number}: ${found.stage.title}`,
  );
}

/** The name that was typed, with the account's where that is another. */
export function signerOf(
  { signerName, signedBy }: SignOff,
  { nameOf }: Wording,
) {
  const [typed, account] = [signerName ?? '', nameOf(signedBy)];
  return typed === account ? [typed] : [typed, ' (account: ', account, ')'];
}

/** An item's number and words, from the first ITP that has it. */
export function itemIn({ inspections }: Lot, { stageId, itemId }: ItemAddress) {
  for (const { stage, number } of inspections.flatMap(one => one.stages)) {
    const index = stage.items.findIndex(item => item.id === itemId);
    if (stage.id === stageId && index >= 0) {
      return {
        number: `${number}.${index + 1}`,
        text: stage.items[index]?.text ?? '',
      };
    }
  }
  const wordings = inspections.flatMap(one => one.wordings);
  const [item] = stageWith(wordings, { stageId, itemId })?.items ?? [];
  return { number: '', text: item?.text ?? itemId };
}

export function itemCells(lot: Lot, address: ItemAddress): Paragraph[][] {
  const { number, text } = itemIn(lot, address);
  return [[number], [strong(text)]];
}
