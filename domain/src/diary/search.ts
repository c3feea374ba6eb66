import type { DiaryLine } from './line';

/** Without case, accents or curly apostrophes, and with "m³" as "m3". */
const plain = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();

export const searchableText = ({ title, detail, byName }: DiaryLine) =>
  plain(`${title}\n${detail}\n${byName}`);

/** Whether a searchable text holds every word of the query. Nothing matches an empty query. */
export function diaryMatcher(query: string): (text: string) => boolean {
  const words = plain(query).split(/\s+/).filter(Boolean);
  return text => words.length > 0 && words.every(word => text.includes(word));
}
