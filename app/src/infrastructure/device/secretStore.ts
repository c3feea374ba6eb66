import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SecretStore } from '../platform';

const thisPhoneOnly = {
  keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secretStore: SecretStore = {
  read: name => getItemAsync(name, thisPhoneOnly),
  write: (name, value) => setItemAsync(name, value, thisPhoneOnly),
  erase: name => deleteItemAsync(name, thisPhoneOnly),
};
