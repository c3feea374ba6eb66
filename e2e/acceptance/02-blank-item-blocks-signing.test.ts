import { passItems } from '../support/itpSteps';
import { ADMIN, setScene } from '../support/scene';

const scene = setScene();

test('with one item blank, signing is blocked and the item is highlighted', async () => {
  const api = await scene.server.api(ADMIN);
  await api.create('project', { name: 'Harbour Townhouses' });
  const phone = await scene.phone(ADMIN);

  await phone.tap('Templates', 'tab');
  await phone.tap('New template');
  await phone.fill('Template name', 'Our slab');
  await phone.fill('Stage 1 title', 'Set-out');
  await phone.fill('Item 1.1', 'Grid lines match the survey');
  await phone.tap('Add item to stage 1');
  await phone.fill('Item 1.2', 'Levels checked');
  await phone.tap('Add stage');
  await phone.fill('Stage 2 title', 'Pre-pour');
  await phone.fill('Item 2.1', 'Cover to top steel');
  await phone.tap('Save template');
  await phone.sees('2 stages · version 1');

  await phone.tap('Projects', 'tab');
  await phone.tap(/Harbour Townhouses/);
  await phone.tap('Quick add');
  await phone.tap('Start ITP');
  await phone.choose('Template', 'Our slab');
  await phone.fill('Location or lot', 'Lot 4');
  await phone.tap('Start ITP');

  await passItems(phone, '1.1');
  await phone.tap('Sign stage');

  await phone.sees('Needs an outcome');
  const border = number =>
    phone
      .testId(`item ${number}`)
      .evaluate(
        card =>
          card.ownerDocument.defaultView.getComputedStyle(card).borderColor,
      );
  expect(await phone.testId('item 1.2').textContent()).toContain(
    'Needs an outcome',
  );
  expect(await border('1.2')).toBe('rgb(180, 83, 9)');
  expect(await border('1.1')).not.toBe('rgb(180, 83, 9)');
  expect(await phone.text('Sign and lock').count()).toBe(0);
});
