import {
  isProposed,
  testValueText,
  type Ncr,
  type TestResult,
} from '@site-records/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Lock from 'lucide-react-native/icons/lock';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { PillLook } from '../../../components/Pill';
import { OUTCOME_LOOKS } from './outcomeLooks';

/** "Fail: 28 MPa" */
export function testLook(
  test: Pick<TestResult, 'reading' | 'outcome' | 'measurement'>,
): PillLook {
  const look = OUTCOME_LOOKS[test.outcome ?? 'na'];
  const value = testValueText(test);
  return {
    ...look,
    label: test.reading === null ? value : `${look.label}: ${value}`,
  };
}

export function ncrLook(ncr: Ncr): PillLook {
  if (ncr.status === 'open') {
    const label = isProposed(ncr) ? 'Needs approval' : 'Needs a disposition';
    return { label, tone: 'fail', icon: OctagonAlert };
  }
  return ncr.status === 'closed'
    ? { label: 'Closed', tone: 'pass', icon: Lock }
    : { label: 'Approved', tone: 'hold', icon: BadgeCheck };
}
