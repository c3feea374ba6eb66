import type { DescribedValues } from '@site-records/domain';
import { View } from 'react-native';
import { PhotoStrip } from './media/PhotoStrip';
import { Words } from './Words';

/** What a change said, as lines of text and its photos. */
export function ValuesInWords({ lines, photoIds }: DescribedValues) {
  return (
    <View className="gap-1">
      {lines.map((line, index) => (
        <Words key={index} selectable>
          {line}
        </Words>
      ))}
      <PhotoStrip ids={photoIds} />
    </View>
  );
}
