import PenLine from 'lucide-react-native/icons/pen-line';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Words } from '../../../components/Words';
import type { Checklist } from '../hooks/useChecklist';

interface Props {
  checklist: Checklist;
  signLabel: string;
  /** Set where something besides the items is missing. */
  blocked?: boolean;
  /** Called even while Sign looks disabled, so that the screen can show what is missing. */
  onSign(): void;
}

/** The bottom bar of an open checklist. */
export function ChecklistBar({ checklist, signLabel, blocked, onSign }: Props) {
  const { items, missingCount, saving, passTheRest, undoPassTheRest } =
    checklist;
  return (
    <>
      <View className="-my-2 min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-2">
        <Words kind="small" ink="quiet">
          {`${items.length - missingCount} of ${items.length} done · ${saving ? 'saving' : 'saved'}`}
        </Words>
        {missingCount > 0 && (
          <Button
            kind="link"
            label="Go to missing item"
            onPress={checklist.goToMissing}
          />
        )}
      </View>
      <View className="flex-row gap-2">
        {passTheRest && (
          <Button
            kind="plain"
            label="Pass the rest"
            onPress={passTheRest}
            className="flex-1"
          />
        )}
        {!passTheRest && undoPassTheRest && (
          <Button
            kind="plain"
            label="Undo"
            spoken="Undo Pass the rest"
            onPress={undoPassTheRest}
            className="flex-1"
          />
        )}
        <Button
          kind={missingCount > 0 || blocked ? 'blocked' : 'main'}
          icon={PenLine}
          label={signLabel}
          onPress={onSign}
          className="flex-1"
        />
      </View>
    </>
  );
}
