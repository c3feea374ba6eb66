import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { eventually } from '../../../../e2e/support/eventually';
import { photoBytes, signatureBytes } from '../../testing/sampleJob';
import {
  passedWith,
  plainStages,
  sealingJob,
  sealOf,
} from '../../testing/sealing';
import { testServer } from '../../testing/testServer';
import sharp from 'sharp';
import { Printer } from '../../pdf/printer';
import { sealableFor } from '../sealable';
import { checkSealedPdf } from '../../pdf/signature/checkSealedPdf';
import { sha256Of } from '../../storage/sha256';

let server, admin, job;

beforeAll(async () => {
  server = await testServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  admin = await server.newCompany();
  job = await sealingJob(admin, plainStages(3));
});
afterEach(() => jest.restoreAllMocks());

const sealedRecordOf = async recordId =>
  checkSealedPdf((await sealOf(admin, recordId)).pdf).sealed;

const waitsFor = (recordId, fileId) =>
  eventually(async () =>
    expect(
      await server.context.db
        .selectFrom('sealJobs')
        .select('waitingFor')
        .where('recordId', '=', recordId)
        .execute(),
    ).toEqual([{ waitingFor: fileId }]),
  );

const declareMissing = async (api, recordId, ...fileIds) => {
  const reason = 'The phone went into the pour';
  const [result] = await api.push({
    op: 'create',
    table: 'missingPhotos',
    recordId: randomUUID(),
    payload: { projectId: job.projectId, recordId, fileIds, reason },
  });
  return result.status;
};

test('a stage is sealed once its last file has come, and its record lists their hashes', async () => {
  const [photo, signature] = [await photoBytes(), await signatureBytes()];
  const [photoId, signatureImageId] = [randomUUID(), randomUUID()];
  const id = await job.sign('a', { ...passedWith(photoId), signatureImageId });
  await job.upload('signature', signature, signatureImageId);
  await waitsFor(id, photoId);
  await server.restart();
  expect((await admin.one('itpStageResult', id)).pdfId).toBeNull();

  await job.upload('photo', photo, photoId);
  const { seal, pdf } = await sealOf(admin, id);
  const check = checkSealedPdf(pdf);
  const { seq: _seq, ...stage } = await admin.one('itpStageResult', id);
  expect(stage.pdfId).toBe(seal.pdfId);
  expect(check.sealed.record).toEqual({ ...stage, pdfId: null });
  expect(check.sealed.files).toEqual([
    { id: photoId, kind: 'photo', sha256: sha256Of(photo), missing: null },
    {
      id: signatureImageId,
      kind: 'signature',
      sha256: sha256Of(signature),
      missing: null,
    },
  ]);
  const { fingerprint, recordSha256, sha256 } = check;
  expect(seal).toMatchObject({ fingerprint, recordSha256, sha256 });
  expect((await admin.one('file', seal.pdfId)).sha256).toBe(sha256Of(pdf));
});

test('seals are numbered in each project, and each names the PDF before', async () => {
  const other = await sealingJob(admin, plainStages(1));
  const first = await sealOf(admin, await job.sign('b'));
  const elsewhere = await sealedRecordOf(await other.sign('a'));
  const second = await sealedRecordOf(await job.sign('a'));
  expect(first.seal).toMatchObject({ number: 1, previousSha256: null });
  expect(elsewhere.seal).toMatchObject({ number: 1, previousSha256: null });
  expect(second.seal).toMatchObject({
    number: 2,
    previousSha256: sha256Of(first.pdf),
    epoch: server.context.installation.epoch,
  });
});

test('only an admin can have a stage sealed without a lost photo, and the seal says so', async () => {
  const [lost, kept] = [randomUUID(), await job.upload('photo', photoBytes())];
  const id = await job.sign('a', passedWith(lost, kept));
  await waitsFor(id, lost);
  const member = await server.newMember(admin, 'member');
  expect(await declareMissing(member, id, lost)).toBe(403);

  expect(await declareMissing(admin, id, lost, kept)).toBe(200);
  expect((await sealedRecordOf(id)).files.slice(0, 2)).toMatchObject([
    {
      id: lost,
      sha256: null,
      missing: {
        declaredBy: 'Sample Admin',
        reason: 'The phone went into the pour',
      },
    },
    { id: kept, missing: null },
  ]);
});

test.each([
  ['never came', () => {}],
  ['was refused', id => job.upload('signature', signatureBytes(''), id)],
])(
  'a signature that %s can be declared missing, and the seal says so',
  async (_, send) => {
    const signatureImageId = randomUUID();
    const id = await job.sign('a', { signatureImageId });
    await send(signatureImageId);
    await waitsFor(id, signatureImageId);
    await declareMissing(admin, id, signatureImageId);
    expect(await sealedRecordOf(id)).toMatchObject({
      files: [{ kind: 'signature', missing: { declaredBy: 'Sample Admin' } }],
      notices: ['1 signature declared missing'],
    });
  },
);

