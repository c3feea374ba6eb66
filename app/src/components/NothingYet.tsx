import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, type Glyph } from './Icon';
import { Words } from './Words';

interface Props {
  icon: Glyph;
  title: string;
  /** What to do next. */
  advice: string;
  children?: ReactNode;
}

export function NothingYet({ icon, title, advice, children }: Props) {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <IconTile of={icon} />
      <Words kind="heading" className="text-center">
        {title}
      </Words>
      <Words kind="small" ink="quiet" className="max-w-sm text-center">
        {advice}
      </Words>
      {!!children && <View className="mt-2 w-full max-w-xs">{children}</View>}
    </View>
  );
}
