import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { newId } from '@site-records/domain';
import { nodePlatform } from '../../headless/nodePlatform';
import { openDevice } from '../infrastructure/di/device';
import { saveServerRows } from '../infrastructure/records/saveRows';

const cleanUps = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0)) {
    await cleanUp();
  }
});

/** A signed-in admin's device on real SQLite, with no signal. `replaced` swaps parts of its platform. */
export async function offlineDevice(replaced = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'site-records-device-'));
  const platform = nodePlatform(folder, {
    fetch: () => Promise.reject(new Error('No signal')),
    ...replaced,
  });
  const [memberId, companyId, email] = [newId(), newId(), 'admin@example.com'];
  const account = {
    memberId,
    companyId,
    email,
    role: 'admin',
    installationId: newId(),
    serverUrl: '',
    token: '',
  };
  await platform.secrets.write('account', JSON.stringify(account));
  const device = await openDevice(platform, account);
  const member = {
    id: memberId,
    companyId,
    email,
    displayName: 'Sample Admin',
    role: 'admin',
    status: 'active',
    userId: newId(),
    projectIds: [],
  };
  await device.db.write(tx =>
    saveServerRows(tx, [
      { table: 'member', id: memberId, seq: 1, data: member },
    ]),
  );
  cleanUps.push(async () => {
    await device.close();
    rmSync(folder, { recursive: true });
  });
  return device;
}
