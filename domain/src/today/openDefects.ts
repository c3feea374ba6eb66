import { defectType, type Defect } from '../defects';
import { nameOfMember } from '../diary';
import type { TodayLine, TodaySource } from './todayLine';

const UNFIXED = ['open', 'in_progress'];

const lineOf = (defect: Defect): TodayLine => ({
  key: defect.id,
  title: defect.title,
  detail: defect.location,
  since: defect.history.at(-1)?.at ?? defect.createdAt,
  table: defectType.table,
  record: defect,
});

const withDue = (defect: Defect) => ({
  ...lineOf(defect),
  due: defect.dueDate ?? undefined,
});

export const defectsToFix: TodaySource = {
  kind: 'defectToFix',
  many: 'defects to fix',
  isFor: () => true,
  async lines(reader, { project, actor }) {
    const mine = await reader.list(defectType, {
      projectId: project.id,
      statuses: UNFIXED,
      by: { assignee: actor.memberId },
    });
    return mine.map(withDue);
  },
};

export const defectsToCheck: TodaySource = {
  kind: 'defectToCheck',
  many: 'defects to check',
  async lines(reader, { project }) {
    const ready = await reader.list(defectType, {
      projectId: project.id,
      statuses: ['ready_for_check'],
    });
    return ready.map(defect => ({ ...lineOf(defect), flag: 'To check' }));
  },
};

/** Those that the member raised and gave to someone else. */
export const defectsWithOthers: TodaySource = {
  kind: 'defectWithOthers',
  many: 'defects',
  async lines(reader, { project, actor: { memberId } }) {
    const filter = { projectId: project.id, statuses: UNFIXED };
    const names = new Map<string, string>();
    const lines: TodayLine[] = [];
    for (const defect of await reader.list(defectType, filter)) {
      const { assigneeMemberId: id, createdBy } = defect;
      if (id && id !== memberId && createdBy === memberId) {
        const waitingOn = names.get(id) ?? (await nameOfMember(reader, id));
        names.set(id, waitingOn);
        lines.push({ ...withDue(defect), waitingOn });
      }
    }
    return lines;
  },
};
