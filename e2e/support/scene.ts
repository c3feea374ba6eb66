import { launchBrowser } from './browser';
import { openPhone } from './phone';
import { serve } from './serve';

/** The admin of a file's first test. */
export const ADMIN = 'admin@example.com';

/** Gives a test file one server and one browser, and phones that are closed after each test. A crash in a page fails the test. */
export function setScene(command, env) {
  const phones = [];
  let [browser, tests] = [null, 0];
  const scene = {
    server: null,
    /** An email that no earlier test has used, so that each has a company of its own. */
    admin: ADMIN,
    /** A new device, signed in as `email` if one is given. One that restarts needs `ownBrowser`. */
    async phone(email, { ownBrowser, ...options } = {}) {
      const shares = !ownBrowser && !options.args;
      const phone = await openPhone(scene.server, {
        ...options,
        browser: shares ? await (browser ??= launchBrowser()) : undefined,
      });
      phones.push(phone);
      if (email) {
        await phone.signIn(email);
      }
      return phone;
    },
  };
  beforeAll(async () => {
    scene.server = await serve(command, env);
  });
  afterEach(async () => {
    scene.admin = `admin-${++tests}@example.com`;
    const used = phones.splice(0);
    await Promise.all(used.map(phone => phone.close()));
    expect(used.flatMap(phone => phone.crashes)).toEqual([]);
  });
  afterAll(async () => {
    await (await browser)?.close();
    await scene.server.stop();
  });
  return scene;
}
