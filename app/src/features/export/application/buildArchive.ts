import {
  memberName,
  memberType,
  planArchive,
  type ArchiveRequest,
  type Omission,
  type Pause,
} from '@site-records/domain';
import { breather } from '../../../infrastructure/breather';
import type { Device } from '../../../infrastructure/di/device';
import type { SharedFile } from '../../../infrastructure/platform';
import { CAUGHT_UP_SETTING } from '../../../infrastructure/sync/pullChanges';
import { DownloadLinks } from './downloadLinks';
import { fetchLastSeals } from './fetchLastSeals';
import { FileGatherer } from './fileGatherer';
import { fillArchive, stopIfCancelled, type Watch } from './fillArchive';
import { orNull } from './orNull';
import { readForArchive } from './readForArchive';

export interface ExportChoices extends Omit<
  ArchiveRequest,
  'exportedAt' | 'exportedBy' | 'synced' | 'lastSeals'
> {
  /** Whether to take files that only this device holds. */
  localCopies: boolean;
}

export interface BuiltArchive extends SharedFile {
  fileCount: number;
  synced: boolean;
  omissions: Omission[];
}

/** Gives the screen a turn once the export has worked for a while. */
function pauseFor(watch: Watch): Pause {
  const breathe = breather();
  return async () => {
    await breathe();
    stopIfCancelled(watch);
  };
}

async function planAndFill(
  device: Device,
  choices: ExportChoices,
  watch: Watch,
): Promise<BuiltArchive> {
  const { records, account, platform } = device;
  const { signal } = watch;
  const synced = device.sync.contact === 'online';
  const lastSeals = synced
    ? await orNull(fetchLastSeals(device, choices), signal)
    : null;
  const member = await records.get(memberType, account.memberId);
  const between = pauseFor(watch);
  // No pull comes between the tables, so that the archive shows one moment. Then sync goes on.
  const held = await device.sync.holdRecords(() =>
    readForArchive(records, account, choices.projectId, between),
  );
  const request = {
    ...choices,
    synced,
    lastSeals,
    exportedAt: platform.now().toISOString(),
    exportedBy: member ? memberName(member) : account.email,
  };
  const plan = await planArchive(held, request, between);
  const writer = await platform.startArchive(plan.bytes, signal);
  const gatherer = new FileGatherer(
    device,
    new DownloadLinks(device.api, signal),
    writer,
    choices.localCopies,
    signal,
  );
  try {
    const built = await fillArchive(plan, writer, gatherer, watch);
    const { fileName } = plan;
    return { ...built, synced, fileName, mediaType: 'application/zip' };
  } catch (error) {
    await writer.discard();
    throw error;
  }
}

/** Builds the ZIP on disk. If it fails, or is cancelled, which gives null, nothing is left behind. */
export async function buildArchive(
  device: Device,
  choices: ExportChoices,
  watch: Watch,
): Promise<BuiltArchive | null> {
  const { sync, records } = device;
  try {
    watch.onProgress({ step: 'syncing', done: 0, total: 0 });
    await orNull(sync.syncRecordsNow(), watch.signal);
    stopIfCancelled(watch);
    if (!(await records.setting(CAUGHT_UP_SETTING))) {
      throw new Error(
        'This device has not fetched all your records yet. Export once it has a connection.',
      );
    }
    watch.onProgress({ step: 'reading', done: 0, total: 0 });
    return await planAndFill(device, choices, watch);
  } catch (error) {
    if (watch.signal.aborted) {
      return null;
    }
    throw error;
  }
}
