import {
  indexKeys,
  indexLayout,
  RECORD_TYPES,
  type RecordType,
} from '@site-records/domain';
import { sql } from 'drizzle-orm';
import { listed } from '../database/among';
import type { LocalDatabase, Transaction } from '../database/localDatabase';
import { readSetting, writeSetting } from '../database/settings';
import { LocalRecords } from './localRecords';
import { PHOTO_TYPES, savePhotoMarks } from './photoMarks';

const LAYOUTS_SETTING = 'indexLayouts';

async function rekey(tx: Transaction, type: RecordType) {
  for await (const page of new LocalRecords(tx.sql).pages(type)) {
    const keys = page.map(record => {
      const { key1, key2, key3, status } = indexKeys(type, record);
      return [record.id, key1, key2, key3, status];
    });
    await tx.sql.run(
      sql`update records set key1 = value ->> 1, key2 = value ->> 2, key3 = value ->> 3, status = value ->> 4
        from ${listed(keys)} where row = (
          select row from records as same where same.tableName = ${type.table} and same.id = value ->> 0)`,
    );
  }
}

async function markPhotos(tx: Transaction) {
  for (const [table, type] of PHOTO_TYPES) {
    for await (const page of new LocalRecords(tx.sql).pages(type)) {
      await savePhotoMarks(
        tx,
        page.map(data => ({ table, id: data.id, data })),
      );
    }
  }
}

/** Works out the keys of each type whose indexes are not those that its records were stored with. */
export const reindexDevice = (db: LocalDatabase): Promise<void> =>
  db.write(async tx => {
    const layouts =
      (await readSetting<Record<string, string>>(tx.sql, LAYOUTS_SETTING)) ??
      {};
    const showingPhotos = [...PHOTO_TYPES.keys()].join();
    if (layouts.photoMarks !== showingPhotos) {
      await markPhotos(tx);
      layouts.photoMarks = showingPhotos;
      await writeSetting(tx, LAYOUTS_SETTING, layouts);
    }
    for (const type of RECORD_TYPES) {
      if ((layouts[type.table] ?? '') !== indexLayout(type)) {
        await rekey(tx, type);
        layouts[type.table] = indexLayout(type);
        await writeSetting(tx, LAYOUTS_SETTING, layouts);
      }
    }
  });
