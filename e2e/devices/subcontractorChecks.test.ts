import {
  actorOf,
  conflictType,
  itpStageResultType,
  itpType,
  mayWithdraw,
  projectType,
  stagesReturned,
  stagesSentBack,
  stagesSubmitted,
  stagesToCheck,
  stagesToVerify,
  stageResultId,
} from '@site-records/domain';
import { assignItps } from '../../app/src/features/itp/application/checkStage';
import {
  cautionsOn,
  readStagesToSign,
} from '../../app/src/features/itp/application/manyLots';
import { SLAB_STAGES } from '../../domain/src/testing/sampleRecords';
import { watchSeals } from '../../server/src/testing/printedWords';
import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { dataUri, setDevices } from '../support/devices';
import { syncInTurn, workOn } from '../support/inspector';
import { checkOn, sendBack } from '../support/subcontractor';

const site = setDevices();
const printed = watchSeals();

const CURING = {
  id: 'curing',
  title: 'Curing',
  items: [{ id: 'wet', text: 'Kept wet' }],
};

const PASSED = { grid: 'pass', levels: 'pass' };

/** An ITP that the admin has assigned, on their device and the subcontractor's. */
async function assignedLot() {
  const admin = await site.server.newCompany();
  const job = await sampleJob(admin, [...SLAB_STAGES, CURING]);
  const firm = await site.server.newMember(admin, 'subcontractor', {
    displayName: 'Sample Concrete',
  });
  const ours = workOn(await site.deviceOf(admin), job.itpId, 'set-out');
  const theirs = checkOn(await site.deviceOf(firm), job.itpId, 'set-out');
  const told = { ours: [], theirs: [] };
  ours.device.notifier.register(text => told.ours.push(text));
  theirs.device.notifier.register(text => told.theirs.push(text));
  await assignItps(ours.device, [job.itpId], firm.member.id);
  await syncInTurn(ours, theirs);

  async function today({ device }, { member }) {
    const project = await device.records.get(projectType, job.projectId);
    const actor = actorOf(member);
    const sources =
      member.role === 'admin'
        ? [stagesToVerify, stagesSentBack]
        : [stagesReturned, stagesToCheck, stagesSubmitted];
    const lines = [];
    for (const source of sources) {
      const found = await source.lines(device.records, { actor, project });
      lines.push(...found.map(({ title }) => `${source.many}: ${title}`));
    }
    return lines;
  }
  const stageId = stageResultId(job.itpId, 'set-out');
  return { admin, firm, job, ours, theirs, told, today, stageId };
}

const photoOn = async ({ device }, { projectId }) =>
  device.files.keep(projectId, 'photo', dataUri(await photoBytes()));

test('a stage is submitted, returned, submitted again and verified, and each side is told', async () => {
  const lot = await assignedLot();
  const { admin, firm, job, ours, theirs, told, today } = lot;
  const title = 'Set-out · Lot 4';
  const todays = async () => [
    ...(await today(ours, admin)),
    ...(await today(theirs, firm)),
  ];
  expect(await todays()).toEqual([`stages to check: ${title}`]);

  await theirs.mark({ grid: 'pass' });
  await expect(theirs.submit()).rejects.toThrow('Item 2 needs an outcome');
  await syncInTurn(theirs, ours);
  expect(await ours.stage()).toBeUndefined();
  expect(await mayWithdraw(ours.device.records, job.itpId)).toBe(false);
  await theirs.mark({ levels: 'pass' });
  await theirs.submit();
  await syncInTurn(theirs, ours);
  expect(await todays()).toEqual([
    `stages to verify: Verify ${title}`,
    'stages to check: Pre-pour · Lot 4',
  ]);

  await sendBack(ours, 'No photo of the grid');
  await syncInTurn(ours, theirs);
  expect(await todays()).toEqual([
    `stages sent back: ${title}`,
    `stages returned: ${title}`,
  ]);
  const photoId = await photoOn(theirs, job);
  await theirs.record({ itemId: 'grid', photoIds: [photoId] });
  await theirs.submit();
  await syncInTurn(theirs, ours);
  await ours.mark({ levels: 'fail' });
  await ours.sign();
  await syncInTurn(ours, theirs);

  expect(await todays()).toEqual(['stages to check: Pre-pour · Lot 4']);
  expect(told).toEqual({
    ours: [`Ready to verify: ${title}`, `Ready to verify: ${title}`],
    theirs: [
      'New ITP assigned to you: Slab on ground · Lot 4',
      `Returned to you: ${title}`,
      `Stage signed: ${title}`,
    ],
  });
  const { words, signers, files, notices } = await printed(admin, lot.stageId);
  expect(signers.map(({ role, name }) => `${role} ${name}`)).toEqual([
    'Signed by Sample Supervisor',
    'Checked by the subcontractor Sample Foreman',
  ]);
  expect(words).toContain(
    `From the account of Sample Concrete, ${firm.member.email}`,
  );
  expect(words).toContain('1.2\nLevels checked\nOutcome\nPass\nFail');
  expect(words).toContain('No photo of the grid');
  expect(files.map(file => file.id)).toContain(photoId);
  expect(notices).toEqual([]);

  const events = itpStageResultType.diary(await ours.stage());
  const entries = [];
  for (const { describe } of events) {
    entries.push((await describe(ours.device.records)).title);
  }
  expect(entries).toEqual(
    ['submitted', 'returned', 'submitted', 'signed'].map(
      step => `Set-out ${step}`,
    ),
  );
});

