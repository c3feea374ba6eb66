export type { Pause } from './batches';
export { isOfProject } from './catalogue';
export { csvLines, type Cell } from './csv';
export * from './downloadLinks';
export { rangeInWords } from './indexPage';
export type { PlacedFile } from './layout';
export * from './manifest';
export * from './plan';
export { isWithin, type ArchiveScope, type DateRange } from './selection';
