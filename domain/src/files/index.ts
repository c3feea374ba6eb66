export * from './file';
export * from './fileName';
export * from './pdfHeader';
