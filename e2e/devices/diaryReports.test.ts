import {
  addDays,
  delayType,
  deliveryType,
  diaryDayId,
  internalMarkId,
  siteDate,
} from '@site-records/domain';
import { readSiteDay } from '../../app/src/features/diary/application/readSiteDay';
import {
  signOffDay,
  writeOnDay,
} from '../../app/src/features/diary/application/writeDiary';
import { markInternal } from '../../app/src/features/sending/application/internal';
import { describeRange } from '../../server/src/features/diary/describeRange';
import { sealableDay } from '../../server/src/features/diary/sealableDay';
import { pictureIds } from '../../server/src/pdf/document';
import { documentSourceOf } from '../../server/src/sealing/documentSource';
import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { dataUri, setDevices, signatureOf } from '../support/devices';
import { eventually } from '../support/eventually';

const site = setDevices();

const [SIGNED, OPEN, EMPTY] = ['2026-03-04', '2026-03-05', '2026-03-06'];

/** Every piece of text that a document prints, in order. */
const wordsOf = ({ title, blocks }) => {
  const words = [];
  JSON.stringify([title, blocks], (key, value) => {
    if (
      typeof value === 'string' &&
      !['kind', 'style', 'tone', 'fileId'].includes(key)
    ) {
      words.push(value);
    }
    return value;
  });
  return words.filter(Boolean).join('|').replaceAll('\n', '|');
};

test('a sealed day never changes, and reports show it with its addenda and the hours lost', async () => {
  const admin = await site.server.newCompany();
  const { projectId } = await sampleJob(admin);
  const device = await site.deviceOf(admin);
  const { writer, records } = device;
  const write = (date, changed) =>
    writeOnDay(device, { projectId, date, seq: 0 }, changed);
  const delay = (date, cause, from, to, photoIds = []) =>
    writer.create(delayType, {
      projectId,
      cause,
      photoIds,
      from: `${date}T${from}:00+11:00`,
      to: `${date}T${to}:00+11:00`,
    });
  async function signAndSeal() {
    const shown = await readSiteDay(
      records,
      projectId,
      'Australia/Sydney',
      SIGNED,
    );
    const id = await signOffDay(
      device,
      shown,
      await signatureOf('Sample Signer'),
    );
    await device.sync.syncNow();
    return eventually(async () => {
      const signoff = await admin.one('diarySignoff', id);
      expect(signoff.pdfId).not.toBeNull();
      return signoff;
    });
  }

  const photoId = await device.files.keep(
    projectId,
    'photo',
    dataUri(await photoBytes()),
  );
  await delay(SIGNED, 'rain', '08:00', '11:00', [photoId]);
  await delay(SIGNED, 'rain', '10:00', '12:00');
  await delay(OPEN, 'design', '07:00', '08:30');
  await write(SIGNED, { weather: 'Rain', rainMm: 4, workforce: 12 });
  const first = await signAndSeal();
  const sealedBytes = await admin.download(first.pdfId);

  await write(SIGNED, { rainMm: 18 });
  const second = await signAndSeal();
  const { companyId } = admin.member;
  const source = () =>
    documentSourceOf(site.server.context.ledger.read(companyId), {
      companyId,
      projectId,
    });
  const addendum = wordsOf(
    (await sealableDay.describe(second, await source())).document,
  );
  expect(addendum).toMatch(
    /^Addendum to Wednesday 4 March 2026.*Rain · 18 mm\|Was: Rain · 4 mm\|Changed /,
  );
  expect(addendum).not.toContain('Delay');

  await delay(SIGNED, 'wind', '11:00', '13:00');
  await writer.create(deliveryType, {
    projectId,
    supplier: 'Out of range',
    receivedAt: '2026-03-07T00:00:00+11:00',
  });
  await device.sync.syncNow();
  expect(await admin.one('diarySignoff', first.id)).toEqual(first);
  expect((await admin.download(first.pdfId)).equals(sealedBytes)).toBe(true);

  const report = async name =>
    describeRange({ report: name, first: SIGNED, last: EMPTY }, await source());
  const diary = await report('diary');
  expect(wordsOf(diary)).toMatch(
    /4 March.*Signed off by .*Rain · 4 mm.*Addendum signed by .*18 mm.*Addenda, not signed.*Delay: wind.*5 March 2026\|Not signed off.*Delay: design.*6 March 2026\|Nothing recorded/,
  );
  expect(wordsOf(diary)).not.toContain('Out of range');
  expect(pictureIds(diary)).toContain(photoId);

  const delays = await report('delays');
  const { sha256 } = await admin.one('file', first.pdfId);
  expect(wordsOf(delays)).toContain(
    'Rain|4 h|1|Wind|2 h|1|Design|1.5 h|1|All causes|6.5 h|2',
  );
  expect(wordsOf(delays)).toMatch(
    /Weather\|Rain · 18 mm\|Workforce\|12 people\|Delay\|5 h.*Signed addendum: .*Was: Rain · 4 mm.*Addendum, not signed: \|Delay: wind.*5 March.*Not signed off/,
  );
  expect(wordsOf(delays).replaceAll(' ', '')).toContain(sha256);
  expect(pictureIds(delays)).toEqual([photoId]);
});

