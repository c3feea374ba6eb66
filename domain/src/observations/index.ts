export * from './observation';
