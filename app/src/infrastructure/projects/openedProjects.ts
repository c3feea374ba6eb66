import { isStaff, projectType, type Actor } from '@site-records/domain';
import {
  type LocalDatabase,
  type Transaction,
} from '../database/localDatabase';
import { readSetting, writeSetting } from '../database/settings';
import type { LocalRecords } from '../records/localRecords';

export const LAST_PROJECT_SETTING = 'lastProjectId';

/** When each project was last opened on this device, in its milliseconds. */
export const OPENED_SETTING = 'projectsOpened';

type Opened = Record<string, number>;

const IN_USE_MS = 30 * 24 * 60 * 60_000;

async function noteUse(tx: Transaction, id: string, now: Date) {
  const opened = await readSetting<Opened>(tx.sql, OPENED_SETTING);
  await writeSetting(tx, OPENED_SETTING, { ...opened, [id]: now.getTime() });
}

/** For a screen that shows a project without anyone choosing it, as the Diary tab does. */
export const noteProjectShown = (db: LocalDatabase, id: string, now: Date) =>
  db.write(tx => noteUse(tx, id, now));

export const noteProjectOpened = (db: LocalDatabase, id: string, now: Date) =>
  db.write(async tx => {
    await noteUse(tx, id, now);
    await writeSetting(tx, LAST_PROJECT_SETTING, id);
  });

/** The active projects that were opened here in the last 30 days, or all of a subcontractor's. The open one is first. */
export async function readProjectsInUse(
  records: LocalRecords,
  actor: Actor,
  now: Date,
): Promise<string[]> {
  const last = await records.setting<string>(LAST_PROJECT_SETTING);
  // Release 0.1.0 noted only the last.
  const opened =
    (await records.setting<Opened>(OPENED_SETTING)) ??
    (last ? { [last]: now.getTime() } : {});
  const openedAt = (id: string) => opened[id] ?? 0;
  const active = await records.list(projectType, { statuses: ['active'] });
  return active
    .map(project => project.id)
    .filter(id => !isStaff(actor) || now.getTime() - openedAt(id) <= IN_USE_MS)
    .sort(
      (a, b) =>
        Number(b === last) - Number(a === last) || openedAt(b) - openedAt(a),
    );
}
