import { strFromU8, strToU8 } from 'fflate';
import qrcode from 'qrcode-generator';

/** The blank border, in modules, that a reader needs. */
const QUIET_ZONE = 4;

/** A QR code as an SVG path of its dark modules, to fill on a light square `size` units wide. */
export function qrShape(text: string): { size: number; path: string } {
  const code = qrcode(0, 'M');
  // The library keeps one byte of each character, so it is given UTF-8 a byte at a time.
  code.addData(strFromU8(strToU8(text), true));
  code.make();
  const count = code.getModuleCount();
  const runs: string[] = [];
  for (let row = 0; row < count; row++) {
    const line = Array.from({ length: count }, (_, column) =>
      code.isDark(row, column) ? '#' : ' ',
    ).join('');
    for (const { 0: run, index = 0 } of line.matchAll(/#+/g)) {
      const start = `${index + QUIET_ZONE} ${row + QUIET_ZONE}`;
      runs.push(`M${start}h${run.length}v1h-${run.length}z`);
    }
  }
  return { size: count + 2 * QUIET_ZONE, path: runs.join('') };
}
