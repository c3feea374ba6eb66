import { randomUUID } from 'node:crypto';
import { signature } from './sampleSigning';

const CLIENT = { name: 'Sample Client', email: 'client@example.com' };

/** The rows of `EVERY_TABLE` for what goes to a client. */
export const SENDING_TABLES = {
  clientCopy: { writers: 'server' },
  contract: {
    writers: 'admins',
    create: ({ projectId }) => ({
      projectId,
      workDays: ['Mon', 'Tue'],
      startsAt: '07:00',
      endsAt: '15:00',
      daysOff: [{ first: '2026-12-21', last: '2027-01-08' }],
    }),
    change: { claimDays: 28, claimIn: 'calendar' },
  },
  delayEvent: {
    writers: 'staff',
    create: ({ projectId }) => ({
      projectId,
      title: 'Frame held for a lintel',
      date: '2026-03-02',
      cause: 'design',
      workHeldUp: 'Level 1 frame',
      links: [{ id: randomUUID(), table: 'delay' }],
    }),
    change: { claimable: true },
  },
  dispatch: {
    writers: 'staff',
    create: ({ projectId, letterId }) => ({ projectId, letterId, ...CLIENT }),
  },
  internalMark: {
    writers: 'staff',
    create: ({ projectId, itpId }) => ({
      projectId,
      table: 'itp',
      recordId: itpId,
      part: '',
      internal: true,
    }),
    change: { internal: false },
  },
  letter: {
    writers: 'staff',
    create: ({ projectId, eventId, photoId }) => ({
      projectId,
      eventId,
      photoIds: photoId ? [photoId] : [],
      kind: 'notice',
      subject: 'Frame held for a lintel',
      happenedOn: '2026-03-02',
      cause: 'design',
      // It never uploads, so that nothing is sealed or mailed behind a test's back.
      ...signature({ signatureId: randomUUID() }),
    }),
  },
  recipient: {
    writers: 'admins',
    create: ({ projectId }) => ({ projectId, ...CLIENT }),
    change: { name: 'Sample Superintendent' },
  },
};
