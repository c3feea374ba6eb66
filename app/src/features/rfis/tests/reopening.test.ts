import { projectType, rfiType } from '@site-records/domain';
import { offlineDevice } from '../../../testing/offlineDevice';

test('an answered RFI that is reopened is open until it has a new response', async () => {
  const { writer, records } = await offlineDevice();
  const id = await writer.create(rfiType, {
    projectId: await writer.create(projectType, { name: 'Hall' }),
    question: 'Which lintel?',
    requiredBy: '2027-01-20',
  });
  const statuses = [];
  for (const change of [
    { response: 'L1' },
    { status: 'closed' },
    { status: 'open' },
    { requiredBy: '2027-01-30' },
    { response: 'L2' },
  ]) {
    await writer.update(rfiType, await records.get(rfiType, id), change);
    statuses.push((await records.get(rfiType, id)).status);
  }
  expect(statuses).toEqual(['answered', 'closed', 'open', 'open', 'answered']);
  expect(
    rfiType
      .diary(await records.get(rfiType, id))
      .map(event => event.describe().title),
  ).toEqual([
    'RFI raised',
    'RFI answered',
    'RFI closed',
    'RFI reopened',
    'RFI answered',
  ]);
});