test("a report is made for the project's own staff alone, and a bad range is refused", async () => {
  const admin = await site.server.newCompany();
  const { projectId } = await sampleJob(admin);
  const ask = (who, range) =>
    who.post(`/projects/${projectId}/diary-report`, {
      report: 'diary',
      first: SIGNED,
      last: OPEN,
      ...range,
    });

  const { body } = await ask(await site.server.newMember(admin, 'member'));
  expect(body.fileName).toBe(
    'Site diary 4 Mar 2026 to 5 Mar 2026, Harbour Townhouses.pdf',
  );
  expect(await (await fetch(body.downloadUrl)).text()).toMatch(/^%PDF-/);

  const refusals = [
    await ask(
      await site.server.newMember(admin, 'subcontractor', {
        projectIds: [projectId],
      }),
    ),
    await ask(await site.server.newCompany()),
    await ask(admin, { last: '2026-02-30' }),
    await ask(admin, { last: '2026-03-01' }),
    await ask(admin, { last: '2027-03-01' }),
  ];
  expect(refusals).toMatchObject([
    { status: 403 },
    { status: 404 },
    { body: { message: expect.stringContaining('must be a date') } },
    { body: { message: 'The last day cannot be before the first.' } },
    { body: { message: expect.stringContaining('limited to 93 days') } },
  ]);
});

test('a report finds a morning that is last month in UTC, and counts the hour that daylight saving repeats', async () => {
  const admin = await site.server.newCompany();
  const { projectId } = await sampleJob(admin);
  for (const [cause, from, to] of [
    ['wind', '2026-04-01T07:00+11:00', '2026-04-01T08:00+11:00'],
    ['rain', '2026-04-04T23:00+11:00', '2026-04-05T04:00+10:00'],
  ]) {
    await admin.create('delay', { projectId, cause, from, to });
  }
  const { companyId } = admin.member;
  const { ledger } = site.server.context;
  const report = await describeRange(
    { report: 'delays', first: '2026-04-01', last: '2026-04-30' },
    await documentSourceOf(ledger.read(companyId), { companyId, projectId }),
  );
  expect(wordsOf(report)).toContain('Rain|6 h|2|Wind|1 h|1|All causes|7 h|3');
});

test('a delay report can be limited by cause or event, and has linked instructions, only its delays’ photos and nothing internal', async () => {
  const admin = await site.server.newCompany();
  const { projectId } = await sampleJob(admin);
  const create = (table, more, id) =>
    admin.create(table, { projectId, ...more }, id);
  const at = time => `${SIGNED}T${time}:00+11:00`;
  const [own, other] = [crypto.randomUUID(), crypto.randomUUID()];
  const delay = (cause, from, to, more) =>
    create('delay', { cause, from: at(from), to: at(to), ...more });
  const instruction = text =>
    create('siteInstruction', {
      givenBy: 'Engineer',
      text,
      givenAt: '2026-02-20T09:00:00+11:00',
      photoIds: [other],
    });
  const links = [
    {
      table: 'delay',
      id: await delay('design', '07:00', '09:00', { photoIds: [own] }),
    },
    { table: 'siteInstruction', id: await instruction('Hold the frame') },
  ];
  await delay('design', '10:00', '11:00');
  await delay('rain', '12:00', '15:00');
  await instruction('Not linked');
  await create('sitePhoto', { takenAt: at('08:00'), photoIds: [other] });
  const recordId = await delay('labour', '15:00', '16:00', {
    workAffected: 'Secret',
  });
  const marked = { table: 'delay', recordId, part: '' };
  await create(
    'internalMark',
    { ...marked, internal: true },
    internalMarkId(projectId, marked),
  );
  const eventId = await create('delayEvent', {
    title: 'Lintel',
    date: SIGNED,
    cause: 'design',
    workHeldUp: 'Frame',
    links,
  });
  const { companyId } = admin.member;
  const { ledger } = site.server.context;
  const report = async limit =>
    describeRange(
      { report: 'delays', first: SIGNED, last: OPEN, ...limit },
      await documentSourceOf(ledger.read(companyId), { companyId, projectId }),
    );

  const whole = await report({});
  expect(wordsOf(whole)).toMatch(
    /All causes\|6 h.*Instruction 1 from Engineer\|Hold the frame/,
  );
  expect(wordsOf(whole)).not.toMatch(/Secret|Labour|Not linked/);
  expect(pictureIds(whole)).toEqual([own]);
  const rain = wordsOf(await report({ cause: 'rain' }));
  expect(rain).toMatch(/Cause: Rain.*All causes\|3 h.*Delay\|3 h/);
  expect(rain).not.toMatch(/design|Hold the frame/i);
  expect(wordsOf(await report({ eventId }))).toMatch(
    /Delay event 1: Lintel.*All causes\|2 h.*Hold the frame/,
  );
  await expect(report({ eventId: own })).rejects.toThrow('That delay event');
});

