import {
  actorOnDevice,
  answersToActOn,
  awaitedAnswers,
  conditionsToClose,
  outstandingText,
  readToday,
  releaseConditionType,
  releaseRequestType,
  stageResultId,
} from '@site-records/domain';
import { readStanding } from '../../app/src/features/itp/application/readItps';
import { giveNotice } from '../../app/src/features/itp/application/requests';
import { mailServer } from '../../server/src/testing/mailServer';
import { watchSeals } from '../../server/src/testing/printedWords';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { testServer } from '../../server/src/testing/testServer';
import { setDevices } from './devices';
import { eventually } from './eventually';
import { workOn } from './inspector';
import { linkIn, openLink } from './linkHolder';

export const ENGINEER = 'engineer@example.com';

export const inHours = hours =>
  new Date(Date.now() + hours * 60 * 60_000).toISOString();

export const RELEASE_STAGES = [
  {
    id: 'pre-pour',
    title: 'Pre-pour',
    holdPoint: true,
    countersigners: ['Engineer'],
    items: [
      {
        id: 'cover',
        text: 'Cover to top steel',
        measurement: { unit: 'mm', min: 30, max: 40 },
      },
      { id: 'sleeves', text: 'Penetrations sleeved' },
    ],
  },
  {
    id: 'pour',
    title: 'Pour',
    witnessPoint: true,
    items: [{ id: 'dockets', text: 'Dockets match the mix' }],
  },
];

/** Gives a test file a lot with a hold point, a device, and a server that mails through a real SMTP server. */
export function setReleaseSite() {
  const sealedOf = watchSeals();
  const devices = setDevices(async () => {
    site.smtp = await mailServer();
    const env = { ...site.smtp.settings(), OPEN_SIGNUP: '1', keepCodes: true };
    const server = await testServer(env);
    server.context.settings.publicUrl = env.PUBLIC_URL = server.url;
    return server;
  });
  const site = {
    devices,
    sync: () => site.device.sync.syncNow(),
    work: (itpId = site.itpId) => workOn(site.device, itpId, 'pre-pour'),
    finish: (itpId = site.itpId) =>
      site
        .work(itpId)
        .record(
          { itemId: 'cover', outcome: 'pass', reading: 34 },
          { itemId: 'sleeves', outcome: 'pass' },
        ),
    /** Gives notice on the device, and does not sync. */
    ask: ({ itpIds = [site.itpId], stageId = 'pre-pour', ...more } = {}) =>
      giveNotice(
        site.device,
        itpIds.map(itpId => ({ itpId, stageId })),
        {
          party: 'Engineer',
          name: 'Sample Engineer',
          email: ENGINEER,
          inspectAt: inHours(25.5),
          ...more,
        },
      ),
    /** Syncs, and waits for the engineer's nth mail. */
    async mail(nth = 1, to = ENGINEER) {
      await site.sync();
      return eventually(() => {
        expect(site.smtp.mailsTo(to)).toHaveLength(nth);
        return site.smtp.mailsTo(to).at(-1);
      });
    },
    /** Finishes the stage and asks for its release. Gives the mailed link. */
    async linkToFinished() {
      await site.finish();
      await site.ask();
      const link = linkIn(await site.mail());
      await eventually(async () => {
        await site.sync();
        expect((await site.requests())[0].mailedAt).not.toBeNull();
      });
      return link;
    },
    answer: async (link, ...given) => (await openLink(link)).answer(...given),
    requests: () => site.device.records.list(releaseRequestType),
    conditions: () => site.device.records.list(releaseConditionType),
    outstanding: async () =>
      outstandingText(
        (await readStanding(site.device.records, site.itpId)).outstanding,
      ),
    sealed: (stageId = 'pre-pour') =>
      sealedOf(site.admin, stageResultId(site.itpId, stageId)),
    async today(now = new Date().toISOString()) {
      const actor = actorOnDevice(site.admin.member);
      const lines = [];
      for (const source of [
        answersToActOn,
        conditionsToClose,
        awaitedAnswers,
      ]) {
        lines.push(
          ...(await readToday(site.device.records, source, actor, now)),
        );
      }
      return lines;
    },
    /** Loses the server, restores `lose`'s backup, and confirms the team. The device has yet to sync. */
    async restore(lose) {
      const codes = await lose();
      await eventually(() => fetch(`${site.server.url}/health`));
      await site.server.confirmTeams(codes);
      site.admin = await site.server.signIn(site.admin.member.email);
      site.device = await devices.signInAgain(site.device);
    },
  };
  beforeEach(async () => {
    const { server } = devices;
    const admin = await server.newCompany();
    const job = await sampleJob(admin, RELEASE_STAGES);
    Object.assign(site, job, { server, admin });
    site.device = await devices.deviceOf(admin);
    await site.sync();
  });
  afterEach(() => site.smtp.stop());
  return site;
}
