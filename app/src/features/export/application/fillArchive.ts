import {
  chunked,
  inLanes,
  LINKS_AT_ONCE,
  ROOT_FILES,
  sumLine,
  type ArchivePlan,
  type Omission,
  type PlacedFile,
} from '@site-records/domain';
import {
  LARGE_FILE,
  type ArchiveWriter,
} from '../../../infrastructure/archive/archiveWriter';
import type { FileGatherer } from './fileGatherer';

/** Small files are fetched several at a time. Large ones go singly. */
const AT_ONCE = 8;

export interface ArchiveProgress {
  step: 'syncing' | 'reading' | 'files' | 'closing';
  done: number;
  total: number;
}

export interface Watch {
  signal: AbortSignal;
  onProgress(progress: ArchiveProgress): void;
}

export function stopIfCancelled({ signal }: Watch): void {
  if (signal.aborted) {
    throw new Error('Cancelled');
  }
}

const isLarge = ({ file }: PlacedFile) => (file?.size ?? 0) > LARGE_FILE;

/** Writes the plan's files, then its documents, then the hashes of both, and closes the ZIP. */
export async function fillArchive(
  plan: ArchivePlan,
  writer: ArchiveWriter,
  gatherer: FileGatherer,
  watch: Watch,
) {
  const total = plan.files.length;
  const missing = new Map<string, Omission>();
  let done = 0;
  async function add(placed: PlacedFile) {
    const outcome = await gatherer.add(placed);
    stopIfCancelled(watch);
    if (outcome !== 'added') {
      const { id, path } = placed;
      missing.set(id, { id, what: path, reason: outcome });
    }
    watch.onProgress({ step: 'files', done: ++done, total });
  }
  async function addAll(files: PlacedFile[], lanes: number) {
    for (const page of chunked(files, LINKS_AT_ONCE)) {
      gatherer.links.expect(page.map(one => one.id));
      await inLanes(page, lanes, add);
    }
  }
  // Large files go first, before the ZIP's directory takes up memory.
  await addAll(plan.files.filter(isLarge), 1);
  await addAll(
    plan.files.filter(one => !isLarge(one)),
    AT_ONCE,
  );

  watch.onProgress({ step: 'closing', done, total });
  const omissions = [
    ...plan.unsealed,
    ...[...missing.values()].sort((a, b) => (a.what < b.what ? -1 : 1)),
  ];
  const sums: string[] = [];
  for await (const { path, text } of plan.documents(omissions)) {
    sums.push(sumLine(await writer.addText(path, text), path));
  }
  function* allSums() {
    yield* sums;
    for (const { id, path, file } of plan.files) {
      if (file && !missing.has(id)) {
        yield sumLine(file.sha256, path);
      }
    }
  }
  await writer.addText(ROOT_FILES.sums, allSums());
  const uri = await writer.finish();
  stopIfCancelled(watch);
  return { uri, omissions, fileCount: total - missing.size };
}
