import { letterType } from '../claims/letter';
import { diarySignoffType } from '../diary/signoff';
import { dotted, type RecordType } from '../records';
import { addDays, siteDate } from '../time';
import type { TodaySource } from '../today/todayLine';
import { dispatchType } from './dispatch';
import { recipientType } from './recipient';

const SHOWN_DAYS = 14;

const STILL_WAITING =
  'It is not sealed yet. A device may have files to upload.';

/** What was refused or held back, until it is sent again, and what is still waiting from an earlier day. */
export const undelivered: TodaySource = {
  kind: 'undelivered',
  many: 'mails that did not go',
  async lines(reader, { project, today }) {
    const failed = [];
    for (const state of ['refused', 'stopped', 'waiting']) {
      const filter = { projectId: project.id, by: { state } };
      failed.push(
        ...(await reader.list(dispatchType, filter)).filter(
          ({ createdAt }) =>
            state !== 'waiting' ||
            siteDate(createdAt, project.timeZone) < today,
        ),
      );
    }
    const since = addDays(today, -SHOWN_DAYS);
    const recipients = await reader.list(recipientType, {
      projectId: project.id,
    });
    const lines = [];
    for (const one of failed.filter(({ createdAt }) => createdAt >= since)) {
      const type: RecordType = one.signoffId ? diarySignoffType : letterType;
      const aboutId = one.signoffId ?? one.letterId ?? '';
      const record = await reader.get(type, aboutId);
      const all = await reader.list(dispatchType, { by: { aboutId } });
      // Sending it to another address helps only where this one is no longer wanted.
      const wanted = recipients.some(({ email }) => email === one.email);
      const sentAgain = all.some(
        ({ createdAt, email }) =>
          createdAt > one.createdAt && (email === one.email || !wanted),
      );
      if (record && !sentAgain) {
        lines.push({
          key: one.id,
          title: type.title(record),
          detail: dotted(
            one.email,
            one.state === 'waiting' ? STILL_WAITING : one.reason,
          ),
          since: one.createdAt,
          flag: 'Not sent',
          table: type.table,
          record,
        });
      }
    }
    return lines;
  },
};
