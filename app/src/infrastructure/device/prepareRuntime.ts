import { getRandomValues } from 'expo-crypto';

// Hermes has no `crypto`, and ids need it.
Object.assign(globalThis, { crypto: { getRandomValues } });
