import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { nodePlatform } from '../../app/headless';
import { countItps } from '../../app/src/features/itp/application/findItps';
import { startItp } from '../../app/src/features/itp/application/runItp';
import { openDevice } from '../../app/src/infrastructure/di/device';
import { scratchFolders } from '../support/cli';
import { eventually } from '../support/eventually';
import { workOn } from '../support/inspector';
import { serve } from '../support/serve';
import { KEEPER } from './holdings';

const SAMPLE = join(__dirname, 'samples/v1');
const newFolder = scratchFolders();

test('an ITP and a template that format 1 stored run to sealed PDFs, with their wording and reference unchanged', async () => {
  const held = JSON.parse(readFileSync(join(SAMPLE, 'held.json')));
  const old = Object.values(held.server).find(
    one => one.location === 'Lot 5' && one.templateVersion,
  );
  const { projectId, templateId } = old;
  const copy = newFolder();
  cpSync(SAMPLE, copy, { recursive: true });
  const server = await serve('serve', { DATA_DIR: join(copy, 'server') });
  try {
    const api = await server.api(KEEPER);
    const device = await openDevice(nodePlatform(join(copy, 'device')), {
      ...held.account,
      token: api.token,
      serverUrl: server.url,
    });
    expect(await countItps(device.records, { projectId })).toMatchObject({
      hold: 0,
      failed: 0,
    });
    const ids = [
      old.id,
      await startItp(device, { projectId, templateId, location: 'Lot 6' }),
    ];
    for (const id of ids) {
      for (const stage of old.stages) {
        const work = workOn(device, id, stage.id);
        await work.record(
          ...stage.items.map(item => ({ itemId: item.id, outcome: 'pass' })),
        );
        await work.sign();
      }
      expect(await workOn(device, id, 'set-out').standing()).toBe('Complete');
    }
    await device.sync.syncNow();
    await device.close();

    await eventually(async () => {
      const stages = await api.all('itpStageResult');
      expect(
        stages.filter(one => ids.includes(one.itpId) && one.pdfId),
      ).toHaveLength(4);
    }, 60_000);
    expect((await api.one('itp', old.id)).reference).toBe(old.reference);
    for (const id of ids) {
      const { stages, templateVersion } = await api.one('itp', id);
      expect([templateVersion, stages]).toEqual([1, old.stages]);
    }
  } finally {
    await server.stop();
  }
});
