import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { runProgram, scratchFolders } from '../support/cli';
import { serve } from '../support/serve';

const scratch = scratchFolders();

test('with a certificate, the server speaks HTTPS', async () => {
  const cwd = scratch();
  const request =
    'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  await runProgram('openssl', request.split(' '), { cwd });
  const [TLS_CERT, TLS_KEY] = [join(cwd, 'cert.pem'), join(cwd, 'key.pem')];
  const server = await serve('serve', { TLS_CERT, TLS_KEY });
  try {
    const [reply] = await once(
      get(`${server.url}/health`, { ca: readFileSync(TLS_CERT), agent: false }),
      'response',
    );
    expect(reply.resume().statusCode).toBe(200);
  } finally {
    await server.stop();
  }
});
