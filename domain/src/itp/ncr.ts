import { refuse } from '../errors';
import {
  defineRecord,
  dotted,
  field,
  LIMITS,
  numbered,
  numberFields,
  onlyFields,
  RecordOverlay,
  sameValue,
  STAFF,
  type DiaryEvent,
  type RecordOf,
  type RuleContext,
} from '../records';
import { failsKnownSchema, type FailsKnown } from './failsKnown';
import { itpTitle, itpType, type Itp } from './itp';
import {
  DISPOSITIONS,
  isApproved,
  ncrDecisionsField,
  witnessDecisions,
} from './ncrApproval';
import { followNcrRequests } from './ncrRequests';
import { readFailsKnown, readFamily } from './readLot';
import { needsText } from './signing';
import { signOffFields, witnessSignOff } from './signOff';
import {
  itpSummaryType,
  NCR_STATUSES,
  withStatus,
  type ItpSummary,
} from './summary';
import { readWordings, stageWith } from './wording';

const fields = {
  projectId: field.project().serverSet(),
  ...numberFields,
  itpId: field.ref('ITP', 'itp').fixed(),
  /** Null for one on the whole lot. */
  stageId: field.key('Stage').optional().fixed(),
  /** The item that failed. */
  itemId: field.key('Item').optional().fixed(),
  description: field.text('What is wrong', { long: true }),
  photoIds: field.files('Photos', 'photo'),
  cause: field.note('Cause'),
  disposition: field.choice('Disposition', DISPOSITIONS).optional(),
  proposal: field.note('What is proposed'),
  decisions: ncrDecisionsField,
  action: field.note('Action taken'),
  evidencePhotoIds: field.files('Evidence photos', 'photo'),
  evidencePdfIds: field.files('Evidence PDFs', 'pdf'),
  /** The item's Fails that it is about, and that closing it clears. A later one can be added. */
  failsKnown: field
    .data<FailsKnown>('Fails covered', failsKnownSchema)
    .optional()
    .mergedBy<FailsKnown | null>((current, given) => ({ ...current, ...given }))
    .secret()
    .bookkeeping(),
  /** The stages that its author saw signed, or that were when it arrived. It holds none of them. */
  signedStageIds: field
    .list(field.key('Stages signed before'), { max: 2 * LIMITS.stages })
    .fixed()
    .secret()
    .bookkeeping(),
  status: field
    .choice('Status', NCR_STATUSES)
    .orElse(() => 'open')
    .serverSet(),
  ...signOffFields,
};

/** A non-conformance report. Signing it closes it. */
export type Ncr = RecordOf<typeof fields>;

export const ncrTitle = ({ number }: Pick<Ncr, 'number'>) =>
  number ? `NCR ${number}` : 'NCR, number pending';

/** The ids of the stages that are signed anywhere on a lot. */
export const stagesSignedOn = (family: readonly ItpSummary[]): string[] => [
  ...new Set(
    family.flatMap(({ stages }) =>
      stages.filter(one => one.progress === 'signed').map(one => one.id),
    ),
  ),
];

/** What an NCR lacks before it can be closed. */
export const ncrNeeds = (ncr: Ncr): string[] =>
  [
    !isApproved(ncr) && 'an approved disposition',
    !ncr.action.trim() && 'the action taken',
    !ncr.evidencePhotoIds[0] && !ncr.evidencePdfIds[0] && 'evidence',
  ].filter(need => need !== false);

async function checkSource(
  { stageId, itemId }: Ncr,
  itp: Itp,
  { reader }: RuleContext<Ncr>,
) {
  const wordings = await readWordings(reader, itp);
  const found = itemId
    ? stageId && stageWith(wordings, { stageId, itemId })
    : !stageId || wordings.some(one => one.stages.some(s => s.id === stageId));
  if (!found) {
    throw refuse.invalid('This ITP has no such stageId and itemId.');
  }
}

/** Nobody knew of more Fails, or more signed stages, than there are. */
async function asKnown(
  ncr: Ncr,
  family: readonly ItpSummary[],
  { before, patch, reader }: RuleContext<Ncr>,
): Promise<Ncr> {
  const { stageId, itemId } = ncr;
  const signed = stagesSignedOn(family);
  const signedStageIds = before
    ? ncr.signedStageIds
    : signed.filter(
        id => !patch.signedStageIds || ncr.signedStageIds.includes(id),
      );
  if (!stageId || !itemId) {
    return { ...ncr, signedStageIds, failsKnown: null };
  }
  if (before && sameValue(before.failsKnown, ncr.failsKnown)) {
    return ncr;
  }
  const known = await readFailsKnown(reader, family);
  const failsKnown = known({ stageId, itemId }, ncr.failsKnown ?? undefined);
  return { ...ncr, signedStageIds, failsKnown };
}