test('no report holds an internal entry, signed or not, unless that is asked for', async () => {
  const admin = await site.server.newCompany();
  const { projectId, itpId } = await sampleJob(admin);
  const device = await site.deviceOf(admin);
  const at = time => `${SIGNED}T${time}:00+11:00`;
  const write = changed =>
    writeOnDay(device, { projectId, date: SIGNED, seq: 0 }, changed);
  const mark = (table, recordId, part = '') =>
    markInternal(device, projectId, { table, recordId, part }, true);
  const delay = (from, to, more) =>
    device.writer.create(delayType, {
      ...{ projectId, cause: 'rain', from: at(from), to: at(to) },
      ...more,
    });
  const photoId = await device.files.keep(
    projectId,
    'photo',
    dataUri(await photoBytes()),
  );
  await delay('07:00', '08:00');
  const hidden = { workAffected: 'Secret delay', photoIds: [photoId] };
  const delayId = await delay('09:00', '12:00', hidden);
  await write({
    crews: [
      { id: 'c', company: 'Tilers', people: 2, hours: 8, work: 'Secret crew' },
    ],
    work: [{ id: 'w', company: 'Secret firm', text: 'Secret work' }],
    plant: [{ id: 'p', name: 'Crane', workingHours: 5, note: 'Secret plant' }],
  });
  await signOffDay(
    device,
    await readSiteDay(device.records, projectId, 'Australia/Sydney', SIGNED),
    await signatureOf('Sample Signer'),
  );
  await write({ note: 'Secret note', internal: true });
  await mark('delay', delayId);
  for (const part of 'cwp') {
    await mark('diaryDay', diaryDayId(projectId, SIGNED), part);
  }
  await device.sync.syncNow();
  // An NCR's request for approval is an entry of its own, on the day that it is made.
  const ncrId = await admin.create('ncr', { itpId, description: 'Secret' });
  await admin.create('releaseRequest', {
    ...{ itpId, ncrId, party: 'Engineer', name: 'Secret Engineer' },
  });
  await mark('ncr', ncrId);
  await device.sync.syncNow();

  const { companyId } = admin.member;
  const { ledger } = site.server.context;
  const report = async (name, more) =>
    describeRange(
      { report: name, first: SIGNED, last: SIGNED, ...more },
      await documentSourceOf(ledger.read(companyId), { companyId, projectId }),
    );
  for (const name of ['diary', 'delays', 'labour']) {
    const plain = await report(name);
    expect(wordsOf(plain)).toContain('marked internal are left out');
    expect(wordsOf(plain)).not.toMatch(/Secret|Signed as|\|4 h/);
    expect(pictureIds(plain)).not.toContain(photoId);
    expect(wordsOf(await report(name, { withInternal: true }))).toMatch(
      /Internal entries are included.*Secret/,
    );
  }
  expect(wordsOf(await report('diary'))).toContain('Delay|1 h');
  expect(wordsOf(await report('labour'))).toMatch(
    /Labour\|16 h.*Plant working\|5 h/,
  );
  const first = siteDate(new Date().toISOString(), 'Australia/Sydney');
  const today = { first: addDays(first, -1), last: first };
  expect(wordsOf(await report('diary', today))).not.toMatch(/Secret|NCR/);
  expect(
    wordsOf(await report('diary', { ...today, withInternal: true })),
  ).toContain('Approval requested');
});
