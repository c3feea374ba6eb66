import {
  currentStage,
  dotted,
  outstanding,
  outstandingText,
  standingText,
} from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hand from 'lucide-react-native/icons/hand';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { RowCard } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import type { ItpStanding } from '../application/readItps';

interface Props {
  itp: ItpStanding;
  /** Put before the title, such as "Continue". */
  lead?: string;
  onOpen(itpId: string): void;
}

export function ItpRow({ itp, lead, onOpen }: Props) {
  const { line, failures, conflictedStageIds } = itp;
  const stage = currentStage(line);
  const failed = outstanding(failures).length;
  const sound = stage
    ? ({ icon: ClipboardCheck, tone: 'primary' } as const)
    : ({ icon: CircleCheck, tone: 'pass' } as const);
  const title = dotted(line.name, line.location);
  return (
    <RowCard
      {...(failed > 0 ? { icon: TriangleAlert, tone: 'fail' } : sound)}
      title={lead ? `${lead}: ${title}` : title}
      detail={standingText(line, failures)}
      onPress={() => onOpen(line.itpId)}
    >
      <Pill label={line.reference} />
      {!!line.previousItpId && <Pill icon={RotateCcw} label="Re-inspection" />}
      {stage?.holdPoint && <Pill tone="hold" icon={Hand} label="Hold point" />}
      {stage && failed > 0 && (
        <Pill tone="fail" label={outstandingText(failed)} />
      )}
      {conflictedStageIds.length > 0 && (
        <Pill tone="hold" icon={TriangleAlert} label="Conflict" />
      )}
    </RowCard>
  );
}
