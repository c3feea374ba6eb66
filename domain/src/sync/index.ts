export * from './applyChange';
export * from './checkLinks';
export * from './conflict';
export * from './mergeChange';
export * from './protocol';
