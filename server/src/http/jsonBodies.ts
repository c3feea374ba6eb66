import { refuse } from '@site-records/domain';
import type { FastifyInstance } from 'fastify';

const MOST_VALUES = 2_000_000;

/** Counts, near enough, the values in JSON text without building any. */
function countValues(json: string): number {
  let count = 0;
  for (let at = 0, quoted = false; at < json.length; at++) {
    const character = json[at];
    if (character === '"') {
      quoted = !quoted;
    } else if (quoted) {
      at += Number(character === '\\');
    } else if (character === ',' || character === '{' || character === '[') {
      count++;
    }
  }
  return count;
}

/** 16 MB of `{},` would take 350 MB once parsed, so a body's values are counted first. */
export function limitJsonValues(http: FastifyInstance): void {
  const parse = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) =>
      json.length > MOST_VALUES && countValues(json) > MOST_VALUES
        ? done(refuse.tooLarge('A request is limited to 2 million values.'))
        : parse(request, json, done),
  );
}
