import {
  counted,
  dotted,
  formatDay,
  hoursText,
  everyLineOf,
  peopleText,
  type Hint,
  type SiteDay,
} from '@site-records/domain';
import { SignSheet } from '../../../components/media/SignSheet';
import { Notice } from '../../../components/Notice';
import { LeftOut, SendTo, useDayAddressees } from '../../sending';
import type { SiteDayView } from '../hooks/useSiteDay';
import { WorthALook } from './WorthALook';

function whatIsSigned(day: SiteDay): string {
  const { written, workforce, delayMinutes, entries, signoffs, addenda } = day;
  if (signoffs.length > 0) {
    return `${counted(addenda.length, 'change')} since the day was last signed`;
  }
  return dotted(
    written?.status === 'no_work' && 'No work on site',
    counted(entries.length, 'entry', 'entries'),
    day.facts.find(({ kind }) => kind === 'weather')?.detail ??
      'no weather entered',
    workforce.total !== null && peopleText(workforce.total),
    delayMinutes > 0 && `${hoursText(delayMinutes)} delay`,
  );
}

interface Props {
  view: SiteDayView;
  /** The day as it will be signed. */
  shown: SiteDay;
  hints: readonly Hint[];
  onClose(): void;
}

export function SignDaySheet({ view, shown, hints, onClose }: Props) {
  const verb = shown.signoffs.length > 0 ? 'Sign addendum to' : 'Sign off';
  const { projectId } = shown;
  const to = useDayAddressees(shown);
  return !to.ready ? null : (
    <SignSheet
      title={`${verb} ${formatDay(shown.date, 'ddd D MMMM')}`}
      consequence="This freezes the day as you see it. Anything later shows as a dated addendum."
      timeZone={view.project.timeZone}
      sends={to.any}
      onSign={signature => view.sign(shown, signature, to.chosen())}
      onClose={onClose}
    >
      <Notice text={whatIsSigned(shown)} />
      <WorthALook
        hints={hints}
        onFix={fix => view.setSheet({ is: 'fix', fix })}
      />
      {to.recipients.length > 0 && (
        <SendTo to={to}>
          <LeftOut
            projectId={projectId}
            lines={everyLineOf([...shown.signoffs, shown])}
          />
        </SendTo>
      )}
    </SignSheet>
  );
}
