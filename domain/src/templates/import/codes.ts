import type { StagePoint } from '../blanks';

/** Lower-case words, with "H.P." as one. */
export const wordsOf = (text: string) =>
  text
    .toLowerCase()
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .match(/[a-z]+/g) ?? [];

const HOLD = /^(m?hp?|hold(ing|point)?s?|hw|wh)$/;
const WITNESS = /^(wp?|witn?|witness(ed|ing|point)?)$/;
const NEITHER =
  /^([rsivamtdx]p?|rev(iew)?|surveill?ance|surv|inspect(ion)?|monitor|verify|visual|self|check|test|approv(e|al)|audit|records?|documents?|n|na|nil|none|no|normal|standard|routine)$/;
const FILLER = /^(points?|pt|and|or|mandatory)$/;

export const strongest = (...points: StagePoint[]): StagePoint =>
  (['hold', 'witness'] as const).find(one => points.includes(one)) ?? 'none';

/** "No hold point", "hold-down bolts", "24 h notice" and "w/ photos". */
const NOT_CODES =
  /\b(no|non|not( an?)?)[ -]\w+|\bhold(ing)?[ -]down|\d ?h(?= [a-z]{3})|\bw\/ (?=[a-z]{3})/gi;

/** What a cell of codes asks for: "H, R", "HP1", "Witness (engineer)". */
export function pointOfCodes(cell: string): StagePoint {
  const words = wordsOf(cell.replace(NOT_CODES, ''));
  if (words.some(word => HOLD.test(word))) {
    return 'hold';
  }
  return words.some(word => WITNESS.test(word)) ? 'witness' : 'none';
}

/** Whether a cell holds inspection codes and nothing else. */
export function isCodes(cell: string): boolean {
  const words = wordsOf(cell.replace(/(\S) ?\([^()]*\)/g, '$1'));
  const known = [HOLD, WITNESS, NEITHER, FILLER];
  return (
    words.length > 0 && words.every(word => known.some(code => code.test(word)))
  );
}

/** "HOLD POINT" at the start or end of some text, or set off by brackets or a dash. */
export const POINT_MARK =
  /^\W{0,9}(hold|witness)[ -]?point\b(?! (is|has|was|released?|register)\b)|[([] ?(hold|witness|hp|wp|h|w)([ -]?point)? ?\d* ?[)\]]$|[([] ?(hold|witness)[ -]?point ?\d* ?[)\]]|[-–—:.] ?(hold|witness)[ -]?point ?\d*\W{0,9}$/i;

export const pointInText = (text: string): StagePoint =>
  pointOfCodes(POINT_MARK.exec(text)?.[0] ?? '');

export const isYes = (cell: string) =>
  /^(y|yes|true|x|1|p|ü|required|req'?d|mandatory)(?![\w/])|^[✓✔☑☒✅√●•]/i.test(
    cell,
  );

export const isNo = (cell: string) =>
  /^(n|no|not|false|0|n\/?a|nil|none|optional|if)\b|^[-–—☐□✗✘]*$/i.test(cell);

const PHOTO = /\b(photo\w*|pictures?|pics?|images?)\b/i;

/** For a cell that lists the records to keep. */
export const asksForPhoto = (cell: string) =>
  PHOTO.test(cell) &&
  !/\b(no|without|optional) photo|photo\w* \(?(optional|not|if)\b/i.test(cell);

/** Such as 3, 1.10, A2 or (b). */
export const isNumbering = (cell: string) =>
  /^[#(]?([a-z]{0,3}[-. ]?\d{1,5}([.,-]\d{1,3})*[a-z]?|[a-z]|[ivx]{1,4})[.):]?$/i.test(
    cell,
  );

/** Says only how a thing is checked, such as "Visual / measure". */
export const isMethod = (cell: string) =>
  /^(visual(ly)?|measure(ment|d)?|survey|test|review|tape|level|document|check|inspect(ion)?|and|[ ,/&])+$/i.test(
    cell,
  );
