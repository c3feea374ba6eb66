import { useEffect, useId } from 'react';
import {
  // eslint-disable-next-line no-restricted-imports -- Every other control is built on this one.
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
} from 'react-native';
import { controlGone, takeTap, type Tap } from './secondTap';

interface Props extends Omit<PressableProps, 'onPress'>, Pick<Tap, 'repeats'> {
  onPress(): void;
}

/** The event's own time, since a busy app hears of a tap late. A phone's touch has `timestamp`, and a browser's click `timeStamp`. */
function whenAndWhere({ nativeEvent, timeStamp }: GestureResponderEvent) {
  const { pageX: x, pageY: y, timestamp } = nativeEvent;
  return { at: timestamp ?? timeStamp, spot: x || y ? { x, y } : null };
}

/** Whatever can be tapped. A double tap acts once: its second half reaches neither this control nor one that takes its place. */
export function Tappable({ onPress, repeats, ...rest }: Props) {
  const control = useId();
  useEffect(() => () => controlGone(control), [control]);
  const staysPut = rest.role === 'radio' || rest.role === 'checkbox';
  function press(event?: GestureResponderEvent) {
    const tap = { control, label: rest['aria-label'], staysPut, repeats };
    if (!event || takeTap({ ...tap, ...whenAndWhere(event) })) {
      onPress();
    }
  }
  return <Pressable {...rest} onPress={press} />;
}
