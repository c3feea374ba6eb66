import { runInNewContext } from 'node:vm';
import { createElement, useImperativeHandle, type Ref } from 'react';
// eslint-disable-next-line no-restricted-imports -- this stands in for a web page, which takes every touch.
import { Pressable } from 'react-native';
import type WebView from 'react-native-webview';
import type { WebViewMessageEvent, WebViewProps } from 'react-native-webview';
import { hardware } from './hardware';

type Handle = Pick<WebView, 'injectJavaScript'>;

/** The signature library's page, on which one press draws a stroke. Of a cancelled one it says nothing itself. */
export function SignaturePage({
  ref,
  onMessage,
  injectedJavaScript = '',
}: WebViewProps & { ref: Ref<Handle> }) {
  const post = (data: string) =>
    onMessage?.({ nativeEvent: { data } } as WebViewMessageEvent);
  useImperativeHandle(ref, () => ({
    injectJavaScript: () => post(hardware.signature),
  }));
  const listeners = new Map<string, () => void>();
  runInNewContext(injectedJavaScript, {
    window: { ReactNativeWebView: { postMessage: post } },
    document: { addEventListener: listeners.set.bind(listeners) },
  });
  return createElement(Pressable, {
    'aria-label': 'Signature pad',
    onPressIn: () => post('BEGIN'),
    onPointerCancel: () => listeners.get('pointercancel')?.(),
    onPress: () => post('END'),
  });
}
