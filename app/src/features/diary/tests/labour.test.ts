import {
  delayType,
  diaryDayId,
  diarySignoffType,
  clientDay,
  itpTemplateType,
  itpType,
  labourFigures,
  readLabour,
  releaseRequestType,
  siteAttendanceType,
  statedSignOutSteps,
} from '@site-records/domain';
import { SLAB_STAGES } from '../../../../../domain/src/testing/sampleRecords';
import { saveServerRows } from '../../../infrastructure/records/saveRows';
import { readNameList } from '../../../infrastructure/records/typedNames';
import { markInternal } from '../../sending/application/internal';
import { mergeSpelling, partSpelling } from '../application/mergeSpellings';
import { readHints, readLabourDay } from '../application/readLabourDay';
import { readLastResources } from '../application/readCalendar';
import {
  copyResources,
  removeCrewsKeepingWork,
} from '../application/writeDiary';
import { DATE, sydney } from './diaryDevice';
import { gateDevice } from './gateDevice';

let site;
beforeEach(async () => {
  site = await gateDevice();
});

const firmsOn = async (date = DATE) => {
  const { device, projectId, timeZone } = site;
  const { labour } = await readLabourDay(
    device.records,
    projectId,
    timeZone,
    date,
  );
  return labour.firms.map(firm => [firm.name, labourFigures(firm).hours]);
};
const hints = async date =>
  readHints(
    site.device.records,
    await site.read(date),
    site.device.platform.now().toISOString(),
  );
const titles = async () => (await hints()).map(hint => hint.title);
const state = async leftAt => {
  const steps = statedSignOutSteps((await site.read()).register.people, leftAt);
  await site.device.writer.commit(steps.map(one => ({ ...one, seenSeq: 0 })));
};

test('work done counts nobody', async () => {
  await site.visit('One', 'Sample Steel', sydney('07:00'), sydney('15:00'));
  await site.write({
    work: [{ id: 'a', company: 'Sample Steel', text: 'Tied mesh' }],
  });
  const { workforce, facts } = await site.read();
  expect(workforce.total).toBe(1);
  expect(facts.at(-1)).toMatchObject({
    title: 'Work: Sample Steel',
    detail: 'Tied mesh',
  });
});

test('a merge adds up the hours, changes no signed day, and can be turned round or undone', async () => {
  await site.visit('One', 'Sample Steel', sydney('07:00'), sydney('15:00'));
  await site.visit('Two', 'Sampel Steel', sydney('07:00'), sydney('09:00'));
  await site.deliver('Sample Sand', sydney('10:00'));
  await site.sign();
  const { device, projectId } = site;
  const firm = name => ({ projectId, list: 'firms', name });

  await mergeSpelling(device, firm('Sample Steel'), 'Sampel Steel');
  await mergeSpelling(device, firm('Sampel Steel'), 'Sample Steel');
  expect(await firmsOn()).toEqual([['Sample Steel', 10]]);
  expect((await site.read()).addenda).toEqual([]);
  expect(await readNameList(device.records, projectId, 'firms')).toEqual([
    { name: 'Sample Sand', otherSpellings: [] },
    { name: 'Sample Steel', otherSpellings: ['Sampel Steel'] },
  ]);
  expect(
    await readNameList(device.records, projectId, 'firms', false),
  ).toHaveLength(1);

  await partSpelling(device, firm('Sampel Steel'));
  expect(await firmsOn()).toEqual([
    ['Sampel Steel', 2],
    ['Sample Steel', 8],
  ]);
});

test('a stated sign-out keeps its time, its tap and its author, and is an addendum to a signed day', async () => {
  await site.visit('One', 'Sample Steel', sydney('07:00'));
  await site.sign();
  site.setClock(sydney('08:00', '08'));
  await expect(state(sydney('07:30', '07'))).rejects.toThrow('24 hours');
  await state(sydney('15:30'));
  const { addenda, register } = await site.read();
  expect(register.hours).toBe(8.5);
  expect(addenda).toMatchObject([
    { change: 'changed', at: sydney('08:00', '08'), line: { key: 'register' } },
    {
      change: 'added',
      at: sydney('08:00', '08'),
      line: { title: 'Signed out by staff: One', at: sydney('15:30') },
    },
  ]);
  expect(register.people[0].visits[0]).toMatchObject({
    signOutAt: null,
    statedSignOuts: [{ by: site.device.account.memberId }],
  });
});

test("a worker's own sign-out stands against a statement that had not seen it, until staff correct it", async () => {
  const id = await site.visit('One', 'Sample Steel', sydney('07:00'));
  await state(sydney('12:00'));
  await site.change(siteAttendanceType, id, { signOutAt: sydney('15:00') });
  expect(await firmsOn()).toEqual([['Sample Steel', 8]]);
  await state(sydney('14:00'));
  expect(await firmsOn()).toEqual([['Sample Steel', 7]]);
  await expect(state(sydney('17:00'))).rejects.toThrow(
    'cannot be in the future',
  );
});

test('a night shift that release 0.1.0 stored is in the report, and leaves both its days as they were signed', async () => {
  const { device, projectId, timeZone } = site;
  const id = await site.visit('One', 'Sample Civil', sydney('22:00', '04'));
  await site.sign('2027-01-04');
  await site.sign('2027-01-05');
  const { statedSignOuts, seq, ...stored } = await device.records.get(
    siteAttendanceType,
    id,
  );
  const data = { ...stored, signOutAt: sydney('06:00', '05') };
  await device.db.write(tx =>
    saveServerRows(tx, [{ table: 'siteAttendance', id, seq: 1, data }]),
  );
  const dates = ['2027-01-04', '2027-01-05'];
  for (const date of dates) {
    expect((await site.read(date)).addenda).toEqual([]);
  }
  const days = await readLabour(
    device.records,
    { id: projectId, timeZone },
    dates,
  );
  expect(days.map(day => labourFigures(day).hours)).toEqual([2, 6]);
});

