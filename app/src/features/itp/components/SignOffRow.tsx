import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, type Glyph } from '../../../components/Icon';
import { Words } from '../../../components/Words';
import type { Tone } from '../../../pages/theme';

interface Props {
  icon: Glyph;
  tone: Tone;
  title: string;
  /** Empty ones are left out. */
  lines?: readonly (string | false | null | undefined)[];
  /** A button at the end of the title's line. */
  action?: ReactNode;
  /** Under the text, at the row's full width. */
  children?: ReactNode;
  testID?: string;
}

/** One party's place in a stage's Sign-off list. */
export function SignOffRow(props: Props) {
  const { icon, tone, title, lines = [], action, children, testID } = props;
  return (
    <View testID={testID} className="gap-3 border-t border-border py-3">
      <View className="flex-row items-center gap-3">
        <IconTile of={icon} tone={tone} />
        <View className="flex-1">
          <Words kind="strong">{title}</Words>
          {lines.filter(Boolean).map((line, place) => (
            <Words key={place} kind="small" ink="quiet">
              {line}
            </Words>
          ))}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}
