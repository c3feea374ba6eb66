import { cpSync, existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { CHECKOUT, scratchFolders } from '../support/cli';
import { installInto, mainJobOn, npm } from '../support/installed';

const scratch = scratchFolders();

const SQLITE_ADDON =
  'node_modules/better-sqlite3/build/Release/better_sqlite3.node';

test('the packed server installs without React Native, and runs the main job', async () => {
  const folder = scratch();
  await npm(CHECKOUT, 'pack', '--pack-destination', folder);
  await installInto(folder, `./${readdirSync(folder)[0]}`, '--ignore-scripts');
  // The only install script compiles this same version, which can take minutes. The git install runs it.
  cpSync(join(CHECKOUT, SQLITE_ADDON), join(folder, SQLITE_ADDON));

  expect(existsSync(join(folder, 'node_modules/react-native'))).toBe(false);
  expect(await mainJobOn(folder)).toContain('Sample Supervisor');
}, 600_000);
