import {
  addDays,
  newId,
  projectType,
  readDayOnSite,
  siteAttendanceType,
} from '@site-records/domain';
import Papa from 'papaparse';
import { mergeSpelling } from '../../app/src/features/diary/application/mergeSpellings';
import { readSiteDay } from '../../app/src/features/diary/application/readSiteDay';
import {
  signOffDay,
  writeOnDay,
} from '../../app/src/features/diary/application/writeDiary';
import { readSite } from '../../app/src/features/inductions/application/readInductions';
import {
  inductWorker,
  moveWorker,
  stateSignOut,
} from '../../app/src/features/inductions/application/workGate';
import { describeRange } from '../../server/src/features/diary/describeRange';
import { documentSourceOf } from '../../server/src/sealing/documentSource';
import { wordsOf } from '../../server/src/testing/printedWords';
import { sampleInduction } from '../../server/src/testing/sampleInduction';
import { setDevices, signatureOf } from '../support/devices';

const site = setDevices();

const ZONE = 'Australia/Sydney';

/** Sydney's clocks went back from 3 am to 2 am on 5 April 2026. */
const at = (day, time) => {
  const date = addDays('2026-04-01', day - 1);
  const offset = `${date} ${time}` < '2026-04-05 02' ? '+11:00' : '+10:00';
  return new Date(`${date}T${time}:00${offset}`).toISOString();
};

const dateOf = day => addDays('2026-04-01', day - 1);

/** April 2026's 22 weekdays. */
const WEEKDAYS = [
  1, 2, 3, 6, 7, 8, 9, 10, 13, 14, 15, 16, 17, 20, 21, 22, 23, 24, 27, 28, 29,
  30,
];
const FRIDAYS = [3, 10, 17, 24];

const FORMULA = '=Café "Paint", & Sons';

const WORKERS = {
  concreter1: 'Sample Concrete',
  concreter2: 'sample  concrete',
  fixer: 'Sample Steel',
  misspelt: 'Sampel Steel',
  plumber: 'Sample Plumbing',
  night: 'Sample Civil',
};

// Worked out from the story below: [person-days, hours, visits with no end].
const EXPECTED = {
  // Two people, 7:00 to 3:30, on 22 days: 44 × 8.5.
  'Sample Concrete': [44, 374, 0],
  // 22 × 8, and under the other spelling 22 × 5 h 20 min.
  'Sample Steel': [44, 176 + 352 / 3, 0],
  // 18 × 7 by their own taps. Of four Fridays, the 3rd is stated as 4 h, the 10th as 5 h and then 6 h, and two never are.
  'Sample Plumbing': [22, 126 + 4 + 6, 2],
  // 8 pm to 5 am on the 3rd (9 h), on the 4th (10 h, as the clocks go back), and on the 30th, of which April has 4 h.
  'Sample Civil': [4, 9 + 10 + 4, 0],
  // A crew of 5 for 7.5 h on 22 days.
  'Sample Framing': [110, 825, 0],
  // A crew of 2 for 6 h on the 15th, and of 3 with no hours on the 16th.
  [FORMULA]: [5, 12, 0],
};

