import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sampleJob } from '../../server/src/testing/sampleJob';
import { runProgram } from './cli';
import { passItems, shownPdfText, signOpenStage } from './itpSteps';
import { openPhone } from './phone';
import { serve } from './serve';

/** Runs npm as a user would: without the settings that `npm test` passes down. */
export async function npm(cwd, ...args) {
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^(npm_(package|lifecycle)|npm_config_(local_prefix|legacy)|NODE_ENV)/.test(
          name,
        ),
    ),
  );
  expect(await runProgram('npm', args, { cwd, env })).toMatchObject({
    code: 0,
  });
}

export async function installInto(folder, source, ...flags) {
  writeFileSync(join(folder, 'package.json'), '{"private": true}');
  await npm(
    folder,
    'install',
    '--no-audit',
    '--prefer-offline',
    source,
    ...flags,
  );
}

/** Signs a stage in the browser against the installed command, and returns the text of its PDF. */
export async function mainJobOn(folder) {
  const server = await serve(
    'serve',
    {},
    join(folder, 'node_modules/.bin/site-records'),
  );
  const phone = await openPhone(server);
  try {
    const { itpId } = await sampleJob(await server.api('admin@example.com'));
    await phone.signIn('admin@example.com');
    await phone.visit(`/itps/${itpId}`);
    await passItems(phone, '1.1', '1.2');
    await signOpenStage(phone, 'Sample Supervisor');
    await phone.tap('Open PDF');
    return await shownPdfText(phone);
  } finally {
    await phone.close();
    await server.stop();
  }
}
