import Joi from 'joi';
import { locationIdField } from '../locations/names';
import {
  defineRecord,
  derivedId,
  dotted,
  field,
  LIMITS,
  notInDiary,
  objectSchema,
  type RecordOf,
  type Sparse,
  type ValuesOf,
} from '../records';
import type { Stage } from './checklist';
import { failsKnownSchema, type FailsKnown } from './failsKnown';
import { awaitedValues, type AwaitedValue } from './laterResults';
import { lineAssignee, lineForAssignee, signingNews } from './lineForAssignee';
import { lotKey } from './lots';
import { isRecorded, resultsByItem, type ItemResult } from './results';
import { sameValueAddress, type ValueAddress } from './samples';
import type { Witness } from './witness';

const ITEMS = { max: LIMITS.stageItems };

const outcomeFields = {
  itemId: field.key('Item'),
  /** Only where 0.1.0 recorded it. */
  at: field.instant('Recorded').optional(),
};

/** A test result, as its ITP's line holds it. */
export interface TestSummary extends ValueAddress {
  id: string;
  failed: boolean;
  correctsIds?: string[];
  failsKnown?: FailsKnown;
}

export const NCR_STATUSES = {
  open: 'Not approved',
  approved: 'Approved',
  closed: 'Closed',
};

export type NcrStatus = keyof typeof NCR_STATUSES;

/** The same for an NCR. */
export interface NcrSummary {
  id: string;
  stageId: string | null;
  itemId: string | null;
  status: NcrStatus;
  failsKnown: FailsKnown | null;
  signedStageIds: string[];
}

const stageFields = {
  id: field.key(),
  title: field.text('Stage title'),
  holdPoint: field.flag('Hold point'),
  witnessPoint: field.flag('Witness point'),
  progress: field.choice('Progress', {
    blank: 'Not started',
    started: 'Started',
    signed: 'Signed',
  }),
  failed: field.list(field.group('Failed items', outcomeFields), ITEMS),
  /** Only the passes that knew of a Fail in another ITP of the lot. */
  passed: field.list(
    field.group('Passed after a Fail', {
      ...outcomeFields,
      failsKnown: field
        .data<FailsKnown>('Fails known', failsKnownSchema)
        .optional(),
    }),
    ITEMS,
  ),
  /** How often each item has been turned to Fail. Absent until this release records something on the stage. */
  timesFailed: field
    .data<Record<string, number>>('Times failed', Joi.object())
    .sparse(),
  /** The values that it lacks because they come later, whether or not they have come since. */
  awaited: field.data<AwaitedValue[]>('Results to come', Joi.array()).sparse(),
  tests: field.data<TestSummary[]>('Test results', Joi.array()).sparse(),
  /** In a correction: the items whose outcome it changes. */
  amended: field.data<string[]>('Outcomes corrected', Joi.array()).sparse(),
  ncrsReleased: field
    .data<string[]>('NCRs seen approved', Joi.array())
    .sparse(),
};

export type StageSummary = Sparse<ValuesOf<typeof stageFields>>;

const fields = {
  projectId: field.project(),
  itpId: field.ref('ITP', 'itp'),
  templateId: field.ref('Template', 'itpTemplate'),
  previousItpId: field.ref('Re-inspection of', 'itp').optional(),
  correction: field.flag('Correction').addedLater(),
  assigneeMemberId: field.member('Subcontractor').optional().addedLater(),
  reference: field.text('Reference'),
  name: field.text('Name'),
  location: field.text('Location or lot'),
  locationId: locationIdField.addedLater(),
  /** Its `registerPlace`. A re-inspection takes that of the ITP that it repeats. */
  place: field.text('Place in the register'),
  attached: field.flag('Has attachments').addedLater(),
  /** Its releases' conditions that are not closed. */
  openConditions: field
    .list(
      field.group('Open conditions', {
        id: field.key(),
        stageId: field.key('Stage'),
      }),
      { max: Number.MAX_SAFE_INTEGER },
    )
    .sparse(),
  /** All that a list filters by, since the status is indexed. A failed item may have been put right since. */
  status: field.choice('Status', {
    open: 'Open',
    open_failed: 'Open, and an item failed',
    held: 'At a hold point',
    held_failed: 'At a hold point, and an item failed',
    complete: 'Complete',
    complete_failed: 'Complete, and an item failed',
    withdrawn: 'Withdrawn',
  }),
  stages: field.list(
    field.data<StageSummary>('Stages', objectSchema(stageFields)),
    {
      max: LIMITS.stages,
    },
  ),
  ncrs: field.data<NcrSummary[]>('NCRs', Joi.array()).sparse(),
};

export type ItpSummary = RecordOf<typeof fields>;

const awaitsResults = ({ awaited = [], tests = [] }: StageSummary) =>
  awaited.some(value => !tests.some(test => sameValueAddress(test, value)));

