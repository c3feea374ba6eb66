import type { Observation } from '@site-records/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { Glyph } from '../../../components/Icon';
import type { Tone } from '../../../pages/theme';

export const OBSERVATION_LOOKS: Record<
  Observation['type'],
  { icon: Glyph; tone: Tone }
> = {
  quality: { icon: ClipboardCheck, tone: 'primary' },
  safety: { icon: HardHat, tone: 'hold' },
  positive: { icon: ThumbsUp, tone: 'pass' },
};
