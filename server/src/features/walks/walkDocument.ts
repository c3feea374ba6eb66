import {
  dotted,
  formatAtSite,
  safetyWalkType,
  type SafetyWalk,
} from '@site-records/domain';
import { timeWithOffset } from '../../pdf/wording';
import type { Sealable } from '../../sealing/sealable';
import {
  checklistBlocks,
  outcomeBadge,
  outcomeText,
} from '../../sealing/documents/checklist';

export const sealableWalk: Sealable<SafetyWalk> = {
  type: safetyWalkType,
  async describe(walk, source) {
    const { name, results, createdAt } = walk;
    const { company, project } = source;
    const day = formatAtSite(createdAt, project.timeZone, 'D MMMM YYYY');
    return {
      title: dotted(name, day),
      document: {
        eyebrow: dotted(company.name, 'Safety walk'),
        title: name,
        subtitle: day,
        badge: outcomeBadge(results),
        footer: dotted(project.name, name, day),
        blocks: [
          {
            kind: 'facts',
            facts: [
              { label: 'Project', lines: [project.name, project.siteAddress] },
              {
                label: 'Started',
                lines: [timeWithOffset(createdAt, project.timeZone)],
              },
              { label: 'Outcome', lines: [outcomeText(results)] },
            ],
          },
          ...(await checklistBlocks(walk, source)),
        ],
      },
    };
  },
};
