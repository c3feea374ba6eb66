export interface DefectStep {
  from: string;
  status: string;
  note: string;
  photoIds: readonly string[];
}

function sinceReopened<Step extends DefectStep>(history: readonly Step[]) {
  const reopened = history
    .map(({ from, status }) => status === 'open' && from !== 'open')
    .lastIndexOf(true);
  return history.slice(reopened + 1);
}

const REPAIRED = ['ready_for_check', 'closed'];

/** The steps that handed a defect back or closed it, since it was last reopened. */
export const repairSteps = <Step extends DefectStep>(
  history: readonly Step[],
) =>
  sinceReopened(history).filter(
    ({ from, status }) => from !== status && REPAIRED.includes(status),
  );

/** Whether a defect has a photo of its repair or a note of it, since it was last reopened. */
export const showsRepair = (history: readonly DefectStep[]): boolean =>
  sinceReopened(history).some(
    ({ status, note, photoIds }) =>
      photoIds.length > 0 || (REPAIRED.includes(status) && /\S/.test(note)),
  );
