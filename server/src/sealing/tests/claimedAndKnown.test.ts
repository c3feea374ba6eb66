import { randomUUID } from 'node:crypto';
import { siteDate, stageResultId } from '@site-records/domain';
import { watchSeals } from '../../testing/printedWords';
import { signatureBytes } from '../../testing/sampleJob';
import { passedWith, plainStages, sealingJob } from '../../testing/sealing';
import { testServer } from '../../testing/testServer';

const HOUR = 60 * 60_000;
const ITEMS = [{ id: '1', text: 'Formwork is clean' }];

const sealedOf = watchSeals();
let server, admin, colleague, job;

beforeAll(async () => {
  server = await testServer();
  admin = await server.newCompany();
  colleague = await server.newMember(admin, 'member');
});
afterAll(() => server.stop());
beforeEach(async () => {
  const [first, ...rest] = plainStages(3);
  job = await sealingJob(admin, [{ ...first, holdPoint: true }, ...rest]);
});

const inHours = hours => new Date(Date.now() + hours * HOUR).toISOString();

const pushed = async (api, ...items) =>
  (await api.push(...items)).map(result => result.status);

const sealed = id => sealedOf(admin, id);

/** Each kind of signed record: an item that changes it, and the fields of a defect on it. */
const KINDS = {
  stage: async () => ({
    id: stageResultId(job.itpId, 'a'),
    item: payload => job.stageItem('a', payload),
    results: passedWith(),
    source: { sourceItpId: job.itpId, sourceStageId: 'a' },
  }),
  async walk() {
    const { projectId } = job;
    const walk = { projectId, name: 'Weekly walk', items: ITEMS };
    const id = await admin.create('safetyWalk', walk);
    const head = { op: 'update', table: 'safetyWalk', recordId: id };
    return {
      id,
      item: payload => ({ ...head, payload }),
      results: passedWith(),
      source: { sourceWalkId: id },
    };
  },
  async day() {
    const id = randomUUID();
    const date = siteDate(inHours(-72), 'Australia/Sydney');
    const head = { op: 'create', table: 'diarySignoff', recordId: id };
    const { projectId } = job;
    return {
      id,
      item: payload => ({ ...head, payload: { projectId, date, ...payload } }),
    };
  },
};

/** Its signature's image is held back until `release`, so that things can happen between signing and sealing. */
async function signable(kind) {
  const record = await KINDS[kind]();
  const signatureImageId = randomUUID();
  const signing = more =>
    record.item({
      ...record.results,
      locked: true,
      signerName: 'Sample Admin',
      signedAt: inHours(0),
      signatureImageId,
      ...more,
    });
  return {
    ...record,
    signing,
    sign: async more =>
      expect(await pushed(admin, signing(more))).toEqual([200]),
    async release() {
      await job.upload('signature', signatureBytes(), signatureImageId);
      return sealed(record.id);
    },
    raise: (title, more) =>
      admin.create('defect', {
        projectId: job.projectId,
        title,
        sourceItemId: '1',
        ...record.source,
        ...more,
      }),
  };
}

const resultItem = (record, result) =>
  record.item({ results: [{ itemId: '1', ...result }] });

