import { refuse } from '../errors';
import {
  counted,
  defineRecord,
  dotted,
  Field,
  field,
  onlyFields,
  seeingOwnWrites,
  STAFF,
  type InputsOf,
  type RecordOf,
  type RecordReader,
  type RuleContext,
  type ValuesOf,
} from '../records';
import type { Stage } from './checklist';
import { noteCountersignatureConflicts } from './countersignatureConflicts';
import {
  countersignatureList,
  countersignaturesField,
  missingCountersigners,
  settleCountersignatures,
  withDetailsShown,
} from './countersignatures';
import { checkSameParties } from './corrections';
import { enterDockets } from './dockets';
import { readEarlierHolds } from './holdPoints';
import { itpTitle, itpType, type Itp } from './itp';
import { followRequests, withTrueLinks } from './linkReleases';
import { filledDetailsField, type FilledDetail } from './lotDetails';
import { ncrsReleasedField, passNcrs } from './ncrRelease';
import { fitToWording } from './otherWording';
import { restsOnRefusedCertificate } from './refusedCertificates';
import { photosOf, resultsField } from './results';
import { setAsideField } from './setAside';
import { checkResults, stageInTheWay, tallyResults } from './signing';
import { signOffFields, witnessSignOff } from './signOff';
import { stageResultId } from './stageResultId';
import {
  admitVerification,
  submissionEvents,
  unsignedKey,
  unsignedState,
  verificationFields,
} from './submissions';
import { imposeMissingParties } from './unreleased';
import { updateSummary } from './updateSummary';
import { witnessField } from './witness';

const fields = {
  projectId: field.project().serverSet(),
  itpId: field.ref('ITP', 'itp').fixed(),
  stageId: field.key('Stage').fixed(),
  stageTitle: field.text('Stage title').serverSet(),
  /** So that a message about it can say which lot. */
  location: field.text('Lot').serverSet().sparse(),
  /** A change says which version its author saw. It is kept only where the stage was signed in another than the ITP's. */
  templateVersion: field
    .count('Signed in template version')
    .optional()
    .mergedBy<number>((current = null) => current)
    .secret()
    .addedLater(),
  results: resultsField,
  setAside: setAsideField,
  /** As they were when the stage was signed. */
  details: filledDetailsField
    .mergedBy<FilledDetail[]>((current = [], seen, { patch }) =>
      patch.locked ? seen : current,
    )
    .addedLater(),
  witness: witnessField,
  countersignatures: countersignaturesField,
  /** Given for results that then changed, or replaced. They count for nothing, and are kept. */
  clearedCountersignatures: new Field({
    ...countersignatureList.is,
    label: 'Cleared countersignatures',
  }).serverSet(),
  ncrsReleased: ncrsReleasedField,
  ...verificationFields,
  /** How many stages its signer reviewed and signed at once, where that was several. */
  signedTogether: field
    .count('Stages signed together', 10_000)
    .sparse()
    .bookkeeping(),
  ...signOffFields,
};

export type ItpStageResult = RecordOf<typeof fields>;

export type ItpStagePatch = InputsOf<typeof fields>;

/** A stage's record with nothing on it. */
export const blankStageResult = (
  { id: itpId, companyId, projectId }: Itp,
  stageId: string,
  { by: createdBy, at: createdAt }: { by: string; at: string },
): ItpStageResult => ({
  ...(Object.fromEntries(
    Object.entries(fields).map(([name, { is }]) => [name, is.initial?.()]),
  ) as ValuesOf<typeof fields>),
  id: stageResultId(itpId, stageId),
  companyId,
  createdBy,
  createdAt,
  projectId,
  itpId,
  stageId,
});

export const signedStageIds = (stageResults: readonly ItpStageResult[]) =>
  new Set(stageResults.filter(one => one.locked).map(one => one.stageId));

/** The signed stage that a correction restates. */
export const readCorrected = async (
  reader: RecordReader,
  { correction, previousItpId, stages: [stage] }: Itp,
): Promise<ItpStageResult | undefined> =>
  correction && previousItpId && stage
    ? reader.get(itpStageResultType, stageResultId(previousItpId, stage.id))
    : undefined;

