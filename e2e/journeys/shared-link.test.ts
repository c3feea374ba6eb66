import { eventually } from '../support/eventually';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

test('with no mail, a link is shared by hand, cancelled from a second device, and asked for again', async () => {
  const api = await scene.server.api(ADMIN);
  const projectId = await api.create('project', { name: 'Harbour Townhouses' });
  const stage = {
    id: 'a',
    title: 'Pre-pour',
    holdPoint: true,
    countersigners: ['Engineer'],
    items: [{ id: 'cover', text: 'Cover to top steel' }],
  };
  const templateId = await api.create('itpTemplate', {
    name: 'Slab on ground',
    stages: [stage],
  });
  const lot = { projectId, templateId, location: 'Lot 4' };
  const itpId = await api.create('itp', lot);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const phone = await scene.phone(ADMIN, { permissions });
  const copied = () => phone.page.evaluate('navigator.clipboard.readText()');

  async function askAndShare(nth) {
    await phone.tap('Engineer: Ask by link');
    await phone.fill('Their name', 'Sample Engineer');
    await phone.tapTwice('Save notice');
    await eventually(async () =>
      expect(await api.all('releaseRequest')).toHaveLength(nth),
    );
    await phone.page.evaluate("navigator.clipboard.writeText('')");
    await phone.tap('Share link');
    return eventually(async () => /http\S+/.exec(await copied())[0]);
  }

  await phone.visit(`/itps/${itpId}`);
  const first = await askAndShare(1);
  expect(await (await fetch(first)).text()).toContain('Lot 4');

  const second = await scene.phone(ADMIN);
  await second.visit(`/itps/${itpId}`);
  await second.tap('Engineer: cancel request');
  await second.tapTwice('Cancel request');
  await eventually(async () => expect((await fetch(first)).status).toBe(404));
  expect(await (await fetch(first)).text()).not.toContain('Lot 4');

  const again = await askAndShare(2);
  expect(again).not.toBe(first);
  expect(await (await fetch(again)).text()).toContain('Lot 4');
  expect(await api.all('releaseRequest')).toHaveLength(2);
});
