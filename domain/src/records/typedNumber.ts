/** Blank is null. Text that is no number stays text, for the form to refuse. */
export type TypedNumber = number | string | null;

const SIGN_DIGITS_UNIT = /^([-+−–]?)\s*(\d+[.,]?\d*|[.,]\d+)(.*)$/;

/** Equal for "m³" and "M3", "µm" and "μm", "°C" and "c". */
const looseUnit = (unit: string) =>
  unit
    .replace(/[°º]/g, '')
    .normalize('NFKC')
    .replace(/[\s°]/g, '')
    .toLowerCase();

const isUnit = (typed: string, unit: string) =>
  !!unit &&
  [looseUnit(unit), ...(/^[°º]/.test(unit) ? [''] : [])].includes(
    looseUnit(typed),
  );

/** Reads "5", "+5", "−5" and "2,5", and any of them followed by `unit`. Another unit is never converted. */
export function readNumber(text: string, unit = ''): TypedNumber {
  const plain = text.trim();
  const [, sign, digits, rest = ''] = SIGN_DIGITS_UNIT.exec(plain) ?? [];
  // "1,250" could be a thousands separator or a decimal comma, so it is not guessed.
  if (
    !digits ||
    /^[1-9]\d{0,2},\d{3}$/.test(digits) ||
    (rest && !isUnit(rest, unit))
  ) {
    return plain || null;
  }
  const size = Number(digits.replace(',', '.'));
  return sign && sign !== '+' && size > 0 ? -size : size;
}

/** The "mm" of "Rain (mm)". */
export const unitOfLabel = (label: string) =>
  /\(([^()]+)\)\s*$/.exec(label)?.[1] ?? '';
