import {
  itpStageResultType,
  itpType,
  stageCheckId,
  stageCheckType,
  stageResultId,
  type Itp,
} from '@site-records/domain';
import {
  assignItps,
  recordCheck,
  submitCheck,
} from '../app/src/features/itp/application/checkStage';
import { startCorrection } from '../app/src/features/itp/application/correctStage';
import {
  recordResults,
  signStage,
} from '../app/src/features/itp/application/runItp';
import { startItps } from '../app/src/features/itp/application/startItps';
import type { Device } from '../app/src/infrastructure/di/device';
import { drawSignature } from './pictures';

type Scope = Pick<Itp, 'projectId' | 'templateId'>;

/** Assigns two lots to the subcontractor, who submits the first stage of each. */
export async function seedChecks(
  supervisor: Device,
  subcontractor: Device,
  scope: Scope,
): Promise<void> {
  const { memberId } = subcontractor.account;
  const itpIds = await startItps(supervisor, scope, ['Lot 7', 'Lot 8']);
  await assignItps(supervisor, itpIds, memberId);
  await supervisor.sync.syncNow();
  await subcontractor.sync.syncNow();
  for (const itp of await subcontractor.records.getMany(itpType, itpIds)) {
    const { id: stageId = '', items = [] } = itp.stages[0] ?? {};
    const inHand = { itp, stageId, seq: 0 };
    await recordCheck(
      subcontractor,
      inHand,
      items.map(({ id: itemId }) => ({ itemId, outcome: 'pass' })),
    );
    const id = stageCheckId(itp.id, stageId, memberId);
    const check = await subcontractor.records.get(stageCheckType, id);
    await submitCheck(
      subcontractor,
      { ...inHand, results: check?.results ?? [] },
      { signerName: 'Sample Foreman', png: await drawSignature() },
    );
  }
  await subcontractor.sync.syncNow();
}

/** Corrects the last stage of the template's first ITP, which must be signed. */
export async function seedCorrection(device: Device, scope: Scope) {
  const { records } = device;
  const by = { templateId: scope.templateId };
  const [original] = await records.list(itpType, { by });
  const { id: stageId = '', items = [] } = original?.stages.at(-1) ?? {};
  const stageOf = (itpId = '') =>
    records.get(itpStageResultType, stageResultId(itpId, stageId));
  const signed = await stageOf(original?.id);
  const reason = 'The slab was covered, and no compound was used';
  const id =
    original &&
    signed &&
    (await startCorrection(device, original, signed, reason));
  const itp = id && (await records.get(itpType, id));
  if (!itp) {
    throw new Error('There is no signed stage to correct.');
  }
  await recordResults(
    device,
    { itp, stageId },
    items.map(({ id: itemId }) => ({ itemId, outcome: 'na' })),
  );
  await signStage(
    device,
    { itp, stageId, seen: await stageOf(itp.id) },
    { signerName: 'Sample Supervisor', png: await drawSignature() },
  );
}
