import {
  conflictType,
  describeConflict,
  itpTemplateType,
  itpType,
} from '@site-records/domain';
import {
  moveItp,
  readMove,
  readSetAside,
} from '../../app/src/features/itp/application/moveItp';
import { rowOf, STRENGTH, TRUCKS } from '../../domain/src/testing/samplePlans';
import { readLot } from '../../server/src/features/itp/itpLot';
import { stageContext } from '../../server/src/features/itp/stageContext';
import { lotBadge } from '../../server/src/features/itp/summaryDocument';
import { photoBytes } from '../../server/src/testing/sampleJob';
import { setArchives } from '../support/archives';
import { dataUri, setDevices } from '../support/devices';
import { syncInTurn, workOn } from '../support/inspector';

const site = setDevices();
const disk = setArchives();

async function lot(plan) {
  const admin = await site.server.newCompany();
  const projectId = await admin.create('project', { name: 'Hall' });
  const templateId = await admin.create('itpTemplate', {
    name: 'Slab',
    ...plan,
  });
  const itpId = await admin.create('itp', {
    projectId,
    templateId,
    location: 'Lot 4',
  });
  const [a, b] = await Promise.all(
    [admin, await site.server.newMember(admin, 'member')].map(async api =>
      workOn(await site.deviceOf(api), itpId, 'pour'),
    ),
  );
  const ledger = site.server.context.ledger.read(admin.member.companyId);
  return { admin, ledger, projectId, templateId, itpId, a, b };
}

const pour = (...items) => ({ id: 'pour', title: 'Pour', items });

async function conflictsShownTo({ device: { records } }) {
  const conflicts = await records.list(conflictType);
  return Promise.all(conflicts.map(one => describeConflict(records, one)));
}

describe('a table', () => {
  const truck = (work, id, values) =>
    work.record({ itemId: 'trucks', rows: [rowOf(id, values)] });
  const rowsOf = async work =>
    (await work.stage()).results[0].rows.map(({ cells }) =>
      cells.map(cell => cell.value).join(),
    );

  test('keeps the rows and cells that two devices add offline, with their photos', async () => {
    const { admin, projectId, a, b } = await lot({ stages: [pour(TRUCKS)] });
    await truck(a, 'one', { docket: '44101' });
    await syncInTurn(a, b);
    const photo = await b.device.files.keep(
      projectId,
      'photo',
      dataUri(await photoBytes()),
    );
    await truck(a, 'one', { volume: 7.2 });
    await truck(a, 'two', { docket: '44102' });
    await truck(b, 'one', { slump: 80 });
    await truck(b, 'three', { docket: '44105', photo });
    await syncInTurn(a, b, a);

    expect(await rowsOf(a)).toEqual(['44101,7.2,80', '44102', '44105,']);
    expect(await admin.all('conflict')).toEqual([]);
    expect(await admin.one('file', photo)).toMatchObject({ uploaded: true });
  });

  test('keeps both values of one cell, and a row that was changed unseen is not removed', async () => {
    const { a, b } = await lot({ stages: [pour(TRUCKS)] });
    await truck(a, 'one', { docket: '44101' });
    await truck(a, 'two', { docket: '44102' });
    await syncInTurn(a, b);
    await truck(a, 'one', { slump: 110 });
    await truck(a, 'two', { slump: 70 });
    await truck(b, 'one', { slump: 80 });
    await b.record({ itemId: 'trucks', removedRowIds: ['two'] });
    await syncInTurn(a, b, a);

    expect(await rowsOf(b)).toEqual(['44101,80', '44102,70']);
    expect(await conflictsShownTo(a)).toMatchObject([
      {
        title: 'Each truck · Slump · Value',
        standing: { lines: ['80'] },
        other: { lines: ['110'] },
      },
      {
        title: 'Each truck · Row',
        standing: {
          lines: [expect.stringMatching(/Docket: 44102 · Slump: 70$/)],
        },
      },
    ]);
  });

  test.each([
    ['before', (a, b) => [b, a, b]],
    ['after', (a, b) => [a, b, a]],
  ])(
    'is signed as seen, and a row that arrives %s is kept beside it',
    async (_, order) => {
      const { a, b } = await lot({ stages: [pour(TRUCKS)] });
      await truck(b, 'two', { docket: '44102', slump: 120 });
      await truck(a, 'one', { docket: '44101', day28: 'n/a' });
      await a.mark({ trucks: 'pass' });
      await a.sign();
      await syncInTurn(...order(a, b));

      expect(await rowsOf(b)).toEqual(['44101,n/a']);
      const [{ other }] = await conflictsShownTo(a);
      expect(other.lines.join()).toContain('Docket: 44102 · Slump: 120');
    },
  );
});

