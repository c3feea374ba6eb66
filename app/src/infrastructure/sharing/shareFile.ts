import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import { newId } from '@site-records/domain';
import Share from 'react-native-share';
import { pathOfUri } from '../files/paths';
import type { SharedFile } from '../platform';

/** The share sheet names a file by its path, so it gets a copy under the readable name. */
export async function shareFile({ uri, fileName, mediaType }: SharedFile) {
  const folder = `${CachesDirectoryPath}/shared/${newId()}`;
  await mkdir(folder);
  await copyFile(pathOfUri(uri), `${folder}/${fileName}`);
  await Share.open({
    url: `file://${encodeURI(folder)}/${encodeURIComponent(fileName)}`,
    type: mediaType,
    failOnCancel: false,
  });
}
