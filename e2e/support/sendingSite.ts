import { createHash } from 'node:crypto';
import { mailType, readToday } from '@site-records/domain';
import { readSiteDay } from '../../app/src/features/diary/application/readSiteDay';
import {
  signOffDay,
  writeOnDay,
} from '../../app/src/features/diary/application/writeDiary';
import { readDispatches } from '../../app/src/features/sending/application/dispatches';
import { markInternal } from '../../app/src/features/sending/application/internal';
import { checkSealedPdf } from '../../server/src/pdf/signature/checkSealedPdf';
import { mailServer } from '../../server/src/testing/mailServer';
import { watchSeals } from '../../server/src/testing/printedWords';
import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { testServer } from '../../server/src/testing/testServer';
import { dataUri, setDevices, signatureOf } from './devices';
import { eventually } from './eventually';

export const CLIENT = { name: 'Sample Client', email: 'client@example.com' };
export const ZONE = 'Australia/Sydney';
export const DATE = '2026-03-04';
export const at = (time, date = DATE) => `${date}T${time}:00+11:00`;
export const SENT = expect.stringMatching(/^Sent \d+ \w+ \d{4}, /);
export const PHONE = '0412 345 678';

export const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');

export const attachedPdfs = ({ raw }) =>
  [...raw.matchAll(/\r\n\r\n(JVBER[\w+/=\r\n]+)/g)].map(([, base64]) =>
    Buffer.from(base64, 'base64'),
  );

/** Gives a test file a job whose server mails through a real SMTP server, and its admin's device. */
export function setSendingSite() {
  const devices = setDevices();
  const sealedOf = watchSeals();
  const sync = () => site.device.sync.syncNow();
  const site = {
    sync,
    create: (type, payload) =>
      site.device.writer.create(type, {
        projectId: site.projectId,
        ...payload,
      }),
    async photo(colour) {
      const bytes = await photoBytes(colour);
      return site.device.files.keep(site.projectId, 'photo', dataUri(bytes));
    },
    mark: (table, recordId, internal = true) =>
      markInternal(
        site.device,
        site.projectId,
        { table, recordId, part: '' },
        internal,
      ),
    day: date => readSiteDay(site.device.records, site.projectId, ZONE, date),
    sign: async (date, to) =>
      signOffDay(
        site.device,
        await site.day(date),
        await signatureOf('Sample Admin'),
        to,
      ),
    /** A worker signs in, and gives a phone number. */
    async admitWorker(when) {
      const { admin, projectId } = site;
      const inductionId = await admin.create('induction', {
        projectId,
        contentText: 'Wear a hard hat.',
        questions: [{ text: 'Must you?', answerYes: true }],
      });
      await admin.create('siteAttendance', {
        projectId,
        inductionId,
        personName: 'Secret Worker',
        company: 'Sample Steel',
        phone: PHONE,
        inductedAt: when,
        signInAt: when,
        signatureImageId: crypto.randomUUID(),
      });
      await sync();
    },
    /** Syncs until nothing about this record is on its way, and gives what its screen says of each dispatch. */
    outcomes: aboutId =>
      eventually(async () => {
        await sync();
        const { rows } = await readDispatches(
          site.device.records,
          aboutId,
          ZONE,
        );
        expect(rows.map(row => row.tone)).not.toContain('hold');
        return rows.map(row => row.words);
      }, 60_000),
    write: (changed, date = DATE) =>
      writeOnDay(
        site.device,
        { projectId: site.projectId, date, seq: 0 },
        changed,
      ),
    /** What each PDF of someone's mail says. */
    received: (place = 0, { email } = CLIENT) =>
      Promise.all(attachedPdfs(site.smtp.mailsTo(email)[place]).map(site.read)),
    mails: () => site.device.records.list(mailType),
    /** What a sealed PDF says on its pages and holds in its `record.json`. */
    async read(pdf) {
      const { sealed, intact } = checkSealedPdf(pdf);
      expect(intact).toBe(true);
      const { words } = await sealedOf(site.admin, sealed.record.id);
      return { ...sealed, words, everything: words + JSON.stringify(sealed) };
    },
    today: (source, now = new Date().toISOString()) =>
      readToday(site.device.records, source, site.device.account, now),
  };
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const env = {};
    await devices.server.stop();
    const server = (devices.server = await testServer(env));
    const admin = await server.newCompany();
    const job = await sampleJob(admin);
    const device = await devices.deviceOf(admin);
    // Signing in is simpler without mail, so that comes with a restart.
    const smtp = await mailServer();
    Object.assign(env, smtp.settings(), { PUBLIC_URL: server.url });
    await server.restart();
    /** Loses the server, restores it from `backUp`'s backup, and has the device resend its work. */
    site.restore = async lose => {
      const { SMTP_URL } = env;
      delete env.SMTP_URL;
      await server.confirmTeams(await lose());
      site.admin = await server.signIn(admin.member.email);
      site.device = await devices.signInAgain(site.device);
      env.SMTP_URL = SMTP_URL;
      await server.restart();
      await eventually(() => site.admin.pull());
      await sync();
    };
    Object.assign(site, {
      server,
      admin,
      device,
      smtp,
      job,
      projectId: job.projectId,
    });
    await eventually(() => admin.pull());
    await sync();
  });
  afterEach(() => site.smtp.stop());
  return site;
}
