import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Words } from './Words';

/** Keeps content to a readable width in a wide window. */
export const READABLE = 'w-full max-w-2xl self-center';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** At the end of the header: icon buttons or a pill. */
  actions?: ReactNode;
  /** Stays under the header while the rest scrolls. */
  pinned?: ReactNode;
  /** The main action, in a bar at the bottom. */
  bar?: ReactNode;
  /** Floats over the bottom corner. */
  floating?: ReactNode;
  /** Lets the content use a wide window's whole width. */
  wide?: boolean;
  /** Stops a Screen's scrolling, while a finger is signing. */
  still?: boolean;
  children?: ReactNode;
}

/** A screen's header and bottom bar, around content that does its own scrolling. */
export function ScreenFrame(props: ScreenProps) {
  const { title, subtitle, onBack, actions, pinned, bar, floating, children } =
    props;
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const width = props.wide ? 'w-full' : READABLE;
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View
          className={`${width} flex-row items-center gap-1 pb-3 pt-5 ${onBack ? 'pl-2.5' : 'pl-6'} pr-3`}
        >
          {onBack && (
            <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
          )}
          <View className="flex-1">
            <Words role="heading" aria-level={1} kind="title" numberOfLines={2}>
              {title}
            </Words>
            {!!subtitle && (
              <Words kind="small" ink="quiet" numberOfLines={2}>
                {subtitle}
              </Words>
            )}
          </View>
          {actions}
        </View>
        {!!pinned && (
          <View className={`${width} gap-3 px-6 pb-3`}>{pinned}</View>
        )}
        <View className={`${width} flex-1`}>
          {children}
          {!!floating && (
            <View className="absolute bottom-5 right-6">{floating}</View>
          )}
        </View>
        <View
          className={bar ? 'border-t border-border bg-card' : ''}
          style={!aboveTabs && { paddingBottom: insets.bottom }}
        >
          {!!bar && (
            <View className={`${READABLE} gap-2 px-6 py-3`}>{bar}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen whose content scrolls. For rows that can number hundreds, use ListScreen. */
export function Screen({ children, ...frame }: ScreenProps) {
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        scrollEnabled={!frame.still}
        keyboardShouldPersistTaps="handled"
      >
        <View className={`gap-3 px-6 ${frame.floating ? 'pb-28' : 'pb-6'}`}>
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
