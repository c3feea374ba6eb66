import type { Platform } from '../platform';

/** A phone is one person's, and its records outlive sign-out. */
export const eraseStorage: Platform['eraseStorage'] = undefined;