export const itpSummaryId = (itpId: string) =>
  derivedId(itpId, 'summary of ITP');

/** An ITP's line in the register, without its wording. The rules of the ITP and its stages keep it current. */
export const itpSummaryType = defineRecord(fields, {
  table: 'itpSummary',
  noun: 'ITP register line',
  title: line => dotted(line.name, line.location),
  writers: [],
  grants: { subcontractor: { onlyFor: lineAssignee, reads: lineForAssignee } },
  news: signingNews,
  indexes: {
    place: line => line.place,
    // The statuses that 0.1.0 stored call other lots held.
    heldIn: line => (line.stages.some(isHolding) ? line.projectId : null),
    awaitingIn: line =>
      line.stages.some(awaitsResults) ? line.projectId : null,
  },
  diary: notInDiary,
});

/** A database refuses a key of thousands of characters. */
const PLACE_CHARACTERS = 100;

/** Text that sorts one register's lots together, and Lot 2 before Lot 10. */
export function registerPlace({
  projectId,
  templateId,
  location,
}: Pick<ItpSummary, 'projectId' | 'templateId' | 'location'>): string {
  const lot = [...lotKey(location)].slice(0, PLACE_CHARACTERS).join('');
  return `${projectId} ${templateId} ${lot.replace(/\d+/g, digits => digits.padStart(8, '0'))}`;
}

type Progress = Pick<ItpSummary, 'stages'>;

/** The first stage that is not signed. */
export const currentStage = ({ stages }: Progress) =>
  stages.find(stage => stage.progress !== 'signed');

/** A hold point holds its lot from when its inspection begins until it is signed, whatever else is unsigned. */
export const isHolding = ({ holdPoint, progress }: StageSummary): boolean =>
  holdPoint && progress === 'started';

/** The stages, with the status that follows from them. */
export function withStatus(
  stages: StageSummary[],
): Pick<ItpSummary, 'stages' | 'status'> {
  const unfinished = stages.some(isHolding) ? 'held' : 'open';
  const status = currentStage({ stages }) ? unfinished : 'complete';
  const failed = stages.some(
    stage => stage.failed[0] || stage.tests?.some(test => test.failed),
  );
  return { stages, status: failed ? `${status}_failed` : status };
}

export const unstartedStage = ({
  id,
  title,
  holdPoint,
  witnessPoint,
}: Stage): StageSummary => ({
  id,
  title,
  holdPoint,
  witnessPoint,
  progress: 'blank',
  failed: [],
  passed: [],
});

interface Recorded {
  locked: boolean;
  signedAt: string | null;
  ncrsReleased?: string[];
  results: readonly ItemResult[];
  witness: Witness | null;
}

/** A stage's summary after a change. `newPasses` holds what was known of each item that the change turned to Pass. */
export function summariseStage(
  stage: Stage,
  { locked, signedAt, ncrsReleased, results, witness }: Recorded,
  before: StageSummary | undefined,
  newPasses: ReadonlyMap<string, FailsKnown>,
): StageSummary {
  const having = (outcome: ItemResult['outcome']) =>
    results.filter(one => one.outcome === outcome);
  const wasFailed = new Map(before?.failed.map(one => [one.itemId, one]));
  const wasPassed = new Map(before?.passed.map(one => [one.itemId, one]));
  const timesFailed = new Map([
    ...[...wasFailed.keys()].map(itemId => [itemId, 1] as const),
    ...Object.entries(before?.timesFailed ?? {}),
  ]);
  const failed = having('fail').map(({ itemId }) => {
    if (!wasFailed.has(itemId)) {
      timesFailed.set(itemId, (timesFailed.get(itemId) ?? 0) + 1);
    }
    return wasFailed.get(itemId) ?? { itemId, at: null };
  });
  const passed = having('pass').flatMap(({ itemId, recordedAt }) => {
    const failsKnown = newPasses.get(itemId);
    if (failsKnown) {
      const any = Object.keys(failsKnown).length > 0;
      return any ? [{ itemId, at: null, failsKnown }] : [];
    }
    // 0.1.0 listed no pass until its stage was signed.
    const unlisted = { itemId, at: recordedAt, failsKnown: null };
    return wasPassed.get(itemId) ?? (before?.timesFailed ? [] : unlisted);
  });
  const byItem = resultsByItem(results);
  const awaited = stage.items.flatMap(item =>
    awaitedValues(item, byItem.get(item.id), signedAt),
  );
  const unsigned = results.some(isRecorded) || witness ? 'started' : 'blank';
  return {
    ...unstartedStage(stage),
    progress: locked ? 'signed' : unsigned,
    failed,
    passed,
    timesFailed: Object.fromEntries(timesFailed),
    ...(awaited.length > 0 && { awaited }),
    ...(ncrsReleased && { ncrsReleased }),
  };
}
