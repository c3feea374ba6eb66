import {
  MEGABYTE,
  memberName,
  memberType,
  planArchive,
  ROOT_FILES,
  sumLine,
  type ArchivePlan,
  type ArchiveRequest,
  type Omission,
  type PlacedFile,
} from '@site-records/domain';
import type { ArchiveWriter } from '../../../infrastructure/archive/archiveWriter';
import type { Device } from '../../../infrastructure/di/device';
import type { SharedFile } from '../../../infrastructure/platform';
import { LocalRecords } from '../../../infrastructure/records/localRecords';
import { CAUGHT_UP_FACT } from '../../../infrastructure/sync/pullChanges';
import { DownloadLinks } from './downloadLinks';
import { FileGatherer } from './fileGatherer';
import { orNull } from './orNull';
import { readForArchive } from './readForArchive';

/** Small files are fetched several at a time. Large ones go singly, to bound the room that checking them takes. */
const AT_ONCE = 6;
const LARGE_FILE = 4 * MEGABYTE;

/** A generous guess at a record's JSON, its rows and its line of the index. */
const BYTES_PER_RECORD = 4096;

export interface ExportChoices extends Omit<
  ArchiveRequest,
  'exportedAt' | 'exportedBy' | 'synced'
> {
  /** Whether to take files that only this device holds. */
  localCopies: boolean;
}

export interface ArchiveProgress {
  step: 'syncing' | 'reading' | 'files' | 'closing';
  done: number;
  total: number;
}

interface Watch {
  signal: AbortSignal;
  onProgress(progress: ArchiveProgress): void;
}

export interface BuiltArchive extends SharedFile {
  fileCount: number;
  synced: boolean;
  omissions: Omission[];
}

const sizeOf = ({ file }: PlacedFile) => file?.size ?? 0;

/** Calls `work` on each item, `lanes` at a time. It stops at the first error, once what is under way has ended. */
async function inLanes<T>(
  items: readonly T[],
  lanes: number,
  work: (item: T) => Promise<void>,
) {
  let next = 0;
  const errors: unknown[] = [];
  const lane = async () => {
    while (next < items.length && errors.length === 0) {
      await work(items[next++] as T).catch(error => errors.push(error));
    }
  };
  await Promise.all(Array.from({ length: lanes }, lane));
  if (errors.length > 0) {
    throw errors[0];
  }
}

async function fill(
  plan: ArchivePlan,
  writer: ArchiveWriter,
  gatherer: FileGatherer,
  { signal, onProgress }: Watch,
) {
  const stopIfCancelled = () => {
    if (signal.aborted) {
      throw new Error('Cancelled');
    }
  };
  const total = plan.files.length;
  const missing = new Map<string, Omission>();
  let done = 0;
  async function add(placed: PlacedFile) {
    const outcome = await gatherer.add(placed);
    stopIfCancelled();
    if (outcome !== 'added') {
      const { id, path } = placed;
      missing.set(id, { id, what: path, reason: outcome });
    }
    onProgress({ step: 'files', done: ++done, total });
  }
  const isLarge = (placed: PlacedFile) => sizeOf(placed) > LARGE_FILE;
  await inLanes(plan.files.filter(isLarge), 1, add);
  await inLanes(
    plan.files.filter(one => !isLarge(one)),
    AT_ONCE,
    add,
  );

  onProgress({ step: 'closing', done, total });
  const omissions = [
    ...plan.unsealed,
    ...plan.files.flatMap(({ id }) => missing.get(id) ?? []),
  ];
  const documentSums: string[] = [];
  for (const { path, text } of plan.documents(omissions)) {
    documentSums.push(sumLine(await writer.addText(path, text), path));
    stopIfCancelled();
  }
  function* sums() {
    yield* documentSums;
    for (const { id, path, file } of plan.files) {
      if (file && !missing.has(id)) {
        yield sumLine(file.sha256, path);
      }
    }
  }
  await writer.addText(ROOT_FILES.sums, sums());
  const uri = await writer.finish();
  stopIfCancelled();
  return { uri, omissions, fileCount: total - missing.size };
}

/** Builds the ZIP on disk. If it fails, or is cancelled, which gives null, nothing is left behind. */
export async function buildArchive(
  device: Device,
  choices: ExportChoices,
  watch: Watch,
): Promise<BuiltArchive | null> {
  const { db, account, platform } = device;
  const { signal } = watch;
  watch.onProgress({ step: 'syncing', done: 0, total: 0 });
  await orNull(device.sync.syncRecordsNow(), signal);
  if (signal.aborted) {
    return null;
  }
  if (!(await device.records.fact(CAUGHT_UP_FACT))) {
    throw new Error(
      'This device has not fetched all your records yet. Export once it has a connection.',
    );
  }
  const synced = device.sync.contact === 'online';
  watch.onProgress({ step: 'reading', done: 0, total: 0 });
  // One transaction, so that a sync cannot land between one table and the next.
  const all = await db.write(tx =>
    readForArchive(new LocalRecords(tx.sql), account, choices.projectId),
  );
  const member = await device.records.get(memberType, account.memberId);
  const plan = await planArchive(all, {
    ...choices,
    synced,
    exportedAt: platform.now().toISOString(),
    exportedBy: member ? memberName(member) : account.email,
  });
  const size = plan.files.reduce(
    (sum, placed) => sum + sizeOf(placed),
    plan.recordCount * BYTES_PER_RECORD,
  );
  const writer = await platform.startArchive(size, signal);
  try {
    const ids = plan.files.map(file => file.id);
    const gatherer = new FileGatherer(
      device.vault,
      new DownloadLinks(device.api, ids, signal),
      writer,
      choices.localCopies,
      signal,
    );
    const built = await fill(plan, writer, gatherer, watch);
    return {
      ...built,
      synced,
      fileName: plan.fileName,
      mediaType: 'application/zip',
    };
  } catch (error) {
    await writer.discard();
    if (signal.aborted) {
      return null;
    }
    throw error;
  }
}