test('a stage is signed with its later results awaited, and the lot says so everywhere', async () => {
  const { ledger, itpId, a } = await lot({ stages: [pour(TRUCKS, STRENGTH)] });
  await a.record({
    itemId: 'trucks',
    outcome: 'pass',
    note: 'Retarder added',
    rows: [
      rowOf('1', { batched: '07:00', placed: '08:40', slump: 80 }),
      rowOf('2', { day28: 'n/a' }),
    ],
  });
  await a.sign();
  await syncInTurn(a);

  expect(await a.standing()).toBe('Complete, 2 results awaited');
  expect(lotBadge(await readLot(ledger, itpId))).toEqual({
    pill: 'Complete, 2 results awaited',
    tone: 'hold',
  });
  const archive = await disk.exportFrom(a.device);
  expect(archive.sheet('ITP status')).toMatchObject([
    { Lot: 'Lot 4', Status: 'Complete, 2 results awaited' },
  ]);
  expect(archive.sheet('ITP tables').slice(3, 8)).toMatchObject([
    { Column: 'Minutes', Value: '100', 'Outside limits': 'Yes' },
    { Column: 'Slump', Value: '80', Limits: '65–95 mm' },
    {},
    {},
    { Column: '28 day', 'Awaited, due': expect.stringMatching(/^20/) },
  ]);
});

test('lot details merge one by one, are signed as they stood, and go on to a re-inspection', async () => {
  const { admin, itpId, a, b } = await lot({
    documentNumber: 'ITP-007',
    details: [
      { id: 'mix', label: 'Mix' },
      { id: 'volume', label: 'Volume', unit: 'm3' },
    ],
    stages: [pour({ id: 'finish', text: 'Finish' })],
  });
  const fill = async ({ device, itp }, id, value) =>
    device.writer.update(itpType, await itp(), { details: [{ id, value }] });
  const values = ({ details }) => details.map(one => one.value);
  await fill(a, 'mix', 'N32');
  await a.mark({ finish: 'pass' });
  await a.sign();
  await fill(b, 'volume', '21');
  await syncInTurn(b, a);
  await fill(a, 'mix', 'N40');
  await syncInTurn(a);

  expect(values(await a.stage())).toEqual(['N32', '']);
  const itp = await admin.one('itp', itpId);
  expect([itp.status, ...values(itp)]).toEqual(['complete', 'N40', '21']);
  expect(await (await a.reinspect('all')).itp()).toMatchObject({
    documentNumber: 'ITP-007',
    details: itp.details,
  });
  await expect(fill(a, 'colour', 'Grey')).rejects.toThrow('no lot detail');
});

