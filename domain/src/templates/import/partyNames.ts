import { oneLine } from '../files/grid';
import { isCodes, isTick } from './codes';

const REP = "(['’]s)?( rep(resentative)?)?";

const OUTSIDERS =
  'engineer|geotech|client|superintendent|supt|certifier|pca|principal|council|authority|architect|consultant|designer|owner|developer|third party';

/** The roles that sign on a site, as a pattern. */
export const ROLE = `((site|project|head|main|principal|building|structural|geotech|geotechnical|civil|design|hydraulic|independent|private|qa|quality) )?((sub-? ?)?contractor|subbie|builder|supervisor|foreman|surveyor|inspector|manager|installer|verifier|${OUTSIDERS})${REP}`;

const IS_ROLE = new RegExp(`^${ROLE}$`, 'i');
const ROLES = new RegExp(`\\b${ROLE}(?![\\w-])`, 'gi');

const OUTSIDE = new RegExp(
  `^((structural|geotech|geotechnical|civil|design|hydraulic|independent|private) )?(${OUTSIDERS}|building surveyor)${REP}$`,
  'i',
);

export const isRole = (text: string) => IS_ROLE.test(text);

/** Whether a name is of a role that never does the work. */
export const isOutsideRole = (name: string) => OUTSIDE.test(name);

const capitalised = (name: string) =>
  name.charAt(0).toUpperCase() + name.slice(1);

/** Such as "Sample Consulting" or "PCA", and not "Prior to pour" or "A. Sample". */
const isFirm = (text: string) =>
  /^[A-Z][A-Za-z'’/-]+( (&|[A-Z][A-Za-z'’/.-]+)){0,4}$/.test(text) &&
  !isCodes(text) &&
  !isTick(text) &&
  !/^(tb[acd]|yes|required|optional|critical)\b/i.test(text);

/** The parties that a cell names: "Engineer", "H (Sample Consulting)", "Yes, by the client". */
export function namesIn(cell: string): string[] {
  const named = (/\(([^()]+)\)/.exec(cell)?.[1] ?? cell).trim();
  const parts = named.split(/ [/&] |\n|, | and /);
  return parts.every(isFirm) && !/\b(hold|witness)\b/i.test(named)
    ? parts
    : (cell.match(ROLES) ?? []).map(capitalised);
}

/** Words that say what a column of codes is, and not whose. */
const CODE_WORDS =
  /\([^()]*\)|\b\w{1,3} ?[=].*|\b[hwrs]p?( ?[/,] ?[a-z]p?\b)+|\b(hold|witness|points?|codes?|key|sign[ -]?off|sign(ed|ature)?|initials?|date)\b/gi;

const KIND_WORDS =
  /\b(inspect(ions?|ed)?|tests?|verif(ication|ied)|check(s|ed)?|types?|levels?|responsib\w+|involvement|intervention|surveillance|review|approvals?|control|category|class|status|action|activity|required|critical|stage|mandatory|part(y|ies)|by|of|and|or|[hwrs]p?|pt|qa|qc)\b/gi;

const trimmed = (text: string) =>
  text.replace(/\s+/g, ' ').replace(/^[\s/:,*?&–—-]+|[\s/:,*?&–—-]+$/g, '');

/** Whose codes a column holds, going by its headings, lowest first. Empty if they name nobody. */
export function partyOfHeadings(stack: readonly string[]): string {
  for (const heading of stack) {
    if (/^[a-z]\/[a-z]$/i.test(heading) && !/^[hwy]\/[hwn]$/i.test(heading)) {
      return heading;
    }
    const name = trimmed(oneLine(heading).replace(CODE_WORDS, ' '));
    const bare = trimmed(name.replace(KIND_WORDS, ' '));
    const [role] = /\(([^()]+)\)/.exec(heading)?.[1]?.match(ROLES) ?? [];
    if (/[a-z]/i.test(bare) || (bare && name === heading) || role) {
      // A firm may be called Sample Inspections.
      return isRole(bare) ? bare : (bare && name) || (role ?? '');
    }
  }
  return '';
}

const SIGNING_WORDS =
  /\b(sign(ed)?[ -]?off|sign(ed|atures?)?|(print(ed)? |full )?name|date|time|initials?|position|company|(released|approved|inspected|witnessed|accepted|checked) by|for|by)\b|[_…]+|\.{2,}/gi;

/** Who is to sign, in a row such as "Engineer | Name / sign / date: | Client | ____". Empty for any other row. */
export function signersIn(cells: readonly string[]): string[] {
  const parts = cells.flatMap(cell => cell.split(/\n|_{3,}|\.{4,}|…+/));
  const names = parts
    .map(part => trimmed(part.replace(SIGNING_WORDS, ' ').replace(/[()]/g, '')))
    .filter(Boolean);
  const toSign = cells.some(cell => cell.search(SIGNING_WORDS) >= 0);
  return names.every(name => isRole(name) || (toSign && isFirm(name)))
    ? [...new Set(names.map(capitalised))]
    : [];
}
