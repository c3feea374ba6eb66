import { dotted } from '../records';
import type { DayOnSite, PersonOnSite, SiteAttendance } from '../safety';
import { looseName } from '../safety/looseName';
import type { Span } from '../time';
import { peopleText, type DiaryDay } from './diaryDay';
import { roughHours } from './hours';
import { stillThere, type Crew } from './resources';

export interface Workforce {
  /** Null where nobody has said: blank is not zero. */
  total: number | null;
  signedIn: number;
  inCrews: number;
  /** The supervisor's count, which is the total where there is one. */
  counted: number | null;
}

/** Release 0.1.0 counted no sign-out after midnight. One that it stored, which has no `leftAt`, must still not change a day that was signed. */
export const visitsInDiary = (
  visits: readonly SiteAttendance[],
  { from, until }: Span,
): SiteAttendance[] =>
  visits.map(visit => {
    const midnight = visit.signInAt < from ? from : until;
    const sameDay = (at?: string | null) => (at && at < midnight ? at : null);
    return visit.leftAt
      ? visit
      : {
          ...visit,
          signOutAt: sameDay(visit.signOutAt),
          laterSignOutAt: sameDay(visit.laterSignOutAt) ?? undefined,
        };
  });

/**
 * A day's crews as they count: those of a firm who sign in are taken off its copied crew.
 * It goes by the names as typed, since merging spellings must change no signed day.
 */
export function countedCrews(
  { companies }: DayOnSite,
  written: DiaryDay | undefined,
): Crew[] {
  const atGate = new Map(
    companies.map(one => [looseName(one.company), one.people.length]),
  );
  return stillThere(written?.crews).map(crew => {
    const firm = looseName(crew.company);
    const left = atGate.get(firm) ?? 0;
    const signedIn = crew.copied ? Math.min(left, crew.people) : 0;
    atGate.set(firm, left - signedIn);
    return { ...crew, people: crew.people - signedIn };
  });
}

export function workforceOf(
  register: DayOnSite,
  written: DiaryDay | undefined,
): Workforce {
  const signedIn = register.people.length;
  const inCrews = countedCrews(register, written).reduce(
    (sum, crew) => sum + crew.people,
    0,
  );
  const counted = written?.workforce ?? null;
  const total = counted ?? (signedIn + inCrews || null);
  return { total, signedIn, inCrews, counted };
}

/** "8 people · 62 h · 1 not signed out". The same before and after midnight, so that time alone makes no addendum. */
function attendanceText({
  people,
  hours,
}: {
  people: readonly PersonOnSite[];
  hours: number;
}): string {
  const open = people.filter(person => person.signOutAt === null).length;
  return dotted(
    peopleText(people.length),
    roughHours(hours),
    open > 0 && `${open} not signed out`,
  );
}

export const companyText = (company: string) => company || 'No company given';

/** The register in words: its totals, then a line for each company. */
export const registerFact = (register: DayOnSite) => ({
  key: 'register',
  kind: 'register',
  title: 'Signed in',
  detail: [
    attendanceText(register),
    ...register.companies.map(
      one => `${companyText(one.company)}: ${attendanceText(one)}`,
    ),
  ].join('\n'),
  enteredAt: register.people
    .flatMap(person => person.visits)
    .map(
      visit =>
        visit.statedSignOuts.at(-1)?.at ?? visit.signOutAt ?? visit.signInAt,
    )
    .sort()
    .pop(),
});
