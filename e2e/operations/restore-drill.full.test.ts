import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  canonicalJson,
  conflictType,
  defectType,
  deliveryType,
  itpStageResultType,
  memberType,
  restorationType,
  rfiType,
  safetyWalkType,
  siteDate,
  stageResultId,
  starterWalk,
  unconfirmedRestore,
} from '@site-records/domain';
import Sqlite from 'better-sqlite3';
import { nodePlatform, signInHeadless } from '../../app/headless';
import { updateDefect } from '../../app/src/features/defects/application/defects';
import { readSiteDay } from '../../app/src/features/diary/application/readSiteDay';
import {
  signOffDay,
  writeOnDay,
} from '../../app/src/features/diary/application/writeDiary';
import {
  recordResults,
  signStage,
  startItp,
} from '../../app/src/features/itp/application/runItp';
import {
  signWalk,
  startWalk,
} from '../../app/src/features/walks/application/walks';
import { apiClient } from '../../server/src/testing/apiClient';
import { photoBytes, sampleJob } from '../../server/src/testing/sampleJob';
import { plainStages, sealOf } from '../../server/src/testing/sealing';
import { unsentOn } from '../simulation/promises';
import { setArchives } from '../support/archives';
import { backUpAgainstLoss } from '../support/backups';
import { scratchFolders, siteRecords } from '../support/cli';
import { dataUri, signatureOf } from '../support/devices';
import { eventually } from '../support/eventually';
import { serve } from '../support/serve';

const ZONE = 'Australia/Sydney';

let server, phones, admin, supervisor, job, loseServerAndRestore, restoreCode;

afterEach(async () => {
  await Promise.all(phones.map(phone => phone.device.close()));
  await server.stop();
});
const scratch = scratchFolders();
const disk = setArchives();

/** The app's real stack, which keeps its folder when it signs in again. */
async function phoneOf(email) {
  const platform = nodePlatform(scratch());
  const phone = {
    async signIn() {
      await phone.device?.close();
      phone.device = await signInHeadless(platform, {
        serverUrl: server.url,
        email,
        readCode: () => server.codeFor(email),
        company: { name: 'Sample Builders', displayName: 'Sample Admin' },
      });
      phone.api = apiClient(server.url, phone.device.account);
    },
    sync: () => phone.device.sync.syncNow(),
    keepPhoto: async colour =>
      phone.device.files.keep(
        job.projectId,
        'photo',
        dataUri(await photoBytes(colour)),
      ),
    /** Waits for a record's PDF, and opens it on this device. */
    async fetchPdf(recordId) {
      const issued = await sealOf(phone.api, recordId);
      await phone.sync();
      await phone.device.files.open(issued.seal.pdfId);
      return issued;
    },
  };
  await phone.signIn();
  phones.push(phone);
  return phone;
}

async function invited(email, role = 'member') {
  await admin.device.writer.create(memberType, { email, role });
  await admin.sync();
  return phoneOf(email);
}

beforeEach(async () => {
  [server, phones] = [await serve(), []];
  admin = await phoneOf('admin@example.com');
  job = await sampleJob(admin.api, plainStages(4));
  supervisor = await invited('supervisor@example.com');
});

const command = (...args) => siteRecords(args, { DATA_DIR: server.dataDir });

function query(sql, ...values) {
  const db = new Sqlite(join(server.dataDir, 'records.sqlite'));
  const rows = db.prepare(sql).all(...values);
  db.close();
  return rows;
}

async function backUp() {
  const restore = await backUpAgainstLoss(server, scratch());
  loseServerAndRestore = async () => (restoreCode = await restore());
}

async function enterCode() {
  await admin.signIn();
  await admin.api.post('/restore/code', { code: restoreCode });
  await admin.sync();
}

async function confirmTeam() {
  const { records, writer } = admin.device;
  await writer.update(restorationType, await unconfirmedRestore(records), {
    status: 'confirmed',
  });
  await admin.sync();
}

