import { dotted, sampleAddress, sampleKey } from '@site-records/domain';
import { useGo } from '../../../navigation/useGo';
import type { SampleToEnter, TestInHand } from '../application/testResults';
import { isJudged, useResultsForm } from './useResultsForm';

/** A correction replaces every result that stands for the sample, so it also settles two that disagree. */
export function useCorrectResult({ test, line, standing }: TestInHand) {
  const go = useGo();
  const { name, measurement, reading, outcome, note } = test;
  const { laboratory, reportNumber, reportId, photoIds } = test;
  const sample: SampleToEnter = {
    ...sampleAddress(test),
    key: sampleKey(test),
    lot: dotted(line.location, line.name),
    name,
    sample: test.sample,
    measurement,
    due: null,
    stageSigned: true,
  };
  const chosen = isJudged(sample) && outcome !== 'na' ? null : outcome;
  const entry = useResultsForm({
    draftKey: `correct result ${test.id}`,
    projectId: test.projectId,
    samples: [sample],
    correcting: {
      ids: standing.map(one => one.id),
      report: { laboratory, reportNumber, reportId, photoIds },
      found: { [sample.key]: { reading, outcome: chosen, note } },
    },
    onSigned: ([resultId = test.id]) => go.instead('TestResult', { resultId }),
  });
  return { entry, sample, back: go.back };
}
