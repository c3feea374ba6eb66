import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { hardware } from './hardware';

/** What has really reached the disk: each file's bytes and each folder's names, as they were when last forced. */
const onDisk = new Map<string, Buffer | string[]>();

/** The app's own native module. */
export const forceToDisk = {
  async force(path: string) {
    const isFolder = fs.statSync(path).isDirectory();
    onDisk.set(path, isFolder ? fs.readdirSync(path) : fs.readFileSync(path));
  },
};

/** Loses all of the app's files that it did not force to disk. SQLite forces its own. */
export function cutPower(path = join(hardware.home, 'Documents/files')): void {
  const names = (onDisk.get(dirname(path)) ?? []) as string[];
  if (!names.some(name => join(dirname(path), name) === path)) {
    fs.rmSync(path, { recursive: true });
  } else if (fs.statSync(path).isDirectory()) {
    fs.readdirSync(path).forEach(name => cutPower(join(path, name)));
  } else {
    fs.writeFileSync(path, (onDisk.get(path) ?? '') as Buffer | string);
  }
}
