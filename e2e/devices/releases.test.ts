import {
  formatAtSite,
  lateRelease,
  releaseConditionType,
  siteDate,
  stageResultId,
} from '@site-records/domain';
import { readSiteDay } from '../../app/src/features/diary/application/readSiteDay';
import {
  cancelRequests,
  readContact,
  readOtherLots,
  readRequests,
  remind,
} from '../../app/src/features/itp/application/requests';
import { eventually } from '../support/eventually';
import { linkIn, openLink } from '../support/linkHolder';
import { ENGINEER, inHours, setReleaseSite } from '../support/releaseSite';
import { attachedPdfs } from '../support/sendingSite';

const ZONE = 'Australia/Sydney';
const site = setReleaseSite();

test('notice, a refusal, a release with conditions and the signature end in one sealed PDF, which the engineer is sent', async () => {
  await site.ask();
  expect(await site.today()).toMatchObject([
    {
      title: 'Pre-pour · Lot 4',
      waitingOn: 'Sample Engineer',
      flag: 'Not sent',
    },
  ]);
  const link = linkIn(await site.mail());
  const early = await openLink(link);
  expect(early.text).toContain('2 of 2 items still to do on site');
  expect(early.asks).toBe(false);
  expect((await early.answer('release')).status).toBe(409);

  await site.finish();
  await site.sync();
  const refused = await site.answer(link, 'refuse', 'Chairs at grid C');
  expect(refused.text).toContain('Not released. Your answer is recorded.');
  await site.sync();
  await expect(site.work().sign()).rejects.toThrow('countersigned first');
  expect(await site.today()).toMatchObject([
    { detail: 'Not released by Sample Engineer: Chairs at grid C' },
  ]);

  await site.work().record({ itemId: 'cover', reading: 38 });
  await remind(site.device, (await site.requests())[0]);
  expect(linkIn(await site.mail(2))).toBe(link);
  const again = await openLink(link);
  expect(again.text).toContain('Changed. It was: Pass · 34 mm');
  await again.answer('conditions', 'Cure for 7 days');
  await site.sync();
  expect(await site.outstanding()).toBe('1 condition open');
  await site.work().sign();
  await site.sync();

  const { words, pdf, signers } = await site.sealed();
  expect(signers.map(one => one.name)).toEqual([
    'Sample Supervisor',
    'Sample Engineer',
  ]);
  for (const said of [
    'Signed, with conditions open',
    `Mail to ${ENGINEER} accepted`,
    '25 h notice',
    'Not released\nBy Sample Engineer\nChairs at grid C',
    'Released with conditions\nBy Sample Engineer\nCure for 7 days',
    `By a link that the server mailed to ${ENGINEER}\nServer time`,
  ]) {
    expect(words).toContain(said);
  }
  expect(words).not.toContain('in person');
  expect(attachedPdfs(await site.mail(3))).toEqual([pdf]);
  const fetched = await fetch(`${again.url}/sealed.pdf`);
  expect(Buffer.from(await fetched.arrayBuffer())).toEqual(pdf);

  expect(await site.today()).toMatchObject([{ detail: 'Cure for 7 days' }]);
  const [condition] = await site.conditions();
  const close = more =>
    site.device.writer.update(releaseConditionType, condition, {
      status: 'closed',
      ...more,
    });
  await expect(close()).rejects.toThrow('Say what was done');
  await close({ evidence: 'Kept wet until the 19th' });
  expect(await site.outstanding()).toBe('');
  await site.sync();
  expect([await site.outstanding(), await site.today()]).toEqual(['', []]);

  const date = siteDate(condition.createdAt, ZONE);
  const day = await readSiteDay(
    site.device.records,
    site.projectId,
    ZONE,
    date,
  );
  expect(day.entries.map(one => one.title)).toEqual([
    'Release requested',
    'Not released by Engineer',
    'Reminder',
    'Released with conditions by Engineer',
    'Pre-pour signed',
    'Condition closed',
  ]);
  const token = link.split('/').at(-1);
  expect(JSON.stringify(await site.admin.pull())).not.toContain(token);
  expect(pdf.includes(token)).toBe(false);
});

