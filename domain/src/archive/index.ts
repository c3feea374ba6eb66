export { csvLines, type Cell } from './csv';
export * from './downloadLinks';
export { rangeInWords } from './indexPage';
export type { PlacedFile } from './layout';
export { isOfProject } from './recordCache';
export * from './manifest';
export * from './plan';
export { isWithin, type ArchiveScope, type DateRange } from './selection';
export type { ArchiveSource, Scratch, ScratchRow } from './sources';
