import type { SecretStore } from '../platform';

export const secretStore: SecretStore = {
  read: async name => localStorage.getItem(name),
  write: async (name, value) => localStorage.setItem(name, value),
  erase: async name => localStorage.removeItem(name),
};
