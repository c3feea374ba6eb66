import {
  counted,
  dotted,
  leastPoint,
  pointOfStage,
  type Stage,
  type StagePoint,
} from '@site-records/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import { View } from 'react-native';
import { Chips } from '../../../components/Chips';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Tappable } from '../../../components/Tappable';
import { Words } from '../../../components/Words';

interface Props {
  stage: Stage;
  number: number;
  open: boolean;
  /** Where choices below it show the point already. */
  withoutPoint?: boolean;
  onToggle(): void;
}

/** A stage in brief, which opens and closes its items. */
export function StageHeading({
  stage,
  number,
  open,
  withoutPoint,
  onToggle,
}: Props) {
  const point = withoutPoint ? 'none' : pointOfStage(stage);
  const parties = stage.countersigners.join(', ');
  return (
    <Tappable
      role="button"
      aria-expanded={open}
      onPress={onToggle}
      className="min-h-12 flex-1 flex-row items-center gap-2 py-2 active:opacity-70"
    >
      <Icon of={open ? ChevronDown : ChevronRight} ink="quiet" />
      <View className="flex-1 items-start gap-1">
        <Words
          kind="strong"
          numberOfLines={2}
        >{`${number}. ${stage.title.trim() || 'Untitled stage'}`}</Words>
        <Words kind="small" ink="quiet" numberOfLines={2}>
          {dotted(
            counted(stage.items.length, 'item'),
            parties && `countersigned by ${parties}`,
          )}
        </Words>
        {point === 'hold' && (
          <Pill tone="hold" icon={Hand} label="Hold point" />
        )}
        {point === 'witness' && (
          <Pill tone="primary" icon={Eye} label="Witness point" />
        )}
      </View>
    </Tappable>
  );
}

const POINTS = [
  ['none', 'Standard'],
  ['witness', 'Witness'],
  ['hold', 'Hold'],
] as const;

/** A stage cannot be made less than its parties' points ask. */
export function PointChips(props: {
  stage: Stage;
  number: number;
  onChange(point: StagePoint): void;
}) {
  return (
    <Chips
      label={`Stage ${props.number} inspection point`}
      choices={POINTS.slice(
        POINTS.findIndex(([point]) => point === leastPoint(props.stage)),
      )}
      value={pointOfStage(props.stage)}
      onChange={props.onChange}
    />
  );
}
