import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '../Button';
import { Chips } from '../Chips';
import { TextField } from '../fields/TextField';
import { Messages } from '../Messages';
import { Notice } from '../Notice';
import { Overlay } from '../Overlay';
import { READABLE } from '../Screen';
import { Waiting } from '../Waiting';
import { Words } from '../Words';
import { MarkedPhoto } from './MarkedPhoto';
import { TOOLS, type Tool } from './marks';
import { useMarkUp } from './useMarkUp';

interface Props {
  photoId: string;
  /** Told the id of the marked-up copy. */
  onSaved(id: string): unknown;
  onClose(): void;
}

const TOOL_CHOICES = Object.entries(TOOLS) as [Tool, string][];

/** Draws on a photo, and saves that as a copy. The original is kept. */
export function MarkUp({ photoId, onSaved, onClose }: Props) {
  const view = useMarkUp(photoId, onSaved);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [leaving, setLeaving] = useState(false);
  const leave = () => (view.marked ? setLeaving(true) : onClose());
  return (
    <Overlay label="Mark up" onClose={leave} className="bg-background">
      <View
        className="flex-1 gap-2 px-4 py-3"
        style={{
          marginTop: top,
          marginBottom: bottom,
          marginLeft: left,
          marginRight: right,
        }}
      >
        <View className={`${READABLE} gap-1`}>
          <View className="flex-row items-center">
            <Words
              role="heading"
              aria-level={2}
              kind="heading"
              className="flex-1"
            >
              Mark up
            </Words>
            <IconButton
              icon={Undo}
              label="Undo"
              repeats
              disabled={!view.marked}
              onPress={view.undo}
            />
            <IconButton icon={X} label="Close" onPress={leave} />
          </View>
          <Chips<Tool>
            label="Tool"
            choices={TOOL_CHOICES}
            value={view.tool}
            onChange={view.setTool}
          />
          {view.tool === 'text' && (
            <TextField
              unlabelled
              autoFocus
              label="Words"
              placeholder="Type, then tap where it goes"
              maxLength={60}
              value={view.text}
              onChange={view.setText}
            />
          )}
        </View>
        <View className="flex-1">
          {view.drawing ? (
            <MarkedPhoto {...view} drawing={view.drawing} />
          ) : (
            <Waiting read={view.photo} />
          )}
          <Messages layer="sheet" />
        </View>
        <View testID="bar" className={`${READABLE} gap-2`}>
          {leaving && (
            <Notice tone="hold" text="These marks are not saved.">
              <Button kind="link" label="Discard" onPress={onClose} />
            </Notice>
          )}
          <Button
            label="Save marks"
            busy={view.save.busy}
            onPress={view.save.run}
          />
        </View>
      </View>
    </Overlay>
  );
}
