import {
  newInductionCode,
  projectType,
  type Project,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';

export const deviceTimeZone = (): string =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;

export const createProject = (
  { writer }: Device,
  project: Pick<Project, 'name' | 'siteAddress' | 'startDate' | 'timeZone'>,
): Promise<string> =>
  writer.create(projectType, { ...project, inductionCode: newInductionCode() });
