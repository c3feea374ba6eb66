export * from './file';
export * from './fileName';
