import { dotted, formatAtSite, type DiaryEntry } from '@site-records/domain';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon, type Glyph } from '../../../components/Icon';
import { SOLID } from '../../../components/tones';
import { Words } from '../../../components/Words';
import type { Tone } from '../../../pages/theme';

interface Props {
  entry: DiaryEntry;
  timeZone: string;
  icon?: Glyph;
  tone?: Tone;
  onPress(): void;
}

/** One row of the timeline: its time, a dot on the line, and a card that opens the record. */
export function EntryRow({
  entry,
  timeZone,
  icon = FileText,
  tone = 'primary',
  onPress,
}: Props) {
  return (
    <View testID="diary entry" className="flex-row">
      <Words kind="tag" className="w-10 pt-3.5">
        {formatAtSite(entry.at, timeZone, 'H:mm')}
      </Words>
      <View className="mr-2 w-2.5 items-center">
        <View className="absolute h-full w-px bg-border" />
        <View className={`mt-[17px] h-2.5 w-2.5 rounded-full ${SOLID[tone]}`} />
      </View>
      <Card
        onPress={onPress}
        className="mb-2 flex-1 flex-row items-center gap-2.5 px-3 py-2.5"
      >
        <Icon of={icon} ink={tone} size={18} />
        <View className="flex-1">
          <Words kind="label" numberOfLines={2}>
            {entry.title}
          </Words>
          <Words kind="caption" ink="quiet" numberOfLines={2}>
            {dotted(entry.detail, entry.byName)}
          </Words>
        </View>
      </Card>
    </View>
  );
}
