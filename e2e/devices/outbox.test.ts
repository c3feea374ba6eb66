import { randomUUID } from 'node:crypto';
import { defectType, projectType, skewWarning } from '@site-records/domain';
import {
  readContent,
  readQueue,
} from '../../app/src/features/sync/application/readQueue';
import {
  discardEntry,
  retryEntry,
} from '../../app/src/infrastructure/sync/settleQueueEntry';
import { readSetting } from '../../app/src/infrastructure/database/settings';
import {
  CLOCK_SKEW_SETTING,
  creating,
} from '../../app/src/infrastructure/records/recordWriter';
import { backOffMs } from '../../app/src/infrastructure/sync/lane';
import { apiClient } from '../../server/src/testing/apiClient';
import { setDevices } from '../support/devices';
import { eventually } from '../support/eventually';
import { signalSwitch } from '../support/signal';

const HOUR_MS = 60 * 60_000;

const site = setDevices();

let admin, projectId, device, signal, clockAhead, inFront, reconnect;
beforeEach(async () => {
  admin = await site.server.newCompany();
  projectId = await admin.create('project', { name: 'Hall' });
  [signal, clockAhead, inFront] = [signalSwitch(), 0, true];
  device = await site.deviceOf(await site.server.newMember(admin, 'admin'), {
    fetch: signal.fetch,
    now: () => new Date(Date.now() + clockAhead),
    isInFront: () => inFront,
    watchConnection(onChange) {
      reconnect = onChange;
      return () => {};
    },
  });
});

const raise = (title = 'Cracked tile', within = projectId) =>
  device.writer.create(defectType, { projectId: within, title });

async function queueAfterSync() {
  await device.sync.syncNow();
  return readQueue(device.records);
}

const setRole = role =>
  admin.update('member', device.account.memberId, { role });

test.each([
  [
    'a login page that answers 200',
    () => new Response('<html>Wi-Fi login</html>'),
  ],
  ['JSON from something else', () => Response.json({ ok: true })],
  [
    'a reply that names another item',
    () => Response.json({ results: [{ id: randomUUID(), status: 200 }] }),
  ],
  ["a proxy's own 403", () => new Response('Forbidden', { status: 403 })],
  [
    'a 500',
    () =>
      Response.json(
        { code: 'server_fault', message: 'Try again.' },
        { status: 500 },
      ),
  ],
])('%s acknowledges nothing', async (_what, reply) => {
  signal.instead = url => url.includes('/sync/push') && reply();
  await raise();
  expect(await queueAfterSync()).toMatchObject([
    { attempts: 1, needsAttention: false },
  ]);

  signal.instead = () => {};
  expect(await queueAfterSync()).toEqual([]);
  expect(await admin.all('defect')).toHaveLength(1);
});

test('with no signal each try is counted with its error, and the queue then drains unaided', async () => {
  signal.on = false;
  await raise();
  await device.sync.syncNow();
  expect(await queueAfterSync()).toMatchObject([
    { attempts: 2, lastError: expect.stringContaining('could not be reached') },
  ]);
  expect(device.sync.contact).toBe('offline');

  device.sync.start();
  await device.sync.syncNow();
  // The system has yet to say that the signal is back.
  signal.on = true;
  await eventually(async () =>
    expect(await admin.all('defect')).toHaveLength(1),
  );
});

test('waits double from a second to a minute, each with jitter', () => {
  for (const [failures, most] of [
    [0, 1000],
    [3, 8000],
    [5000, 60_000],
  ]) {
    const waits = Array.from({ length: 50 }, () => backOffMs(failures));
    expect(waits.filter(ms => ms < most / 2 || ms > most)).toEqual([]);
    expect(new Set(waits).size).toBeGreaterThan(1);
  }
});

test("others' changes arrive unasked while the app is open, and on a change of connection when it is not", async () => {
  const arrives = id =>
    eventually(async () =>
      expect(await device.records.get(projectType, id)).toBeDefined(),
    );
  device.sync.start();
  await device.sync.syncNow();
  await arrives(await admin.create('project', { name: 'School' }));

  inFront = false;
  await device.sync.syncNow();
  const id = await admin.create('project', { name: 'Clinic' });
  reconnect();
  await arrives(id);
});

