import type { PointCode } from '../../itp';
import { filledCells, type Grid } from '../files/grid';
import { codesOf } from './codes';

/** A plan's own codes, such as "M" or "1", with what its key says that they mean. */
export type CodeKey = ReadonlyMap<string, PointCode | 'I'>;

const ENTRY =
  /(?:^|[\s,;(:])([A-Z]{1,3}|\d|[^\w\s=:–-]) ?[=:–-] ?((?:[A-Za-z]+ )?(?:[Hh]old|HOLD|[Ww]itness|WITNESS|[Rr]eview|REVIEW|[Ss]urveillance|SURVEILLANCE))(?: (?:[Pp]oint|POINT))?(?= ?($|[\n,;.(=–-]| \S{1,3} ?[=:–-]))/g;

/** Codes that might be a hold, until the key says that they are a plain inspection. */
const PLAIN_ENTRY =
  /\b([AX]) ?[=:–-] ?(self|inspect|execut|perform|action|audit)/gi;

export function readKey(grids: readonly Grid[]): CodeKey {
  const key = new Map<string, PointCode | 'I'>();
  for (const row of grids.flatMap(grid => grid.rows)) {
    const cells = filledCells(row);
    const line = cells.length === 2 ? cells.join(' = ') : cells.join('\n');
    const entries = /hold|witness|review|surveil/i.test(line)
      ? line.matchAll(ENTRY)
      : [];
    for (const [, code = ''] of line.matchAll(PLAIN_ENTRY)) {
      key.set(code, 'I');
    }
    for (const [, code = '', meaning = ''] of entries) {
      const [means] = codesOf(meaning);
      if (means && codesOf(code).length === 0) {
        key.set(code, means);
      }
    }
  }
  return key;
}

/** A cell with the plan's own codes written as H, W, R and S. */
export const decoded = (cell: string, key: CodeKey) =>
  key.size === 0 ? cell : cell.replace(/[^\s,/]+/g, one => key.get(one) ?? one);

const DEFINITION =
  /^\W{0,3}(hold|witness)[ -]?points?( \(\w+\))?\W+(an?|the|means|is an?) .{0,40}\b(point|stage|step|position|activity)\b/i;

const LEGEND =
  /^(legend|key|abbreviations)( ?:|$)|\b(hp?|wp?|r|s) ?[=:–-] ?(hold|witness|review|surveil)/i;

/** "HP = Hold point", where the equals sign may be the gap between two cells. */
const LEGEND_ENTRY =
  /^\W{0,3}([hwrsita])p? ?[=:–-] ?(?=\1)(hold|witness|review|surveillance|(inspection|test|approval) point)( point)? ?([=,;:.–(-]|$)/i;

/** Whether a row's text says what the codes mean. */
export function isKey(cells: readonly string[]): boolean {
  const [first = ''] = cells;
  const line = cells.join(' = ');
  return (
    (cells.every(cell => cell === first) && LEGEND.test(first)) ||
    LEGEND_ENTRY.test(line) ||
    DEFINITION.test(line) ||
    /^(legend|key)\b[^:]{0,20}:|^[A-Z]{1,2} = [A-Za-z]+ (hold|witness) point$/i.test(
      line,
    )
  );
}
