import { serve } from '../support/serve';
import { scratchFolders, siteRecords } from '../support/cli';

const scratch = scratchFolders();

test('every command has --help', async () => {
  const { printed } = await siteRecords(['--help']);
  const names = [
    ...printed.split('Commands:')[1].matchAll(/^ {2}(?!help)(\w+)/gm),
  ].map(match => match[1]);
  expect(names.sort()).toEqual([
    'backup',
    'demo',
    'restore',
    'serve',
    'template',
    'verify',
  ]);
  for (const name of names) {
    expect(await siteRecords([name, '--help'])).toEqual({
      code: 0,
      printed: expect.stringContaining(`Usage: site-records ${name}`),
    });
  }
});

test('a setting that cannot be used stops the start, and is named', async () => {
  const running = await serve();
  const failure = async env =>
    siteRecords(['serve'], { DATA_DIR: scratch(), ...env });
  try {
    expect(await failure({ PORT: new URL(running.url).port })).toEqual({
      code: 1,
      printed: expect.stringMatching(/^Check PORT and HOST: .*EADDRINUSE/),
    });
    expect(await failure({ DATA_DIR: `${__filename}/inside` })).toMatchObject({
      printed: expect.stringMatching(/^Check DATA_DIR/),
    });
    expect(
      await failure({ TLS_CERT: __filename, TLS_KEY: __filename }),
    ).toMatchObject({
      printed: expect.stringMatching(/^Check TLS_CERT and TLS_KEY/),
    });
  } finally {
    await running.stop();
  }
});

test('SIGTERM stops the server cleanly', async () => {
  const server = await serve();
  await server.api('admin@example.com');
  expect(await server.halt('SIGTERM')).toBe(0);
  await server.stop();
});

test('with mail and no company, serve prints the setup code', async () => {
  const server = await serve('serve', { SMTP_URL: 'smtp://mail.invalid' });
  const code = await server
    .nextPrinted(/Setup code, to create the first company: (.*)\n/)
    .finally(server.stop);
  expect(code).toMatch(/^\d{4} \d{4} \d{4}$/);
});
