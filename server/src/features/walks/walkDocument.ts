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
import {
  heldBadge,
  heldNotices,
  readDefectsOn,
  readHeldAgainst,
  signersOwnWork,
} from '../../sealing/documents/heldAgainst';

export const sealableWalk: Sealable<SafetyWalk> = {
  type: safetyWalkType,
  async describe(walk, source) {
    const { name, items, results, createdAt } = walk;
    const { reader, company, project } = source;
    const day = formatAtSite(createdAt, project.timeZone, 'D MMMM YYYY');
    const defects = await readDefectsOn(reader, { sourceWalkId: walk.id });
    const held = await readHeldAgainst(reader, safetyWalkType, walk, defects);
    return {
      context: held,
      follows: [
        { what: 'this walk was started', at: createdAt },
        ...signersOwnWork(walk, defects),
      ],
      title: dotted(name, day),
      document: {
        eyebrow: dotted(company.name, 'Safety walk'),
        title: name,
        subtitle: day,
        badge: heldBadge(held, results, outcomeBadge(walk)),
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
              { label: 'Outcome', lines: [outcomeText(walk)] },
            ],
          },
          ...heldNotices(held, items),
          ...checklistBlocks({ items, results, held }, source),
        ],
      },
    };
  },
};
