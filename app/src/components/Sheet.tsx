import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCrampedByKeyboard } from '../hooks/useCrampedByKeyboard';
import { useWide } from '../navigation/panes';
import { IconButton } from './Button';
import { Viewfinder } from './media/Viewfinder';
import { Messages } from './Messages';
import { Overlay } from './Overlay';
import { READABLE } from './Screen';
import { Scroller } from './Scroller';
import { Tappable } from './Tappable';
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

/** A bottom sheet, or in a wide window a dialog. Render it only while it is open. */
export function Sheet({ title, onClose, children, bar, still }: Props) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const cramped = useCrampedByKeyboard();
  const dialog = useWide();
  return (
    <Overlay label={title} onClose={onClose} className="bg-black/50">
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        className={`flex-1 ${dialog ? 'justify-center' : 'justify-end'}`}
      >
        <Tappable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0"
        />
        <View
          className={`shrink bg-card pt-3 ${dialog ? 'my-8 w-full max-w-xl self-center rounded-3xl pb-2' : `${READABLE} rounded-t-3xl`}`}
          style={
            !dialog && {
              marginTop: top + (cramped ? 0 : 32),
              paddingBottom: bottom,
              paddingLeft: left,
              paddingRight: right,
            }
          }
        >
          {!cramped && (
            <View className="flex-row items-center pb-1 pl-6 pr-3">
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
          )}
          <View className="shrink">
            <Scroller scrollEnabled={!still} alwaysBounceVertical={false}>
              <View className="gap-3 px-6 pb-4">{children}</View>
            </Scroller>
            <Messages layer="sheet" />
          </View>
          {!!bar && (
            <View testID="bar" className="gap-2 px-6 pb-4">
              {bar}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
      <Viewfinder />
    </Overlay>
  );
}
