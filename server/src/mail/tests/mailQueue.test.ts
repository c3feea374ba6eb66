import { eventually } from '../../../../e2e/support/eventually';
import { mailUnseenMessages } from '../../features/notifications/mailUnseen';
import { startServer } from '../../startServer';
import { apiClient } from '../../testing/apiClient';
import { mailServer } from '../../testing/mailServer';
import { DIST, testServer } from '../../testing/testServer';

const [ANN, BOB] = ['ann@example.com', 'bob@example.com'];
const LONG_AGO = new Date(0).toISOString();

let smtp, server, admin;

async function start(env) {
  server = await testServer({ ...smtp.settings(), OPEN_SIGNUP: '1', ...env });
  const newcomer = await smtp.signIn(server.url, 'admin@example.com');
  const company = { name: 'Sample Builders', displayName: 'Sample Admin' };
  admin = apiClient(
    server.url,
    (await newcomer.post('/companies', company)).body,
  );
}

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  smtp = await mailServer();
});

afterEach(async () => {
  await smtp.stop();
  await server.stop();
  jest.restoreAllMocks();
});

const invite = (email, more) => admin.create('member', { email, ...more });

const mailIs = (to, expected) =>
  eventually(async () => {
    const mails = (await admin.all('mail')).filter(mail => mail.to === to);
    expect(mails.sort((a, b) => a.id.localeCompare(b.id)).pop()).toMatchObject(
      expected,
    );
  });

/** Lets the pause before the next try pass, and whatever else `change` says. */
const timePasses = change =>
  server.context.db
    .updateTable('mailQueue')
    .set({ dueAt: LONG_AGO, ...change })
    .where('dueAt', 'is not', null)
    .execute();

test('a deferred mail waits with its reason, outlives a restart, and arrives once', async () => {
  await start();
  smtp.treat[ANN] = 'defer';
  await invite(ANN);
  await mailIs(ANN, { status: 'waiting', reason: '451 Greylisted' });

  delete smtp.treat[ANN];
  await server.restart();
  await timePasses();
  await mailIs(ANN, { status: 'accepted', reason: '' });
  await server.restart();
  expect(smtp.mailsTo(ANN)).toHaveLength(1);
  expect(
    await server.context.db.selectFrom('mailQueue').selectAll().execute(),
  ).toMatchObject([{ dueAt: null, message: '' }]);
});

test('a refused invitation says why, and goes again to a corrected address', async () => {
  await start();
  smtp.treat[ANN] = 'refuse';
  const id = await invite(ANN);
  await mailIs(ANN, { status: 'refused', reason: '550 No such user' });

  await admin.update('member', id, { email: BOB });
  await mailIs(BOB, { status: 'accepted', aboutId: id });
  await admin.update('member', id, { displayName: 'Renamed' });
  await admin.update('member', id, { invitedAt: new Date().toISOString() });
  await eventually(() => expect(smtp.mailsTo(BOB)).toHaveLength(2));
  await eventually(async () => expect(await admin.all('mail')).toHaveLength(3));

  expect((await smtp.signIn(server.url, BOB)).member.id).toBe(id);
  await admin.update('member', id, { email: ANN }).catch(() => {});
  expect(await admin.all('member')).toContainEqual(
    expect.objectContaining({ id, email: BOB }),
  );
});

test('a mail that stalls holds up no other, and is given up after three days', async () => {
  await start();
  smtp.treat[ANN] = 'stall';
  await invite(ANN);
  await eventually(() => expect(smtp.tried).toContain(ANN));
  await invite(BOB);
  await mailIs(BOB, { status: 'accepted' });
  await mailIs(ANN, { status: 'waiting' });

  smtp.treat[ANN] = 'defer';
  await timePasses({ queuedAt: LONG_AGO });
  await mailIs(ANN, {
    status: 'refused',
    reason: 'Tried for 3 days. 451 Greylisted',
  });
});

