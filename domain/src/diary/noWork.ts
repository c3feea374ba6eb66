import { counted } from '../records';
import { peopleText } from './diaryDay';
import { stillThere } from './resources';
import type { SiteDay } from './siteDay';

/** A day that was rained off has these too. */
const EVEN_WITHOUT_WORK = ['note', 'delay'];

/** What on a day speaks against "No work on site": "8 people, 3 entries". Empty where nothing does. */
export function signsOfWork({ workforce, entries, written }: SiteDay): string {
  const work = entries.filter(({ kind }) => !EVEN_WITHOUT_WORK.includes(kind));
  const plant = stillThere(written?.plant).filter(
    one => one.state === 'working',
  );
  return [
    workforce.total && peopleText(workforce.total),
    work.length && counted(work.length, 'entry', 'entries'),
    stillThere(written?.work).length && 'work done',
    plant.length && 'plant at work',
  ]
    .filter(Boolean)
    .join(', ');
}
