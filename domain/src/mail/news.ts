import type { RecordType, SiteRecord } from '../records';

const TITLE_LENGTH = 80;

/** Something that one member should hear of: in the app or, if they do not open it, by mail. */
export interface News {
  memberId: string;
  text: string;
}

export function newsOf(
  type: RecordType,
  record: SiteRecord,
  before: SiteRecord | undefined,
): News | null {
  const memberId = type.assignee?.(record);
  if (!memberId || (before && type.assignee?.(before) === memberId)) {
    return null;
  }
  const title = [...type.title(record)].slice(0, TITLE_LENGTH).join('');
  return { memberId, text: `New ${type.noun} assigned to you: ${title}` };
}