function enterOnLine(
  ncr: Ncr,
  itp: Itp,
  line: ItpSummary,
  { put }: RuleContext<Ncr>,
) {
  const { id, stageId, itemId, status, failsKnown, signedStageIds } = ncr;
  const entry = { id, stageId, itemId, status, failsKnown, signedStageIds };
  const ncrs = new Map(line.ncrs?.map(one => [one.id, one])).set(id, entry);
  if (ncr.withdrawn) {
    ncrs.delete(id);
  } else if (itp.withdrawn) {
    put(itpType, { ...itp, withdrawn: false, status: 'open' });
  }
  const next = {
    ...line,
    ...(!ncr.withdrawn && withStatus(line.stages)),
    ncrs: [...ncrs.values()],
  };
  if (!sameValue(next, line)) {
    put(itpSummaryType, next);
  }
  return next;
}

// They leave out the number, so that a diary signed offline does not differ once it arrives.
function ncrEvents(ncr: Ncr): DiaryEvent[] {
  const saying =
    (title: string): DiaryEvent['describe'] =>
    async reader => {
      const itp = await reader.get(itpType, ncr.itpId);
      return { title, detail: dotted(ncr.description, itp && itpTitle(itp)) };
    };
  const raised = {
    key: 'raised',
    kind: 'ncrRaised',
    at: ncr.createdAt,
    by: ncr.createdBy,
    photoIds: ncr.photoIds,
    describe: saying('NCR raised'),
  };
  // An answer by link is in the diary through its request.
  const inApp = ncr.decisions.filter(one => !one.link);
  const decided = inApp.map(({ id, at, by, name, approved }) => ({
    key: `decision ${id}`,
    kind: 'ncrDecided',
    at,
    by,
    byName: name,
    describe: saying(approved ? 'NCR approved' : 'NCR not approved'),
  }));
  const closed = ncr.signedAt && {
    key: 'closed',
    kind: 'ncrClosed',
    at: ncr.signedAt,
    by: ncr.signedBy,
    byName: ncr.signerName ?? undefined,
    photoIds: ncr.evidencePhotoIds,
    describe: saying('NCR closed'),
  };
  return [raised, ...decided, ...(closed ? [closed] : [])];
}

export const ncrType = defineRecord(fields, {
  table: 'ncr',
  noun: 'NCR',
  title: ncrTitle,
  writers: STAFF,
  grants: { linkHolder: { changes: onlyFields('decisions') } },
  withdrawable: true,
  indexes: {
    itpId: ncr => ncr.itpId,
    openIn: ncr => (ncr.locked ? null : ncr.projectId),
  },
  isLocked: ncr => ncr.locked,
  issuedNumber: ncr => ncr.number,
  async rules(merged, context): Promise<Ncr> {
    const { before, reader } = context;
    const itp = await reader.get(itpType, merged.itpId);
    const family = await readFamily(reader, merged.itpId);
    const line = family.find(one => one.itpId === merged.itpId);
    if (!itp || !line) {
      throw refuse.waitingFor('the ITP that this NCR is on');
    }
    if (!before) {
      await checkSource(merged, itp, context);
    }
    const withdrawing = merged.withdrawn && before && !before.withdrawn;
    if (withdrawing && before.decisions.some(one => one.link)) {
      throw refuse.invalid(
        'An outside party has answered this NCR, so it cannot be withdrawn. Close it instead.',
      );
    }
    const placed = { ...merged, projectId: itp.projectId };
    const decided = witnessDecisions(
      await asKnown(await numbered(ncrType, placed, context), family, context),
      context,
    );
    const needs = decided.locked ? ncrNeeds(decided) : [];
    if (needs[0]) {
      throw refuse.notReadyToSign(`This NCR needs ${needsText(needs)}.`);
    }
    const unclosed = isApproved(decided) ? 'approved' : 'open';
    const ncr = await witnessSignOff<Ncr>(
      { ...decided, status: decided.locked ? 'closed' : unclosed },
      context,
    );
    // A condition goes on the same line, so it must be added to the new one.
    const written = new RecordOverlay(reader);
    written.put(itpSummaryType, enterOnLine(ncr, itp, line, context));
    await followNcrRequests(ncr, { ...context, reader: written });
    return ncr;
  },
  diary: ncrEvents,
});