test('a photo that fails its hash stops its own seal and no other, and the app is told', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const photoId = await job.upload('photo', photoBytes());
  const swapped = await photoBytes('tomato');
  await server.context.blobs.put(
    {
      companyId: admin.member.companyId,
      id: photoId,
      size: swapped.length,
      sha256: sha256Of(swapped),
    },
    Readable.from([swapped]),
  );
  const stuck = await job.sign('a', passedWith(photoId));
  expect((await sealOf(admin, await job.sign('b'))).seal.number).toBe(1);
  expect((await admin.get(`/sealing/${stuck}`)).body.damagedIds).toEqual([
    photoId,
  ]);
  expect(logged).toHaveBeenCalledWith(expect.stringContaining(photoId));
  const stranger = await server.newCompany();
  expect((await stranger.get(`/sealing/${stuck}`)).body.damagedIds).toEqual([]);

  await declareMissing(admin, stuck, photoId);
  const { files, seal } = await sealedRecordOf(stuck);
  expect([files[0].missing.declaredBy, seal.number]).toEqual([
    'Sample Admin',
    2,
  ]);
});

test('a seal that could not be stored is tried again unaided', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const signatureImageId = await job.upload('signature', signatureBytes());
  const put = jest
    .spyOn(server.context.blobs, 'put')
    .mockRejectedValueOnce(new Error('The disk is full.'));
  const { seal } = await sealOf(
    admin,
    await job.sign('a', { signatureImageId }),
  );
  expect([seal.number, put.mock.calls.length]).toEqual([1, 2]);
});

test('a signature that the server took but cannot draw can be declared missing', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const raw = { width: 2, height: 1, channels: 1 };
  const twoPixels = sharp(Buffer.from([0, 255]), { raw })
    .png()
    .toBuffer();
  const signatureImageId = await job.upload('signature', twoPixels);
  const id = await job.sign('a', { signatureImageId });
  await eventually(async () =>
    expect((await admin.get(`/sealing/${id}`)).body.damagedIds).toEqual([
      signatureImageId,
    ]),
  );
  await declareMissing(admin, id, signatureImageId);
  expect((await sealedRecordOf(id)).files[0].missing).not.toBeNull();
});

const BREAKAGES = {
  drawn() {
    const { run } = Printer.prototype;
    jest
      .spyOn(Printer.prototype, 'run')
      .mockImplementation(async function (name, input) {
        if (
          JSON.stringify(input.document ?? '').includes('Formwork is clean')
        ) {
          throw new Error('The layout failed.');
        }
        return run.call(this, name, input);
      });
  },
  described() {
    const sealable = sealableFor(server.context.sealables, 'itpStageResult');
    jest.spyOn(sealable, 'describe').mockRejectedValue(new Error('A fault.'));
  },
};

test.each(Object.keys(BREAKAGES))(
  'a record whose pages can never be %s is sealed without them, after ten tries',
  async how => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    BREAKAGES[how]();
    const id = await job.sign('a');
    await eventually(async () =>
      expect((await admin.get(`/sealing/${id}`)).body.failures).toBe(1),
    );
    await server.context.db
      .updateTable('sealJobs')
      .set({ failures: 10, dueAt: new Date().toISOString() })
      .where('recordId', '=', id)
      .execute();
    expect(await sealedRecordOf(id)).toMatchObject({
      record: { results: [{ outcome: 'pass' }] },
      notices: ['The server could not make this record’s pages.'],
    });
  },
);

test('defects are sealed as they stood both when the signature arrived and when the PDF was made', async () => {
  const raise = title =>
    admin.create('defect', {
      projectId: job.projectId,
      title,
      sourceItpId: job.itpId,
      sourceStageId: 'a',
      sourceItemId: '1',
    });
  const defectId = await raise('Honeycombing');
  await admin.update('defect', defectId, { status: 'in_progress' });
  const signatureImageId = randomUUID();
  const id = await job.sign('a', { signatureImageId });
  await admin.update('defect', defectId, { status: 'ready_for_check' });
  const laterId = await raise('Raised afterwards');

  await job.upload('signature', signatureBytes(), signatureImageId);
  expect((await sealedRecordOf(id)).context.defects).toEqual([
    {
      id: defectId,
      itemId: '1',
      title: 'Honeycombing',
      statusAtReceipt: 'in_progress',
      status: 'ready_for_check',
    },
    {
      id: laterId,
      itemId: '1',
      title: 'Raised afterwards',
      statusAtReceipt: null,
      status: 'open',
    },
  ]);
});

test('the public page needs no account, keeps names as text, and knows no other address', async () => {
  const signerName = '<script>alert(1)</script>';
  const id = await job.sign('a', { signerName });
  const { seal } = await sealOf(admin, id);
  const visit = path => fetch(`${server.url}/public/seals/${path}`);
  const page = await (await visit(seal.id)).text();
  expect(page).toContain('&#60;script&#62;alert(1)');
  expect(page).toContain(seal.fingerprint.slice(0, 8));
  expect(page).not.toMatch(new RegExp(`${admin.member.email}|${id}`));
  for (const guess of [id, seal.pdfId, randomUUID(), '1', '%00']) {
    expect((await visit(guess)).status).toBe(404);
  }
});
