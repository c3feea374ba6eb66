import { ncrType } from '@site-records/domain';
import {
  closeNcr,
  decideNcr,
  raiseNcr,
  readNcrSources,
} from '../../app/src/features/itp/application/ncrs';
import {
  readSamplesAwaited,
  readTestResult,
  signResults,
} from '../../app/src/features/itp/application/testResults';
import { photoBytes } from '../../server/src/testing/sampleJob';
import { dataUri, signatureOf } from './devices';

const photoOn = async (device, projectId) =>
  device.files.keep(projectId, 'photo', dataUri(await photoBytes()));

const findingOf = value =>
  typeof value === 'number'
    ? { reading: value, outcome: null, note: '' }
    : { reading: null, outcome: null, note: '', ...value };

async function sign(device, projectId, findings, more) {
  const report = {
    laboratory: 'Sample Testing',
    reportNumber: 'R-1',
    reportId: null,
    photoIds: [await photoOn(device, projectId)],
    ...more,
  };
  const signature = await signatureOf('Sample Supervisor');
  return signResults(device, projectId, report, findings, signature);
}

/** Signs one report. Its values go by "row/column" or by item, and are for what the device shows as awaited. */
export async function enterResults({ device, itpId, itp }, values) {
  const { projectId } = await itp();
  const awaited = await readSamplesAwaited(device.records, projectId, itpId);
  const nameOf = one =>
    one.rowId ? `${one.rowId}/${one.columnId}` : one.itemId;
  return sign(
    device,
    projectId,
    Object.entries(values).map(([name, value]) => ({
      ...awaited.find(one => one.itpId === itpId && nameOf(one) === name),
      ...findingOf(value),
    })),
  );
}

export async function correctResult({ device }, id, value) {
  const { test, standing } = await readTestResult(device.records, id);
  const [corrected] = await sign(
    device,
    test.projectId,
    [{ ...test, ...findingOf(value) }],
    { correctsIds: standing.map(one => one.id), correctionReason: 'Misread' },
  );
  return corrected;
}

/** What one person does to an NCR, always from what their device shows. */
export function ncrOn(device, id) {
  const seen = () => device.records.get(ncrType, id);
  const change = async patch =>
    device.writer.update(ncrType, await seen(), patch);
  const decide = async decision =>
    decideNcr(
      device,
      await seen(),
      decision,
      await signatureOf('Sample Approver'),
    );
  return {
    id,
    seen,
    change,
    on: other => ncrOn(other.device, id),
    approve: () => decide({ approved: true, note: '' }),
    refuse: note => decide({ approved: false, note }),
    async close() {
      const evidencePhotoIds = [
        await photoOn(device, (await seen()).projectId),
      ];
      await change({ action: 'Done as proposed', evidencePhotoIds });
      await closeNcr(
        device,
        await seen(),
        await signatureOf('Sample Supervisor'),
      );
    },
  };
}

/** On a failed item, or with none on the whole lot. */
export async function raiseNcrOn(
  { device, itpId },
  itemId,
  disposition = 'rework',
) {
  const { failed } = await readNcrSources(device.records, itpId);
  const source = failed.find(one => one.itemId === itemId);
  const id = await raiseNcr(device, {
    itpId,
    stageId: source?.stageId,
    itemId: source?.itemId,
    failsKnown: source?.failsKnown,
    description: source?.description ?? 'The wrong mix was delivered',
    cause: 'A batching fault',
    disposition,
  });
  return ncrOn(device, id);
}
