import { itpTemplateType, projectType } from '@site-records/domain';
import { offlineDevice } from '../../../testing/offlineDevice';
import { shareRegister } from '../application/shareRegister';

test("a shared register's name says its filter, project and day", async () => {
  const share = jest.fn();
  const device = await offlineDevice({
    share,
    now: () => new Date('2027-01-06T01:00:00Z'),
  });
  const projectId = await device.writer.create(projectType, { name: 'Hall' });
  const templateId = await device.writer.create(itpTemplateType, {
    name: 'Slab',
    stages: [
      { id: 's', title: 'Pre-pour', items: [{ id: 'i', text: 'Cover' }] },
    ],
  });
  await shareRegister(device, { projectId, templateId }, 'all');
  await shareRegister(device, { projectId, templateId }, 'hold');
  expect(share.mock.calls.map(([file]) => file.fileName)).toEqual([
    'Slab register · Hall · 2027-01-06.csv',
    'Slab register · Hold point · Hall · 2027-01-06.csv',
  ]);
});