test('what the verifier changed stands when the stage is submitted again', async () => {
  const { ours, theirs } = await assignedLot();
  await theirs.mark({ grid: 'fail', levels: 'pass' });
  await theirs.submit();
  await syncInTurn(theirs, ours);
  await ours.mark({ levels: 'fail' });
  await sendBack(ours, 'Levels are out');
  await syncInTurn(ours, theirs);
  await theirs.record({ itemId: 'grid', outcome: 'pass' });
  await theirs.record({ itemId: 'levels', note: 'Packed up' });
  await theirs.submit();
  await syncInTurn(theirs, ours);
  expect((await ours.stage()).results).toMatchObject([
    { itemId: 'grid', outcome: 'pass' },
    {
      itemId: 'levels',
      outcome: 'fail',
      note: 'Packed up',
      recordedBy: ours.device.account.memberId,
    },
  ]);
});

test('nothing is submitted past a hold point until it is signed, on the device or over the API', async () => {
  const { firm, job, ours, theirs } = await assignedLot();
  const curing = theirs.in('curing');
  await curing.mark({ wet: 'pass' });
  await expect(curing.submit()).rejects.toThrow('“Pre-pour” to be released');
  await syncInTurn(theirs);
  const signatureImageId = job.itpId;
  const submissions = [{ id: 'a', signerName: 'Sample', signatureImageId }];
  expect(
    await firm.update('stageCheck', curing.id, { submissions }),
  ).toMatchObject({ status: 424 });

  await ours.mark(PASSED);
  await ours.sign();
  await ours.in('pre-pour').mark({ cover: 'pass' });
  await ours.in('pre-pour').sign();
  await syncInTurn(ours, theirs);
  await curing.submit();
  await syncInTurn(theirs, ours);
  expect((await ours.in('curing').stage()).submissions).toHaveLength(1);
});

test.each(['before', 'after'])(
  'a submitted Fail that arrives %s a signature which never saw it is outstanding',
  async when => {
    const { admin, ours, theirs, stageId } = await assignedLot();
    await theirs.mark({ grid: 'fail', levels: 'pass' });
    await theirs.submit();
    await ours.mark(PASSED);
    await ours.sign();
    await (when === 'before'
      ? syncInTurn(theirs, ours)
      : syncInTurn(ours, theirs, ours));
    expect((await ours.stage()).results[0].outcome).toBe('pass');
    await ours.standing();
    expect((await ours.outstanding()).map(one => one.itemId)).toEqual(['grid']);
    const { signers, words } = await printed(admin, stageId);
    expect(signers).toHaveLength(1);
    if (when === 'before') {
      expect(words).toContain('1 failed item not seen by the signer');
    }
  },
);

