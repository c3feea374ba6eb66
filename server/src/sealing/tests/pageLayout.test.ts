import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import sharp from 'sharp';
import { scratchFolders } from '../../../../e2e/support/cli';
import { output } from '../../../../e2e/support/pdfTools';
import { printedPicture } from '../../files/pictures';
import { checkSealedPdf } from '../../pdf/signature/checkSealedPdf';
import { printKey } from '../../storage/blobStore';
import { sha256Of } from '../../storage/sha256';
import { photoBytes, signatureBytes } from '../../testing/sampleJob';
import { plainStages, sealingJob, sealOf } from '../../testing/sealing';
import { testServer } from '../../testing/testServer';

const folder = scratchFolders();

let server, admin, job;

beforeAll(async () => {
  server = await testServer();
  admin = await server.newCompany();
  job = await sealingJob(admin, plainStages(1));
});
afterAll(() => server.stop());

const sized = async (width, height) =>
  sharp(await photoBytes())
    .resize(width, height)
    .jpeg()
    .toBuffer();

const setLogo = (api, bytes) =>
  api.post('/company/logo', { image: bytes.toString('base64') });

test('a sealed PDF has the letterhead, photos two across within the page, a long note at its width, and small hashes', async () => {
  await admin.update('project', job.projectId, {
    client: 'Sample Housing',
    contractNumber: 'C-204',
  });
  await setLogo(admin, await signatureBytes());
  const photoIds = [];
  for (const size of [
    [2048, 1536],
    [1536, 2048],
    [100, 2048],
    [2048, 100],
    [1536, 2048],
  ]) {
    photoIds.push(await job.upload('photo', sized(...size)));
  }
  const note = 'The edge beam was blown out twice. '.repeat(12);
  const results = [{ itemId: '1', outcome: 'pass', note, photoIds }];
  const { pdf } = await sealOf(admin, await job.sign('a', { results }));
  expect(checkSealedPdf(pdf).sealed.project).toMatchObject({
    client: 'Sample Housing',
    contractNumber: 'C-204',
  });

  const path = join(folder(), 'stage.pdf');
  writeFileSync(path, pdf);
  const xml = await output('pdftohtml', [
    '-xml',
    '-zoom',
    '1',
    '-stdout',
    path,
    path,
  ]);
  const boxes = tag =>
    [
      ...xml.matchAll(
        new RegExp(
          `<${tag} top="(\\d+)" left="(\\d+)" width="(\\d+)" height="(\\d+)"(.*)`,
          'g',
        ),
      ),
    ].map(([, top, left, width, height, rest]) => ({
      top: +top,
      left: +left,
      width: +width,
      height: +height,
      rest,
    }));
  const saying = words =>
    boxes('text').find(({ rest }) => rest.includes(words));
  const [logo, wide, upright, ...others] = boxes('image');
  expect(logo.top).toBeLessThan(saying('Slab on ground').top);
  expect(saying('Contract: C-204')).toBeDefined();
  expect(upright.top).toBe(wide.top);
  expect(Math.min(wide.width, upright.width)).toBeGreaterThan(245);
  expect(others.filter(({ top, height }) => top + height > 786)).toEqual([]);
  expect(saying('The edge beam').width).toBeGreaterThan(430);
  expect(saying('Fingerprint of').height).toBeLessThan(
    saying('The edge beam').height,
  );
});

test('a photo’s printed picture is made when it arrives, and made again if that copy is damaged', async () => {
  const { blobs } = server.context;
  const file = await admin.one(
    'file',
    await job.upload('photo', sized(2048, 1536)),
  );
  expect(await blobs.has(printKey(file))).toBe(true);
  const picture = await printedPicture(blobs, file);
  expect(await sharp(picture).metadata()).toMatchObject({
    width: 1024,
    height: 768,
  });

  const other = Buffer.concat([Buffer.alloc(32), await photoBytes('red')]);
  await blobs.put(
    { ...printKey(file), size: other.length, sha256: sha256Of(other) },
    Readable.from([other]),
  );
  expect((await printedPicture(blobs, file)).equals(picture)).toBe(true);
});

test('a logo must be a PNG or JPEG, is kept small, and can be removed', async () => {
  const logo = async () =>
    (await admin.one('company', admin.member.companyId)).logo;
  const svg = Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  );
  for (const bytes of [
    svg,
    Buffer.from('words'),
    (await photoBytes()).subarray(0, 700),
  ]) {
    expect((await setLogo(admin, bytes)).body.message).toMatch(
      /not a PNG or JPEG/,
    );
  }
  expect((await setLogo(admin, await sized(4000, 3000))).status).toBe(200);
  expect((await logo()).length).toBeLessThan(20_000);
  await admin.update('company', admin.member.companyId, {
    name: 'Renamed',
    logo: '/etc/hosts',
  });
  expect(await logo()).toMatch(/^data:image\/png;base64,/);
  await admin.post('/company/logo', { image: null });
  expect(await logo()).toBeUndefined();
});
