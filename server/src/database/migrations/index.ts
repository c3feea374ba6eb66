import type { Migration } from 'kysely';
import { records } from './001-records';

/** Applied in the order of their names. A released migration never changes. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-records': records,
};
