import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join, relative } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type * as Fs from '@dr.pogodin/react-native-fs';
import type * as Documents from '@react-native-documents/picker';
import { zipSync } from 'fflate';
import type Share from 'react-native-share';
import type * as Zip from 'react-native-zip-archive';
import { hardware, newCachePath } from './hardware';

const encodingOf = (given: unknown) => (given === 'base64' ? 'base64' : 'utf8');

/** As on iOS, where copying or moving onto a file is an error. */
const copy = (from: string, into: string) =>
  fs.copyFileSync(from, into, fs.constants.COPYFILE_EXCL);

async function handOver(path: string, length = Infinity, start = 0) {
  const text = fs.readFileSync(path).toString('latin1', start, start + length);
  hardware.largestRead = Math.max(hardware.largestRead, text.length);
  return text;
}

function factsOf(path: string) {
  const { size, mtime } = fs.statSync(path);
  return { path, size, mtime };
}

async function saveReply(url: string, path: string): Promise<number> {
  const reply = await fetch(url);
  fs.writeFileSync(path, new Uint8Array(await reply.arrayBuffer()));
  return reply.status;
}

export const reactNativeFs = {
  get DocumentDirectoryPath() {
    return join(hardware.home, 'Documents');
  },
  get CachesDirectoryPath() {
    return join(hardware.home, 'Caches');
  },
  mkdir: async path => void fs.mkdirSync(path, { recursive: true }),
  exists: async path => fs.existsSync(path),
  unlink: async path => fs.rmSync(path, { recursive: true }),
  copyFile: async (from, into) => copy(from, into),
  async moveFile(from, into) {
    copy(from, into);
    fs.rmSync(from);
  },
  writeFile: async (path, text, encoding) =>
    fs.writeFileSync(path, text, encodingOf(encoding)),
  appendFile: async (path, text, encoding) =>
    fs.appendFileSync(path, text, encodingOf(encoding)),
  read: handOver,
  readFile: path => handOver(path),
  stat: async path => factsOf(path) as Fs.StatResultT,
  readDir: async folder =>
    fs
      .readdirSync(folder)
      .map(name => factsOf(join(folder, name)) as Fs.ReadDirResItemT),
  hash: async (path, algorithm) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
  getFSInfo: async () =>
    ({ freeSpace: hardware.freeSpace }) as Fs.FSInfoResultT,
  downloadFile: ({ fromUrl, toFile }) => ({
    jobId: 1,
    promise: saveReply(fromUrl, toFile).then(statusCode => ({
      jobId: 1,
      statusCode,
      bytesWritten: 0,
    })),
  }),
  stopDownload() {},
} satisfies Partial<typeof Fs>;

export const documentPicker = {
  types: { pdf: 'com.adobe.pdf', allFiles: 'public.item' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' } satisfies Partial<
    typeof Documents.errorCodes
  >,
  isErrorWithCode: (error: object) => 'code' in error,
  async pick(): Promise<Partial<Documents.DocumentPickerResponse>[]> {
    if (hardware.cancels) {
      throw Object.assign(new Error('user canceled'), {
        code: 'OPERATION_CANCELED',
      });
    }
    const { size } = factsOf(hardware.document);
    return [{ uri: 'content://documents/1', name: 'Chosen.pdf', size }];
  },
  async keepLocalCopy({ files: [file] }) {
    const path = newCachePath(file.fileName);
    copy(hardware.document, path);
    return [
      {
        status: 'success',
        sourceUri: file.uri,
        localUri: pathToFileURL(path).href,
      },
    ];
  },
} satisfies Pick<typeof Documents, 'keepLocalCopy'> & Record<string, unknown>;

export const zipArchive = {
  NO_COMPRESSION: 0,
  async zip(source: string | string[], target: string) {
    const entries = fs
      .readdirSync(String(source), { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile())
      .map(entry => join(entry.parentPath, entry.name))
      .map(path => [
        relative(String(source), path),
        new Uint8Array(fs.readFileSync(path)),
      ]);
    fs.writeFileSync(
      target,
      zipSync(Object.fromEntries(entries), { level: 0 }),
    );
    return target;
  },
} satisfies Partial<typeof Zip>;

export const share = {
  async open({ url, urls = url ? [url] : [], message = '' }) {
    hardware.shared.push(
      ...(urls[0] ? urls.map(one => fileURLToPath(one)) : [message]),
    );
    return { success: true, message: '' };
  },
} satisfies Partial<typeof Share>;
