import * as fs from '@dr.pogodin/react-native-fs';
import { newId } from '@site-records/domain';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SecretStore } from '../platform';

/** The iOS keychain outlives the app. Without an id for each install, whoever installed it next would be signed in. */
async function thisInstallOnly() {
  const path = `${fs.DocumentDirectoryPath}/install-id`;
  if (!(await fs.exists(path))) {
    await fs.writeFile(path, newId());
  }
  return {
    keychainService: `site-records-${await fs.readFile(path)}`,
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  };
}

export const secretStore: SecretStore = {
  read: async name => getItemAsync(name, await thisInstallOnly()),
  write: async (name, value) =>
    setItemAsync(name, value, await thisInstallOnly()),
  erase: async name => deleteItemAsync(name, await thisInstallOnly()),
};
