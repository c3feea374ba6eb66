export * from './handout';
export * from './missingPhoto';
export * from './seal';
