import { counted } from '@site-records/domain';
import {
  quiet,
  strong,
  type Block,
  type MaybeBlock,
  type Paragraph,
} from '../../pdf/document';

/** The server's own word on a signed record. Its headline holds nothing that anyone typed. */
export type ServerNotice = Extract<Block, { kind: 'notice' }> & {
  headline: string;
};

/** record.json has them all. */
const MOST_LINES = 40;

/** Nothing, where there are no lines: an honest record carries no notice. */
export function serverNotice(
  tone: 'fail' | 'hold',
  headline: string,
  lines: readonly Paragraph[],
): ServerNotice | false {
  const said = lines.filter(Boolean);
  const more = said.length - MOST_LINES;
  return (
    said.length > 0 && {
      kind: 'notice',
      tone,
      headline,
      lines: [
        strong(headline),
        ...said.slice(0, MOST_LINES),
        more > 0 && quiet(`The attached record has ${counted(more, 'other')}.`),
      ],
    }
  );
}

export const isServerNotice = (block: MaybeBlock): block is ServerNotice =>
  !!block && 'headline' in block;
