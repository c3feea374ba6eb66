import { View } from 'react-native';
import FlashMessage, {
  FlashMessageManager,
  type MessageComponentProps,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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

// The library exports an instance, but declares it as a class.
const manager = FlashMessageManager as unknown as FlashMessageManager;

const hosts: FlashMessage[] = [];

function handToNewest() {
  const [current, newest] = [manager.getCurrent(), hosts.at(-1)];
  if (current) {
    manager.unregister(current);
  }
  if (newest) {
    manager.register(newest);
  }
}

// Sheets can close in any order, which the library's own hold and unhold do not allow for.
function takeMessages(host: FlashMessage) {
  hosts.push(host);
  handToNewest();
  return () => {
    hosts.splice(hosts.indexOf(host), 1);
    handToNewest();
  };
}

/** Where `tell` and `tellError` appear. The one mounted last shows them, so a sheet's covers the screen's. */
export function Messages() {
  return (
    <FlashMessage
      ref={takeMessages}
      position="top"
      canRegisterAsDefault={false}
      MessageComponent={Message}
    />
  );
}
