/** Markup that is safe to send. Only `html` makes it. */
export interface Html {
  readonly markup: string;
}

type Part = Html | string | number | false | null | undefined | readonly Html[];

const escaped = (text: string) =>
  text.replace(/[&<>"']/g, mark => `&#${mark.charCodeAt(0)};`);

function markupOf(part: Part): string {
  if (typeof part === 'string' || typeof part === 'number') {
    return escaped(String(part));
  }
  if (!part) {
    return '';
  }
  return 'markup' in part ? part.markup : part.map(markupOf).join('');
}

/** A template whose values stay text, unless they are `Html` themselves. */
export const html = (pieces: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: pieces.map((piece, i) => piece + markupOf(parts[i])).join(''),
});
