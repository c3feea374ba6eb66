import { legalFileName } from '../files';
import type { RecordType } from '../records';

/**
 * The most UTF-16 units in each part of a path. With separators and a number
 * they leave some 90 of Windows' 260 for the folder that the archive is unpacked in.
 */
export const ROOM = { project: 30, type: 22, record: 50, file: 60 };

export const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** "Deliveries", "ITPs", "Induction passes", "SWMS". */
export const pluralOf = ({ noun }: RecordType) =>
  capitalised(
    /S$/.test(noun)
      ? noun
      : `${noun.replace(/([^aeiou])y$/, '$1ie').replace(/(s|x|ch|sh)$/, '$1e')}s`,
  );

/** A legal name of at most `room` units. It is cut in the middle, because the end holds the lot or the label. */
export function shortName(text: string, room: number): string {
  const whole = legalFileName(text.replace(/ · /g, ' - '), Infinity);
  if (whole.length <= room) {
    return whole;
  }
  const tail = Math.floor(room * 0.4);
  const [start, end] = [whole.slice(0, room - tail - 1), whole.slice(-tail)];
  return legalFileName(`${start.trim()}…${end.trim()}`, Infinity);
}

/** What Windows and macOS take for the same name. */
const folded = (path: string) =>
  path.toLowerCase().toUpperCase().normalize('NFD');

/** Hands out paths that differ on every file system. */
export class Paths {
  private readonly taken = new Map<string, number>();

  /** `folder` ends in a slash, or is empty. */
  claim(folder: string, text: string, room: number, extension = ''): string {
    const numbered = (suffix: string) =>
      folder + shortName(text, room - suffix.length) + suffix + extension;
    const wanted = numbered('');
    const key = folded(wanted);
    let [path, copies] = [wanted, this.taken.get(key) ?? 1];
    while (this.taken.has(folded(path))) {
      path = numbered(` (${++copies})`);
    }
    this.taken.set(folded(path), 1).set(key, copies);
    return path;
  }
}
