import { projectType, type RecordType } from '@site-records/domain';
import { settingTopic } from '../database/settings';
import type { Device } from '../di/device';
import type { LocalRecords } from '../records/localRecords';
import { Lane } from '../sync/lane';
import { CAUGHT_UP_SETTING, hasHistoryToCome } from '../sync/pullChanges';
import { storageName } from './fileTransfers';

/** Downloads some of each active project's PDFs in the background, and again when `type` changes, until it is stopped. */
export function keepAtHand(
  { db, records, files, storage, platform }: Device,
  type: RecordType,
  wanted: (records: LocalRecords, projectId: string) => Promise<string[]>,
): () => void {
  let stopped = false;

  const downloads = new Lane(async () => {
    // Records go first, and every page of a first sync would start this again.
    if (await hasHistoryToCome(records)) {
      return;
    }
    const failures: unknown[] = [];
    const active = await records.list(projectType, { statuses: ['active'] });
    for (const project of active) {
      for (const id of await wanted(records, project.id)) {
        // Asking the database about each held file would hold up the screen's reads.
        if (
          !stopped &&
          !(await storage.uriOf(storageName({ id, kind: 'pdf' })))
        ) {
          await files.open(id).catch(error => failures.push(error));
        }
      }
    }
    if (failures.length > 0) {
      throw failures[0];
    }
  });
  const download = () => void downloads.run();
  downloads.start();
  download();

  const cleanUps = [
    db.onChange(
      changed =>
        [type.table, projectType.table, settingTopic(CAUGHT_UP_SETTING)].some(
          topic => changed.has(topic),
        ) && download(),
    ),
    platform.watchConnection(download),
  ];
  return () => {
    stopped = true;
    cleanUps.forEach(cleanUp => cleanUp());
    void downloads.stop();
  };
}