test('two processes on one database send each mail once', async () => {
  await start();
  const emails = Array.from({ length: 12 }, (_, i) => `w${i}@example.com`);
  for (const email of emails) {
    smtp.treat[email] = 'defer';
    await invite(email);
  }
  for (const email of emails) {
    await mailIs(email, { reason: '451 Greylisted' });
  }
  const { settings } = server.context;
  const second = await startServer({
    settings: { ...settings, port: 0 },
    assetsDir: DIST,
  });
  emails.forEach(email => delete smtp.treat[email]);
  await timePasses();
  for (const email of emails) {
    await mailIs(email, { status: 'accepted' });
  }
  await second.stop();
  expect(emails.map(email => smtp.mailsTo(email).length)).toEqual(
    emails.map(() => 1),
  );
});

test("past a company's daily limit, mail to outsiders is refused until the next day", async () => {
  await start({ MAIL_DAILY_LIMIT: '1' });
  await invite(ANN);
  await mailIs(ANN, { status: 'accepted' });
  const id = await invite(BOB);
  await mailIs(BOB, {
    status: 'refused',
    reason: expect.stringContaining('in a day'),
  });
  expect(smtp.tried).not.toContain(BOB);

  const { db } = server.context;
  await db.updateTable('mailQueue').set({ queuedAt: LONG_AGO }).execute();
  await admin.update('member', id, { invitedAt: new Date().toISOString() });
  await mailIs(BOB, { status: 'accepted' });
});

test('with no mail server, an invitation says that it was not mailed', async () => {
  server = await testServer();
  admin = await server.newCompany();
  await invite(ANN);
  await mailIs(ANN, { status: 'no_server' });
});

test('a member who does not open the app gets one mail of what is still theirs', async () => {
  await start();
  const projectId = await admin.create('project', { name: 'Hall' });
  const role = 'subcontractor';
  const [ann, bob] = [await invite(ANN, { role }), await invite(BOB, { role })];
  const bobsApp = await smtp.signIn(server.url, BOB);
  const assign = (title, assigneeMemberId) =>
    admin.create('defect', { projectId, title, assigneeMemberId });
  await assign('Cracked tile', ann);
  await assign('Loose rail', ann);
  const moved = await assign('Wrong door', ann);
  await admin.update('defect', moved, { assigneeMemberId: bob });
  const mistake = await assign('Wrong job', ann);
  await admin.update('defect', mistake, { withdrawn: true });
  const done = await assign('Already mended', ann);
  for (const status of ['in_progress', 'ready_for_check', 'closed']) {
    expect((await admin.update('defect', done, { status })).status).toBe(200);
  }

  const { db } = server.context;
  await db.updateTable('unseenMessages').set({ raisedAt: LONG_AGO }).execute();
  await bobsApp.all('defect');
  await eventually(async () => {
    const left = await db.selectFrom('unseenMessages').selectAll().execute();
    expect(left.map(row => row.memberId)).not.toContain(bob);
  });
  await mailUnseenMessages(server.context);
  await mailUnseenMessages(server.context);

  const subject = '2 messages in Site Records';
  await mailIs(ANN, { subject, status: 'accepted' });
  const { raw } = smtp.mailsTo(ANN).find(mail => mail.raw.includes(subject));
  expect(raw).toMatch(/assigned to you: Cracked tile\r\n.*Loose rail/);
  expect(raw).not.toContain('Wrong door');
  expect(await admin.all('mail')).toHaveLength(3);
});

describe('sign-in codes', () => {
  const askFor = email => apiClient(server.url).post('/auth/code', { email });

  test('a mail server that stalls is given up on', async () => {
    await start();
    smtp.treat[ANN] = 'stall';
    const timeout = AbortSignal.timeout;
    const limit = jest
      .spyOn(AbortSignal, 'timeout')
      .mockImplementation(ms => timeout(ms / 20));
    expect((await askFor(ANN)).status).toBe(503);
    expect(limit.mock.calls[0][0]).toBeLessThan(15_000);
  });

  test('codes that could not be mailed do not count against the person', async () => {
    await start();
    smtp.treat[ANN] = 'refuse';
    for (let tries = 0; tries < 11; tries++) {
      expect((await askFor(ANN)).status).toBe(503);
    }
    delete smtp.treat[ANN];
    expect((await askFor(ANN)).status).toBe(200);
  });
});
