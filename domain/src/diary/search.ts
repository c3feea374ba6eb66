import { plainWords, wordsOf } from '../records';
import type { DiaryLine } from './line';

export const searchableText = ({ title, detail, byName }: DiaryLine) =>
  plainWords(`${title}\n${detail}\n${byName}`);

/** Whether a searchable text holds every word of the query. Nothing matches an empty query. */
export function diaryMatcher(query: string): (text: string) => boolean {
  const words = wordsOf(query);
  return text => words.length > 0 && words.every(word => text.includes(word));
}
