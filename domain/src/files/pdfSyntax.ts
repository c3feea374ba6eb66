/** A PDF's value. Text has one character for each byte, and a name keeps its slash. */
export type PdfValue = string | PdfValue[] | Map<string, PdfValue>;

const TOKEN =
  /<<|>>|[[\]()]|<[\da-f\s]*>|%.*|\d+\s+\d+\s+R\b|\/?[^\s\0<>[\]()/%]+/gi;

const DEEPEST = 20;

const ESCAPES: Record<string, string> = {
  n: '\n',
  r: '\r',
  t: '\t',
  b: '\b',
  f: '\f',
};

const unescaped = (literal: string) =>
  literal.replace(/\\([0-7]{1,3}|\r\n|[^])/g, (_, code: string) => {
    if (/^[0-7]/.test(code)) {
      return String.fromCharCode(parseInt(code, 8) % 256);
    }
    return /^[\r\n]/.test(code) ? '' : (ESCAPES[code] ?? code);
  });

const fromHex = (hex: string) =>
  (hex.replace(/[<>\s]/g, '').match(/..?/g) ?? [])
    .map(pair => String.fromCharCode(parseInt(pair.padEnd(2, '0'), 16)))
    .join('');

/** The dictionary that `text` begins with. It is empty if there is none. */
export function readDictionary(text: string): Map<string, PdfValue> {
  const tokens = new RegExp(TOKEN);

  function literal(): string {
    const start = tokens.lastIndex;
    let end = start;
    for (let open = 1; open > 0 && end < text.length; end++) {
      open += Number(text[end] === '(') - Number(text[end] === ')');
      end += Number(text[end] === '\\');
    }
    tokens.lastIndex = end;
    return unescaped(text.slice(start, end - 1));
  }

  function valuesUntil(closer: string, depth: number): PdfValue[] {
    const values: PdfValue[] = [];
    for (let found; depth < DEEPEST && (found = tokens.exec(text));) {
      const [token] = found;
      if (token === closer) {
        return values;
      } else if (token === '<<') {
        values.push(dictionary(depth + 1));
      } else if (token === '[') {
        values.push(valuesUntil(']', depth + 1));
      } else if (token === '(') {
        values.push(literal());
      } else if (token[0] !== '%') {
        values.push(token[0] === '<' ? fromHex(token) : token);
      }
    }
    tokens.lastIndex = text.length;
    return [];
  }

  function dictionary(depth: number) {
    const values = valuesUntil('>>', depth);
    const entries = new Map<string, PdfValue>();
    for (let at = 0; at < values.length; at += 2) {
      entries.set(String(values[at]), values[at + 1] ?? '');
    }
    return entries;
  }

  return tokens.exec(text)?.[0] === '<<' ? dictionary(0) : new Map();
}
