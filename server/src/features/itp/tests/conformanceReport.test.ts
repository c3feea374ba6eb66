import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { stageResultId } from '@site-records/domain';
import { scratchFolders, siteRecords } from '../../../../../e2e/support/cli';
import {
  output,
  pageTexts,
  whollySigned,
} from '../../../../../e2e/support/pdfTools';
import { VOLUME_BYTES } from '../../../reports/planVolumes';
import { sha256Of } from '../../../storage/sha256';
import { finished, madeReport } from '../../../testing/reports';
import { photoBytes, signatureBytes } from '../../../testing/sampleJob';
import { plainStages, sealingJob, sealOf } from '../../../testing/sealing';
import { testServer } from '../../../testing/testServer';

const folder = scratchFolders();

let server, admin, job, blockB, fingerprint;
/** By unit: its ITP, and its sealed PDFs' seals. */
const units = {};

async function startLot(unit, parentId) {
  const { projectId, templateId } = job;
  const name = `Unit ${unit}`;
  const locationId = await admin.create('location', {
    projectId,
    name,
    parentId,
  });
  const itpId = await admin.create('itp', {
    projectId,
    templateId,
    locationId,
    location: name,
  });
  return (units[unit] = { itpId, locationId, seals: [] });
}

async function sign(lot, stageId, result = {}) {
  const recordId = stageResultId(lot.itpId, stageId);
  const item = job.signItem(stageId, {
    itpId: lot.itpId,
    signedAt: new Date().toISOString(),
    signatureImageId: await job.upload('signature', signatureBytes()),
    results: [{ itemId: '1', outcome: 'pass', ...result }],
  });
  expect(await admin.push({ ...item, recordId })).toMatchObject([
    { status: 200 },
  ]);
  lot.seals.push((await sealOf(admin, recordId)).seal);
}

const raise = (lot, more) =>
  admin.create('defect', {
    projectId: job.projectId,
    title: 'Clean out the forms',
    sourceItpId: lot.itpId,
    sourceStageId: 'b',
    sourceItemId: '1',
    ...more,
  });

const step = (id, from, status, note) =>
  admin.update('defect', id, {
    history: [{ id: randomUUID(), from, status, note }],
  });

beforeAll(async () => {
  server = await testServer();
  admin = await server.newCompany();
  job = await sealingJob(admin, plainStages(2));
  const { projectId } = job;
  await admin.update('itp', job.itpId, { withdrawn: true });
  await admin.update('project', projectId, {
    client: 'Sample Housing',
    contractNumber: 'C-204',
  });
  await admin.post('/company/logo', {
    image: (await signatureBytes()).toString('base64'),
  });
  const blockA = await admin.create('location', { projectId, name: 'Block A' });
  blockB = await admin.create('location', { projectId, name: 'Block B' });
  for (const unit of [10, 2, 3, 4]) {
    const lot = await startLot(unit, unit === 10 ? blockB : blockA);
    await sign(lot, 'a', {
      photoIds: [await job.upload('photo', photoBytes())],
    });
  }
  await sign(units[10], 'b');
  await sign(units[2], 'b', {
    outcome: 'fail',
    note: 'Sawdust in the edge beam',
  });
  await raise(units[2], { note: 'INTERNAL: charge the formworker' });
  await sign(units[3], 'b', { outcome: 'fail' });
  const repaired = await raise(units[3]);
  await step(repaired, 'open', 'open', 'INTERNAL: third time this month');
  await step(repaired, 'open', 'ready_for_check', 'Blown out and checked');
  await step(
    repaired,
    'ready_for_check',
    'ready_for_check',
    'INTERNAL: hold their payment',
  );
  await step(repaired, 'ready_for_check', 'closed', '');
  await admin.push({
    ...job.stageItem('b', {
      itpId: units[4].itpId,
      results: [{ itemId: '1', outcome: 'fail', note: 'INTERNAL: a draft' }],
    }),
    recordId: stageResultId(units[4].itpId, 'b'),
  });
  ({ fingerprint } = units[2].seals[0]);
}, 100_000);
afterEach(() => (server.context.reports.volumeBytes = VOLUME_BYTES));
afterAll(() => server.stop());

const report = choices =>
  madeReport(admin, folder(), job.projectId, 'conformance', choices);

const verify = path =>
  siteRecords(['verify', path, '--fingerprint', fingerprint]);

async function embeddedIn(path) {
  const dir = folder();
  await output('pdfdetach', ['-saveall', '-o', dir, path]);
  return readdirSync(dir)
    .filter(name => name.endsWith('.pdf'))
    .map(name => sha256Of(readFileSync(join(dir, name))));
}

const allSeals = () => Object.values(units).flatMap(lot => lot.seals);

test('its first page says which lots conform and what is outstanding, and it holds nothing internal', async () => {
  const { path, volumes } = await report();
  expect(volumes[0].fileName).toBe(
    'Conformance report · Harbour Townhouses.pdf',
  );
  const pages = await pageTexts(path);
  for (const words of [
    'Client: Sample Housing Contract: C-204',
    '2 of 4 lots conform',
    'Slab on ground 2 of 4 Block A · Unit 3; Block B · Unit 10',
    '1 Block A · Unit 2 · Slab on ground Does not conform Item 2.1 failed: Formwork is clean',
    'Unit 4 · Slab on ground Does not conform Item 2.1 failed: Formwork is clean Not signed: Pour 2',
  ]) {
    expect(pages[0]).toContain(words);
  }
  expect(pages.join()).toContain('Blown out and checked');
  expect(pages.filter(page => page.includes('Copy of Stage'))).toHaveLength(7);
  expect(pages.join()).not.toMatch(/INTERNAL|Lot 4/);

  const { outlines } = JSON.parse(
    await output('qpdf', ['--json', '--json-key=outlines', path]),
  );
  const titles = ({ title, kids }) =>
    kids[0] ? { [title]: kids.map(titles) } : title;
  expect(outlines.map(titles)).toMatchObject([
    'Index',
    {
      'Block A': [
        { 'Unit 2': expect.anything() },
        { 'Unit 3': expect.anything() },
        expect.anything(),
      ],
    },
    {
      'Block B': [
        {
          'Unit 10': [
            { '4. Slab on ground': ['Stage 1: Pour 1', 'Stage 2: Pour 2'] },
          ],
        },
      ],
    },
  ]);
});

