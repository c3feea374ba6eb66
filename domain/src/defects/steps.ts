import { isStaff, type Actor } from '../records';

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

/** Only staff close and reopen. */
export const mayMoveDefectTo = (
  role: Actor['role'],
  status: DefectStatus,
): boolean => isStaff({ role }) || (status !== 'closed' && status !== 'open');

export const defectSteps = (
  from: DefectStatus,
  role: Actor['role'],
): DefectStatus[] => NEXT[from].filter(status => mayMoveDefectTo(role, status));

export const UNCLOSED_DEFECTS: readonly DefectStatus[] = [
  'open',
  'in_progress',
  'ready_for_check',
];
