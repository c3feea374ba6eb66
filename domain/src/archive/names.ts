import { legalFileName } from '../files';
import type { RecordType } from '../records';

/**
 * The most UTF-16 units in each part of a path. With separators and a number
 * they leave some 90 of Windows' 260 for the folder that the archive is unpacked in.
 */
export const ROOM = { project: 30, type: 22, record: 50, file: 60 };

export const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

const plural = (words: string) =>
  /S$/.test(words)
    ? words
    : `${words.replace(/([^aeiou])y$/, '$1ie').replace(/(s|x|ch|sh)$/, '$1e')}s`;

/** "Deliveries", "ITPs", "SWMS", "Declarations of missing photos". */
export const pluralOf = ({ noun }: RecordType) =>
  capitalised(noun.replace(/^.*?(?= of |$)/, plural));

/** A legal name of at most `room` units. It is cut in the middle, because the end holds the lot or the label. */
export function shortName(text: string, room: number): string {
  const legal = legalFileName(text.replace(/ · /g, ' - '), Infinity);
  // Measured in the longer of the two forms that a file system may store.
  const whole = legal.normalize('NFD');
  if (whole.length <= room) {
    return legal;
  }
  const tail = Math.floor(room * 0.4);
  const [start, end] = [whole.slice(0, room - tail - 1), whole.slice(-tail)];
  return legalFileName(`${start.trim()}…${end.trim()}`, Infinity);
}

/** What Windows and macOS take for the same name. */
const folded = (name: string) =>
  name.toLowerCase().toUpperCase().normalize('NFD');

/** Whether an accented letter is one character or two. Links and hashes must name a file as its ZIP entry does. */
export type NameForm = 'NFC' | 'NFD';

/** Hands out the names in one folder, which differ on every file system. */
export class Names {
  /** How many times each name has been asked for. */
  private readonly taken = new Map<string, number>();

  constructor(private readonly form: NameForm = 'NFC') {}

  claim(text: string, room: number, extension = ''): string {
    const numbered = (suffix: string) =>
      shortName(text, room - suffix.length).normalize(this.form) +
      suffix +
      extension;
    const wanted = numbered('');
    const key = folded(wanted);
    let [name, copies] = [wanted, this.taken.get(key) ?? 1];
    while (this.taken.has(folded(name))) {
      name = numbered(` (${++copies})`);
    }
    this.taken.set(folded(name), 1).set(key, copies);
    return name;
  }
}
