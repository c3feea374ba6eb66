import {
  dotted,
  limitsText,
  ncrType,
  testResultType,
  testTitle,
} from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { Detail } from '../../../components/Detail';
import { FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { SealCard } from '../../../components/media/SealCard';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { RecordScreen } from '../../../components/records/RecordScreen';
import { WaitingScreen } from '../../../components/Waiting';
import { useRecordList, useSiteZone } from '../../../hooks/useRecords';
import { useGo } from '../../../navigation/useGo';
import { BarButtons } from '../components/BarButtons';
import {
  ReportFields,
  SampleCard,
  SignResultsSheet,
} from '../components/ResultFields';
import { testLook } from '../components/resultLooks';
import { NcrRow, TestRow } from '../components/ResultRows';
import { useCorrectResult } from '../hooks/useCorrectResult';
import { useTestResult, type TestInHand } from '../hooks/useTestResult';

function WithTest({ children }: { children(held: TestInHand): ReactElement }) {
  const read = useTestResult();
  const { back } = useGo();
  return read.data ? (
    children(read.data)
  ) : (
    <WaitingScreen title="Test result" read={read} onBack={back} />
  );
}

function TestDetails({ held }: { held: TestInHand }) {
  const { test, line, standing, correctedBy, corrects, fail, ncrIds } = held;
  const { id: resultId, itpId, stageId, itemId } = test;
  const go = useGo();
  const timeZone = useSiteZone(test.projectId);
  const ncrs = useRecordList(ncrType, { ids: ncrIds }).data ?? [];
  const stands = correctedBy.length === 0;
  const rivals = stands ? standing.filter(one => one.id !== test.id) : [];
  const unanswered = !!fail && !fail.clearedBy && ncrIds.length === 0;
  const correct = {
    label: 'Correct',
    onPress: () => go.to('CorrectResult', { resultId }),
  };
  const raise = {
    label: 'Raise NCR',
    icon: OctagonAlert,
    onPress: () => go.to('NewNcr', { itpId, stageId, itemId }),
  };
  return (
    <RecordScreen
      type={testResultType}
      record={test}
      pills={
        stands ? (
          <Pill {...testLook(test)} />
        ) : (
          <Pill label={`Superseded. ${testLook(test).label}`} />
        )
      }
      warning={
        <>
          {correctedBy.map(one => (
            <TestRow
              key={one.id}
              test={one}
              text={`Corrected by ${one.signerName}: ${one.correctionReason}`}
            />
          ))}
          {rivals.length > 0 && (
            <Notice
              tone="hold"
              text={`This sample has ${standing.length} results, and the lot goes by the worst. Correct replaces them all.`}
            />
          )}
          {rivals.map(one => (
            <TestRow
              key={one.id}
              test={one}
              text={`Also entered by ${one.signerName}`}
            />
          ))}
          {unanswered && (
            <Notice
              tone="fail"
              text="The lot does not conform until an NCR on this result is closed."
            />
          )}
          {fail?.clearedBy === 'reinspection' && (
            <Notice
              tone="pass"
              icon={CircleCheck}
              text="Cleared by re-inspection"
            />
          )}
          {ncrs.map(ncr => (
            <NcrRow key={ncr.id} ncr={ncr} />
          ))}
        </>
      }
      shown={[
        'note',
        'correctionReason',
        'laboratory',
        'reportNumber',
        'reportId',
        'photoIds',
      ]}
      details={
        <Detail
          label="Limit"
          value={test.measurement && limitsText(test.measurement)}
        />
      }
      bar={
        stands &&
        (unanswered ? (
          <BarButtons lesser={correct} main={raise} />
        ) : (
          <Button kind="plain" {...correct} />
        ))
      }
    >
      {corrects.map(one => (
        <TestRow
          key={one.id}
          test={one}
          text={`Supersedes the result signed by ${one.signerName}`}
        />
      ))}
      <RowCard
        title={dotted(line.location, line.name)}
        detail={line.stages.find(({ id }) => id === stageId)?.title}
        onPress={() => go.to('ItpRun', { itpId, stageId, itemId })}
      />
      {!!timeZone && (
        <SealCard
          signed={test}
          title={dotted(line.name, line.location, testTitle(test))}
          timeZone={timeZone}
        />
      )}
    </RecordScreen>
  );
}

export function TestResultScreen() {
  return <WithTest>{held => <TestDetails held={held} />}</WithTest>;
}

function Correction({ held }: { held: TestInHand }) {
  const { entry, sample, back } = useCorrectResult(held);
  const { projectId } = held.test;
  return (
    <>
      <FormScreen
        title="Correct result"
        subtitle={sample.lot}
        onBack={back}
        form={entry.form}
        submitLabel="Sign correction"
      >
        <Notice text="The sealed result is kept, and marked as superseded." />
        <SampleCard {...{ entry, projectId, sample }} />
        <FormField form={entry.form} name="correctionReason" />
        <ReportFields {...{ entry, projectId }} />
      </FormScreen>
      <SignResultsSheet {...{ entry, projectId }} />
    </>
  );
}

export function CorrectResultScreen() {
  return <WithTest>{held => <Correction held={held} />}</WithTest>;
}
