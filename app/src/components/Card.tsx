import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../pages/theme';
import { Icon, IconTile, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface Props {
  children: ReactNode;
  onPress?(): void;
  /** Outlines it in amber: something here needs doing. */
  flagged?: boolean;
  testID?: string;
  className?: string;
}

/** Given by a list to each row: whether its record is the one open beside the list, and who to tell of a tap. */
export const ListRow = createContext<{ open: boolean; tapped(): void } | null>(
  null,
);

export function Card({
  children,
  onPress,
  flagged,
  testID,
  className = 'gap-3 p-4',
}: Props) {
  const row = useContext(ListRow);
  const usual = onPress && row?.open ? 'border-primary' : 'border-border';
  const edge = flagged ? 'border-2 border-hold' : `border ${usual}`;
  const look = `rounded-2xl bg-card ${edge} ${className}`;
  return onPress ? (
    <Tappable
      role="button"
      testID={testID}
      onPress={() => {
        row?.tapped();
        onPress();
      }}
      className={`${look} active:opacity-70`}
    >
      {children}
    </Tappable>
  ) : (
    <View testID={testID} className={look}>
      {children}
    </View>
  );
}

interface RowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  tone?: Tone;
  /** In place of an icon tile. */
  picture?: ReactNode;
  /** Pills, under the text. */
  children?: ReactNode;
  onPress?(): void;
}

/** A pill that a list adds to the row that it wraps. */
export const RowMark = createContext<ReactNode>(null);

/** One row of a list: an icon tile, a title over a detail, and a chevron if it opens something. */
export function RowCard({
  title,
  detail,
  icon,
  tone,
  picture,
  children,
  onPress,
}: RowProps) {
  const mark = useContext(RowMark);
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 p-4">
      {icon ? <IconTile of={icon} tone={tone} /> : picture}
      <View className="flex-1 gap-0.5">
        <Words kind="strong" numberOfLines={2}>
          {title}
        </Words>
        {!!detail && (
          <Words kind="small" ink="quiet" numberOfLines={2}>
            {detail}
          </Words>
        )}
        {!!(children || mark) && (
          <View className="mt-1 flex-row flex-wrap gap-2">
            {children}
            {mark}
          </View>
        )}
      </View>
      {onPress && <Icon of={ChevronRight} ink="quiet" />}
    </Card>
  );
}
