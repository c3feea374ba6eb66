import type { Project } from '../projects';
import { siteClock } from '../time';
import type { PassStanding } from './gate';

export const PASS_ADVICE =
  'Keep a picture of this pass. Show it or type its code to sign in and out.';

/** "Signed in at 7:02 am" */
export const standingWords = (
  { openVisits, since }: PassStanding,
  { timeZone }: Pick<Project, 'timeZone'>,
): string =>
  since
    ? `Signed ${openVisits.length > 0 ? 'in' : 'out'} at ${siteClock(since, timeZone)}`
    : 'Not signed in today';

export const SIGNING_MEANS =
  'By signing, you confirm that you have read and understood this induction.';

export const NO_INDUCTION =
  'This site has no induction yet. See the site manager.';
