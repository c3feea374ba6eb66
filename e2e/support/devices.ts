import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nodePlatform, signInHeadless } from '../../app/headless';
import { openDevice } from '../../app/src/infrastructure/di/device';
import { signatureBytes } from '../../server/src/testing/sampleJob';
import { testServer } from '../../server/src/testing/testServer';

export const dataUri = (bytes, type = 'image/jpeg') =>
  `data:${type};base64,${bytes.toString('base64')}`;

export const signatureOf = async signerName => ({
  signerName,
  png: dataUri(await signatureBytes(), 'image/png'),
});

/** Gives a test file the real server in this process, and the app's real stack without screens. */
export function setDevices(startServer = testServer) {
  const opened = [];
  const signIn = (platform, email) =>
    signInHeadless(platform, {
      serverUrl: site.server.url,
      email,
      readCode: () => site.server.codes.get(email),
    });
  const site = {
    server: null,
    /** A device signed in as an API client's member. `replaced` swaps parts of its platform, such as `fetch`. */
    async deviceOf({ member: { email } }, replaced = {}) {
      const folder = mkdtempSync(join(tmpdir(), 'site-records-device-'));
      const device = await signIn(nodePlatform(folder, replaced), email);
      opened.push({ device, folder, replaced });
      return device;
    },
    /** Closes a device, and opens its data again as the app does at launch. */
    async restart(device) {
      const kept = opened.find(one => one.device === device);
      await device.close();
      // An update can move the app's folder.
      const folder = `${kept.folder}-moved`;
      renameSync(kept.folder, folder);
      kept.folder = folder;
      kept.device = await openDevice(
        nodePlatform(folder, kept.replaced),
        device.account,
      );
      return kept.device;
    },
    /** Closes a device, and signs in on it afresh. */
    async signInAgain(device) {
      const kept = opened.find(one => one.device === device);
      await device.close();
      kept.device = await signIn(device.platform, device.account.email);
      return kept.device;
    },
  };
  beforeEach(async () => {
    site.server = await startServer();
  });
  afterEach(async () => {
    for (const { device, folder } of opened.splice(0)) {
      await device.close();
      rmSync(folder, { recursive: true });
    }
    await site.server.stop();
  });
  return site;
}
