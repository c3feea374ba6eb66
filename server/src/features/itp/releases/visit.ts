import {
  companyType,
  linkWorks,
  projectType,
  refuse,
  releaseRequestType,
  unconfirmedRestore,
  type Company,
  type Project,
  type RecordReader,
  type ReleaseRequest,
} from '@site-records/domain';
import type { Link } from './links';

/** One request of someone who holds a link. */
export interface Visit {
  link: Link;
  reader: RecordReader;
  company: Company;
  project: Project;
  /** Those that the link still opens. There is at least one. */
  requests: ReleaseRequest[];
}

export const inLotOrder = (requests: readonly ReleaseRequest[]) =>
  [...requests].sort((a, b) =>
    a.subject.localeCompare(b.subject, 'en', { numeric: true }),
  );

/** A link that is wrong, lapsed or cancelled is refused in the same way, so that it reveals nothing. */
export const noSuchLink = () => refuse.notFound('That link');

export async function openVisit(
  reader: RecordReader,
  link: Link,
): Promise<Visit> {
  const { companyId, linkId } = link;
  const now = new Date().toISOString();
  const all = await reader.list(releaseRequestType, { by: { linkId } });
  const requests = inLotOrder(all.filter(one => linkWorks(one, now)));
  const company = await reader.get(companyType, companyId);
  const project =
    requests[0] && (await reader.get(projectType, requests[0].projectId));
  if (!company || !project || ['deleted', 'erased'].includes(project.status)) {
    throw noSuchLink();
  }
  // It may have been cancelled since the backup.
  if (await unconfirmedRestore(reader)) {
    throw refuse.unavailable(
      'This server is being restored. Open the link again later.',
    );
  }
  return { link, reader, company, project, requests };
}
