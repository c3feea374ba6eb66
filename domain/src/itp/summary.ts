import {
  defineRecord,
  derivedId,
  dotted,
  field,
  LIMITS,
  notInDiary,
  type RecordOf,
  type RecordReader,
  type ValuesOf,
} from '../records';
import type { Stage } from './checklist';
import { lotKey } from './lots';
import { isRecorded, type ItemResult } from './results';
import type { Witness } from './witness';

const outcomes = (label: string) =>
  field.list(
    field.group(label, {
      itemId: field.key('Item'),
      at: field.instant('Recorded').optional(),
    }),
    { max: LIMITS.stageItems },
  );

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
  failed: outcomes('Failed items'),
  /** Only in a re-inspection, and only once the stage is signed. */
  passed: outcomes('Passed on re-inspection'),
};

export type StageSummary = ValuesOf<typeof stageFields>;

const fields = {
  projectId: field.project(),
  itpId: field.ref('ITP', 'itp'),
  templateId: field.ref('Template', 'itpTemplate'),
  previousItpId: field.ref('Re-inspection of', 'itp').optional(),
  reference: field.text('Reference'),
  name: field.text('Name'),
  location: field.text('Location or lot'),
  /** Its `registerPlace`. A re-inspection takes that of the ITP that it repeats. */
  place: field.text('Place in the register'),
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
  stages: field.list(field.group('Stages', stageFields), {
    max: LIMITS.stages,
  }),
};

export type ItpSummary = RecordOf<typeof fields>;

export const itpSummaryId = (itpId: string) =>
  derivedId(itpId, 'summary of ITP');

/** An ITP's line in the register, without its wording. The rules of the ITP and its stages keep it current. */
export const itpSummaryType = defineRecord(fields, {
  table: 'itpSummary',
  noun: 'ITP register line',
  title: line => dotted(line.name, line.location),
  writers: [],
  parentKey: line => line.place,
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

/** The ITPs that re-inspect this one. */
export const readReinspections = async (
  reader: RecordReader,
  { itpId, place }: ItpSummary,
) =>
  (await reader.list(itpSummaryType, { parentKey: place })).filter(
    line => line.previousItpId === itpId,
  );

type Progress = Pick<ItpSummary, 'stages'>;

/** The first stage that is not signed. */
export const currentStage = ({ stages }: Progress) =>
  stages.find(stage => stage.progress !== 'signed');

/** Withdrawing must never hide work, whoever recorded it. */
export const mayWithdraw = ({ stages }: Progress) =>
  stages.every(stage => stage.progress === 'blank');

/** The stages, with the status that follows from them. */
export function withStatus(
  stages: StageSummary[],
): Pick<ItpSummary, 'stages' | 'status'> {
  const current = currentStage({ stages });
  const unfinished = current?.holdPoint ? 'held' : 'open';
  const status = current ? unfinished : 'complete';
  return {
    stages,
    status: stages.some(stage => stage.failed[0]) ? `${status}_failed` : status,
  };
}

export function summariseStage(
  { id, title, holdPoint, witnessPoint }: Stage,
  recorded?: {
    locked: boolean;
    results: readonly ItemResult[];
    witness: Witness | null;
  },
  reinspecting = false,
): StageSummary {
  const { locked = false, results = [] } = recorded ?? {};
  const having = (outcome: ItemResult['outcome']) =>
    results
      .filter(one => one.outcome === outcome)
      .map(({ itemId, recordedAt: at }) => ({ itemId, at }));
  const unsigned =
    results.some(isRecorded) || recorded?.witness ? 'started' : 'blank';
  return {
    id,
    title,
    holdPoint,
    witnessPoint,
    progress: locked ? 'signed' : unsigned,
    failed: having('fail'),
    passed: reinspecting && locked ? having('pass') : [],
  };
}
