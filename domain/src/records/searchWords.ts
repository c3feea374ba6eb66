/** Without case, accents or curly apostrophes, and with "m³" as "m3". */
export const plainWords = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();

export const wordsOf = (query: string) =>
  plainWords(query).split(/\s+/).filter(Boolean);

/** Whether some texts hold every word of the query between them. All match an empty query. */
export function holdingWords(query: string) {
  const words = wordsOf(query);
  return (...texts: (string | null)[]): boolean => {
    const text = words.length > 0 ? plainWords(texts.join('\n')) : '';
    return words.every(word => text.includes(word));
  };
}
