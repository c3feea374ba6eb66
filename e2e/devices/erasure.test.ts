import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  defectType,
  deliveryType,
  itpType,
  newId,
  projectType,
  restorationType,
} from '@site-records/domain';
import Sqlite from 'better-sqlite3';
import { recordResults } from '../../app/src/features/itp/application/runItp';
import {
  deleteProject,
  setProjectStatus,
} from '../../app/src/features/projects/application/manageProject';
import { outboxItems } from '../../app/src/infrastructure/database/schema';
import { countUnsent } from '../../app/src/infrastructure/sync/outbox';
import { eraseDueProjects } from '../../server/src/storage/eraseProjects';
import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { signAndSeal } from '../support/archives';
import { dataUri, setDevices } from '../support/devices';

const site = setDevices();
const receivedAt = '2027-01-06T00:00:00Z';

let admin, projectId, templateId, itpId, signItem, photo;

beforeEach(async () => {
  admin = await site.server.newCompany();
  ({ projectId, templateId, itpId, signItem } = await sampleJob(admin));
  photo = await photoBytes();
});

const daysPass = days =>
  eraseDueProjects(
    site.server.context,
    new Date(Date.now() + days * 24 * 3_600_000).toISOString(),
  );

const remove = () => admin.update('project', projectId, { status: 'deleted' });

/** Every row of every table on the server, as text. */
async function wholeDatabase() {
  const { db } = site.server.context;
  const rows = [];
  for (const { name } of await db.introspection.getTables()) {
    rows.push(await db.selectFrom(name).selectAll().execute());
  }
  return JSON.stringify(rows);
}

test('only an admin who types the name deletes, and nobody can erase early', async () => {
  const member = await site.server.newMember(admin, 'member');
  const asking = (who, payload) => who.update('project', projectId, payload);
  expect((await asking(member, { status: 'deleted' })).status).toBe(403);
  expect((await asking(admin, { status: 'erased' })).status).toBe(422);

  const device = await site.deviceOf(admin, {
    now: () => new Date('2020-01-01'),
  });
  const project = await device.records.get(projectType, projectId);
  await expect(deleteProject(device, project, 'Harbour')).rejects.toThrow(
    'type its name',
  );
  await deleteProject(device, project, ' harbour  townhouses ');
  await device.sync.syncNow();

  await daysPass(29.9);
  expect(await admin.one('project', projectId)).toMatchObject({
    status: 'deleted',
    deletedBy: admin.member.id,
  });
});

test("a project's history is erased with it", async () => {
  const id = await admin.create('delivery', {
    projectId,
    supplier: 'Old Steel',
    receivedAt,
  });
  await admin.update('delivery', id, { supplier: 'New Steel' });
  await admin.update('project', projectId, { name: 'Wharf Flats' });
  await remove();
  await daysPass(31);
  expect(await wholeDatabase()).not.toMatch(/Old Steel|Harbour Townhouses/);
});

test('a restored project has the work that synced while it was deleted, and is never erased', async () => {
  const device = await site.deviceOf(admin);
  const supplier = 'Late Concrete';
  await device.writer.create(deliveryType, { projectId, supplier, receivedAt });
  await remove();
  await device.sync.syncNow();

  const project = await device.records.get(projectType, projectId);
  await setProjectStatus(device, project, 'active');
  await device.sync.syncNow();
  await daysPass(400);

  expect(await admin.all('delivery')).toMatchObject([{ supplier }]);
  expect(await admin.all('project')).toMatchObject([
    { status: 'active', deletedAt: null },
  ]);
});

test('text that a running backup keeps in the log is gone after the next sweep', async () => {
  const file = join(site.server.dataDir, 'records.sqlite');
  await admin.create('defect', { projectId, title: 'Doomed crack' });
  await remove();
  const backup = new Sqlite(file, { readonly: true });
  backup.exec('begin; select count(*) from records');
  await daysPass(30.1);
  backup.close();
  expect(readFileSync(`${file}-wal`).includes('Doomed')).toBe(true);

  await daysPass(30.2);
  for (const name of [file, `${file}-wal`]) {
    expect(readFileSync(name).includes('Doomed')).toBe(false);
  }
});

