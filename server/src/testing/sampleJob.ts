import { randomUUID } from 'node:crypto';
import { stageResultId } from '@site-records/domain';
import sharp from 'sharp';
import { SLAB_STAGES } from '../../../domain/src/testing/sampleRecords';

const drawn = (width, height, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );

export const photoBytes = (colour = 'slategray') =>
  drawn(800, 600, `<rect width="800" height="600" fill="${colour}"/>`)
    .jpeg()
    .toBuffer();

export const signatureBytes = (
  path = 'M20 90C80 0 90 130 150 60S230 100 380 50',
) =>
  drawn(
    400,
    140,
    `<path d="${path}" fill="none" stroke="black" stroke-width="3"/>`,
  )
    .png()
    .toBuffer();

/** A project, a template and one ITP on it, made by `admin`. */
export async function sampleJob(admin, stages = SLAB_STAGES) {
  const projectId = await admin.create('project', {
    name: 'Harbour Townhouses',
    siteAddress: '12 Example St, Newcastle',
    timeZone: 'Australia/Sydney',
  });
  const templateId = await admin.create('itpTemplate', {
    name: 'Slab on ground',
    stages,
  });
  const itpId = await admin.create('itp', {
    projectId,
    templateId,
    location: 'Lot 4',
  });

  const stageItem = (stageId, payload, baseSeq) => ({
    op: 'update',
    table: 'itpStageResult',
    recordId: stageResultId(itpId, stageId),
    payload: { itpId, stageId, ...payload },
    baseSeq,
  });

  /** The item that signs a stage with every item passed, unless `more` says otherwise. */
  const signItem = (stageId, more = {}, baseSeq) =>
    stageItem(
      stageId,
      {
        locked: true,
        signerName: 'Sample Supervisor',
        signedAt: '2027-01-06T07:42:00+11:00',
        signatureImageId: randomUUID(),
        results: stages
          .find(stage => stage.id === stageId)
          .items.map(item => ({ itemId: item.id, outcome: 'pass' })),
        ...more,
      },
      baseSeq,
    );

  return { projectId, templateId, itpId, stageItem, signItem };
}
