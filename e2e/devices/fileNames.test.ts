import { permitType } from '@site-records/domain';
import { describeFile } from '../../app/src/infrastructure/files/fileService';
import { dataUri, setDevices } from '../support/devices';
import { drawSheet } from '../support/sheets';

const site = setDevices();

test('a chosen PDF keeps its own name, on every device', async () => {
  const admin = await site.server.newCompany();
  const projectId = await admin.create('project', { name: 'Hall' });
  const devices = [await site.deviceOf(admin), await site.deviceOf(admin)];
  const [{ files, writer, sync }] = devices;
  await sync.syncNow();
  const pdf = dataUri(await drawSheet('Permit'), 'application/pdf');
  const id = await files.keep(projectId, 'pdf', pdf, 'Hot work\0 No. 4.pdf');
  await writer.create(permitType, {
    projectId,
    kind: 'Hot work',
    validFrom: '2027-01-06',
    validTo: '2027-01-07',
    fileIds: [id],
  });
  for (const device of devices) {
    await device.sync.syncNow();
    expect(await describeFile(device.records, id)).toMatchObject({
      name: 'Hot work No. 4.pdf',
      uploaded: true,
    });
  }
});
