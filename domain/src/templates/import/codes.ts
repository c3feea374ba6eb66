import type { PointCode } from '../../itp';
import type { StagePoint } from '../blanks';
import { narrowed } from '../files/grid';
import { ALL_CODES } from '../points';

/** Lower-case words in Latin letters, with "H.P." as one. */
export const wordsOf = (text: string) =>
  narrowed(text)
    .toLowerCase()
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/['’]s\b/g, '')
    .match(/(?:[a-zà-öø-ɏḁ-ỿ][\u0300-\u036f]*)+/g) ?? [];

/** Each also matches its letter in a run such as "HW" or "WR". */
const CODE_WORDS: Record<PointCode, RegExp> = {
  H: /^(m?hp?|hold(ing|point)?s?|h[wrs]|wh|hwr)$/,
  W: /^(wp?|witn?|witness(ed|ing|point)?|w[hrs]|hwr?)$/,
  R: /^(rp?|rev(iew)?|[hw]r|hwr)$/,
  S: /^(sp?|surveill?ance|surv|[hw]s)$/,
};

const OTHER_CODES =
  /^([ivamtdx]p?|inspect(ion)?|monitor|verif(y|ication)|visual|self|check|test|approv(e|al)|audit|records?|documents?|n|na|nil|none|no|normal|standard|routine|points?|pt|and|or|mandatory)$/;

/** "No hold point", "hold-down bolts", "24 h notice", "w/ photos" and "S/C". */
const NOT_CODES =
  /\b(no|non|not( an?)?)[ -]\w+|\bhold(ing)?[ -]down|\d ?h(rs?\b|(?= [a-z]{3}))|\bw\/ (?=[a-z]{3})|\b[sh]\/c\b/gi;

/** What a cell of codes asks for: "H, R", "HP1", "Witness (engineer)". */
export function codesOf(cell: string): PointCode[] {
  const words = cell ? wordsOf(cell.replace(NOT_CODES, '')) : [];
  return ALL_CODES.filter(code =>
    words.some(one => CODE_WORDS[code].test(one)),
  );
}

export function pointOfCodes(codes: readonly PointCode[]): StagePoint {
  if (codes.includes('H')) {
    return 'hold';
  }
  return codes.includes('W') ? 'witness' : 'none';
}

/** Whether a cell holds inspection codes and nothing else. */
export function isCodes(cell: string): boolean {
  const words = wordsOf(cell.replace(/(\S) ?\([^()]*\)/g, '$1'));
  const known = [...Object.values(CODE_WORDS), OTHER_CODES];
  return (
    words.length > 0 && words.every(word => known.some(code => code.test(word)))
  );
}

/** Whether a cell is only codes, with an H, W, R or S among them. */
export const isPointCodes = (cell: string) =>
  cell.length < 60 && isCodes(cell) && codesOf(cell).length > 0;

/** "H", "WP" or "H, R": the codes as items have them, and never a word that could be a heading. */
export const isLetterCodes = (cell: string) =>
  /^[hwrs]p?(, ?[hwrs]p?)*$/i.test(cell);

/** "HOLD POINT" at the start or end of some text, or set off by brackets or a dash. */
export const POINT_MARK =
  /^\W{0,9}(hold|witness)[ -]?point\b(?! (is|has|was|released?|register)\b)|[([] ?(hold|witness|hp|wp|h|w)([ -]?point)? ?\d* ?[)\]]$|[([] ?(hold|witness)[ -]?point ?\d* ?[)\]]|[-–—:.] ?(hold|witness)[ -]?point ?\d*\W{0,9}$/i;

/** The H or W of each such mark. */
export const codesInText = (text: string): PointCode[] =>
  text.split('\n').flatMap(line => codesOf(POINT_MARK.exec(line)?.[0] ?? ''));

/** The "Yes" of "是 Yes". */
const afterOtherScript = (cell: string) =>
  cell.replace(/^[\u0370-\u1dff\u3000-\ud7ff]+[ /]+/, '');

export const isYes = (cell: string) =>
  /^(y|yes|是|true|x|1|p|ü|required|req'?d|mandatory)(?![\w/])|^[✓✔☑☒✅√●•]/i.test(
    afterOtherScript(cell),
  );

export const isNo = (cell: string) =>
  /^(n|no|否|not|false|0|n\/?a|nil|none|optional|if)(?![\wà-ỿ])|^[-–—☐□✗✘]*$/i.test(
    afterOtherScript(cell),
  );

/** A tick box, ticked or not, or a short yes or no. */
export const isTick = (cell: string) =>
  cell.length < 6 && (isYes(cell) || isNo(cell)) && !/ /.test(cell);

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
