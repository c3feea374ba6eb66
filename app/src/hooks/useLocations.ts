import { LocationTree, readLocationTree } from '@site-records/domain';
import { useRead } from './useRead';

const NONE = new LocationTree([]);

/** The project's locations; none until they are read. */
export const useLocations = (projectId: string): LocationTree =>
  useRead(readLocationTree, projectId).data ?? NONE;
