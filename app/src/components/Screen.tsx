import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useContext, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCrampedByKeyboard } from '../hooks/useCrampedByKeyboard';
import { usePane, usePaneWidth, useWide } from '../navigation/panes';
import { IconButton } from './Button';
import { FormSubmit, type Submit } from './fields/enterKey';
import { ScreenMessages } from './Messages';
import { Scroller } from './Scroller';
import { FIXED_TEXT_SCALE, MostTextScale } from './textScale';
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

/** The width of an average letter of Inter Bold, in ems. */
const LETTER_EMS = 0.56;

function Header({ title, subtitle, onBack, actions }: ScreenProps) {
  const { fontScale } = useWindowDimensions();
  const width = usePaneWidth();
  const { closes } = usePane();
  const room = Math.min(width, 672) - (onBack ? 62 : 24) - (actions ? 64 : 12);
  // The largest size at which the title stays on one line.
  const fits =
    room / (title.length * LETTER_EMS * Math.min(fontScale, FIXED_TEXT_SCALE));
  const smaller = fits >= 20 ? 'longTitle' : 'heading';
  return (
    <View
      className={`flex-row items-center gap-1 pb-3 pr-3 pt-5 ${onBack && !closes ? 'pl-2.5' : 'pl-6'}`}
    >
      {onBack && !closes && (
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      )}
      <View className="flex-1">
        <Words
          role="heading"
          aria-level={1}
          kind={fits >= 24 ? 'title' : smaller}
          numberOfLines={2}
        >
          {title}
        </Words>
        {!!subtitle && (
          <Words kind="small" ink="quiet" numberOfLines={2}>
            {subtitle}
          </Words>
        )}
      </View>
      {actions}
      {onBack && closes && (
        <IconButton icon={X} label="Back" onPress={onBack} />
      )}
    </View>
  );
}

/** A screen's header and bottom bar, around content that does its own scrolling. */
export function ScreenFrame(props: ScreenProps) {
  const { pinned, bar, floating, children } = props;
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const roomy = useWide();
  const bottom = !roomy && aboveTabs ? 0 : insets.bottom;
  const cramped = useCrampedByKeyboard();
  const submit = useRef<Submit>(null);
  const usual = roomy ? 'w-full max-w-4xl self-center' : READABLE;
  const width = props.wide ? 'w-full' : usual;
  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <FormSubmit value={submit}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          className="flex-1"
        >
          <MostTextScale value={FIXED_TEXT_SCALE}>
            {/* It stays mounted, as the keyboard may belong to a sheet that one of its actions opened. */}
            <View
              aria-hidden={cramped}
              className={cramped ? 'h-0 overflow-hidden' : width}
            >
              <Header {...props} />
            </View>
            {!!pinned && (
              <View className={`${width} gap-3 px-6 pb-3`}>{pinned}</View>
            )}
          </MostTextScale>
          <View className={`${width} flex-1`}>
            {children}
            {!!floating && (
              <View className="absolute bottom-5 right-6">{floating}</View>
            )}
            <ScreenMessages />
          </View>
          <View
            className={bar ? 'border-t border-border bg-card' : ''}
            style={{ paddingBottom: bottom }}
          >
            {!!bar && (
              <View testID="bar" className={`${usual} gap-2 px-6 py-3`}>
                <MostTextScale value={FIXED_TEXT_SCALE}>{bar}</MostTextScale>
              </View>
            )}
          </View>
        </KeyboardAvoidingView>
      </FormSubmit>
    </View>
  );
}

/** A screen whose content scrolls. For rows that can number hundreds, use ListScreen. */
export function Screen({ children, ...frame }: ScreenProps) {
  return (
    <ScreenFrame {...frame}>
      <Scroller scrollEnabled={!frame.still}>
        <View className={`gap-3 px-6 ${frame.floating ? 'pb-28' : 'pb-6'}`}>
          {children}
        </View>
      </Scroller>
    </ScreenFrame>
  );
}
