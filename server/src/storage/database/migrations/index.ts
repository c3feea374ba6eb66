import type { Migration } from 'kysely';
import { records } from './001-records';
import { access } from './002-access';
import { sealing } from './003-sealing';
import { indexesAndShares } from './004-indexes-and-shares';
import { restores } from './006-restores';
import { mail } from './007-mail';
import { uploadParts } from './008-upload-parts';
import { reports } from './009-reports';

/** Applied in the order of their names. A released migration never changes. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-records': records,
  '002-access': access,
  '003-sealing': sealing,
  '004-indexes-and-shares': indexesAndShares,
  '006-restores': restores,
  '007-mail': mail,
  '008-upload-parts': uploadParts,
  '009-reports': reports,
};
