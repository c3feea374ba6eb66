import { companyType, projectType, refuse } from '@site-records/domain';
import type { StoredRecords } from '../storage/storedRecords';
import type { DocumentSource } from './sealable';

export async function documentSourceOf(
  reader: StoredRecords,
  { companyId, projectId }: { companyId: string; projectId: string },
): Promise<DocumentSource> {
  const company = await reader.get(companyType, companyId);
  const project = await reader.get(projectType, projectId);
  if (!company || !project) {
    throw refuse.notFound('That project');
  }
  return { reader, company, project };
}