/** Holds a signature until the stages in its way are signed, and completes the ITP with the last one. */
async function admitSignature(
  itp: Itp,
  stage: Stage,
  signed: ItpStageResult,
  { reader, put }: RuleContext<ItpStageResult>,
): Promise<void> {
  const [party] = missingCountersigners(stage, signed.countersignatures);
  if (party) {
    throw refuse.notReadyToSign(
      `This stage must be countersigned first: ${party}.`,
    );
  }
  const all = [
    ...(await reader.list(itpStageResultType, { by: { itpId: itp.id } })),
    signed,
  ];
  const done = signedStageIds(all);
  const blocker = stageInTheWay(itp.stages, itp.stages.indexOf(stage), done);
  if (blocker) {
    throw refuse.waitingFor(`the stage “${blocker.title}” to be signed first`);
  }
  for (const held of itp.stages.slice(0, itp.stages.indexOf(stage))) {
    const release = held.holdPoint && all.find(one => one.stageId === held.id);
    if (release && (await restsOnRefusedCertificate(reader, held, release))) {
      throw refuse.waitingFor(
        `an admin to look at “${held.title}”, whose certificate would not open`,
      );
    }
  }
  const earlier = (await readEarlierHolds(reader, itp))[stage.id];
  if (earlier) {
    throw refuse.waitingFor(
      `the stage “${earlier.stage.title}” of ${earlier.reference} to be signed first`,
    );
  }
  if (itp.stages.every(({ id }) => done.has(id))) {
    // Signatures can arrive out of order: the latest made completes the ITP.
    const last = all.reduce((a, b) =>
      (a.signedAt ?? '') > (b.signedAt ?? '') ? a : b,
    );
    put(itpType, {
      ...itp,
      withdrawn: false,
      status: 'complete',
      completedAt: last.signedAt,
      completedBy: last.signedBy,
    });
  }
}

export const itpStageResultType = defineRecord(fields, {
  table: 'itpStageResult',
  noun: 'ITP stage',
  title: stage => dotted(stage.stageTitle, stage.location),
  writers: STAFF,
  grants: {
    linkHolder: {
      reads: ({ id, stageId, stageTitle, results }) => ({
        id,
        stageId,
        stageTitle,
        results,
      }),
      changes: onlyFields('countersignatures'),
    },
  },
  derivedId: stage => stageResultId(stage.itpId, stage.stageId),
  indexes: {
    itpId: stage => stage.itpId,
    unsigned: stage =>
      stage.locked ? null : unsignedKey(stage.projectId, unsignedState(stage)),
  },
  partOf: stage => stage.itpId,
  isLocked: stage => stage.locked,
  async rules(merged, context): Promise<ItpStageResult> {
    const held = await context.reader.get(itpType, merged.itpId);
    const fitted = held && (await fitToWording(held, merged, context));
    if (!fitted?.stage) {
      throw refuse.invalid(`This ITP has no stageId ${merged.stageId}.`);
    }
    const { itp, stage } = fitted;
    const record = await passNcrs(fitted.record, context);
    checkResults(stage.items, record.results, record.locked);
    const details =
      record.locked && context.patch.details ? record.details : itp.details;
    const countersignatures = withDetailsShown(
      withTrueLinks(record.countersignatures, context),
      context.before,
      details,
    );
    const next = await witnessSignOff(
      {
        ...settleCountersignatures(
          { ...record, countersignatures },
          context.before,
        ),
        projectId: itp.projectId,
        stageTitle: stage.title,
        location: itp.location,
        details: record.locked ? details : record.details,
      },
      context,
    );
    await noteCountersignatureConflicts(next, context);
    if (itp.withdrawn || itp !== held) {
      context.put(itpType, {
        ...itp,
        withdrawn: false,
        status: 'open',
        completedAt: null,
        completedBy: null,
      });
    }
    const original = await readCorrected(context.reader, itp);
    if (next.locked) {
      checkSameParties(next, original ?? next);
      admitVerification(next, context);
      await admitSignature(itp, stage, next, context);
    }
    // Both write the ITP's line.
    const writing = seeingOwnWrites(context);
    await enterDockets(itp, stage, next, original, context);
    await updateSummary(itp, stage, next, original, writing);
    await followRequests(next, writing);
    await imposeMissingParties(itp, next, writing);
    return next;
  },
  diary: stage => [
    ...submissionEvents(stage, async reader => {
      const itp = await reader.get(itpType, stage.itpId);
      return itp ? itpTitle(itp) : '';
    }),
    ...(stage.signedAt
      ? [
          {
            key: 'signed',
            kind: 'stageSigned',
            at: stage.signedAt,
            by: stage.signedBy,
            byName: stage.signerName ?? undefined,
            photoIds: stage.results.flatMap(photosOf),
            async describe(reader: RecordReader) {
              const itp = await reader.get(itpType, stage.itpId);
              const { fail } = tallyResults(stage.results);
              return {
                title: `${stage.stageTitle} ${itp?.correction ? 'corrected' : 'signed'}`,
                detail: dotted(
                  itp && itpTitle(itp),
                  itp?.correction && itp.reinspectionReason,
                  fail > 0 && counted(fail, 'failed item'),
                ),
              };
            },
          },
        ]
      : []),
  ],
});
