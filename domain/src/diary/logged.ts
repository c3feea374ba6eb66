import type { RecordType } from '../records';
import type { Correctable } from './correctable';
import { delayType } from './delay';
import { deliveryType } from './delivery';
import { siteInstructionType } from './instruction';
import { sitePhotoType } from './sitePhoto';

/** The records that people log in the diary itself. */
export const LOGGED_TYPES: readonly RecordType<Correctable>[] = [
  delayType,
  deliveryType,
  siteInstructionType,
  sitePhotoType,
];
