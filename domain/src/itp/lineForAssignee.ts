interface StageLine {
  id: string;
  title: string;
  holdPoint: boolean;
  witnessPoint: boolean;
  progress: string;
}

interface Line {
  status: string;
  location: string;
  assigneeMemberId: string | null;
  stages: StageLine[];
}

const SHOWN = new Set([
  ...['id', 'createdAt', 'projectId', 'itpId', 'templateId', 'reference'],
  ...['name', 'location', 'place', 'assigneeMemberId'],
]);

export const lineAssignee = (line: Line) =>
  line.status === 'withdrawn' ? null : line.assigneeMemberId;

/** What a subcontractor reads of their ITP's register line: which stages are begun and signed, and nothing of what was found. */
export const lineForAssignee = <R extends Line>(line: R) =>
  ({
    ...Object.fromEntries(
      Object.entries(line).filter(([name]) => SHOWN.has(name)),
    ),
    previousItpId: null,
    status: line.status.replace('_failed', ''),
    stages: line.stages.map(stage => ({
      id: stage.id,
      title: stage.title,
      holdPoint: stage.holdPoint,
      witnessPoint: stage.witnessPoint,
      progress: stage.progress,
      failed: [],
      passed: [],
    })),
  }) as unknown as Partial<R>;

/** Tells the subcontractor that a stage of theirs has been signed. */
export function signingNews(line: Line, before: Line | undefined) {
  const memberId = lineAssignee(line);
  const signed = line.stages.find(
    ({ id, progress }) =>
      progress === 'signed' &&
      before?.stages.some(one => one.id === id && one.progress !== 'signed'),
  );
  const what = signed?.holdPoint ? 'Hold point released' : 'Stage signed';
  return memberId && signed
    ? { memberId, text: `${what}: ${signed.title} · ${line.location}` }
    : null;
}
