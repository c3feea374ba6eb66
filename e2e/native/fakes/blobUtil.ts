import * as fs from 'node:fs';
import { dirname } from 'node:path';
import type BlobUtil from 'react-native-blob-util';
import type {
  FetchBlobResponse,
  ReactNativeBlobUtilConfig,
  StatefulPromise,
} from 'react-native-blob-util';
import { readBody } from '../../../app/src/infrastructure/api/bodies';
import { hardware } from './hardware';

const WRAPPED = 'ReactNativeBlobUtil-file://';

/** As on iOS, what does not fit is dropped without a word. */
function append(path: string, bytes: Uint8Array) {
  const fitting = bytes.subarray(0, hardware.freeSpace);
  hardware.freeSpace -= fitting.length;
  fs.appendFileSync(path, fitting);
}

/** Those of the bytes that pass before the next cut. */
function passing<Bytes extends Uint8Array>(bytes: Bytes) {
  const [left = Infinity] = hardware.cutsAfter;
  const cut = bytes.length > left;
  if (left < Infinity) {
    hardware.cutsAfter.splice(0, 1, ...(cut ? [] : [left - bytes.length]));
  }
  const passed = bytes.subarray(0, left) as Bytes;
  hardware.bytesCarried += passed.length;
  return { passed, cut };
}

const lost = () => new Error('The network connection was lost.');

type Progress = (bytes: number) => void;

/** Whatever its status, a reply's body goes to the file, and stays there after a cut or a cancel. */
const fetcher =
  ({
    path,
    overwrite = true,
  }: ReactNativeBlobUtilConfig): typeof BlobUtil.fetch =>
  (method, url, headers, wrapped) => {
    const control = new AbortController();
    const report: { up?: Progress; down?: Progress } = {};
    async function run() {
      const sending = wrapped
        ? passing(fs.readFileSync(wrapped.slice(WRAPPED.length)))
        : undefined;
      const { signal } = control;
      const body = sending?.passed;
      const reply = await fetch(url, { method, headers, body, signal });
      report.up?.(body?.length ?? 0);
      if (sending?.cut) {
        throw lost();
      }
      if (path) {
        fs.mkdirSync(dirname(path), { recursive: true });
        fs.writeFileSync(path, '', { flag: overwrite ? 'w' : 'a' });
      }
      let arrived = 0;
      await readBody(reply, bytes => {
        if (path && !signal.aborted) {
          const { passed, cut } = passing(bytes);
          append(path, passed);
          report.down?.((arrived += passed.length));
          if (cut) {
            control.abort();
            throw lost();
          }
        }
      });
      return { info: () => ({ status: reply.status }) };
    }
    const task: object = Object.assign(run(), {
      progress: (down: Progress) => Object.assign(report, { down }) && task,
      uploadProgress: (up: Progress) => Object.assign(report, { up }) && task,
      cancel: () => control.abort(),
    });
    return task as StatefulPromise<FetchBlobResponse>;
  };

export const blobUtil = {
  wrap: path => WRAPPED + path,
  fetch: fetcher({}),
  config: options => ({ fetch: fetcher(options) }) as typeof BlobUtil,
  fs: {
    async slice(from, into, start, end) {
      fs.writeFileSync(into, '');
      append(into, fs.readFileSync(from).subarray(start, end));
      return into;
    },
  } as typeof BlobUtil.fs,
} satisfies Partial<typeof BlobUtil>;
