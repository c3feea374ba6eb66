import type { Project } from '../projects';
import { siteClock } from '../time';
import type { PassStanding } from './gate';

export const PASS_ADVICE =
  'Keep a picture of this pass. Show it or type its code to sign in and out.';

/** "Signed in at 7:02 am" */
export function standingWords(
  { openVisits, nightVisits: [night], since }: PassStanding,
  { timeZone }: Pick<Project, 'timeZone'>,
): string {
  if (night) {
    return `Not signed out since ${siteClock(night.signInAt, timeZone)} yesterday`;
  }
  return since
    ? `Signed ${openVisits.length > 0 ? 'in' : 'out'} at ${siteClock(since, timeZone)}`
    : 'Not signed in today';
}

/** The two things that someone who has not signed out since yesterday may mean. */
export const NIGHT_CHOICES = {
  out: 'Sign out: I am leaving now',
  in: 'Sign in: I am arriving',
};

export const SIGNING_MEANS =
  'By signing, you confirm that you have read and understood this induction.';

export const NO_INDUCTION =
  'This site has no induction yet. See the site manager.';
