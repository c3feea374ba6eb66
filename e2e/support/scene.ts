import { openPhone } from './phone';
import { serve } from './serve';

export const ADMIN = 'admin@example.com';

/** Gives a test file a server for each test, and phones that are closed after it. A crash in a page fails the test. */
export function setScene(command, env) {
  const phones = [];
  const scene = {
    server: null,
    /** A new device, signed in as `email` if one is given. */
    async phone(email, options) {
      const phone = await openPhone(scene.server, options);
      phones.push(phone);
      if (email) {
        await phone.signIn(email);
      }
      return phone;
    },
  };
  beforeEach(async () => {
    scene.server = await serve(command, env);
  });
  afterEach(async () => {
    const used = phones.splice(0);
    await Promise.all(used.map(phone => phone.close()));
    await scene.server.stop();
    expect(used.flatMap(phone => phone.crashes)).toEqual([]);
  });
  return scene;
}
