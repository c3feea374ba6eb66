import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { nodePlatform } from '../../app/headless';
import { openDevice } from '../../app/src/infrastructure/di/device';
import { readArchive } from '../support/archives';
import { scratchFolders, siteRecords } from '../support/cli';
import { eventually } from '../support/eventually';
import { serve } from '../support/serve';
import { KEEPER, sentTo, shownBy } from './holdings';

const SAMPLES = join(__dirname, 'samples');
const newFolder = scratchFolders();

async function expectEveryFileWhole(api) {
  for (const { id, sha256 } of await api.all('file')) {
    const bytes = await api.download(id);
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(sha256);
  }
}

describe.each(readdirSync(SAMPLES))('what format %s stored', version => {
  const held = JSON.parse(readFileSync(join(SAMPLES, version, 'held.json')));
  let copy;
  beforeEach(() => {
    copy = newFolder();
    cpSync(join(SAMPLES, version), copy, { recursive: true });
  });

  test('opens whole on the server and the device, whose outbox is then sent and sealed', async () => {
    const server = await serve('serve', { DATA_DIR: join(copy, 'server') });
    try {
      const api = await server.api(KEEPER);
      expect(await sentTo(api)).toMatchObject(held.server);
      expect(await api.all('itp')).not.toContainEqual(
        expect.objectContaining({ status: 'complete' }),
      );

      const device = await openDevice(nodePlatform(join(copy, 'device')), {
        ...held.account,
        token: api.token,
        serverUrl: server.url,
      });
      expect(await shownBy(device)).toMatchObject(held.device);
      await device.sync.syncNow();
      await device.close();

      const { photoIds } = (await api.all('defect')).find(
        ({ title }) => title === 'Raised with no signal',
      );
      expect(await api.one('file', photoIds[0])).toMatchObject({
        uploaded: true,
      });
      const [, earlier, latest] = await eventually(async () => {
        const seals = await api.all('seal');
        expect(seals).toHaveLength(3);
        return seals.sort((a, b) => a.number - b.number);
      }, 60_000);
      expect(latest).toMatchObject({
        fingerprint: earlier.fingerprint,
        previousSha256: earlier.sha256,
      });
      await expectEveryFileWhole(api);
    } finally {
      await server.stop();
    }
  });

  test.each(['stage.pdf', 'archive.zip'])(
    'verifies as ours: %s',
    async name => {
      const env = { DATA_DIR: join(copy, 'server') };
      expect(
        await siteRecords(['verify', join(copy, name)], env),
      ).toMatchObject({ code: 0 });
    },
  );

  test('has the sealed PDF in its archive, byte for byte', () => {
    const { entries } = readArchive(join(copy, 'archive.zip'));
    const pdf = readFileSync(join(copy, 'stage.pdf'));
    expect(Object.values(entries).some(bytes => pdf.equals(bytes))).toBe(true);
  });
});