describe('moving to a newer version', () => {
  const item = (id, criteria = '') => ({ id, text: id, criteria });
  const cure = (...items) => ({ id: 'cure', title: 'Cure', items });
  const FIRST = [
    pour(item('same'), item('reworded', '30 mm'), item('gone'), item('moved')),
  ];
  const SECOND = [
    pour(item('same'), item('reworded', '40 mm'), item('new')),
    cure({ ...item('moved'), id: 'renamed' }),
  ];
  const ALL = { same: 'pass', reworded: 'pass', gone: 'na', moved: 'pass' };

  async function revised() {
    const made = await lot({ stages: FIRST });
    await made.admin.update('itpTemplate', made.templateId, { stages: SECOND });
    await syncInTurn(made.a, made.b);
    const move = async ({ device, itp }) =>
      moveItp(
        device,
        await itp(),
        await device.records.get(itpTemplateType, made.templateId),
      );
    return { ...made, move };
  }

  const outcomes = async work =>
    Object.fromEntries(
      (await work.stage()).results
        .filter(one => one.outcome)
        .map(one => [one.itemId, one.outcome]),
    );
  const setAside = async ({ device, itpId }) =>
    (await readSetAside(device.records, itpId)).map(
      one => `${one.item.text} ${one.item.criteria}: ${one.outcome}`,
    );

  test('keeps the results of unchanged items with their author, and sets the rest aside', async () => {
    const { itpId, a, b, move } = await revised();
    await b.mark(ALL);
    await syncInTurn(b, a);
    const { reference } = await a.itp();
    expect(await readMove(a.device.records, itpId)).toMatchObject({
      keptCount: 2,
      setAside: [{ itemId: 'reworded' }, { itemId: 'gone' }],
    });
    await move(a);
    await syncInTurn(a, b);

    expect(await b.itp()).toMatchObject({ reference, templateVersion: 2 });
    expect(await outcomes(b)).toEqual({ same: 'pass' });
    expect((await b.in('cure').stage()).results).toMatchObject([
      { itemId: 'renamed', recordedBy: b.device.account.memberId },
    ]);
    expect(await setAside(b)).toEqual(['reworded 30 mm: pass', 'gone : na']);
    expect(await b.standing()).toBe('Stage 1 of 2: Pour');
    expect(await readMove(b.device.records, itpId)).toBeNull();
  });

  test.each([
    ['before', (a, b) => [b, a, b]],
    ['after', (a, b) => [a, b, a]],
  ])(
    'drops nothing that arrives %s it, and a Fail stands',
    async (_, order) => {
      const { a, b, move } = await revised();
      await b.mark({ same: 'pass', reworded: 'fail', gone: 'pass' });
      await move(a);
      await syncInTurn(...order(a, b));

      expect(await outcomes(a)).toEqual({ same: 'pass', reworded: 'fail' });
      expect(await setAside(a)).toEqual([
        'reworded 30 mm: fail',
        'gone : pass',
      ]);
      expect(await setAside(b)).toEqual(await setAside(a));
    },
  );

  test('a stage signed offline in the old wording stands, and is sealed in those words', async () => {
    const { ledger, a, b, move } = await revised();
    await b.mark(ALL);
    await b.sign();
    await move(a);
    await a.mark({ new: 'pass' });
    await syncInTurn(a, b, a);

    expect(await outcomes(a)).toEqual(ALL);
    expect(await setAside(a)).toContain('new : pass');
    const { context } = await stageContext(await a.stage(), ledger);
    expect(context.itp.templateVersion).toBe(1);
    expect(context.stage).toMatchObject(FIRST[0]);
    expect(await a.standing()).toBe('Stage 2 of 2: Cure');
  });

  async function passAgain(work, passes) {
    const again = await work.reinspect();
    await again.mark(passes);
    await again.sign();
    await syncInTurn(again);
  }
  const outstanding = async ({ ledger, itpId }) =>
    (await readLot(ledger, itpId)).outstanding.map(one => one.itemId);

  test('does not happen while it would take a failed item away', async () => {
    const made = await revised();
    const { admin, a, b, move } = made;
    await b.mark({ gone: 'fail' });
    await expect(move(b)).rejects.toThrow('“gone” has failed');
    await move(a);
    await syncInTurn(b, a);

    expect(await a.itp()).toMatchObject({ templateVersion: 1 });
    expect(await outstanding(made)).toEqual(['gone']);
    expect(await admin.all('conflict')).toMatchObject([{ table: 'itpMove' }]);
  });

  test('leaves a late Fail on an item that it took away outstanding, until that is re-inspected', async () => {
    const made = await revised();
    const { a, b, move } = made;
    await b.mark({ gone: 'fail' });
    await move(a);
    await syncInTurn(a, b, a);
    await a.mark({ same: 'pass', reworded: 'pass', new: 'pass' });
    await a.sign();
    await syncInTurn(a);
    expect(await outstanding(made)).toEqual(['gone']);
    expect(await a.standing()).toBe('Stage 2 of 2: Cure');

    await passAgain(a, { gone: 'pass' });
    expect(await outstanding(made)).toEqual([]);
  });

  test('lets a Fail on a new item be re-inspected, though its stage was signed in the old wording', async () => {
    const made = await revised();
    const { a, b, move } = made;
    await b.mark(ALL);
    await b.sign();
    await move(a);
    await a.mark({ new: 'fail' });
    await syncInTurn(a, b, a);
    expect(await outstanding(made)).toEqual(['new']);

    await passAgain(a, { new: 'pass' });
    expect(await outstanding(made)).toEqual([]);
  });

  test('gives way to a signature that arrived first, and its author is told', async () => {
    const { admin, a, b, move } = await revised();
    await b.mark(ALL);
    await b.sign();
    await expect(move(b)).rejects.toThrow('is signed, so it keeps its version');
    await move(a);
    await a.in('cure').mark({ renamed: 'na' });
    await syncInTurn(b, a);

    expect(await a.itp()).toMatchObject({ templateVersion: 1 });
    expect(await a.standing()).toBe('Complete');
    expect(await setAside(a)).toEqual(['moved : na']);
    expect(await admin.all('conflict')).toMatchObject([
      { table: 'itpMove', otherBy: a.device.account.memberId },
    ]);
  });
});

