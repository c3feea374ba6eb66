import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { MEGABYTE } from '@site-records/domain';
import sharp from 'sharp';
import { apiClient } from '../../server/src/testing/apiClient';
import { creationOf } from '../../server/src/testing/furnishedJob';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { serve } from '../support/serve';

const HEAP_MEGABYTES = 192;

/** Buffers and pictures lie outside the heap, so the process's peak is checked too. */
const PROCESS_MEGABYTES = 512;

let server, admin, job;
beforeAll(async () => {
  server = await serve('serve', {
    NODE_OPTIONS: `--max-old-space-size=${HEAP_MEGABYTES}`,
  });
  admin = await server.api('admin@example.com');
  job = await sampleJob(admin, stages(1, 11));
});
afterEach(async () => {
  expect((await admin.get('/health')).status).toBe(200);
  const [, peakKb] = /VmHWM:\s+(\d+)/.exec(
    readFileSync(`/proc/${server.pid()}/status`, 'utf8'),
  );
  expect(peakKb / 1024).toBeLessThan(PROCESS_MEGABYTES);
});
afterAll(() => server.stop());

const times = (length, make) => Array.from({ length }, (_, i) => make(i));

const stages = (count, items) =>
  times(count, stage => ({
    id: `s${stage}`,
    title: 'Pour',
    items: times(items, item => ({ id: `${item}`, text: 'Formwork is clean' })),
  }));

function creating(table, more) {
  const item = creationOf(table, job);
  return { ...item, payload: { ...item.payload, ...more } };
}

const photos = (...counts) =>
  job.stageItem('s0', {
    results: counts.map((count, item) => ({
      itemId: `${item}`,
      photoIds: times(count, () => randomUUID()),
    })),
  });

const pushHeaders = () => ({
  authorization: `Bearer ${admin.token}`,
  'content-type': 'application/json',
});

async function pushBytes(body, headers) {
  const reply = await fetch(`${server.url}/sync/push`, {
    method: 'POST',
    headers: { ...pushHeaders(), ...headers },
    body,
  });
  return { status: reply.status, ...(await reply.json()) };
}

const pushZipped = json =>
  pushBytes(gzipSync(json), { 'content-encoding': 'gzip' });

test.each([
  [
    'text',
    4000,
    n => creating('delivery', { items: '🏗'.repeat(n) }),
    /4,000 characters/,
  ],
  [
    'workforce',
    999,
    n => creating('diaryDay', { workforce: n }),
    /Workforce.*999/,
  ],
  [
    'stages',
    100,
    n => creating('itpTemplate', { stages: stages(n, 500) }),
    /Stages.*100/,
  ],
  [
    'items',
    500,
    n => creating('itpTemplate', { stages: stages(1, n) }),
    /Items.*500/,
  ],
  ['photos on an item', 50, n => photos(n), /Photos.*50/],
  [
    'photos on a stage',
    500,
    n => photos(0, ...Array(9).fill(50), n - 500),
    /500 on a stage/,
  ],
])(
  '%s: %i is taken, and one more is refused',
  async (_what, limit, item, message) => {
    expect(await admin.push(item(limit + 1))).toMatchObject([
      { status: 422, message: expect.stringMatching(message) },
    ]);
    expect(await admin.push(item(limit))).toMatchObject([{ status: 200 }]);
  },
);

test('a push takes 1,000 items, and no more', async () => {
  const items = times(1001, () => ({
    id: randomUUID(),
    ...creating('delivery', { items: '€,{"'.repeat(1000) }),
  }));
  expect(await admin.post('/sync/push', { items })).toEqual({
    status: 422,
    body: { code: 'invalid', message: expect.stringContaining('1000 items') },
  });
  const results = await admin.push(...items.slice(1));
  expect(results.filter(({ status }) => status === 200)).toHaveLength(1000);
});

