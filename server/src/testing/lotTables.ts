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
