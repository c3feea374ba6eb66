// Builds dist/, skipping each part whose inputs have not changed. Name parts to build only those.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import {
  mkdir,
  readdir,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { join } from 'node:path';
import { browserApp } from './build/browser-app.mjs';
import { commandLine } from './build/command-line.mjs';
import { fonts } from './build/fonts.mjs';
import { publicPages } from './build/public-pages.mjs';
import { ROOT } from './run.mjs';

const NOT_SHIPPED = /[\\/](tests|testing)[\\/]/;

async function filesAt(input) {
  const path = join(ROOT, input);
  if (!(await stat(path)).isDirectory()) {
    return [path];
  }
  const entries = await readdir(path, { recursive: true, withFileTypes: true });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
}

async function fingerprint(inputs) {
  const hash = createHash('sha256');
  const files = (await Promise.all(inputs.map(filesAt))).flat().sort();
  for (const file of files) {
    const name = file.slice(ROOT.length);
    if (!NOT_SHIPPED.test(name)) {
      hash.update(name).update(await readFile(file));
    }
  }
  return hash.digest('hex');
}

const asked = process.argv.slice(2);
const stamps = join(ROOT, 'dist/.built');
await mkdir(stamps, { recursive: true });

for (const { name, title, inputs, build } of [
  fonts,
  commandLine,
  publicPages,
  browserApp,
]) {
  const stamp = join(stamps, name);
  const now = await fingerprint([
    'package-lock.json',
    'scripts/build',
    ...inputs,
  ]);
  const current = existsSync(stamp) && (await readFile(stamp, 'utf8')) === now;
  if (!current && (asked.length === 0 || asked.includes(name))) {
    console.error(`Building ${title}…`);
    await rm(stamp, { force: true });
    await build(join(ROOT, 'dist'));
    await writeFile(stamp, now);
  }
}
