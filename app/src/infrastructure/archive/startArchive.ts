import * as fs from '@dr.pogodin/react-native-fs';
import { MEGABYTE } from '@site-records/domain';
import { NO_COMPRESSION, zip } from 'react-native-zip-archive';
import { pathOfUri, uriOfPath } from '../files/paths';
import {
  inLargePieces,
  NotEnoughSpace,
  type StartArchive,
} from './archiveWriter';

const megabytes = (bytes: number) => `${Math.ceil(bytes / MEGABYTE)} MB`;

async function removeIfThere(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Says whether the server sent the file. */
async function download(fromUrl: string, toFile: string, signal: AbortSignal) {
  const { jobId, promise } = fs.downloadFile({ fromUrl, toFile });
  const stop = () => fs.stopDownload(jobId);
  signal.addEventListener('abort', stop);
  const reply = await promise.catch(() => null);
  signal.removeEventListener('abort', stop);
  return reply?.statusCode === 200;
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
