import {
  bareRevision,
  drawingStanding,
  drawingType,
  latestRevisions,
  newId,
  type Drawing,
  type Revision,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import { readOwnFiles } from '../../../infrastructure/files/ownFiles';
import type {
  LocalRecords,
  Seen,
} from '../../../infrastructure/records/localRecords';

type Upload = Pick<Revision, 'rev' | 'fileId'>;

export const addDrawing = (
  { writer }: Device,
  {
    rev,
    fileId,
    ...drawing
  }: Upload & Pick<Drawing, 'projectId' | 'number' | 'title'>,
) =>
  writer.create(drawingType, {
    ...drawing,
    revisions: [
      { id: newId(), rev: bareRevision(rev), fileId, supersedes: [] },
    ],
  });

/** Supersedes every revision that this admin can see. That also settles which of two rivals is current. */
export function addRevision(
  { writer }: Device,
  drawing: Seen<Drawing>,
  { rev, fileId }: Upload,
) {
  const supersedes = latestRevisions(drawing).map(({ id }) => id);
  return writer.update(drawingType, drawing, {
    revisions: [{ id: newId(), rev: bareRevision(rev), fileId, supersedes }],
  });
}

async function withStanding(records: LocalRecords, drawings: Seen<Drawing>[]) {
  const own = await readOwnFiles(records, {
    kind: 'drawing',
    states: ['pending', 'uploaded'],
  });
  const ownIds = new Set(own.map(({ id }) => id));
  return drawings.map(drawing => ({
    ...drawing,
    ...drawingStanding(
      {
        ...drawing,
        revisions: drawing.revisions.map(one => ({
          ...one,
          rev: bareRevision(one.rev),
        })),
      },
      ownIds,
    ),
  }));
}

export type DrawingInHand = Awaited<ReturnType<typeof withStanding>>[number];

/** Pads each run of digits, so that A-2 sorts before A-10 on every engine. */
const sortKey = ({ number }: Drawing) =>
  number.toUpperCase().replace(/\d+/g, digits => digits.padStart(12, '0'));

/** By number. */
export async function readDrawings(records: LocalRecords, projectId: string) {
  const drawings = await records.list(drawingType, { projectId });
  return withStanding(
    records,
    drawings.sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1)),
  );
}

export async function readDrawing(records: LocalRecords, id: string) {
  const drawing = await records.get(drawingType, id);
  return drawing && (await withStanding(records, [drawing]))[0];
}
