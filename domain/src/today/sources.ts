import {
  stagesReturned,
  stagesSentBack,
  stagesSubmitted,
  stagesToCheck,
  stagesToVerify,
} from '../itp/chainToday';
import { claimsDue, noticesDue } from '../claims/fallingDue';
import { undelivered } from '../sending/undelivered';
import {
  answersToActOn,
  awaitedAnswers,
  conditionsToClose,
} from '../itp/releaseToday';
import { daysToSign } from './daysToSign';
import { lostChanges } from './lostChanges';
import { ncrsOpen, resultsDue } from './lotWork';
import { defectsToCheck, defectsToFix, defectsWithOthers } from './openDefects';
import { rfisUnanswered } from './openRfis';
import type { TodaySource } from './todayLine';

/** Every kind of line, the most pressing first. */
export const TODAY_SOURCES: readonly TodaySource[] = [
  lostChanges,
  noticesDue,
  claimsDue,
  undelivered,
  stagesReturned,
  stagesToVerify,
  stagesToCheck,
  stagesSentBack,
  stagesSubmitted,
  ncrsOpen,
  resultsDue,
  answersToActOn,
  conditionsToClose,
  awaitedAnswers,
  daysToSign,
  defectsToCheck,
  defectsToFix,
  defectsWithOthers,
  rfisUnanswered,
];
