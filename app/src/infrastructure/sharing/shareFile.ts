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
export async function shareFile({ uri, fileName, mediaType }: SharedFile) {
  const home = `${fs.CachesDirectoryPath}/shared`;
  const { mtime, size } = await fs.stat(pathOfUri(uri));
  // Sharing an archive again takes no more room, and two files of one name stay apart.
  const folder = `${home}/${Number(mtime)}-${size}`;
  const copy = `${folder}/${fileName}`;
  await removeIfThere(folder);
  await fs.mkdir(folder);
  await clearOldCopies(home);
  await fs.copyFile(pathOfUri(uri), copy);
  await Share.open({
    url: uriOfPath(copy),
    type: mediaType,
    failOnCancel: false,
  });
}
