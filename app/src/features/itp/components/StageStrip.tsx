import type { Stage } from '@site-records/domain';
import Lock from 'lucide-react-native/icons/lock';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { SOLID } from '../../../components/tones';
import { Words } from '../../../components/Words';

interface Props {
  stages: readonly Stage[];
  openId: string;
  signedIds: ReadonlySet<string>;
  onOpen(stageId: string): void;
}

export function StageStrip({ stages, openId, signedIds, onOpen }: Props) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow gap-1.5"
    >
      {stages.map(({ id, title }, index) => {
        const [signed, open] = [signedIds.has(id), id === openId];
        const unsignedTone = open ? 'primary' : 'quiet';
        const tone = signed ? 'pass' : unsignedTone;
        return (
          <Pressable
            key={id}
            role="tab"
            aria-selected={open}
            aria-label={`Stage ${index + 1}: ${title}${signed ? ', signed' : ''}`}
            onPress={() => onOpen(id)}
            className="min-h-12 w-20 grow justify-center gap-1.5 active:opacity-70"
          >
            <View
              className={`h-1.5 rounded-full ${tone === 'quiet' ? 'bg-border' : SOLID[tone]}`}
            />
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
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
