import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { creationOf } from '../../server/src/testing/furnishedJob';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { eventually } from '../support/eventually';
import { serve } from '../support/serve';

const KILLS = 32;

test(`over ${KILLS} kills under writes, nothing acknowledged is lost or doubled`, async () => {
  const server = await serve();
  const admin = await server.api('admin@example.com');
  const job = await sampleJob(admin);
  const acknowledged = { deliveries: [], notes: [], files: new Map() };
  const followed = new Set();
  let [writing, cutOff, cursor] = [true, 0, ''];

  /** Sends the same again until it is answered, as a device does. What is answered is never sent again. */
  async function untilAnswered(send) {
    for (let tries = 0; ; tries++) {
      try {
        return await send();
      } catch (error) {
        if (tries > 3000) {
          throw error;
        }
        cutOff += Number(tries === 0);
        await sleep(20);
      }
    }
  }

  async function pushSome() {
    const deliveries = Array.from({ length: 10 }, () =>
      creationOf('delivery', job),
    );
    const [day, text] = [creationOf('diaryDay', job), randomUUID()];
    const note = { ...day, payload: { ...day.payload, notes: text } };
    const items = [...deliveries, note].map(item => ({
      ...item,
      id: randomUUID(),
    }));
    const results = await untilAnswered(() => admin.push(...items));
    expect(results).toEqual(items.map(({ id }) => ({ id, status: 200 })));
    acknowledged.deliveries.push(...deliveries.map(item => item.recordId));
    acknowledged.notes.push(text);
  }

  async function uploadOne() {
    const id = randomUUID();
    const bytes = Buffer.concat([
      Buffer.from('%PDF-1.7\n'),
      randomBytes(200_000),
      Buffer.from('%%EOF'),
    ]);
    const { status } = await untilAnswered(() =>
      admin.upload(job.projectId, 'pdf', bytes, id),
    );
    expect(status).toBe(200);
    acknowledged.files.set(id, bytes);
  }

  async function follow() {
    const pulled = await untilAnswered(() => admin.pull(cursor));
    pulled.records.forEach(({ id }) => followed.add(id));
    ({ cursor } = pulled);
  }

  const workers = Promise.allSettled(
    [pushSome, pushSome, uploadOne, uploadOne, follow].map(async work => {
      while (writing) {
        await work();
      }
    }),
  );
  try {
    for (let kill = 0; kill < KILLS; kill++) {
      const [notes, files] = [
        acknowledged.notes.length,
        acknowledged.files.size,
      ];
      await eventually(() => {
        expect(acknowledged.notes.length).toBeGreaterThan(notes);
        expect(acknowledged.files.size).toBeGreaterThan(files);
      }, 60_000);
      await sleep((kill * 37) % 150);
      await server.halt('SIGKILL');
      await server.resume();
    }
    writing = false;
    expect((await workers).filter(one => one.reason)).toEqual([]);
    expect(cutOff).toBeGreaterThanOrEqual(KILLS);
    await server.halt('SIGKILL');
    await server.resume();

    const deliveries = (await admin.all('delivery')).map(({ id }) => id);
    expect(deliveries.sort()).toEqual(acknowledged.deliveries.sort());
    const [{ notes }] = await admin.all('diaryDay');
    expect(notes.map(({ text }) => text).sort()).toEqual(
      acknowledged.notes.sort(),
    );
    for (const [id, bytes] of acknowledged.files) {
      expect((await admin.download(id)).equals(bytes)).toBe(true);
    }
    await follow();
    expect(deliveries.filter(id => !followed.has(id))).toEqual([]);

    await server.halt();
    const stored = readdirSync(
      join(server.dataDir, 'files', admin.member.companyId),
    );
    expect(stored.sort()).toEqual([...acknowledged.files.keys()].sort());
    const db = new Sqlite(join(server.dataDir, 'records.sqlite'));
    expect(db.pragma('integrity_check', { simple: true })).toBe('ok');
    db.close();
  } finally {
    writing = false;
    await workers;
    await server.stop();
  }
}, 600_000);
