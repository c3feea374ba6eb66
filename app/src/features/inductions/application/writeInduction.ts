import {
  inductionType,
  newInductionCode,
  projectType,
  type Induction,
  type Project,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import type { Seen } from '../../../infrastructure/records/localRecords';

/** The text and the questions always go together, so that a merge never makes a wording that nobody wrote. */
export async function saveInduction(
  { writer }: Device,
  wording: Pick<Induction, 'projectId' | 'contentText' | 'questions'>,
  seen: { id: string; seq: number } | null,
): Promise<void> {
  await (seen
    ? writer.update(inductionType, seen, wording)
    : writer.create(inductionType, wording));
}

export const replaceSiteCode = ({ writer }: Device, project: Seen<Project>) =>
  writer.update(projectType, project, { inductionCode: newInductionCode() });

export const sharePoster = (
  { files }: Device,
  { id, inductionCode }: Project,
) =>
  files.shareFromServer(`/projects/${id}/induction-poster`, { inductionCode });
