import { NIL } from 'uuid';
import { refuse } from '../errors';
import {
  defineRecord,
  derivedId,
  dotted,
  field,
  STAFF,
  type RecordOf,
  type RuleContext,
} from '../records';
import { itpTitle, itpType } from './itp';
import { itpSummaryId, itpSummaryType } from './summary';

const fields = {
  projectId: field.project().serverSet(),
  itpId: field.ref('ITP', 'itp').serverSet(),
  stageId: field.key('Stage').serverSet(),
  kind: field
    .choice('Kind', {
      condition: 'Condition of release',
      refusal: 'Refusal that no release followed',
      unsigned: 'Countersignature that a newer version asks for',
    })
    .serverSet(),
  text: field.text('Condition', { long: true }).serverSet(),
  party: field.text('Party').serverSet(),
  name: field.text('Set by').serverSet(),
  status: field
    .choice('Status', { open: 'Open', closed: 'Closed' })
    .orElse(() => 'open'),
  evidence: field.note('What was done'),
  photoIds: field.files('Photos', 'photo'),
  fileId: field.file('Document', 'pdf').optional(),
  closedAt: field.instant('Closed').optional().serverSet(),
  closedBy: field.member('Closed by').optional().serverSet(),
};

export type ReleaseCondition = RecordOf<typeof fields>;

type Writing = Pick<RuleContext<never>, 'reader' | 'put'>;

/** Keeps the lot's register line, from which what is outstanding is worked out. */
async function noteOnLine(
  { id, itpId, stageId, status }: ReleaseCondition,
  { reader, put }: Writing,
) {
  const line = await reader.get(itpSummaryType, itpSummaryId(itpId));
  if (line) {
    const others = (line.openConditions ?? []).filter(one => one.id !== id);
    const openConditions =
      status === 'open' ? [...others, { id, stageId }] : others;
    put(itpSummaryType, { ...line, openConditions });
  }
}

export const releaseConditionType = defineRecord(fields, {
  table: 'releaseCondition',
  noun: 'condition',
  title: ({ party, text }) => `${party}: ${text}`,
  writers: STAFF,
  allows: (_actor, before) => !!before,
  indexes: {
    itpId: condition => condition.itpId,
    openIn: ({ status, projectId }) => (status === 'open' ? projectId : null),
  },
  partOf: condition => condition.itpId,
  isClosed: condition => condition.status === 'closed',
  adminReopens: () => ({ status: 'open' as const }),
  async rules(condition, context): Promise<ReleaseCondition> {
    const { before, actor, at } = context;
    if (condition.status === before?.status) {
      return condition;
    }
    const closed = condition.status === 'closed';
    const { evidence, photoIds, fileId } = condition;
    if (closed && !evidence.trim() && !photoIds[0] && !fileId) {
      throw refuse.invalid(
        'Say what was done, or add a photo or a document, to close a condition.',
      );
    }
    await noteOnLine(condition, context);
    return {
      ...condition,
      closedAt: closed ? at : null,
      closedBy: closed ? actor.memberId : null,
    };
  },
  diary: ({ itpId, text, closedAt, closedBy, photoIds }) =>
    closedAt
      ? [
          {
            key: 'closed',
            kind: 'conditionClosed',
            at: closedAt,
            by: closedBy,
            photoIds,
            async describe(reader) {
              const itp = await reader.get(itpType, itpId);
              return {
                title: 'Condition closed',
                detail: dotted(itp && itpTitle(itp), text),
              };
            },
          },
        ]
      : [],
});

type Imposed = Pick<
  ReleaseCondition,
  | 'companyId'
  | 'createdAt'
  | 'projectId'
  | 'itpId'
  | 'stageId'
  | 'kind'
  | 'text'
  | 'party'
  | 'name'
>;

/** Opens a condition, unless the same one is open. Its id follows from its words, so that it is the same after a restore. */
export async function imposeCondition(imposed: Imposed, writing: Writing) {
  const { itpId, stageId, party, text } = imposed;
  const all = await writing.reader.list(releaseConditionType, {
    by: { itpId },
  });
  const alike = all.filter(
    one => one.stageId === stageId && one.party === party && one.text === text,
  );
  if (alike.some(one => one.status === 'open')) {
    return;
  }
  const condition: ReleaseCondition = {
    ...imposed,
    // Its author has no account.
    createdBy: NIL,
    id: derivedId(itpId, JSON.stringify([stageId, party, text, alike.length])),
    status: 'open',
    evidence: '',
    photoIds: [],
    fileId: null,
    closedAt: null,
    closedBy: null,
  };
  writing.put(releaseConditionType, condition);
  await noteOnLine(condition, writing);
}
