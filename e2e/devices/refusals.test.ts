import { itpStageResultType, itpType } from '@site-records/domain';
import {
  cautionsOn,
  readStagesToSign,
} from '../../app/src/features/itp/application/manyLots';
import {
  cancelRequests,
  giveNotice,
  remind,
} from '../../app/src/features/itp/application/requests';
import { eventually } from '../support/eventually';
import { raiseNcrOn } from '../support/laboratory';
import { linkIn, openLink } from '../support/linkHolder';
import { RELEASE_STAGES, setReleaseSite } from '../support/releaseSite';

const site = setReleaseSite();

const toSign = (stageId = 'pre-pour') =>
  readStagesToSign(site.device.records, { ...site, stageId });

async function refusedAndCancelled() {
  await site.answer(await site.linkToFinished(), 'refuse', 'Wrong bar size');
  await site.sync();
  await cancelRequests(site.device, await site.requests());
}

test('cancelling a request does not do away with its refusal', async () => {
  await site.finish();
  await site.work().countersign();
  await site.ask();
  await site.answer(linkIn(await site.mail()), 'refuse', 'Wrong bar size');
  await site.sync();
  await cancelRequests(site.device, await site.requests());
  expect((await toSign()).map(cautionsOn)).toEqual([
    ['Refused by Sample Engineer'],
  ]);
  await site.work().sign();
  await site.sync();
  expect(await site.outstanding()).toBe('1 condition open');
  expect((await site.sealed()).words).toContain('Signed; a party refused');
  expect(await site.requests()).toMatchObject([{ status: 'cancelled' }]);
});

test('a release under a new notice answers a refusal under the old one', async () => {
  await refusedAndCancelled();
  await site.mail(2);
  await site.ask();
  await site.answer(linkIn(await site.mail(3)), 'release');
  await site.sync();
  expect((await toSign()).map(cautionsOn)).toEqual([[]]);
  await site.work().sign();
  await site.sync();
  expect(await site.outstanding()).toBe('');
});

async function moveTo(stages) {
  await site.admin.update('itpTemplate', site.templateId, { stages });
  await site.admin.create('itpMove', { itpId: site.itpId });
  await site.sync();
}

test('a release that a newer version takes away can be asked for again', async () => {
  const link = await site.linkToFinished();
  await site.answer(link, 'release');
  const stages = structuredClone(RELEASE_STAGES);
  stages[0].items[1].text = 'Penetrations sleeved and tied';
  await moveTo(stages);
  expect((await site.today())[0].detail).toContain('ask again');
  await remind(site.device, (await site.requests())[0]);
  expect(linkIn(await site.mail(2))).toBe(link);
});

const withdraw = () =>
  site.admin.update('itp', site.itpId, {
    withdrawn: true,
    withdrawnReason: 'Wrong lot',
  });

test.each([
  ['its ITP is withdrawn', withdraw],
  ['a newer version lacks its stage', () => moveTo(RELEASE_STAGES.slice(1))],
])('a notice is cancelled when %s', async (_, act) => {
  await site.ask();
  await site.mail();
  await act();
  expect((await site.mail(2)).raw).toContain('has cancelled the request');
  expect(await site.today()).toEqual([]);
});

test('a notice that meets a withdrawal puts the ITP back, so that its link works', async () => {
  await site.ask();
  await withdraw();
  expect((await openLink(linkIn(await site.mail()))).status).toBe(200);
  expect((await site.device.records.get(itpType, site.itpId)).status).toBe(
    'open',
  );
  expect(await site.admin.all('itpSummary')).toMatchObject([
    { status: expect.not.stringMatching('withdrawn') },
  ]);
});

test('a lot that the mail leaves out is not said to have been mailed', async () => {
  const { admin, projectId, templateId, itpId } = site;
  const other = await admin.create('itp', {
    ...{ projectId, templateId, location: 'Lot 5' },
  });
  await site.sync();
  await site.ask({ itpIds: [itpId, other] });
  await site.finish();
  await site.work().countersign();
  expect((await site.mail()).raw).not.toContain('Lot 4');
  const mailed = await eventually(async () => {
    const all = await admin.all('releaseRequest');
    expect(all.some(one => one.mailedAt)).toBe(true);
    return all.filter(one => one.mailedAt);
  });
  expect(mailed.map(one => one.itpId)).toEqual([other]);
});

test('a forged release that the server set aside does not come true after a restore', async () => {
  const link = await site.linkToFinished();
  const lose = await site.server.backUp();
  await site.answer(link, 'conditions', 'Tie the laps');
  await site.sync();
  const stage = await site.work().stage();
  const [given] = stage.countersignatures;
  const bare = { ...given, link: { ...given.link, conditions: '' } };
  await site.device.writer.update(itpStageResultType, stage, {
    countersignatures: [bare],
  });
  await site.sync();
  await site.restore(lose);
  await site.sync();
  await site.sync();
  const stored = await site.admin.one('itpStageResult', stage.id);
  expect(stored.countersignatures).toEqual([]);
});

describe('an NCR', () => {
  async function sharedLink(ncr, party, itpId = site.itpId) {
    await giveNotice(site.device, [{ itpId, ncrId: ncr.id }], {
      ...{ party, name: `Sample ${party}` },
    });
    await site.sync();
    const { id } = (await site.requests()).find(one => one.party === party);
    return (await site.admin.post(`/release-requests/${id}/link`)).body.url;
  }

  test('is not approved by one party’s shared link over another’s refusal', async () => {
    const ncr = await raiseNcrOn(site.work(), null, 'use_as_is');
    const engineer = await sharedLink(ncr, 'Engineer');
    await site.answer(engineer, 'refuse', 'Too weak');
    await site.answer(await sharedLink(ncr, 'Client'), 'release');
    await site.sync();
    expect((await ncr.seen()).status).toBe('open');
    await site.answer(engineer, 'release');
    await site.sync();
    expect((await ncr.seen()).status).toBe('approved');
  });

  test('that an outside party refused cannot be withdrawn, and stays outstanding', async () => {
    const ncr = await raiseNcrOn(site.work(), null, 'use_as_is');
    await site.answer(await sharedLink(ncr, 'Engineer'), 'refuse', 'Too weak');
    await site.sync();
    await expect(
      ncr.change({ withdrawn: true, withdrawnReason: 'Not needed' }),
    ).rejects.toThrow(/cannot be withdrawn/);
    await site.sync();
    expect(await site.outstanding()).toMatch(/NCR/);
  });

  test('is not opened by a request on another lot', async () => {
    const { admin, projectId, templateId } = site;
    const ncr = await raiseNcrOn(site.work(), null);
    const other = await admin.create('itp', {
      ...{ projectId, templateId, location: 'Lot 5' },
    });
    await site.sync();
    const link = await sharedLink(ncr, 'Engineer', other);
    expect((await openLink(link)).status).toBe(404);
  });

  test('keeps a stage that it holds out of those signed together', async () => {
    await site.finish();
    await site.work().countersign();
    expect(await toSign()).toHaveLength(1);
    await raiseNcrOn(site.work(), null);
    expect(await toSign()).toEqual([]);
  });
});
