import { signature } from './sampleSigning';

/** The rows of `EVERY_TABLE` for what follows a lot's inspection. */
export const LOT_TABLES = {
  ncr: {
    writers: 'staff',
    create: ({ testedItpId, photoId }) => ({
      itpId: testedItpId,
      description: 'Low cover',
      photoIds: [photoId],
    }),
    change: { cause: 'Chairs were trodden down' },
  },
  // Only its subcontractor makes one, and staff may only return it: see assigned.test.ts.
  stageCheck: { writers: 'server' },
  releaseCondition: { writers: 'staff', change: { evidence: 'Chairs added' } },
  releaseRequest: {
    writers: 'staff',
    create: ({ itpId }) => ({
      itpId,
      stageId: 'pre-pour',
      party: 'Engineer',
      name: 'Sample Engineer',
      email: 'engineer@example.com',
      inspectAt: '2099-03-02T11:05:00+11:00',
      reminders: [{ id: 'a' }],
    }),
    change: { reminders: [{ id: 'b' }] },
  },
  testResult: {
    writers: 'staff',
    create: job => ({
      itpId: job.testedItpId,
      stageId: 'cores',
      itemId: 'strength',
      reading: 36,
      reportId: job.pdfId,
      ...signature(job),
    }),
  },
};
