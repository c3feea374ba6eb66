import { View } from 'react-native';
import type { Tone } from '../pages/theme';
import { Icon, type Glyph } from './Icon';
import { TINT } from './tones';
import { Words } from './Words';

export interface PillLook {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Pill({ label, tone = 'quiet', icon }: PillLook) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 ${TINT[tone]}`}
    >
      {icon && <Icon of={icon} ink={`${tone}-ink`} size={14} />}
      <Words kind="tag" ink={`${tone}-ink`} className="shrink">
        {label}
      </Words>
    </View>
  );
}
