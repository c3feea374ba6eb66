import type { Migration } from 'kysely';
import { records } from './001-records';
import { erasure } from './005-erasure';
import { rateLimits } from './006-rate-limits';

/** Applied in the order of their names. A released migration never changes. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-records': records,
  '005-erasure': erasure,
  '006-rate-limits': rateLimits,
};
