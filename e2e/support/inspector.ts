import {
  defectType,
  failedItems,
  itpStageResultType,
  itpType,
  resultsFingerprint,
  stageResultId,
  standingText,
} from '@site-records/domain';
import { updateDefect } from '../../app/src/features/defects/application/defects';
import { startCorrection } from '../../app/src/features/itp/application/correctStage';
import { findItps } from '../../app/src/features/itp/application/findItps';
import { readStanding } from '../../app/src/features/itp/application/readItps';
import {
  countersign,
  recordResults,
  signStage,
} from '../../app/src/features/itp/application/runItp';
import { reinspect } from '../../app/src/features/itp/application/startItps';
import { signatureOf } from './devices';

/** What one person does to a stage, always from what their device shows. */
export function workOn(device, itpId, stageId) {
  const { records, writer } = device;
  const inHand = async () => ({
    itp: await records.get(itpType, itpId),
    stageId,
    seen: await records.get(itpStageResultType, stageResultId(itpId, stageId)),
    failsKnown: (await readStanding(records, itpId)).failsKnown,
  });
  const record = async (...patches) =>
    recordResults(device, await inHand(), patches);
  return {
    device,
    itpId,
    in: otherStageId => workOn(device, itpId, otherStageId),
    on: otherDevice => workOn(otherDevice, itpId, stageId),
    itp: () => records.get(itpType, itpId),
    stage: async () => (await inHand()).seen,
    record,
    mark: outcomes =>
      record(
        ...Object.entries(outcomes).map(([itemId, outcome]) => ({
          itemId,
          outcome,
        })),
      ),
    sign: async () =>
      signStage(device, await inHand(), await signatureOf('Sample Supervisor')),
    async countersign() {
      const stage = await inHand();
      const who = {
        party: 'Engineer',
        name: 'Sample Engineer',
        company: 'Sample Structures',
        role: 'Engineer',
        registration: '',
      };
      await countersign(
        device,
        stage,
        { ...who, covers: resultsFingerprint(stage.seen.results) },
        await signatureOf(who.name),
      );
    },
    /** Of these items, of 'all', or else of those outstanding. */
    async reinspect(items) {
      const { outstanding } = await readStanding(records, itpId);
      const id = await reinspect(
        device,
        (await inHand()).itp,
        'Fixed',
        items === 'all' ? undefined : (items ?? failedItems(outstanding)),
      );
      return workOn(device, id, stageId);
    },
    async correct(reason = 'Entered wrongly') {
      const { itp, seen } = await inHand();
      const id = await startCorrection(device, itp, seen, reason);
      return workOn(device, id, stageId);
    },
    outstanding: async () => (await readStanding(records, itpId)).outstanding,
    raiseDefect: async itemId =>
      writer.create(defectType, {
        projectId: (await inHand()).itp.projectId,
        title: 'Put it right',
        sourceItpId: itpId,
        sourceStageId: stageId,
        sourceItemId: itemId,
      }),
    /** Its words in the list, which the Failed filter must agree with. */
    async standing() {
      const { line, outstanding } = await readStanding(records, itpId);
      const { projectId } = line;
      const failed = await findItps(records, 30, { projectId }, 'failed');
      expect(failed.some(one => one.line.itpId === itpId)).toBe(
        failedItems(outstanding).length > 0,
      );
      return standingText(line, outstanding);
    },
  };
}

export async function stepDefect(device, id, ...updates) {
  for (const update of updates) {
    await updateDefect(
      device,
      await device.records.get(defectType, id),
      update,
    );
  }
}

export const closeDefect = (device, id, note = 'Repaired') =>
  stepDefect(
    device,
    id,
    { status: 'ready_for_check' },
    { status: 'closed', note },
  );

export async function syncInTurn(...people) {
  for (const { device } of people) {
    await device.sync.syncNow();
  }
}
