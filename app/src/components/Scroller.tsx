import { useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import {
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Room under a field for its hint or error. */
const CLEARANCE = 32;

function showFocusedField(scroller: ScrollView, content: View) {
  const field = TextInput.State.currentlyFocusedInput();
  const window = field && scroller.getNativeScrollRef();
  if (window?.contains(field)) {
    const shown = window.getBoundingClientRect();
    const { top, bottom } = field.getBoundingClientRect();
    const by = Math.min(bottom + CLEARANCE - shown.bottom, top - shown.top);
    if (by > 0) {
      const scrolled = shown.top - content.getBoundingClientRect().top;
      scroller.scrollTo({ y: scrolled + by });
    }
  }
}

/** A scroll view that keeps the field being typed in on show, as the keyboard shortens the view or the field grows. iOS does not. */
export function Scroller({
  ref,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView | null> }) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(
    ref,
    () => scroller.current,
    [],
  );
  const follow = () =>
    scroller.current &&
    content.current &&
    showFocusedField(scroller.current, content.current);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // An iPhone's number pad has no key that closes it.
      keyboardDismissMode="on-drag"
      {...props}
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      onLayout={event => {
        props.onLayout?.(event);
        follow();
      }}
      onContentSizeChange={(width, height) => {
        props.onContentSizeChange?.(width, height);
        follow();
      }}
    />
  );
}
