/** Blank is null. Text that is no number stays text, for the form to refuse. */
export type TypedNumber = number | string | null;

export function readNumber(text: string): TypedNumber {
  const plain = text.trim();
  // "1,250" could be a thousands separator or a decimal comma, so it is not guessed.
  const ambiguous = /^-?[1-9]\d{0,2},\d{3}$/.test(plain);
  if (!ambiguous && /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(plain)) {
    return Number(plain.replace(',', '.'));
  }
  return plain || null;
}
