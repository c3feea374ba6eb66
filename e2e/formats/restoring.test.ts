import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { newId } from '@site-records/domain';
import Sqlite from 'better-sqlite3';
import { nodePlatform } from '../../app/headless';
import { openDevice } from '../../app/src/infrastructure/di/device';
import { sha256OfFile } from '../../server/src/backup/manifest';
import { unsentOn } from '../simulation/promises';
import { restoreCodeIn } from '../support/backups';
import { scratchFolders, siteRecords } from '../support/cli';
import { serve } from '../support/serve';
import { KEEPER, sentTo } from './holdings';

const SAMPLE = join(__dirname, 'samples/v1');
const held = JSON.parse(readFileSync(join(SAMPLE, 'held.json')));
const newFolder = scratchFolders();

const copyOf = name => {
  const folder = newFolder();
  cpSync(join(SAMPLE, name), folder, { recursive: true });
  return folder;
};

/** The sample's server, as release 0.1.0's `backup` would have written it, restored by this release. */
async function restoredServer() {
  const [backup, DATA_DIR] = [copyOf('server'), newFolder()];
  const manifest = {
    format: 1,
    installationId: held.account.installationId,
    takenAt: new Date().toISOString(),
    database: 'records.sqlite',
    sha256: await sha256OfFile(join(backup, 'records.sqlite')),
  };
  writeFileSync(join(backup, 'backup.json'), JSON.stringify(manifest));
  const { printed } = await siteRecords(['restore', backup], { DATA_DIR });
  const server = await serve('serve', { DATA_DIR });
  const api = await server.api(KEEPER);
  await api.post('/restore/code', { code: restoreCodeIn(printed) });
  return { server, api };
}

/** The sample's device, with what release 0.1.0 stored part-way through resending: a held step, and an RFI with its number. */
function deviceMidRestore({ projectId, defectId, readyAt }) {
  const folder = copyOf('device');
  const name = readdirSync(folder).find(one => one.endsWith('.db'));
  const db = new Sqlite(join(folder, name));
  const queue = (state, op, table, recordId, payload) => {
    const id = newId();
    db.prepare(
      'insert into outbox (id, op, tableName, recordId, payload, baseSeq, at, state) values (?, ?, ?, ?, ?, 0, ?, ?)',
    ).run(
      id,
      op,
      table,
      recordId,
      JSON.stringify(payload),
      new Date().toISOString(),
      state,
    );
    return { id, table, recordId, fileIds: [] };
  };
  const history = [{ id: newId(), from: 'ready_for_check', status: 'closed' }];
  const step = queue('done', 'update', 'defect', defectId, { history });
  const rfi = { projectId, question: 'Which mesh?', requiredBy: '2027-02-01' };
  queue('pending', 'create', 'rfi', newId(), { ...rfi, number: 77 });
  db.prepare("insert into facts values ('heldSteps', ?)").run(
    JSON.stringify([{ ...step, after: readyAt }]),
  );
  db.close();
  return folder;
}

test("release 0.1.0's backup restores whole, and its device goes on resending where it was", async () => {
  const { server, api } = await restoredServer();
  try {
    expect(await sentTo(api)).toMatchObject(held.server);
    const [{ id: projectId }] = await api.all('project');
    const defectId = await api.create('defect', { projectId, title: 'Chip' });
    await api.update('defect', defectId, { status: 'in_progress' });
    const readyAt = new Date().toISOString();
    const folder = deviceMidRestore({ projectId, defectId, readyAt });
    const device = await openDevice(nodePlatform(folder), {
      ...held.account,
      token: api.token,
      serverUrl: server.url,
    });

    await device.sync.syncNow();
    expect(await unsentOn(device)).toMatchObject([{ recordId: defectId }]);
    expect(await api.all('rfi')).toContainEqual(
      expect.objectContaining({ question: 'Which mesh?', number: 77 }),
    );
    expect(await api.all('defect')).toContainEqual(
      expect.objectContaining({ title: 'Raised with no signal' }),
    );

    await api.push({
      op: 'update',
      table: 'defect',
      recordId: defectId,
      payload: { status: 'ready_for_check' },
      at: readyAt,
    });
    await device.sync.syncNow();
    expect(await unsentOn(device)).toEqual([]);
    await device.close();
    expect((await api.one('defect', defectId)).status).toBe('closed');
    expect(await api.all('conflict')).toHaveLength(
      Object.keys(held.server).filter(key => key.startsWith('conflict/'))
        .length,
    );
  } finally {
    await server.stop();
  }
});
