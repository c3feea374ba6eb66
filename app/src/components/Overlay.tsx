import { useRef, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useLook } from '../hooks/useLook';
import { FormSubmit, type Submit } from './fields/enterKey';
import { MOST_TEXT_SCALE, MostTextScale } from './textScale';
import { useTurnToOpen } from './useTurnToOpen';

interface Props {
  label: string;
  /** Called by Android's back button, and by Escape. */
  onClose(): void;
  /** Its background. */
  className: string;
  children: ReactNode;
}

/** Covers the whole window. Render it only while it is open, with `Messages` inside it. */
export function Overlay({ label, onClose, className, children }: Props) {
  // A modal is outside the root view, so it needs tokens of its own.
  const { tokens } = useLook();
  const submit = useRef<Submit>(null);
  return (
    useTurnToOpen() && (
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={[
          'portrait',
          'portrait-upside-down',
          'landscape',
        ]}
        aria-label={label}
        onRequestClose={onClose}
      >
        <View style={tokens} className={`flex-1 ${className}`}>
          <MostTextScale value={MOST_TEXT_SCALE}>
            <FormSubmit value={submit}>{children}</FormSubmit>
          </MostTextScale>
        </View>
      </Modal>
    )
  );
}