describe('a re-inspection in other wording', () => {
  const cover = { id: 'cover', text: 'Cover' };
  const held = {
    ...pour(cover),
    holdPoint: true,
    countersigners: ['Engineer'],
  };

  async function failed() {
    const made = await lot({ stages: [pour(cover)] });
    const { admin, templateId, itpId, a } = made;
    await admin.update('itpTemplate', templateId, { stages: [held] });
    await admin.create('itpMove', { itpId });
    await syncInTurn(a);
    await a.mark({ cover: 'fail' });
    await a.countersign();
    await a.sign();
    await syncInTurn(a);
    return made;
  }

  const template = async (admin, stage) => ({
    templateId: await admin.create('itpTemplate', {
      name: 'Other',
      stages: [stage],
    }),
  });

  test.each([
    ['an older version', async () => ({ templateVersion: 1 })],
    ['a template with no countersigner', admin => template(admin, pour(cover))],
    [
      'a template with another item of that id',
      admin =>
        template(admin, { ...held, items: [{ ...cover, text: 'Swept' }] }),
    ],
  ])('clears nothing if it follows %s', async (_, wording) => {
    const { admin, ledger, projectId, templateId, itpId, a } = await failed();
    const id = await admin.create('itp', {
      projectId,
      templateId,
      location: 'Lot 4',
      previousItpId: itpId,
      ...(await wording(admin)),
    });
    await syncInTurn(a);
    const pass = async work => {
      await work.mark({ cover: 'pass' });
      if ((await work.itp()).stages[0].countersigners[0]) {
        await work.countersign();
      }
      await work.sign();
      await syncInTurn(work);
      return (await readLot(ledger, itpId)).outstanding.length;
    };
    expect(await pass(workOn(a.device, id, 'pour'))).toBe(1);
    expect(await a.standing()).toBe('Complete, 1 failed item outstanding');
    expect(await pass(await a.reinspect())).toBe(0);
  });
});
