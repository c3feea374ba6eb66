import { eventually } from '../support/eventually';
import { samplePhoto } from '../support/phone';
import {
  sampleProject,
  standsAt,
  uploadedRevision,
} from '../support/recordSteps';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

test('a subcontractor is offered nothing past "ready for check"', async () => {
  const api = await scene.server.api(ADMIN);
  const projectId = await sampleProject(api);
  const email = 'tiler@example.com';
  const assigneeMemberId = await api.create('member', {
    email,
    role: 'subcontractor',
  });
  const defect = {
    projectId,
    title: 'Cracked tile',
    assigneeMemberId,
    status: 'in_progress',
  };
  const defectId = await api.create('defect', defect);
  await api.create('defect', { projectId, title: 'Leaking tap' });
  const revisions = [await uploadedRevision(api, projectId, 'A')];
  await api.create('drawing', { projectId, number: 'A-101', revisions });

  // The site manager was the last to use this device.
  const phone = await scene.phone(ADMIN);
  await phone.tap('Account', 'tab');
  await phone.tap('Sign out');
  await phone.signIn(email);
  const offered = () =>
    phone.page
      .getByRole('button', {
        name: /^(Start work|Mark ready for check|Close defect|Reopen|Edit)$/,
      })
      .allInnerTexts();
  await phone.role('heading', 'My defects').waitFor();
  await phone.sees('Cracked tile');
  expect(await phone.text('Leaking tap').count()).toBe(0);

  await phone.tap(/Cracked tile/);
  await standsAt(phone, 'In progress');
  expect(await offered()).toEqual(['Mark ready for check']);
  await phone.tap('Mark ready for check');
  await phone.pickFiles('Choose from library', samplePhoto());
  await phone.role('button', /^Photo 1/).waitFor();
  await phone.tap('Mark ready for check');
  await standsAt(phone, 'Ready for check');
  await eventually(async () => expect(await offered()).toEqual([]));

  await eventually(async () => {
    const { status, history } = await api.one('defect', defectId);
    expect(status).toBe('ready_for_check');
    expect(await api.one('file', history.at(-1).photoIds[0])).toMatchObject({
      uploaded: true,
    });
  });

  await phone.tap('Back');
  await phone.tap('Projects', 'tab');
  await phone.tap(/Harbour Townhouses/);
  await phone.role('button', /^Safety/).waitFor();
  await phone.tap(/^Documents/);
  await phone.tap(/A-101/);
  await phone.role('img', /Plan rev A/).waitFor();
});
