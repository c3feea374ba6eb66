import { inductionType, newId, siteAttendanceType } from '@site-records/domain';
import { diaryDevice } from './diaryDevice';

/** A `diaryDevice` whose site has a gate. */
export async function gateDevice() {
  const site = await diaryDevice();
  const inductionId = await site.create(inductionType, {
    contentText: 'Wear a hard hat.',
  });
  return {
    ...site,
    visit: (personName, company, signInAt, signOutAt = null) =>
      site.create(siteAttendanceType, {
        personName,
        company,
        inductionId,
        inductedAt: '2026-01-01T00:00:00.000Z',
        signInAt,
        signOutAt,
        signatureImageId: newId(),
      }),
  };
}
