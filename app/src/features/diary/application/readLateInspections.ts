import {
  lateRelease,
  linkWorks,
  releaseRequestType,
  type LateInspection,
  type SiteDay,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

/** The hold points that were due on a day, released on it or still awaited, and that ran late during it. */
export async function readLateInspections(
  records: LocalRecords,
  { projectId, span, entries }: SiteDay,
  now: string,
): Promise<LateInspection[]> {
  const all = await records.pick(
    releaseRequestType,
    { projectId },
    'id',
    'inspectAt',
    'status',
  );
  const onDay = new Set(entries.map(entry => entry.recordId));
  const ids = all
    .filter(
      ({ id, inspectAt, status }) =>
        inspectAt &&
        inspectAt < span.until &&
        (inspectAt >= span.from || status === 'open' || onDay.has(id)),
    )
    .map(({ id }) => id);
  return (await records.getMany(releaseRequestType, ids)).flatMap(request => {
    const { id, party, subject } = request;
    const late = lateRelease(
      request,
      linkWorks(request, now) ? now : undefined,
    );
    const until = late?.releasedAt ?? now;
    if (!late || until <= span.from) {
      return [];
    }
    const title = late.releasedAt
      ? `${party} released ${late.lateBy} late`
      : `${party}’s release is ${late.lateBy} late`;
    return { id, title, subject, span: { from: late.dueAt, until } };
  });
}
