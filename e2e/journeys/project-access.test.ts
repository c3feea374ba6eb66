import { samplePhoto } from '../support/phone';
import { sampleProject } from '../support/recordSteps';
import { setScene } from '../support/scene';

const scene = setScene();

test('an admin limits a member to one project, and the other leaves their phone while it is open', async () => {
  const api = await scene.server.api(scene.admin);
  await sampleProject(api);
  await api.create('project', { name: 'Scout Hall' });
  const email = 'foreman@example.com';
  await api.create('member', { email, displayName: 'Sample Foreman' });
  const phone = await scene.phone(email);
  await phone.tap(/^Scout Hall/);
  await phone.sees('Synced');

  const office = await scene.phone(scene.admin);
  await office.tap('Account', 'tab');
  await office.tap('Team');
  await office.tap(/^Sample Foreman/);
  await office.choose('Access', 'Only some');
  await office.tap('Harbour Townhouses', 'checkbox');
  await office.tap('Save');
  await office.sees('Member · 1 project');

  await phone.stopsSeeing('Scout Hall');
  await phone.visit('/');
  await phone.sees('Harbour Townhouses');
  await phone.stopsSeeing('Scout Hall');
});

test("a subcontractor's offline note and photo reach a defect that was reassigned, and both sides are told", async () => {
  const api = await scene.server.api(scene.admin);
  const projectId = await sampleProject(api);
  const email = 'tiler@example.com';
  const assigneeMemberId = await api.create('member', {
    email,
    displayName: 'Sample Tiler',
    role: 'subcontractor',
  });
  const id = await api.create('defect', {
    projectId,
    title: 'Cracked tile',
    assigneeMemberId,
  });
  const phone = await scene.phone(email);
  await phone.tap(/^Cracked tile/);
  await phone.setOffline(true);
  await phone.tap('Mark ready for check');
  await phone.fill('Note', 'Tile replaced');
  await phone.pickFiles('Choose from library', samplePhoto());
  await phone.role('button', /^Photo 1/).waitFor();
  await phone.tap('Mark ready for check');
  await phone.sees('Tile replaced');

  await api.update('defect', id, { assigneeMemberId: null });
  await phone.setOffline(false);
  await phone.stopsSeeing('Tile replaced');
  await phone.visit('/');
  await phone.tap(/1 of your changes did not apply/);
  await phone.sees(/Cracked tile/);

  const office = await scene.phone(scene.admin);
  await office.sees('Harbour Townhouses');
  await office.visit(`/defects/${id}`);
  await office.sees(/Tile replaced/);
});
