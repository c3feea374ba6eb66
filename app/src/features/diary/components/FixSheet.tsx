import {
  crewText,
  DELAY_CAUSES,
  type Fix,
  type Project,
  type SuggestedDelay,
} from '@site-records/domain';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { bound, FormField } from '../../../components/fields/FormField';
import { TimeField } from '../../../components/fields/TimeField';
import { useDevice } from '../../../hooks/useDevice';
import { SignOutSheet } from '../../inductions';
import { removeCrewsKeepingWork } from '../application/writeDiary';
import type { DaySheetProps } from '../hooks/useDayForms';
import { useSuggestedDelay } from '../hooks/useSuggestedDelay';
import { FormSheet } from './FormSheet';
import { WorkSheet } from './WorkSheet';

function DelaySheet({
  delay,
  ...props
}: DaySheetProps & { delay: SuggestedDelay }) {
  const form = useSuggestedDelay(props, delay);
  const time = (name: string, label: string) => (
    <TimeField
      label={label}
      timeZone={props.day.timeZone}
      {...bound<string | null>(form, name)}
    />
  );
  return (
    <FormSheet
      title={`Delay: ${DELAY_CAUSES[delay.cause].toLowerCase()}`}
      form={form}
      onClose={props.onClose}
    >
      {time('from', 'From')}
      {time('to', 'To')}
      <FormField form={form} name="workAffected" />
    </FormSheet>
  );
}

/** Mends one thing that was worth a look. */
export function FixSheet({
  fix,
  project,
  ...props
}: DaySheetProps & { fix: Fix; project: Project }) {
  const device = useDevice();
  const { day, onClose } = props;
  switch (fix.is) {
    case 'signOut':
      return <SignOutSheet people={fix.people} {...{ project, onClose }} />;
    case 'work':
      return <WorkSheet firm={fix.firm} {...props} />;
    case 'delay':
      return <DelaySheet delay={fix.delay} {...props} />;
    case 'countedTwice':
      return (
        <ConfirmSheet
          title={`Is ${fix.firm} counted twice?`}
          consequence={`If this crew (${fix.crews.map(crewText).join('; ')}) is people who are already counted, remove it. Its work done is kept. If they are other people, close this.`}
          confirmLabel="Remove the crew"
          onConfirm={() =>
            removeCrewsKeepingWork(
              device,
              day,
              (day.written?.crews ?? []).filter(({ id }) =>
                fix.crews.some(crew => crew.id === id),
              ),
            )
          }
          onClose={onClose}
        />
      );
  }
}
