import { delayEventName, delayEventType } from '@site-records/domain';
import Link from 'lucide-react-native/icons/link';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Pill } from '../../../components/Pill';
import { RecordScreen } from '../../../components/records/RecordScreen';
import { Words } from '../../../components/Words';
import { EventEvidence } from '../components/EventEvidence';
import { EventStanding } from '../components/EventStanding';
import { forEvent } from '../components/forEvent';
import { EventLetterSheet } from '../components/LetterSheets';
import { useDelayEvent } from '../hooks/useDelayEvents';

const NEXT = {
  notice: 'Give notice',
  claim: 'Prepare claim',
  granted: 'Days granted',
};

export const DelayEventScreen = forEvent(function DelayEvent(props) {
  const { event, project } = props;
  const view = useDelayEvent(props);
  const { go, next, pill, writing, setWriting } = view;
  const params = { delayEventId: event.id };
  return (
    <>
      <RecordScreen
        type={delayEventType}
        record={event}
        title={delayEventName(event)}
        warning={
          <>
            <Words selectable role="heading" aria-level={2} kind="heading">
              {event.title}
            </Words>
            <View className="flex-row flex-wrap gap-2">
              {pill && <Pill {...pill} />}
              {event.number === null && <Pill label="Number pending" />}
              {event.duplicateNumber && (
                <Pill tone="hold" label="Duplicate number" />
              )}
            </View>
            {!event.withdrawn && <EventStanding event={event} view={view} />}
          </>
        }
        shown={[
          'date',
          'cause',
          'workHeldUp',
          'description',
          'daysGranted',
          'grantedOn',
          'grantNote',
        ]}
        edit={['EditDelayEvent', params]}
        bar={
          <View className="flex-row gap-2">
            <Button
              kind="plain"
              icon={Link}
              label="Link more"
              onPress={() => go.to('LinkEvidence', params)}
              className="grow"
            />
            {next && (
              <Button
                label={NEXT[next]}
                onPress={() =>
                  next === 'granted'
                    ? go.to('DaysGranted', params)
                    : setWriting(next)
                }
                className="shrink grow"
              />
            )}
          </View>
        }
      >
        <EventEvidence project={project} view={view} />
      </RecordScreen>
      {writing && (
        <EventLetterSheet
          project={project}
          eventId={event.id}
          step={writing}
          onClose={() => setWriting(null)}
        />
      )}
    </>
  );
});
