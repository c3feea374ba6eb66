import { siteDateTime } from '@site-records/domain';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { passItems, shownPdfText, signOpenStage } from '../support/itpSteps';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

test('a signed stage cannot be edited, and its PDF shows the signer, date and time', async () => {
  const api = await scene.server.api(ADMIN);
  const { itpId } = await sampleJob(api);
  const phone = await scene.phone(ADMIN);
  await phone.visit(`/itps/${itpId}`);

  await passItems(phone, '1.1', '1.2');
  await signOpenStage(phone, 'Zoë Nguyễn');
  expect(await phone.page.getByRole('radio').count()).toBe(0);
  expect(await phone.text('Sign stage').count()).toBe(0);

  await phone.tap('Open PDF');
  const [{ signedAt }] = await api.all('itpStageResult');
  const text = await shownPdfText(phone);
  expect(text).toContain('Zoë Nguyễn');
  expect(text).toContain(siteDateTime(signedAt, 'Australia/Sydney'));
});
