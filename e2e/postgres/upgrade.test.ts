import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { Migrator } from 'kysely';
import { copyTables } from '../../server/src/backup/copyTables';
import { MIGRATIONS } from '../../server/src/storage/database/migrations';
import {
  connectPostgres,
  connectSqlite,
} from '../../server/src/storage/database/openDatabase';
import { sharedStorage } from '../../server/src/testing/sharedStorage';
import { testServer } from '../../server/src/testing/testServer';
import { KEEPER } from '../formats/holdings';
import { scratchFolders } from '../support/cli';

const SAMPLE = join(__dirname, '../formats/samples/v1/server/records.sqlite');
const newFolder = scratchFolders();

/** Puts format 1's sample into PostgreSQL under the schema that it had then, and returns its records. */
async function storeAsFormat1(url) {
  const copy = join(newFolder(), 'records.sqlite');
  cpSync(SAMPLE, copy);
  const [from, db] = [connectSqlite(copy), connectPostgres(url)];
  const provider = { getMigrations: async () => MIGRATIONS };
  await new Migrator({ db, provider }).migrateTo('003-sealing');
  await copyTables(from, db);
  const rows = await from
    .selectFrom('records')
    .select('data')
    .orderBy('seq')
    .execute();
  await Promise.all([from.destroy(), db.destroy()]);
  return rows.map(row => JSON.parse(row.data));
}

test("format 1's records open whole on PostgreSQL, and can be shared", async () => {
  const storage = await sharedStorage();
  const stored = await storeAsFormat1(storage.DATABASE_URL);
  const server = await testServer(storage);
  try {
    const admin = await server.signIn(KEEPER);
    const { records } = await admin.pull();
    // The upgrade adds locations, and gives instructions their numbers.
    const sent = records.map(record => record.data);
    for (const record of stored) {
      expect(sent).toContainEqual(expect.objectContaining(record));
    }

    const tiler = await server.newMember(admin, 'subcontractor');
    const [{ id }] = await admin.all('defect');
    await admin.update('defect', id, { assigneeMemberId: tiler.member.id });
    expect(await tiler.all('defect')).toMatchObject([{ id }]);
    expect(await tiler.all('drawing')).toEqual(await admin.all('drawing'));
  } finally {
    await server.stop();
  }
});
