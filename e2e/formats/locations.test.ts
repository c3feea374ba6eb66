import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { nodePlatform } from '../../app/headless';
import { readGrid } from '../../app/src/features/locations/application/lotGrid';
import { readLocation } from '../../app/src/features/locations/application/readLocation';
import { readGallery } from '../../app/src/features/photos/application/gallery';
import { openDevice } from '../../app/src/infrastructure/di/device';
import { scratchFolders } from '../support/cli';
import { serve } from '../support/serve';
import { KEEPER } from './holdings';

const SAMPLE = join(__dirname, 'samples/v1');
const newFolder = scratchFolders();

test('the lots that format 1 stored become locations of the same names, and its photos fill the gallery', async () => {
  const held = JSON.parse(readFileSync(join(SAMPLE, 'held.json')));
  const itps = Object.values(held.server).filter(
    one => one.templateVersion && one.location,
  );
  const { projectId } = itps[0];
  const lots = [...new Set(itps.map(itp => itp.location))].sort();
  const copy = newFolder();
  cpSync(SAMPLE, copy, { recursive: true });
  const server = await serve('serve', { DATA_DIR: join(copy, 'server') });
  try {
    const api = await server.api(KEEPER);
    expect((await api.all('location')).map(one => one.name).sort()).toEqual(
      lots,
    );
    const { records, sync, close } = await openDevice(
      nodePlatform(join(copy, 'device')),
      {
        ...held.account,
        token: api.token,
        serverUrl: server.url,
      },
    );
    const days = await readGallery(records, 50, { projectId });
    await sync.syncNow();
    const { rows } = await readGrid(records, 50, { projectId }, 'all');
    const first = await readLocation(records, projectId, rows[0].id);
    await close();

    expect(days.flatMap(day => day.ids)).toEqual(
      expect.arrayContaining(
        (await api.all('defect')).flatMap(one => one.photoIds),
      ),
    );
    expect(rows.filter(row => row.lots[0]).map(row => row.name)).toEqual(lots);
    expect(first.itps.map(itp => itp.line.location)).toContain(lots[0]);
  } finally {
    await server.stop();
  }
});
