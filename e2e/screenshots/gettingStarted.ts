// Takes the steps of docs/getting-started.md on an empty server.
import { mailServer } from '../../server/src/testing/mailServer';
import { eventually } from '../support/eventually';
import { passItems, signOpenStage } from '../support/itpSteps';
import { linkIn } from '../support/linkHolder';
import { openPhone } from '../support/phone';
import { serve } from '../support/serve';
import { GUEST, PHONE, saveRow, shoot } from './pictures';

const ADMIN = 'admin@example.com';
const ENGINEER = 'engineer@example.com';

const firstMail = (smtp, email) =>
  eventually(() => {
    expect(smtp.mailsTo(email)).not.toEqual([]);
    return smtp.mailsTo(email)[0];
  });

async function start(phone, server) {
  const setupCode = await server.nextPrinted(/Setup code.*: ([\d ]+)\n/);
  await phone.signIn(ADMIN);
  await phone.fill('Setup code', setupCode);
  await phone.fill('Company name', 'Sample Builders');
  await phone.fill('Your name', 'Sample Admin');
  await phone.tap('Create company');
  await phone.sees('No projects yet');
  await phone.tap('Create project');
  await phone.fill('Project name', 'School hall');
  await phone.tap('Create project');
  await phone.testId('Open defects').waitFor();
}

async function inspect(phone) {
  await phone.tap('Templates', 'tab');
  await phone.tap('New template');
  await phone.fill('Template name', 'Slab');
  await phone.fill('Stage 1 title', 'Pre-pour');
  await phone.tap('Hold', 'radio');
  await phone.tap('Engineer', 'checkbox');
  await phone.fill('Item 1.1', 'Cover to top steel');
  const template = await shoot(phone);
  await phone.tap('Save template');
  await phone.sees(/version 1/);

  await phone.tap('Projects', 'tab');
  await phone.tap(/School hall/);
  await phone.tap('Quick add');
  await phone.tap('Start ITP');
  await phone.fill('Location or lot', 'Lot 1');
  await phone.tap('Start ITP');
  await passItems(phone, '1.1');
  await phone.role('button', 'Engineer: Ask by link').scrollIntoViewIfNeeded();
  const stage = await shoot(phone);
  await phone.tap('Engineer: Ask by link');
  await phone.fill('Their name', 'Sample Engineer');
  await phone.fill('Their email', ENGINEER);
  await saveRow('start-inspecting', [template, stage, await shoot(phone)]);
  await phone.tap('Send notice');
}

async function release(phone, engineer, link) {
  await engineer.page.goto(link);
  await engineer.drawSignature();
  await engineer.role('button', 'Sign and release').scrollIntoViewIfNeeded();
  const answer = await shoot(engineer);
  await engineer.tap('Sign and release');
  await phone.sees(/^Signed by a mailed link/);
  await signOpenStage(phone);
  await phone.role('button', 'Open PDF').waitFor();
  const locked = await shoot(phone);
  await phone.tap('Open PDF');
  await phone.role('img', /^Page 1 of \d+\. ./).waitFor();
  await saveRow('start-releasing', [answer, locked, await shoot(phone)]);
}

async function sendDiary(phone) {
  await phone.visit('/projects');
  await phone.tap(/School hall/);
  await phone.tap('Project settings');
  await phone.tap(/^Recipients/);
  await phone.tap('Add recipient');
  await phone.fill('Name', 'Sample Client');
  await phone.fill('Email', 'client@example.com');
  await phone.tap('Save');
  await phone.sees('client@example.com');

  await phone.visit('/diary');
  await phone.tap('Enter weather');
  await phone.tap('Fine', 'radio');
  const day = await shoot(phone);
  await phone.tap('Sign off day');
  await phone.drawSignature();
  const signing = await shoot(phone);
  await phone.tap('Sign and send');
  await phone.sees(/^Sent \d/);
  await phone.role('button', 'Send again').scrollIntoViewIfNeeded();
  await saveRow('start-diary', [day, signing, await shoot(phone)]);
}

export async function drawGettingStarted(browser) {
  const smtp = await mailServer();
  const env = smtp.settings();
  const server = await serve('serve', env);
  try {
    // Its address is known only once it has started.
    await server.halt();
    Object.assign(env, { PUBLIC_URL: server.url });
    await server.resume();
    server.codeFor = async email =>
      /Enter (\d{6})/.exec((await firstMail(smtp, email)).raw)[1];

    const phone = await openPhone(server, { ...PHONE, browser });
    await start(phone, server);
    await inspect(phone);
    const engineer = await openPhone(server, { ...GUEST, browser });
    await release(phone, engineer, linkIn(await firstMail(smtp, ENGINEER)));
    await sendDiary(phone);
  } finally {
    await server.stop();
    await smtp.stop();
  }
}
