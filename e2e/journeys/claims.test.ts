import { addDays, formatDay, siteDate } from '@site-records/domain';
import { mailServer } from '../../server/src/testing/mailServer';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { eventually } from '../support/eventually';
import { shownPdfText } from '../support/itpSteps';
import { ADMIN, setScene } from '../support/scene';

const env = {};
const scene = setScene('serve', env);
const CLIENT = 'client@example.com';
const ENGINEER = 'engineer@example.com';

let smtp;
beforeAll(async () => {
  smtp = await mailServer();
});
afterAll(() => smtp.stop());

test('a site manager sets up a job, sends a day, confirms an instruction, and takes a delay to its claim', async () => {
  const api = await scene.server.api(ADMIN);
  const { projectId } = await sampleJob(api);
  const date = addDays(
    siteDate(new Date().toISOString(), 'Australia/Brisbane'),
    -3,
  );
  const at = time => `${date}T${time}:00+10:00`;
  await api.update('project', projectId, { timeZone: 'Australia/Brisbane' });
  const delayId = await api.create('delay', {
    projectId,
    cause: 'design',
    from: at('07:00'),
    to: at('11:00'),
    workAffected: 'Level 1 frame',
  });
  await api.create('siteInstruction', {
    projectId,
    givenBy: 'Sample Engineer',
    text: 'Hold the frame',
    givenAt: at('07:00'),
  });
  await api.create('delivery', {
    projectId,
    supplier: 'Secret Supplies',
    receivedAt: at('12:00'),
  });
  const phone = await scene.phone(ADMIN);
  await phone.sees('Harbour Townhouses');
  // Signing in is simpler without mail, so that comes with a restart.
  await scene.server.halt();
  Object.assign(env, smtp.settings(), { PUBLIC_URL: scene.server.url });
  await scene.server.resume();
  const signAndSend = async () => {
    await phone.drawSignature();
    await phone.tap('Sign and send');
  };

  await phone.tap(/Harbour Townhouses/);
  await phone.tap('Project settings');
  await phone.tap(/^Recipients/);
  await phone.tap('Add recipient');
  await phone.fill('Name', 'Sample Client');
  await phone.fill('Email', 'Client@Example.com ');
  await phone.tap('Save');
  await phone.sees(CLIENT);
  await phone.tap('Back');
  await phone.tap(/^Hours and contract/);
  await phone.tap('Saturday', 'checkbox');
  await phone.tap('Sunday', 'checkbox');
  await phone.fill('Days to give notice', '5');
  await phone.tap('Save');
  await phone.sees(/^Say whether each period/);
  await phone.choose('Notice is counted in', 'Working days');
  await phone.fill('Days to claim', '28');
  await phone.choose('A claim is counted in', 'Calendar days');
  await phone.fill('First day off', addDays(date, 1));
  await phone.tap('Save');
  await phone.sees('Edit details');

  await phone.visit(`/projects/${projectId}/diary?date=${date}`);
  await phone.tap('Sign off day');
  await phone.tap('Choose internal entries');
  await phone.tap(/^Internal: Delivery/, 'checkbox');
  await phone.sees('1 internal entry is left out of their copy.');
  await signAndSend();
  await phone.sees(/^Sent \d/);
  await phone.role('button', 'Send again').scrollIntoViewIfNeeded();
  await phone.tap('Open the client’s copy');
  const copy = await shownPdfText(phone);
  expect(copy).toContain('Hold the frame');
  expect(copy).not.toContain('Secret');
  await phone.tap('Back');

  await phone.tap(/^Instruction from/);
  await phone.sees('Instruction 1');
  await phone.tap('Confirm in writing');
  await phone.fill('Their email', ENGINEER);
  await signAndSend();
  await phone.tap(/^Confirmed in writing/);
  await phone.sees(ENGINEER);

  await phone.visit(`/logged/delay/${delayId}`);
  await phone.tap('Raise a delay event');
  await phone.fill('Title', 'Frame held for a revised lintel');
  await phone.tap('Save delay event');
  await phone.sees('0.5 working days');
  await phone.sees('Notice: 3 days left');
  await phone.tap('Link more');
  await phone.tap('Instructions', 'radio');
  await phone.tap(/^Instruction 1 from/, 'checkbox');
  await phone.tap('Done');
  await phone.tap('Give notice');
  await signAndSend();
  await phone.sees('Notice sent');
  await phone.sees(
    new RegExp(`^Due ${formatDay(addDays(date, 28), 'ddd D MMM')}`),
  );
  await phone.tap('Prepare claim');
  await signAndSend();
  await phone.tap(/^Claim sent/);
  await phone.tap('Open PDF');
  expect(await shownPdfText(phone)).toMatch(
    /extension of time of 0\.5 working days.*confirmed in writing.*Enclosed with this claim/s,
  );
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Days granted');
  await phone.fill('Working days granted', '0.5');
  await phone.tap('Save changes');
  await phone.sees('0.5 working days granted');
  await eventually(() =>
    expect(smtp.inbox.map(mail => mail.to)).toEqual([
      CLIENT,
      ENGINEER,
      CLIENT,
      CLIENT,
    ]),
  );
});
