import {
  memberName,
  memberType,
  planArchive,
  type ArchiveRequest,
  type Omission,
  type Scratch,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import type { SharedFile } from '../../../infrastructure/platform';
import { CAUGHT_UP_SETTING } from '../../../infrastructure/sync/pullChanges';
import { DownloadLinks } from './downloadLinks';
import { FileGatherer } from './fileGatherer';
import { fillArchive, stopIfCancelled, type Watch } from './fillArchive';
import { orNull } from './orNull';
import { readForArchive } from './readForArchive';
import { withScratch } from './withScratch';

export interface ExportChoices extends Omit<
  ArchiveRequest,
  'exportedAt' | 'exportedBy' | 'synced'
> {
  /** Whether to take files that only this device holds. */
  localCopies: boolean;
}

export interface BuiltArchive extends SharedFile {
  fileCount: number;
  synced: boolean;
  omissions: Omission[];
}

async function planAndFill(
  device: Device,
  choices: ExportChoices,
  watch: Watch,
  scratch: Scratch,
): Promise<BuiltArchive> {
  const { records, account, platform } = device;
  const { signal } = watch;
  const synced = device.sync.contact === 'online';
  const member = await records.get(memberType, account.memberId);
  const source = await readForArchive(records, account, choices.projectId);
  const plan = await planArchive(source, scratch, {
    ...choices,
    synced,
    exportedAt: platform.now().toISOString(),
    exportedBy: member ? memberName(member) : account.email,
  });
  const writer = await platform.startArchive(plan.bytes, signal);
  const gatherer = new FileGatherer(
    device.storage,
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
  const { sync, records, platform } = device;
  const goOn = () => stopIfCancelled(watch);
  try {
    watch.onProgress({ step: 'syncing', done: 0, total: 0 });
    await orNull(sync.syncRecordsNow(), watch.signal);
    goOn();
    if (!(await records.setting(CAUGHT_UP_SETTING))) {
      throw new Error(
        'This device has not fetched all your records yet. Export once it has a connection.',
      );
    }
    watch.onProgress({ step: 'reading', done: 0, total: 0 });
    return await sync.holdRecords(() =>
      withScratch(platform, goOn, scratch =>
        planAndFill(device, choices, watch, scratch),
      ),
    );
  } catch (error) {
    if (watch.signal.aborted) {
      return null;
    }
    throw error;
  }
}
