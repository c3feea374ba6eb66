import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { stageResultId } from '@site-records/domain';
import { watchSeals } from '../../testing/printedWords';
import { signatureBytes } from '../../testing/sampleJob';
import { passedWith, plainStages, sealingJob } from '../../testing/sealing';
import { testServer } from '../../testing/testServer';

const sample = name =>
  readFileSync(
    join(__dirname, '../../../../domain/src/files/tests/samples', name),
  );

const GOOD_PDF = sample('restricted-aes-128-streams.pdf');
const BAD_PDFS = [
  ['is cut short', sample('for-the-web.pdf').subarray(0, 1200)],
  ['needs a password', sample('password-aes-256-for-the-web.pdf')],
];

const sealedOf = watchSeals();
let server, admin, colleague, job, projectId;

beforeAll(async () => {
  server = await testServer();
  admin = await server.newCompany();
  colleague = await server.newMember(admin, 'member');
});
afterAll(() => server.stop());
beforeEach(async () => {
  const [first, second] = plainStages(2);
  const held = { ...first, holdPoint: true, countersigners: ['Engineer'] };
  job = await sealingJob(admin, [second, held, { ...second, id: 'c' }]);
  ({ projectId } = job);
});

const answerTo = async (api, item) => (await api.push(item))[0];

const engineers = proof => ({
  id: 'one',
  party: 'Engineer',
  name: 'Sample Engineer',
  company: 'Sample Structural',
  role: 'Director',
  signedAt: new Date(Date.now() - (Date.now() % 60_000)).toISOString(),
  ...proof,
});

const countersigning = (stageId, one) =>
  job.stageItem(stageId, { ...passedWith(), countersignatures: [one] });

describe.each(['has arrived', 'is still to upload'])(
  'a colleague’s image that %s',
  state => {
    let id, taken;
    const upload = async () =>
      (
        await colleague.upload(
          projectId,
          'signature',
          await signatureBytes(),
          id,
        )
      ).status;

    beforeEach(async () => {
      id = randomUUID();
      taken = engineers({ signatureImageId: id });
      await colleague.push(countersigning('b', taken));
      if (state === 'has arrived') {
        await upload();
      }
    });

    test('signs no stage, walk or day, and countersigns nothing else', async () => {
      const signature = {
        locked: true,
        signerName: 'Sample member',
        signedAt: new Date().toISOString(),
        signatureImageId: id,
      };
      const creating = (table, payload) => ({
        op: 'create',
        table,
        recordId: randomUUID(),
        payload: { projectId, ...signature, ...payload },
      });
      const walk = { name: 'Walk', items: [{ id: '1', text: 'Tidy' }] };
      const changed = [{ itemId: '1', outcome: 'pass', note: 'Changed since' }];
      for (const item of [
        job.signItem('b', signature),
        creating('safetyWalk', { ...walk, ...passedWith() }),
        creating('diarySignoff', { date: '2026-03-04' }),
        countersigning('a', taken),
        countersigning('b', { ...taken, id: 'two', name: 'Someone Else' }),
        job.stageItem('b', { results: changed, countersignatures: [taken] }),
        job.signItem('b', { results: changed, countersignatures: [taken] }),
      ]) {
        expect([item.payload, (await answerTo(admin, item)).status]).toEqual([
          item.payload,
          403,
        ]);
      }
      expect(await upload()).toBe(200);
    });

    test('is sealed when the signer repeats its countersignature as it stood', async () => {
      const stageId = await job.sign('b', { countersignatures: [taken] });
      await upload();
      expect((await sealedOf(admin, stageId)).signers).toHaveLength(2);
    });
  },
);

