import type { Migration } from 'kysely';
import { records } from './001-records';
import { views } from './002-views';
import { sealing } from './003-sealing';
import { erasure } from './005-erasure';
import { rateLimits } from './006-rate-limits';

/** Applied in the order of their names. A released migration never changes. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-records': records,
  '002-views': views,
  '003-sealing': sealing,
  '005-erasure': erasure,
  '006-rate-limits': rateLimits,
};
