import { View } from 'react-native';
import { Words } from './Words';

/** A labelled value on a record's screen. It shows nothing where there is no value. */
export function Detail({
  label,
  value,
}: {
  label: string;
  value?: string | null;
}) {
  return value ? (
    <View className="gap-0.5">
      <Words kind="tag" ink="quiet">
        {label}
      </Words>
      <Words selectable>{value}</Words>
    </View>
  ) : null;
}
