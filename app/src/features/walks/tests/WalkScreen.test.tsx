import {
  conflictType,
  defectType,
  projectType,
  safetyWalkType,
} from '@site-records/domain';
import { screen } from '@testing-library/react-native';
import { saveServerRows } from '../../../infrastructure/records/saveRows';
import { press } from '../../../testing/gestures';
import { offlineDevice } from '../../../testing/offlineDevice';
import { renderApp } from '../../../testing/renderApp';

async function walked(outcome) {
  const device = await offlineDevice();
  const projectId = await device.writer.create(projectType, { name: 'Hall' });
  const walkId = await device.writer.create(safetyWalkType, {
    projectId,
    name: 'Weekly',
    items: [{ id: 'edge', text: 'Edges protected' }],
    results: [{ itemId: 'edge', outcome, note: 'Level 2' }],
  });
  return { device, projectId, walkId };
}

test('a failed item of a walk raises a defect, which the item then shows', async () => {
  const { device, walkId } = await walked('fail');
  renderApp({ platform: device.platform }, `walks/${walkId}`);
  await press('Raise defect on 1');
  await press('Save defect');
  await screen.findByText('Safety walk');
  expect(await device.records.list(defectType)).toMatchObject([
    { title: 'Edges protected', note: 'Level 2', sourceWalkId: walkId },
  ]);

  await press('Back');
  await screen.findByText('Defect: Edges protected');
  expect(screen.queryByText('Raise defect')).toBeNull();
});

test('a Fail that arrived late shows in the list, and its note goes to its defect', async () => {
  const { device, projectId, walkId } = await walked('pass');
  const { companyId, memberId } = device.account;
  const data = {
    id: crypto.randomUUID(),
    companyId,
    projectId,
    createdAt: new Date().toISOString(),
    createdBy: memberId,
    table: safetyWalkType.table,
    recordId: walkId,
    reason: 'after_signing',
    path: '',
    other: { results: [{ itemId: 'edge', outcome: 'fail', note: 'No rail' }] },
    otherBy: memberId,
    status: 'settled',
  };
  await device.db.write(tx =>
    saveServerRows(tx, [
      { table: conflictType.table, id: data.id, seq: 1, data },
    ]),
  );
  renderApp({ platform: device.platform }, `projects/${projectId}/walks`);
  await screen.findByText('1 failed');

  await press(/^Weekly/);
  await press('Raise defect on 1');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('No rail');
});
