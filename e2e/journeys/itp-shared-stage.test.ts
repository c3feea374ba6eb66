import { sampleJob } from '../../server/src/testing/sampleJob';
import { eventually } from '../support/eventually';
import { choosePin, takePhoneBack } from '../support/itpSteps';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

const ITEMS = Array.from({ length: 500 }, (_, i) => ({
  id: `${i}`,
  text: `Anchor ${i + 1} is tight`,
  photoRequired: i === 499,
}));

test('in a 500-item stage that someone else is working on, nothing is signed unseen and no typing is lost', async () => {
  const api = await scene.server.api(ADMIN);
  const job = await sampleJob(api, [
    { id: 'anchors', title: 'Anchors', items: ITEMS },
    {
      id: 'grout',
      title: 'Grout',
      items: [{ id: 'flush', text: 'Grout is flush' }],
    },
  ]);
  const phone = await scene.phone(ADMIN);
  await phone.visit(`/itps/${job.itpId}?stageId=anchors&itemId=250`);
  const onScreen = testId =>
    eventually(async () => {
      const { y } = await phone.testId(testId).boundingBox();
      expect(y > 100 && y < 700).toBe(true);
    });
  await onScreen('item 1.251');

  // Tab goes on to the next item, also once the list has begun to reuse its cells.
  const control = label => phone.page.locator(`[aria-label="${label}"]`);
  for (let item = 251; item < 271; item++) {
    await control(`Add note to 1.${item}`).focus();
    await control(`Pass 1.${item + 1}`).waitFor();
    await phone.page.keyboard.press('Tab');
    expect(await phone.page.evaluate('document.activeElement.ariaLabel')).toBe(
      `Pass 1.${item + 1}`,
    );
  }

  await phone.tap('Pass the rest');
  await phone.sees('499 of 500 done · saved');
  await phone.tap('Sign stage');
  await phone.sees('Needs an outcome and a photo');
  await onScreen('item 1.500');

  await phone.tap('Stage 2: Grout', 'tab');
  await phone.tap('Pass the rest');
  await phone.tap('Sign stage');
  await phone.tap('Add a countersignature');
  await choosePin(phone);
  await phone.sees('Check these results, then countersign.');
  await phone.page.goBack();
  await phone.sees('Check these results, then countersign.');
  expect(await phone.role('tab').count()).toBe(0);
  await phone.page.goForward();
  await phone.tap('Don’t sign');
  await phone.sees('Nothing was signed');
  await takePhoneBack(phone);

  await phone.tap('Sign stage');
  await phone.sees('1 pass');
  await api.push(
    job.stageItem('grout', {
      results: [{ itemId: 'flush', note: 'Void at the north end' }],
    }),
  );
  await phone.sees('The results changed just now. Check them, then sign.');
  await phone.stopsSeeing('Sign and lock');

  // Typing never pauses, so the other signature arrives while it is still unsaved.
  await phone.fill('Note on 2.1', 'Filled.');
  const signed = api.push(job.signItem('grout'));
  while ((await phone.text('Locked').count()) === 0) {
    await phone.page.keyboard.type('.', { delay: 100 });
  }
  expect(await signed).toMatchObject([{ status: 200 }]);
  await eventually(async () =>
    expect(await api.all('conflict')).toContainEqual(
      expect.objectContaining({
        reason: 'after_signing',
        other: expect.objectContaining({
          results: [
            { itemId: 'flush', note: expect.stringMatching(/^Filled/) },
          ],
        }),
      }),
    ),
  );
  await phone.sees(/Filled\./);
});
