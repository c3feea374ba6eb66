import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CHECKOUT, runProgram, scratchFolders } from '../support/cli';
import { samplePhoto } from '../support/phone';
import { serve } from '../support/serve';

const newFolder = scratchFolders();

test('the example in the API’s page runs as written', async () => {
  const page = readFileSync(join(CHECKOUT, 'docs/api.md'), 'utf8');
  const [opening] = page.split('\n## Routes');
  const [asking, ...rest] = [...opening.matchAll(/```sh\n(.*?)```/gs)].map(
    ([, block]) => block,
  );
  const [server, cwd] = [await serve(), newFolder()];
  copyFileSync(samplePhoto(), join(cwd, 'photo.jpg'));
  const run = script =>
    runProgram(
      'bash',
      ['-c', script.replace(/^URL=.*/m, `URL=${server.url}`)],
      { cwd },
    );
  try {
    await run(asking);
    const code = await server.codeFor('admin@example.com');
    const definitions = asking.replace(/^api \/auth\/code.*/m, '');
    const { printed } = await run(
      [definitions, `CODE=${code}`, ...rest].join('\n'),
    );
    expect(printed).toContain('["company","member","project"]');
    expect(printed).toContain('{"uploaded":true}');
    expect(
      await (await server.api('admin@example.com')).all('defect'),
    ).toMatchObject([
      { title: 'Cracked tile', photoIds: [expect.any(String)] },
    ]);
  } finally {
    await server.stop();
  }
});
