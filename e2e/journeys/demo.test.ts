import { apiClient } from '../../server/src/testing/apiClient';
import { setScene } from '../support/scene';

const scene = setScene('demo');

test('any email opens the seeded project, and the switch makes syncing fail', async () => {
  const phone = await scene.phone('anyone@example.org');
  await phone.tap(/Harbour Townhouses/);
  await phone.sees('Synced');

  const demo = apiClient(scene.server.url);
  await demo.post('/demo/fail', { failing: true });
  await phone.sees('Server cannot sync now');
  await demo.post('/demo/fail', { failing: false });
  await phone.sees('Synced');

  const api = await scene.server.api('supervisor@example.com');
  expect(api.member.role).toBe('member');
  expect((await api.all('itp')).map(itp => itp.status).sort()).toEqual([
    ...Array(4).fill('complete'),
    ...Array(7).fill('open'),
  ]);
});

test('the mail that would have gone out can be read, and its link released', async () => {
  const phone = await scene.phone(null, { serviceWorkers: 'allow' });
  await phone.page.evaluate('navigator.serviceWorker.ready.then(() => {})');
  await phone.visit('/demo/mail');
  const download = phone.page.waitForEvent('download');
  await phone.tap('inspection.ics', 'link');
  expect((await download).suggestedFilename()).toBe('inspection.ics');
  await phone.tap(/\/public\/requests\//, 'link');
  await phone.drawSignature();
  await phone.tap('Sign and release');
  await phone.sees(/Released\. Thank you/);
});
