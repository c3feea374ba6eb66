import {
  planOf,
  type ChecklistItem,
  type Plan,
  type SigningTerms,
  type Stage,
  type TableColumn,
} from '../itp';
import { newId } from '../records';

/** What an admin writes. A saved template adds its version. */
export interface TemplateWording extends Plan {
  name: string;
  stages: Stage[];
}

export const templateWording = (from: TemplateWording): TemplateWording => ({
  name: from.name,
  ...planOf(from),
  stages: from.stages,
});

export const blankPlan = (): Plan => ({
  documentNumber: '',
  revision: '',
  parties: [],
  details: [],
});

export const blankColumn = (): TableColumn => ({
  id: newId(),
  label: '',
  kind: 'text',
  unit: '',
  min: null,
  max: null,
  total: false,
  from: null,
  to: null,
  laterDays: null,
});

export const blankItem = (): ChecklistItem => ({
  id: newId(),
  text: '',
  photoRequired: false,
  criteria: '',
  reference: '',
  measurement: null,
});

export const blankStage = (items = [blankItem()]): Stage => ({
  id: newId(),
  title: '',
  holdPoint: false,
  witnessPoint: false,
  countersigners: [],
  items,
});

export type StagePoint = 'none' | 'witness' | 'hold';

export function pointOfStage({
  holdPoint,
  witnessPoint,
}: SigningTerms): StagePoint {
  if (holdPoint) {
    return 'hold';
  }
  return witnessPoint ? 'witness' : 'none';
}

export const withPoint = (stage: Stage, point: StagePoint): Stage => ({
  ...stage,
  holdPoint: point === 'hold',
  witnessPoint: point === 'witness',
});
