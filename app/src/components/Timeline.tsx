import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../pages/theme';
import { FIXED_TEXT_SCALE } from './textScale';
import { SOLID } from './tones';
import { Words } from './Words';

interface Props {
  /** For the time column. A line break puts a date over a time. */
  when: string;
  tone?: Tone;
  testID?: string;
  children: ReactNode;
}

/** One row of a timeline: its time, a dot on the line, and a card. */
export function TimelineRow({
  when,
  tone = 'primary',
  testID,
  children,
}: Props) {
  return (
    <View testID={testID} className="flex-row">
      <Words
        kind="tag"
        maxFontSizeMultiplier={FIXED_TEXT_SCALE}
        className="w-[62px] pt-3.5"
      >
        {when}
      </Words>
      <View className="mr-2 w-2.5 items-center">
        <View className="absolute h-full w-px bg-border" />
        <View className={`mt-[17px] h-2.5 w-2.5 rounded-full ${SOLID[tone]}`} />
      </View>
      <View className="mb-2 flex-1">{children}</View>
    </View>
  );
}
