import { randomUUID } from 'node:crypto';
import {
  readFamily,
  signedPastNcrs,
  stageResultId,
} from '@site-records/domain';
import { countItps } from '../../app/src/features/itp/application/findItps';
import { readNcrContext } from '../../app/src/features/itp/application/ncrs';
import { rowOf, TRUCKS } from '../../domain/src/testing/samplePlans';
import { watchSeals } from '../../server/src/testing/printedWords';
import { setArchives } from '../support/archives';
import { setDevices } from '../support/devices';
import { syncInTurn } from '../support/inspector';
import { enterResults, raiseNcrOn } from '../support/laboratory';
import { lotOf, todayOf } from '../support/pouredLot';

const site = setDevices();
const disk = setArchives();
const sealed = watchSeals();

const STAGES = [
  { id: 'steel', title: 'Steel', items: [{ id: 'cover', text: 'Cover' }] },
  { id: 'pour', title: 'Pour', items: [{ id: 'finish', text: 'Finish' }] },
];

/** Its first stage is signed with a Fail, and its second is ready to sign. */
async function failedLot() {
  const lot = await lotOf(site, STAGES);
  await lot.a.mark({ cover: 'fail' });
  await lot.a.sign();
  await lot.a.in('pour').mark({ finish: 'pass' });
  await syncInTurn(lot.a, lot.b);
  return lot;
}

const flagged = async ({ device, itpId }) =>
  signedPastNcrs(await readFamily(device.records, itpId)).map(
    one => one.stageId,
  );

test('an NCR holds later stages until another approves it, and its sealed close clears the Fail', async () => {
  const { admin, projectId, a, b } = await failedLot();
  const ncr = await raiseNcrOn(a, 'cover', 'use_as_is');
  expect((await ncr.seen()).number).toBeNull();
  await expect(a.in('pour').sign()).rejects.toThrow('must be approved');
  const again = (await a.reinspect('all')).in('pour');
  await again.mark({ finish: 'pass' });
  await expect(again.sign()).rejects.toThrow('must be approved');
  await expect(ncr.approve()).rejects.toThrow('other than the NCR’s author');
  await expect(ncr.close()).rejects.toThrow('needs an approved disposition');

  await syncInTurn(a, b);
  expect(await todayOf(a, 'ncrOpen')).toMatchObject([
    { title: 'NCR 1: Cover', waitingOn: 'Another approver' },
  ]);
  expect((await todayOf(b, 'ncrOpen'))[0].waitingOn).toBeUndefined();
  await ncr.on(b).approve();
  await syncInTurn(b, a);
  await a.in('pour').sign();
  expect(await a.standing()).toBe(
    'Complete, 1 failed item outstanding, 1 NCR open',
  );
  expect((await countItps(a.device.records, { projectId })).ncr).toBe(1);

  await ncr.close();
  await syncInTurn(a, b);
  expect(await b.standing()).toBe('Complete');
  expect(await flagged(b)).toEqual([]);
  expect(await todayOf(b, 'ncrOpen')).toEqual([]);
  const { words, notices } = await sealed(admin, ncr.id);
  expect(words).toMatch(/NCR 1\n.*\nClosed: use as is/);
  expect(words).toMatch(
    /Disposition approved by\nSample Approver\nName as typed. From the account of/,
  );
  expect(notices).toEqual([]);
  expect((await admin.update('ncr', ncr.id, { cause: 'Other' })).status).toBe(
    409,
  );
  await syncInTurn(b);
  const archive = await disk.exportFrom(b.device);
  expect(archive.sheet('NCRs')).toMatchObject([
    { Number: '1', Disposition: 'Use as is', Status: 'Closed' },
  ]);
  expect(
    archive
      .sheet('Diary entries')
      .map(row => Object.values(row).join())
      .join(),
  ).toMatch(/NCR raised.*NCR approved.*NCR closed/);
});

test.each([
  ['the NCR', ['a', 'b']],
  ['the signature', ['b', 'a']],
])(
  'a stage signed offline meanwhile stands and is flagged, when %s arrives first',
  async (first, order) => {
    const lot = await failedLot();
    const { admin, itpId, a, b } = lot;
    const ncr = await raiseNcrOn(a, 'cover');
    await b.in('pour').sign();
    await syncInTurn(...[...order, ...order].map(name => lot[name]));
    expect(await a.standing()).toBe(
      'Complete, 1 failed item outstanding, 1 NCR open',
    );
    expect(await flagged(b)).toEqual(['pour']);
    if (first === 'the NCR') {
      const { notices } = await sealed(admin, stageResultId(itpId, 'pour'));
      expect(notices).toContain(
        'An NCR held this stage, and its signer had not seen that NCR approved.',
      );
    }
    await ncr.approve();
    await ncr.close();
    await syncInTurn(a);
    expect((await sealed(admin, ncr.id)).words).toContain(
      'had not seen this NCR approved.\nPour',
    );
  },
);

