import { INCIDENT_STATUSES, type IncidentStatus } from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import Siren from 'lucide-react-native/icons/siren';
import type { PillLook } from '../../../components/Pill';

export const INCIDENT_LOOKS: Record<IncidentStatus, PillLook> = {
  reported: { label: INCIDENT_STATUSES.reported, tone: 'fail', icon: Siren },
  investigating: {
    label: INCIDENT_STATUSES.investigating,
    tone: 'hold',
    icon: Search,
  },
  closed: { label: INCIDENT_STATUSES.closed, tone: 'pass', icon: CircleCheck },
};
