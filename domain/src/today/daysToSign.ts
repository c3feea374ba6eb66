import { composeDay, dayFrame, type SiteDay } from '../diary';
import { counted, RecordOverlay } from '../records';
import { addDays, formatDay } from '../time';
import type { TodayLine, TodaySource } from './todayLine';

/** Older days are left to the diary's own list. */
const DAYS_BACK = 14;

function wanting(day: SiteDay, today: string) {
  const name = formatDay(day.date, 'dddd D MMM');
  if (day.signoffs.length > 0) {
    const [first] = day.addenda;
    const changes = counted(day.addenda.length, 'change');
    return first && { title: `${name} has an addendum`, detail: changes };
  }
  const worked =
    day.entries.some(({ recordId }) => recordId !== day.written?.id) ||
    (day.written?.status === 'working' &&
      day.entries.length + day.facts.length > 0);
  return (
    worked && day.date < today && { title: `${name} is not signed`, detail: '' }
  );
}

export const daysToSign: TodaySource = {
  kind: 'dayToSign',
  many: 'days to sign',
  async lines(stored, { project, today }) {
    const reader = new RecordOverlay(stored);
    const lines: TodayLine[] = [];
    for (let back = DAYS_BACK; back >= 0; back--) {
      const date = addDays(today, -back);
      const { reach, span } = await dayFrame(reader, project, date);
      const sources = await stored.inDiary(project.id, reach);
      const day = await composeDay(project, date, sources, reader);
      const text = wanting(day, today);
      if (text) {
        const opens = { table: 'project', record: project, date };
        lines.push({ ...text, ...opens, key: date, since: span.from });
      }
    }
    return lines;
  },
};
