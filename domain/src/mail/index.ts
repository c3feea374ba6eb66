export * from './mail';
export * from './news';
