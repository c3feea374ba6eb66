import {
  PERMIT_STATUSES,
  permitStart,
  permitStatus,
  type Permit,
  type PermitStatus,
} from '@site-records/domain';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { PillLook } from '../../../components/Pill';

const PERMIT_LOOKS: Record<PermitStatus, PillLook> = {
  requested: {
    label: PERMIT_STATUSES.requested,
    tone: 'hold',
    icon: Hourglass,
  },
  active: { label: PERMIT_STATUSES.active, tone: 'pass', icon: CircleCheck },
  expired: { label: PERMIT_STATUSES.expired, tone: 'fail', icon: ClockAlert },
  closed: { label: PERMIT_STATUSES.closed, tone: 'quiet', icon: Archive },
};

/** A permit can be activated before it is in force. */
export const PERMIT_STEP_LOOKS: typeof PERMIT_LOOKS = {
  ...PERMIT_LOOKS,
  active: { label: 'Activated', tone: 'primary', icon: CircleCheck },
};

/** Green only while the permit is in force. */
export function permitLook(
  permit: Permit,
  now: string,
  timeZone = 'UTC',
): PillLook {
  const label = permitStart(permit, now, timeZone);
  return label
    ? { label, tone: 'hold', icon: CalendarClock }
    : PERMIT_LOOKS[permitStatus(permit, now)];
}
