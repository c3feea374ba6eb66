export * from './siteTime';
