import {
  deliveryType,
  diarySignoffType,
  dispatchType,
  internalMarkType,
  recipientType,
} from '@site-records/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { press, pressFound, sees, type } from '../../../testing/gestures';
import { renderApp } from '../../../testing/renderApp';
import { diaryDevice, sydney } from './diaryDevice';

const drawSignature = () =>
  pressFound(() => screen.getByLabelText('Signature pad'));

async function siteWithClient() {
  const site = await diaryDevice();
  await site.create(recipientType, {
    name: 'Sample Client',
    email: 'client@example.com',
  });
  await site.deliver('Sample Steel', sydney('08:00'));
  return site;
}

test('with no signal, a plain day is signed and sent in four taps and a signature', async () => {
  const site = await siteWithClient();
  renderApp(site.device, 'diary');

  await press('Enter weather');
  await press('Fine', 'radio');
  await press('Sign off day');
  await drawSignature();
  await press('Sign and send');

  await sees('Goes once this device has synced');
  const [signoff] = await site.device.records.list(diarySignoffType);
  expect(await site.device.records.list(dispatchType)).toMatchObject([
    { signoffId: signoff.id, email: 'client@example.com' },
  ]);
});

test('entries are marked internal as they are written or signed, and a day can be signed without sending', async () => {
  const site = await siteWithClient();
  renderApp(site.device, 'diary');

  await press('Add');
  await press('Add note');
  await type('Note', 'The client is slow to pay');
  await press('Internal', 'checkbox');
  await press('Save');
  await press('Sign off day');
  await sees('1 internal entry is left out of their copy.');
  await press('Choose internal entries');
  await press(/^Internal: Delivery: Sample Steel/, 'checkbox');
  await sees('2 internal entries are left out of their copy.');
  await press('Sample Client', 'checkbox');
  await drawSignature();
  await press('Sign and lock');

  await sees('Not sent to anyone.');
  const { records } = site.device;
  expect((await records.list(diarySignoffType))[0].internal).toHaveLength(2);
  expect(await records.count(internalMarkType)).toBe(2);
  expect(await records.count(dispatchType)).toBe(0);
});

test('a day goes again, and its addendum goes, unasked only to those who are due them', async () => {
  const site = await siteWithClient();
  const architect = { name: 'Sample Architect', email: 'a@example.com' };
  await site.create(recipientType, architect);
  const gone = await site.deliver('Withdrawn Supplies', sydney('09:00'));
  await site.create(dispatchType, {
    signoffId: await site.sign(),
    ...architect,
  });
  await site.change(deliveryType, gone, { withdrawn: true });
  const ticked = () =>
    ['Sample Client', architect.name].filter(name =>
      screen.queryByRole('checkbox', { name, checked: true }),
    );
  renderApp(site.device, 'diary');

  await press('Sign addendum');
  await press('Choose internal entries');
  expect(ticked()).toEqual([architect.name]);
  await press(/^Internal: Delivery: Withdrawn Supplies/, 'checkbox');
  await sees('1 internal entry is left out of their copy.');
  await press('Close');

  await press('Send again');
  await sees('Send the client’s copy');
  await waitFor(() => expect(ticked()).toEqual(['Sample Client']));
});

test('a project with no recipients is shown nothing of sending', async () => {
  const site = await diaryDevice();
  await site.deliver('Sample Steel', sydney('08:00'));
  renderApp(site.device, 'diary');

  await press('Sign off day');
  await drawSignature();
  expect(screen.queryByText(/send|internal/i)).toBeNull();
  await press('Sign and lock');
  await sees(/^Signed off by/);
  expect(screen.queryByText(/\bsen[dt]\b|internal/i)).toBeNull();
});
