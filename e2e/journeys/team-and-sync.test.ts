import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { eventually } from '../support/eventually';
import { samplePhoto } from '../support/phone';
import { sampleProject } from '../support/recordSteps';
import { setScene } from '../support/scene';

const scene = setScene();

const SUPERVISOR = 'supervisor@example.com';

async function edit(phone, label, value) {
  await phone.tap('Edit');
  await phone.fill(label, value);
  await phone.tap('Save changes');
  await phone.role('button', 'Edit').waitFor();
}

test('a supervisor is invited, settles a conflict, has work refused, switches company and is removed', async () => {
  const api = await scene.server.api(scene.admin);
  const projectId = await sampleProject(api);
  const defectId = await api.create('defect', {
    projectId,
    title: 'Cracked tile',
  });
  const office = await scene.phone(scene.admin);
  await office.tap('Account', 'tab');
  await office.tap('Rename company');
  await office.fill('Company name', 'Sample Builders Pty Ltd');
  await office.tap('Save');
  await office.sees('Sample Builders Pty Ltd');
  await office.tap('Team');
  await office.tap('Invite');
  await office.fill('Email', SUPERVISOR);
  await office.fill('Name', 'Sample Supervisor');
  await office.choose('Role', 'Subcontractor');
  await office.tap('Harbour Townhouses', 'checkbox');
  await office.choose('Role', 'Admin');
  await office.tap('Send invitation');
  await office.sees('Invited');
  const { id: memberId } = await eventually(async () => {
    const invited = (await api.all('member')).find(
      one => one.email === SUPERVISOR,
    );
    expect(invited).toMatchObject({ role: 'admin', projectIds: [] });
    return invited;
  });
  const phone = await scene.phone(SUPERVISOR);
  await phone.sees('Harbour Townhouses');

  await phone.visit(`/defects/${defectId}`);
  await phone.role('heading', 'Cracked tile').waitFor();
  await phone.setOffline(true);
  await edit(phone, 'Location', 'Unit 4');
  await api.update('defect', defectId, { location: 'Unit 3' });
  await phone.setOffline(false);
  await phone.sees('This was changed on two devices. Both values are kept.');
  expect(await phone.testId('conflict').innerText()).toMatch(
    /Sample Supervisor\s+Unit 4[^]+Sample Admin\s+Unit 3/i,
  );
  await phone.tap('Use this instead');
  await phone.stopsSeeing('Unit 4');
  await eventually(async () =>
    expect((await api.one('defect', defectId)).location).toBe('Unit 3'),
  );

  await phone.visit('/new-project');
  await phone.fill('Project name', 'School hall');
  await phone.setOffline(true);
  await phone.tap('Create project');
  await phone.tap(/School hall/);
  await phone.sees(/^This browser may clear unsent work/);
  await phone.tap(/^Offline · 1 pending/);
  await phone.sees('New project: School hall');
  await api.update('member', memberId, { role: 'member' });
  await phone.setOffline(false);
  await phone.sees('1 needs attention');
  await phone.tap(/^New project: School hall/);
  await phone.sees('Project name: School hall');
  await api.update('member', memberId, { role: 'admin' });
  await phone.tap('Try again');
  await phone.sees('Nothing is waiting');
  expect(await api.all('project')).toHaveLength(2);

  const other = await scene.server.api('other@example.com');
  await other.update('company', other.member.companyId, {
    name: 'Other Builders',
  });
  await other.create('project', { name: 'Clinic' });
  await other.create('member', { email: SUPERVISOR });
  async function switchTo(company, project) {
    await phone.tap('Account', 'tab');
    await phone.tap('Switch company');
    await phone.sees('Open now');
    await phone.tap(company);
    await phone.sees(project);
  }
  await phone.visit('/projects');
  await switchTo(/^Other Builders/, 'Clinic');
  expect(await phone.text('School hall').count()).toBe(0);
  await switchTo(/^Sample Builders Pty Ltd/, 'School hall');

  await phone.visit(`/defects/${defectId}`);
  await phone.sees('Unit 3');
  await phone.setOffline(true);
  await edit(phone, 'Location', 'Unit 3 ensuite');
  await office.tap(/^Sample Supervisor/);
  await office.tap('Remove from team');
  await office.tap('Remove');
  await office.sees('Removed. Their records and name stay.');
  await eventually(async () =>
    expect((await api.one('member', memberId)).status).toBe('removed'),
  );
  await phone.setOffline(false);
  await phone.sees(/^This device holds 1 unsent item/);
  await api.update('member', memberId, { status: 'invited' });
  await phone.sees('You are back in this company');
  await api.update('member', memberId, { status: 'removed' });
  await phone.tap('Sign out');
  await phone.signIn(SUPERVISOR);
  await phone.sees('Clinic');
  await phone.tap('Account', 'tab');
  await phone.sees('Unsent work for Sample Builders Pty Ltd');
  await phone.visit('/switch-company');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Share unsent work');
  const zip = unzipSync(readFileSync(await (await download).path()));
  expect(strFromU8(zip['unsent.txt'])).toContain('Location: Unit 3 ensuite');
}, 240_000);

test('the queue warns of a wrong clock, and an upload shows its progress and outlasts the session', async () => {
  const api = await scene.server.api(scene.admin);
  const projectId = await sampleProject(api);
  // Requests that pass through a service worker cannot be held.
  const phone = await scene.phone(scene.admin, { serviceWorkers: 'block' });
  await phone.page.clock.setSystemTime(Date.now() + 3 * 60 * 60_000);
  await phone.page.route('**/blobs/**', () => {});
  await phone.visit(`/projects/${projectId}/new-defect`);
  await phone.pickFiles('Take photo', samplePhoto());
  await phone.role('button', /^Photo 1/).waitFor();
  await phone.fill('Title', 'Cracked tile');
  await phone.tap('Save defect');
  await phone.role('heading', 'Cracked tile').waitFor();

  await phone.visit('/queue');
  await phone.sees(/clock is 3 hours fast/);
  await phone.role('progressbar', 'Uploading').waitFor();
  const pull = await phone.page.waitForRequest(/sync\/pull/);
  await fetch(`${scene.server.url}/auth/sign-out`, {
    method: 'POST',
    headers: { authorization: pull.headers().authorization },
  });
  await phone.tap('Sign in again');
  await phone.page.unrouteAll();
  await phone.signIn(scene.admin);
  await eventually(async () =>
    expect(await api.all('file')).toMatchObject([{ uploaded: true }]),
  );
});
