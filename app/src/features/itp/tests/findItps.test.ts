import { itpTemplateType, itpType, projectType } from '@site-records/domain';
import { offlineDevice } from '../../../testing/offlineDevice';
import { countItps, findItps } from '../application/findItps';
import { readStartedLots } from '../application/startItps';
import { summariseItps } from '../application/readItps';
import { readRegister, readUsedTemplates } from '../application/register';
import { recordResults } from '../application/runItp';
import {
  readLikelyTemplate,
  reinspect,
  startItps,
} from '../application/startItps';

const stage = (id, more = {}) => ({
  id,
  title: id,
  items: [{ id: 'done', text: 'Done' }],
  ...more,
});

async function job() {
  let clock = Date.now();
  const device = await offlineDevice({ now: () => new Date((clock += 1000)) });
  const { writer, records } = device;
  const projectId = await writer.create(projectType, { name: 'Hall' });
  const lotsOf = itps => itps.map(itp => itp.line.location);
  return {
    device,
    records,
    projectId,
    template: (name, ...stages) =>
      writer.create(itpTemplateType, { name, stages }),
    start: (templateId, ...lots) =>
      startItps(device, { projectId, templateId }, lots),
    mark: (id, stageId, outcome) =>
      recordResults(device, { itp: { id, projectId }, stageId }, [
        { itemId: 'done', outcome },
      ]),
    list: async (filter, search = '', limit = 30) =>
      lotsOf(await findItps(records, limit, { projectId, search }, filter)),
  };
}

test('the list is newest first, with lots that were started together in number order', async () => {
  const { template, start, list } = await job();
  const slab = await template('Slab', stage('Pour'));
  await start(slab, 'Lot 1');
  await start(slab, 'Lot 10', 'lot 9', 'Lot 100');

  expect(await list('all')).toEqual(['lot 9', 'Lot 10', 'Lot 100', 'Lot 1']);
  expect(await list('all', '', 2)).toEqual(['lot 9', 'Lot 10']);
});

test('a search takes every word as text, in any case, and numbers from their start', async () => {
  const { template, start, list, records } = await job();
  const slab = await template('Slab', stage('Pour'));
  const [id] = await start(slab, 'Lot 4', 'Lot 14', 'CAFÉ [east] 50%');

  expect(await list('all', 'SLAB 4')).toEqual(['Lot 4']);
  expect(await list('all', 'café [east]')).toEqual(['CAFÉ [east] 50%']);
  expect(await list('all', '%')).toEqual(['CAFÉ [east] 50%']);
  expect(await list('all', '*')).toEqual([]);
  const { reference } = await records.get(itpType, id);
  expect(await list('all', reference.toLowerCase())).toEqual(['Lot 4']);
});

test('a register holds one template’s lots in one project, each with its re-inspections, under every stage that any has', async () => {
  const { device, records, projectId, template, start, mark, list } =
    await job();
  const templateId = await template(
    'Slab',
    stage('Steel', { holdPoint: true }),
    stage('Pour'),
  );
  await start(await template('Roof', stage('Sheets')), 'Lot 1');
  await template('Unused', stage('Never'));
  const elsewhere = await device.writer.create(projectType, { name: 'Shed' });
  await startItps(device, { projectId: elsewhere, templateId }, ['Lot 3']);
  const [, second] = await start(templateId, 'Lot 10', 'Lot 2');
  await mark(second, 'Pour', 'fail');
  await reinspect(device, await records.get(itpType, second), 'Patched');
  await device.writer.update(
    itpTemplateType,
    { id: templateId, seq: 0 },
    { stages: [stage('Pour'), stage('Cure')] },
  );

  const { itps, columns } = await readRegister(
    records,
    30,
    { projectId },
    'all',
  );
  expect(itps.map(({ line }) => [line.location, line.previousItpId])).toEqual([
    ['Lot 2', null],
    ['Lot 2', second],
    ['Lot 10', null],
  ]);
  expect(columns.map(column => column.title)).toEqual([
    'Steel',
    'Pour',
    'Cure',
  ]);
  expect(await countItps(records, { projectId, templateId })).toMatchObject({
    all: 3,
    hold: 0,
    failed: 1,
    complete: 0,
    lots: 2,
    openLots: 2,
  });
  expect(await list('failed')).toEqual(['Lot 2']);
  expect(await readUsedTemplates(records, projectId)).toMatchObject([
    { name: 'Roof' },
    { name: 'Slab' },
  ]);
});

test('a withdrawn ITP leaves the lists and frees its lot, until work is recorded on it', async () => {
  const { device, records, projectId, template, start, mark, list } =
    await job();
  const templateId = await template('Slab', stage('Pour'));
  const [id] = await start(templateId, 'Lto 4');
  const withdraw = () =>
    device.writer.update(itpType, { id, seq: 0 }, { withdrawn: true });

  await withdraw();
  expect(await list('all')).toEqual([]);
  expect(await list('withdrawn')).toEqual(['Lto 4']);
  expect(await summariseItps(records, projectId)).toBe('0 open ITPs');
  expect(await readStartedLots(records, { projectId, templateId })).toEqual([]);

  await mark(id, 'Pour', 'fail');
  expect(await list('open')).toEqual(['Lto 4']);
  expect(await summariseItps(records, projectId)).toBe('1 open ITP');
  await expect(withdraw()).rejects.toThrow('cannot be withdrawn');
});

test('the template offered first is the last used, unless it is retired, which makes no version', async () => {
  const { device, records, projectId, template, start } = await job();
  const roof = await template('Roof', stage('Sheets'));
  const slab = await template('Slab', stage('Pour'));
  const likely = async () =>
    (await readLikelyTemplate(records, projectId)).likelyId;
  expect(await likely()).toBe('');
  await start(slab, 'Lot 1');
  expect(await likely()).toBe(slab);

  await device.writer.update(
    itpTemplateType,
    { id: slab, seq: 0 },
    { status: 'removed' },
  );
  expect(await likely()).toBe(roof);
  expect((await records.get(itpTemplateType, slab)).version).toBe(1);
});
