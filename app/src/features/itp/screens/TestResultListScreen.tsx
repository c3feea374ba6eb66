import {
  counted,
  dotted,
  itpSummaryId,
  itpSummaryType,
  readResultsAwaited,
  testResultType,
  testTitle,
  type TestResult,
} from '@site-records/domain';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { RowCard } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { RecordListScreen } from '../../../components/records/RecordListScreen';
import { useRecordPages } from '../../../hooks/usePages';
import { useRead } from '../../../hooks/useRead';
import { useRecord } from '../../../hooks/useRecords';
import { useParams } from '../../../navigation/useGo';
import { testLook } from '../components/resultLooks';

function ResultRow({ test, open }: { test: TestResult; open(): void }) {
  const line = useRecord(itpSummaryType, itpSummaryId(test.itpId)).data;
  const superseded = line?.stages.some(({ tests = [] }) =>
    tests.some(one => one.correctsIds?.includes(test.id)),
  );
  return (
    <RowCard
      title={testTitle(test)}
      detail={dotted(line?.location, line?.name)}
      onPress={open}
    >
      <Pill {...(superseded ? { label: 'Superseded' } : testLook(test))} />
    </RowCard>
  );
}

export function TestResultListScreen() {
  const { projectId } = useParams<'TestResults'>();
  const lots = useRead(readResultsAwaited, projectId).data ?? [];
  const awaited = lots.flatMap(one => one.awaited).length;
  return (
    <RecordListScreen
      type={testResultType}
      title="Test results"
      projectId={projectId}
      read={useRecordPages(testResultType, { projectId })}
      renderRow={(test, open) => <ResultRow test={test} open={open} />}
      empty={{
        icon: FlaskConical,
        title: 'No results yet',
        advice:
          'When a laboratory’s report comes, enter its values here and sign them.',
      }}
      add={
        awaited > 0 && {
          label: 'Enter results',
          to: ['EnterResults', { projectId }],
        }
      }
    >
      {awaited > 0 && (
        <Notice
          tone="hold"
          icon={FlaskConical}
          text={`${counted(awaited, 'result')} awaited on ${counted(lots.length, 'lot')}`}
        />
      )}
    </RecordListScreen>
  );
}
