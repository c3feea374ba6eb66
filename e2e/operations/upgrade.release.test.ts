import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addDays, DEMO, siteDate } from '@site-records/domain';
import { sharedStorage } from '../../server/src/testing/sharedStorage';
import { sentTo } from '../formats/holdings';
import { restoreCodeIn } from '../support/backups';
import { scratchFolders, siteRecords } from '../support/cli';
import { eventually } from '../support/eventually';
import { settled, showScreen } from '../support/everyScreen';
import { firstRelease } from '../support/firstRelease';
import { signOpenStage } from '../support/itpSteps';
import { openPhone, samplePhoto } from '../support/phone';
import { serve } from '../support/serve';

const newFolder = scratchFolders();

let old;
beforeAll(async () => (old = await firstRelease()), 1_800_000);

const SIGNED = ['itpStageResult', 'diarySignoff', 'safetyWalk'];

const allSealed = api =>
  eventually(async () => {
    const { records } = await api.pull();
    const waiting = records.filter(
      ({ table, data }) => SIGNED.includes(table) && data.locked && !data.pdfId,
    );
    expect(waiting).toEqual([]);
  }, 120_000);

async function exportedBy(phone) {
  await showScreen(phone, '/export');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Export archive');
  const path = join(newFolder(), 'archive.zip');
  await (await download).saveAs(path);
  return path;
}

/** A defect with a photo, a signed stage and a signed day. */
async function workOffline(phone, { projectId, itpId, date }) {
  await showScreen(phone, `/projects/${projectId}/new-defect`);
  await phone.pickFiles('Take photo', samplePhoto());
  await phone.role('button', 'Photo 1, not uploaded').waitFor();
  await phone.fill('Title', 'Raised before the upgrade');
  await phone.tap('Save defect');
  await phone.role('heading', 'Raised before the upgrade').waitFor();

  await showScreen(phone, `/itps/${itpId}`);
  await phone.tap('Pass the rest');
  await signOpenStage(phone);

  await showScreen(phone, `/projects/${projectId}/diary?date=${date}`);
  await phone.tap('Sign off day');
  await phone.drawSignature();
  await phone.tap('Sign and lock');
  await phone.sees(/^Signed off by /);
}

async function addendaOn(phone, projectId, dates) {
  const counts = {};
  for (const date of dates) {
    await showScreen(phone, `/projects/${projectId}/diary?date=${date}`);
    await phone.sees(/^Signed off by /);
    await settled(phone.page);
    counts[date] = await phone.testId('addendum').count();
  }
  return counts;
}

test.each([
  ['SQLite and a folder', () => ({})],
  ['PostgreSQL and S3', sharedStorage],
])(
  'on %s, a server and a browser with unsent work go from 0.1.0 to this version, and its backup restores',
  async (_name, storage) => {
    const env = { ...(await storage()), DATA_DIR: newFolder() };
    await old.seed({ ...env, PATH: process.env.PATH });
    const server = await serve('serve', env, old.cli);
    const phone = await openPhone(server);
    let restored;
    try {
      const api = await server.api(DEMO.admin);
      await allSealed(api);
      const [{ id: projectId, timeZone }] = await api.all('project');
      const today = siteDate(new Date().toISOString(), timeZone);
      const itps = await api.all('itp');
      const itpId = itps.find(one => one.location === 'Lot 2').id;
      await phone.signIn(DEMO.supervisor);
      await phone.tap(/Harbour Townhouses/);
      await phone.sees('Synced');
      await phone.page.evaluate('navigator.serviceWorker.ready.then(() => {})');
      const archives = [await exportedBy(phone)];
      const backup = newFolder();
      await old.command(['backup', backup], env);
      const before = await sentTo(api);
      const sealsBefore = await api.all('seal');

      await phone.setOffline(true);
      const date = addDays(today, -1);
      await workOffline(phone, { projectId, itpId, date });
      const signoffs = await api.all('diarySignoff');
      const dates = [date, ...signoffs.map(one => one.date)];
      const addenda = await addendaOn(phone, projectId, dates);
      expect(addenda[date]).toBe(0);

      await server.halt();
      await server.resume();
      expect(await sentTo(api)).toMatchObject(before);
      await phone.setOffline(false);
      await eventually(async () => {
        await phone.visit('/');
        await phone.role('tab', /Today$/).waitFor({ timeout: 5000 });
      }, 120_000);
      await phone.tap(/Harbour Townhouses/);
      await phone.sees('Synced');
      await allSealed(api);

      const { photoIds } = (await api.all('defect')).find(
        one => one.title === 'Raised before the upgrade',
      );
      expect((await api.one('file', photoIds[0])).uploaded).toBe(true);
      expect((await api.one('itp', itpId)).status).toBe('complete');
      expect(await api.all('conflict')).toEqual([]);
      expect(await addendaOn(phone, projectId, dates)).toEqual(addenda);
      const seals = await api.all('seal');
      expect(seals).toHaveLength(sealsBefore.length + 2);
      archives.push(await exportedBy(phone));
      const pdfs = [];
      for (const { pdfId } of seals) {
        pdfs.push(join(newFolder(), 'sealed.pdf'));
        writeFileSync(pdfs.at(-1), await api.download(pdfId));
      }
      const trust = ['--fingerprint', seals[0].fingerprint];
      for (const path of [...pdfs, ...archives]) {
        const verdict = await siteRecords(['verify', path, ...trust]);
        expect(verdict).toMatchObject({ code: 0 });
      }
      expect(phone.crashes).toEqual([]);

      const empty = { ...(await storage()), DATA_DIR: newFolder() };
      const { printed } = await siteRecords(['restore', backup], empty);
      restored = await serve('serve', empty);
      const admin = await restored.api(DEMO.admin);
      await admin.post('/restore/code', { code: restoreCodeIn(printed) });
      expect(await sentTo(admin)).toMatchObject(before);
    } finally {
      await phone.close();
      await server.stop();
      await restored?.stop();
    }
  },
  900_000,
);
