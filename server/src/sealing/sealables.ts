import { sealableStage } from './documents/stage';
import type { Sealable } from './sealable';

/** Everything that is sealed once it is locked. */
const SEALABLES: Sealable[] = [sealableStage];

export const sealableFor = (table: string) =>
  SEALABLES.find(({ type }) => type.table === table);