test.each([
  ['a stage that they had begun', true],
  ['their first work on the project', false],
])(
  'after a reassignment, %s is kept apart, with its photo',
  async (_, begun) => {
    const { admin, job, ours, theirs, told } = await assignedLot();
    if (begun) {
      await theirs.mark({ grid: 'pass' });
      await syncInTurn(theirs);
    }
    const photoId = await photoOn(theirs, job);
    await theirs.mark(PASSED);
    await theirs.record({
      itemId: 'grid',
      note: 'Unsent',
      photoIds: [photoId],
    });
    await theirs.submit();
    const next = await site.server.newMember(admin, 'subcontractor');
    await syncInTurn(ours);
    await assignItps(ours.device, [job.itpId], next.member.id);
    await syncInTurn(ours, theirs, theirs, ours);

    const { records } = theirs.device;
    expect(await records.get(itpType, job.itpId)).toBeUndefined();
    expect(await records.list(projectType)).toEqual([]);
    expect(told.theirs.at(-1)).toMatch(/did not apply/);
    expect(await ours.stage()).toBeUndefined();
    for (const device of [ours.device, theirs.device]) {
      const kept = await device.records.list(conflictType);
      expect(kept.map(one => one.reason)).toEqual(
        Array(3).fill('after_reassignment'),
      );
      expect(JSON.stringify(kept)).toContain('Unsent');
    }
    expect(await admin.one('file', photoId)).toMatchObject({ uploaded: true });
    expect(JSON.stringify(await next.pull())).not.toMatch(/Unsent|Foreman/);
    expect(await next.all('itp')).toHaveLength(1);
  },
);

test('a Fail that was submitted and returned, unseen by the signer, is outstanding', async () => {
  const { admin, job, ours, theirs } = await assignedLot();
  const colleague = ours.on(
    await site.deviceOf(await site.server.newMember(admin, 'member')),
  );
  await theirs.mark({ grid: 'fail', levels: 'pass' });
  await theirs.submit();
  await syncInTurn(theirs, colleague);
  await sendBack(colleague, 'Set it out again');
  await ours.mark(PASSED);
  await ours.sign();
  await syncInTurn(colleague, ours);
  expect(await ours.outstanding()).toMatchObject([
    { itemId: 'grid', fails: [{ itpId: job.itpId }] },
  ]);
});

test('a subcontractor’s Fail under the site team’s Pass is not signed with other lots until it is ticked', async () => {
  const { job, ours, theirs } = await assignedLot();
  await ours.mark(PASSED);
  await theirs.mark({ grid: 'fail', levels: 'pass' });
  await theirs.submit();
  await syncInTurn(ours, theirs, ours);
  const scope = { ...job, stageId: 'set-out' };
  const lots = await readStagesToSign(ours.device.records, scope);
  expect(lots.map(cautionsOn)).toEqual([['The subcontractor failed an item']]);
});

test('a return that meets a signature is kept as a conflict, and returns nothing', async () => {
  const { admin, ours, theirs, stageId } = await assignedLot();
  const member = await site.server.newMember(admin, 'member');
  await theirs.mark(PASSED);
  await theirs.submit();
  await syncInTurn(theirs, ours);
  const other = ours.on(await site.deviceOf(member));
  await sendBack(other, 'Too late');
  await ours.sign();
  await syncInTurn(ours, other, theirs);
  expect((await theirs.check()).status).toBe('submitted');
  expect(await admin.all('conflict')).toMatchObject([
    { reason: 'after_signing', other: { returns: [{ reason: 'Too late' }] } },
  ]);
  expect((await printed(admin, stageId)).signers).toHaveLength(2);
});

test('a move to a newer version keeps a check’s unaltered items, and asks for it again', async () => {
  const { admin, job, ours, theirs } = await assignedLot();
  await theirs.mark(PASSED);
  await theirs.submit();
  await syncInTurn(theirs);
  await theirs.in('pre-pour').mark({ cover: 'pass' });
  const stages = structuredClone([...SLAB_STAGES, CURING]);
  stages[0].items[1].text = 'Levels within 5 mm';
  stages[1].items[0].text = 'Cover to all steel';
  await admin.update('itpTemplate', job.templateId, { stages });
  await admin.create('itpMove', { itpId: job.itpId });
  await syncInTurn(theirs, ours);

  expect(await theirs.check()).toMatchObject({
    status: 'open',
    results: [{ itemId: 'grid' }],
  });
  expect((await theirs.in('pre-pour').check()).results).toEqual([]);
  expect(await theirs.device.records.list(conflictType)).toMatchObject([
    { reason: 'moved_on', other: { results: [{ itemId: 'cover' }] } },
  ]);
  expect((await ours.stage()).submissions).toMatchObject([
    { returned: { reason: 'The plan moved to version 2.' } },
  ]);
});
