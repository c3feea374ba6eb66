export * from './resentWork';
export * from './restoration';
