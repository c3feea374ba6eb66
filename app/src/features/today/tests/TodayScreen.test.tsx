import { defectType, projectType, TODAY_SOURCES } from '@site-records/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { FEATURES } from '../../../pages/features';
import { press, pressFound, sees } from '../../../testing/gestures';
import { offlineDevice } from '../../../testing/offlineDevice';
import { runApp } from '../../../testing/renderApp';

test('a feature draws each kind of line that the morning mail tells', () => {
  const drawn = FEATURES.flatMap(feature => feature.today ?? []);
  expect(drawn.map(look => look.source.kind).sort()).toEqual(
    TODAY_SOURCES.map(source => source.kind).sort(),
  );
});

test('offline, Today is counted from another tab, folds its lines, and each opens its record', async () => {
  const { device } = await runApp(await offlineDevice(), 'account');
  const projectId = await device.writer.create(projectType, { name: 'Hall' });
  for (const n of [1, 2, 3, 4, 5]) {
    await device.writer.create(defectType, {
      projectId,
      title: `Crack ${n}`,
      assigneeMemberId: device.account.memberId,
      dueDate: `2090-01-0${n}`,
    });
  }
  await waitFor(() =>
    expect(screen.getAllByTestId('today-count')[0]).toHaveTextContent('5'),
  );
  await pressFound(() => screen.getByText('Today'));
  await sees('For you (5)');
  expect(screen.queryByText('Crack 4')).toBeNull();
  await press('2 more defects to fix');
  await press(/Crack 4/);
  await screen.findByRole('heading', { name: 'Crack 4' });
});
