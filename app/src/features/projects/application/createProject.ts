import { newInductionCode, projectType } from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import type { ProjectDetails } from './manageProject';

export const deviceTimeZone = (): string =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;

export const createProject = (
  { writer }: Device,
  project: ProjectDetails,
): Promise<string> =>
  writer.create(projectType, { ...project, inductionCode: newInductionCode() });
