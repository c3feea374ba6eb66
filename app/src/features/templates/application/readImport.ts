import {
  buildTemplate,
  planImport,
  type ImportedTemplate,
  type ImportPlan,
} from '@site-records/domain';
import { messageOf } from '../../../infrastructure/api/serverApi';
import { inSlices } from '../../../infrastructure/breather';

/** A plan, with the template that it makes or else what is wrong with it. */
export interface ImportReading {
  plan: ImportPlan;
  built?: ImportedTemplate;
  problem?: string;
}

export const readPlan = (plan: ImportPlan): Promise<ImportReading> =>
  inSlices(buildTemplate(plan)).then(
    built => ({ plan, built }),
    (error: unknown) => ({ plan, problem: messageOf(error) }),
  );

/** Throws if the file cannot be read at all. */
export const readImport = async (fileName: string, bytes: Uint8Array) =>
  readPlan(await inSlices(planImport(fileName, bytes)));
