import {
  dotted,
  formatDay,
  hoursText,
  STEPS,
  workingDaysText,
  type DelayEvent,
} from '@site-records/domain';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';
import { Card, RowCard } from '../../../components/Card';
import { Detail } from '../../../components/Detail';
import { Notice } from '../../../components/Notice';
import type { DelayEventView } from '../hooks/useDelayEvents';

interface Props {
  event: DelayEvent;
  view: DelayEventView;
}

const shortDay = (date: string) => formatDay(date, 'ddd D MMM');

function StepRow({
  event,
  view,
  step: { step, due, period, sentOn, letters },
}: Props & { step: DelayEventView['steps'][number] }) {
  const letterId = letters.at(-1)?.id;
  const unsent = letterId ? 'signed, not yet sent' : 'not yet sent';
  const to = letters.at(-1)?.addressees.join(', ');
  return (
    <RowCard
      icon={sentOn ? Check : FileText}
      tone={sentOn ? 'pass' : 'quiet'}
      title={`${STEPS[step]} ${sentOn ? 'sent' : unsent}`}
      detail={
        sentOn
          ? dotted(
              `${shortDay(sentOn)}${to ? `, to ${to}` : ''}`,
              due && sentOn > due && `was due ${shortDay(due)}`,
            )
          : due
            ? `Due ${shortDay(due)}: ${period} from ${formatDay(event.date, 'D MMM')}`
            : 'No period is set for this job'
      }
      onPress={() =>
        letterId ? view.go.to('Letter', { letterId }) : view.setWriting(step)
      }
    />
  );
}

/** The time lost, and where the notice and the claim stand. */
export function EventStanding({ event, view }: Props) {
  const { standing, steps, setContract } = view;
  if (!standing) {
    return null;
  }
  const { daysLost, delayMinutes, contract, lines, lost } = standing;
  const unset =
    !contract || (event.claimable && steps.every(({ due }) => due === null));
  const began = lost[0]?.date;
  return (
    <>
      <Card className="flex-row gap-3 p-4">
        <View className="flex-1">
          <Detail
            label="Lost"
            value={daysLost === null ? 'Not known' : workingDaysText(daysLost)}
          />
        </View>
        <View className="flex-1">
          <Detail
            label="Delay logged"
            value={lines[0] ? hoursText(delayMinutes) : 'None linked'}
          />
        </View>
      </Card>
      {unset && (
        <Notice
          tone="hold"
          text={`${setContract ? 'Set' : 'Ask an admin to set'} the job’s working hours and the contract’s periods, to see days lost and deadlines.`}
          onPress={setContract}
        />
      )}
      {!!began && began < event.date && (
        <Notice
          tone="hold"
          text={`A linked delay is from ${shortDay(began)}, but deadlines count from ${shortDay(event.date)}. Edit the day it began if that is wrong.`}
        />
      )}
      {steps
        .filter(one => event.claimable || one.letters[0] || one.sentOn)
        .map(step => (
          <StepRow key={step.step} {...{ event, view, step }} />
        ))}
    </>
  );
}
