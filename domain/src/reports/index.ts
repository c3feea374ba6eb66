export * from './reportJob';
