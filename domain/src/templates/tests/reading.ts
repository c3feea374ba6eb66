import { strToU8 } from 'fflate';
import { importTemplate } from '..';

export const csv = (...lines) => strToU8(lines.join('\n'));

export const read = bytes => importTemplate('file', bytes);

export const itemsOf = ({ stages }) => stages.flatMap(stage => stage.items);

/** A line a stage: its items, its point and who countersigns it. */
export const terms = ({ stages }) =>
  stages.map(({ items, holdPoint, witnessPoint, countersigners }) =>
    [
      items.map(item => item.text).join(' | '),
      holdPoint && '[H]',
      witnessPoint && '[W]',
      countersigners.join(', '),
    ]
      .filter(Boolean)
      .join(' '),
  );

export const possibleHolds = ({ doubts, leftOut }) =>
  [...doubts, ...leftOut].filter(row => row.mayBeHold).map(row => row.text);
