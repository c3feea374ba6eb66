export * from './checkPdf';
export * from './file';
export * from './fileName';
export * from './ink';
export * from './zipOptions';
export * from './photosOn';
export * from './photoTimes';
