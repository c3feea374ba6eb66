import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  deliveryType,
  fileType,
  itpStageResultType,
  itpTemplateType,
  itpType,
  projectType,
  stageResultId,
} from '@site-records/domain';
import fc from 'fast-check';
import { CAUGHT_UP_SETTING } from '../../app/src/infrastructure/sync/pullChanges';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { setDevices } from '../support/devices';
import { eventually } from '../support/eventually';

const site = setDevices();

const FILES = 4500;

let admin, job, files;

const putFiles = some =>
  site.server.context.ledger.write(admin.member.companyId, async entry =>
    some.forEach(file => entry.put(fileType, file)),
  );

/** A new device that calls `before` ahead of each page that it asks for, counting from 1. */
function deviceThat(before) {
  let pages = 0;
  return site.deviceOf(admin, {
    async fetch(url, init) {
      await (url.includes('/sync/pull') && before(++pages));
      return fetch(url, init);
    },
  });
}

const noSignal = () => Promise.reject(new Error('No signal'));

// An ITP, then three pages of history, then today's work on that ITP.
beforeEach(async () => {
  admin = await site.server.newCompany();
  job = await sampleJob(admin);
  files = Array.from({ length: FILES }, () => ({
    id: randomUUID(),
    companyId: admin.member.companyId,
    createdBy: admin.member.id,
    createdAt: '2025-01-01T00:00:00.000Z',
    projectId: job.projectId,
    kind: 'photo',
    size: 1,
    sha256: '0'.repeat(64),
    uploaded: false,
  }));
  await putFiles(files);
  const [itpId, stageId] = [job.itpId, 'set-out'];
  await admin.create(
    'itpStageResult',
    { itpId, stageId, results: [{ itemId: 'grid', outcome: 'pass' }] },
    stageResultId(itpId, stageId),
  );
});

test("the first page brings the projects, templates and today's work, and the rest follows when the signal returns", async () => {
  let online = false;
  const { records, sync } = await deviceThat(
    page => page > 1 && !online && noSignal(),
  );

  for (const type of [
    projectType,
    itpTemplateType,
    itpType,
    itpStageResultType,
  ]) {
    expect([type.table, await records.count(type)]).toEqual([type.table, 1]);
  }
  expect(await records.get(fileType, files.at(-1).id)).toBeDefined();
  expect(await records.get(fileType, files[0].id)).toBeUndefined();
  expect(await records.setting(CAUGHT_UP_SETTING)).toBeNull();

  online = true;
  await sync.syncNow();
  expect(await records.count(fileType)).toBe(FILES);
  expect(await records.setting(CAUGHT_UP_SETTING)).toBe(true);
});

test('one sync ends with every record as the server has it, whichever are changed between its pages', async () => {
  const byId = (a, b) => (a.id < b.id ? -1 : 1);
  const somePlaces = fc.array(fc.nat(FILES - 1), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(fc.array(somePlaces, { minLength: 4 }), async changes => {
      const { records } = await deviceThat(page =>
        putFiles(
          (changes[page - 1] ?? []).map(at => ({ ...files[at], size: page })),
        ),
      );
      expect((await records.list(fileType)).sort(byId)).toEqual(
        (await admin.all('file')).sort(byId),
      );
    }),
    { seed: 12, numRuns: 3 },
  );
});

test('work that is saved meanwhile stays on screen, and is sent before the history ends', async () => {
  let onPage = page => page > 1 && noSignal();
  const device = await deviceThat(page => onPage(page));
  const { records, writer } = device;
  const project = await records.get(projectType, job.projectId);
  const seen = [];
  onPage = async page => {
    if (page === 3) {
      await writer.update(projectType, project, { name: 'Renamed' });
      await writer.create(deliveryType, {
        projectId: project.id,
        supplier: 'Sample Concrete',
        receivedAt: new Date().toISOString(),
      });
    }
    const stored = site.server.context.ledger.read(project.companyId);
    seen.push({
      name: (await records.get(projectType, project.id)).name,
      sent: (await stored.list(deliveryType)).length,
      whole: (await records.count(fileType)) === FILES,
    });
  };
  device.sync.start();
  await eventually(async () =>
    expect(await records.setting(CAUGHT_UP_SETTING)).toBe(true),
  );

  expect(seen).toContainEqual({ name: 'Renamed', sent: 1, whole: false });
  expect(seen.filter(({ name }) => name !== 'Renamed')).toEqual([]);
  expect(await records.count(fileType)).toBe(FILES);
});

test("a screen's read of many steps finishes between two pages", async () => {
  let online = false;
  const { db, records, sync } = await deviceThat(
    page => page > 1 && !online && noSignal(),
  );
  const counts = [];
  async function read() {
    const seen = new Set();
    for (let step = 0; step < 20; step++) {
      // As on a phone, each step leaves time for other work.
      await db.write(() => sleep(20));
      seen.add(await records.count(fileType));
    }
    return seen.size;
  }
  db.onChange(changed => changed.has('file') && counts.push(read()));
  online = true;
  await sync.syncNow();

  expect(await Promise.all(counts)).toEqual([1, 1, 1]);
});

test('a subcontractor who becomes a member is not caught up until the history has come', async () => {
  const trade = await site.server.newMember(admin, 'subcontractor');
  let pagesLeft = Infinity;
  const { records, sync } = await site.deviceOf(trade, {
    fetch: (url, init) =>
      url.includes('/sync/pull') && pagesLeft-- <= 0
        ? noSignal()
        : fetch(url, init),
  });
  expect(await records.setting(CAUGHT_UP_SETTING)).toBe(true);
  const { seq } = await admin.one('member', trade.member.id);
  await admin.update('member', trade.member.id, { role: 'member' }, seq);

  pagesLeft = 1;
  await sync.syncNow();
  expect(await records.setting(CAUGHT_UP_SETTING)).toBeNull();

  pagesLeft = Infinity;
  await sync.syncNow();
  expect(await records.count(fileType)).toBe(FILES);
  expect(await records.setting(CAUGHT_UP_SETTING)).toBe(true);
});

test('a client that asks for no order gets each record once, oldest first', async () => {
  const seqs = (await admin.pull()).records.map(record => record.seq);

  expect(seqs.length).toBeGreaterThan(FILES);
  expect(seqs).toEqual([...new Set(seqs)].sort((a, b) => a - b));
});
