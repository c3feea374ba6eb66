import {
  defineRecord,
  derivedId,
  dotted,
  field,
  LIMITS,
  notInDiary,
  type RecordOf,
  type ValuesOf,
} from '../records';
import type { Stage } from './checklist';
import type { ItemResult } from './results';

const itemIds = (label: string) =>
  field.list(field.key(label), { max: LIMITS.stageItems });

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
  failed: itemIds('Failed items'),
  /** Only in a re-inspection, and only once the stage is signed. */
  passed: itemIds('Passed on re-inspection'),
};

export type StageSummary = ValuesOf<typeof stageFields>;

export const ITP_STATUSES = { open: 'Open', complete: 'Complete' };

const fields = {
  projectId: field.project(),
  itpId: field.ref('ITP', 'itp'),
  templateId: field.ref('Template', 'itpTemplate'),
  previousItpId: field.ref('Re-inspection of', 'itp').optional(),
  reference: field.text('Reference'),
  name: field.text('Name'),
  location: field.text('Location or lot'),
  status: field.choice('Status', ITP_STATUSES),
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
  parentKey: line => line.previousItpId,
  diary: notInDiary,
});

export function summariseStage(
  { id, title, holdPoint, witnessPoint }: Stage,
  recorded?: { locked: boolean; results: readonly ItemResult[] },
  reinspecting = false,
): StageSummary {
  const { locked = false, results = [] } = recorded ?? {};
  const having = (outcome: ItemResult['outcome']) =>
    results.filter(one => one.outcome === outcome).map(one => one.itemId);
  const unsigned = having(null).length < results.length ? 'started' : 'blank';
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
