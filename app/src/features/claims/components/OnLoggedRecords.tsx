import {
  delayEventName,
  delayEventType,
  formatDay,
  letterType,
  projectType,
  siteDate,
  type Delay,
  type SiteInstruction,
} from '@site-records/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { MenuSheet } from '../../../components/MenuSheet';
import { useRecord, useRecordList } from '../../../hooks/useRecords';
import { useGo } from '../../../navigation/useGo';
import { useInternal } from '../../sending';
import { useDelayEvents } from '../hooks/useDelayEvents';
import { ConfirmationSheet } from './LetterSheets';

/** On a delay's screen: the events that it is part of, and a way to make it part of one. */
export function EventsOfDelay({ delay }: { delay: Delay }) {
  const { id, projectId } = delay;
  const go = useGo();
  const { read, isLinked, link } = useDelayEvents(projectId);
  const [choosing, setChoosing] = useState(false);
  const events = read.data ?? [];
  const own = events.filter(event => isLinked(event, id));
  const raise = () => go.to('NewDelayEvent', { projectId, delayId: id });
  return (
    <>
      {own.map(event => (
        <RowCard
          key={event.id}
          icon={CalendarClock}
          title={delayEventName(event)}
          detail={event.title}
          onPress={() => go.to('DelayEvent', { delayEventId: event.id })}
        />
      ))}
      {own.length === 0 && (
        <Button
          kind="plain"
          icon={CalendarClock}
          label={events[0] ? 'Add to a delay event' : 'Raise a delay event'}
          onPress={events[0] ? () => setChoosing(true) : raise}
        />
      )}
      {choosing && (
        <MenuSheet
          title="Delay event"
          onClose={() => setChoosing(false)}
          options={[
            { title: 'Raise a new event', onPress: raise },
            ...events.map(event => ({
              key: event.id,
              title: delayEventType.title(event),
              onPress: () => link(event, { id, table: 'delay' }),
            })),
          ]}
        />
      )}
    </>
  );
}

/** On an instruction's screen: its confirmations, and a way to send one. */
export function ConfirmInWriting({
  instruction,
}: {
  instruction: SiteInstruction;
}) {
  const { id, projectId, inWriting, confirmedAt } = instruction;
  const go = useGo();
  const project = useRecord(projectType, projectId).data;
  const letters = useRecordList(letterType, { by: { aboutId: id } }).data ?? [];
  const internal = useInternal(projectId, [{ recordId: id }]).subjects.has(id);
  const [writing, setWriting] = useState(false);
  return project ? (
    <>
      {letters.map(({ id: letterId, createdAt }) => (
        <RowCard
          key={letterId}
          icon={Send}
          tone={confirmedAt ? 'pass' : 'hold'}
          title={confirmedAt ? 'Confirmed in writing' : 'Signed, not yet sent'}
          detail={`Signed ${formatDay(siteDate(createdAt, project.timeZone))}`}
          onPress={() => go.to('Letter', { letterId })}
        />
      ))}
      {!inWriting && !internal && (
        <Button
          kind={letters[0] ? 'link' : 'main'}
          label={
            letters[0] ? 'Sign another confirmation' : 'Confirm in writing'
          }
          onPress={() => setWriting(true)}
        />
      )}
      {writing && (
        <ConfirmationSheet
          project={project}
          instructionId={id}
          onClose={() => setWriting(false)}
        />
      )}
    </>
  ) : null;
}
