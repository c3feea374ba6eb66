import type { MemberActor, RecordReader } from '../records';
import { conflictType } from '../sync';
import type { TodayLine, TodaySource } from './todayLine';

async function lostIn(
  projectId: string | null,
  reader: RecordReader,
  { memberId }: MemberActor,
): Promise<TodayLine[]> {
  const lost = await reader.list(conflictType, { by: { unseenBy: memberId } });
  return lost
    .filter(conflict => conflict.projectId === projectId)
    .map(conflict => ({
      key: conflict.id,
      title: 'A change of yours did not apply',
      detail: conflict.label,
      since: conflict.createdAt,
      table: conflictType.table,
      record: conflict,
    }));
}

export const lostChanges: TodaySource = {
  kind: 'lostChange',
  many: 'changes that did not apply',
  isFor: () => true,
  lines: (reader, { project, actor }) => lostIn(project.id, reader, actor),
  companyLines: (reader, actor) => lostIn(null, reader, actor),
};
