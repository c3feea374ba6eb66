export * from './drawing';
export * from './revisions';
