import { read, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { FILE_FORMATS, MEGABYTE, newId } from '@site-records/domain';
import { strToU8 } from 'fflate';
import type { DocumentPicker } from '../platform';
import { pathOfUri } from './paths';

const LARGEST_BYTES = FILE_FORMATS.drawing.maxMegabytes * MEGABYTE;

/** Hermes takes seconds to decode a whole import at once. */
const READ_BYTES = 64 * 1024;

function unlessCancelled(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

export const documentPicker: DocumentPicker = {
  async pick(kind) {
    const type = kind === 'pdf' ? types.pdf : types.allFiles;
    const [picked] = await pick({ type }).catch(unlessCancelled);
    if (!picked) {
      return null;
    }
    const name = picked.name ?? 'Document';
    if (picked.size && picked.size > LARGEST_BYTES) {
      // Its size alone gets it refused, so nobody waits for a copy.
      return { uri: picked.uri, name, size: picked.size };
    }
    // Android gives a content:// URI, which only this library can read.
    const [copy] = await keepLocalCopy({
      files: [{ uri: picked.uri, fileName: newId() }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`That file could not be read: ${copy.copyError}`);
    }
    const { size } = await stat(pathOfUri(copy.localUri));
    return { uri: copy.localUri, name, size };
  },

  async read({ uri, size }, most, start = 0) {
    const bytes = new Uint8Array(Math.min(size - start, most));
    for (let at = 0; at < bytes.length; at += READ_BYTES) {
      const length = Math.min(READ_BYTES, bytes.length - at);
      // "ascii" here means one character for each byte.
      const text = await read(pathOfUri(uri), length, start + at, 'ascii');
      bytes.set(strToU8(text, true), at);
    }
    return bytes;
  },
};
