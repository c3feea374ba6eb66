import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Words } from '../../../components/Words';

/** The app's icon and name, and what it is for. */
export function Welcome() {
  return (
    <View className="flex-row items-center gap-4 pb-5 pt-3">
      <View className="h-16 w-16 items-center justify-center rounded-2xl bg-primary">
        <Icon of={ClipboardCheck} ink="on-solid" size={40} />
      </View>
      <View className="flex-1">
        <Words kind="heading">Site Records</Words>
        <Words kind="small" ink="quiet">
          Inspections and the site diary, with or without signal.
        </Words>
      </View>
    </View>
  );
}
