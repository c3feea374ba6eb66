import type { RecordReader } from '../records';
import type { Stage } from './checklist';
import { itpType, type Itp } from './itp';
import { readFamily } from './readLot';
import { stageInTheWay } from './signing';
import { asksAsMuch } from './wording';

/** An unsigned stage that keeps another from being signed, and the ITP that it is in. */
export interface StageInTheWay {
  itpId: string;
  reference: string;
  stage: Pick<Stage, 'id' | 'title'>;
}

/**
 * For each stage of a re-inspection, by its id, what stands in its way in the ITPs that it follows from.
 * Their hold points bind it until they are signed there, or with all their items and countersigners in another ITP of the lot.
 */
export async function readEarlierHolds(
  reader: RecordReader,
  itp: Itp,
): Promise<Record<string, StageInTheWay>> {
  const family = itp.previousItpId ? await readFamily(reader, itp.id) : [];
  const itps = new Map<string | null, Itp | undefined>();
  const signed: Stage[] = [];
  for (const line of family) {
    const one = await reader.get(itpType, line.itpId);
    itps.set(line.itpId, one);
    signed.push(
      ...(one?.stages ?? []).filter(({ id }) =>
        line.stages.some(its => its.id === id && its.progress === 'signed'),
      ),
    );
  }
  const signedWhole = (stage: Stage) =>
    signed.some(one => one.id === stage.id && asksAsMuch(one, stage));
  const holds: Record<string, StageInTheWay> = {};
  let earlier = itps.get(itp.previousItpId);
  for (; earlier; earlier = itps.get(earlier.previousItpId)) {
    const { id: itpId, reference, stages } = earlier;
    const done = new Set(stages.filter(signedWhole).map(({ id }) => id));
    stages.forEach(({ id }, index) => {
      const stage = stageInTheWay(stages, index, done);
      if (stage) {
        const { title } = stage;
        holds[id] = { itpId, reference, stage: { id: stage.id, title } };
      }
    });
  }
  return holds;
}
