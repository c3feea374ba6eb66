import type { ReactNode } from 'react';

/** A phone's storage is always the app's own. The browser's twin of this has conditions. */
export const StorageGate = ({ children }: { children: ReactNode }) => children;