describe.each(['stage', 'walk', 'day'])('a %s', kind => {
  let record;
  beforeEach(async () => {
    record = await signable(kind);
  });

  test('that is honest names the account, and carries no notice', async () => {
    await record.sign();
    const { words, account, notices } = await record.release();
    const { id, email } = admin.member;
    expect(account).toEqual({ id, name: 'Sample Admin', email });
    expect(words).toContain('Signed by\nSample Admin\nSample Builders');
    expect(words).toContain(`Sent from the account of Sample Admin, ${email}`);
    expect(words).toMatch(/^Signed (with no failed items|off)$/m);
    expect(notices).toEqual([]);
  });

  test('signed in a colleague’s name shows whose account it was', async () => {
    await record.sign({ signerName: 'Sample member' });
    const { words, account } = await record.release();
    expect(words).toContain(
      'Signed by\nSample member\nName as typed. Account: Sample Admin',
    );
    expect(words).toContain(admin.member.email);
    expect(account.name).toBe('Sample Admin');
  });

  test('signed after the server received it says that the time cannot be right', async () => {
    await record.sign({ signedAt: inHours(1) });
    expect((await record.release()).words).toMatch(
      /time cannot be right.\nSample Admin signed on .*, but the server already had the signature/,
    );
  });

  test('keeps the project as it was when the signature arrived', async () => {
    const renaming = {
      op: 'update',
      table: 'project',
      recordId: job.projectId,
      payload: { name: 'Renamed', timeZone: 'Australia/Perth' },
    };
    expect(await pushed(admin, record.signing(), renaming)).toEqual([200, 200]);
    const { words, project } = await record.release();
    expect(project).toMatchObject({
      name: 'Harbour Townhouses',
      timeZone: 'Australia/Sydney',
    });
    expect(words).not.toMatch(/Renamed|UTC\+08/);
  });

  test('signed offline keeps the project as the signer saw it, but not as it never was', async () => {
    const renamed = { name: 'Renamed', timeZone: 'Australia/Perth' };
    await admin.update('project', job.projectId, renamed);
    await record.sign({
      projectAsSigned: {
        name: 'Harbour Townhouses',
        timeZone: 'Australia/Sydney',
        siteAddress: 'Somewhere else',
      },
    });
    const { words, project } = await record.release();
    expect(project).toMatchObject({
      name: 'Harbour Townhouses',
      timeZone: 'Australia/Sydney',
      siteAddress: '12 Example St, Newcastle',
    });
    expect(words).not.toMatch(/Renamed|UTC\+08|Somewhere else/);
  });

  test('whose signature is lost is sealed once an admin declares it missing', async () => {
    const signatureImageId = randomUUID();
    await record.sign({ signatureImageId });
    await admin.create('missingPhotos', {
      projectId: job.projectId,
      recordId: record.id,
      fileIds: [signatureImageId],
      reason: 'The phone was stolen',
    });
    expect((await sealed(record.id)).words).toMatch(
      /Signed, with proof missing.*1 signature declared missing\nBy Sample Admin, .*: The phone was stolen/s,
    );
  });
});

describe.each(['stage', 'walk'])('a %s’s checklist', kind => {
  let record;
  beforeEach(async () => {
    record = await signable(kind);
  });

  const fail = () =>
    colleague.push(
      resultItem(record, { outcome: 'fail', reading: 12, note: 'Sawdust' }),
    );

  test.each(['before', 'after'])(
    'states a Fail that arrived %s the signature, unseen',
    async when => {
      const steps = [fail, record.sign];
      for (const step of when === 'before' ? steps : steps.reverse()) {
        await step();
      }
      for (const { id } of await admin.all('conflict')) {
        await admin.update('conflict', id, { status: 'settled' });
      }
      const { words, context } = await record.release();
      expect(words).not.toContain('no failed items');
      expect(words).toContain('1 failed item not seen by the signer');
      expect(words).toMatch(
        /Formwork is clean: Fail, recorded by Sample member · reading 12 · Sawdust/,
      );
      expect(context).toMatchObject({
        unseenFails: [{ itemId: '1', by: 'Sample member', note: 'Sawdust' }],
        keptApart: [],
      });
    },
  );

  test('states a note and a reading that the signer did not see, and no Fail that was taken back', async () => {
    await colleague.push(resultItem(record, { outcome: 'fail', reading: 7 }));
    await record.sign();
    await colleague.push(
      resultItem(record, { note: 'Draft' }),
      resultItem(record, { outcome: 'pass', note: 'Blown out since' }),
    );
    const { words, context } = await record.release();
    expect(context.keptApart).toEqual([
      { by: 'Sample member', said: 'Formwork is clean · Reading: 7' },
      {
        by: 'Sample member',
        said: 'Formwork is clean · Note: Blown out since',
      },
    ]);
    expect(words).toContain('Blown out since (from Sample member)');
    expect(words).not.toMatch(/Fail|Draft/);
  });

  test('shows a defect though the clock was put back before signing, and says so', async () => {
    await record.raise('Honeycombing');
    await record.sign({ signedAt: inHours(-1) });
    const { words } = await record.release();
    expect(words).toContain('Defect open when sealed: Honeycombing');
    expect(words).not.toContain('no failed items');
    expect(words).toMatch(
      /time cannot be right.\n.*, which is before this (ITP|walk) was started/,
    );
  });

  test('shows that a defect was open at signing, though its closing is dated earlier and came in the same push', async () => {
    const recordId = await record.raise('Honeycombing');
    const steps = ['in_progress', 'ready_for_check', 'closed'].map(status => ({
      op: 'update',
      table: 'defect',
      recordId,
      at: inHours(-1),
      payload: { status },
    }));
    expect(await pushed(admin, record.signing(), ...steps)).not.toContain(422);
    expect((await record.release()).words).toContain(
      'Defect open when the signature arrived, closed when sealed: Honeycombing',
    );
  });
});

