import type { Stage } from '@site-records/domain';
import Lock from 'lucide-react-native/icons/lock';
import { useRef } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { SOLID } from '../../../components/tones';
import { Words } from '../../../components/Words';
import type { Tone } from '../../../pages/theme';

/** How much of the stage before stays in view. */
const LEAD_IN = 80;

export function StageBar({
  tone,
  className = '',
}: {
  tone: Tone;
  className?: string;
}) {
  const fill = tone === 'quiet' ? 'bg-border' : SOLID[tone];
  return <View className={`h-1.5 rounded-full ${fill} ${className}`} />;
}

interface Props {
  stages: readonly Stage[];
  firstNumber: number;
  openId: string;
  signedIds: ReadonlySet<string>;
  onOpen(stageId: string): void;
}

export function StageStrip({
  stages,
  firstNumber,
  openId,
  signedIds,
  onOpen,
}: Props) {
  const strip = useRef<ScrollView>(null);
  const bringIntoView = ({ nativeEvent }: LayoutChangeEvent) =>
    strip.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - LEAD_IN),
      animated: false,
    });
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      className="flex-1"
      contentContainerClassName="grow gap-2"
    >
      {stages.map(({ id, title }, index) => {
        const [signed, open] = [signedIds.has(id), id === openId];
        const unsignedTone = open ? 'primary' : 'quiet';
        const tone = signed ? 'pass' : unsignedTone;
        return (
          <Tappable
            key={id}
            role="tab"
            aria-selected={open}
            aria-label={`Stage ${firstNumber + index}: ${title}${signed ? ', signed' : ''}`}
            onPress={() => onOpen(id)}
            onLayout={open ? bringIntoView : undefined}
            className={`min-h-12 min-w-14 grow justify-center gap-1.5 active:opacity-70 ${open ? 'max-w-56' : 'max-w-32'}`}
          >
            <StageBar tone={tone} />
            <View className="flex-row items-center gap-1">
              {signed && <Icon of={Lock} ink="pass" size={12} />}
              <Words
                kind="tag"
                ink={tone}
                numberOfLines={1}
                className={open ? 'shrink underline' : 'shrink'}
              >
                {title}
              </Words>
            </View>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}
