import type { ItpStageResult } from '@site-records/domain';
import Lock from 'lucide-react-native/icons/lock';
import { Notice } from '../../../components/Notice';
import type { OpenStageView } from '../hooks/useOpenStage';
import type { StageView } from '../hooks/useStage';
import { AwaitedParty } from './AwaitedParty';
import { CountersignatureRow } from './Countersignatures';
import { SignOffList } from './SignOffList';
import { SignOffRow } from './SignOffRow';

/** An open stage's chain of signatures. A stage that only we sign has none. */
export function OpenSignOff({
  view,
  open,
}: {
  view: StageView;
  open: OpenStageView;
}) {
  const { countersignatures, awaited } = open;
  const clearedNames = [...new Set(open.cleared.map(one => one.name))];
  const others = countersignatures.length + awaited.length;
  return (
    <>
      {clearedNames.length > 0 && (
        <Notice
          tone="hold"
          text={`The results changed after ${clearedNames.join(' and ')} countersigned, so that no longer counts.`}
        />
      )}
      {others > 0 && (
        <SignOffList flagged={open.showAwaited && awaited.length > 0}>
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
            title="You sign"
            lines={['Locks the stage, and seals every signature']}
          />
        </SignOffList>
      )}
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
  return signed.countersignatures.length > 0 ? (
    <SignOffList>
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
