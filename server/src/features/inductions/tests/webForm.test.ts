import { randomUUID } from 'node:crypto';
import { newInductionCode, qrShape } from '@site-records/domain';
import fc from 'fast-check';
import { readQr } from '../../../testing/readQr';
import { sampleInduction, webVisitor } from '../../../testing/sampleInduction';
import { signatureBytes } from '../../../testing/sampleJob';
import { testServer } from '../../../testing/testServer';

let server, admin, site;
const newVisitor = (path = site.path) => webVisitor(server.url + path);

beforeEach(async () => {
  server = await testServer();
  admin = await server.newCompany();
  site = await sampleInduction(admin);
});
afterEach(() => server.stop());

test('a worker who answers and signs gets a pass and is signed in, once however often the form is sent', async () => {
  const worker = newVisitor();
  const form = await worker.filledForm(' Worker One ', {
    phone: '0400 000 000',
  });
  const stored = jest.spyOn(server.context.blobs, 'put');
  const pages = await Promise.all([1, 2, 3].map(() => worker.open(form)));
  pages.forEach(({ page }) => expect(page).toContain('Signed in at'));

  const visits = await admin.all('siteAttendance');
  expect(visits).toMatchObject([
    {
      personName: 'Worker One',
      company: 'Sample Steel',
      phone: '0400 000 000',
      inductionId: site.inductionId,
      signOutAt: null,
    },
  ]);
  expect(await admin.all('inductionPass')).toMatchObject([
    { code: worker.passCode() },
  ]);
  expect(await admin.download(visits[0].signatureImageId)).toEqual(
    await signatureBytes(),
  );
  const left = await Promise.all(
    stored.mock.calls.map(([file]) => server.context.blobs.has(file)),
  );
  expect(left.filter(Boolean)).toHaveLength(1);
});

test('wrong and missing answers are pointed out, keep what was entered, and block the induction', async () => {
  const worker = newVisitor();
  const wrong = await worker.induct('Worker One', { answer2: 'yes' });
  expect(wrong.status).toBe(422);
  expect(wrong.page).toMatch(/id="answer2-error">\s*That is not right/);
  expect(wrong.page).not.toContain('answer1-error');
  expect(wrong.page).toContain('value="Worker One"');
  expect(wrong.page).toContain('alt="Your signature"');

  const { page } = await worker.induct(' ', { answer1: '', signature: '' });
  ['An answer', 'Full name', 'Signature'].forEach(label =>
    expect(page).toContain(`${label} is required`),
  );
  expect(await admin.all('siteAttendance')).toEqual([]);
  expect(await admin.all('file')).toEqual([]);
});

test('a signature that is blank or no picture is refused beside its box', async () => {
  const blank = (await signatureBytes('M0 0')).toString('base64');
  for (const [signature, message] of [
    [`data:image/png;base64,${blank}`, 'blank or solid'],
    ['data:image/png;base64,aW5r', 'could not be read'],
    ['https://example.com/a.png', 'must be a PNG'],
  ]) {
    const { status, page } = await newVisitor().induct('Worker One', {
      signature,
    });
    expect([status, page]).toEqual([422, expect.stringContaining(message)]);
    expect(page).not.toContain('<img');
  }
  expect(await admin.all('inductionPass')).toEqual([]);
});

test('someone inducted goes straight to sign-out and sign-in, in the same browser or by their pass', async () => {
  const worker = newVisitor();
  await worker.induct('Worker One');
  expect((await worker.open({ do: 'signOut' })).page).toContain(
    'Signed out at',
  );

  const otherPhone = newVisitor();
  const typed = worker.passCode().toLowerCase().replace(/..../, '$& ');
  const { page } = await otherPhone.open({ do: 'usePass', code: typed });
  expect(page).toContain('Worker One');
  expect(page).not.toContain('hard hat');
  const taps = await Promise.all(
    [1, 2].map(() => otherPhone.open({ do: 'signIn' })),
  );
  taps.forEach(tap => expect(tap.page).toContain('Signed in at'));

  const visits = await admin.all('siteAttendance');
  expect(visits.map(visit => visit.signOutAt)).toEqual([
    expect.any(String),
    null,
  ]);
  expect((await otherPhone.open({ do: 'forget' })).page).toContain('hard hat');
});

test("no page reveals anyone else's details, and a name finds nobody", async () => {
  const first = newVisitor();
  await first.induct('Worker One', { company: 'Private Crew' });
  const stranger = newVisitor();
  const elsewhere = newVisitor((await sampleInduction(admin, 'Hall')).path);
  const refused = [
    await stranger.open({ do: 'usePass', code: 'worker one' }),
    await stranger.open({ do: 'usePass', code: '' }),
    await elsewhere.open({ do: 'usePass', code: first.passCode() }),
  ];
  refused.forEach(({ status, page }) =>
    expect([status, page]).toEqual([
      401,
      expect.stringContaining('Code not recognised'),
    ]),
  );
  const others = [
    await stranger.open({ do: 'signOut', personName: 'Worker One' }),
    await stranger.induct('Worker Two'),
  ];
  [...refused, ...others].forEach(({ page }) =>
    expect(page).not.toMatch(/Worker One|Private Crew/),
  );
  expect(await admin.all('siteAttendance')).toMatchObject([
    { signOutAt: null },
    { signOutAt: null },
  ]);
});

