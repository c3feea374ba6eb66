import { refuse } from '../../errors';
import { fileType, type SiteFile } from '../../files';
import {
  indexKeys,
  isStaff,
  linksOf,
  type Actor,
  type FileLink,
  type RecordLink,
  type RecordReader,
} from '../../records';
import { recordTypeOf } from '../../registry';
import type { Edit } from '../changeContext';

/** Checks that each linked record has arrived, and returns the projects that they belong to. */
export async function linkedProjects(
  links: readonly RecordLink[],
  reader: RecordReader,
): Promise<Set<string>> {
  const projectIds = new Set<string>();
  for (const { table, id } of links) {
    const type = recordTypeOf(table);
    const record = await reader.get(type, id);
    if (!record) {
      throw refuse.waitingFor(`the ${type.noun} that this refers to`);
    }
    const { projectId } = indexKeys(type, record);
    if (projectId) {
      projectIds.add(projectId);
    }
  }
  return projectIds;
}

export function checkSameProject(
  { type }: Edit,
  projectId: string | null,
  linked: ReadonlySet<string>,
): void {
  if (projectId && [...linked].some(other => other !== projectId)) {
    throw refuse.invalid(`This ${type.noun} refers to another project.`);
  }
}

/** A record's use of a file, which may arrive before the file does. */
export interface FileClaim extends Pick<FileLink, 'id' | 'fileKinds'> {
  projectId: string | null;
  claimedBy: string;
  /** Whether the file must be that member's own upload. */
  ownOnly: boolean;
}

export const claimsOf = (
  links: readonly FileLink[],
  projectId: string | null,
  actor: Actor,
): FileClaim[] =>
  links.map(({ id, fileKinds }) => ({
    id,
    fileKinds,
    projectId,
    claimedBy: actor.memberId,
    // Otherwise they could read any file by attaching it to a record that is shared with them.
    ownOnly: !isStaff(actor) && actor.role !== 'visitor',
  }));

export const claimFits = (claim: FileClaim, file: SiteFile): boolean =>
  claim.fileKinds.includes(file.kind) &&
  (claim.projectId ?? file.projectId) === file.projectId &&
  (!claim.ownOnly || claim.claimedBy === file.createdBy);

export async function checkClaims(
  claims: readonly FileClaim[],
  reader: RecordReader,
): Promise<void> {
  for (const claim of claims) {
    const file = await reader.get(fileType, claim.id);
    if (file && !claimFits(claim, file)) {
      throw refuse.notAllowed(
        `File ${claim.id} is of another kind, project or owner.`,
      );
    }
  }
}

/** The record's claims on the files that the change adds, checked against those that have arrived. */
export async function claimFiles(
  { type, before, actor, reader }: Edit,
  files: readonly FileLink[],
  projectId: string | null,
): Promise<FileClaim[]> {
  const had = new Set(
    before && files.length > 0
      ? linksOf(type.fields, before).files.map(file => file.id)
      : [],
  );
  const added = files.filter(file => !had.has(file.id));
  const claims = claimsOf(added, projectId, actor);
  await checkClaims(claims, reader);
  return claims;
}