/** Fails the item, then passes it with a photo and signs, so that the steps differ from what is signed. */
async function inspect(phone, stageId, itpId = job.itpId) {
  const { device } = phone;
  const id = stageResultId(itpId, stageId);
  const inHand = async () => ({
    itp: { id: itpId, projectId: job.projectId },
    stageId,
    seen: await device.records.get(itpStageResultType, id),
  });
  const photoIds = [await phone.keepPhoto()];
  for (const step of [{ outcome: 'fail' }, { outcome: 'pass', photoIds }]) {
    await recordResults(device, await inHand(), [{ itemId: '1', ...step }]);
    await phone.sync();
  }
  await signStage(device, await inHand(), await signatureOf('Sample Signer'));
  await phone.sync();
  return id;
}

async function signWalkAndDay({ device, sync }) {
  const { projectId } = job;
  const signature = await signatureOf('Sample Signer');
  const walkId = await startWalk(device, projectId, {
    id: null,
    ...starterWalk(),
  });
  const walk = await device.records.get(safetyWalkType, walkId);
  const results = walk.items.map(({ id }) => ({ itemId: id, outcome: 'pass' }));
  await signWalk(device, walk, { results, seq: walk.seq }, signature);
  const today = siteDate(new Date().toISOString(), ZONE);
  const day = await readSiteDay(device.records, projectId, ZONE, today);
  const dayId = await signOffDay(device, day, signature);
  await sync();
  return [walkId, dayId];
}

/** The supervisor assigns a defect, a subcontractor fixes it and the admin closes it. Returns the subcontractor. */
async function closeOut(defectId) {
  const trade = await invited('trade@example.com', 'subcontractor');
  const act = async (phone, change) => {
    await phone.sync();
    await change(
      phone.device,
      await phone.device.records.get(defectType, defectId),
    );
    await phone.sync();
  };
  const assigneeMemberId = trade.device.account.memberId;
  await act(supervisor, ({ writer }, defect) =>
    writer.update(defectType, defect, { assigneeMemberId }),
  );
  for (const [phone, status] of [
    [trade, 'in_progress'],
    [trade, 'ready_for_check'],
    [admin, 'closed'],
  ]) {
    const step = { status, note: '', photoIds: [await phone.keepPhoto()] };
    await act(phone, (device, defect) => updateDefect(device, defect, step));
  }
  return trade;
}

const newDefect = () =>
  admin.api.create('defect', {
    projectId: job.projectId,
    title: 'Cracked tile',
  });

const raiseRfi = async (phone, question) => {
  const rfi = { projectId: job.projectId, question, requiredBy: '2027-02-01' };
  await phone.device.writer.create(rfiType, rfi);
  await phone.sync();
};

/** Every record on the server, as comparable lines. Invitations are mailed anew, and a PDF does not say how often an item had failed. */
const onServer = async fromPdfId =>
  (await admin.api.pull()).records
    .filter(({ table }) => table !== 'restoration' && table !== 'mail')
    // A record that its PDF brings back first has no history from before its signature.
    .map(({ table, data }) => ({
      table,
      data: data.id === fromPdfId ? { ...data, edits: null } : data,
    }))
    .map(({ table, data }) => `${table} ${canonicalJson(data)}`)
    .map(line => line.replaceAll(/"timesFailed":{.*?},/g, ''))
    .sort();

async function unsent() {
  const rows = [];
  for (const phone of phones) {
    await phone.sync();
    rows.push(...(await unsentOn(phone.device)));
  }
  return rows;
}

