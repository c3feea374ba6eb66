import { refuse } from '../errors';
import {
  failsKnownSchema,
  itpType,
  readFailsKnown,
  readFamily,
  type FailsKnown,
} from '../itp';
import { followLocation, locatedFields, locationOf } from '../locations';
import {
  defineRecord,
  dotted,
  field,
  onlyFields,
  STAFF,
  whole,
  type Clash,
  type DiaryEvent,
  type RecordOf,
  type RecordReader,
  type RuleContext,
} from '../records';
import { spellOutHistory } from './shorthand';
import { isSourceSigned, statusAtReceiptField } from './statusAtReceipt';
import {
  DEFECT_STATUSES,
  defectSteps,
  mayMoveDefectTo,
  type DefectStatus,
} from './steps';

/** What someone adds to a defect's history, with or without a step. */
export const defectUpdateFields = {
  note: field.note('Note'),
  photoIds: field.files('Photos', 'photo'),
};

const fields = {
  projectId: field.project(),
  title: field.text('Title'),
  ...locatedFields,
  note: field.note('Note').addedLater(),
  photoIds: field.files('Photos', 'photo'),
  assigneeMemberId: field.member('Assignee').optional(),
  dueDate: field.date('Due date').optional(),
  sourceItpId: field.ref('ITP', 'itp').optional().fixed(),
  sourceStageId: field.key('ITP stage').optional().fixed(),
  sourceWalkId: field
    .ref('Safety walk', 'safetyWalk')
    .optional()
    .fixed()
    .addedLater(),
  /** Of the ITP's stage, or of the walk. */
  sourceItemId: field.key('ITP item').optional().fixed(),
  /** Sent with a closing, and kept from the last one. */
  failsKnown: field
    .data<FailsKnown>('Fails known at closing', failsKnownSchema)
    .optional()
    .mergedBy<FailsKnown | null>((current = null) => current)
    .secret()
    .bookkeeping()
    .addedLater(),
  /** An entry whose `from` and `status` are the same adds a note or photos. */
  history: field.log('History', {
    from: field.choice('From', DEFECT_STATUSES),
    status: field.choice('Status', DEFECT_STATUSES),
    ...defectUpdateFields,
  }),
  status: field
    .choice('Status', DEFECT_STATUSES)
    .orElse(() => 'open')
    .serverSet(),
  statusAtReceipt: statusAtReceiptField,
  closedBy: field.member('Closed by').optional().serverSet(),
  closedAt: field.instant('Closed').optional().serverSet(),
};

export type Defect = RecordOf<typeof fields>;

/** `today` is the site's date. A defect is not late on the day that it is due. */
export const isDefectOverdue = ({ status, dueDate }: Defect, today: string) =>
  status !== 'closed' && dueDate !== null && dueDate < today;

type DefectEntry = Defect['history'][number];

const stepNotTaken = (defect: Defect, entry: DefectEntry): Clash => ({
  reason: 'moved_on',
  path: 'status',
  label: 'Status',
  standing: defect.status,
  standingBy:
    defect.history.filter(({ from, status }) => from !== status).at(-1)?.by ??
    null,
  other: entry.status,
  otherBy: entry.by,
  restore: null,
});

/** Takes the entry's step from wherever the defect now stands. If it cannot be taken from there, its note and photos are still kept. */
function step(
  defect: Defect,
  entry: DefectEntry,
  { actor: { role }, lose }: RuleContext<Defect>,
): Defect {
  const { from, status, note } = entry;
  if (from !== status && !mayMoveDefectTo(role, status)) {
    throw refuse.notAllowed(
      'Only an admin or member closes or reopens a defect.',
    );
  }
  if (from !== status && !defectSteps(from, role).includes(status)) {
    throw refuse.invalid(
      `A defect cannot go from ${DEFECT_STATUSES[from]} to ${DEFECT_STATUSES[status]}.`,
    );
  }
  if (from !== status && status === 'open' && !note.trim()) {
    throw refuse.invalid('Reopening a defect needs a note.');
  }
  if (from === status || !defectSteps(defect.status, role).includes(status)) {
    if (from !== status && status !== defect.status) {
      lose(stepNotTaken(defect, entry));
    }
    const unmoved = { ...entry, from: defect.status, status: defect.status };
    return { ...defect, history: [...defect.history, unmoved] };
  }
  const closed = status === 'closed';
  return {
    ...defect,
    status,
    history: [...defect.history, { ...entry, from: defect.status }],
    closedBy: closed ? entry.by : null,
    closedAt: closed ? entry.at : null,
  };
}

