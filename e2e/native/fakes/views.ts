import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createElement, useImperativeHandle, type Ref } from 'react';
// eslint-disable-next-line no-restricted-imports -- this stands in for a web page, which takes every touch.
import { Pressable } from 'react-native';
import type WebView from 'react-native-webview';
import type { WebViewMessageEvent, WebViewProps } from 'react-native-webview';
import { hardware } from './hardware';

type Handle = Pick<WebView, 'injectJavaScript'>;

/** The signature library's page, on which one press draws a stroke. */
export function SignaturePage({
  ref,
  onMessage,
}: WebViewProps & { ref: Ref<Handle> }) {
  const post = (data: string) =>
    onMessage?.({ nativeEvent: { data } } as WebViewMessageEvent);
  useImperativeHandle(ref, () => ({
    injectJavaScript: () => post(hardware.signature),
  }));
  return createElement(Pressable, {
    'aria-label': 'Signature pad',
    onPressIn: () => post('BEGIN'),
    onPress: () => post('END'),
  });
}

export const androidDatePicker = {
  open({ onValueChange }) {
    const nativeEvent = { timestamp: hardware.date.getTime(), utcOffset: 0 };
    onValueChange?.({ nativeEvent }, hardware.date);
  },
} satisfies Partial<typeof DateTimePickerAndroid>;
