import { randomUUID } from 'node:crypto';
import { stageResultId } from '@site-records/domain';
import { watchSeals } from '../../testing/printedWords';
import { photoBytes, signatureBytes } from '../../testing/sampleJob';
import { passedWith, plainStages, sealingJob } from '../../testing/sealing';
import { testServer } from '../../testing/testServer';

const sealedOf = watchSeals();
let server, admin, colleague, job;

beforeAll(async () => {
  server = await testServer();
  admin = await server.newCompany();
  colleague = await server.newMember(admin, 'member');
});
afterAll(() => server.stop());
beforeEach(async () => {
  job = await sealingJob(admin, plainStages(3));
});

const recording = result =>
  job.stageItem('a', { results: [{ itemId: '1', ...result }] });

/** Signs the first stage, and gives its seal. `meanwhile` happens between the two. */
async function sealed(more = {}, meanwhile = () => {}) {
  const signatureImageId = randomUUID();
  const id = await job.sign('a', { signatureImageId, ...more });
  await meanwhile();
  await job.upload('signature', signatureBytes(), signatureImageId);
  const { pdf: _pdf, ...seal } = await sealedOf(admin, id);
  return seal;
}

test.each(['stage', 'walk'])(
  'a %s shows a defect that was withdrawn after its signature arrived, and none withdrawn before',
  async kind => {
    const { projectId } = job;
    const [{ items }] = plainStages(1);
    const walk = { projectId, name: 'Weekly walk', items };
    const walkId = kind === 'walk' && (await admin.create('safetyWalk', walk));
    const source = walkId
      ? { sourceWalkId: walkId }
      : { sourceItpId: job.itpId, sourceStageId: 'a' };
    const raise = title =>
      admin.create('defect', { projectId, title, ...source });
    const withdraw = id => admin.update('defect', id, { withdrawn: true });
    await withdraw(await raise('Wrong lot'));
    const defectId = await raise('Honeycombing');
    const signatureImageId = randomUUID();
    await (walkId
      ? admin.update('safetyWalk', walkId, {
          ...passedWith(),
          locked: true,
          signerName: 'Sample Admin',
          signedAt: new Date().toISOString(),
          signatureImageId,
        })
      : job.sign('a', { signatureImageId }));
    await withdraw(defectId);
    await job.upload('signature', signatureBytes(), signatureImageId);

    const id = walkId || stageResultId(job.itpId, 'a');
    const { words } = await sealedOf(admin, id);
    expect(words).toContain(
      'Defect open when the signature arrived, withdrawn when sealed: Honeycombing',
    );
    expect(words).not.toMatch(/Wrong lot|no failed items/);
  },
);

test('a note that was replaced before signing stays in the history, and out of the PDF', async () => {
  await admin.push(recording({ note: 'Hopeless crew' }));
  const seal = await sealed({
    results: [{ itemId: '1', outcome: 'pass', note: 'Swept' }],
  });
  expect(JSON.stringify(seal)).not.toContain('Hopeless');
  const { edits } = await admin.one(seal.table, seal.record.id);
  expect(JSON.stringify(edits)).toContain('Hopeless');
});

test('a stage whose signer did not see a reading is not called free of failures', async () => {
  await colleague.push(recording({ reading: 185 }));
  const { words } = await sealed();
  expect(words).toContain('Signed, with differences');
  expect(words).not.toContain('no failed items');
});

