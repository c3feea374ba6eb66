import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { photoBytes } from '../../server/src/testing/sampleJob';
import { setArchives } from '../support/archives';
import { setDevices } from '../support/devices';

const site = setDevices();
const disk = setArchives();

const run = (program, ...args) =>
  execFileSync(program, args, {
    cwd: disk.folder,
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
    encoding: 'utf8',
  });

test('unzip and sha256sum accept an archive with awkward names', async () => {
  const admin = await site.server.newCompany();
  for (const name of [
    'index.html',
    'Café 工地 🏗 100% #1',
    '../CON',
    '-r\\\n',
  ]) {
    const projectId = await admin.create('project', { name });
    const { id } = await admin.upload(projectId, 'photo', await photoBytes());
    await admin.create('defect', { projectId, title: name, photoIds: [id] });
  }
  const { path, names } = await disk.exportFrom(await site.deviceOf(admin));

  expect(run('unzip', '-tq', path)).toContain('No errors detected');
  run('unzip', '-q', path);
  const checked = run('sha256sum', '--strict', '-c', 'SHA256SUMS');
  expect(checked.match(/: OK$/gm)).toHaveLength(names.length - 1);
});

test('a small archive of over 65,535 entries states its count', async () => {
  const writer = await disk.startArchive(0, new AbortController().signal);
  for (let n = 0; n < 65_540; n++) {
    await writer.addText(String(n), []);
  }
  const path = fileURLToPath(await writer.finish());
  expect(run('unzip', '-tq', path)).toContain('No errors detected');
  expect(run('zipinfo', '-t', path)).toMatch(/^65540 files/);
}, 600_000);
