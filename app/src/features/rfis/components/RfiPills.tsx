import {
  isRfiOverdue,
  RFI_STATUSES,
  type Rfi,
  type RfiStatus,
} from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { Pill, type PillLook } from '../../../components/Pill';
import { OverduePill } from '../../../components/records/OverduePill';

export const RFI_LOOKS: Record<RfiStatus, PillLook> = {
  open: { label: RFI_STATUSES.open, tone: 'hold', icon: CircleDot },
  answered: {
    label: RFI_STATUSES.answered,
    tone: 'primary',
    icon: MessageCircle,
  },
  closed: { label: RFI_STATUSES.closed, tone: 'pass', icon: CircleCheck },
};

export function RfiPills({ rfi }: { rfi: Rfi }) {
  return (
    <>
      <Pill {...RFI_LOOKS[rfi.status]} />
      <OverduePill record={rfi} isOverdue={isRfiOverdue} />
      {rfi.duplicateNumber && (
        <Pill label="Duplicate number" tone="fail" icon={Copy} />
      )}
    </>
  );
}
