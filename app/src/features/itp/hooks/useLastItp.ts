import { useFact } from '../../../hooks/useFact';

/** The ITP last opened on this device, in one project. */
export const useLastItpId = (projectId: string | undefined) =>
  useFact<string>(`lastItpId ${projectId}`);