test('the sealed originals are inside it byte for byte, and verify checks each one', async () => {
  const { path } = await report();
  expect((await embeddedIn(path)).sort()).toEqual(
    allSeals()
      .map(seal => seal.sha256)
      .sort(),
  );
  expect(await whollySigned(path)).toBe(true);
  expect(await verify(path)).toMatchObject({
    code: 0,
    printed: expect.stringContaining('Sealed originals that are intact: 7'),
  });
  expect(
    await siteRecords(['verify', path, '--fingerprint', '0'.repeat(64)]),
  ).toMatchObject({ code: 2 });

  const saved = join(folder(), 'saved.pdf');
  await output('qpdf', [path, saved]);
  expect(await verify(saved)).toMatchObject({
    code: 1,
    printed: expect.stringMatching(/report was changed[^]*intact: 7/),
  });
  const { printed } = await siteRecords([
    'verify',
    saved,
    '--fingerprint',
    '0'.repeat(64),
  ]);
  expect(printed.match(/Intact, but its sealer is UNCONFIRMED/g)).toHaveLength(
    7,
  );

  const bytes = readFileSync(path);
  const original = await admin.download(units[3].seals[1].pdfId);
  bytes[bytes.indexOf(original) + original.length - 2000] += 1;
  writeFileSync(saved, bytes);
  expect(await verify(saved)).toMatchObject({
    code: 1,
    printed: expect.stringMatching(
      /intact: 6[^]*NOT VERIFIED: ITP-\w+ Stage 2 Pour 2\.pdf/,
    ),
  });
});

test('it covers the chosen locations, templates and days, and refuses a choice with no lots', async () => {
  const [first] = await pageTexts(
    (await report({ locationIds: [blockB] })).path,
  );
  expect(first).toContain('1 of 1 lot conforms');
  const ask = choices =>
    admin.post(`/projects/${job.projectId}/reports/conformance`, choices);
  expect((await ask({ templateIds: [randomUUID()] })).body.message).toMatch(
    /^No lot fits/,
  );
  expect((await ask({ from: '2027-02-01', to: '2027-01-01' })).status).toBe(
    422,
  );
  expect(
    await finished(admin, (await ask({ to: '2020-01-01' })).body.id),
  ).toMatchObject({
    status: 'failed',
    problem: expect.stringMatching(/^No lot fits/),
  });
  expect(
    (await pageTexts((await report({ from: '2020-01-01' })).path))[0],
  ).toContain('of 4 lots');
});

test('in volumes, the index says where each lot is, and each volume verifies alone', async () => {
  server.context.reports.volumeBytes =
    5 *
    units[2].seals.length *
    (await admin.download(units[2].seals[0].pdfId)).length;
  const { paths } = await report();
  expect(paths.length).toBeGreaterThan(1);
  expect((await pageTexts(paths[0]))[0]).toMatch(
    new RegExp(
      `Unit 10 · Slab on ground Conforms ITP-\\w+ · Volume ${paths.length}`,
    ),
  );
  const hashes = [];
  for (const path of paths) {
    expect(await verify(path)).toMatchObject({ code: 0 });
    hashes.push(...(await embeddedIn(path)));
  }
  expect(hashes).toHaveLength(allSeals().length);
});

test('without photos it keeps the stages’ pages, and says that their originals are left out', async () => {
  const { path } = await report({ withoutPhotos: true });
  expect(await output('pdfimages', ['-list', path])).not.toContain('jpeg');
  expect(await embeddedIn(path)).toEqual([]);
  expect((await pageTexts(path)).join()).toMatch(
    /The original is not embedded.*Sawdust/,
  );
});

test('a lot record goes by its location’s new name, and an original that the server has lost is reported', async () => {
  const { itpId, locationId, seals } = units[10];
  await admin.update('location', locationId, { name: 'Penthouse' });
  await server.context.blobs.remove({
    companyId: admin.member.companyId,
    id: seals[0].pdfId,
  });
  const { path, warnings } = await madeReport(
    admin,
    folder(),
    job.projectId,
    'lot-record',
    { itpId },
  );
  const pages = await pageTexts(path);
  expect(pages[0]).toMatch(
    /Block B · Penthouse Conforms.*Location as signed Unit 10/,
  );
  expect(pages[1]).toContain('lost or damaged');
  expect(warnings).toEqual([expect.stringMatching(/Pour 1\. Not included/)]);
  expect(await verify(path)).toMatchObject({
    code: 1,
    printed: expect.stringContaining('It is listed, but is not inside.'),
  });
});

test('the subcontractor who is assigned a lot can have neither its record nor its ZIP', async () => {
  const { projectId } = job;
  const { itpId } = units[4];
  const subcontractor = await server.newMember(admin, 'subcontractor', {
    projectIds: [projectId],
  });
  await admin.update('itp', itpId, {
    assigneeMemberId: subcontractor.member.id,
  });
  expect([
    await subcontractor.post(`/projects/${projectId}/reports/lot-record`, {
      itpId,
    }),
    await subcontractor.post(`/itps/${itpId}/bundle`, {}),
  ]).toMatchObject([{ status: 403 }, { status: 403 }]);
});
