import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays, DEMO, memberType, siteDate } from '@site-records/domain';
import { nodePlatform, signInHeadless } from '../app/headless';
import {
  createProject,
  deviceTimeZone,
} from '../app/src/features/projects/application/createProject';
import { seedDiary } from './seedDiary';
import { seedLot, seedTemplate } from './seedItps';
import { seedRecords } from './seedRecords';
import { seedInduction, seedSafety } from './seedSafety';

const HOUR_MS = 60 * 60_000;

/** Fills a demo server as its people would: on devices of their own, through the app's use cases. */
export async function seedDemo(serverUrl: string): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'site-records-seed-'));
  let hoursAgo = 0;
  const now = () => new Date(Date.now() - hoursAgo * HOUR_MS);
  const signIn = (email: string) =>
    signInHeadless(
      nodePlatform(folder, { now, deviceLabel: () => 'Demo device' }),
      {
        serverUrl,
        email,
        readCode: () => DEMO.code,
        company: { name: 'Sample Builders', displayName: 'Sample Admin' },
      },
    );

  const admin = await signIn(DEMO.admin);
  const timeZone = deviceTimeZone();
  const today = siteDate(now().toISOString(), timeZone);
  const projectId = await createProject(admin, {
    name: 'Harbour Townhouses',
    siteAddress: '12 Example St, Newcastle',
    startDate: addDays(today, -30),
    timeZone,
  });
  const templateId = await seedTemplate(admin);
  await admin.writer.create(memberType, {
    email: DEMO.supervisor,
    displayName: 'Sample Supervisor',
    role: 'member',
  });
  await admin.writer.create(memberType, {
    email: DEMO.subcontractor,
    displayName: 'Sample Subcontractor',
    role: 'subcontractor',
    projectIds: [projectId],
  });
  await seedRecords(admin, { projectId, timeZone });
  await seedInduction(admin, projectId);
  await admin.sync.syncNow();

  const supervisor = await signIn(DEMO.supervisor);
  const lots = [
    { location: 'Lot 1', signed: 4, hours: 49 },
    { location: 'Lot 2', signed: 3, hours: 25 },
    { location: 'Lot 3', signed: 2, hours: 2 },
    { location: 'Lot 4', signed: 1, hours: 0.5 },
  ];
  for (const { location, signed, hours } of lots) {
    hoursAgo = hours;
    await seedLot(supervisor, { projectId, templateId, location }, signed);
  }
  hoursAgo = 0;
  const backdate = (hours: number) => {
    hoursAgo = hours;
  };
  await seedSafety(supervisor, projectId, backdate);
  await seedDiary(supervisor, { projectId, timeZone }, backdate);
  await supervisor.sync.syncNow();

  await Promise.all([admin.close(), supervisor.close()]);
  await rm(folder, { recursive: true });
}
