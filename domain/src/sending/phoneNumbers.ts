import type { RecordReader } from '../records';
import { inductionPassType, siteAttendanceType } from '../safety';
import { addDays } from '../time';

/** Seven digits or more, spaced as people write them. */
const NUMBER = /[+(]{0,2}\d(?:[^\S\n]?[().–-]?[^\S\n]?[(]?\d){6,}/g;

/** A number ends the same way with or without its country and area codes. */
const ENDING = 8;

const digitsOf = (text: string) => text.replace(/\D/g, '');

/** Gives a function that takes these phone numbers out of a text, however either was spaced. */
export function phoneRemover(phones: readonly string[]) {
  const endings = new Set(
    phones.flatMap(phone =>
      (phone.match(NUMBER) ?? []).map(one => digitsOf(one).slice(-ENDING)),
    ),
  );
  function without(run: string): string {
    let digits = '';
    for (let at = 0; at < run.length; at++) {
      digits = (digits + digitsOf(run.charAt(at))).slice(-ENDING);
      if (endings.has(digits) || endings.has(digits.slice(1 - ENDING))) {
        return `[phone number]${without(run.slice(at + 1))}`;
      }
    }
    return run;
  }
  return (text: string) => text.replace(NUMBER, without);
}

/** Every number on the project's passes, now or formerly, and those given at the gate around these days. */
export async function readWorkersPhones(
  reader: RecordReader,
  projectId: string,
  dates: readonly string[],
): Promise<string[]> {
  const passes = await reader.list(inductionPassType, { projectId });
  const phones = passes.flatMap(({ phone, edits = [] }) => [
    phone,
    ...edits.filter(({ path }) => path === 'phone').map(({ was }) => was),
  ]);
  const around = dates.flatMap(date => [-1, 0, 1].map(by => addDays(date, by)));
  for (const utcDate of new Set(around)) {
    const visits = await reader.list(siteAttendanceType, {
      projectId,
      by: { utcDate },
      withdrawn: 'also',
    });
    phones.push(...visits.map(visit => visit.phone));
  }
  return phones.filter(phone => typeof phone === 'string');
}