describe('a certificate', () => {
  const certified = async (id, certificateId) => ({
    id,
    party: `Engineer ${id}`,
    name: `Sample ${id}`,
    company: 'Sample Structural',
    role: 'Director',
    signedAt: new Date().toISOString(),
    certificateId: certificateId ?? (await job.upload('photo', photoBytes())),
  });
  const withdrawing = id =>
    job.stageItem('a', { withdrawPart: { id, reason: `Wrong job ${id}` } });

  test('that was withdrawn before signing is nowhere in the PDF', async () => {
    const countersignatures = [await certified('one')];
    await admin.push(
      job.stageItem('a', { ...passedWith(), countersignatures }),
      withdrawing('one'),
    );
    expect(JSON.stringify(await sealed())).not.toMatch(/Wrong job|Sample one/);
  });

  test('that is withdrawn or added after the signature is stated, each of them', async () => {
    const countersignatures = [await certified('one'), await certified('two')];
    const adding = async id =>
      job.stageItem('a', {
        ...passedWith(),
        countersignatures: [await certified(id)],
      });
    const late = [
      withdrawing('one'),
      withdrawing('two'),
      await adding('three'),
      await adding('four'),
    ];
    const { words } = await sealed({ countersignatures }, () =>
      colleague.push(...late),
    );
    expect(words).toMatch(/Wrong job one.*Wrong job two/s);
    expect(words).toMatch(/Sample three.*Sample four/s);
  });

  test('that comes late is stated without the fingerprint of its results', async () => {
    const countersignatures = [{ ...(await certified('one')), covers: 'abc' }];
    const { words } = await sealed({}, () =>
      colleague.push(job.stageItem('a', { countersignatures })),
    );
    expect(words).toContain('Sample one');
    expect(words).not.toContain('Results fingerprint');
  });

  test('that has not come, or is declared missing, is stated in the later stages', async () => {
    const { projectId } = job;
    const certificateId = randomUUID();
    await admin.announce(projectId, 'photo', await photoBytes(), certificateId);
    const countersignatures = [await certified('one', certificateId)];
    const recordId = await job.sign('a', { countersignatures });
    const said =
      'Stage 1, Pour 1: the server had not received the certificate given for Engineer one.';
    const next = await sealedOf(admin, await job.sign('b'));
    expect(next.words).toContain(`${said}\n`);
    expect(next.words).not.toContain('no failed items');
    await admin.create('missingPhotos', {
      projectId,
      recordId,
      fileIds: [certificateId],
      reason: 'The phone was stolen',
    });
    const { words } = await sealedOf(admin, await job.sign('c'));
    expect(words).toContain(`${said} An admin declared it missing.`);
  });

  describe('on a lot with details', () => {
    const setMix = value =>
      admin.update('itp', job.itpId, { details: [{ id: 'mix', value }] });
    const mix = value => [{ id: 'mix', label: 'Mix', value }];
    const countersign = async more => {
      const one = { ...(await certified('one')), ...more };
      await admin.push(
        job.stageItem('a', { ...passedWith(), countersignatures: [one] }),
      );
      return one;
    };
    const CHANGED =
      'Mix: N40 when countersigned by Sample one, and N25 when signed.';
    beforeEach(async () => {
      const details = [{ id: 'mix', label: 'Mix' }];
      await admin.update('itpTemplate', job.templateId, { details });
      await admin.create('itpMove', { itpId: job.itpId });
      await setMix('N40');
    });

    test('does not vouch for one that changed after it, whatever the signer sends', async () => {
      const one = await countersign();
      await setMix('N25');
      const { words } = await sealed({
        countersignatures: [{ ...one, details: mix('N25') }],
      });
      expect(words).toContain(CHANGED);
      expect(words).not.toContain('no failed items');
    });

    test('does not vouch for a change that its device had not seen', async () => {
      await setMix('N25');
      const one = await countersign({ details: mix('N40') });
      const { words } = await sealed({ countersignatures: [one] });
      expect(words).toContain(CHANGED);
    });

    test('adds no notice where they stayed the same', async () => {
      const countersignatures = [await countersign()];
      expect((await sealed({ countersignatures })).notices).toEqual([]);
    });
  });

  test('that is a photo, and never comes, leaves the stage with proof missing', async () => {
    const { projectId } = job;
    const certificateId = randomUUID();
    await admin.announce(projectId, 'photo', await photoBytes(), certificateId);
    const countersignatures = [await certified('one', certificateId)];
    const { words } = await sealed({ countersignatures }, () =>
      admin.create('missingPhotos', {
        projectId,
        recordId: stageResultId(job.itpId, 'a'),
        fileIds: [certificateId],
        reason: 'The phone was stolen',
      }),
    );
    expect(words).toContain('Signed, with proof missing');
  });
});

describe('an ITP that has moved to another version', () => {
  const [first, second, third] = plainStages(3);
  const moveTo = async stages => {
    await admin.update('itpTemplate', job.templateId, { stages });
    await admin.create('itpMove', { itpId: job.itpId });
  };

  test('says what that version asks of a stage that was signed in the old one', async () => {
    const points = [{ party: 'Engineer', codes: ['H'] }];
    const items = [...first.items, { id: '2', text: 'Shear ties', points }];
    await moveTo([{ ...first, items }, second, third]);
    const { words } = await sealed({ templateVersion: 1 });
    expect(words).toContain(
      [
        'This was signed in version 1, and the server had the ITP in version 2.',
        'That version makes this stage a hold point.',
        'That version asks for a countersignature that this lacks: Engineer',
        'That version has an item that this lacks, or words differently: Shear ties',
      ].join('\n'),
    );
    expect(words).not.toContain('no failed items');
  });

  test('states a Fail that arrives for an item that the move took away', async () => {
    await moveTo([first, third]);
    await colleague.push(
      job.stageItem('b', {
        templateVersion: 1,
        results: [{ itemId: '1', outcome: 'fail' }],
      }),
    );
    const { words } = await sealed();
    expect(words).toContain('Fail in Pour 2: Formwork is clean');
    expect(words).not.toContain('no failed items');
  });

  test('says in each later stage that a hold was signed without its engineer', async () => {
    const held = { ...first, holdPoint: true, countersigners: ['Engineer'] };
    await moveTo([held, second, third]);
    await job.sign('a', { templateVersion: 1 });
    for (const stageId of ['b', 'c']) {
      const { words } = await sealedOf(admin, await job.sign(stageId));
      expect(words).toContain(
        'Stage 1, Pour 1: signed in another version, without the countersignature that version 2 asks for: Engineer',
      );
      expect(words).not.toContain('no failed items');
    }
  });

  test('gains no notice where all was done in the new one', async () => {
    await colleague.push(job.stageItem('b', passedWith()));
    await moveTo([first, third]);
    const { words, notices } = await sealed({ templateVersion: 2 });
    expect(notices).toEqual([]);
    expect(words).toContain('Signed with no failed items');
  });
});
