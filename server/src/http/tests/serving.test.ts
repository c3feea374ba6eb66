import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { eventually } from '../../../../e2e/support/eventually';
import { isPostgres } from '../../storage/database/openDatabase';
import { logFault } from '../../logFault';
import { readSettings } from '../../settings';
import { testServer } from '../../testing/testServer';

let server;
afterEach(async () => {
  jest.restoreAllMocks();
  await server?.stop();
  server = undefined;
});

test.each([
  [{ PORT: 'eighty' }, 'The setting PORT must be a number.'],
  [{ PUBLIC_URL: 'records.example.com' }, 'PUBLIC_URL'],
  [
    { DATABASE_URL: 'mysql://secret@db' },
    'The setting DATABASE_URL must start with postgres://.',
  ],
  [{ TLS_CERT: __filename }, 'The setting TLS_CERT needs TLS_KEY too.'],
  [
    { TLS_CERT: '/no/such/file', TLS_KEY: __filename },
    'The setting TLS_CERT names no file.',
  ],
  [{ S3_BUCKET: 'records' }, 'needs S3_ENDPOINT'],
  [{ TRUST_PROXY: 'yes' }, 'TRUST_PROXY must list IP addresses'],
])('the setting %j is refused by name', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

test.each([
  [{}, 'http:'],
  [{ TRUST_PROXY: '127.0.0.1' }, 'https:'],
])('with %j, a forwarded request is taken as %s', async (env, protocol) => {
  server = await testServer(env);
  const admin = await server.newCompany();
  const projectId = await admin.create('project', { name: 'Hall' });
  const reply = await fetch(`${server.url}/files`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'application/json',
      'x-forwarded-proto': 'https',
    },
    body: JSON.stringify({
      id: randomUUID(),
      projectId,
      kind: 'photo',
      size: 1,
      sha256: '0'.repeat(64),
    }),
  });
  expect(new URL((await reply.json()).uploadUrl).protocol).toBe(protocol);
});

test('replies carry security headers, and an old app is told to update', async () => {
  server = await testServer();
  const reply = await fetch(`${server.url}/sync/pull`, {
    headers: { 'x-protocol': '0' },
  });
  expect([reply.status, (await reply.json()).code]).toEqual([
    426,
    'app_too_old',
  ]);
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
});

test('a large reply is gzipped', async () => {
  server = await testServer();
  const admin = await server.newCompany();
  await admin.create('project', { name: 'Hall'.repeat(1000) });
  const reply = await fetch(`${server.url}/sync/pull`, {
    headers: { authorization: `Bearer ${admin.token}` },
  });
  expect(await reply.text()).toContain('HallHall');
  expect(reply.headers.get('content-encoding')).toBe('gzip');
});

test('rate limits are counted in the database, so they outlive a process', async () => {
  server = await testServer();
  const remaining = async () => {
    const reply = await fetch(`${server.url}/auth/code`, { method: 'POST' });
    await reply.text();
    return Number(reply.headers.get('x-ratelimit-remaining'));
  };
  const first = await remaining();
  await server.restart();
  expect(await remaining()).toBe(first - 1);
});

test('a request under way is answered as the server stops, and its connection then closes', async () => {
  let stopped;
  const stopping = await testServer({}, http => {
    http.server.keepAliveTimeout = 600_000;
    http.get('/slow', async () => {
      stopped = stopping.stop();
      await eventually(() => expect(http.server.listening).toBe(false));
      return { answered: true };
    });
  });
  expect(await (await fetch(`${stopping.url}/slow`)).json()).toEqual({
    answered: true,
  });
  await stopped;
});

test('a full disk refuses the write, and the same item is accepted once there is room', async () => {
  server = await testServer();
  const admin = await server.newCompany();
  const { db } = server.context;
  const [fill, makeRoom] = isPostgres(db)
    ? [
        `create function full_disk() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
         create trigger filled before insert on records execute function full_disk()`,
        'drop trigger filled on records',
      ]
    : ['pragma max_page_count = 1', 'pragma max_page_count = 1000000'];
  const payload = { name: 'Hall', siteAddress: 'é'.repeat(4000) };
  const items = [
    {
      id: randomUUID(),
      op: 'create',
      table: 'project',
      recordId: randomUUID(),
      payload,
    },
  ];
  jest.spyOn(console, 'error').mockImplementation(() => {});

  await sql.raw(fill).execute(db);
  expect(await admin.post('/sync/push', { items })).toMatchObject({
    status: 507,
    body: { code: 'server_full' },
  });
  expect(await admin.all('project')).toEqual([]);
  await sql.raw(makeRoom).execute(db);
  expect(await admin.push(...items)).toMatchObject([{ status: 200 }]);
});

test('a database from a newer release is refused untouched', async () => {
  server = await testServer();
  const { db, settings } = server.context;
  await sql`insert into kysely_migration values ('999-future', '2030-01-01')`.execute(
    db,
  );
  await expect(
    testServer({
      DATA_DIR: server.dataDir,
      DATABASE_URL: settings.databaseUrl,
    }),
  ).rejects.toThrow('newer Site Records');
  const { rows } =
    await sql`select max(name) as last from kysely_migration`.execute(db);
  expect(rows).toEqual([{ last: '999-future' }]);
});

test('a logged fault holds no email address, and none of the data attached to it', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  logFault(
    'Mailing',
    Object.assign(new Error('No mailbox <sam@example.com>'), {
      detail: 'Private words',
    }),
  );
  expect(logged.mock.calls).toEqual([
    [expect.stringContaining('No mailbox <[email]>')],
  ]);
  expect(logged.mock.calls[0][0]).not.toContain('Private words');
});
