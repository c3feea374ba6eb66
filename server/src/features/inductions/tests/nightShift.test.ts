import {
  addDays,
  diaryDayId,
  siteDate,
  siteInstant,
  spellingId,
} from '@site-records/domain';
import { sampleInduction, webVisitor } from '../../../testing/sampleInduction';
import { testServer } from '../../../testing/testServer';

const ZONE = 'Australia/Sydney';

let server, admin, site, worker;

/** Only the clock is faked. */
function setClock(daysOn, time) {
  const today = siteDate(
    new Date(jest.getRealSystemTime()).toISOString(),
    ZONE,
  );
  jest.setSystemTime(new Date(siteInstant(addDays(today, daysOn), time, ZONE)));
}

beforeEach(async () => {
  jest.useFakeTimers({
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
  // An S3 store refuses requests that are signed by a wrong clock.
  server = await testServer({
    S3_BUCKET: undefined,
    S3_ENDPOINT: undefined,
    S3_ACCESS_KEY_ID: undefined,
    S3_SECRET_ACCESS_KEY: undefined,
  });
  admin = await server.newCompany();
  site = await sampleInduction(admin);
  worker = webVisitor(server.url + site.path);
});
afterEach(async () => {
  await server.stop();
  jest.useRealTimers();
});

const ends = async () =>
  (await admin.all('siteAttendance'))
    .sort((a, b) => a.signInAt.localeCompare(b.signInAt))
    .map(visit => visit.signOutAt);

test('a night worker signs out after midnight, even if the induction has changed', async () => {
  setClock(1, '20:00');
  await worker.induct('Worker One');
  setClock(2, '05:00');
  expect((await worker.open()).page).toMatch(
    /Not signed out since 8:00 pm yesterday.*I am leaving now.*I am arriving/s,
  );
  await admin.update('induction', site.inductionId, { contentText: 'New.' });
  expect((await worker.open()).page).toContain('I am leaving now');
  expect((await worker.open({ do: 'signOut' })).page).toContain(
    'Signed out at 5:00 am',
  );
  expect(await ends()).toEqual([new Date().toISOString()]);
});

test.each([
  ['signs in', '15:00', () => worker.open({ do: 'signIn' })],
  [
    "taps yesterday's Sign out, then signs in",
    '07:00',
    async () => {
      await worker.open({ do: 'signOut' });
      await worker.open({ do: 'signIn' });
    },
  ],
  [
    'is inducted again',
    '15:00',
    async () => {
      await admin.update('induction', site.inductionId, {
        contentText: 'New.',
      });
      await worker.induct('Worker One');
    },
  ],
])(
  'someone who forgot, and next morning %s, gives that visit no end',
  async (_does, came, arrive) => {
    setClock(1, came);
    await worker.induct('Worker One');
    setClock(2, '06:30');
    await arrive();
    setClock(2, '08:00');
    await worker.open({ do: 'signOut' });
    expect(await ends()).toEqual([null, new Date().toISOString()]);
  },
);

test('the form offers the firms that staff have listed, as text', async () => {
  const date = siteDate(new Date().toISOString(), ZONE);
  await admin.create(
    'diaryDay',
    {
      projectId: site.projectId,
      date,
      crews: [{ id: 'a', company: 'Sampel Steel', people: 2 }],
      work: [{ id: 'b', company: '"><b>Paint', text: 'Primed' }],
    },
    diaryDayId(site.projectId, date),
  );
  const spelling = {
    projectId: site.projectId,
    list: 'firms',
    name: 'Sampel Steel',
    sameAs: 'Sample Steel',
  };
  await admin.create('spelling', spelling, spellingId(spelling));
  const { page } = await worker.open();
  expect(
    [...page.matchAll(/<option value="([^"]*)"/g)].map(([, name]) => name),
  ).toEqual([expect.stringMatching(/^&[^<>]*Paint$/), 'Sample Steel']);
});
