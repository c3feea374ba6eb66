import { randomUUID } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { defectType, fileType, itpStageResultType } from '@site-records/domain';
import Sqlite from 'better-sqlite3';
import { nodePlatform } from '../../app/headless';
import { openDevice } from '../../app/src/infrastructure/di/device';
import { testServer } from '../../server/src/testing/testServer';
import { scratchFolders } from '../support/cli';
import { KEEPER } from './holdings';

const SAMPLE = join(__dirname, 'samples/v1');
const { account } = JSON.parse(readFileSync(join(SAMPLE, 'held.json')));
const newFolder = scratchFolders();

function copyOf(part) {
  const copy = newFolder();
  cpSync(join(SAMPLE, part), copy, { recursive: true });
  return copy;
}

/** Adds a subcontractor with one defect to a format 1 database, as release 0.1.0 stored them. Their device also holds one that was taken away. */
function addSubcontractor(folder, email) {
  const db = new Sqlite(join(folder, 'records.sqlite'));
  const [memberId, kept, taken] = [randomUUID(), randomUUID(), randomUUID()];
  const { companyId } = account;
  const first = table =>
    JSON.parse(
      db
        .prepare('select data from records where tableName = ?')
        .pluck()
        .get(table),
    );
  const add = (table, record, parentKey, assigneeId) => {
    const seq = db
      .prepare('update companies set counter = counter + 1 returning counter')
      .pluck()
      .get();
    db.prepare(`insert into records values (?, ?, ?, ?, ?, ?, ?, ?, '{}')`).run(
      ...[companyId, table, record.id, seq, record.projectId ?? null],
      ...[parentKey, assigneeId, JSON.stringify(record)],
    );
  };
  const person = {
    id: memberId,
    email,
    role: 'subcontractor',
    status: 'invited',
  };
  add('member', { ...first('member'), ...person }, email, null);
  add(
    'defect',
    { ...first('defect'), id: kept, assigneeMemberId: memberId },
    null,
    memberId,
  );
  const marks = {
    [`defect/${kept}`]: [900, 'a'],
    [`defect/${taken}`]: [901, null],
  };
  db.prepare('insert into subcontractorViews values (?, ?, 1, 901, ?)').run(
    companyId,
    memberId,
    JSON.stringify({ projectIds: [], watched: [], marks }),
  );
  db.close();
  return { memberId, kept, taken };
}

test("format 1's members keep every project, and a subcontractor's cursor goes on working", async () => {
  const [DATA_DIR, email] = [copyOf('server'), 'tiler@example.com'];
  const { memberId, kept, taken } = addSubcontractor(DATA_DIR, email);
  const server = await testServer({ DATA_DIR });
  try {
    const admin = await server.signIn(KEEPER);
    const invited = (await admin.all('member')).find(
      one => one.role === 'member',
    );
    const member = await server.signIn(invited.email);
    expect(await member.all('defect')).toEqual(await admin.all('defect'));

    const tiler = await server.signIn(email);
    const { epoch } = server.context.installation;
    const { body } = await tiler.get(
      `/sync/pull?since=${epoch}.${memberId}.900`,
    );
    expect(body).toMatchObject({
      removeAll: false,
      removed: [{ table: 'defect', id: taken }],
    });
    const tables = body.records.map(record => record.table);
    expect(tables).toEqual(
      expect.arrayContaining(['project', 'drawing', 'file']),
    );
    expect(await tiler.all('defect')).toMatchObject([{ id: kept }]);
    expect((await tiler.pull(body.cursor)).records).toEqual([]);
  } finally {
    await server.stop();
  }
});

test("format 1's device finds its records by today's indexes", async () => {
  const device = await openDevice(nodePlatform(copyOf('device')), account);
  const { records } = device;
  const [stage] = await records.list(itpStageResultType);
  expect(
    await records.list(itpStageResultType, { by: { itpId: stage.itpId } }),
  ).toContainEqual(stage);
  const files = await records.list(fileType);
  expect(files).not.toEqual([]);
  expect(await records.list(fileType, { by: { uploaded: 'true' } })).toEqual(
    files,
  );
  const defects = await records.list(defectType);
  for (const { assigneeMemberId: assignee } of defects) {
    expect(await records.list(defectType, { by: { assignee } })).toEqual(
      defects.filter(defect => defect.assigneeMemberId === assignee),
    );
  }
  await device.close();
});
