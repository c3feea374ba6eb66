/** Equal for two names that differ only in case or spacing. */
export const looseName = (text: string): string =>
  text.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
