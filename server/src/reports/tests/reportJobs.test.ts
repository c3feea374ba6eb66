import { randomBytes } from 'node:crypto';
import { statSync } from 'node:fs';
import sharp from 'sharp';
import { scratchFolders } from '../../../../e2e/support/cli';
import { eventually } from '../../../../e2e/support/eventually';
import { output, pageTexts } from '../../../../e2e/support/pdfTools';
import { finished, madeReport } from '../../testing/reports';
import { sampleJob } from '../../testing/sampleJob';
import { testServer } from '../../testing/testServer';
import { VOLUME_BYTES } from '../planVolumes';

const folder = scratchFolders();
const DAY = { report: 'diary', first: '2026-03-04', last: '2026-03-04' };
const PHOTOS = 60;

let server, admin, projectId;

beforeAll(async () => {
  server = await testServer();
  admin = await server.newCompany();
  ({ projectId } = await sampleJob(admin));
  const raw = { width: 160, height: 120, channels: 3 };
  for (let post = 0; post < PHOTOS / 10; post++) {
    const photoIds = [];
    for (let i = 0; i < 10; i++) {
      const grain = sharp(randomBytes(160 * 120 * 3), { raw }).jpeg();
      photoIds.push(
        (await admin.upload(projectId, 'photo', await grain.toBuffer())).id,
      );
    }
    await admin.create('sitePhoto', {
      projectId,
      photoIds,
      takenAt: '2026-03-04T01:00:00Z',
    });
  }
});
afterEach(() => {
  server.context.reports.volumeBytes = VOLUME_BYTES;
  jest.restoreAllMocks();
});
afterAll(() => server.stop());

const ask = (api = admin) =>
  api.post(`/projects/${projectId}/reports/diary`, DAY);

const picturesIn = async path =>
  (await output('pdfimages', ['-list', path]))
    .split('\n')
    .filter(line => line.includes('jpeg')).length;

/** Keeps each diary report at its first step until `release` is called. */
function holdReports() {
  const kind = server.context.reports.kinds.find(one => one.name === 'diary');
  const { describe } = kind;
  const held = { waiting: 0, release: jest.fn() };
  jest.spyOn(kind, 'describe').mockImplementation(async (choices, source) => {
    held.waiting += 1;
    try {
      while (held.release.mock.calls.length === 0) {
        await source.progress(1, 2);
        await new Promise(resolve => setTimeout(resolve, 10));
      }
    } finally {
      held.waiting -= 1;
    }
    return describe(choices, source);
  });
  return held;
}

test('a report with too many photos for one PDF comes in volumes, or without them if asked', async () => {
  server.context.reports.volumeBytes = 400_000;
  const { paths, volumes } = await madeReport(
    admin,
    folder(),
    projectId,
    'diary',
    DAY,
  );
  expect(paths.length).toBeGreaterThan(1);
  let shown = 0;
  for (const [index, path] of paths.entries()) {
    const mark = `Volume ${index + 1} of ${paths.length}`;
    expect(volumes[index]).toEqual({
      fileName: expect.stringContaining(mark),
      size: statSync(path).size,
    });
    expect(volumes[index].size).toBeLessThan(430_000);
    expect((await pageTexts(path))[0]).toContain(mark);
    shown += await picturesIn(path);
  }
  expect(shown).toBe(PHOTOS);

  const { body } = await admin.post(`/projects/${projectId}/diary-report`, DAY);
  expect(body.moreVolumes).toHaveLength(paths.length - 1);

  const bare = await madeReport(admin, folder(), projectId, 'diary', {
    ...DAY,
    withoutPhotos: true,
  });
  expect(bare.paths).toHaveLength(1);
  expect(await picturesIn(bare.path)).toBe(0);
  expect((await pageTexts(bare.path)).join()).toContain(
    '60 photos left out of this copy.',
  );
});

test('a report shows its progress, carries on after a restart, and is its asker’s alone', async () => {
  const held = holdReports();
  const { id } = (await ask()).body;
  await eventually(async () =>
    expect((await admin.get(`/reports/${id}`)).body).toMatchObject({
      status: 'making',
      percent: 10,
    }),
  );
  const other = await server.newMember(admin, 'member');
  expect(
    (await other.get(`/projects/${projectId}/reports`)).body.reports,
  ).toEqual([]);
  await server.restart();
  held.release();
  expect(await finished(admin, id)).toMatchObject({
    status: 'ready',
    percent: 100,
  });
  expect((await other.post(`/reports/${id}/volumes/1`, {})).status).toBe(404);
  expect((await admin.post(`/reports/${id}/volumes/2`, {})).status).toBe(404);
});

test('cancelling stops the work, and one member cannot queue without end', async () => {
  const held = holdReports();
  const member = await server.newMember(admin, 'member');
  const replies = [];
  for (let i = 0; i < 6; i++) {
    replies.push(await ask(member));
  }
  expect(replies.pop().body.message).toMatch(/5 reports being made/);
  await eventually(() => expect(held.waiting).toBe(2));
  for (const { body } of replies.reverse()) {
    await member.post(`/reports/${body.id}/remove`, {});
  }
  await eventually(() => expect(held.waiting).toBe(0));
});

test('a report that fails says so, and the next is made', async () => {
  const kind = server.context.reports.kinds.find(one => one.name === 'diary');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(kind, 'describe').mockRejectedValueOnce(new Error('A fault'));
  expect(await finished(admin, (await ask()).body.id)).toMatchObject({
    status: 'failed',
    problem: expect.stringMatching(/server/),
  });
  expect(await finished(admin, (await ask()).body.id)).toMatchObject({
    status: 'ready',
  });
});

test('a member who loses the project loses its reports, and a removed report’s bytes and links go', async () => {
  const member = await server.newMember(admin, 'member');
  const theirs = await finished(member, (await ask(member)).body.id);
  await admin.update('member', member.member.id, {
    allProjects: false,
    projectIds: [],
  });
  expect(
    (await member.post(`/reports/${theirs.id}/volumes/1`, {})).status,
  ).toBe(404);

  const { id } = await finished(admin, (await ask()).body.id);
  const { downloadUrl } = (await admin.post(`/reports/${id}/volumes/1`, {}))
    .body;
  const { db, blobs } = server.context;
  const { outcome } = await db
    .selectFrom('reports')
    .select('outcome')
    .where('id', '=', id)
    .executeTakeFirst();
  const [volume] = JSON.parse(outcome).volumes;
  expect(await blobs.has(volume)).toBe(true);
  await admin.post(`/reports/${id}/remove`, {});
  expect((await fetch(downloadUrl)).status).toBe(403);
  await eventually(async () => expect(await blobs.has(volume)).toBe(false));
});
