import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

// The phone's two native modules, played by Node's file system. No device has run this adapter.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const disk = require('node:fs');
  const { promises } = disk;
  const home = require('node:os').tmpdir();
  return {
    CachesDirectoryPath: `${home}/site-records-phone-${process.pid}`,
    getFSInfo: async () => ({ freeSpace: 100 * 1024 * 1024 }),
    exists: async path => disk.existsSync(path),
    mkdir: path => promises.mkdir(path, { recursive: true }),
    unlink: path => promises.rm(path, { recursive: true }),
    copyFile: promises.copyFile,
    writeFile: promises.writeFile,
    appendFile: promises.appendFile,
    hash: async (path, kind) =>
      require('node:crypto').hash(kind, disk.readFileSync(path)),
    downloadFile: ({ fromUrl, toFile, resumable }) => ({
      promise: promises
        .writeFile(toFile, fromUrl)
        .then(() =>
          fromUrl === 'broken off on iOS'
            ? new Promise(() => resumable())
            : { statusCode: fromUrl === 'expired' ? 403 : 200 },
        ),
    }),
  };
});
jest.mock('react-native-zip-archive', () => ({
  async zip(folder, target) {
    const disk = require('node:fs');
    const names = disk.readdirSync(folder, { recursive: true });
    disk.writeFileSync(target, names.sort().join());
  },
}));

const { startArchive } = require('../startArchive');

const cache = join(tmpdir(), `site-records-phone-${process.pid}`);
const { signal } = new AbortController();
const hashOf = text => createHash('sha256').update(text).digest('hex');

beforeEach(() => fs.mkdirSync(cache));
afterEach(() => fs.rmSync(cache, { recursive: true }));

test('a phone without twice the room refuses before it writes anything', async () => {
  await expect(startArchive(51 * 1024 * 1024, signal)).rejects.toThrow(
    'it needs 102 MB, and 100 MB is free',
  );
  expect(fs.readdirSync(cache)).toEqual([]);
});

test('only intact files are zipped, and only the ZIP remains', async () => {
  const kept = join(cache, 'kept photo.jpg');
  fs.writeFileSync(kept, 'photo');
  const writer = await startArchive(1000, signal);
  const add = (path, uri, held = false) =>
    writer.addFile(path, { uri, held }, hashOf('photo'));

  expect([
    await add('Job/held.jpg', pathToFileURL(kept).href, true),
    await add('Job/fetched.jpg', 'photo'),
    await add('Job/bad.jpg', 'not the photo'),
    await add('Job/late.jpg', 'expired'),
    await add('Job/half.jpg', 'broken off on iOS'),
  ]).toEqual(['added', 'added', 'damaged', 'unreachable', 'unreachable']);
  expect(await writer.addText('a.csv', ['é', '\n'])).toBe(hashOf('é\n'));

  expect(fs.readFileSync(new URL(await writer.finish()), 'utf8')).toBe(
    'Job,Job/fetched.jpg,Job/held.jpg,a.csv',
  );
  expect(fs.readdirSync(join(cache, 'archive'))).toEqual(['archive.zip']);
  await writer.discard();
  expect(fs.readdirSync(cache)).toEqual(['kept photo.jpg']);
});
