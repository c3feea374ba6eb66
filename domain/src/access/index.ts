export * from './actors';
export * from './policy';
export * from './shown';
