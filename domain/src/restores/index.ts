export * from './resent';
export * from './restoration';
