import { View } from 'react-native';
import FlashMessage, {
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hostMessages } from '../hooks/messageHosts';
import { Words } from './Words';

function Message({ message }: MessageComponentProps) {
  const failed = message.type === 'danger';
  return (
    <View className="px-4" style={{ paddingTop: useSafeAreaInsets().top + 8 }}>
      <View
        role="alert"
        className={`w-full max-w-xl self-center rounded-xl px-4 py-3 ${failed ? 'bg-fail' : 'bg-foreground'}`}
      >
        <Words kind="label" ink="on-solid">
          {message.message}
        </Words>
      </View>
    </View>
  );
}

/** Where `tell` and `tellError` appear. */
export function Messages() {
  return (
    <FlashMessage
      ref={hostMessages}
      position="top"
      // The end of one message's fade would wipe the next.
      animated={false}
      canRegisterAsDefault={false}
      MessageComponent={Message}
    />
  );
}
