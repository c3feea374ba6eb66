import { randomUUID } from 'node:crypto';
import { stageResultId } from '@site-records/domain';
import { photoBytes, signatureBytes } from '../../server/src/testing/sampleJob';
import { eventually } from '../support/eventually';
import { linkIn, openLink } from '../support/linkHolder';
import { ENGINEER, inHours, setReleaseSite } from '../support/releaseSite';

const site = setReleaseSite();

const request = (more = {}) => ({
  itpId: site.itpId,
  stageId: 'pre-pour',
  party: 'Engineer',
  name: 'Sample Engineer',
  email: ENGINEER,
  inspectAt: inHours(24),
  ...more,
});

const push = async (op, recordId, payload, table = 'releaseRequest') =>
  (await site.admin.push({ op, table, recordId, payload }))[0];

test('a wrong, lapsed or cancelled link gets the same plain page, and fetching a good one changes nothing', async () => {
  const link = await site.linkToFinished();
  const { cursor } = await site.admin.pull();
  const page = await openLink(link);
  await fetch(link, { method: 'HEAD' });
  expect((await site.admin.pull(cursor)).records).toEqual([]);
  await fetch(`${page.url}/opened`, { method: 'POST' });
  expect((await site.admin.all('releaseRequest'))[0].openedAt).not.toBeNull();

  const other = link.at(-30) === 'A' ? 'B' : 'A';
  const wrong = [
    link.slice(0, -30) + other + link.slice(-29),
    link.slice(0, -8),
    `${link}${'x'.repeat(200)}`,
    `${link}/${randomUUID()}`,
    `${link}/a/b/c/d`,
  ];
  const pages = await Promise.all(wrong.map(url => openLink(url)));

  const [{ id }] = await site.requests();
  await push('update', id, { cancelled: true });
  pages.push(await openLink(link), await page.answer('release'));
  expect((await push('update', id, { cancelled: false })).status).toBe(422);

  const now = Date.now();
  await site.ask({
    email: 'late@example.com',
    inspectAt: inHours(-14 * 24 + 0.01),
  });
  const lapsing = linkIn(await site.mail(1, 'late@example.com'));
  expect((await openLink(lapsing)).status).toBe(200);
  jest.useFakeTimers({
    now: now + 60_000,
    advanceTimers: true,
    doNotFake: [
      'nextTick',
      'setImmediate',
      'setTimeout',
      'setInterval',
      'clearTimeout',
      'clearInterval',
      'queueMicrotask',
      'performance',
      'hrtime',
    ],
  });
  pages.push(await openLink(lapsing).finally(() => jest.useRealTimers()));

  expect(pages.map(one => one.status)).toEqual(pages.map(() => 404));
  expect(new Set(pages.map(one => one.markup)).size).toBe(1);
  expect(pages[0].text).toContain('This link does not work');
  expect(pages[0].text).not.toMatch(/Sample|Harbour|Lot 4/);
});

test('an answer counts once, is checked, and is limited in size and rate', async () => {
  const page = await openLink(await site.linkToFinished());
  const refusals = [
    [['refuse', ' '], 'Say why.'],
    [['conditions', ''], 'Say what the conditions are.'],
    [['release', 'Only if dry'], 'Choose the answer with conditions'],
    [['constructor'], 'Decision must be one of'],
    [['refuse', 'x'.repeat(4001)], 'limited to 4,000 characters'],
    [['refuse', 'a\0b'], 'NUL'],
    [['release', '', { name: '' }], 'Your name is required'],
    [['release', '', { signature: '' }], 'Sign in the box.'],
    [
      ['release', '', { signature: 'data:image/png;base64,AAAA' }],
      'Sign again',
    ],
  ];
  for (const [given, said] of refusals) {
    const reply = await page.answer(...given);
    expect([reply.status, reply.text]).toEqual([
      422,
      expect.stringContaining(said),
    ]);
  }
  expect((await page.answer('refuse', 'x'.repeat(2 ** 20))).status).toBe(413);

  await Promise.all([1, 2, 3].map(() => page.answer('refuse', 'No')));
  const next = await openLink(page.url);
  await Promise.all([1, 2, 3].map(() => next.answer('release')));
  await page.answer('refuse', 'No');
  expect((await next.answer('refuse', 'On second thoughts')).status).toBe(409);
  const [{ answers }] = await site.admin.all('releaseRequest');
  expect(answers.map(one => one.decision)).toEqual(['refuse', 'release']);
  expect(await site.admin.all('file')).toHaveLength(2);

  const statuses = [];
  while (statuses.length < 121) {
    const reply = await fetch(`${site.server.url}/public/requests/a/b`, {
      method: 'POST',
    });
    statuses.push(await reply.text().then(() => reply.status));
  }
  expect(statuses.at(-1)).toBe(429);
});

