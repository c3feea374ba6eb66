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
  type SiteRecord,
} from '../../records';
import { recordTypeOf } from '../../registry';
import { filesToSeal } from '../../seals';
import type { Edit } from '../changeContext';
import { mustBeOwn } from './ownSignatures';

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
  /** Set for a countersignature that came with a signature: its signer may only be repeating what a restore has lost. */
  mayRepeat?: boolean;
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

/** So that a PDF which will not open supersedes nothing, and releases no hold point. */
async function checkNotRefused(
  links: readonly FileLink[],
  reader: RecordReader,
) {
  for (const { id, label, fileKinds } of links) {
    const file = fileKinds.includes('pdf') && (await reader.get(fileType, id));
    if (file && file.refused) {
      throw refuse.badFile(`${label}: ${file.refused}`);
    }
  }
}

/** The record's claims on the files that the change adds, checked against those that have arrived. */
export async function claimFiles(
  edit: Edit,
  files: readonly FileLink[],
  record: SiteRecord,
  projectId: string | null,
): Promise<FileClaim[]> {
  const { type, before, patch, actor, reader, server } = edit;
  const had = new Set(
    before && files.length > 0
      ? linksOf(type.fields, before).files.map(file => file.id)
      : [],
  );
  const own = mustBeOwn(edit, record);
  const added = files.filter(({ id }) => !had.has(id) || own.has(id));
  const signing = patch.locked === true && record !== before;
  if (!server?.receipt.first) {
    await checkNotRefused(signing ? filesToSeal(type, record) : added, reader);
  }
  const claims = claimsOf(added, projectId, actor).map(claim =>
    own.has(claim.id)
      ? {
          ...claim,
          ownOnly: true,
          mayRepeat:
            signing && !claim.ownOnly && claim.id !== patch.signatureImageId,
        }
      : claim,
  );
  await checkClaims(claims, reader);
  return claims;
}
