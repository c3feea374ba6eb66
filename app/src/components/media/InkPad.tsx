import { useRef } from 'react';
import SignatureView, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import { PAPER } from '../../pages/theme';
import type { InkPadProps } from './mediaProps';

const BARE_CANVAS = `
  body, html { width: 100%; height: 100%; }
  .m-signature-pad { box-shadow: none; border: none; margin: 0; width: 100%; height: 100%; }
  .m-signature-pad--body { border: none; }
  .m-signature-pad--footer { display: none; }`;

/** The library's page ends a stroke only when the finger lifts, and not when a call or a system gesture takes the touch. */
const ENDS_CANCELLED_STROKES = {
  injectedJavaScript: `document.addEventListener('pointercancel', () => window.ReactNativeWebView.postMessage('END')); true;`,
};

export function InkPad({ onBegin, onEnd }: InkPadProps) {
  const pad = useRef<SignatureViewRef>(null);
  return (
    <SignatureView
      ref={pad}
      webStyle={BARE_CANVAS}
      imageType="image/png"
      penColor={PAPER.ink}
      backgroundColor={PAPER.paper}
      minWidth={1}
      // Android then keeps a stroke from the scroll view at once, before `onBegin` has arrived.
      nestedScrollEnabled
      webviewProps={ENDS_CANCELLED_STROKES}
      onBegin={onBegin}
      onEnd={() => pad.current?.readSignature()}
      onOK={onEnd}
      onEmpty={() => onEnd(null)}
    />
  );
}
