import { isServerNotice, serverNotice } from './documents/serverNotice';
import type { Sealable } from './sealable';

/** A fault in describing or drawing a record's pages, which trying again may never mend. */
export class PagesFailed extends Error {
  constructor(cause: unknown) {
    super(
      `Its pages could not be made: ${cause instanceof Error ? cause.stack : String(cause)}`,
    );
  }
}

export function pagesFailed(cause: unknown): never {
  throw new PagesFailed(cause);
}

/** The last resort, so that every locked record gets its seal: the signatures and the attached record alone. */
export const withoutPages = ({ type, describe }: Sealable): Sealable => ({
  type,
  async describe(record, source) {
    const full = await describe(record, source).catch(() => undefined);
    const title = full?.title ?? type.title(record);
    const headlines = full?.document.blocks
      .filter(isServerNotice)
      .map(notice => ({ ...notice, lines: [notice.headline] }));
    const notice = serverNotice(
      'fail',
      'The server could not make this record’s pages.',
      [
        'All that was signed is in the attached file.',
        !full && 'It was not checked against the server’s other records.',
      ],
    );
    return {
      follows: [],
      ...full,
      document: {
        eyebrow: source.company.name,
        title,
        subtitle: source.project.name,
        footer: title,
        blocks: [notice, ...(headlines ?? [])],
      },
    };
  },
});
