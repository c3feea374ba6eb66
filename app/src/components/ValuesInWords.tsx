import type { DescribedValues } from '@site-records/domain';
import { View } from 'react-native';
import { PhotoStrip } from './media/PhotoStrip';
import { Words } from './Words';

interface Props extends DescribedValues {
  /** Starts the first line, such as "Was". */
  lead?: string;
  quiet?: boolean;
}

/** What a change said, as lines of text and its photos. */
export function ValuesInWords({ lines, photoIds, lead, quiet }: Props) {
  return (
    <View className="gap-1">
      {lines.map((line, index) => (
        <Words key={index} selectable ink={quiet ? 'quiet' : undefined}>
          {lead && index === 0 ? `${lead}: ${line}` : line}
        </Words>
      ))}
      <PhotoStrip ids={photoIds} />
    </View>
  );
}
