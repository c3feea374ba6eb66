import { refuse } from '../errors';
import { fileType } from '../files';
import {
  ADMINS,
  defineRecord,
  dotted,
  field,
  whole,
  type RecordOf,
  type RecordReader,
} from '../records';
import {
  latestRevisions,
  revisionsField,
  spellOutRevisions,
  supersededFirst,
  type Revision,
} from './revisions';

const fields = {
  projectId: field.project(),
  number: field.text('Number'),
  title: field.note('Title', { long: false }),
  revisions: revisionsField,
  currentRev: field.text('Current revision').serverSet(),
  /** Labels can repeat, so this says which revision `currentRev` is. */
  currentRevisionId: field.key('Current revision id').serverSet(),
};

export type Drawing = RecordOf<typeof fields>;

/** The current revision is the latest whose file has arrived, whatever its label. Until one has, it is the first. */
export async function settleCurrentRevision(
  drawing: Drawing,
  reader: RecordReader,
): Promise<Drawing> {
  const { revisions } = drawing;
  for (const revision of [...revisions].reverse()) {
    if (
      revision === revisions[0] ||
      revision.id === drawing.currentRevisionId ||
      (await reader.get(fileType, revision.fileId))?.uploaded
    ) {
      return {
        ...drawing,
        currentRev: revision.rev,
        currentRevisionId: revision.id,
      };
    }
  }
  return drawing;
}

export interface DrawingStanding {
  current: Revision;
  /** A later revision that is still on the device that uploaded it. */
  arriving: Revision | undefined;
  /** Newest first. */
  superseded: Revision[];
  /** Revisions that each claim to be the latest, for an admin to choose between. None is superseded. */
  rivals: Revision[];
}

/** How a drawing stands on one device, where that device's own uploads count before the server has them. */
export function drawingStanding(
  drawing: Drawing,
  ownFileIds: ReadonlySet<string> = new Set(),
): DrawingStanding {
  const { revisions, currentRevisionId } = drawing;
  const newestFirst = [...revisions].reverse();
  const place = newestFirst.findIndex(
    ({ id, fileId }) => id === currentRevisionId || ownFileIds.has(fileId),
  );
  const current = newestFirst[place];
  if (!current) {
    throw new Error('This drawing has no current revision.');
  }
  // Choosing between rivals lists the chosen file a second time.
  const latest = latestRevisions(drawing);
  const listed = new Set([current, ...latest].map(({ fileId }) => fileId));
  return {
    current,
    arriving: place > 0 ? newestFirst[0] : undefined,
    superseded: newestFirst
      .slice(place)
      .filter(({ fileId }) => !listed.has(fileId) && listed.add(fileId)),
    rivals: latest.length > 1 ? latest : [],
  };
}

/** "A-101", "a 101" and "A101" are one drawing. */
const numberKey = ({ number }: Drawing) =>
  number
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\s|(?<=\D)[-_–]/g, '')
    .slice(0, 200);

export const drawingType = defineRecord(fields, {
  table: 'drawing',
  noun: 'drawing',
  title: drawing => dotted(drawing.number, drawing.title),
  writers: ADMINS,
  withdrawable: true,
  grants: { subcontractor: { reads: whole } },
  indexes: { number: numberKey },
  expand: (payload, _id, before) => spellOutRevisions(payload, before),
  async rules(drawing, { reader }): Promise<Drawing> {
    const { id, projectId } = drawing;
    const alike = await reader.list(drawingType, {
      projectId,
      by: { number: numberKey(drawing) },
    });
    const twin = alike.find(other => other.id !== id);
    if (twin) {
      throw refuse.invalid(
        `${twin.number} is already listed. Open it, and upload a new revision there.`,
      );
    }
    const revisions = supersededFirst(drawing);
    return settleCurrentRevision({ ...drawing, revisions }, reader);
  },
  diary: drawing =>
    drawing.revisions.map(({ id, rev, uploadedAt, uploadedBy }) => ({
      key: `revision ${id}`,
      kind: 'drawingRevised',
      at: uploadedAt,
      by: uploadedBy,
      describe: () => ({
        title: `Drawing issued: ${drawing.number} rev ${rev}`,
        detail: drawing.title,
      }),
    })),
});
