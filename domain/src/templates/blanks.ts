import type { ChecklistItem, Stage } from '../itp';
import { newId } from '../records';

/** What an admin writes. A saved template adds its version. */
export interface TemplateWording {
  name: string;
  stages: Stage[];
}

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

export function pointOfStage({ holdPoint, witnessPoint }: Stage): StagePoint {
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
