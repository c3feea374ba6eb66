import { encodeQR } from 'qr';

/** The blank border, in modules, that a reader needs. */
const QUIET_ZONE = 4;

/** A QR code as an SVG path of its dark modules, to fill on a light square `size` units wide. */
export function qrShape(text: string): { size: number; path: string } {
  const rows = encodeQR(text, 'raw', { ecc: 'medium', border: QUIET_ZONE });
  const runs = rows.flatMap((modules, row) => {
    const line = modules.map(dark => (dark ? '#' : ' ')).join('');
    return Array.from(
      line.matchAll(/#+/g),
      ({ 0: { length }, index }) => `M${index} ${row}h${length}v1h-${length}z`,
    );
  });
  return { size: rows.length, path: runs.join('') };
}
