const ILLEGAL = /[<>:"/\\|?*\p{Cc}\p{Cf}\p{Cs}\p{Cn}]/gu;
const RESERVED = /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³])(?= *\.|$)/i;

/** A name, without its extension, that is legal on Windows, macOS and Linux whatever was typed. */
export function legalFileName(text: string, most = 60): string {
  const plain = text
    .normalize('NFC')
    .replace(ILLEGAL, ' ')
    .replace(/\s+/g, ' ');
  const short = [...plain.replace(/^[ .]+/, '')].slice(0, most).join('');
  return short.replace(/[ .]+$/, '').replace(RESERVED, '$1_') || 'Untitled';
}

/** With its extension and a " (2)", it is within the 255 bytes that file systems allow. */
const SHARED_NAME_BYTES = 160;

const bytesIn = (text: string) =>
  encodeURIComponent(text.normalize('NFD')).replace(/%../g, '.').length;

function cutInMiddle(text: string, most: number): string {
  const letters = [...text];
  const tail = Math.floor(most * 0.4);
  return letters.length <= most
    ? text
    : `${letters.slice(0, most - tail - 1).join('')}…${letters.slice(letters.length - tail).join('')}`;
}

/** A legal name for a title such as "Template · Lot · Stage". The longest parts are shortened first, so that each keeps its say. */
export function sharedFileName(title: string): string {
  const parts = legalFileName(title, Infinity).split(' · ');
  for (let most = SHARED_NAME_BYTES; most > 4; most -= 2) {
    const name = parts.map(part => cutInMiddle(part, most)).join(' · ');
    if (bytesIn(name) <= SHARED_NAME_BYTES) {
      return name;
    }
  }
  return legalFileName(title, 16);
}