test('the next stages state an unseen Fail and an open defect, whatever their clocks say', async () => {
  const record = await signable('stage');
  await colleague.push(resultItem(record, { outcome: 'fail' }));
  await record.sign({ signedAt: inHours(0.05) });
  await record.raise('Honeycombing');
  await colleague.push(
    job.stageItem('b', { results: [{ itemId: '1', outcome: 'fail' }] }),
  );
  await job.sign('b', { signedAt: inHours(0.05) });
  const { words } = await sealed(await job.sign('c'));
  expect(words).toMatch(/Previous stage\nPour 2, signed/);
  expect(words).toContain(
    'Stage 1, Pour 1: the server holds 1 Fail on this earlier hold point that its signer did not see.',
  );
  for (const stage of ['Pour 1', 'Pour 2']) {
    expect(words).toContain(
      `Fail in ${stage}, not seen by its signer: Formwork is clean`,
    );
  }
  expect(words).toContain('Defect open: Honeycombing');
  expect(words).toContain('Signed; the lot has 2 failed items');
});

test.each(['before', 'after'])(
  'a table’s row that arrived %s the signature, unseen, is stated',
  async when => {
    const table = {
      columns: [{ id: 'slump', label: 'Slump', kind: 'number' }],
    };
    const items = [{ id: '1', text: 'Trucks', table }];
    job = await sealingJob(admin, [{ id: 'a', title: 'Pour', items }]);
    const row = (id, value) => ({ id, cells: [{ columnId: 'slump', value }] });
    const signatureImageId = randomUUID();
    const steps = [
      () =>
        colleague.push(
          job.stageItem('a', {
            results: [{ itemId: '1', rows: [row('one', 80), row('two', 185)] }],
          }),
        ),
      () =>
        job.sign('a', {
          signatureImageId,
          results: [{ itemId: '1', outcome: 'pass', rows: [row('one', 80)] }],
        }),
    ];
    for (const step of when === 'before' ? steps : steps.reverse()) {
      await step();
    }
    await job.upload('signature', signatureBytes(), signatureImageId);
    const { context } = await sealed(stageResultId(job.itpId, 'a'));
    expect(context.keptApart).toEqual([
      {
        by: 'Sample member',
        said: expect.stringMatching(/Trucks.*Slump.*185/),
      },
    ]);
    expect(context.keptApart[0].said).not.toContain('80');
  },
);

test('a stage dated before the hold point that released it says so', async () => {
  await job.sign('a', { signedAt: inHours(0.08) });
  const id = await job.sign('b', { signedAt: inHours(-0.05) });
  expect((await sealed(id)).words).toContain(
    'which is before stage 1 was signed',
  );
});

test('a countersignature says on whose device it was taken, and its time is checked too', async () => {
  const image = await colleague.upload(
    job.projectId,
    'signature',
    await signatureBytes(),
  );
  const countersignatures = [
    {
      id: 'one',
      party: 'Engineer',
      name: 'Sample Engineer',
      company: 'Sample Structural',
      role: 'Director',
      signedAt: inHours(-24),
      signatureImageId: image.id,
    },
  ];
  await colleague.push(
    job.stageItem('a', { ...passedWith(), countersignatures }),
  );
  const { words } = await sealed(await job.sign('a', { countersignatures }));
  expect(words).toContain('On the device of Sample member');
  expect(words).toMatch(
    /Sample Engineer signed on .* before this ITP was started/,
  );
});

test.each(['1000-01-01T00:00:00Z', '2999-12-31T23:59:59Z'])(
  'a stage signed at %s is sealed, with its notice',
  async signedAt => {
    const { notices } = await sealed(await job.sign('a', { signedAt }));
    expect(notices).toEqual(['A device’s time cannot be right.']);
  },
);

test('a day of any date is sealed', async () => {
  const record = await signable('day');
  await record.sign({ date: '1000-01-01' });
  expect((await record.release()).words).toContain('January 1000');
});