test('after 30 days its records, their log and its files are gone, from devices too, and nothing else is', async () => {
  const sub = await site.server.newMember(admin, 'subcontractor');
  const keptId = await admin.create('project', {
    name: 'Old Hall',
    status: 'archived',
  });
  const fileIds = [];
  for (const [id, title] of [
    [projectId, 'Doomed crack'],
    [keptId, 'Kept crack'],
  ]) {
    fileIds.push((await admin.upload(id, 'photo', photo)).id);
    await admin.create('defect', {
      projectId: id,
      title,
      photoIds: fileIds.slice(-1),
      assigneeMemberId: sub.member.id,
    });
  }
  const pdfId = await signAndSeal(admin, { projectId, signItem }, 'set-out');
  const devices = [await site.deviceOf(admin), await site.deviceOf(sub)];
  for (const device of devices) {
    await device.files.open(fileIds[0]);
  }

  await remove();
  await daysPass(30.1);

  expect(await wholeDatabase()).not.toMatch(/Doomed|Harbour|Lot 4|Example St/);
  for (const name of ['records.sqlite', 'records.sqlite-wal']) {
    const bytes = readFileSync(join(site.server.dataDir, name));
    expect(bytes.includes('Doomed')).toBe(false);
  }
  const { companyId } = admin.member;
  const { blobs } = site.server.context;
  expect(await blobs.has({ companyId, id: fileIds[0] })).toBe(false);
  expect(await blobs.has({ companyId, id: pdfId })).toBe(false);
  expect(await admin.download(fileIds[1])).toEqual(photo);
  expect(await admin.all('itpTemplate')).toHaveLength(1);
  for (const device of devices) {
    await device.sync.syncNow();
    expect(await device.records.list(defectType)).toMatchObject([
      { title: 'Kept crack' },
    ]);
    expect(await device.storage.uriOf(`${fileIds[0]}.jpg`)).toBeNull();
  }
});

test('work for an erased project is refused, and stays on the device with its photo', async () => {
  const device = await site.deviceOf(admin);
  const { writer, records, files } = device;
  const docketPhotoId = await files.keep(projectId, 'photo', dataUri(photo));
  const supplier = 'Late Concrete';
  const delivery = { projectId, supplier, receivedAt, docketPhotoId };
  await writer.create(deliveryType, delivery);
  const lot = { projectId, templateId, location: 'Lot 5' };
  for (const id of [itpId, await writer.create(itpType, lot)]) {
    const stage = { itp: await records.get(itpType, id), stageId: 'set-out' };
    await recordResults(device, stage, [{ itemId: 'grid', outcome: 'pass' }]);
  }
  const hallId = await writer.create(projectType, { name: 'Hall' });

  await remove();
  await daysPass(31);
  await device.sync.syncNow();

  expect(await countUnsent(records)).toMatchObject({ pending: 0, failed: 5 });
  const items = await device.db.sql.select().from(outboxItems);
  expect(items[0]).toMatchObject({
    state: 'failed',
    payload: expect.stringContaining(supplier),
    lastError: expect.stringContaining('erased'),
  });
  expect(await files.open(docketPhotoId)).toMatch(/^file:/);
  expect(await wholeDatabase()).not.toMatch(/Late Concrete|Lot 5/);
  expect(await admin.all('file')).toEqual([]);
  expect(await admin.one('project', hallId)).toBeDefined();
  expect(
    await admin.update('project', projectId, { status: 'active' }),
  ).toMatchObject({ status: 403, code: 'project_erased' });
});

test("one member's refused work never blocks another's", async () => {
  const liveId = await admin.create('project', { name: 'Hall' });
  const other = await site.server.newMember(admin, 'member');
  await remove();
  await daysPass(31);

  expect(
    await other.update('defect', liveId, { projectId, title: 'Crack' }),
  ).toMatchObject({ code: 'project_erased' });
  await admin.create('defect', { projectId: liveId, title: 'Kept crack' });
  expect(await admin.all('defect')).toMatchObject([{ title: 'Kept crack' }]);
});

test('nothing is erased for 30 days after the server is restored from a backup', async () => {
  await remove();
  const { companyId, id: createdBy } = admin.member;
  const createdAt = new Date(Date.now() + 40 * 24 * 3_600_000).toISOString();
  const restore = {
    id: newId(),
    companyId,
    createdBy,
    createdAt,
    backupAt: createdAt,
  };
  await site.server.context.ledger.write(companyId, async entry =>
    entry.put(restorationType, {
      ...restore,
      sealsKept: {},
      status: 'confirmed',
    }),
  );
  await daysPass(69);
  expect((await admin.one('project', projectId)).status).toBe('deleted');
  await daysPass(71);
  expect((await admin.one('project', projectId)).status).toBe('erased');
});
