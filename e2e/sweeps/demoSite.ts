import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { DEMO } from '@site-records/domain';
import { nodePlatform, signInHeadless } from '../../app/headless';
import { everyScreen } from '../support/everyScreen';
import { serve } from '../support/serve';

const PHOTO = pathToFileURL(
  join(__dirname, '../samples/photos/orientation-6.jpg'),
).href;

const PDF = join(__dirname, '../formats/samples/v1/stage.pdf');

/** Gives a test file the demo job, with an address for every screen and the admin's device synced. */
export function setDemoSite() {
  const home = mkdtempSync(join(tmpdir(), 'site-records-sweep-'));
  const newFolder = () => mkdtempSync(join(home, 'device-'));
  const synced = newFolder();
  let server, account, sheet;

  const signIn = folder =>
    signInHeadless(nodePlatform(folder), {
      serverUrl: server.url,
      email: DEMO.admin,
      readCode: () => DEMO.code,
    });

  const site = {
    screens: [],
    /** Another of the admin's devices, without screens. */
    other: null,
    /** A copy of the synced device, for the app to run on. */
    async platform(replaced) {
      const folder = newFolder();
      cpSync(synced, folder, { recursive: true });
      const platform = nodePlatform(folder, {
        photos: {
          pick: async () => [PHOTO],
          originOf: async (_, source) => ({ source }),
          prepare: async uri => uri,
        },
        documents: {
          pick: async () => ({
            uri: pathToFileURL(PDF).href,
            name: 'plan.pdf',
            size: sheet.length,
          }),
          read: async (_picked, length, start = 0) =>
            sheet.subarray(start, start + length),
        },
        ...replaced,
      });
      await platform.secrets.write('account', JSON.stringify(account));
      return platform;
    },
  };

  beforeAll(async () => {
    server = await serve('demo');
    site.screens = (await everyScreen(server)).filter(
      one => one.path !== 'my-defects',
    );
    sheet = readFileSync(PDF);
    const device = await signIn(synced);
    account = device.account;
    await device.close();
    site.other = await signIn(newFolder());
  });
  afterAll(async () => {
    await site.other?.close();
    await server.stop();
    rmSync(home, { recursive: true, force: true });
  });
  return site;
}
