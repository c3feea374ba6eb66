import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEMO, memberType, projectType } from '@site-records/domain';
import { nodePlatform, signInHeadless } from '../app/headless';
import { createProject } from '../app/src/features/projects/application/createProject';
import { seedClaim, seedContract } from './seedClaim';
import { seedChecks, seedCorrection } from './seedChecks';
import { seedDiary } from './seedDiary';
import { seedLot, seedTemplate } from './seedItps';
import { seedLocations } from './seedLocations';
import { seedRecords } from './seedRecords';
import { seedReleases } from './seedReleases';
import { seedPourTemplate, seedResults } from './seedResults';
import { seedInduction, seedSafety } from './seedSafety';
import { siteClock } from './siteClock';

/** Fills a demo server as its people would: on devices of their own, through the app's use cases. */
export async function seedDemo(serverUrl: string): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'site-records-seed-'));
  const clock = siteClock();
  const { now, timeZone } = clock;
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
  clock.set(30, '09:00');
  const projectId = await createProject(admin, {
    name: 'Harbour Townhouses',
    siteAddress: '12 Example St, Newcastle',
    startDate: clock.day(30),
    timeZone,
  });
  await admin.writer.update(
    projectType,
    { id: projectId, seq: 0 },
    { client: 'Sample Housing', contractNumber: 'C-204' },
  );
  const templateId = await seedTemplate(admin);
  const pours = { projectId, templateId: await seedPourTemplate(admin) };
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
  await seedContract(admin, projectId);
  await seedInduction(admin, projectId);
  await seedRecords(admin, projectId, clock);
  clock.release();
  await admin.sync.syncNow();

  const supervisor = await signIn(DEMO.supervisor);
  await seedResults({ admin, supervisor }, pours, clock);
  const lots = [
    { location: 'Lot 1', signed: 4, daysAgo: 2, time: '10:40' },
    { location: 'Lot 2', signed: 3, daysAgo: 1, time: '08:15' },
    { location: 'Lot 3', signed: 2, daysAgo: 0, time: '07:40' },
    { location: 'Lot 4', signed: 1, daysAgo: 0, time: '09:35' },
  ];
  for (const { location, signed, daysAgo, time } of lots) {
    clock.set(daysAgo, time);
    await seedLot(supervisor, { projectId, templateId, location }, signed);
  }
  await seedCorrection(supervisor, { projectId, templateId });
  await seedLocations(supervisor, projectId);
  await seedSafety(supervisor, projectId, clock);
  await seedClaim(supervisor, projectId, clock);
  await seedDiary(supervisor, projectId, clock);
  clock.release();
  await supervisor.sync.syncNow();
  await seedReleases(admin, projectId, timeZone);

  const subcontractor = await signIn(DEMO.subcontractor);
  await seedChecks(supervisor, subcontractor, { projectId, templateId });

  await Promise.all([admin, supervisor, subcontractor].map(one => one.close()));
  await rm(folder, { recursive: true });
}