describe.each(BAD_PDFS)('a PDF that %s', (problem, bytes) => {
  const refusal = { status: 422, message: expect.stringContaining(problem) };

  test('never supersedes a good revision or SWMS, and is attached to nothing', async () => {
    const revision = (rev, fileId) => ({ revisions: [{ rev, fileId }] });
    const drawingId = await admin.create('drawing', {
      projectId,
      number: 'A-101',
      ...revision('B', await job.upload('drawing', GOOD_PDF)),
    });
    const namedFirst = randomUUID();
    await admin.update('drawing', drawingId, revision('C', namedFirst));
    const { status, body } = await admin.upload(
      projectId,
      'drawing',
      bytes,
      namedFirst,
    );
    expect({ status, ...body }).toMatchObject(refusal);
    expect((await admin.one('drawing', drawingId)).currentRev).toBe('B');

    const fileId = await job.upload('pdf', bytes);
    expect(
      await admin.update('drawing', drawingId, revision('D', fileId)),
    ).toMatchObject(refusal);
    for (const [table, payload] of [
      ['swms', { projectId, activity: 'Roofing', fileId }],
      [
        'itpAttachment',
        { projectId, itpId: job.itpId, title: 'Docket', kind: 'pdf', fileId },
      ],
    ]) {
      const item = { op: 'create', table, recordId: randomUUID(), payload };
      expect(await answerTo(admin, item)).toMatchObject(refusal);
    }
  });

  test('releases no hold point', async () => {
    await job.sign('b');
    const certificateId = randomUUID();
    await admin.push(countersigning('a', engineers({ certificateId })));
    await job.upload('pdf', bytes, certificateId);
    expect(await answerTo(admin, job.signItem('a'))).toMatchObject(refusal);
    expect((await answerTo(admin, job.signItem('c'))).status).toBe(424);
  });

  test('and comes only after the signature holds up the next stage until an admin answers for it', async () => {
    await job.sign('b');
    const certificateId = randomUUID();
    await job.sign('a', { countersignatures: [engineers({ certificateId })] });
    await job.upload('pdf', bytes, certificateId);
    expect((await answerTo(admin, job.signItem('c'))).status).toBe(424);
    expect(await admin.all('releaseCondition')).toContainEqual(
      expect.objectContaining({
        itpId: job.itpId,
        party: 'Engineer',
        status: 'open',
      }),
    );
    const recordId = stageResultId(job.itpId, 'a');
    await admin.create('missingPhotos', {
      projectId,
      recordId,
      fileIds: [certificateId],
      reason: 'It would not open',
    });
    expect((await sealedOf(admin, recordId)).words).toMatch(
      /with conditions open.*1 certificate declared missing/s,
    );
    expect((await sealedOf(admin, await job.sign('c'))).words).toContain(
      'the server could not open the certificate given for Engineer',
    );
  });
});

test('after a restore, a signature may repeat a colleague’s countersignature that is still to be resent', async () => {
  await job.sign('b');
  const loseServer = await server.backUp();
  const imageId = randomUUID();
  const taken = engineers({ signatureImageId: imageId });
  const item = { id: randomUUID(), ...countersigning('a', taken) };
  const pushAs = async (api, one) =>
    (
      await api.post('/sync/push', {
        items: [one],
        epoch: server.context.installation.epoch,
      })
    ).body.results[0];
  const { epoch } = server.context.installation;
  const { receipt } = await pushAs(colleague, item);

  await server.confirmTeams(await loseServer());
  admin = await server.signIn(admin.member.email);
  colleague = await server.signIn(colleague.member.email);
  const own = await admin.upload(
    projectId,
    'signature',
    await signatureBytes(),
  );
  const signing = job.signItem('a', {
    signatureImageId: own.id,
    countersignatures: [taken],
  });
  expect((await answerTo(admin, signing)).status).toBe(200);
  await pushAs(colleague, { ...item, resent: { epoch, receipt } });
  const sent = await colleague.upload(
    projectId,
    'signature',
    await signatureBytes(),
    imageId,
  );
  expect(sent.status).toBe(200);
  expect((await sealedOf(admin, signing.recordId)).signers).toHaveLength(2);
});
