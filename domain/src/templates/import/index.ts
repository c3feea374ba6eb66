import { refuse } from '../../errors';
import { allAtOnce, type Steps } from '../../records';
import { readGrids } from '../files/readGrids';
import { buildTemplate } from './buildTemplate';
import { isReadable, meritOfRows, planTables, type ImportPlan } from './tables';

export { checkImportSize } from '../files/readGrids';
export * from './buildTemplate';
export * from './choices';
export { COLUMN_ROLES, type ColumnRole } from './column';
export type { ImportRemark } from './remarks';
export * from './report';
export {
  isReadable,
  type ImportColumn,
  type ImportPlan,
  type ImportTable,
} from './tables';

/** Reads a CSV, tab-separated, Excel or Word file, as far as guessing what its columns hold. */
export function* planImport(
  fileName: string,
  bytes: Uint8Array,
): Steps<ImportPlan> {
  const plan = yield* planTables(
    fileName,
    yield* readGrids(bytes, meritOfRows),
  );
  if (plan.layouts.length === 0 && !plan.tables.some(isReadable)) {
    throw refuse.badFile(
      plan.tables.length > 0
        ? 'This document has no tables. Put the checklist in a table with an Item column, then import it again.'
        : 'This file is empty.',
    );
  }
  return plan;
}

/** The template in a file, with every guess of the importer's left as it is. */
export const importTemplate = (fileName: string, bytes: Uint8Array) =>
  allAtOnce(buildTemplate(allAtOnce(planImport(fileName, bytes))));
