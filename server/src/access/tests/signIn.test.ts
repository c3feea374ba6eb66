import { apiClient } from '../../testing/apiClient';
import { testServer } from '../../testing/testServer';

let server, anyone;
beforeAll(async () => {
  server = await testServer();
  anyone = apiClient(server.url);
});
afterAll(() => server.stop());
afterEach(() => jest.restoreAllMocks());

async function codeFor(email) {
  await anyone.post('/auth/code', { email });
  return server.codes.get(email.toLowerCase());
}
const verify = (email, code) => anyone.post('/auth/verify', { email, code });
const NOT_RECOGNISED = {
  status: 401,
  body: { code: 'code_not_recognised', message: 'Code not recognised' },
};

test('someone new has no member until they create a company, and is its admin from then on', async () => {
  const newcomer = await server.signIn('new@example.com');
  expect(newcomer.member).toBeNull();
  expect((await newcomer.get('/sync/pull')).status).toBe(403);

  const { body } = await newcomer.post('/companies', {
    name: 'Sample',
    displayName: 'Sam',
  });
  expect(body.member).toMatchObject({
    role: 'admin',
    status: 'active',
    displayName: 'Sam',
  });

  const again = await verify(
    'New@Example.com',
    await codeFor('NEW@example.com'),
  );
  expect(again.body.member).toEqual(body.member);
});

test('a code works once', async () => {
  const code = await codeFor('once@example.com');
  expect((await verify('once@example.com', code)).status).toBe(200);
  expect(await verify('once@example.com', code)).toEqual(NOT_RECOGNISED);
});

test('a code is six digits, and is not stored', async () => {
  const code = await codeFor('stored@example.com');
  expect(code).toMatch(/^\d{6}$/);
  const [{ codeHash }] = await server.context.db
    .selectFrom('signInCodes')
    .select('codeHash')
    .where('email', '=', 'stored@example.com')
    .execute();
  expect(codeHash).toMatch(/^[0-9a-f]{64}$/);
});

test('five wrong tries use a code up', async () => {
  const code = await codeFor('guess@example.com');
  for (let i = 0; i < 5; i++) {
    expect(await verify('guess@example.com', 'wrong')).toEqual(NOT_RECOGNISED);
  }
  expect(await verify('guess@example.com', code)).toEqual(NOT_RECOGNISED);
});

test('a code expires after ten minutes', async () => {
  const code = await codeFor('late@example.com');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10.1 * 60_000);
  expect(await verify('late@example.com', code)).toEqual(NOT_RECOGNISED);
});

test('one email gets only so many codes', async () => {
  const statuses = [];
  for (let i = 0; i < 11; i++) {
    statuses.push(
      (await anyone.post('/auth/code', { email: 'many@example.com' })).status,
    );
  }
  expect(statuses).toEqual([...Array(10).fill(200), 429]);
});

test('one email gets only 100 tries in a day', async () => {
  const email = 'patient@example.com';
  const ask = async () => (await anyone.post('/auth/code', { email })).status;
  const start = Date.now();
  const clock = jest.spyOn(Date, 'now');
  for (let hour = 0; hour < 20; hour++) {
    clock.mockReturnValue(start + hour * 3_600_000);
    expect(await ask()).toBe(200);
    await Promise.all([1, 2, 3, 4, 5].map(() => verify(email, 'wrong')));
  }
  expect(await ask()).toBe(429);
  clock.mockReturnValue(start + 24.5 * 3_600_000);
  expect(await ask()).toBe(200);
});

test('tokens are not stored, and stop at sign-out', async () => {
  const admin = await server.newCompany();
  const stored = JSON.stringify(
    await server.context.db.selectFrom('sessions').selectAll().execute(),
  );
  expect(stored).toContain(admin.member.id);
  expect(stored).not.toContain(admin.token);

  await admin.post('/auth/sign-out');
  expect((await admin.get('/sync/pull')).status).toBe(401);
});
