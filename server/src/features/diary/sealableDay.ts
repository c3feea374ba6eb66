import {
  addendaSignedBy,
  diarySignoffType,
  dotted,
  formatDay,
  signoffTitle,
  siteInstant,
  siteOffset,
  bySigning,
  type DiarySignoff,
} from '@site-records/domain';
import { quiet, type MaybeBlock } from '../../pdf/document';
import type { Sealable } from '../../sealing/sealable';
import { addendaBlocks, dayBlocks } from './dayBlocks';
import { signedText } from './signatures';

export const longDay = (date: string) => formatDay(date, 'dddd D MMMM YYYY');

/** Printed from the sign-off and those that it follows, none of which can change. */
export const sealableDay: Sealable<DiarySignoff> = {
  type: diarySignoffType,
  async describe(signoff, { reader, company, project }) {
    const { projectId, date, follows } = signoff;
    const page = { date, timeZone: signoff.timeZone ?? project.timeZone };
    const earlier = (
      await reader.list(diarySignoffType, { projectId, by: { date } })
    )
      .filter(({ id }) => follows.includes(id))
      .sort(bySigning);
    const addenda = addendaSignedBy(signoff, earlier);
    const offsets = [
      ...new Set(
        ['00:00', '23:59'].map(time =>
          siteOffset(siteInstant(date, time, page.timeZone), page.timeZone),
        ),
      ),
    ];
    const where = {
      label: 'Site',
      lines: [
        project.siteAddress,
        quiet(`Times are UTC${offsets.join(', then ')}`),
      ],
    };
    const isAddendum = follows.length > 0;
    const blocks: MaybeBlock[] = isAddendum
      ? [
          {
            kind: 'facts',
            facts: [
              where,
              ...earlier.map(one => ({
                label: 'Adds to the sign-off by',
                lines: [signedText(one, page.timeZone)],
              })),
            ],
          },
          ...addendaBlocks(addenda, page),
        ]
      : dayBlocks(signoff, page, where);
    return {
      context: { addenda },
      document: {
        eyebrow: dotted(company.name, 'Site diary'),
        title: `${isAddendum ? 'Addendum to ' : ''}${longDay(date)}`,
        subtitle: project.name,
        badge: { pill: isAddendum ? 'Addendum' : 'Signed off', tone: 'pass' },
        footer: dotted(signoffTitle(signoff), project.name),
        blocks,
      },
    };
  },
};
