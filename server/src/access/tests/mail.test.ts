import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { eventually } from '../../../../e2e/support/eventually';
import { apiClient } from '../../testing/apiClient';
import { testServer } from '../../testing/testServer';
import { setupCode } from '../consoleCodes';

const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss'
      ? done(null, { user: username })
      : done(new Error('Wrong password')),
  async onData(stream, { envelope }, done) {
    inbox.push({
      from: envelope.mailFrom.address,
      to: envelope.rcptTo.map(({ address }) => address).join(),
      raw: (await text(stream)).replaceAll('=\r\n', ''),
    });
    done();
  },
});

let server;
beforeAll(() => once(smtp.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => new Promise(resolve => smtp.close(resolve)));
afterEach(async () => {
  jest.restoreAllMocks();
  await server.stop();
  inbox.length = 0;
});

async function start(env, password = 'p%40ss') {
  server = await testServer({
    SMTP_URL: `smtp://records:${password}@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'records@example.com',
    ...env,
  });
}

const askFor = email => apiClient(server.url).post('/auth/code', { email });

async function signIn(email) {
  await askFor(email);
  const [, code] = /Enter (\d{6})/.exec(
    inbox.findLast(mail => mail.to === email).raw,
  );
  const { body } = await apiClient(server.url).post('/auth/verify', {
    email,
    code,
  });
  return apiClient(server.url, body);
}

const found = async (email, name = 'Sample Builders') =>
  (await signIn(email)).post('/companies', {
    name,
    displayName: 'Sample Admin',
    setupCode: setupCode(server.context),
  });

test('a code goes by mail and is never printed, and the reply does not say who is known', async () => {
  const printed = jest.spyOn(console, 'log');
  await start();
  expect((await found('admin@example.com')).status).toBe(200);
  expect(inbox).toMatchObject([
    { from: 'records@example.com', to: 'admin@example.com' },
  ]);
  expect(await askFor('admin@example.com')).toEqual(
    await askFor('stranger@example.com'),
  );
  expect(printed).not.toHaveBeenCalled();
});

test('the first company takes the code that the server prints, unless sign-up is open', async () => {
  await start();
  const stranger = await signIn('stranger@example.com');
  expect(stranger.needsSetupCode).toBe(true);
  const company = { name: 'Squatters', displayName: 'Sam' };
  for (const typed of [undefined, '', '1234 5678 9012']) {
    expect(
      await stranger.post('/companies', { ...company, setupCode: typed }),
    ).toMatchObject({ status: 403, body: { code: 'wrong_console_code' } });
  }
  expect((await found('admin@example.com')).status).toBe(200);
  expect((await signIn('other@example.com')).needsSetupCode).toBeUndefined();

  await server.stop();
  await start({ OPEN_SIGNUP: '1' });
  const anyone = await signIn('anyone@example.com');
  expect(anyone.needsSetupCode).toBeUndefined();
  expect((await anyone.post('/companies', company)).status).toBe(200);
});

test.each([
  [{}, 403, 'sign_up_closed'],
  [{ OPEN_SIGNUP: '1' }, 200, undefined],
])('with %j, a second company gets %i', async (env, status, code) => {
  await start(env);
  await found('admin@example.com');
  const reply = await found('stranger@example.com');
  expect([reply.status, reply.body.code]).toEqual([status, code]);
});

test('an invitation is mailed with its names as text, and lets the person in though sign-up is closed', async () => {
  await start();
  const { body } = await found(
    'admin@example.com',
    'Sample\r\nBcc: x@example.com',
  );
  const email = 'supervisor@example.com';
  await apiClient(server.url, body).create('member', { email });
  await eventually(() => expect(inbox).toHaveLength(2));
  const [headers, words] = inbox[1].raw.split('\r\n\r\n');
  expect(inbox[1].to).toBe(email);
  expect(headers).not.toContain('Bcc');
  expect(words).toContain('Sample Admin has added you to Sample');
  expect((await signIn(email)).member).toMatchObject({
    companyId: body.member.companyId,
    status: 'active',
  });
});

test('a mail server that refuses is reported', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await start({}, 'wrong');
  expect(await askFor('admin@example.com')).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('could not be mailed') },
  });
});
