import { sealableDay } from '../diary/sealableDay';
import { sealableStage } from './documents/stage';
import { sealableWalk } from './documents/walk';
import type { Sealable } from './sealable';

/** Everything that is sealed once it is locked. */
const SEALABLES: Sealable[] = [sealableDay, sealableStage, sealableWalk];

export const sealableFor = (table: string) =>
  SEALABLES.find(({ type }) => type.table === table);
