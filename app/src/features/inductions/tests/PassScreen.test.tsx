import {
  blankInductionForm,
  inductionType,
  projectType,
} from '@site-records/domain';
import { screen } from '@testing-library/react-native';
import { press, type } from '../../../testing/gestures';
import { offlineDevice } from '../../../testing/offlineDevice';
import { SAMPLE_SIGNATURE } from '../../../testing/sampleSignature';
import { renderApp } from '../../../testing/renderApp';
import {
  readRegister,
  readSite,
  summariseInduction,
} from '../application/readInductions';
import { inductWorker, moveWorker } from '../application/workGate';

async function gate() {
  let clock = '06T07:00';
  const now = () => new Date(`2027-01-${clock}:00Z`);
  const device = await offlineDevice({ now });
  const { writer, records } = device;
  const projectId = await writer.create(projectType, { name: 'Hall' });
  const id = await writer.create(inductionType, {
    projectId,
    contentText: 'Wear a hard hat.',
  });
  async function induct(company, passId) {
    const { project, induction } = await readSite(records, projectId);
    const form = {
      ...blankInductionForm(induction),
      personName: 'Wörker One',
      company,
      signature: SAMPLE_SIGNATURE,
    };
    return inductWorker(device, project, induction, form, passId);
  }
  const passId = await induct('Sample Steel');
  const project = await records.get(projectType, projectId);
  return {
    device,
    projectId,
    passId,
    setClock: (time, day = '06') => (clock = `${day}T${time}`),
    reword: () =>
      writer.update(
        inductionType,
        { id, seq: 0 },
        { contentText: 'Mind the crane.' },
      ),
    renew: company => induct(company, passId),
    move: way => moveWorker(device, project, passId, way),
    people: async () =>
      (
        await readRegister(
          records,
          projectId,
          '2027-01-06',
          now().toISOString(),
        )
      ).people,
    count: () => summariseInduction(records, projectId),
  };
}

test('staff find a lost pass by name, with the signature and the wording that was signed', async () => {
  const site = await gate();
  await site.reword();
  renderApp(site.device, `projects/${site.projectId}/scan`);
  await press('Lost pass? Find it by name');
  await type('Search', 'nobody');
  await screen.findByText('No pass found');
  await type('Search', 'worker steel');
  await press(/^Wörker One/);
  await screen.findByLabelText('Pass QR code');
  await screen.findByText('Wear a hard hat.');
  expect(screen.getByText('Signature')).toBeOnTheScreen();
  await press('Sign out');
  await screen.findByText('Take the induction again');
});

test('only those who signed the present wording are inducted, and the register takes their new company', async () => {
  const site = await gate();
  expect(await site.count()).toBe('1 inducted');
  await site.reword();
  expect(await site.count()).toBe('0 inducted');
  site.setClock('09:00');
  await site.renew('Sample Tiling');
  expect(await site.count()).toBe('1 inducted');
  expect(await site.people()).toMatchObject([
    { company: 'Sample Tiling', presence: 'signed_in' },
  ]);
});

test.each(['sign in', 'take the induction again'])(
  'a worker whom a fast clock signed out can %s at once',
  async how => {
    const site = await gate();
    site.setClock('12:04');
    await site.move('out');
    site.setClock('12:01');
    await (how === 'sign in' ? site.move('in') : site.renew('Sample Steel'));
    expect(await site.people()).toMatchObject([{ presence: 'signed_in' }]);
    await site.move('out');
    expect(await site.people()).toMatchObject([{ presence: 'signed_out' }]);
  },
);

test('after midnight a night worker is asked whether they are leaving or arriving', async () => {
  const site = await gate();
  await site.move('out');
  site.setClock('20:00');
  await site.move('in');
  site.setClock('05:00', '07');
  renderApp(site.device, `passes/${site.passId}`);

  await screen.findByText('Sign in: I am arriving');
  await press('Sign out: I am leaving now');
  await screen.findByText('Signed out');
  expect(await site.people()).toMatchObject([
    { presence: 'signed_out', hours: 4 },
  ]);
});
