import { eventually } from '../../../../../e2e/support/eventually';
import { apiClient } from '../../../testing/apiClient';
import { mailServer } from '../../../testing/mailServer';
import { photoBytes } from '../../../testing/sampleJob';
import { testServer } from '../../../testing/testServer';
import { mailMornings } from '../morningMail';

const ADMIN = 'admin@example.com';

let smtp, server, admin;

beforeEach(async () => {
  smtp = await mailServer();
  server = await testServer({ ...smtp.settings(), OPEN_SIGNUP: '1' });
  const newcomer = await smtp.signIn(server.url, ADMIN);
  const company = { name: 'Sample Builders', displayName: 'Sample Admin' };
  const { body } = await newcomer.post('/companies', company);
  admin = apiClient(server.url, body);
});

afterEach(async () => {
  await server.stop();
  await smtp.stop();
});

/** Runs the job at an instant, and gives the morning mails that have reached an address so far. */
async function at(now, email = ADMIN) {
  await mailMornings(server.context, now);
  await eventually(async () => {
    const queue = server.context.db.selectFrom('mailQueue').select('id');
    expect(await queue.where('dueAt', 'is not', null).execute()).toEqual([]);
  });
  return smtp
    .mailsTo(email)
    .map(mail => mail.raw)
    .filter(raw => /^Subject: Today, /m.test(raw));
}

const project = (name, timeZone) => admin.create('project', { name, timeZone });

const defect = (projectId, title, assigneeMemberId = admin.member.id) =>
  admin.create('defect', { projectId, title, assigneeMemberId });

test('it goes once a morning by each site’s clock, only when something waits, and can be switched off', async () => {
  const sydney = await project('Harbour', 'Australia/Sydney');
  const perth = await project('Depot', 'Australia/Perth');
  expect(await at('2030-01-06T19:30:00.000Z')).toEqual([]);

  await defect(sydney, 'Cracked tile');
  await defect(perth, 'Leaking tap');
  // 5:59 in Sydney.
  expect(await at('2030-01-07T18:59:00.000Z')).toEqual([]);
  const [first] = await at('2030-01-07T19:00:00.000Z');
  expect(first).toMatch(/Subject: Today, Tue 8 Jan: 1 thing for you/);
  expect(first).toMatch(/Cracked tile/);
  expect(first).not.toMatch(/Leaking tap/);

  await server.restart();
  expect(await at('2030-01-07T19:05:00.000Z')).toHaveLength(1);
  const [, second, third] = await at('2030-01-07T22:00:00.000Z');
  expect(second).toMatch(/Leaking tap/);
  expect(third).toBeUndefined();

  admin = apiClient(server.url, { token: admin.token, member: admin.member });
  const { body } = await admin.post('/morning-mail', { wanted: false });
  expect(body).toEqual({ offered: true, wanted: false });
  expect(await at('2030-01-08T19:00:00.000Z')).toHaveLength(2);
  await admin.post('/morning-mail', { wanted: true });
  expect(await at('2030-01-09T19:00:00.000Z')).toHaveLength(3);
  expect(await admin.all('mail')).toEqual([]);
});

test('it tells a member nothing of a project, or a subcontractor of a record, that they cannot read', async () => {
  const [own, other] = [
    await project('Harbour', 'UTC'),
    await project('Secret', 'UTC'),
  ];
  async function join(email, more) {
    const id = await admin.create('member', { email, ...more });
    await smtp.signIn(server.url, email);
    return id;
  }
  const limited = await join('limited@example.com', {
    allProjects: false,
    projectIds: [own],
  });
  const tiler = await join('tiler@example.com', { role: 'subcontractor' });
  await defect(own, 'For the member', limited);
  await defect(other, 'Secret defect', limited);
  await defect(own, 'For the tiler', tiler);

  const now = '2030-01-07T07:00:00.000Z';
  const [toMember] = await at(now, 'limited@example.com');
  expect(toMember).toMatch(/For the member/);
  expect(toMember).not.toMatch(/Secret/);
  const [toTiler] = await at(now, 'tiler@example.com');
  expect(toTiler).toMatch(/For the tiler/);
  expect(toTiler).not.toMatch(/Secret|For the member/);
});

test('a mail’s stored files go with it, and its record belongs to its project', async () => {
  const projectId = await project('Harbour', 'UTC');
  const bytes = await photoBytes();
  const { id: fileId } = await admin.upload(projectId, 'photo', bytes);
  const { mail, ledger } = server.context;
  await ledger.write(admin.member.companyId, tx =>
    mail.add(tx, {
      to: 'client@example.com',
      subject: 'Photo',
      text: 'Attached.',
      attachments: [{ filename: 'a.jpg', contentType: 'image/jpeg', fileId }],
      projectId,
      aboutId: fileId,
      senderId: admin.member.id,
      toOutsider: true,
    }),
  );
  await eventually(() => {
    const [{ raw }] = smtp.mailsTo('client@example.com');
    expect(raw.replace(/\s/g, '')).toContain(
      bytes.toString('base64').replaceAll('=', ''),
    );
  });
  expect(await admin.all('mail')).toMatchObject([{ projectId }]);
});
