import { randomUUID } from 'node:crypto';
import {
  diaryEntries,
  permitType,
  recordTypeOf,
  rfiType,
} from '@site-records/domain';
import { setDevices } from '../support/devices';
import { sampleProject, tryCreating } from '../support/recordSteps';

const site = setDevices();

let admin, projectId;
beforeEach(async () => {
  admin = await site.server.newCompany();
  projectId = await sampleProject(admin);
});

const HOT_WORK = {
  kind: 'Hot work',
  validFrom: '2027-01-06',
  validTo: '2027-01-07',
};
const LINTEL = { question: 'Which lintel?', requiredBy: '2027-01-20' };

describe('permits', () => {
  test('one given in dates lasts whole days on site, then reads as expired unless closed', async () => {
    const id = await admin.create('permit', {
      ...HOT_WORK,
      projectId,
      status: 'active',
    });
    const permit = await admin.one('permit', id);
    expect(permit.validFrom).toBe('2027-01-05T13:00:00.000Z');
    const statusAt = (now, more) =>
      permitType.asOf({ ...permit, ...more }, now).status;
    expect(statusAt('2027-01-07T12:58:00.000Z')).toBe('active');
    expect(statusAt('2027-01-07T13:00:00.000Z')).toBe('expired');
    expect(statusAt('2027-01-07T13:00:00.000Z', { status: 'requested' })).toBe(
      'expired',
    );
    expect(statusAt('2027-01-07T13:00:00.000Z', { status: 'closed' })).toBe(
      'closed',
    );
  });

  test.each([
    ['2027-01-05', /later than Valid from/],
    ['31/01/2027', /Valid to must be an ISO 8601 time/],
  ])('validTo %s is refused', async (validTo, reason) => {
    const { message } = await tryCreating(admin, 'permit', {
      ...HOT_WORK,
      projectId,
      validTo,
    });
    expect(message).toMatch(reason);
  });

  test('one activated offline stays closed if it was closed meanwhile', async () => {
    const id = await admin.create('permit', { ...HOT_WORK, projectId });
    const phone = await site.deviceOf(
      await site.server.newMember(admin, 'member'),
    );
    await phone.writer.update(
      permitType,
      await phone.records.get(permitType, id),
      { status: 'active' },
    );
    await admin.update('permit', id, { status: 'closed' });
    await phone.sync.syncNow();
    expect((await phone.records.get(permitType, id)).status).toBe('closed');
    expect(await admin.all('conflict')).toMatchObject([
      { standing: 'closed', other: 'active' },
    ]);
  });
});

describe('RFIs', () => {
  test('the server numbers them within each project, whichever devices raise them at once', async () => {
    const phones = [
      await site.deviceOf(admin),
      await site.deviceOf(await site.server.newMember(admin, 'member')),
    ];
    for (const { writer, records } of [...phones, ...phones]) {
      const id = await writer.create(rfiType, { ...LINTEL, projectId });
      expect(rfiType.title(await records.get(rfiType, id))).toBe(
        'Number pending',
      );
    }
    await Promise.all(phones.map(({ sync }) => sync.syncNow()));
    expect((await admin.all('rfi')).map(rfi => rfi.number).sort()).toEqual([
      1, 2, 3, 4,
    ]);

    const id = await admin.create('rfi', {
      ...LINTEL,
      projectId: await sampleProject(admin),
      number: 9,
    });
    expect((await admin.one('rfi', id)).number).toBe(1);
  });

  test('a response answers one, and nothing else does', async () => {
    const id = await admin.create('rfi', { ...LINTEL, projectId });
    expect((await admin.update('rfi', id, { status: 'answered' })).status).toBe(
      422,
    );
    await admin.update('rfi', id, { response: 'A 150 angle' });
    await admin.update('rfi', id, { status: 'closed' });
    await admin.update('rfi', id, { response: 'A 200 angle' });
    const { history, number } = await admin.one('rfi', id);
    expect(history.map(({ status }) => status)).toEqual([
      'open',
      'answered',
      'closed',
    ]);
    expect(number).toBe(1);
  });
});

describe('forms', () => {
  const fields = [
    { label: 'Hours', kind: 'number' },
    { label: 'constructor', kind: 'text' },
    { label: 'Damage', kind: 'photo' },
  ];

  test('only admins make templates, and labels differ', async () => {
    const member = await site.server.newMember(admin, 'member');
    expect((await tryCreating(member, 'formTemplate', { fields })).status).toBe(
      403,
    );
    const twice = await tryCreating(admin, 'formTemplate', {
      fields: [fields[0], fields[0]],
    });
    expect(twice.message).toMatch(/Two fields are labelled "Hours"/);
  });

  test('a filled form keeps the labels that it was filled under, and its answers', async () => {
    const member = await site.server.newMember(admin, 'member');
    const templateId = await admin.create('formTemplate', {
      name: 'Pre-start',
      fields,
    });
    const id = await member.create('formEntry', {
      projectId,
      templateId,
      values: { Hours: 0 },
    });
    await admin.update('formTemplate', templateId, {
      name: 'New',
      fields: [{ label: 'Km', kind: 'number' }],
    });
    expect(
      (await member.update('formEntry', id, { values: { Hours: 9 } })).status,
    ).toBe(422);
    expect(await admin.one('formEntry', id)).toMatchObject({
      name: 'Pre-start',
      fields,
      values: { Hours: 0 },
    });
  });

  test('answers must fit their fields', async () => {
    const refusal = async values =>
      (await tryCreating(admin, 'formEntry', { projectId, fields, values }))
        .message;
    expect(await refusal({ Hours: 'ten' })).toMatch(/Hours must be a number/);
    expect(await refusal({ Damage: 'none' })).toMatch(/Damage/);
    expect(await refusal({ constructor: 'x'.repeat(4001) })).toMatch(
      /4,000 characters/,
    );
    expect(await refusal({ Km: 3 })).toMatch(/no field labelled "Km"/);
    expect(await refusal({})).toMatch(/at least one/);
  });
});

test('each of these records writes its own diary entries', async () => {
  const revisions = [{ rev: 'A', fileId: randomUUID() }];
  const made = {
    defect: { title: 'Cracked tile' },
    observation: { type: 'safety', note: 'Bars uncapped' },
    drawing: { number: 'A-101', revisions },
    permit: HOT_WORK,
    rfi: LINTEL,
    formEntry: {
      fields: [{ label: 'Safe', kind: 'yesno' }],
      values: { Safe: true },
    },
  };
  const records = [];
  for (const [table, payload] of Object.entries(made)) {
    const record = await admin.one(
      table,
      await admin.create(table, { ...payload, projectId }),
    );
    records.push({ type: recordTypeOf(table), record });
  }
  const reader = site.server.context.ledger.read(admin.member.companyId);
  const entries = await diaryEntries(
    records,
    { from: '2000', until: '3000' },
    reader,
  );
  expect(entries.map(({ title }) => title)).toEqual([
    'Defect raised',
    'Safety observation',
    'Drawing issued: A-101 rev A',
    'Permit requested',
    'RFI raised',
    'Form filled in',
  ]);
});
