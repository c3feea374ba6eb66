import {
  entryKey,
  field,
  isBag,
  type Bag,
  type InputsOf,
  type SiteRecord,
  type ValuesOf,
} from '../records';

const MOST_REVISIONS = 1000;

export const revisionFields = {
  id: field.key(),
  rev: field.text('Revision'),
  fileId: field.file('PDF', 'drawing', 'pdf'),
  /** The ids of the revisions that its uploader took to be the latest. */
  supersedes: field.list(field.key('Supersedes'), { max: MOST_REVISIONS }),
  uploadedAt: field.instant('Uploaded').orElse(() => ''),
  uploadedBy: field.member('Uploaded by').serverSet(),
};

export type Revision = ValuesOf<typeof revisionFields>;

/** The "2" of "Rev 2", "Rev.2" or "Revision 2". */
export const bareRevision = (typed: string) =>
  typed.replace(/^rev(ision)?([\s.:#-]+(?=\w)|(?=\d|[a-z]\d*$))/i, '');

export interface Revised extends Pick<SiteRecord, 'withdrawnParts'> {
  revisions: readonly Revision[];
}

/** Gives the ids that a revision supersedes. A withdrawn one stands for those that it superseded. */
function superseding({ withdrawnParts = [] }: Omit<Revised, 'revisions'>) {
  const withdrawn = new Map(
    withdrawnParts.map(({ id, value }) => [id, value as Revision]),
  );
  return ({ supersedes }: Revision) => {
    const ids = new Set(supersedes);
    // A set's loop also visits what is added during it.
    for (const id of ids) {
      withdrawn.get(id)?.supersedes.forEach(earlier => ids.add(earlier));
    }
    return [...ids];
  };
}

/** A revision can arrive, or be put back, after the one that superseded it. */
export function supersededFirst(drawing: Revised): Revision[] {
  const supersededBy = superseding(drawing);
  const waiting = new Map(drawing.revisions.map(one => [one.id, one]));
  const take = (id: string): Revision[] => {
    const revision = waiting.get(id);
    waiting.delete(id);
    return revision ? [...supersededBy(revision).flatMap(take), revision] : [];
  };
  return drawing.revisions.flatMap(({ id }) => take(id));
}

/** Each follows those that it supersedes, and otherwise those that the server received first. */
export const revisionsField = field
  .list(field.group('Revisions', revisionFields), {
    min: 1,
    max: MOST_REVISIONS,
  })
  .withdrawable()
  .mergedBy<InputsOf<typeof revisionFields>[]>(
    (current = [], incoming, { origin }) => {
      const known = new Set<unknown>(current.map(({ id }) => id));
      const added = incoming
        .filter(({ id }) => !known.has(id))
        .map(revision => ({
          ...revision,
          uploadedAt: revision.uploadedAt || origin.at,
          uploadedBy: origin.stamp.by,
        }));
      return supersededFirst({
        revisions: [...current, ...(added as Revision[])],
      });
    },
  );

/** Those that no other supersedes. There are several where two admins uploaded unaware of each other. */
export function latestRevisions(drawing: Revised): Revision[] {
  const { revisions } = drawing;
  const superseded = new Set(revisions.flatMap(superseding(drawing)));
  return revisions.filter(({ id }) => !superseded.has(id));
}

/** A revision that does not say what it supersedes follows the one before it. */
export function spellOutRevisions(
  payload: Bag,
  standing: Revised = { revisions: [] },
): Bag {
  const { revisions } = payload;
  if (!Array.isArray(revisions) || !revisions.every(isBag)) {
    return payload;
  }
  const ids = revisions.map(
    ({ id, rev, fileId }) => id ?? entryKey({ rev, fileId }),
  );
  const latest = latestRevisions(standing).map(({ id }) => id);
  return {
    ...payload,
    revisions: revisions.map((revision, index) => ({
      id: ids[index],
      supersedes: index === 0 ? latest : [ids[index - 1]],
      ...revision,
    })),
  };
}
