export * from './company';
export * from './demo';
export * from './member';
export * from './signIn';
