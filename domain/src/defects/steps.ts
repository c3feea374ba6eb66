import type { Role } from '../records';

export const DEFECT_STATUSES = {
  open: 'Open',
  in_progress: 'In progress',
  ready_for_check: 'Ready for check',
  closed: 'Closed',
};

export type DefectStatus = keyof typeof DEFECT_STATUSES;

/** What taking the step to each status is called. */
export const DEFECT_STEP_NAMES: Record<DefectStatus, string> = {
  open: 'Reopen',
  in_progress: 'Start work',
  ready_for_check: 'Mark ready for check',
  closed: 'Close defect',
};

const NEXT: Record<DefectStatus, readonly DefectStatus[]> = {
  open: ['in_progress', 'ready_for_check'],
  in_progress: ['ready_for_check'],
  ready_for_check: ['closed', 'open'],
  closed: ['open'],
};

/** Subcontractors neither close nor reopen. */
export const mayMoveDefectTo = (role: Role, status: DefectStatus): boolean =>
  role !== 'subcontractor' || (status !== 'closed' && status !== 'open');

export const defectSteps = (from: DefectStatus, role: Role): DefectStatus[] =>
  NEXT[from].filter(status => mayMoveDefectTo(role, status));

export const UNCLOSED_DEFECTS: readonly DefectStatus[] = [
  'open',
  'in_progress',
  'ready_for_check',
];
