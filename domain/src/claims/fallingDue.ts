import { dotted } from '../records';
import { daysBetween } from '../time';
import type { TodaySource } from '../today/todayLine';
import { readContract } from './contract';
import { deadlineOf, STEPS, type Step } from './deadlines';
import { delayEventName, delayEventType } from './delayEvent';
import { letterType } from './letter';
import { daysLeftText } from './workingTime';

/** A line stays until a mail server has taken the letter: one that is only signed does not stop the clock. */
const fallingDue = (step: Step): TodaySource => ({
  kind: `${step}Due`,
  many: `${step}s to send`,
  async lines(reader, { project, today }) {
    const contract = await readContract(reader, project.id);
    const events = await reader.list(delayEventType, {
      projectId: project.id,
      by: { toClaim: 'yes' },
    });
    const lines = [];
    for (const event of events) {
      const { open, due } = deadlineOf(step, event, contract, project.timeZone);
      if (open && due) {
        const by = { aboutId: event.id };
        const letters = await reader.list(letterType, { by });
        const signed = letters.some(({ kind }) => kind === step);
        lines.push({
          key: event.id,
          title: `${STEPS[step]}: ${event.title}`,
          detail: dotted(
            delayEventName(event),
            signed && 'signed, but not yet sent',
          ),
          since: event.createdAt,
          due,
          // Any sooner, and Today says so itself.
          flag: daysBetween(today, due) > 1 ? daysLeftText(today, due) : '',
          table: delayEventType.table,
          record: event,
        });
      }
    }
    return lines;
  },
});

export const noticesDue = fallingDue('notice');
export const claimsDue = fallingDue('claim');
