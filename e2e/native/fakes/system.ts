import type NetInfo from '@react-native-community/netinfo';
import type { NetInfoState } from '@react-native-community/netinfo';
import type * as KeepAwake from 'expo-keep-awake';
import type * as SecureStore from 'expo-secure-store';
import type * as DeviceInfo from 'react-native-device-info';
import type * as Permissions from 'react-native-permissions';
import { hardware } from './hardware';

/** The library accepts only these characters in a key. */
function keyOf(name: string, options?: SecureStore.SecureStoreOptions): string {
  if (!/^[\w.-]+$/.test(name)) {
    throw new Error(`Invalid key provided to SecureStore: ${name}`);
  }
  return `${options?.keychainService} ${name}`;
}

export const secureStore = {
  getItemAsync: async (name, options) =>
    hardware.keychain.get(keyOf(name, options)) ?? null,
  setItemAsync: async (name, value, options) =>
    void hardware.keychain.set(keyOf(name, options), value),
  deleteItemAsync: async (name, options) =>
    void hardware.keychain.delete(keyOf(name, options)),
} satisfies Partial<typeof SecureStore>;

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    const tell = () => listener({} as NetInfoState);
    hardware.connectionListeners.add(tell);
    return () => void hardware.connectionListeners.delete(tell);
  },
} satisfies Partial<typeof NetInfo>;

export const keepAwake = {
  async activateKeepAwakeAsync() {
    hardware.awake = true;
    hardware.timesWoken++;
  },
  async deactivateKeepAwake() {
    hardware.awake = false;
  },
} satisfies Partial<typeof KeepAwake>;

export const deviceInfo = {
  getModel: () => 'Sample phone',
  getSystemName: () => 'Sample OS',
  getSystemVersion: () => '1',
  getVersion: () => '0.1.0',
} satisfies Partial<typeof DeviceInfo>;

const cameraStatus = async () =>
  hardware.cameraAllowed ? 'granted' : 'blocked';

export const permissions = {
  check: cameraStatus,
  request: cameraStatus,
} satisfies Partial<typeof Permissions>;