test('a push over 16 MB is refused, however far it would unzip', async () => {
  const refusal = {
    status: 413,
    code: 'too_large',
    message: 'This request is limited to 16 MB.',
  };
  const spaces = Buffer.alloc(16 * MEGABYTE + 1, ' ');
  expect(await pushZipped(spaces)).toEqual(refusal);
  const twoGigabytes = Buffer.concat(Array(128).fill(gzipSync(spaces)));
  expect(await pushBytes(twoGigabytes, { 'content-encoding': 'gzip' })).toEqual(
    refusal,
  );

  // It answers on the stated length alone and hangs up, which would break off a body on its way.
  const asking = request(`${server.url}/sync/push`, {
    method: 'POST',
    headers: { ...pushHeaders(), 'content-length': spaces.length },
  });
  asking.flushHeaders();
  const [reply] = await once(asking, 'response');
  expect({ status: reply.statusCode, ...(await readJson(reply)) }).toEqual(
    refusal,
  );
  asking.destroy();
});

test.each(['{}', '[]', '0'])(
  'a push of millions of %s is refused',
  async value => {
    const push = (body, count) =>
      pushZipped(
        JSON.stringify(body).replace('"MANY"', `[${Array(count).fill(value)}]`),
      );
    const items = [
      { id: randomUUID(), ...creating('defect', { history: 'MANY' }) },
    ];
    expect(await push({ items: 'MANY' }, 5_000_000)).toMatchObject({
      status: 413,
      message: 'A request is limited to 2 million values.',
    });
    expect(await push({ items: 'MANY' }, 990_000)).toMatchObject({
      status: 422,
    });
    expect(await push({ items }, 990_000)).toMatchObject({
      results: [{ status: 422 }],
    });
  },
);

test.each([
  ['photo', 20, 'A photo is limited to 20 MB.'],
  ['pdf', 100, 'A PDF is limited to 100 MB.'],
  ['drawing', 100, 'A drawing is limited to 100 MB.'],
])(
  'a %s over %i MB is refused before it is sent',
  async (kind, megabytes, message) => {
    const announce = size =>
      admin.post('/files', {
        id: randomUUID(),
        projectId: job.projectId,
        kind,
        size,
        sha256: '0'.repeat(64),
      });
    expect(await announce(megabytes * MEGABYTE + 1)).toMatchObject({
      status: 413,
      body: { message },
    });
    expect((await announce(megabytes * MEGABYTE)).status).toBe(200);
  },
);

test('four 100 MB drawings stream up and down at once', async () => {
  const drawing = Buffer.alloc(100 * MEGABYTE, '%PDF-1.7\n%%EOF\n');
  const sha256 = createHash('sha256').update(drawing).digest('hex');
  const hashes = times(4, async () => {
    const { id } = await admin.upload(job.projectId, 'drawing', drawing);
    const { body } = await fetch(
      (await admin.get(`/files/${id}`)).body.downloadUrl,
    );
    const hash = createHash('sha256');
    for await (const chunk of body) {
      hash.update(chunk);
    }
    return hash.digest('hex');
  });
  expect(await Promise.all(hashes)).toEqual(Array(4).fill(sha256));
});

test('a photo takes 50 million pixels, and no more', async () => {
  const upload = async width => {
    const create = { width, height: 5000, channels: 3, background: 'teal' };
    return admin.upload(
      job.projectId,
      'photo',
      await sharp({ create }).jpeg().toBuffer(),
    );
  };
  expect(await upload(10_001)).toMatchObject({
    status: 413,
    body: { message: 'A picture is limited to 50 million pixels.' },
  });
  expect((await upload(10_000)).status).toBe(200);
});

test('a crew of 200 gets codes from one address, and a flood does not', async () => {
  const statuses = [];
  for (let n = 0; n < 300; n++) {
    statuses.push(
      (
        await apiClient(server.url).post('/auth/code', {
          email: `worker-${n}@example.com`,
        })
      ).status,
    );
  }
  expect(statuses.slice(0, 200)).toEqual(Array(200).fill(200));
  expect(statuses.at(-1)).toBe(429);
});
