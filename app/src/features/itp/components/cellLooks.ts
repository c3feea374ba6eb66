import Check from 'lucide-react-native/icons/check';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hand from 'lucide-react-native/icons/hand';
import ListTodo from 'lucide-react-native/icons/list-todo';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PillLook } from '../../../components/Pill';
import type { Tone } from '../../../pages/theme';
import { CELL_STATES, type CellState } from '../application/register';

export const CELL_LOOKS: Record<CellState, PillLook & { tone: Tone }> = {
  signed: { label: CELL_STATES.signed, tone: 'pass', icon: Check },
  failed: { label: CELL_STATES.failed, tone: 'fail', icon: TriangleAlert },
  ncr: { label: CELL_STATES.ncr, tone: 'fail', icon: OctagonAlert },
  condition: { label: CELL_STATES.condition, tone: 'hold', icon: ListTodo },
  awaited: { label: CELL_STATES.awaited, tone: 'hold', icon: FlaskConical },
  hold: { label: CELL_STATES.hold, tone: 'hold', icon: Hand },
  started: {
    label: CELL_STATES.started,
    tone: 'primary',
    icon: CircleDotDashed,
  },
  blank: { label: CELL_STATES.blank, tone: 'quiet' },
};