test('many lots go in one mail with one calendar event, and cancelling one leaves the rest', async () => {
  const { admin, projectId, templateId, itpId, device } = site;
  const lot = location =>
    admin.create('itp', { projectId, templateId, location });
  const [ten, five] = [await lot('Lot 10'), await lot('Lot 5')];
  await site.sync();
  const others = () =>
    readOtherLots(device.records, {
      ...{ projectId, templateId, itpId },
      ...{ stageId: 'pre-pour', party: 'Engineer' },
    });
  expect((await others()).map(one => one.name)).toEqual(['Lot 5', 'Lot 10']);

  const inspectAt = inHours(3.5);
  await site.ask({ itpIds: [itpId, ten, five], inspectAt, noticeHours: 48 });
  expect(await others()).toEqual([]);
  expect(
    await readContact(device.records, projectId, 'Engineer'),
  ).toMatchObject({ email: ENGINEER, noticeHours: 48 });
  const mail = await site.mail();
  expect(mail.raw).toMatch(/Lot 4\s+- .*Lot 5\s+- .*Lot 10/);
  const [attached] = /(BEGIN:VCALENDAR|QkVHSU46)[^]+?(?=--)/.exec(mail.raw);
  const calendar = attached.startsWith('BEGIN:')
    ? attached
    : Buffer.from(attached, 'base64').toString();
  expect(calendar).toContain(
    `DTSTART:${formatAtSite(inspectAt, 'UTC', 'YYYYMMDD[T]HHmmss[Z]')}`,
  );
  expect(calendar).not.toContain('/public/');
  await eventually(async () =>
    expect((await openLink(linkIn(mail))).text).toMatch(
      /Short notice: 3 h of 48 h.*Lot 4.*Lot 5.*Lot 10/,
    ),
  );

  const requests = await site.requests();
  await cancelRequests(
    device,
    requests.filter(one => one.itpId === five),
  );
  expect((await site.mail(2)).raw).toContain('The other lots in that notice');
  expect((await openLink(linkIn(mail))).text).not.toContain('Lot 5');
  await cancelRequests(
    device,
    requests.filter(one => one.itpId !== five),
  );
  await site.mail(3);
  expect((await openLink(linkIn(mail))).status).toBe(404);
  expect(await site.today()).toEqual([]);
});

test('results that change take the release away, and the page says what changed and asks again', async () => {
  const link = await site.linkToFinished();
  const stale = await openLink(link);
  await site.work().record({ itemId: 'sleeves', note: 'One is loose' });
  await site.sync();
  const asked = await stale.answer('conditions', 'Typed with care');
  expect(asked.status).toBe(409);
  expect(asked.text).toMatch(
    /Cover to top steel Pass 34.*sleeved Pass Changed/,
  );
  expect(asked.markup).toContain('Typed with care');
  expect((await site.admin.all('releaseRequest'))[0].answers).toEqual([]);

  expect((await asked.answer('release')).text).toContain('Released. Thank you');
  await site.sync();
  expect(await site.today()).toMatchObject([{ detail: /sign it/ }]);
  await site.work().record({ itemId: 'cover', reading: 31 });
  await site.sync();
  expect((await site.work().stage()).countersignatures).toEqual([]);
  expect((await site.today())[0].detail).toContain('ask again');
  const page = await openLink(link);
  expect(page.text).toContain('Changed. It was: Pass · 34 mm');
  await page.answer('release');
  await site.sync();
  await site.work().sign();
  await site.sync();
  expect((await site.sealed()).words.match(/It does not count/g)).toHaveLength(
    1,
  );
});

describe('an answer that meets a signature made offline', () => {
  async function signedOffline() {
    const page = await openLink(await site.linkToFinished());
    await site.work().countersign();
    await site.work().sign();
    return page;
  }

  test('a refusal that came first is printed, and stays outstanding', async () => {
    await (await signedOffline()).answer('refuse', 'Wrong bar size');
    await site.sync();
    const { words, record } = await site.sealed();
    expect(record.locked).toBe(true);
    expect(words).toContain('Signed; a party refused');
    expect(words).toContain('Sample Engineer (Engineer): Wrong bar size');
    expect(await site.outstanding()).toBe('1 condition open');
    const [line] = await site.admin.all('itpSummary');
    expect(line.stages[0].progress).toBe('signed');
  });

  test('conditions that came first stay outstanding', async () => {
    await (await signedOffline()).answer('conditions', 'Tie the laps');
    await site.sync();
    expect((await site.sealed()).words).toContain('(Engineer): Tie the laps');
    expect(await site.outstanding()).toBe('1 condition open');
  });

  test('one that came second changes nothing that was signed, and is kept and told', async () => {
    const page = await signedOffline();
    await site.sync();
    await site.sealed();
    const before = await site.admin.all('itpStageResult');
    const late = await page.answer('refuse', 'Wrong bar size');
    expect(late.text).toContain('had already been signed on site');
    await site.sync();
    expect(await site.admin.all('itpStageResult')).toEqual(before);
    expect(await site.today()).toMatchObject([
      { title: "Engineer's refusal · Lot 4", detail: 'Wrong bar size' },
    ]);
  });

  test('a signature on the released results stands against a later change', async () => {
    await site.answer(await site.linkToFinished(), 'release');
    await site.sync();
    await site.work().sign();
    await site.admin.push(
      site.stageItem('pre-pour', {
        results: [{ itemId: 'cover', reading: 31 }],
      }),
    );
    await site.sync();
    const { record } = await site.sealed();
    expect(record.countersignatures).toMatchObject([
      { link: { mailedTo: ENGINEER } },
    ]);
    expect(record.results[0].reading).toBe(34);
  });
});

