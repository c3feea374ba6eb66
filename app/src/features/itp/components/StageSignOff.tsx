import { submissionsAsSigned, type ItpStageResult } from '@site-records/domain';
import Lock from 'lucide-react-native/icons/lock';
import { Notice } from '../../../components/Notice';
import { HandOverSheet } from '../../inductions';
import type { OpenStageView } from '../hooks/useOpenStage';
import type { StageView } from '../hooks/useStage';
import { AwaitedParty } from './AwaitedParty';
import { CountersignatureRow } from './Countersignatures';
import { SignOffList } from './SignOffList';
import { SignOffRow } from './SignOffRow';
import { NoticesGiven } from './StageRequests';
import { SubmissionRow, SubmissionRows } from './Submissions';

/** An open stage's chain of signatures. A stage that only we sign has none. */
export function OpenSignOff({
  view,
  open,
}: {
  view: StageView;
  open: OpenStageView;
}) {
  const { countersignatures, awaited, verification } = open;
  const clearedNames = [...new Set(open.cleared.map(one => one.name))];
  const checked = !!(verification.submissions[0] || verification.awaitedFrom);
  const others = countersignatures.length + awaited.length;
  return (
    <>
      {clearedNames.length > 0 && (
        <Notice
          tone="hold"
          text={`The results changed after ${clearedNames.join(' and ')} countersigned, so that no longer counts.`}
        />
      )}
      {open.handingOver && (
        <HandOverSheet
          projectId={view.itp.projectId}
          stage={open.handingOver}
          onClose={open.stopHandingOver}
        />
      )}
      {(others > 0 || checked) && (
        <SignOffList flagged={open.showAwaited && awaited.length > 0}>
          <SubmissionRows view={view} verification={verification} />
          {countersignatures.map(given => (
            <CountersignatureRow
              key={given.id}
              given={given}
              timeZone={view.timeZone}
            />
          ))}
          {awaited.map(party => (
            <AwaitedParty key={party} {...{ party, view, open }} />
          ))}
          <SignOffRow
            icon={Lock}
            tone="quiet"
            title={checked ? 'You verify and sign' : 'You sign'}
            lines={['Locks the stage, and seals every signature']}
          />
        </SignOffList>
      )}
      <NoticesGiven view={view} awaited={awaited} />
    </>
  );
}

/** Who else signed a locked stage. */
export function SignedSignOff({
  view,
  signed,
}: {
  view: StageView;
  signed: ItpStageResult;
}) {
  const { verified } = submissionsAsSigned(signed);
  const submissions = (signed.submissions ?? []).filter(
    one => one.returned || one === verified,
  );
  return signed.countersignatures[0] || submissions[0] ? (
    <SignOffList>
      {submissions.map(one => (
        <SubmissionRow key={one.id} submission={one} timeZone={view.timeZone} />
      ))}
      {signed.countersignatures.map(given => (
        <CountersignatureRow
          key={given.id}
          given={given}
          timeZone={view.timeZone}
        />
      ))}
    </SignOffList>
  ) : null;
}