test("a month's labour report equals the totals that were worked out separately", async () => {
  const admin = await site.server.newCompany();
  const { projectId } = await sampleInduction(admin);
  let now = at(1, '06:00');
  let hasSignal = true;
  const phone = async member => {
    const device = await site.deviceOf(member, {
      now: () => new Date(now),
      fetch: (url, init) =>
        hasSignal ? fetch(url, init) : Promise.reject(new Error('No signal')),
    });
    await device.sync.syncNow();
    return device;
  };
  const ann = await phone(admin);
  const bob = await phone(await site.server.newMember(admin, 'member'));
  const project = await ann.records.get(projectType, projectId);
  const { induction } = await readSite(ann.records, projectId);
  const { png } = await signatureOf('');
  async function meet() {
    hasSignal = true;
    for (const device of [ann, bob, ann]) {
      await device.sync.syncNow();
    }
    hasSignal = false;
  }

  const passes = {};
  now = at(-5, '07:00');
  for (const [personName, company] of Object.entries(WORKERS)) {
    const form = {
      personName,
      company,
      phone: '',
      answer1: 'yes',
      answer2: 'no',
      signature: png,
    };
    passes[personName] = await inductWorker(ann, project, induction, form);
  }
  await meet();

  const story = [];
  const on = (day, time, step) => story.push([at(day, time), step]);
  const shift = (device, who, day, from, to, lastDay = day) => {
    on(day, from, () => moveWorker(device, project, passes[who], 'in'));
    if (to) {
      on(lastDay, to, () => moveWorker(device, project, passes[who], 'out'));
    }
  };
  const write = (device, day, rows) =>
    on(day, '16:00', () =>
      writeOnDay(device, { projectId, date: dateOf(day), seq: 0 }, rows),
    );
  const states = (device, day, time) => async () => {
    const { people } = await readDayOnSite(
      device.records,
      project,
      dateOf(day),
      now,
    );
    const open = people.filter(one => one.personName === 'plumber');
    await stateSignOut(device, open, at(day, time));
  };
  const row = (company, more) => [{ id: newId(), company, ...more }];

  for (const day of WEEKDAYS) {
    shift(ann, 'concreter1', day, '07:00', '15:30');
    shift(bob, 'concreter2', day, '07:00', '15:30');
    shift(ann, 'fixer', day, '06:30', '14:30');
    shift(bob, 'misspelt', day, '09:00', '14:20');
    shift(ann, 'plumber', day, '08:00', !FRIDAYS.includes(day) && '15:00');
    write(ann, day, {
      crews: row('Sample Framing', { people: 5, hours: 7.5 }),
      work: row('Sample Concrete', { text: 'Poured; "cured"\nand swept' }),
    });
    write(bob, day, {
      work: row('Sample Concrete', { text: 'Stripped forms' }),
      plant: row('Sample Civil', {
        name: 'Excavator',
        workingHours: 5.5,
        standbyHours: 2,
      }),
    });
  }
  // Neither knows that the other has scanned this pass.
  shift(bob, 'concreter1', 8, '07:05');
  [3, 4, 30].forEach(day =>
    shift(bob, 'night', day, '20:00', '05:00', day + 1),
  );
  write(bob, 15, { crews: row(FORMULA, { people: 2, hours: 6 }) });
  write(ann, 16, { crews: row(FORMULA, { people: 3 }) });
  [4, 11, 18, 25].forEach(day => on(day, '12:00', meet));
  on(6, '06:00', states(ann, 3, '12:00'));
  on(13, '06:00', states(ann, 10, '13:00'));
  on(13, '06:10', states(bob, 10, '14:00'));
  on(12, '09:00', async () =>
    signOffDay(
      ann,
      await readSiteDay(ann.records, projectId, ZONE, dateOf(9)),
      await signatureOf('Ann'),
    ),
  );
  on(20, '12:00', () =>
    mergeSpelling(
      bob,
      { projectId, list: 'firms', name: 'Sampel Steel' },
      'Sample Steel',
    ),
  );
  for (const [time, step] of story.sort(([a], [b]) => a.localeCompare(b))) {
    now = time;
    await step();
  }
  await meet();

  const range = { report: 'labour', first: '2026-04-01', last: '2026-04-30' };
  const report = async format => {
    const {
      body: { downloadUrl, fileName },
    } = await admin.post(`/projects/${projectId}/diary-report`, {
      ...range,
      format,
    });
    return {
      fileName,
      bytes: Buffer.from(await (await fetch(downloadUrl)).arrayBuffer()),
    };
  };
  const csv = await report('csv');
  const text = csv.bytes.toString();
  expect(csv.fileName).toMatch(/^Labour and plant report 1 Apr 2026.*\.csv$/);
  expect(text.startsWith('\uFEFFDate,Kind,Firm,')).toBe(true);
  const { data, errors } = Papa.parse(text, {
    header: true,
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  expect(
    data.flatMap(Object.values).filter(cell => /^[=+@-]/.test(cell)),
  ).toEqual([]);
  const sum = (rows, ...names) =>
    rows
      .flatMap(one => names.map(name => Number(one[name])))
      .reduce((a, b) => a + b);
  const labour = data.filter(one => one.Kind === 'Labour');
  const nameOf = one => one.Firm.replace(/^'/, '');
  expect([...new Set(labour.map(nameOf))].sort()).toEqual(
    Object.keys(EXPECTED).sort(),
  );
  for (const [firm, [people, hours, noEnd]] of Object.entries(EXPECTED)) {
    const own = labour.filter(one => nameOf(one) === firm);
    expect([
      firm,
      sum(own, 'People signed in', 'People in crews'),
      sum(own, 'Labour hours'),
      sum(own, 'Visits with no end'),
    ]).toEqual([firm, people, expect.closeTo(hours, 2), noEnd]);
  }
  expect(
    labour
      .filter(one => one.Firm === 'Sample Civil')
      .map(one => [one.Date, one['Labour hours']]),
  ).toEqual([
    ['2026-04-03', '4'],
    ['2026-04-04', '9'],
    ['2026-04-05', '6'],
    ['2026-04-30', '4'],
  ]);
  expect([sum(data, 'Working hours'), sum(data, 'Standby hours')]).toEqual([
    121, 44,
  ]);
  expect(labour[0]['Work done or note']).toBe(
    'Poured; "cured"\nand swept\nStripped forms',
  );

  expect(String((await report()).bytes)).toMatch(/^%PDF-/);
  const { companyId } = admin.member;
  const source = await documentSourceOf(
    site.server.context.ledger.read(companyId),
    { companyId, projectId },
  );
  const printed = wordsOf(await describeRange(range, source));
  expect(printed).toMatch(
    /All firms\s+24\s+229\s+826\.33\s+837\s+1,663\.33\s+2\b/,
  );
  expect(printed).toMatch(/2 visits with no end/);
  expect(printed).toMatch(/Excavator\s+Sample Civil\s+22\s+121\s+44\b/);

  expect(await admin.all('conflict')).toEqual([]);
  for (const { records } of [ann, bob]) {
    const signed = await readSiteDay(records, projectId, ZONE, dateOf(9));
    expect(signed).toMatchObject({ signoffs: [{}], addenda: [] });
  }
  const stated = { report: 'diary', first: dateOf(3), last: dateOf(3) };
  expect(wordsOf(await describeRange(stated, source))).toMatch(
    /12:00 pm\nSigned out by staff: plumber\nStated by .* · Entered 6 Apr 2026, 6:00 am/,
  );
  const twice = (await bob.records.list(siteAttendanceType)).filter(
    one => one.statedSignOuts.length === 2,
  );
  expect(twice).toMatchObject([
    {
      leftAt: at(10, '14:00'),
      statedSignOuts: [
        {
          leftAt: at(10, '13:00'),
          at: at(13, '06:00'),
          by: ann.account.memberId,
        },
        {
          leftAt: at(10, '14:00'),
          at: at(13, '06:10'),
          by: bob.account.memberId,
        },
      ],
    },
  ]);
});
