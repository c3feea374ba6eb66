import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Words } from '../../../components/Words';
import type { Checklist } from '../hooks/useChecklist';
import { BarButtons } from './BarButtons';

interface Props {
  checklist: Checklist;
  signLabel: string;
  /** Set where something besides the items is missing. */
  blocked?: boolean;
  /** Called even while Sign looks disabled, so that the screen can show what is missing. */
  onSign(): void;
  /** Links that take the place of "Go to missing item". */
  whenFinished?: ReactNode;
}

/** The bottom bar of an open checklist. */
export function ChecklistBar({
  checklist,
  signLabel,
  blocked,
  onSign,
  whenFinished,
}: Props) {
  const { items, missingCount, saving, passTheRest, undoPassTheRest } =
    checklist;
  return (
    <>
      <View className="-my-2 min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-2">
        <Words kind="small" ink="quiet">
          {`${items.length - missingCount} of ${items.length} done · ${saving ? 'saving' : 'saved'}`}
        </Words>
        {missingCount > 0 ? (
          <Button
            kind="link"
            label="Go to missing item"
            onPress={checklist.goToMissing}
          />
        ) : (
          <View className="flex-row gap-4">{whenFinished}</View>
        )}
      </View>
      <BarButtons
        lesser={
          passTheRest
            ? { label: 'Pass the rest', onPress: passTheRest }
            : undoPassTheRest && {
                label: 'Undo',
                spoken: 'Undo Pass the rest',
                onPress: undoPassTheRest,
              }
        }
        main={{
          kind: missingCount > 0 || blocked ? 'blocked' : 'main',
          icon: PenLine,
          label: signLabel,
          onPress: onSign,
        }}
      />
    </>
  );
}
