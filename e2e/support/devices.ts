import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nodePlatform, signInHeadless } from '../../app/headless';
import { signatureBytes } from '../../server/src/testing/sampleJob';
import { testServer } from '../../server/src/testing/testServer';

export const dataUri = (bytes, type = 'image/jpeg') =>
  `data:${type};base64,${bytes.toString('base64')}`;

export const signatureOf = async signerName => ({
  signerName,
  png: dataUri(await signatureBytes(), 'image/png'),
});

/** Gives a test file the real server in this process, and the app's real stack without screens. */
export function setDevices() {
  const opened = [];
  const site = {
    server: null,
    /** A device signed in as an API client's member. `replaced` swaps parts of its platform, such as `fetch`. */
    async deviceOf({ member: { email } }, replaced = {}) {
      const folder = mkdtempSync(join(tmpdir(), 'site-records-device-'));
      const device = await signInHeadless(nodePlatform(folder, replaced), {
        serverUrl: site.server.url,
        email,
        readCode: () => site.server.codes.get(email),
      });
      opened.push({ device, folder });
      return device;
    },
  };
  beforeEach(async () => {
    site.server = await testServer();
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
