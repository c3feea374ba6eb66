export * from './deletion';
export * from './project';
