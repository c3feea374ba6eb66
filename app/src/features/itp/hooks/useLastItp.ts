import { useSetting } from '../../../hooks/useSetting';

/** The ITP last opened on this device, in one project. */
export const useLastItpId = (projectId: string | undefined) =>
  useSetting<string>(`lastItpId ${projectId}`);
