import { newInductionCode, projectType } from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import type { ProjectBasics } from './manageProject';

export const createProject = (
  { writer }: Device,
  project: ProjectBasics,
): Promise<string> =>
  writer.create(projectType, { ...project, inductionCode: newInductionCode() });