test('a restored server ends with every record, photo and PDF, exactly as they were', async () => {
  const { projectId, templateId } = job;
  await sealOf(admin.api, await inspect(supervisor, 'a'));
  const defectId = await newDefect();
  await backUp();

  const trade = await closeOut(defectId);
  // Work by someone whom the backup does not know, on an ITP from another device.
  const newcomer = await invited('newcomer@example.com');
  const itpId = await startItp(supervisor.device, {
    projectId,
    templateId,
    location: 'Lot 5',
  });
  await supervisor.sync();
  await newcomer.sync();
  await newcomer.fetchPdf(await inspect(newcomer, 'a', itpId));
  const stageId = await inspect(supervisor, 'b');
  await Promise.all([admin.fetchPdf(stageId), supervisor.fetchPdf(stageId)]);
  await supervisor.device.writer.create(deliveryType, {
    projectId,
    supplier: 'Sample Concrete',
    docketPhotoId: await supervisor.keepPhoto('red'),
    receivedAt: new Date().toISOString(),
  });
  await raiseRfi(supervisor, 'Which mesh?');
  await raiseRfi(admin, 'Which sealant?');
  for (const id of await signWalkAndDay(supervisor)) {
    await supervisor.fetchPdf(id);
  }
  const before = await onServer(stageId);
  const files = await admin.api.all('file');
  const bytesOf = async () =>
    Buffer.concat(
      await Promise.all(files.map(({ id }) => admin.api.download(id))),
    );
  const bytes = await bytesOf();

  await loseServerAndRestore();
  await supervisor.sync();
  expect(supervisor.device.sync.contact).toBe('signedOut');
  await supervisor.signIn();
  expect(supervisor.device.sync.problem).toMatch(/an admin has confirmed/);
  await enterCode();
  await confirmTeam();
  // The admin's copy of the PDF is enough, before its signer is back.
  await eventually(async () =>
    expect(await admin.api.one('itpStageResult', stageId)).toMatchObject({
      locked: true,
    }),
  );
  await newcomer.signIn();
  await trade.signIn();
  await eventually(async () => {
    expect(await unsent()).toEqual([]);
    expect(await onServer(stageId)).toEqual(before);
  }, 60_000);
  expect((await bytesOf()).equals(bytes)).toBe(true);
});

test('a PDF that no device returns is reissued, and verify reports a restore, not a gap', async () => {
  await sealOf(admin.api, await inspect(admin, 'a'));
  await backUp();
  const unheld = await sealOf(admin.api, await inspect(admin, 'b'));
  const heldElsewhere = await supervisor.fetchPdf(await inspect(admin, 'c'));
  const held = await admin.fetchPdf(await inspect(admin, 'd'));
  const stageOf = ({ seal }) => admin.api.one('itpStageResult', seal.recordId);
  const { receivedAt } = await stageOf(unheld);

  await loseServerAndRestore();
  await enterCode();
  expect((await sealOf(admin.api, held.seal.recordId)).pdf).toEqual(held.pdf);
  await sealOf(admin.api, heldElsewhere.seal.recordId);
  const reissue = await sealOf(admin.api, unheld.seal.recordId);
  expect(reissue.seal.reissued).toBe(true);
  expect(reissue.seal.epoch).not.toBe(unheld.seal.epoch);
  expect((await stageOf(unheld)).firstReceivedAt).toBe(receivedAt);
  const path = join(scratch(), 'reissue.pdf');
  writeFileSync(path, reissue.pdf);
  expect(await command('verify', path)).toEqual({
    code: 0,
    printed: expect.stringMatching(/Reissue: .*The server was restored on/s),
  });

  const archive = await disk.exportFrom(admin.device);
  expect(await command('verify', archive.path)).toEqual({
    code: 0,
    printed: expect.stringMatching(
      /The server was restored on.*seal 2 .* was lost in that restore/s,
    ),
  });

  // The original takes its place again whenever it turns up, and its QR code works.
  await confirmTeam();
  await supervisor.signIn();
  await eventually(async () =>
    expect((await stageOf(heldElsewhere)).pdfId).toBe(heldElsewhere.seal.pdfId),
  );
  const page = await fetch(
    `${server.url}/public/seals/${heldElsewhere.seal.id}`,
  );
  expect(await page.text()).toContain('This server issued this seal');
  expect(await unsent()).toEqual([]);
});

