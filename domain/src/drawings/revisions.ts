import {
  entryKey,
  field,
  isBag,
  type Bag,
  type InputsOf,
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

/** After a restore, devices resend in any order, so a revision can arrive after the one that superseded it. */
function supersededFirst(arrived: readonly Revision[]): Revision[] {
  const waiting = new Map(arrived.map(one => [one.id, one]));
  const take = (id: string): Revision[] => {
    const revision = waiting.get(id);
    waiting.delete(id);
    return revision ? [...revision.supersedes.flatMap(take), revision] : [];
  };
  return arrived.flatMap(({ id }) => take(id));
}

/** Each follows those that it supersedes, and otherwise those that the server received first. None is ever taken away. */
export const revisionsField = field
  .list(field.group('Revisions', revisionFields), {
    min: 1,
    max: MOST_REVISIONS,
  })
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
      return supersededFirst([...current, ...(added as Revision[])]);
    },
  );

/** Those that no other supersedes. There are several where two admins uploaded unaware of each other. */
export function latestRevisions(revisions: readonly Revision[]): Revision[] {
  const superseded = new Set(revisions.flatMap(({ supersedes }) => supersedes));
  return revisions.filter(({ id }) => !superseded.has(id));
}

/** A revision that does not say what it supersedes follows the one before it. */
export function spellOutRevisions(
  payload: Bag,
  standing: readonly Revision[] = [],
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
