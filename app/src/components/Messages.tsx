import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { View } from 'react-native';
import FlashMessage, {
  type MessageComponentProps,
} from 'react-native-flash-message';
import {
  dismissMessage,
  hostMessages,
  type Layer,
} from '../hooks/messageHosts';
import { Tappable } from './Tappable';
import { Words } from './Words';

function Message({ message }: MessageComponentProps) {
  const failed = message.type === 'danger';
  return (
    <View role="alert" className="px-4">
      <Tappable
        accessibilityHint="Dismisses this message"
        onPress={dismissMessage}
        className={`min-h-12 w-full max-w-xl justify-center self-center rounded-xl px-4 py-3 shadow-lg ${failed ? 'bg-fail' : 'bg-foreground'}`}
      >
        <Words kind="label" ink="on-solid">
          {message.message}
        </Words>
      </Tappable>
    </View>
  );
}

/** Where `tell` and `tellError` appear: over the top of the view that holds this. */
export function Messages({ layer }: { layer: Layer }) {
  return (
    <FlashMessage
      ref={useCallback(
        (host: FlashMessage) => hostMessages(host, layer),
        [layer],
      )}
      position="top"
      // The end of one message's fade would wipe the next.
      animated={false}
      canRegisterAsDefault={false}
      MessageComponent={Message}
    />
  );
}

const WhileFocused = () => useIsFocused() && <Messages layer="screen" />;

/** Screens that lie under the open one show none. */
export const ScreenMessages = () =>
  useContext(NavigationContext) ? (
    <WhileFocused />
  ) : (
    <Messages layer="screen" />
  );
