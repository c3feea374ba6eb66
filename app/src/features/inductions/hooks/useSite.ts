import { useRead } from '../../../hooks/useRead';
import { readSite } from '../application/readInductions';

export const useSite = (projectId: string) => useRead(readSite, projectId);
