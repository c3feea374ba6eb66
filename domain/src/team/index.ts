export * from './company';
export * from './demo';
export * from './invitation';
export * from './member';
export * from './signIn';
