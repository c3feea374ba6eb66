export * from './blanks';
export * from './changes';
export * from './editing';
export * from './import';
export * from './problems';
export * from './starters';
