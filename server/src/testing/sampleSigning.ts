export const AT = '2026-03-02T09:05:00+11:00';
export const LATER = '2026-03-02T11:05:00+11:00';

export const signature = ({ signatureId }) => ({
  locked: true,
  signerName: 'Sample Supervisor',
  signedAt: LATER,
  signatureImageId: signatureId,
});