test('work done meanwhile meets the resent work, and nothing is overwritten', async () => {
  const day = { projectId: job.projectId, date: '2027-01-05', seq: 0 };
  const defectId = await newDefect();
  await backUp();
  await closeOut(defectId);
  await writeOnDay(supervisor.device, day, { weather: 'Showers' });
  await raiseRfi(supervisor, 'Which mesh?');

  await loseServerAndRestore();
  const signedOffline = await inspect(supervisor, 'a');
  await enterCode();
  await writeOnDay(admin.device, day, { weather: 'Fine' });
  await raiseRfi(admin, 'Which sealant?');
  await confirmTeam();
  await supervisor.signIn();
  await raiseRfi(supervisor, 'Which tile?');

  const rfis = await admin.api.all('rfi');
  expect(
    rfis.map(rfi => [rfi.question, rfi.number, rfi.duplicateNumber]).sort(),
  ).toEqual([
    ['Which mesh?', 1, true],
    ['Which sealant?', 1, true],
    ['Which tile?', 2, false],
  ]);
  expect(await admin.api.all('conflict')).toMatchObject([
    { standing: 'Fine', other: 'Showers' },
  ]);
  expect((await sealOf(admin.api, signedOffline)).seal.reissued).toBe(false);

  // The subcontractor never comes back, so after a week the closing photo goes without their steps.
  const steps = async () => (await admin.api.one('defect', defectId)).history;
  expect(await steps()).toHaveLength(0);
  await server.halt();
  query(
    "update records set data = json_set(data, '$.confirmedAt', ?) where tableName = 'restoration' returning id",
    new Date(Date.now() - 8 * 86_400_000).toISOString(),
  );
  await server.resume();
  await admin.sync();
  expect(await steps()).toHaveLength(1);

  // The same backup again: the team must be confirmed afresh, and the conflict is made the other way round.
  const conflict = (await admin.device.records.list(conflictType)).find(
    one => one.path === 'weather',
  );
  await admin.device.writer.update(conflictType, conflict, {
    status: 'settled',
  });
  await admin.sync();
  await loseServerAndRestore();
  const office = await server.api('admin@example.com');
  await office.post('/restore/code', { code: restoreCode });
  const [{ id }] = await office.all('restoration');
  await office.update('restoration', id, { status: 'confirmed' });
  await supervisor.signIn();
  await admin.signIn();
  await supervisor.sync();
  expect(await admin.api.all('rfi')).toHaveLength(3);
  expect(
    await supervisor.device.records.list(conflictType, { statuses: ['open'] }),
  ).toHaveLength(1);
  expect(await unsent()).toMatchObject([
    { recordId: defectId, lastError: expect.stringContaining('trade@') },
  ]);
});

test('a returned PDF counts only if it is intact and our key sealed it', async () => {
  await backUp();
  const ours = await sealOf(admin.api, await inspect(supervisor, 'a'));
  const forgotten = await sealOf(admin.api, await inspect(supervisor, 'b'));
  await loseServerAndRestore();
  await enterCode();
  const offer = async ({ pdfId }, bytes) => {
    await admin.api.announce(
      job.projectId,
      'pdf',
      bytes,
      pdfId,
      '/files/resent',
    );
    expect(query('select * from sealJobs')).toHaveLength(1);
    const reply = await admin.api.upload(job.projectId, 'pdf', bytes, pdfId);
    expect(reply.status).toBe(200);
    await eventually(() => expect(query('select * from sealJobs')).toEqual([]));
  };
  await offer(ours.seal, Buffer.concat([ours.pdf, Buffer.from('\n')]));
  query('delete from sealCertificates returning *');
  await offer(forgotten.seal, forgotten.pdf);
  expect(await admin.api.all('seal')).toEqual([]);
  expect(await admin.api.all('itpStageResult')).toEqual([]);
});