test('the next worker on a shared phone gets a pass of their own from the same form', async () => {
  const phone = newVisitor();
  const form = await phone.filledForm('Worker One');
  await phone.open(form);
  await phone.open({ ...form, personName: 'Worker Two' });
  expect(
    (await admin.all('inductionPass')).map(pass => pass.personName),
  ).toEqual(['Worker One', 'Worker Two']);
});

test('a changed induction must be taken again, and the wording that was signed is kept', async () => {
  const [worker, halfway] = [newVisitor(), newVisitor()];
  await worker.induct('Worker One');
  const code = worker.passCode();
  const stale = await halfway.filledForm('Worker Two');
  await admin.update('induction', site.inductionId, {
    contentText: 'The crane is on site.',
  });

  expect(await halfway.open(stale)).toEqual({
    status: 409,
    page: expect.stringMatching(/has changed.*The crane.*Worker Two/s),
  });
  expect((await worker.open()).page).toContain('Sign out');
  expect((await worker.open({ do: 'signOut' })).page).toMatch(
    /Signed out at.*has changed/s,
  );
  await worker.open({ do: 'signIn' });
  expect(await admin.all('siteAttendance')).toHaveLength(1);

  expect((await worker.induct('Worker One')).page).toContain('Signed in at');
  expect(await admin.all('inductionPass')).toMatchObject([{ code }]);
  const signed = (await admin.all('siteAttendance')).map(visit =>
    admin.one('inductionWording', visit.wordingId),
  );
  expect(await Promise.all(signed)).toMatchObject([
    { version: 1, contentText: expect.stringContaining('hard hat') },
    { version: 2, contentText: 'The crane is on site.' },
  ]);
  expect(await admin.all('conflict')).toEqual([]);
});

test('a wrong, replaced or archived code gives "Code not recognised", and passes outlive a replacement', async () => {
  const worker = newVisitor();
  const form = await worker.filledForm('Worker One');
  await worker.open(form);
  const inductionCode = newInductionCode();
  const newPath = site.path.replace(/\w+$/, inductionCode);
  const refused = async (visitor, body) =>
    expect(await visitor.open(body)).toEqual({
      status: 401,
      page: expect.not.stringContaining('Harbour'),
    });

  await refused(newVisitor(newPath));
  await refused(newVisitor(site.path.replace(site.projectId, randomUUID())));
  await refused(newVisitor(site.path.replace(site.projectId, '%00')));
  await admin.update('project', site.projectId, { inductionCode });
  await refused(worker, { ...form, personName: 'Worker Two' });
  expect((await worker.open()).page).toContain('Code not recognised');

  worker.link = server.url + newPath;
  expect((await worker.open()).page).toContain('Signed in at');
  await admin.update('project', site.projectId, { status: 'archived' });
  await refused(worker);
});

test('what admins and workers write stays text', async () => {
  const markup = '"><script>alert(1)</script>';
  await admin.update('project', site.projectId, { name: markup });
  await admin.update('induction', site.inductionId, {
    contentText: markup,
    questions: [{ text: markup, answerYes: true }],
  });
  const worker = newVisitor();
  for (const answer1 of ['no', 'yes']) {
    const { page } = await worker.induct(markup, { answer1, company: markup });
    expect(page).toContain('&#60;script&#62;alert');
    expect(page).not.toContain('<script>alert');
  }
});

test('100 workers get in from one address, and a flood is then refused', async () => {
  for (let n = 0; n < 100; n++) {
    const worker = newVisitor();
    const form = await worker.filledForm(`Worker ${n}`);
    await worker.open({ ...form, answer1: 'no' });
    expect((await worker.open(form)).page).toContain('Signed in at');
  }
  const guesser = newVisitor(site.path.replace(/\w+$/, 'WRONG'));
  let [reply, tries] = [null, 0];
  do {
    reply = await guesser.open({ do: 'usePass' });
  } while (reply.status === 401 && ++tries < 1000);
  expect(reply).toEqual({
    status: 429,
    page: expect.stringContaining('Too many tries'),
  });
});

test('a drawn QR code reads back as its text', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 40 }),
      async text => {
        const { size, path } = qrShape(text);
        const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size * 4}" viewBox="0 0 ${size} ${size}"><path d="${path}"/></svg>`;
        expect(await readQr(Buffer.from(svg))).toBe(text);
      },
    ),
    { seed: 1, numRuns: 15 },
  ));

test('a wrong pass code keeps what was entered, and Enter with no code sends the form', async () => {
  const worker = newVisitor();
  const form = await worker.filledForm('Worker One', { do: 'usePass' });
  const { status, page } = await worker.open({ ...form, code: 'AB"CD' });
  expect(status).toBe(401);
  expect(page).toMatch(
    /value="AB&[#\w]+;CD".*checked.*value="Worker One".*alt="Your signature"/s,
  );
  expect((await worker.open({ ...form, code: '' })).page).toContain(
    'Signed in at',
  );
});

test('a worker who goes back to correct their company keeps their pass', async () => {
  const worker = newVisitor();
  const form = await worker.filledForm('Worker One');
  await worker.open(form);
  await worker.open({ ...form, company: 'Sample Tiling' });
  expect(await admin.all('inductionPass')).toMatchObject([
    { company: 'Sample Tiling' },
  ]);
});
