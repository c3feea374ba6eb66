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
