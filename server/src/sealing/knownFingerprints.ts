import { existsSync } from 'node:fs';
import {
  connectPostgres,
  connectSqlite,
} from '../storage/database/openDatabase';
import type { Settings } from '../settings';
import { sqlitePath } from '../storage/openStorage';

/** Of every certificate that the installation has sealed with. None if there is no installation here. */
export async function knownFingerprints(settings: Settings): Promise<string[]> {
  const { databaseUrl } = settings;
  if (!databaseUrl && !existsSync(sqlitePath(settings))) {
    return [];
  }
  const db = databaseUrl
    ? connectPostgres(databaseUrl)
    : connectSqlite(sqlitePath(settings));
  const rows = await db
    .selectFrom('sealCertificates')
    .select('fingerprint')
    .execute()
    .finally(() => db.destroy());
  return rows.map(row => row.fingerprint);
}
