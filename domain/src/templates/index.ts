export * from './blanks';
export * from './changes';
export * from './editing';
export * from './import';
export * from './points';
export * from './problems';
export * from './starters';
export * from './tidying';
