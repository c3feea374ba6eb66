import { formatAtSite } from '@site-records/domain';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { eventually } from '../support/eventually';
import { passItems, signOpenStage } from '../support/itpSteps';
import { ADMIN, setScene } from '../support/scene';
import { zoneAtMidday } from '../support/zoneAtMidday';

const scene = setScene();

test("today's diary lists a delivery and a signed stage, with their times", async () => {
  const api = await scene.server.api(ADMIN);
  const { itpId, projectId } = await sampleJob(api);
  const timeZone = zoneAtMidday();
  await api.update('project', projectId, { timeZone });
  const phone = await scene.phone(ADMIN, { timezoneId: 'Asia/Kolkata' });

  await phone.tap('Diary', 'tab');
  await phone.tap('Add');
  await phone.tap('Log delivery');
  await phone.fill('Supplier', 'Sample Concrete');
  await phone.fill('Items', '7.2 m³ N32');
  await phone.tap('Save delivery');
  await phone.sees('Delivery: Sample Concrete');

  await phone.visit(`/itps/${itpId}`);
  await passItems(phone, '1.1', '1.2');
  await signOpenStage(phone);
  await phone.tap('Back');
  await phone.tap('Diary', 'tab');

  await eventually(async () => {
    const [{ receivedAt }] = await api.all('delivery');
    const [{ signedAt }] = await api.all('itpStageResult');
    const startsAt = (instant, title) =>
      expect.stringMatching(
        `^${formatAtSite(instant, timeZone, 'h:mm a')}${title}`,
      );
    expect(await phone.testId('diary entry').allTextContents()).toEqual([
      startsAt(receivedAt, 'Delivery: Sample Concrete'),
      startsAt(signedAt, 'Set-out signed'),
    ]);
  });
});
