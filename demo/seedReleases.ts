import {
  blankItem,
  blankPlan,
  blankStage,
  firstInspection,
  itpType,
  releaseRequestType,
  USUAL_NOTICE_HOURS,
} from '@site-records/domain';
import { giveNotice } from '../app/src/features/itp/application/requests';
import {
  recordResults,
  startItp,
} from '../app/src/features/itp/application/runItp';
import { saveTemplate } from '../app/src/features/templates/application/saveTemplate';
import type { Device } from '../app/src/infrastructure/di/device';
import { drawSignature, drawSitePhoto } from './pictures';

const STAGE = {
  ...blankStage(),
  title: 'Reinforcement',
  holdPoint: true,
  countersigners: ['Engineer'],
  items: [
    {
      ...blankItem(),
      text: 'Cover to top steel',
      measurement: { unit: 'mm', min: 30, max: 40 },
    },
    { ...blankItem(), text: 'Bar sizes and spacing', reference: 'S-201' },
    { ...blankItem(), text: 'Propping as designed' },
  ],
};

/** Answers as the engineer would, on the page behind a link that a member shares. */
async function releaseWithConditions({ api, records }: Device, itpId: string) {
  const [request] = await records.list(releaseRequestType, { by: { itpId } });
  const path = `/release-requests/${request?.id}/link`;
  const page = await fetch(
    (await api.post<{ url: string }>(path, {}, 'url')).url,
  );
  const [, seen = ''] =
    /name="seen" value="(.*?)"/.exec(await page.text()) ?? [];
  const reply = await fetch(page.url, {
    method: 'POST',
    body: new URLSearchParams({
      seen,
      name: 'Sample Engineer',
      company: 'Sample Structures',
      decision: 'conditions',
      note: 'Keep the props in for 14 days',
      signature: await drawSignature(),
    }).toString(),
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  });
  if (!reply.ok) {
    throw new Error(`The demo's release was refused: ${await reply.text()}`);
  }
}

/** One deck that the engineer has released with a condition, and one whose notice waits in the demo's mail. */
export async function seedReleases(
  admin: Device,
  projectId: string,
  timeZone: string,
): Promise<void> {
  const templateId = await saveTemplate(admin, {
    ...blankPlan(),
    name: 'Suspended deck',
    stages: [STAGE],
  });
  const now = admin.platform.now().toISOString();
  const decks = { 'Deck A': null, 'Deck B': 'engineer@example.com' };
  for (const [location, email] of Object.entries(decks)) {
    const itpId = await startItp(admin, { projectId, templateId, location });
    const itp = await admin.records.get(itpType, itpId);
    const photo = await drawSitePhoto(19);
    const photoId = await admin.files.keep(projectId, 'photo', photo);
    await recordResults(
      admin,
      { itp: { id: itpId, projectId, ...itp }, stageId: STAGE.id },
      STAGE.items.map(({ id, measurement }) => ({
        itemId: id,
        outcome: 'pass',
        ...(measurement && { reading: 34, photoIds: [photoId] }),
      })),
    );
    await giveNotice(admin, [{ itpId, stageId: STAGE.id }], {
      party: 'Engineer',
      name: 'Sample Engineer',
      email,
      inspectAt: firstInspection(now, USUAL_NOTICE_HOURS, timeZone),
      noticeHours: USUAL_NOTICE_HOURS,
      message: '',
    });
    await admin.sync.syncNow();
    if (!email) {
      await releaseWithConditions(admin, itpId);
    }
  }
}
