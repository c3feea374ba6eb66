import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chunked, planArchive } from '@site-records/domain';
import { nodePlatform } from '../../../../headless';
import { withScratch } from '../application/withScratch';

async function listed(pieces) {
  const all = [];
  for await (const piece of pieces) {
    all.push(piece);
  }
  return all;
}

/** Plans an archive of these records, reading `pageSize` at a time. Gives its files, and its documents' text by path. */
export async function archiveOf(all, request, pageSize = 500) {
  const recordsOf = type =>
    all.filter(one => one.type === type).map(one => one.record);
  const source = {
    pages: type => chunked(recordsOf(type), pageSize),
    find: (type, ids) => recordsOf(type).filter(({ id }) => ids.includes(id)),
  };
  async function write(scratch) {
    const plan = await planArchive(
      source,
      { ...scratch, pages: list => scratch.pages(list, pageSize) },
      {
        projectId: null,
        from: null,
        to: null,
        exportedBy: 'Sample Admin',
        synced: true,
        ...request,
      },
    );
    const documents = new Map();
    for await (const { path, text } of plan.documents(plan.unsealed)) {
      documents.set(path, (await listed(text)).join(''));
    }
    return { files: (await listed(plan.files())).flat(), documents };
  }
  const folder = mkdtempSync(join(tmpdir(), 'site-records-scratch-'));
  return withScratch(nodePlatform(folder), () => {}, write).finally(() =>
    rmSync(folder, { recursive: true }),
  );
}
