import {
  blankItem,
  blankPlan,
  blankStage,
  itpStageResultType,
  itpType,
  stageResultId,
  type ChecklistItem,
  type Stage,
} from '@site-records/domain';
import {
  recordResults,
  signStage,
  startItp,
} from '../app/src/features/itp/application/runItp';
import { saveTemplate } from '../app/src/features/templates/application/saveTemplate';
import type { Device } from '../app/src/infrastructure/di/device';
import { drawSignature, drawSitePhoto } from './pictures';

const stage = (
  title: string,
  items: (string | Partial<ChecklistItem>)[],
  more: Partial<Stage> = {},
): Stage => ({
  ...blankStage(),
  title,
  items: items.map(item => ({
    ...blankItem(),
    ...(typeof item === 'string' ? { text: item } : item),
  })),
  ...more,
});

export const seedTemplate = (admin: Device) =>
  saveTemplate(admin, {
    ...blankPlan(),
    name: 'Slab on ground',
    stages: [
      stage('Set-out', [
        'Grid lines match the survey',
        'Formwork levels checked',
      ]),
      stage(
        'Pre-pour',
        [
          {
            text: 'Vapour barrier lapped and taped',
            criteria: 'No tears; laps as drawn',
            reference: 'S-101',
          },
          {
            text: 'Cover to top steel',
            measurement: { unit: 'mm', min: 30, max: 40 },
          },
          'Penetrations sleeved',
          'Termite collars fitted',
        ],
        { holdPoint: true },
      ),
      stage(
        'Pour',
        ['Dockets match the specified mix', 'Test cylinders taken'],
        { witnessPoint: true },
      ),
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
        reading: item.measurement?.max ?? null,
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
