import { derivedId } from '../records';

export const stageResultId = (itpId: string, stageId: string) =>
  derivedId(itpId, stageId);
