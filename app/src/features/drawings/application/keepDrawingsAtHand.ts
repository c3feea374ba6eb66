import { drawingType, projectType } from '@site-records/domain';
import { writeFact } from '../../../infrastructure/database/facts';
import type { Device } from '../../../infrastructure/di/device';
import { Lane } from '../../../infrastructure/sync/lane';
import { readDrawings } from './drawings';

/** When this device last heard from the server which revisions are current. */
export const LAST_CHECKED_FACT = 'drawingsCheckedAt';

const MINUTE_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

function noteChecks({ db, sync, platform }: Device) {
  let noted = '';
  return sync.onContact(() => {
    const now = platform.now().toISOString();
    const minute = now.slice(0, MINUTE_LENGTH);
    if (sync.contact === 'online' && minute !== noted) {
      noted = minute;
      // A missed write only makes the time shown older than the truth.
      db.write(tx => writeFact(tx, LAST_CHECKED_FACT, now)).catch(
        () => (noted = ''),
      );
    }
  });
}

/** Downloads the current revisions of active projects in the background, until it is stopped. */
export function keepDrawingsAtHand(device: Device): () => void {
  const { db, records, files, platform } = device;
  let stopped = false;

  const downloads = new Lane(async () => {
    const failures: unknown[] = [];
    for (const project of await records.list(projectType, {
      statuses: ['active'],
    })) {
      for (const { current } of await readDrawings(records, project.id)) {
        if (!stopped) {
          await files.open(current.fileId).catch(error => failures.push(error));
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
    noteChecks(device),
    db.onChange(
      changed =>
        [drawingType, projectType].some(({ table }) => changed.has(table)) &&
        download(),
    ),
    platform.watchConnection(download),
  ];
  return () => {
    stopped = true;
    cleanUps.forEach(cleanUp => cleanUp());
    void downloads.stop();
  };
}
