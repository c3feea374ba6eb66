import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { signatureBytes } from '../../server/src/testing/sampleJob';
import { DIST } from '../../server/src/testing/testServer';
import { eventually } from './eventually';
import { exportAll } from './exportAll';
import { zipOnDisk } from './zipOnDisk';

/** Signs a stage of a sample job, and returns the id of its PDF once that is sealed. */
export async function signAndSeal(api, { projectId, signItem }, stageId) {
  const { id } = await api.upload(
    projectId,
    'signature',
    await signatureBytes(),
  );
  const item = signItem(stageId, { signatureImageId: id });
  await api.push(item);
  return eventually(async () => {
    const { pdfId } = await api.one('itpStageResult', item.recordId);
    expect(pdfId).not.toBeNull();
    return pdfId;
  }, 60_000);
}

/** The exit status of the built `site-records verify`, and then what it printed. */
export function verifyByCommand(...args) {
  const cli = [join(DIST, 'cli.mjs'), 'verify', ...args];
  const { status, stdout } = spawnSync(process.execPath, cli);
  return `exit ${status}: ${stdout}`;
}

/** A ZIP's entries, checked against its SHA256SUMS. */
export function readArchive(path) {
  const entries = unzipSync(readFileSync(path));
  const { SHA256SUMS, ...summed } = entries;
  const sums = Object.entries(summed).map(
    ([name, bytes]) =>
      `${createHash('sha256').update(bytes).digest('hex')}  ${name}`,
  );
  expect(strFromU8(SHA256SUMS).trimEnd().split('\n').sort()).toEqual(
    sums.sort(),
  );
  const names = Object.keys(entries);
  const bytes = ending =>
    Buffer.from(entries[names.find(name => name.endsWith(ending))]);
  const text = ending => bytes(ending).toString();
  const sheet = name =>
    Papa.parse(text(`/${name}.csv`), { header: true, skipEmptyLines: true })
      .data;
  return { path, entries, names, bytes, text, sheet };
}

/** Gives a test file a temp folder to export to. */
export function setArchives() {
  const disk = {
    folder: '',
    room: Infinity,
    fetch: null,
    /** For a device's platform. */
    startArchive: (_size, signal) =>
      zipOnDisk(disk, uri => disk.fetch(uri, { signal })),
    async exportFrom(device, choices = {}, watch = {}) {
      const built = await exportAll(
        {
          ...device,
          platform: { ...device.platform, startArchive: disk.startArchive },
        },
        choices,
        watch,
      );
      return built && { ...built, ...readArchive(fileURLToPath(built.uri)) };
    },
  };
  beforeEach(() => {
    disk.folder = mkdtempSync(join(tmpdir(), 'site-records-archives-'));
    disk.room = Infinity;
    disk.fetch = fetch;
  });
  afterEach(() => rmSync(disk.folder, { recursive: true }));
  return disk;
}
