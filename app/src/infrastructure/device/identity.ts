import * as fs from '@dr.pogodin/react-native-fs';
import { newId } from '@site-records/domain';
import {
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';

export const deviceLabel = (): string =>
  `${getModel()}, ${getSystemName()} ${getSystemVersion()}, app ${getVersion()}`;

/** A phone is told its server at sign-in. */
export const fixedServerUrl: string | null = null;

/**
 * Neither system backs its caches folder up, or moves it to a new phone. The keychain would not do:
 * iOS restores "this device only" items to the same phone. If the folder is cleared, a new id costs nothing.
 */
export async function installId(): Promise<string> {
  const path = `${fs.CachesDirectoryPath}/install-id`;
  if (!(await fs.exists(path))) {
    await fs.writeFile(path, newId());
  }
  return fs.readFile(path);
}
