import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { getRandomValues } from 'expo-crypto';

// Hermes has no `crypto`, and ids need it.
Object.assign(globalThis, { crypto: { getRandomValues } });

// Expo's decoder knows only UTF-8, and Excel saves text as Windows-1252 and UTF-16 too.
Object.assign(globalThis, { TextDecoder });
