import {
  defectType,
  delayType,
  drawingType,
  formEntryType,
  formTemplateType,
  latestRevisions,
  projectType,
} from '@site-records/domain';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addRevision } from '../../features/drawings/application/drawings';
import { press, sees, type } from '../../testing/gestures';
import { offlineDevice } from '../../testing/offlineDevice';
import { runApp } from '../../testing/renderApp';

const stopsSeeing = text =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull());
const holds = (label, value) =>
  waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(value));

async function job(replaced) {
  const device = await offlineDevice(replaced);
  const projectId = await device.writer.create(projectType, {
    name: 'Hall',
    timeZone: 'UTC',
  });
  const create = (recordType, values) =>
    device.writer.create(recordType, { projectId, ...values });
  return { device, projectId, create };
}

const question = label => ({ label, kind: 'text' });

describe('a form template', () => {
  async function openTemplates() {
    const { device } = await job();
    const id = await device.writer.create(formTemplateType, {
      name: 'Pre-start',
      fields: [question('Machine')],
    });
    const { writer, records } = (await runApp(device, 'form-templates')).device;
    return {
      change: values => writer.update(formTemplateType, { id, seq: 0 }, values),
      labels: async () =>
        (await records.get(formTemplateType, id)).fields.map(one => one.label),
    };
  }

  async function addField(number, label) {
    await press(/^Pre-start/);
    await press('Add field');
    await type(`Field ${number}`, label);
  }

  test('keeps a field that was added since it was last open', async () => {
    const { change, labels } = await openTemplates();
    await addField(2, 'Operator');
    await press('Save template');
    await stopsSeeing('Edit form template');
    await change({ fields: ['Machine', 'Operator', 'Date'].map(question) });
    await addField(4, 'Hours');
    await press('Save template');
    await stopsSeeing('Edit form template');
    expect(await labels()).toEqual(['Machine', 'Operator', 'Date', 'Hours']);
  });

  test('restores a draft on top of what was saved meanwhile', async () => {
    const { change, labels } = await openTemplates();
    await addField(2, 'Operator');
    await press('Back');
    await change({ fields: [question('Date'), question('Machine')] });
    await press(/^Pre-start/);
    await holds('Field 3', 'Operator');
    await press('Save template');
    await stopsSeeing('Edit form template');
    expect(await labels()).toEqual(['Date', 'Machine', 'Operator']);
  });

  test('follows its record while open, and says where that meets an edit', async () => {
    const { change } = await openTemplates();
    await press(/^Pre-start/);
    await type('Form name', 'Mine');
    await change({ fields: [question('Plant')] });
    await holds('Field 1', 'Plant');
    expect(screen.queryByText(/^Changed since/)).toBeNull();

    await change({ name: 'Theirs' });
    await sees(/^Changed since you began: Form name \(now “Theirs”\)/);
    await holds('Form name', 'Mine');
    await press('Discard mine');
    await holds('Form name', 'Theirs');
    await stopsSeeing(/^Changed since/);
  });
});

test('rev B and then rev C, uploaded on one device, do not clash', async () => {
  const path = join(__dirname, '../../../../e2e/formats/samples/v1/stage.pdf');
  const [bytes, uri] = [readFileSync(path), pathToFileURL(path).href];
  const { device, projectId, create } = await job({
    documents: {
      pick: async () => ({ uri, name: 'plan.pdf', size: bytes.length }),
      read: async (_picked, length, at = 0) => bytes.subarray(at, at + length),
    },
  });
  const fileId = await device.files.keep(projectId, 'drawing', uri);
  const id = await create(drawingType, {
    number: 'A-101',
    revisions: [{ rev: 'A', fileId }],
  });
  const app = await runApp(device, `drawings/${id}`);
  await press('Upload new revision');
  await sees('Save revision');
  await press('Back');
  await addRevision(app.device, await device.records.get(drawingType, id), {
    rev: 'B',
    fileId,
  });
  await sees(/^Rev B · last checked/);

  await press('Upload new revision');
  await type('Revision', 'C');
  await press('Choose PDF');
  await sees('Choose another PDF');
  await press('Save revision');
  await sees(/^Rev C · last checked/);
  const drawing = await device.records.get(drawingType, id);
  expect(latestRevisions(drawing)).toMatchObject([{ rev: 'C' }]);
});

