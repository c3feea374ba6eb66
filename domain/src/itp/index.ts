export * from './checklist';
export * from './itp';
export * from './results';
export * from './signing';
export * from './signOff';
export * from './stageResult';
export * from './template';