/** The Fails that closing this defect now would answer; null unless it was raised on an ITP's item. */
export async function failsKnownAtClosing(
  reader: RecordReader,
  { sourceItpId, sourceStageId: stageId, sourceItemId: itemId }: Defect,
  claimed?: FailsKnown,
): Promise<FailsKnown | null> {
  if (!sourceItpId || !stageId || !itemId) {
    return null;
  }
  const family = await readFamily(reader, sourceItpId);
  return (await readFailsKnown(reader, family))({ stageId, itemId }, claimed);
}

/** One that is raised on an ITP's lot is at that ITP's location, whatever it is called by now. */
async function locate(defect: Defect, context: RuleContext<Defect>) {
  const { before, reader } = context;
  const itp =
    !before &&
    defect.sourceItpId &&
    (await reader.get(itpType, defect.sourceItpId));
  return itp && itp.location === defect.location
    ? { ...defect, locationId: locationOf(itp) }
    : followLocation(defect, context);
}

const DIARY_STEPS: Partial<
  Record<DefectStatus, [kind: string, title: string]>
> = {
  ready_for_check: ['defectReady', 'Defect ready for check'],
  closed: ['defectClosed', 'Defect closed'],
  open: ['defectReopened', 'Defect reopened'],
};

function defectEvents(defect: Defect): DiaryEvent[] {
  const saying = (title: string) => () => ({
    title,
    detail: dotted(defect.title, defect.location),
  });
  const raised = {
    key: 'raised',
    kind: 'defectRaised',
    at: defect.createdAt,
    by: defect.createdBy,
    photoIds: defect.photoIds,
    describe: saying('Defect raised'),
  };
  const moves = defect.history.flatMap(
    ({ id, from, status, at, by, photoIds }) => {
      const [kind, title] =
        (from !== status && DIARY_STEPS[status]) ||
        (photoIds.length > 0 ? ['defectPhotos', 'Defect photos added'] : []);
      return kind && title
        ? [
            {
              key: `step ${id}`,
              kind,
              at,
              by,
              photoIds,
              describe: saying(title),
            },
          ]
        : [];
    },
  );
  return [raised, ...moves];
}

/** One that was raised by mistake is nobody's, and so opens its project to nobody. */
const assignee = ({ withdrawn, assigneeMemberId }: Defect) =>
  withdrawn ? null : assigneeMemberId;

export const defectType = defineRecord(fields, {
  table: 'defect',
  noun: 'defect',
  title: defect => defect.title,
  writers: STAFF,
  grants: {
    subcontractor: {
      onlyFor: assignee,
      reads: whole,
      changes: onlyFields('history', 'photoIds', 'withdrawPart', 'putBackPart'),
    },
  },
  assignee,
  indexes: {
    sourceItpId: defect => defect.sourceItpId,
    sourceWalkId: defect => defect.sourceWalkId,
    assignee: defect => defect.assigneeMemberId,
  },
  withdrawable: true,
  isClosed: defect => defect.status === 'closed',
  expand: (payload, id, before) =>
    spellOutHistory(payload, id, before?.status ?? 'open'),
  async rules(defect, context) {
    const { before, patch, reader } = context;
    const settled = defect.history.slice(0, before?.history.length ?? 0);
    const moved = defect.history
      .slice(settled.length)
      .reduce<Defect>((next, entry) => step(next, entry, context), {
        ...(await locate(defect, context)),
        history: settled,
      });
    if (!moved.statusAtReceipt && (await isSourceSigned(reader, moved))) {
      moved.statusAtReceipt = before?.status ?? 'unraised';
    }
    const closed = moved.history
      .slice(settled.length)
      .some(({ from, status }) => status === 'closed' && from !== status);
    const claimed = (patch.failsKnown ?? undefined) as FailsKnown | undefined;
    return closed
      ? {
          ...moved,
          failsKnown: await failsKnownAtClosing(reader, moved, claimed),
        }
      : moved;
  },
  diary: defectEvents,
});
