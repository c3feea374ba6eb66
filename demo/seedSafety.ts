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
import type { SiteClock } from './siteClock';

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

const CREWS = { 'Sample Concrete': 4, 'Sample Steel': 2, 'Sample Plumbing': 2 };

/** Eight workers are inducted two days ago, and are back each morning since. Yesterday one forgot to sign out. */
async function seedWorkers(
  device: Device,
  projectId: string,
  clock: SiteClock,
) {
  const { project, induction } = (await readSite(device.records, projectId))!;
  const signature = await drawSignature();
  const passIds: string[] = [];
  clock.set(2, '06:35');
  for (const [company, people] of Object.entries(CREWS)) {
    for (let n = 0; n < people; n++) {
      const passId = await inductWorker(device, project, induction!, {
        personName: `Sample Worker ${passIds.length + 1}`,
        company,
        phone: '',
        answer1: 'no',
        answer2: 'yes',
        signature,
      });
      passIds.push(passId);
    }
  }
  for (const [daysAgo, time, way, who] of [
    [2, '15:05', 'out', passIds],
    [1, '06:40', 'in', passIds],
    [1, '14:40', 'out', passIds.slice(1)],
    [0, '06:31', 'in', passIds],
  ] as const) {
    clock.set(daysAgo, time);
    for (const passId of who) {
      await moveWorker(device, project, passId, way);
    }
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
  clock: SiteClock,
) {
  await seedWorkers(device, projectId, clock);
  clock.set(2, '07:05');
  await seedSwms(device, projectId);
  clock.set(1, '07:25');
  await seedWalk(device, projectId);
  await device.writer.create(incidentType, {
    projectId,
    occurredAt: clock.set(1, '10:20'),
    type: 'near_miss',
    description: 'A formwork plank slid off the stack beside the Lot 3 path.',
    people: 'Sample Worker 2',
    actions: 'Restacked and strapped the planks.',
  });
}
