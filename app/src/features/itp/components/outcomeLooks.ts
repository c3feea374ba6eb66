import { OUTCOMES, type ItemOutcome } from '@site-records/domain';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { PillLook } from '../../../components/Pill';
import type { Tone } from '../../../pages/theme';

export const OUTCOME_LOOKS: Record<ItemOutcome, PillLook & { tone: Tone }> = {
  pass: { label: OUTCOMES.pass, tone: 'pass', icon: Check },
  fail: { label: OUTCOMES.fail, tone: 'fail', icon: X },
  na: { label: OUTCOMES.na, tone: 'quiet' },
};