describe('a restore between the request and its answer', () => {
  async function releasesAndSeals(link) {
    expect((await site.answer(link, 'release')).text).toContain('Thank you');
    await eventually(async () => {
      await site.sync();
      expect((await site.work().stage()).countersignatures).toHaveLength(1);
    });
    if (!(await site.work().stage()).locked) {
      await site.work().sign();
    }
    await eventually(async () => {
      await site.device.sync.syncNow();
      const id = stageResultId(site.itpId, 'pre-pour');
      expect((await site.admin.one('itpStageResult', id)).locked).toBe(true);
    });
    expect((await site.sealed()).words).toContain(`mailed to ${ENGINEER}`);
  }

  test('the link works again once a device has resent a request that the backup lacks', async () => {
    const lose = await site.server.backUp();
    const link = await site.linkToFinished();
    const [{ receivedAt }] = await site.requests();
    await site.restore(lose);
    await site.sync();
    expect(await site.admin.all('releaseRequest')).toMatchObject([
      { receivedAt },
    ]);
    await releasesAndSeals(link);
  });

  test('a refusal that the backup lacks can be given again, though the stage comes back signed', async () => {
    const link = await site.linkToFinished();
    const lose = await site.server.backUp();
    await site.work().countersign();
    await site.answer(link, 'refuse', 'Wrong bar size');
    await site.work().sign();
    await site.sync();
    await site.restore(lose);
    await site.sync();
    const page = await openLink(link);
    expect(page.text).toContain('has been signed on site');
    expect(page.asks).toBe(true);
    expect((await page.answer('refuse', 'Wrong bar size')).asks).toBe(false);
    await site.sync();
    expect(await site.outstanding()).toBe('1 condition open');
    expect(await site.conditions()).toHaveLength(1);
  });

  test('a signature that had synced keeps its release and conditions, and is sealed once the lost image is declared missing', async () => {
    const link = await site.linkToFinished();
    const lose = await site.server.backUp();
    await site.answer(link, 'conditions', 'Tie the laps');
    await site.sync();
    await site.work().sign();
    await site.sync();
    await site.restore(lose);
    await site.sync();
    const [{ id, countersignatures }] = await site.admin.all('itpStageResult');
    await site.admin.create('missingPhotos', {
      projectId: site.projectId,
      recordId: id,
      fileIds: [countersignatures[0].signatureImageId],
      reason: 'Lost with the server',
    });
    const { words } = await site.sealed();
    expect(words).toContain('Lost with the server');
    expect(words).toContain(`mailed to ${ENGINEER}`);
    expect(await site.outstanding()).toBe('1 condition open');
  });

  test('an answer that the backup lacks is asked for again, and a signature that rests on it waits', async () => {
    const link = await site.linkToFinished();
    const lose = await site.server.backUp();
    await site.answer(link, 'release');
    await site.sync();
    await site.work().sign();
    await site.restore(lose);
    const mail = await site.mail(2);
    expect(mail.raw).toContain('restored from a backup');
    expect(linkIn(mail)).toBe(link);
    expect((await site.admin.all('itpStageResult'))[0].locked).toBe(false);
    await releasesAndSeals(link);
  });
});

test('a witness notice fills the witness record when it is mailed, and holds nothing up', async () => {
  await site.ask({ stageId: 'pour', party: 'Client', inspectAt: inHours(2) });
  expect(await site.work().in('pour').stage()).toBeUndefined();
  await site.mail();
  const { witness } = await eventually(async () => {
    await site.sync();
    return { witness: (await site.work().in('pour').stage()).witness };
  });
  expect(witness).toEqual({
    notified: 'Sample Engineer (Client)',
    notifiedAt: (await site.requests())[0].mailedAt,
    attendance: 'awaited',
  });
  expect(await site.today()).toHaveLength(1);
  expect(await site.today(inHours(3))).toEqual([]);
});

test('a release is late from an hour after its inspection time', async () => {
  await site.finish();
  await site.ask({ inspectAt: inHours(-3.5) });
  const link = linkIn(await site.mail());
  const [asked] = await site.requests();
  expect(lateRelease(asked, inHours(-3))).toBeNull();
  expect(lateRelease(asked, inHours(0))).toMatchObject({ releasedAt: null });
  await site.answer(link, 'release');
  await site.sync();
  expect(lateRelease((await site.requests())[0])).toMatchObject({
    lateBy: '3 hours',
  });
});

test('a link is shared by hand only where it could not be mailed, and the PDF says who shared it', async () => {
  const { admin, device, itpId, smtp } = site;
  const share = ({ id }) => admin.post(`/release-requests/${id}/link`);
  const mailed = await site.linkToFinished();
  expect((await share((await site.requests())[0])).status).toBe(403);

  smtp.treat['gone@example.com'] = 'refuse';
  await site.ask({ email: 'gone@example.com' });
  const { request } = await eventually(async () => {
    await site.sync();
    const [first, second] = await readRequests(device.records, itpId);
    expect([first.shareable, second.shareable]).toEqual([false, true]);
    return second;
  });
  const { url } = (await share(request)).body;
  expect(url).not.toBe(mailed);
  await site.answer(url, 'release');
  await site.sync();
  await site.work().sign();
  await site.sync();
  const { words, record } = await site.sealed();
  expect(words).toContain(
    'By a link that Sample Admin held and shared by hand',
  );
  expect(record.countersignatures[0].link.mailedTo).toBeNull();
});
