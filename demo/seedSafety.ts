import {
  blankResult,
  incidentType,
  safetyWalkType,
  starterWalk,
  swmsType,
} from '@site-records/domain';
import { readSite } from '../app/src/features/inductions/application/readInductions';
import {
  inductWorker,
  moveWorker,
} from '../app/src/features/inductions/application/workGate';
import { saveInduction } from '../app/src/features/inductions/application/writeInduction';
import { acknowledgeSwms } from '../app/src/features/swms/application/swms';
import {
  signWalk,
  startWalk,
} from '../app/src/features/walks/application/walks';
import type { Device } from '../app/src/infrastructure/di/device';
import { drawSheet } from './drawSheet';
import { drawSignature } from './pictures';

export const seedInduction = (admin: Device, projectId: string) =>
  saveInduction(
    admin,
    {
      projectId,
      contentText: [
        'Wear a hard hat, high-visibility clothing and safety boots at all times.',
        'Never move a guardrail or alter a scaffold. Ask the site manager.',
        'The first aid kit is in the site office. Report every injury and near miss the same day.',
        'If the air horn sounds, stop work and gather at the front gate.',
      ].join('\n\n'),
      questions: [
        {
          text: 'May you move a guardrail that is in your way?',
          answerYes: false,
        },
        {
          text: 'Do you gather at the front gate in an emergency?',
          answerYes: true,
        },
      ],
    },
    null,
  );

type Backdate = (hoursAgo: number) => void;

/** Three workers are inducted yesterday, one of whom forgets to sign out, and all are back today. */
async function seedWorkers(
  device: Device,
  projectId: string,
  backdate: Backdate,
) {
  const { project, induction } = (await readSite(device.records, projectId))!;
  const crews = ['Sample Concrete', 'Sample Concrete', 'Sample Plumbing'];
  for (const [index, company] of crews.entries()) {
    backdate(27 - index / 4);
    const passId = await inductWorker(device, project, induction!, {
      personName: `Sample Worker ${index + 1}`,
      company,
      phone: '',
      answer1: 'no',
      answer2: 'yes',
      signature: await drawSignature(),
    });
    if (index > 0) {
      backdate(24);
      await moveWorker(device, project, passId, 'out');
    }
    backdate(0.6 - index / 10);
    await moveWorker(device, project, passId, 'in');
  }
}

async function seedSwms(device: Device, projectId: string) {
  const activity = 'Working at heights';
  const sheet = await drawSheet(`Sample SWMS: ${activity}`);
  const pdf = `data:application/pdf;base64,${sheet.toString('base64')}`;
  const fileId = await device.files.keep(projectId, 'pdf', pdf);
  const id = await device.writer.create(swmsType, {
    projectId,
    activity,
    fileId,
  });
  const swms = (await device.records.get(swmsType, id))!;
  await acknowledgeSwms(device, swms, {
    name: 'Sample Worker 1',
    memberId: null,
  });
}

async function seedWalk(device: Device, projectId: string) {
  const id = await startWalk(device, projectId, { id: null, ...starterWalk() });
  const results = starterWalk().items.map(({ id: itemId }) => ({
    ...blankResult(itemId),
    ...(itemId === 'walkways'
      ? { outcome: 'fail' as const, note: 'Offcuts across the path to Lot 2.' }
      : { outcome: 'pass' as const }),
  }));
  await signWalk(
    device,
    (await device.records.get(safetyWalkType, id))!,
    { results, seq: 0 },
    { signerName: 'Sample Supervisor', png: await drawSignature() },
  );
}

export async function seedSafety(
  device: Device,
  projectId: string,
  backdate: Backdate,
) {
  await seedWorkers(device, projectId, backdate);
  backdate(26);
  await seedSwms(device, projectId);
  await seedWalk(device, projectId);
  await device.writer.create(incidentType, {
    projectId,
    occurredAt: device.platform.now().toISOString(),
    type: 'near_miss',
    description: 'A formwork plank slid off the stack beside the Lot 3 path.',
    people: 'Sample Worker 2',
    actions: 'Restacked and strapped the planks.',
  });
  backdate(0);
}
