import {
  DEFECT_STATUSES,
  defectType,
  isDefectOverdue,
  UNCLOSED_DEFECTS,
  type Defect,
  type DefectStatus,
} from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Eye from 'lucide-react-native/icons/eye';
import Hammer from 'lucide-react-native/icons/hammer';
import { Pill, type PillLook } from '../../../components/Pill';
import { OverduePill } from '../../../components/records/OverduePill';
import { useRecordList } from '../../../hooks/useRecords';
import { useSiteToday } from '../../../hooks/useSiteToday';

export const DEFECT_LOOKS: Record<DefectStatus, PillLook> = {
  open: { label: DEFECT_STATUSES.open, tone: 'hold', icon: CircleDot },
  in_progress: {
    label: DEFECT_STATUSES.in_progress,
    tone: 'primary',
    icon: Hammer,
  },
  ready_for_check: {
    label: DEFECT_STATUSES.ready_for_check,
    tone: 'primary',
    icon: Eye,
  },
  closed: { label: DEFECT_STATUSES.closed, tone: 'pass', icon: CircleCheck },
};

export function DefectStatusPill({ status }: { status: DefectStatus }) {
  return <Pill {...DEFECT_LOOKS[status]} />;
}

export function DefectPills({ defect }: { defect: Defect }) {
  return (
    <>
      <DefectStatusPill status={defect.status} />
      <OverduePill record={defect} isOverdue={isDefectOverdue} />
    </>
  );
}

/** "2 overdue", for a project's card. It shows nothing where none is. */
export function OverdueDefectsPill({ projectId }: { projectId: string }) {
  const today = useSiteToday(projectId);
  const { data = [] } = useRecordList(defectType, {
    projectId,
    statuses: UNCLOSED_DEFECTS,
  });
  const count = data.filter(defect => isDefectOverdue(defect, today)).length;
  return count > 0 ? <Pill tone="fail" label={`${count} overdue`} /> : null;
}