test('week-old offline work reaches a device that has synced since', async () => {
  clockAhead = -7 * 24 * HOUR_MS;
  const id = await raise();
  clockAhead = 0;
  const other = await site.deviceOf(admin);
  await device.sync.syncNow();
  await other.sync.syncNow();
  expect(await other.records.get(defectType, id)).toBeDefined();
});

test('a queue longer than one push is sent in parts', async () => {
  await device.writer.commit(
    Array.from({ length: 1001 }, (_, i) =>
      creating(defectType, { projectId, title: `Tile ${i}` }),
    ),
  );
  expect(await queueAfterSync()).toEqual([]);
  expect(await admin.all('defect')).toHaveLength(1001);
});

test('queued work outlives the token', async () => {
  await raise();
  await apiClient(site.server.url, device.account).post('/auth/sign-out');
  expect(await queueAfterSync()).toMatchObject([{ needsAttention: false }]);
  expect(device.sync.contact).toBe('signedOut');
  await site.signInAgain(device);
  expect(await admin.all('defect')).toHaveLength(1);
});

test('a wrong clock is measured, warned of, and kept with the change even if it is put right first', async () => {
  const warning = async () =>
    skewWarning(await readSetting(device.db.sql, CLOCK_SKEW_SETTING));
  clockAhead = 4 * 60_000;
  await device.sync.syncNow();
  expect(await warning()).toBeNull();
  clockAhead = 3 * HOUR_MS;
  await device.sync.syncNow();
  expect(await warning()).toContain('3 hours fast');

  const id = await raise();
  clockAhead = 0;
  await device.sync.syncNow();
  expect(await warning()).toBeNull();
  const [logged] = await site.server.context.db
    .selectFrom('changes')
    .selectAll()
    .where('recordId', '=', id)
    .execute();
  expect(logged).toMatchObject({
    memberId: device.account.memberId,
    device: 'Headless device',
  });
  expect(logged.clockSkewMs / HOUR_MS).toBeCloseTo(3, 1);
  expect(
    (Date.parse(logged.deviceTime) - Date.parse(logged.receivedAt)) / HOUR_MS,
  ).toBeCloseTo(3, 1);
});

describe('a refused item', () => {
  let refused, schoolId, told;
  beforeEach(async () => {
    told = jest.fn();
    device.notifier.register(told);
    schoolId = await device.writer.create(projectType, { name: 'School' });
    await raise('Loose rail', schoolId);
    await raise();
    await setRole('member');
    [refused] = await queueAfterSync();
  });

  test('is told of, stays with its content, and holds only what depends on it, which needs attention after an hour', async () => {
    expect(told.mock.calls).toEqual([
      [expect.stringMatching(/^Not sent.*Your role cannot/)],
    ]);
    expect(await admin.all('defect')).toMatchObject([
      { title: 'Cracked tile' },
    ]);
    device = await site.restart(device);
    expect(await queueAfterSync()).toMatchObject([
      {
        title: 'New project: School',
        needsAttention: true,
        attempts: 1,
        lastError: expect.stringContaining('Your role cannot'),
      },
      {
        title: 'New defect: Loose rail',
        needsAttention: false,
        lastError: expect.stringContaining('Waiting for the project'),
      },
    ]);
    expect((await readContent(device.records, refused.id)).lines).toEqual([
      'Project name: School',
    ]);
    clockAhead = HOUR_MS;
    expect((await queueAfterSync())[1].needsAttention).toBe(true);
  });

  test('goes through when it is retried, with all that waited for it', async () => {
    await setRole('admin');
    await retryEntry(device, refused.id);
    expect(await readQueue(device.records)).toEqual([]);
    expect(await admin.all('defect')).toHaveLength(2);
  });

  test('is gone once it is discarded, and nothing else is', async () => {
    await discardEntry(device, refused.id);
    expect(await queueAfterSync()).toMatchObject([
      { title: 'New defect: Loose rail' },
    ]);
    expect(await device.records.get(projectType, schoolId)).toBeUndefined();
  });
});