test('what people type stays text on the page and in the mail', async () => {
  const TAG = '<img src=x onerror=alert(1)>"\'';
  const { admin, projectId, templateId } = site;
  const location = `${TAG}\r\nBcc: thief@example.com`;
  const itpId = await admin.create('itp', { projectId, templateId, location });
  await site.sync();
  await site.finish(itpId);
  await site.work(itpId).record({ itemId: 'cover', note: TAG });
  await site.ask({ itpIds: [itpId], name: TAG, message: TAG });
  const mail = await site.mail();
  expect(mail.raw.split('\r\n\r\n')[0]).not.toMatch(/^Bcc/m);
  expect(mail.raw).not.toContain('text/html');
  const page = await openLink(linkIn(mail));
  const typed = { name: TAG, company: TAG, registration: TAG };
  const pages = [
    page,
    await page.answer('refuse', `</textarea>${TAG}`, {
      ...typed,
      signature: TAG,
    }),
    await page.answer('refuse', TAG, typed),
  ];
  for (const { markup, text } of pages) {
    expect(markup).not.toContain('<img src=x');
    expect(text).toContain(TAG);
  }
});

test('a link reaches its own stage and its photos, and nothing else of the job', async () => {
  const { admin, projectId, templateId } = site;
  const photo = async () =>
    (await admin.upload(projectId, 'photo', await photoBytes())).id;
  const [own, others] = [await photo(), await photo()];
  await admin.push(
    site.stageItem('pre-pour', {
      results: [{ itemId: 'cover', photoIds: [own] }],
    }),
    site.stageItem('pour', {
      results: [{ itemId: 'dockets', note: 'Secret', photoIds: [others] }],
    }),
  );
  const itpId = await admin.create('itp', {
    projectId,
    templateId,
    location: 'Lot 9',
  });
  const noticeId = randomUUID();
  await admin.create('releaseRequest', request({ noticeId }));
  const page = await openLink(linkIn(await site.mail()));
  // The same notice, to another address.
  const second = request({ noticeId, itpId, email: 'other@example.com' });
  const otherId = await admin.create('releaseRequest', second);

  const link = page.url.replace(/\/[^/]+$/, '');
  const statusOf = async url => (await openLink(url)).status;
  expect(await statusOf(`${page.url}/photos/${own}?small`)).toBe(200);
  expect(await statusOf(`${page.url}/photos/${others}`)).toBe(404);
  expect(await statusOf(`${page.url}/sealed.pdf`)).toBe(404);
  expect(await statusOf(`${link}/${otherId}`)).toBe(404);
  expect((await openLink(link)).text).not.toMatch(/Secret|Lot 9|Dockets/);
});

test('no member can release by link, or be mailed one', async () => {
  const { admin, itpId } = site;
  const own = admin.member.email.replace('@', '+engineer@');
  const made = await push('create', randomUUID(), request({ email: own }));
  expect(made.message).toContain('belongs to someone in your team');

  const link = await site.linkToFinished();
  const [{ id }] = await site.requests();
  await push('update', id, {
    answers: [{ decision: 'release' }],
    releasedAt: inHours(0),
  });
  expect(await admin.one('releaseRequest', id)).toMatchObject({
    answers: [],
    releasedAt: null,
  });

  const stageId = stageResultId(itpId, 'pre-pour');
  const signatureImageId = (
    await admin.upload(site.projectId, 'signature', await signatureBytes())
  ).id;
  const change = payload => push('update', stageId, payload, 'itpStageResult');
  const forged = {
    ...{ id: 'a', party: 'Engineer', name: 'A', company: 'B', role: 'C' },
    ...{ signedAt: inHours(0), signatureImageId },
    link: { requestId: id, mailedTo: ENGINEER },
  };
  expect((await change({ countersignatures: [forged] })).status).toBe(403);
  const { results } = await admin.one('itpStageResult', stageId);
  const signing = {
    locked: true,
    signerName: 'A',
    signedAt: inHours(0),
    signatureImageId,
    results,
  };
  expect(
    (await change({ ...signing, countersignatures: [forged] })).status,
  ).toBe(424);

  // Nor stretch a true one over other results, or drop its conditions.
  await site.answer(link, 'conditions', 'Tie the laps');
  const [given] = (await admin.one('itpStageResult', stageId))
    .countersignatures;
  const bare = { ...given, covers: null, link: undefined };
  await change({ countersignatures: [bare] });
  expect(
    (await admin.one('itpStageResult', stageId)).countersignatures,
  ).toEqual([given]);
  await change({
    results: [{ itemId: 'cover', reading: 31 }],
    countersignatures: [bare],
  });
  expect(
    (await admin.one('itpStageResult', stageId)).countersignatures,
  ).toEqual([]);
});

test('a mail server that quotes the link in its refusal does not show it to members', async () => {
  site.smtp.treat[ENGINEER] = 'quote';
  await site.ask();
  await site.sync();
  const [{ reason }] = await eventually(async () => {
    const mails = await site.admin.all('mail');
    expect(mails).toMatchObject([{ status: 'refused' }]);
    return mails;
  });
  expect(reason).toMatch(/Blocked: http\S+\/public\/requests\/…$/);
});

test('a server that does not know its address mails the notice alone, and the link is shared', async () => {
  site.server.context.settings.publicUrl = undefined;
  await site.ask();
  const mail = await site.mail();
  expect(linkIn(mail)).toBeUndefined();
  const [{ id }] = await site.requests();
  const { body } = await site.admin.post(`/release-requests/${id}/link`);
  expect((await openLink(body.url)).text).toContain('Pre-pour · Lot 4');
});
