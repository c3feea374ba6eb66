import { pathToFileURL } from 'node:url';
import { CHECKOUT, scratchFolders } from '../support/cli';
import { installInto, mainJobOn } from '../support/installed';

const scratch = scratchFolders();

test('the last commit installs from a git URL, and runs the main job', async () => {
  const folder = scratch();
  await installInto(folder, `git+${pathToFileURL(CHECKOUT)}`);
  expect(await mainJobOn(folder)).toContain('Sample Supervisor');
}, 1_800_000);
