import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { memberType } from '@site-records/domain';
import { admitByCode } from '../access/admission';
import { backUp } from '../backup/backUp';
import { restore } from '../backup/restore';
import { readSettings } from '../settings';
import { startServer } from '../startServer';
import { apiClient } from './apiClient';
import { restoringEachCompany } from './restoredCompany';
import { sharedStorage } from './sharedStorage';

export const DIST = join(__dirname, '../../../dist');

/** The real server on a free loopback port and a temp folder. Sign-in codes land in `codes`, unless they are mailed and `env.keepCodes` is not set. */
export async function testServer(env = {}, extend) {
  const dataDir = mkdtempSync(join(tmpdir(), 'site-records-test-'));
  const [codes, backups] = [new Map(), []];
  const newStorage = async () =>
    globalThis.ON_SHARED_STORAGE ? sharedStorage() : {};
  let storage = await newStorage();
  const settingsFor = port =>
    readSettings({ PORT: port, DATA_DIR: dataDir, ...storage, ...env });
  const start = port => {
    const settings = settingsFor(port);
    const admission = admitByCode(settings);
    if (!settings.smtpUrl || env.keepCodes) {
      admission.deliverCode = async (email, code) =>
        void codes.set(email, code);
    }
    return startServer({ settings, assetsDir: DIST, admission, extend });
  };
  let running = await start('0');
  const { url } = running;

  async function signIn(email) {
    const anonymous = apiClient(url);
    await anonymous.post('/auth/code', { email });
    const code = codes.get(email);
    return apiClient(
      url,
      (await anonymous.post('/auth/verify', { email, code })).body,
    );
  }

  /** Gives a function that loses the server, restores that backup and returns the restore codes. */
  async function backUpAgainstLoss() {
    const folder = mkdtempSync(`${dataDir}-backup-`);
    backups.push(folder);
    await backUp(settingsFor('0'), folder);
    return async () => {
      await running.stop();
      rmSync(dataDir, { recursive: true });
      storage = await newStorage();
      const restored = await restore(settingsFor('0'), folder);
      running = await start(new URL(url).port);
      return restored.codes;
    };
  }

  /** Does for each restored company what its admin would. */
  async function confirmTeams(restored) {
    for (const { companyId, code } of restored) {
      const team = await running.context.ledger
        .read(companyId)
        .list(memberType);
      const admin = await signIn(team.find(one => one.role === 'admin').email);
      await admin.post('/restore/code', { code });
      const { id } = (await admin.all('restoration')).find(
        one => one.status === 'waiting',
      );
      await admin.update('restoration', id, { status: 'confirmed' });
    }
  }

  const server = {
    url,
    dataDir,
    codes,
    codeFor: email => codes.get(email),
    backUp: backUpAgainstLoss,
    confirmTeams,
    signIn,
    get context() {
      return running.context;
    },
    /** A new company, with its admin signed in. */
    async newCompany(email = `admin-${crypto.randomUUID()}@example.com`) {
      const reply = await (
        await signIn(email)
      ).post('/companies', {
        name: 'Sample Builders',
        displayName: 'Sample Admin',
      });
      if (globalThis.ON_RESTORED_SERVER) {
        await restoreCompany(reply.body.member);
      }
      return apiClient(url, reply.body);
    },
    /** Invites someone to `admin`'s company and signs them in. */
    async newMember(admin, role, more = {}) {
      const email = `${role}-${crypto.randomUUID()}@example.com`;
      await admin.create('member', {
        email,
        role,
        displayName: `Sample ${role}`,
        ...more,
      });
      return signIn(email);
    },
    async restart() {
      await running.stop();
      running = await start(new URL(url).port);
    },
    async stop() {
      await running.stop();
      [dataDir, ...backups].forEach(one => rmSync(one, { recursive: true }));
    },
  };
  const restoreCompany = restoringEachCompany(server);
  return server;
}