test('a restored draft has the time of its return', async () => {
  let now = new Date('2026-03-02T08:00:00Z');
  const { device, projectId } = await job({ now: () => now });
  const path = `projects/${projectId}/log/delivery`;
  await runApp(device, path);
  await type('Supplier', 'Sample Steel');
  await sees(/8:00/);
  await press('Back');
  screen.unmount();

  now = new Date('2026-03-02T14:30:00Z');
  await runApp(device, path);
  await holds('Supplier', 'Sample Steel');
  await sees(/2:30/);
});

test('a withdrawn delay leaves the day at once', async () => {
  const now = () => new Date('2026-03-02T12:00:00Z');
  const { device, projectId, create } = await job({ now });
  const id = await create(delayType, {
    cause: 'rain',
    from: '2026-03-02T08:00:00.000Z',
    to: '2026-03-02T10:00:00.000Z',
    workAffected: 'Pour stopped',
  });
  const app = await runApp(device, `projects/${projectId}/diary`);
  await sees(/Pour stopped/);
  await app.device.writer.update(
    delayType,
    { id, seq: 0 },
    { withdrawn: true, withdrawnReason: 'Wrong job' },
  );
  await stopsSeeing(/Pour stopped/);
  expect(screen.queryByText(/^2 h/)).toBeNull();
});

test('a note left under one step does not come back under another', async () => {
  const { device, create } = await job();
  const id = await create(defectType, { title: 'Leak' });
  const app = await runApp(device, `defects/${id}`);
  await press('Start work');
  await type('Note', 'On my way');
  await press('Close');
  await press('Mark ready for check');
  await holds('Note', '');
  await app.device.db.idle();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  await press('Close');
  await press('Start work');
  await holds('Note', 'On my way');
});

test('Back during a save leaves the tabs, and the record is saved', async () => {
  const { device, projectId } = await job();
  await runApp(device, `projects/${projectId}/new-defect`);
  await type('Title', 'Leak');
  fireEvent.press(screen.getByLabelText('Save defect'));
  fireEvent.press(screen.getByLabelText('Back'));
  await waitFor(async () =>
    expect(await device.records.list(defectType)).toHaveLength(1),
  );
  await waitFor(() =>
    expect(screen.getByTestId('Open defects')).toHaveTextContent(/^1/),
  );
  expect(screen.getByLabelText('Account')).toBeOnTheScreen();
});

test('a save that fails after Back is told, and its draft is kept', async () => {
  const { device, projectId } = await job();
  const app = await runApp(device, `projects/${projectId}/new-defect`);
  let fail;
  const create = jest.spyOn(app.device.writer, 'create');
  create.mockReturnValue(new Promise((_, reject) => (fail = reject)));
  await type('Title', 'Leak');
  await press('Save defect');
  await waitFor(() => expect(create).toHaveBeenCalled());
  await press('Back');
  fail(new Error('The disk is full.'));
  await sees('The disk is full.');
  expect(
    await device.records.setting(`draft defect ${projectId} `),
  ).toMatchObject({ title: 'Leak' });
});

test('a label that a user wrote keeps its case', async () => {
  const { device, create } = await job();
  const fields = [question('Paint thickness (µm)')];
  const name = 'Paint';
  const templateId = await device.writer.create(formTemplateType, {
    name,
    fields,
  });
  const values = { [fields[0].label]: '120' };
  const id = await create(formEntryType, { templateId, name, fields, values });
  await runApp(device, `forms/${id}`);
  const label = await screen.findByText('Paint thickness (µm)');
  expect(label.props.className).toMatch(/^(?!.*uppercase).*text-xs/);
});
