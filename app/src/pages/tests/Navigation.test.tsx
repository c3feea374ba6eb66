import { projectType } from '@site-records/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { tell, tellError } from '../../hooks/useAction';
import { writeSetting } from '../../infrastructure/database/settings';
import { saveServerRows } from '../../infrastructure/records/saveRows';
import { CAUGHT_UP_SETTING } from '../../infrastructure/sync/pullChanges';
import { press, sees } from '../../testing/gestures';
import { offlineDevice } from '../../testing/offlineDevice';
import { runApp } from '../../testing/renderApp';

test('an error stays behind on its screen, and a confirmation comes along', async () => {
  await runApp(await offlineDevice(), 'team');
  await sees('Team');
  act(() => tellError('That did not work.'));
  await sees('That did not work.');
  await press('Invite');
  await sees('Send invitation');
  expect(screen.queryByText('That did not work.')).toBeNull();

  act(() => tell('Invited.'));
  await press('Back');
  await sees('Invited.');
});

test('"No projects yet" never shows to a company that has some', async () => {
  const device = await offlineDevice();
  const id = await device.writer.create(projectType, { name: 'Hall' });
  const data = await device.records.get(projectType, id);
  const { db } = (await runApp(await offlineDevice())).device;
  await sees('Fetching your projects');

  const seen = [];
  const watching = setInterval(() =>
    seen.push(...screen.queryAllByText('No projects yet')),
  );
  // A slow disk, so that the list's reads end well after the short one that says the sync has.
  const { query } = db.driver;
  db.driver.query = (...args) =>
    new Promise(resolve => setTimeout(resolve, 20)).then(() => query(...args));
  await db.write(async tx => {
    await saveServerRows(tx, [{ table: 'project', id, seq: 1, data }]);
    await writeSetting(tx, CAUGHT_UP_SETTING, true);
  });
  await sees('Hall');
  clearInterval(watching);
  expect(seen).toHaveLength(0);
});

test('Projects says that the session has ended, and leads to signing in', async () => {
  const fetch = async () =>
    Response.json(
      { code: 'signed_out', message: 'Sign in again.' },
      { status: 401 },
    );
  await runApp(await offlineDevice({ fetch }));
  await press(/^Sign in again to sync/);
  await press('Sign in again');
  await waitFor(() => expect(screen.getByLabelText('Email')).toBeOnTheScreen());
});
