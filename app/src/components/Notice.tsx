import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../pages/theme';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { TINT } from './tones';
import { Words } from './Words';

interface Props {
  text: string;
  tone?: Tone;
  icon?: Glyph;
  onPress?(): void;
  /** A button at its end. */
  children?: ReactNode;
  testID?: string;
}

/** A tinted band that says how things stand. */
export function Notice({
  text,
  tone = 'quiet',
  icon,
  onPress,
  children,
  testID,
}: Props) {
  const ink = `${tone}-ink` as const;
  const look = `min-h-12 flex-row items-center gap-2 rounded-xl px-3 ${TINT[tone]}`;
  const content = (
    <>
      {icon && <Icon of={icon} ink={ink} size={18} />}
      <Words
        kind={tone === 'quiet' ? 'small' : 'label'}
        ink={ink}
        className="flex-1 py-2.5"
      >
        {text}
      </Words>
      {children}
    </>
  );
  return onPress ? (
    <Tappable
      role="button"
      testID={testID}
      onPress={onPress}
      className={`${look} active:opacity-70`}
    >
      {content}
      <Icon of={ChevronRight} ink={ink} size={18} />
    </Tappable>
  ) : (
    <View
      role={tone === 'fail' ? 'alert' : undefined}
      testID={testID}
      className={look}
    >
      {content}
    </View>
  );
}
