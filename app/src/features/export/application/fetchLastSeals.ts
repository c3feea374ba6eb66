import {
  projectType,
  sealType,
  type ArchiveScope,
  type SealStatement,
  type SignedStatement,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';

/** The server's signed statement of the last seals in an export, once this device holds them. */
export async function fetchLastSeals(
  { api, records, sync }: Device,
  { projectId, from, to }: ArchiveScope,
): Promise<SignedStatement | null> {
  const projectIds = (await records.list(projectType))
    .filter(({ id, status }) => (projectId ?? id) === id && status !== 'erased')
    .map(({ id }) => id);
  const signed = await api.post<SignedStatement>(
    '/archive/last-seals',
    { projectIds, from, to },
    'statement',
  );
  const { projects } = JSON.parse(signed.statement) as SealStatement;
  const ids = projects.flatMap(({ ends }) => ends.map(({ id }) => id));
  const holdsAll = async () =>
    (await Promise.all(ids.map(id => records.get(sealType, id)))).every(
      Boolean,
    );
  if (!(await holdsAll())) {
    // One was sealed since the last pull.
    await sync.syncRecordsNow();
  }
  return (await holdsAll()) ? signed : null;
}
