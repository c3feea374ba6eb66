import {
  itpStageResultType,
  itpType,
  stageResultId,
  type Stage,
} from '@site-records/domain';
import {
  recordResults,
  signStage,
  startItp,
} from '../app/src/features/itp/application/runItp';
import {
  blankItem,
  blankStage,
  saveTemplate,
} from '../app/src/features/templates/application/saveTemplate';
import type { Device } from '../app/src/infrastructure/di/device';
import { drawSignature, drawSitePhoto } from './pictures';

const stage = (title: string, items: string[], holdPoint = false): Stage => ({
  ...blankStage(),
  title,
  holdPoint,
  items: items.map(text => ({ ...blankItem(), text })),
});

export const seedTemplate = (admin: Device) =>
  saveTemplate(admin, {
    name: 'Slab on ground',
    stages: [
      stage('Set-out', [
        'Grid lines match the survey',
        'Formwork levels checked',
      ]),
      stage(
        'Pre-pour',
        [
          'Vapour barrier lapped and taped',
          'Cover to top steel',
          'Penetrations sleeved',
          'Termite collars fitted',
        ],
        true,
      ),
      stage('Pour', [
        'Dockets match the specified mix',
        'Test cylinders taken',
      ]),
      stage('Curing', ['Curing compound applied']),
    ],
  });

/** Starts an ITP on a lot, and passes and signs its first `signed` stages. */
export async function seedLot(
  device: Device,
  start: Parameters<typeof startItp>[1],
  signed: number,
): Promise<void> {
  const itp = await device.records.get(itpType, await startItp(device, start));
  if (!itp) {
    throw new Error('The ITP was not saved.');
  }
  for (const [index, { id: stageId, items }] of itp.stages
    .slice(0, signed)
    .entries()) {
    const photoId = await device.files.keep(
      itp.projectId,
      'photo',
      await drawSitePhoto(8 + index * 11),
    );
    await recordResults(
      device,
      { itp, stageId },
      items.map((item, at) => ({
        itemId: item.id,
        outcome: 'pass',
        photoIds: at === 0 ? [photoId] : [],
      })),
    );
    const seen = await device.records.get(
      itpStageResultType,
      stageResultId(itp.id, stageId),
    );
    await signStage(
      device,
      { itp, stageId, seen },
      { signerName: 'Sample Supervisor', png: await drawSignature() },
    );
  }
}
