import {
  dotted,
  itpType,
  planNumber,
  type ChecklistItem,
} from '@site-records/domain';
import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import Lock from 'lucide-react-native/icons/lock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { memo, type ComponentProps } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { ListScreen } from '../../../components/ListScreen';
import { Pill } from '../../../components/Pill';
import { Words } from '../../../components/Words';
import { useMay } from '../../../hooks/useRecords';
import type { StageView } from '../hooks/useStage';
import { StageStrip } from './StageStrip';

type Props = Omit<
  ComponentProps<typeof ListScreen<ChecklistItem>>,
  'title' | 'keyOf'
> & {
  view: StageView;
  locked: boolean;
};

const StageChoice = memo(({ view }: { view: StageView }) => (
  <View className="flex-row items-center gap-1">
    <StageStrip
      stages={view.itp.stages}
      firstNumber={view.number - view.index}
      openId={view.stage.id}
      signedIds={view.signedIds}
      onOpen={view.openStage}
    />
    {useMay('edit', itpType) && (
      <View className="-mr-3">
        <IconButton
          icon={Paperclip}
          label="Attachments and details"
          onPress={view.openDetails}
        />
      </View>
    )}
  </View>
));

/** The strip may cut off a longer one. */
const SHORT_TITLE_CHARACTERS = 24;

/** A stage's items, under the ITP's name and its strip of stages. */
export function StageFrame({ view, locked, children, ...list }: Props) {
  const { itp, stage } = view;
  return (
    <ListScreen
      title={itp.name}
      subtitle={dotted(
        itp.location,
        planNumber(itp) || `version ${itp.templateVersion}`,
      )}
      onBack={view.back}
      actions={
        <View className="pr-3">
          {locked && <Pill tone="pass" icon={Lock} label="Locked" />}
          {!locked && stage.holdPoint && (
            <Pill tone="hold" icon={Hand} label="Hold point" />
          )}
          {!locked && !stage.holdPoint && stage.witnessPoint && (
            <Pill tone="primary" icon={Eye} label="Witness" />
          )}
        </View>
      }
      pinned={<StageChoice view={view} />}
      keyOf={item => item.id}
      firstRow={list.rows ? view.firstRow : undefined}
      {...list}
    >
      {stage.title.length > SHORT_TITLE_CHARACTERS && (
        <Words role="heading" aria-level={2} kind="strong">
          {`${view.number}. ${stage.title}`}
        </Words>
      )}
      {children}
    </ListScreen>
  );
}
