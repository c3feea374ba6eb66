import {
  itpTemplateType,
  projectType,
  testResultType,
} from '@site-records/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { STRENGTH } from '../../../../../domain/src/testing/samplePlans';
import { press, pressFound, sees, type } from '../../../testing/gestures';
import { offlineDevice } from '../../../testing/offlineDevice';
import { renderApp } from '../../../testing/renderApp';
import { startItp } from '../application/runItp';

async function openLot(...items) {
  const device = await offlineDevice({
    photos: {
      pick: async () => ['data:image/jpeg;base64,cGhvdG8='],
      originOf: async (_, source) => ({ source }),
      prepare: async uri => uri,
    },
  });
  const projectId = await device.writer.create(projectType, { name: 'Hall' });
  const templateId = await device.writer.create(itpTemplateType, {
    name: 'Slab',
    stages: items.map((item, at) => ({
      id: `s${at}`,
      title: `Part ${at + 1}`,
      items: [item],
    })),
  });
  const itpId = await startItp(device, {
    projectId,
    templateId,
    location: 'Lot 4',
  });
  renderApp(device, `itps/${itpId}`);
  return device;
}

async function sign(button = 'Sign and lock') {
  fireEvent.press(await screen.findByLabelText('Signature pad'));
  await press(button);
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Signature pad').length).toBe(0),
  );
}

test('a result needs a value and its report, and a wrong one is corrected by signing another', async () => {
  const { records } = await openLot(STRENGTH);
  await press('Sign stage');
  await sign();
  await press('Enter results');
  await press('Sign results');
  await sees('Enter at least one value first.');
  await type('Core strength', '3 8');
  await press('Sign results');
  await sees('Core strength: The value must be a number.');
  await type('Core strength', '3.8 MPa');
  await press('Sign 1 result');
  await sees(/^Add the laboratory’s report first/);
  await press('Take photo');
  await sees('Not uploaded');
  await press('Sign 1 result');
  await sign();
  await sees(/^The lot does not conform/);

  await press('Correct');
  await type('Core strength', '38');
  await type('Reason for the correction', 'A stray point');
  await press('Sign correction');
  await sign();
  await sees('Supersedes the result signed by Sample Admin');
  expect(await records.list(testResultType)).toMatchObject([
    { reading: 3.8, outcome: 'fail' },
    { reading: 38, outcome: 'pass', correctionReason: 'A stray point' },
  ]);
});

test('a plain checklist offers an NCR only in its details, and that holds the next stage until it is approved', async () => {
  await openLot({ id: 'a', text: 'Cover' }, { id: 'b', text: 'Finish' });
  await press('Fail 1.1', 'radio');
  await sees('Raise defect');
  expect(screen.queryByText('Raise NCR')).toBeNull();
  await press('Sign stage');
  await sign();
  await press('Next stage');
  await press('Attachments and details');
  await press('Raise NCR');
  await press(/^Raised on: /);
  await press('1.1 Cover');
  await screen.findByDisplayValue('Cover');
  await type('Cause', 'Chairs were trodden down');
  await press('Rework', 'radio');
  await press('Save NCR');
  await sees('Needs approval');
  await press('Back');
  await sees('Non-conformances (1)');
  await press('Back');

  await pressFound(() =>
    screen.getByText(
      'An NCR must be approved before this stage can be signed.',
    ),
  );
  await press('Approve or refuse');
  await sign('Sign and approve');
  await sees('Approved by Sample Admin');
  await press('Back');
  await press('Pass 2.1', 'radio');
  await press('Sign stage');
  await sign();
  await sees('Complete, 1 failed item outstanding, 1 NCR open');
});