test('a program that does not say what its signer saw waits for the approval', async () => {
  const { admin, itpId, a } = await failedLot();
  const ncr = await raiseNcrOn(a);
  await syncInTurn(a);
  const sign = () =>
    admin.update('itpStageResult', stageResultId(itpId, 'pour'), {
      results: [{ itemId: 'finish', outcome: 'pass' }],
      ...{ locked: true, signerName: 'Sample Supervisor' },
      ...{ signedAt: new Date().toISOString(), signatureImageId: randomUUID() },
    });
  expect((await sign()).status).toBe(424);
  await ncr.approve();
  await syncInTurn(a);
  expect((await sign()).status).toBe(200);
  await syncInTurn(a);
  expect(await flagged(a)).toEqual([]);
});

test('an approval covers the words that were shown, and nobody overrules a refusal', async () => {
  const { admin, a, b } = await failedLot();
  const ncr = await raiseNcrOn(a, 'cover');
  const status = async () => (await ncr.seen()).status;
  await syncInTurn(a, b);
  await ncr.on(b).approve();
  await ncr.change({ disposition: 'use_as_is' });
  await syncInTurn(a, b, a);
  expect(await status()).toBe('open');

  await ncr.change({ disposition: 'rework', proposal: 'Re-chair the mesh' });
  await syncInTurn(a, b);
  await expect(ncr.on(b).refuse('')).rejects.toThrow('needs a reason');
  await ncr.on(b).refuse('Chairs are too low');
  await ncr.approve();
  await syncInTurn(a, b, a);
  expect(await status()).toBe('open');
  await ncr.on(b).approve();
  await syncInTurn(b, a);
  await ncr.close();
  await syncInTurn(a);
  expect((await sealed(admin, ncr.id)).words).toMatch(
    /Earlier decisions[^]*Not approved[^]*Chairs are too low/,
  );
});

test('a member cannot pass a decision off as a colleague’s, or as one by link', async () => {
  const { admin, member, a } = await failedLot();
  const ncr = await raiseNcrOn(a, 'cover', 'repair');
  await syncInTurn(a);
  const decision = {
    ...{
      id: 'x',
      name: 'Sample Engineer',
      approved: true,
      signatureImageId: randomUUID(),
    },
    ...{
      by: member.member.id,
      link: {
        requestId: 'r',
        party: 'Engineer',
        mailedTo: 'engineer@example.com',
      },
    },
  };
  expect(
    (await admin.update('ncr', ncr.id, { decisions: [decision] })).status,
  ).toBe(403);
  const closing = await admin.update('ncr', ncr.id, {
    ...{
      decisions: [decision],
      action: 'Done',
      evidencePhotoIds: [randomUUID()],
    },
    ...{ locked: true, signerName: 'Sample Admin' },
    ...{ signedAt: new Date().toISOString(), signatureImageId: randomUUID() },
  });
  expect(closing.status).toBe(424);
  await member.update('ncr', ncr.id, { decisions: [decision] });
  expect((await admin.one('ncr', ncr.id)).decisions).toMatchObject([
    { by: member.member.id, link: null },
  ]);
});

test('an NCR clears only the results that it is about, and a later one can be added', async () => {
  const { a } = await lotOf(site, [
    { id: 'pour', title: 'Pour', items: [TRUCKS] },
  ]);
  const rows = ['1', '2', '3'].map(id => rowOf(id, { docket: id }));
  await a.record({ itemId: 'trucks', outcome: 'pass', rows });
  await a.sign();
  await enterResults(a, { '1/day28': 28 });
  const ncr = await raiseNcrOn(a, 'trucks');
  expect((await ncr.seen()).description).toBe(
    '28 day · Truck 1, Docket 1: 28 MPa, outside the limit: at least 32 MPa',
  );
  await ncr.approve();
  await enterResults(a, { '2/day28': 27 });
  const { leftOut, failsKnown } = await readNcrContext(
    a.device.records,
    ncr.id,
  );
  expect(leftOut).toBe(1);
  await ncr.change({ failsKnown });
  expect((await ncr.seen()).status).toBe('open');
  await ncr.approve();
  await enterResults(a, { '3/day28': 26 });
  await ncr.close();
  await syncInTurn(a);
  expect(await a.standing()).toBe('Complete, 1 failed item outstanding');

  const second = await raiseNcrOn(a, 'trucks');
  expect((await second.seen()).description).toMatch(/^28 day · Truck 3[^\n]*$/);
  await second.approve();
  await second.close();
  await syncInTurn(a);
  expect(await a.standing()).toBe('Complete');
  expect((await second.seen()).number).toBe(2);
});

test('a withdrawn NCR holds nothing, clears nothing and keeps its number', async () => {
  const { a } = await failedLot();
  const ncr = await raiseNcrOn(a, 'cover');
  await ncr.change({ withdrawn: true, withdrawnReason: 'Wrong lot' });
  await a.in('pour').sign();
  expect(await a.standing()).toBe('Complete, 1 failed item outstanding');
  const next = await raiseNcrOn(a);
  await syncInTurn(a);
  expect((await next.seen()).number).toBe(2);
});
