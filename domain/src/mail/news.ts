import { defectType, type Defect } from '../defects';
import type { News, RecordType, SiteRecord } from '../records';

const TITLE_LENGTH = 80;

/** Whether somebody else has sent a defect back since it stood as `before`. */
const reopenedFor = (memberId: string, { history }: Defect, before: Defect) =>
  history.some(
    ({ id, from, status, by }) =>
      status === 'open' &&
      from !== status &&
      by !== memberId &&
      !before.history.some(one => one.id === id),
  );

export function newsOf(
  type: RecordType,
  record: SiteRecord,
  before: SiteRecord | undefined,
): News | null {
  const memberId = type.assignee?.(record);
  if (!memberId) {
    return type.news?.(record, before) ?? null;
  }
  const title = [...type.title(record)].slice(0, TITLE_LENGTH).join('');
  if (!before || type.assignee?.(before) !== memberId) {
    return { memberId, text: `New ${type.noun} assigned to you: ${title}` };
  }
  return type === defectType &&
    reopenedFor(memberId, record as Defect, before as Defect)
    ? { memberId, text: `Defect reopened: ${title}` }
    : (type.news?.(record, before) ?? null);
}