test("one piece of plant cannot have more than a day's hours", async () => {
  const plant = [{ id: 'a', name: 'Crane', workingHours: 20, standbyHours: 8 }];
  await expect(site.write({ plant })).rejects.toThrow('more than 24 hours');
});

test('each thing that is worth a look goes once it is mended', async () => {
  await site.write({ weather: 'Fine, no rain' });
  expect(await hints()).toEqual([]);

  await site.visit('One', 'Sample Steel', sydney('07:00'));
  await site.visit('A visitor', '', sydney('09:00'), sydney('10:00'));
  const crew = { id: 'a', company: 'sample steel', people: 1, work: '' };
  await site.write({ weather: 'Showers', crews: [crew] });
  expect(await titles()).toEqual([
    'Rain, and no delay logged',
    '1 not signed out',
    '1 firm with no work written',
    'sample steel may be counted twice',
  ]);

  await site.create(delayType, {
    cause: 'ground',
    from: sydney('08:00'),
    to: sydney('09:00'),
  });
  await state(sydney('15:00'));
  await site.write({ crews: [{ ...crew, work: 'Tied mesh' }] });
  const [{ fix }] = await hints();
  await removeCrewsKeepingWork(
    site.device,
    { ...(await site.read()), seq: 0 },
    fix.crews,
  );
  expect(await hints()).toEqual([]);
  expect(await site.read()).toMatchObject({
    workforce: { total: 2 },
    written: { work: [{ text: 'Tied mesh' }] },
  });
});

test('a hold point that ran late is worth a look on each day that it held work, until a delay is logged', async () => {
  const { device } = site;
  const templateId = await device.writer.create(itpTemplateType, {
    name: 'Slab',
    stages: SLAB_STAGES,
  });
  const itpId = await site.create(itpType, { templateId, location: 'Lot 4' });
  site.setClock(sydney('09:00', '04'));
  const id = await device.writer.create(releaseRequestType, {
    itpId,
    stageId: 'pre-pour',
    party: 'Engineer',
    name: 'Sample Engineer',
    inspectAt: sydney('10:00'),
  });
  site.setClock(sydney('10:30'));
  expect(await hints()).toEqual([]);
  site.setClock(sydney('13:00'));
  expect(await titles()).toEqual(['Engineer’s release is 3 hours late']);

  const { seq, ...request } = await device.records.get(releaseRequestType, id);
  const answers = [
    {
      id: 'a',
      at: sydney('08:00', '07'),
      decision: 'release',
      name: 'Sample Engineer',
    },
  ];
  const data = { ...request, status: 'closed', answers };
  await device.db.write(tx =>
    saveServerRows(tx, [{ table: 'releaseRequest', id, seq: 1, data }]),
  );
  site.setClock(sydney('16:00', '08'));
  const late = {
    title: 'Engineer released 22 hours late',
    fix: {
      delay: {
        cause: 'inspection',
        span: { from: sydney('10:00'), until: sydney('08:00', '07') },
      },
    },
  };
  const days = ['2027-01-04', DATE, '2027-01-07', '2027-01-08'];
  expect(await Promise.all(days.map(hints))).toMatchObject([
    [],
    [late],
    [late],
    [],
  ]);

  await site.create(delayType, {
    cause: 'inspection',
    from: sydney('10:00'),
    to: sydney('15:00'),
  });
  expect(await hints()).toEqual([]);
});

async function copyLastDay() {
  const { device, projectId } = site;
  const last = await readLastResources(device.records, projectId, DATE);
  await copyResources(device, { projectId, date: DATE, seq: 0 }, last);
}

test('a copied crew that then signs in is counted once', async () => {
  const crew = { company: 'Sample Steel', people: 2, hours: 8 };
  await site.write({ crews: [{ id: 'a', ...crew }] }, '2027-01-05');
  await copyLastDay();
  const signIn = name =>
    site.visit(name, 'sample steel', sydney('07:00'), sydney('12:00'));
  const project = { id: site.projectId, timeZone: site.timeZone };
  async function standing() {
    const { workforce, facts } = await site.read();
    const { detail } = facts.find(({ kind }) => kind === 'crew');
    const [day] = await readLabour(site.device.records, project, [DATE]);
    const doubted = (await titles()).some(title => title.includes('twice'));
    return [workforce.total, labourFigures(day).hours, detail, doubted];
  }
  expect(await standing()).toEqual([2, 16, '2 people · 8 h each', false]);
  await signIn('One');
  expect(await standing()).toEqual([2, 13, '1 person · 8 h each', true]);
  await signIn('Two');
  await signIn('Three');
  expect(await standing()).toEqual([3, 15, 'Signed in at the gate', false]);

  await site.write({ crews: [{ id: 'b', ...crew }] });
  expect((await site.read()).workforce.total).toBe(5);
});

test('an internal crew or machine is still internal on the day that it is copied to', async () => {
  const { device, projectId } = site;
  const plant = [
    { id: 'a', name: 'Secret crane' },
    { id: 'b', name: 'Roller' },
  ];
  await site.write({ plant }, '2027-01-05');
  const recordId = diaryDayId(projectId, '2027-01-05');
  const marked = { table: 'diaryDay', recordId, part: 'a' };
  await markInternal(device, projectId, marked, true);
  await copyLastDay();
  const signoff = await device.records.get(diarySignoffType, await site.sign());
  expect(clientDay(signoff, { subjects: new Set() }).facts).toMatchObject([
    { title: 'Plant: Roller' },
  ]);
});
