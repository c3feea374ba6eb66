import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../hooks/useLook';
import { IconButton } from './Button';
import { Viewfinder } from './media/Viewfinder';
import { Messages } from './Messages';
import { READABLE } from './Screen';
import { Words } from './Words';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays at the bottom while the rest scrolls. */
  bar?: ReactNode;
  /** Stops the scrolling, while a finger is signing. */
  still?: boolean;
}

/** A bottom sheet. Render it only while it is open. */
export function Sheet({ title, onClose, children, bar, still }: Props) {
  const insets = useSafeAreaInsets();
  // A modal is outside the root view, so it needs the tokens, and a place for messages, of its own.
  const { tokens } = useLook();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={tokens} className="flex-1 bg-black/50">
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="min-h-16 grow"
          />
          <View
            className={`${READABLE} shrink rounded-t-3xl bg-card`}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center pb-1 pl-6 pr-3 pt-3">
              <Words
                role="heading"
                aria-level={2}
                kind="heading"
                numberOfLines={2}
                className="flex-1"
              >
                {title}
              </Words>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
            <ScrollView
              scrollEnabled={!still}
              keyboardShouldPersistTaps="handled"
            >
              <View className="gap-3 px-6 pb-4">{children}</View>
            </ScrollView>
            {!!bar && <View className="gap-2 px-6 pb-4">{bar}</View>}
          </View>
        </KeyboardAvoidingView>
        <Messages />
        <Viewfinder />
      </View>
    </Modal>
  );
}
