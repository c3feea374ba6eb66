import { projectType } from '@site-records/domain';
import { offlineDevice } from '../../../testing/offlineDevice';
import { LocalRecords } from '../../records/localRecords';
import { reapplyOutbox } from '../reapplyOutbox';

afterEach(() => jest.restoreAllMocks());

test('a database fault is not taken for a refusal, so unsent work stays on screen', async () => {
  const { db, writer, records, account } = await offlineDevice();
  const id = await writer.create(projectType, { name: 'School hall' });
  const { get } = LocalRecords.prototype;
  const failing = jest
    .spyOn(LocalRecords.prototype, 'get')
    .mockImplementation(function (type, ...rest) {
      return type === projectType
        ? Promise.reject(new Error('disk I/O error'))
        : get.call(this, type, ...rest);
    });
  await expect(db.write(tx => reapplyOutbox(tx, account))).rejects.toThrow(
    'disk I/O error',
  );
  failing.mockRestore();
  expect(await records.get(projectType, id)).toMatchObject({
    name: 'School hall',
  });
});
