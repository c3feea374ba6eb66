import {
  counted,
  dotted,
  itpTitle,
  ncrTitle,
  ncrType,
  type Ncr,
} from '@site-records/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { SealCard } from '../../../components/media/SealCard';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { RecordScreen } from '../../../components/records/RecordScreen';
import { StepButtons } from '../../../components/records/StepButtons';
import { WithRecord } from '../../../components/records/WithRecord';
import { SectionLabel } from '../../../components/SectionLabel';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useParams } from '../../../navigation/useGo';
import {
  CloseNcrSheet,
  DecideSheet,
  DecisionCard,
} from '../components/NcrDecisions';
import { NoticeSheet } from '../components/NoticeSheet';
import { RequestPanel } from '../components/RequestPanel';
import { ncrLook } from '../components/resultLooks';
import { TestRow } from '../components/ResultRows';
import { useNcr, type NcrView } from '../hooks/useNcr';

function Warnings({ ncr, view }: { ncr: Ncr; view: NcrView }) {
  const { signedPast = [], leftOut = 0 } = view.context ?? {};
  return (
    <>
      {signedPast.map(({ itpId, stageId, title }) => (
        <Notice
          key={`${itpId} ${stageId}`}
          tone="hold"
          icon={TriangleAlert}
          text={`“${title}” was signed by someone who had not seen this NCR approved.`}
          onPress={() => view.openLot(itpId, stageId)}
        />
      ))}
      {leftOut > 0 && !ncr.locked && (
        <Notice
          tone="hold"
          text={`This item has ${counted(leftOut, 'later Fail')} that this NCR does not cover. Adding to an NCR needs its approval again.`}
        >
          <Button
            kind="link"
            label="Add"
            spoken="Add to this NCR"
            busy={view.addFails.busy}
            onPress={view.addFails.run}
          />
        </Notice>
      )}
      {view.needsAnother && (
        <Notice text="Repair and Use as is need an approver other than you: a colleague in the app, or an outside party by link." />
      )}
      {ncr.duplicateNumber && (
        <Notice
          tone="hold"
          text={`Another NCR is also number ${ncr.number}, because the server was restored from a backup. Quote the lot with it.`}
        />
      )}
    </>
  );
}

function NcrDetails({ ncr }: { ncr: Seen<Ncr> }) {
  const view = useNcr(ncr);
  const { context, timeZone, sheet, steps } = view;
  const { id: ncrId, itpId, stageId, itemId, projectId } = ncr;
  const following = !ncr.locked && view.requests.length > 0;
  // While a request is followed up, it shows its own answers.
  const decisions = ncr.decisions.filter(one => !(following && one.link));
  const asking = timeZone && {
    about: { itpId, ncrId },
    party: '',
    projectId,
    timeZone,
  };
  return (
    <>
      <RecordScreen
        type={ncrType}
        record={ncr}
        pills={<Pill {...ncrLook(ncr)} />}
        warning={!ncr.withdrawn && <Warnings ncr={ncr} view={view} />}
        shown={[
          'description',
          'photoIds',
          'cause',
          'disposition',
          'proposal',
          'action',
          'evidencePhotoIds',
          'evidencePdfIds',
        ]}
        edit={!ncr.locked && ['EditNcr', { ncrId }]}
        bar={steps.length > 0 && <StepButtons steps={steps} />}
      >
        {ncr.locked && context && timeZone && (
          <SealCard
            signed={ncr}
            title={dotted(ncrTitle(ncr), itpTitle(context.itp))}
            timeZone={timeZone}
          />
        )}
        {(following || decisions.length > 0) && (
          <SectionLabel text="Approval" />
        )}
        {following && asking && (
          <Card>
            <RequestPanel
              {...asking}
              requests={view.requests}
              label="Ask again"
            />
          </Card>
        )}
        {timeZone &&
          decisions.map(one => (
            <DecisionCard
              key={one.id}
              decision={one}
              stands={view.standing.includes(one)}
              timeZone={timeZone}
            />
          ))}
        <SectionLabel text="Raised on" />
        {context && (
          <RowCard
            title={itpTitle(context.itp)}
            detail={dotted(
              context.stageTitle ?? 'The whole lot',
              context.item?.text,
            )}
            onPress={() => view.openLot(itpId, stageId, itemId)}
          />
        )}
        {context?.tests.map(test => (
          <TestRow key={test.id} test={test} />
        ))}
      </RecordScreen>
      {asking && sheet?.for === 'asking' && (
        <NoticeSheet
          {...asking}
          title="Ask for approval"
          onClose={view.closeSheet}
        />
      )}
      {timeZone && sheet?.for === 'deciding' && (
        <DecideSheet {...{ view, timeZone }} seen={sheet.seen} />
      )}
      {timeZone && sheet?.for === 'closing' && (
        <CloseNcrSheet {...{ view, timeZone }} seen={sheet.seen} />
      )}
    </>
  );
}

export function NcrScreen() {
  return (
    <WithRecord type={ncrType} id={useParams<'Ncr'>().ncrId}>
      {ncr => <NcrDetails ncr={ncr} />}
    </WithRecord>
  );
}
