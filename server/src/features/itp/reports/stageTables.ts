import {
  dotted,
  signedPastNcrs,
  supersededBy,
  type Countersignature,
} from '@site-records/domain';
import {
  quiet,
  strong,
  warning,
  type MaybeBlock,
  type Paragraph,
} from '../../../pdf/document';
import { outcomeText } from '../../../sealing/documents/checklist';
import type { Inspection, Lot } from '../itpLot';
import { stageName } from '../stageDocument';
import { headedTable, inspectionName, signerOf, type Telling } from './telling';

/** Empty unless a signed correction stands in the stage's place. */
export function supersededText({ lines }: Lot, itpId: string, stageId: string) {
  const references = supersededBy(lines, itpId, stageId).map(
    one => one.reference,
  );
  return references[0]
    ? `Superseded by correction ${references.join(' and ')}`
    : '';
}

const countersigner = (
  one: Countersignature,
  { time }: Telling,
): Paragraph[] => [
  [
    one.certificateId ? 'Certificate from ' : '',
    ...[one.name, ', ', one.company],
  ],
  quiet(
    dotted(one.party, one.link ? 'By link' : !one.certificateId && 'In person'),
  ),
  quiet(time(one.signedAt)),
];

export function stagesTable(one: Inspection, telling: Telling): MaybeBlock[] {
  const { lot, time, enclosed } = telling;
  const { itp, stages } = one;
  const past = signedPastNcrs(lot.lines).filter(
    ({ itpId }) => itpId === itp.id,
  );
  const rows = stages.map(({ stage, number, result }): Paragraph[][] => {
    const own = lot.first.stages.find(each => each.stage.id === stage.id);
    const name = [
      strong(`${own?.number ?? number}. `),
      strong(stageName(stage)),
    ];
    if (!result?.signedAt) {
      return [[name], [{ pill: 'Not signed', tone: 'hold' }], []];
    }
    return [
      [
        name,
        outcomeText({ ...stage, ...result }),
        warning(supersededText(lot, itp.id, stage.id)),
        past.some(({ stageId }) => stageId === stage.id) &&
          warning('Signed before an NCR that holds it was approved'),
      ],
      [
        signerOf(result, telling),
        quiet(time(result.signedAt)),
        ...result.countersignatures.flatMap(each =>
          countersigner(each, telling),
        ),
      ],
      enclosed(result.pdfId, 'Not sealed yet'),
    ];
  });
  const again = inspectionName(lot, one);
  const [heading, table] = headedTable(
    dotted(again, 'Stages'),
    {
      'Stage, and its outcome when signed': 165,
      'Signed by': 208,
      'Sealed PDF': 150,
    },
    rows,
  );
  const reason = !!again && itp.reinspectionReason;
  return [
    heading,
    !!reason && { kind: 'text', lines: [['Reason: ', reason]] },
    table,
  ];
}
