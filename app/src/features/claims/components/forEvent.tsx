import { delayEventType, projectType } from '@site-records/domain';
import type { ComponentType } from 'react';
import { WithRecord } from '../../../components/records/WithRecord';
import { useParams } from '../../../navigation/useGo';
import type { EventProps } from '../hooks/useDelayEvents';

/** Makes a screen for the event that its URL names. */
export const forEvent = (Shown: ComponentType<EventProps>) =>
  function EventScreen() {
    const { delayEventId } = useParams<'DelayEvent'>();
    return (
      <WithRecord type={delayEventType} id={delayEventId}>
        {event => (
          <WithRecord type={projectType} id={event.projectId}>
            {project => <Shown event={event} project={project} />}
          </WithRecord>
        )}
      </WithRecord>
    );
  };
