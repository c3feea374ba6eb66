import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { apiClient } from '../../testing/apiClient';
import { testServer } from '../../testing/testServer';

let server, admin;
beforeAll(async () => {
  server = await testServer();
});
beforeEach(async () => {
  admin = await server.newCompany();
});
afterAll(() => server.stop());

const change = (by, { member }, payload) =>
  by.update('member', member.id, payload);

test('the last admin cannot be removed or demoted, and an invited admin does not count', async () => {
  await admin.create('member', { email: 'later@example.com', role: 'admin' });
  for (const payload of [{ status: 'removed' }, { role: 'member' }]) {
    expect(await change(admin, admin, payload)).toMatchObject({
      status: 403,
      message: expect.stringContaining('last admin'),
    });
  }
  await server.signIn('later@example.com');
  expect((await change(admin, admin, { role: 'member' })).status).toBe(200);
});

test('of two admins who remove each other at once, one stays', async () => {
  const second = await server.newMember(admin, 'admin');
  const witness = await server.newMember(admin, 'member');
  const removal = (by, { member }) =>
    by.push({
      op: 'update',
      table: 'member',
      recordId: member.id,
      payload: { status: 'removed' },
    });
  await Promise.all([removal(admin, second), removal(second, admin)]);
  const left = (await witness.all('member')).filter(
    ({ role, status }) => role === 'admin' && status === 'active',
  );
  expect(left).toHaveLength(1);
});

test("a removed member's token stops at once and for good, and their records and name stay", async () => {
  const second = await server.newMember(admin, 'admin');
  const { id, email } = second.member;
  const projectId = await second.create('project', { name: 'Hall' });
  await change(admin, second, { status: 'removed' });
  expect(await second.get('/sync/pull')).toMatchObject({
    status: 401,
    body: { code: 'removed' },
  });
  expect((await server.signIn(email)).member).toBeNull();
  expect((await admin.one('project', projectId)).createdBy).toBe(id);
  expect((await admin.one('member', id)).displayName).toBe('Sample admin');

  await change(admin, second, { status: 'invited' });
  expect((await second.get('/sync/pull')).status).toBe(401);
  expect((await server.signIn(email)).member.id).toBe(id);
});

test('a push that began before a removal and ends after it is refused', async () => {
  const second = await server.newMember(admin, 'admin');
  const slow = request(`${server.url}/sync/push`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${second.token}`,
      'content-type': 'application/json',
    },
  });
  const answered = once(slow, 'response');
  slow.write('{"items":');
  await sleep(300);
  await change(admin, second, { status: 'removed' });
  slow.end('[]}');
  const [reply] = await answered;
  expect(reply.resume().statusCode).toBe(401);
});

test('a new role counts from the next request', async () => {
  const second = await server.newMember(admin, 'admin');
  await change(admin, second, { role: 'member' });
  expect((await change(second, second, { role: 'admin' })).status).toBe(403);
});

test('an email is in a team once, however it is typed', async () => {
  const payload = { email: admin.member.email.toUpperCase() };
  expect(
    await admin.push({
      op: 'create',
      table: 'member',
      recordId: randomUUID(),
      payload,
    }),
  ).toMatchObject([
    { status: 422, message: expect.stringContaining('in the team already') },
  ]);
});

test('an invitation moves nobody out of their company, until they switch', async () => {
  const { email, companyId } = admin.member;
  const other = await server.newCompany();
  const projectId = await other.create('project', { name: 'Hall' });
  await other.create('member', { email, createdAt: '2000-01-01T00:00:00Z' });

  expect((await server.signIn(email)).member.companyId).toBe(companyId);
  expect((await admin.get('/companies')).body.companies).toMatchObject([
    { companyId, role: 'admin', status: 'active' },
    { companyId: other.member.companyId, role: 'member', status: 'invited' },
  ]);

  const { body } = await admin.post('/auth/switch', {
    companyId: other.member.companyId,
  });
  expect(body.member).toMatchObject({ role: 'member', status: 'active' });
  expect(await apiClient(server.url, body).all('project')).toMatchObject([
    { id: projectId },
  ]);
  expect(await admin.all('project')).toEqual([]);
});

test('signing in again opens the company last used, where unsent work would be', async () => {
  const second = await admin.post('/companies', {
    name: 'Second',
    displayName: 'Sample Admin',
  });
  await admin.post('/auth/sign-out');
  await apiClient(server.url, second.body).post('/auth/sign-out');
  expect((await server.signIn(admin.member.email)).member).toEqual(
    second.body.member,
  );
});
