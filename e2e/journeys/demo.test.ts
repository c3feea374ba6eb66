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
    'complete',
    'complete',
    'complete',
    'open',
    'open',
    'open',
  ]);
});
