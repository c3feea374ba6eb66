import { useState } from 'react';
import { View } from 'react-native';
import { LOOKS } from '../../pages/theme';
import { Button } from '../Button';
import { Labelled } from '../fields/Labelled';
import { Words } from '../Words';
import { InkPad } from './InkPad';

interface Props {
  /** The drawing as a PNG data URI, or null while there is none. */
  onChange(png: string | null): void;
  onDrawing?(drawing: boolean): void;
  error?: string;
}

/** Dark ink on white in both looks, as the PDF prints it. */
export function SignatureBox({ onChange, onDrawing, error }: Props) {
  const [attempt, setAttempt] = useState(0);
  return (
    <Labelled error={error}>
      <View
        style={LOOKS.light.tokens}
        className={`h-44 overflow-hidden rounded-xl border border-dashed bg-card ${error ? 'border-fail' : 'border-quiet'}`}
      >
        <InkPad
          key={attempt}
          onBegin={() => onDrawing?.(true)}
          onEnd={png => {
            onDrawing?.(false);
            onChange(png);
          }}
        />
        <View className="pointer-events-none absolute left-3 top-3.5">
          <Words kind="small" ink="quiet">
            Sign here
          </Words>
        </View>
        <Button
          kind="link"
          label="Clear"
          className="absolute right-2 top-0"
          onPress={() => {
            setAttempt(attempt + 1);
            // A second finger may be mid-stroke on the pad that goes.
            onDrawing?.(false);
            onChange(null);
          }}
        />
      </View>
    </Labelled>
  );
}
