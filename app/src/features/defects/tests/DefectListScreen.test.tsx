import { defectType, projectType } from '@site-records/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { press, pressFound, type } from '../../../testing/gestures';
import { offlineDevice } from '../../../testing/offlineDevice';
import { renderApp } from '../../../testing/renderApp';

async function siteWithDefects() {
  const device = await offlineDevice({
    now: () => new Date('2027-01-06T14:00:00Z'),
  });
  const projectId = await device.writer.create(projectType, {
    name: 'Hall',
    timeZone: 'Australia/Sydney',
  });
  for (const [location, dueDate] of [
    ['Unit 1', '2027-01-06'],
    ['Unit 2', '2027-01-07'],
    ['Lobby', null],
  ]) {
    await device.writer.create(defectType, {
      projectId,
      title: 'Chipped tile',
      location,
      dueDate,
    });
  }
  return { device, projectId };
}

const lists = (...locations) =>
  waitFor(() =>
    expect(
      screen
        .getAllByText(/^(Unit \d|Lobby)$/)
        .map(one => one.props.children)
        .sort(),
    ).toEqual(locations),
  );

test("defects are searched, and narrowed to those overdue by the site's clocks", async () => {
  const { device, projectId } = await siteWithDefects();
  renderApp(device, `projects/${projectId}/defects`);
  await lists('Lobby', 'Unit 1', 'Unit 2');
  await type('Search', 'tile unit');
  await lists('Unit 1', 'Unit 2');
  await press(/^Status/);
  await screen.findByText('Any');
  await pressFound(() =>
    screen.getAllByRole('button', { name: 'Overdue' }).at(-1),
  );
  await lists('Unit 1');
});

test('a picker tells defects apart by their locations', async () => {
  const { device, projectId } = await siteWithDefects();
  renderApp(device, `projects/${projectId}/new-observation`);
  await press(/^(Linked )?defect/i);
  expect(await screen.findByText('Chipped tile · Lobby')).toBeOnTheScreen();
});
