import type { FileKind } from '@site-records/domain';
import { and, eq, inArray } from 'drizzle-orm';
import { ownFiles } from '../database/schema';
import type { LocalRecords } from '../records/localRecords';

interface OwnFilter {
  states: readonly (typeof ownFiles.$inferSelect.state)[];
  kind?: FileKind;
  projectId?: string | null;
}

/** Files that were made on this device, oldest first. */
export const readOwnFiles = (
  records: LocalRecords,
  { states, kind, projectId }: OwnFilter,
) =>
  records
    .reading('files')
    .select()
    .from(ownFiles)
    .where(
      and(
        inArray(ownFiles.state, [...states]),
        kind && eq(ownFiles.kind, kind),
        projectId ? eq(ownFiles.projectId, projectId) : undefined,
      ),
    )
    .orderBy(ownFiles.createdAt);
