import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { mailServer } from '../../server/src/testing/mailServer';
import { faultsOn } from '../support/accessibility';
import { eventually } from '../support/eventually';
import { passItems, signOpenStage } from '../support/itpSteps';
import { linkIn } from '../support/linkHolder';
import { pageTexts } from '../support/pdfTools';
import { samplePhoto } from '../support/phone';
import { ADMIN, setScene } from '../support/scene';
import { attachedPdfs } from '../support/sendingSite';

const ENGINEER = 'engineer@example.com';
const FOREMAN = 'foreman@example.com';
const env = {};
const scene = setScene('serve', env);

let smtp;
beforeAll(async () => (smtp = await mailServer()));
afterAll(() => smtp.stop());

const mail = nth =>
  eventually(() => {
    expect(smtp.mailsTo(ENGINEER)).toHaveLength(nth);
    return smtp.mailsTo(ENGINEER).at(-1);
  }, 90_000);

/** Counts the taps that `steps` makes. */
async function tapsIn({ page }, steps) {
  let taps = 0;
  const name = `tapped${Date.now()}`;
  await page.exposeFunction(name, () => taps++);
  await page.evaluate(
    `addEventListener('click', e => e.target.tagName === 'CANVAS' || ${name}(), true)`,
  );
  await steps();
  return taps;
}

async function submit(foreman) {
  await foreman.tap('Submit stage');
  await foreman.drawSignature();
  await foreman.tap('Sign and submit');
  await foreman.stopsSeeing('Sign and submit');
}

test('from assignment to a sealed PDF with three names, through a return and a refusal', async () => {
  const { server } = scene;
  const api = await server.api(ADMIN);
  const projectId = await api.create('project', {
    name: 'Harbour Townhouses',
    siteAddress: '12 Example St, Newcastle',
    timeZone: 'Australia/Sydney',
  });
  const items = [
    {
      id: 'cover',
      text: 'Cover to top steel',
      criteria: '30 mm to the top bar',
    },
    { id: 'sleeves', text: 'Penetrations sleeved' },
  ];
  const templateId = await api.create('itpTemplate', {
    name: 'Slab on ground',
    stages: [
      {
        id: 'a',
        title: 'Pre-pour',
        holdPoint: true,
        countersigners: ['Engineer'],
        items,
      },
    ],
  });
  const lot = location =>
    api.create('itp', { projectId, templateId, location });
  const [itpId, nextId] = [await lot('Lot 4'), await lot('Lot 5')];
  await api.create('member', {
    email: FOREMAN,
    displayName: 'Sample Foreman',
    role: 'subcontractor',
  });
  const office = await scene.phone(ADMIN);
  const foreman = await scene.phone(FOREMAN);
  // The codes above were printed. From here on, the server has mail.
  await server.halt();
  Object.assign(env, smtp.settings(), { PUBLIC_URL: server.url });
  await server.resume();

  await office.visit(`/itps/${itpId}/details`);
  await office.choose('Subcontractor', 'Sample Foreman');
  await eventually(async () =>
    expect((await api.one('itp', itpId)).assigneeMemberId).not.toBeNull(),
  );
  await office.visit(`/itps/${itpId}`);
  await office.tap('Engineer: Ask by link');
  await office.fill('Their name', 'Sample Engineer');
  await office.fill('Their email', ENGINEER);
  await office.tap('Send notice');
  const notice = await mail(1);
  expect(notice.raw).toContain('inspection.ics');

  await foreman.visit(`/itps/${itpId}`);
  await foreman.sees('Submit stage');
  await foreman.setOffline(true);
  await passItems(foreman, '1.1', '1.2');
  await submit(foreman);
  await foreman.setOffline(false);

  await office.tap('Return with a reason');
  await office.fill('Reason', 'Show the tape');
  await office.tap('Return stage');
  await foreman.sees(/Show the tape/);
  await foreman.tap('Add photo to 1.1');
  await foreman.pickFiles('Choose from library', samplePhoto());
  await foreman.role('button', /^Photo 1/).waitFor();
  await submit(foreman);
  await office.role('button', 'Return with a reason').waitFor();

  const engineer = await scene.phone(null, {
    viewport: { width: 360, height: 740 },
    serviceWorkers: 'block',
  });
  const bodies = [];
  await engineer.page.goto('about:blank');
  engineer.page.on('response', reply => {
    if (reply.status() === 200 && !reply.url().includes('/photos/')) {
      bodies.push(reply.body());
    }
  });
  await engineer.page.goto(linkIn(notice));
  expect(Buffer.concat(await Promise.all(bodies)).length).toBeLessThan(100_000);
  engineer.page.removeAllListeners('response');
  expect(
    await engineer.page.evaluate('document.documentElement.scrollWidth'),
  ).toBe(360);
  expect(await faultsOn(engineer.page)).toEqual([]);
  await engineer.tap('Do not release', 'radio');
  await engineer.fill(
    'Conditions, or your reason',
    'Chairs are missing at grid C',
  );
  await engineer.drawSignature();
  await engineer.tap('Sign and send');
  await engineer.sees(/Not released\. Your answer is recorded/);

  await office.sees(/Not released by Sample Engineer, .*grid C/);
  await office.role('button', 'Ask again').scrollIntoViewIfNeeded();
  await office.tap('Ask again');
  await engineer.page.emulateMedia({ colorScheme: 'dark' });
  await engineer.page.goto(linkIn(await mail(2)));
  const releasing = await tapsIn(engineer, async () => {
    await engineer.drawSignature();
    await engineer.tap('Sign and release');
    await engineer.sees(/Released\. Thank you/);
  });
  expect(releasing).toBeLessThanOrEqual(3);

  await office.sees(/^Signed by a mailed link/);
  await office.visit('/projects');
  const verifying = await tapsIn(office, async () => {
    await office.tap(/Today$/, 'tab');
    await office.tap(/^Verify .*Lot 4/);
    await signOpenStage(office);
  });
  // The first tap only opened Today.
  expect(verifying - 1).toBeLessThanOrEqual(3);
  const path = join(server.dataDir, 'copy.pdf');
  writeFileSync(path, attachedPdfs(await mail(3))[0]);
  const text = (await pageTexts(path)).join(' ');
  for (const said of [
    'Sample Foreman',
    'Sample Admin',
    'Sample Engineer',
    'Show the tape',
    'Chairs are missing at grid C',
    `mailed to ${ENGINEER}`,
  ]) {
    expect(text).toContain(said);
  }

  await office.visit(`/itps/${nextId}`);
  const asking = await tapsIn(office, async () => {
    await office.tap('Engineer: Ask by link');
    await office.tap('Send notice');
  });
  expect(asking).toBeLessThanOrEqual(4);
  expect((await mail(4)).raw).toContain('Lot 5');
  await office.page.emulateMedia({ colorScheme: 'dark' });
  await office.role('button', 'Remind').scrollIntoViewIfNeeded();
}, 400_000);
