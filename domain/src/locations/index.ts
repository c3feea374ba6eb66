export * from './locate';
export * from './location';
export * from './names';
export * from './planLocations';
export * from './readLocations';
export * from './tree';
