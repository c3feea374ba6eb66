import {
  stagesReturned,
  stagesSentBack,
  stagesSubmitted,
  stagesToCheck,
  stagesToVerify,
} from '@site-records/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Send from 'lucide-react-native/icons/send';
import Undo from 'lucide-react-native/icons/undo-2';
import type { TodayLook } from '../../navigation/feature';

/** What a subcontractor and the site team wait on each other for. */
export const CHECK_LOOKS: TodayLook[] = [
  { source: stagesToVerify, icon: ClipboardCheck, tone: 'primary' },
  { source: stagesToCheck, icon: ClipboardCheck, tone: 'primary' },
  { source: stagesReturned, icon: Undo, tone: 'fail' },
  { source: stagesSentBack, icon: Undo, tone: 'hold' },
  { source: stagesSubmitted, icon: Send, tone: 'quiet' },
];
