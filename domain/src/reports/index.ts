export * from './conformance';
export * from './reportJob';
