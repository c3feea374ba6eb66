import { drawingType } from '@site-records/domain';
import { writeSetting } from '../../../infrastructure/database/settings';
import type { Device } from '../../../infrastructure/di/device';
import { keepAtHand } from '../../../infrastructure/files/keepAtHand';
import { readDrawings } from './drawings';

/** When this device last heard from the server which revisions are current. */
export const LAST_CHECKED_SETTING = 'drawingsCheckedAt';

const MINUTE_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

function noteChecks({ db, sync, platform }: Device) {
  let noted = '';
  return sync.onContact(() => {
    const now = platform.now().toISOString();
    const minute = now.slice(0, MINUTE_LENGTH);
    if (sync.contact === 'online' && minute !== noted) {
      noted = minute;
      // A missed write only makes the time shown older than the truth.
      db.write(tx => writeSetting(tx, LAST_CHECKED_SETTING, now)).catch(
        () => (noted = ''),
      );
    }
  });
}

/** Downloads current revisions in the background, and notes each check of them, until it is stopped. */
export function keepDrawingsAtHand(device: Device): () => void {
  const stops = [
    noteChecks(device),
    keepAtHand(device, drawingType, async (records, projectId) =>
      (await readDrawings(records, projectId)).map(
        ({ current }) => current.fileId,
      ),
    ),
  ];
  return () => stops.forEach(stop => stop());
}
