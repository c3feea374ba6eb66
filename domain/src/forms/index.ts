export * from './formEntry';
export * from './formTemplate';
export * from './questions';
