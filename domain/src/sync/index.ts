export * from './applyChange';
export * from './checkLinks';
export * from './conflict';
export * from './describeConflict';
export * from './describeValues';
export * from './mergeChange';
export * from './protocol';
