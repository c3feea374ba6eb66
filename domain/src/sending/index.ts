export * from './clientCopy';
export * from './clientView';
export * from './dispatch';
export * from './internalMark';
export * from './phoneNumbers';
export * from './recipient';
export * from './undelivered';
