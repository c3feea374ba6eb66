import { deliveryType, provenance } from '@site-records/domain';
import { eq } from 'drizzle-orm';
import { recordRows } from '../../../infrastructure/database/schema';
import { writeSetting } from '../../../infrastructure/database/settings';
import { reindexDevice } from '../../../infrastructure/records/reindex';
import { readSuppliers } from '../application/readSuppliers';
import { readWithdrawnIn } from '../application/readWithdrawn';
import { DATE, diaryDevice, sydney } from './diaryDevice';

test('a delivery that release 0.1.0 withdrew is found on its day, and can be put back', async () => {
  const site = await diaryDevice();
  const { db, records, account } = site.device;
  const id = await site.deliver('Wrong site', sydney('16:00'));
  const { seq, ...made } = await records.get(deliveryType, id);
  const asStored = {
    ...made,
    withdrawn: true,
    changedAt: sydney('16:30'),
    changedBy: account.memberId,
  };
  await db.write(async tx => {
    await tx.sql
      .update(recordRows)
      .set({ local: JSON.stringify(asStored), status: null })
      .where(eq(recordRows.id, id));
    await writeSetting(tx, 'indexLayouts', null);
  });
  await reindexDevice(db);

  const withdrawnOn = async date =>
    readWithdrawnIn(records, site.projectId, (await site.read(date)).span);
  expect(await readSuppliers(records, site.projectId)).toEqual([]);
  expect(await withdrawnOn(DATE)).toMatchObject([{ record: asStored }]);
  expect(await withdrawnOn('2027-01-05')).toEqual([]);

  site.setClock(sydney('17:00'));
  await site.change(deliveryType, id, { withdrawn: false });
  const [entry] = (await site.read()).entries;
  expect(provenance(entry, DATE, site.timeZone)).toBe(
    'Changed 5:00 pm by Sample Admin',
  );
  expect(await withdrawnOn(DATE)).toEqual([]);
});
