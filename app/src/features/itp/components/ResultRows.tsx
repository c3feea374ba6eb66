import {
  ncrTitle,
  testTitle,
  type Ncr,
  type TestResult,
} from '@site-records/domain';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { Icon, type Glyph } from '../../../components/Icon';
import { Pill, type PillLook } from '../../../components/Pill';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';
import { useGo } from '../../../navigation/useGo';
import { ncrLook, testLook } from './resultLooks';

interface Props {
  icon: Glyph;
  text: string;
  look: PillLook;
  onPress(): void;
}

function LinkRow({ icon, text, look, onPress }: Props) {
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 rounded-xl border border-border bg-card px-3 py-2 active:opacity-70"
    >
      <Icon of={icon} size={16} />
      <Words kind="small" numberOfLines={3} className="flex-1">
        {text}
      </Words>
      <Pill {...look} />
    </Tappable>
  );
}

export function TestRow({ test, text }: { test: TestResult; text?: string }) {
  const go = useGo();
  return (
    <LinkRow
      icon={FlaskConical}
      text={text ?? testTitle(test)}
      look={testLook(test)}
      onPress={() => go.to('TestResult', { resultId: test.id })}
    />
  );
}

export function NcrRow({ ncr }: { ncr: Ncr }) {
  const go = useGo();
  return (
    <LinkRow
      icon={OctagonAlert}
      text={`${ncrTitle(ncr)}: ${ncr.description}`}
      look={ncrLook(ncr)}
      onPress={() => go.to('Ncr', { ncrId: ncr.id })}
    />
  );
}
