import * as fs from '@dr.pogodin/react-native-fs';
import { MEGABYTE } from '@site-records/domain';
import { NO_COMPRESSION, zip } from 'react-native-zip-archive';
import { pathOfUri, uriOfPath } from '../files/paths';
import { removeIfThere } from '../files/removeIfThere';
import {
  inLargePieces,
  NotEnoughSpace,
  type StartArchive,
} from './archiveWriter';

const PATIENCE_MS = 30_000;

const megabytes = (bytes: number) => `${Math.ceil(bytes / MEGABYTE)} MB`;

/** Says whether the server sent the file. */
function download(fromUrl: string, toFile: string, signal: AbortSignal) {
  return new Promise<boolean>(resolve => {
    const stop = () => fs.stopDownload(jobId);
    const end = (sent: boolean) => {
      signal.removeEventListener('abort', stop);
      resolve(sent);
    };
    const { jobId, promise } = fs.downloadFile({
      fromUrl,
      toFile,
      connectionTimeout: PATIENCE_MS,
      readTimeout: PATIENCE_MS,
      // On iOS a download that breaks part-way only reports this, and its promise never settles.
      resumable: () => end(false),
    });
    signal.addEventListener('abort', stop);
    promise.then(
      reply => end(reply.statusCode === 200),
      () => end(false),
    );
  });
}

/** Lays the archive out as a folder and then zips that, which takes twice its size. */
export const startArchive: StartArchive = async (size, signal) => {
  const home = `${fs.CachesDirectoryPath}/archive`;
  const [tree, target] = [`${home}/tree`, `${home}/archive.zip`];
  await removeIfThere(home);
  const { freeSpace } = await fs.getFSInfo();
  if (freeSpace < 2 * size) {
    throw new NotEnoughSpace(
      `: it needs ${megabytes(2 * size)}, and ${megabytes(freeSpace)} is free`,
    );
  }

  async function prepare(path: string): Promise<string> {
    const whole = `${tree}/${path}`;
    await fs.mkdir(whole.slice(0, whole.lastIndexOf('/')));
    return whole;
  }

  return {
    async addFile(path, { uri, held }, sha256) {
      const copy = await prepare(path);
      if (held) {
        await fs.copyFile(pathOfUri(uri), copy);
      } else if (!(await download(uri, copy, signal))) {
        await removeIfThere(copy);
        return 'unreachable';
      }
      if ((await fs.hash(copy, 'sha256')) !== sha256) {
        await fs.unlink(copy);
        return 'damaged';
      }
      return 'added';
    },

    async addText(path, pieces) {
      const file = await prepare(path);
      await fs.writeFile(file, '');
      for await (const piece of inLargePieces(pieces)) {
        await fs.appendFile(file, piece);
      }
      return fs.hash(file, 'sha256');
    },

    async finish() {
      // Photos and PDFs are compressed already.
      await zip(tree, target, { compressionLevel: NO_COMPRESSION, signal });
      await fs.unlink(tree);
      return uriOfPath(target);
    },

    discard: () => removeIfThere(home),
  };
};
