import {
  currentStage,
  dotted,
  followUpKind,
  isHolding,
  outstandingText,
  outstandingTone,
  standingText,
} from '@site-records/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import Hand from 'lucide-react-native/icons/hand';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Words } from '../../../components/Words';
import { useIsConflicted } from '../../../hooks/useConflicts';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import { useMemberNames } from '../../../hooks/useRecords';
import { readSubmittedItps, type ItpStanding } from '../application/readItps';
import { cellState } from '../application/register';
import { CELL_LOOKS } from './cellLooks';
import { StageBar } from './StageStrip';

interface Props {
  itp: ItpStanding;
  /** Put before the lot, such as "Continue". */
  lead?: string;
  onOpen(itpId: string): void;
}

/** An ITP in a list. The lot leads, since it is what tells one from the next. */
export const ItpRow = memo(({ itp, lead, onOpen }: Props) => {
  const { line, outstanding, conflictedStageIds, supersededStageIds } = itp;
  const superseded = supersededStageIds.length > 0;
  const submitted = useRead(readSubmittedItps, line.projectId).data?.includes(
    line.itpId,
  );
  const nameOf = useMemberNames();
  const { memberId } = useDevice().account;
  const assignee =
    line.assigneeMemberId !== memberId && nameOf(line.assigneeMemberId);
  const conflicted =
    useIsConflicted(line.itpId) || conflictedStageIds.length > 0;
  const stage = line.status !== 'withdrawn' && currentStage(line);
  const kind = followUpKind(line);
  const tone = outstandingTone(outstanding);
  return (
    <Card
      testID="ITP row"
      onPress={() => onOpen(line.itpId)}
      className="gap-2 p-4"
    >
      <View>
        <View className="flex-row items-baseline gap-3">
          <Words kind="strong" numberOfLines={3} className="flex-1">
            {lead ? `${lead}: ${line.location}` : line.location}
          </Words>
          <Words kind="mono" ink="quiet">
            {line.reference}
          </Words>
        </View>
        <Words kind="small" ink="quiet" numberOfLines={2}>
          {dotted(line.name, assignee)}
        </Words>
      </View>
      <View className="flex-row gap-0.5">
        {line.stages.map(({ id }) => (
          <StageBar
            key={id}
            tone={CELL_LOOKS[cellState(itp, id) ?? 'blank'].tone}
            className="flex-1"
          />
        ))}
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <Words
          kind="small"
          ink={stage || tone === 'pass' ? 'foreground' : `${tone}-ink`}
          numberOfLines={2}
          className="max-w-full grow"
        >
          {standingText(line, outstanding)}
        </Words>
        {line.stages.some(isHolding) && (
          <Pill tone="hold" icon={Hand} label="Hold point" />
        )}
        {stage && tone !== 'pass' && (
          <Pill
            tone={tone}
            icon={CELL_LOOKS[tone === 'fail' ? 'failed' : 'awaited'].icon}
            label={outstandingText(outstanding)}
          />
        )}
        {submitted && (
          <Pill tone="primary" icon={ClipboardCheck} label="To verify" />
        )}
        {kind && (
          <Pill icon={line.correction ? FilePen : RotateCcw} label={kind} />
        )}
        {superseded && (
          <Pill
            icon={FilePen}
            label={line.correction ? 'Superseded' : 'Has a superseded stage'}
          />
        )}
        {conflicted && (
          <Pill tone="hold" icon={TriangleAlert} label="Conflict" />
        )}
      </View>
    </Card>
  );
});
