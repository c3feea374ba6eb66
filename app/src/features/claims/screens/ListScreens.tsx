import {
  delayEventName,
  delayEventType,
  dotted,
  formatDay,
  siteDate,
  siteInstructionType,
} from '@site-records/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { RowCard } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { RecordListScreen } from '../../../components/records/RecordListScreen';
import { useRecordList, useSiteZone } from '../../../hooks/useRecords';
import { useParams } from '../../../navigation/useGo';
import { useDelayEvents } from '../hooks/useDelayEvents';

export function DelayEventsScreen() {
  const { projectId } = useParams<'DelayEvents'>();
  const { read, pillOf } = useDelayEvents(projectId);
  return (
    <RecordListScreen
      title="Delay events"
      type={delayEventType}
      projectId={projectId}
      read={read}
      renderRow={(event, open) => {
        const pill = pillOf(event);
        return (
          <RowCard
            icon={CalendarClock}
            title={event.title}
            detail={dotted(delayEventName(event), formatDay(event.date))}
            onPress={open}
          >
            {pill && <Pill {...pill} />}
          </RowCard>
        );
      }}
      empty={{
        icon: CalendarClock,
        title: 'No delay events',
        advice:
          'Raise one when a delay may cost the job time. It gathers the evidence, and counts down to the notice and the claim.',
      }}
      add={{ label: 'New delay event', to: ['NewDelayEvent', { projectId }] }}
    />
  );
}

export function InstructionsScreen() {
  const { projectId } = useParams<'Instructions'>();
  const read = useRecordList(siteInstructionType, { projectId });
  const timeZone = useSiteZone(projectId) ?? 'UTC';
  return (
    <RecordListScreen
      title="Instructions"
      type={siteInstructionType}
      projectId={projectId}
      read={read}
      rows={read.data ? [...read.data].reverse() : undefined}
      renderRow={(instruction, open) => (
        <RowCard
          icon={Megaphone}
          title={siteInstructionType.title(instruction)}
          detail={dotted(
            formatDay(siteDate(instruction.givenAt, timeZone)),
            instruction.text,
          )}
          onPress={open}
        >
          {!!instruction.confirmedAt && (
            <Pill icon={Check} tone="pass" label="Confirmed in writing" />
          )}
        </RowCard>
      )}
      empty={{
        icon: Megaphone,
        title: 'No instructions',
        advice:
          'Log what a client, an engineer or an inspector tells you to do, and confirm it in writing.',
      }}
      add={{
        label: 'Log instruction',
        to: ['LogOnSite', { projectId, table: siteInstructionType.table }],
      }}
    />
  );
}
