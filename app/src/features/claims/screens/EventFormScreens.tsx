import { delayEventType, delayType, siteDate } from '@site-records/domain';
import {
  EditRecordScreen,
  NewRecordScreen,
} from '../../../components/records/RecordForms';
import { WaitingScreen } from '../../../components/Waiting';
import { useNow } from '../../../hooks/useNow';
import { useRecord } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';

const ASKED = [
  'title',
  'date',
  'cause',
  'workHeldUp',
  'description',
  'claimable',
] as const;

export function NewDelayEventScreen() {
  const { projectId, delayId } = useParams<'NewDelayEvent'>();
  const read = useRecord(delayType, delayId);
  const now = useNow();
  const { back } = useGo();
  const delay = read.data;
  return read.isPending ? (
    <WaitingScreen title="New delay event" read={read} onBack={back} />
  ) : (
    <NewRecordScreen
      type={delayEventType}
      projectId={projectId}
      asked={ASKED}
      draftOf={delayId}
      prefill={({ timeZone }) => ({
        date: siteDate(delay?.from ?? now, timeZone),
        // A deadline that shows and is not needed costs less than one that is missed.
        claimable: true,
        ...(delay && {
          cause: delay.cause,
          workHeldUp: delay.workAffected,
          links: [{ id: delay.id, table: 'delay' as const, removed: false }],
        }),
      })}
      saved={delayEventId => ['DelayEvent', { delayEventId }]}
    />
  );
}

export const EditDelayEventScreen = () => (
  <EditRecordScreen
    type={delayEventType}
    id={useParams<'DelayEvent'>().delayEventId}
    asked={[...ASKED, 'noticeGivenOn', 'claimGivenOn']}
  />
);

export const DaysGrantedScreen = () => (
  <EditRecordScreen
    type={delayEventType}
    id={useParams<'DelayEvent'>().delayEventId}
    title="Days granted"
    asked={['daysGranted', 'grantedOn', 'grantNote']}
  />
);
