import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { pathOfUri, uriOfPath } from '../files/paths';
import { removeIfThere } from '../files/removeIfThere';
import type { SharedFile } from '../platform';

/** On Android the receiving app reads the copy in its own time, after the sheet has closed. */
const KEPT_MS = 24 * 60 * 60 * 1000;

async function clearOldCopies(home: string) {
  for (const { path, mtime } of await fs.readDir(home)) {
    if (Date.now() - Number(mtime) > KEPT_MS) {
      await fs.unlink(path);
    }
  }
}

/** The share sheet names a file by its path, so it gets a copy under the readable name. */
async function namedCopy({ uri, fileName }: SharedFile, home: string) {
  const { mtime, size } = await fs.stat(pathOfUri(uri));
  // Sharing an archive again takes no more room, and two files of one name stay apart.
  const folder = `${home}/${Number(mtime)}-${size}`;
  const copy = `${folder}/${fileName}`;
  await removeIfThere(copy);
  await fs.mkdir(folder);
  await fs.copyFile(pathOfUri(uri), copy);
  return uriOfPath(copy);
}

/** Several files must be of one type. */
export async function shareFile(first: SharedFile, ...more: SharedFile[]) {
  const home = `${fs.CachesDirectoryPath}/shared`;
  await fs.mkdir(home);
  await clearOldCopies(home);
  const urls = [];
  for (const file of [first, ...more]) {
    urls.push(await namedCopy(file, home));
  }
  await Share.open({
    ...(more.length > 0 ? { urls } : { url: urls[0] }),
    type: first.mediaType,
    failOnCancel: false,
  });
}
