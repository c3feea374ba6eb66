import { AppState } from 'react-native';
import { startArchive } from '../archive/startArchive';
import { photoPicker } from '../camera/photoPicker';
import { openSqlite } from '../database/openSqlite';
import { watchConnection } from '../device/connection';
import { eraseStorage } from '../device/eraseStorage';
import { deviceLabel, fixedServerUrl, installId } from '../device/identity';
import { secretStore } from '../device/secretStore';
import { whileAwake } from '../device/whileAwake';
import { documentPicker } from '../files/documentPicker';
import { openFileStorage } from '../files/fileStorage';
import type { Platform } from '../platform';
import { shareFile } from '../sharing/shareFile';
import { shareText } from '../sharing/shareText';

/** The phone's adapters, or in the browser their `.web` twins. */
export const appPlatform: Platform = {
  openSqlite,
  openFileStorage,
  eraseStorage,
  secrets: secretStore,
  photos: photoPicker,
  documents: documentPicker,
  share: shareFile,
  shareText,
  startArchive,
  watchConnection,
  isInFront: () => AppState.currentState !== 'background',
  whileAwake,
  installId,
  deviceLabel,
  serverUrl: fixedServerUrl,
  fetch: (url, init) => fetch(url, init),
  now: () => new Date(),
};
