import { counted } from '../records';
import type { Outstanding } from './outstanding';
import { currentStage, type ItpSummary } from './summary';

/** The most serious first. */
const WORDS: Record<Outstanding['kind'], (count: number) => string> = {
  failure: count => `${counted(count, 'failed item')} outstanding`,
  ncr: count => `${counted(count, 'NCR')} open`,
  condition: count => `${counted(count, 'condition')} open`,
  result: count => `${counted(count, 'result')} awaited`,
};

/** "1 failed item outstanding, 2 results awaited"; empty where nothing is. */
export const outstandingText = (outstanding: readonly Outstanding[]): string =>
  Object.entries(WORDS)
    .flatMap(([kind, words]) => {
      const { length } = outstanding.filter(one => one.kind === kind);
      return length > 0 ? [words(length)] : [];
    })
    .join(', ');

/** Red for a failed item or an NCR, amber for anything else outstanding, and green only for nothing. */
export function outstandingTone(outstanding: readonly Outstanding[]) {
  if (outstanding.some(one => one.kind === 'failure' || one.kind === 'ncr')) {
    return 'fail';
  }
  return outstanding.length > 0 ? 'hold' : 'pass';
}

/** "Stage 2 of 4: Pre-pour", "Complete" or "Complete, 1 failed item outstanding". */
export function standingText(
  line: ItpSummary,
  outstanding: readonly Outstanding[],
): string {
  if (line.status === 'withdrawn') {
    return 'Withdrawn';
  }
  const stage = currentStage(line);
  return stage
    ? `Stage ${line.stages.indexOf(stage) + 1} of ${line.stages.length}: ${stage.title}`
    : ['Complete', outstandingText(outstanding)].filter(Boolean).join(', ');
}
