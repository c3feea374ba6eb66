import { sql } from 'drizzle-orm';
import bundle from '../../../drizzle/migrations';
import type { LocalDatabase } from './localDatabase';

/** Applies drizzle-kit's migrations that `user_version` says are new, all or none. */
export function migrateDevice(db: LocalDatabase): Promise<void> {
  const scripts = Object.values<string>(bundle.migrations);
  return db.write(async tx => {
    const [[version] = [0]] = await tx.sql.values<[number]>(
      sql`PRAGMA user_version`,
    );
    if (version > scripts.length) {
      throw new Error(
        'These records were saved by a newer version. Update the app to open them.',
      );
    }
    for (const [index, script] of [...scripts.entries()].slice(version)) {
      for (const statement of script.split('--> statement-breakpoint')) {
        await tx.sql.run(sql.raw(statement));
      }
      await tx.sql.run(sql.raw(`PRAGMA user_version = ${index + 1}`));
    }
  });
}
