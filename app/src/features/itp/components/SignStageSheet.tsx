import {
  DEFECT_STATUSES,
  dotted,
  outstandingText,
  resultsByItem,
  standingSubmission,
  type ChecklistItem,
} from '@site-records/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { SignSheet } from '../../../components/media/SignSheet';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Words } from '../../../components/Words';
import type { StageAsSeen } from '../application/runItp';
import type { OpenStageView } from '../hooks/useOpenStage';
import type { StageView } from '../hooks/useStage';
import { RequestWarnings } from './StageRequests';
import { Tally } from './Tally';

const MOST_NAMED = 3;

/** Names a few failed items, each with its defect's status. */
function failuresText(view: StageView, shown: StageAsSeen): string | undefined {
  const results = resultsByItem(shown.results);
  const defectOf = (item: ChecklistItem) => {
    const defects = view.defectsOn(item);
    const defect = defects.find(one => one.status !== 'closed') ?? defects[0];
    return defect
      ? `its defect is ${DEFECT_STATUSES[defect.status].toLowerCase()}`
      : 'has no defect';
  };
  const failed = view.stage.items.flatMap((item, row) =>
    results.get(item.id)?.outcome === 'fail'
      ? [`${view.numberOf(row)} failed, and ${defectOf(item)}.`]
      : [],
  );
  return failed.length <= MOST_NAMED ? failed.join(' ') : undefined;
}

interface Props {
  view: StageView;
  open: OpenStageView;
  shown: StageAsSeen;
}

export function SignStageSheet({ view, open, shown }: Props) {
  const { stage, number, failedElsewhere, conflictedStageIds } = view;
  const blank = view.itp.details.filter(one => !one.value);
  const checked = standingSubmission(shown);
  return (
    <SignSheet
      title={`Sign stage ${number}: ${stage.title}`}
      consequence="Once signed, this stage cannot be changed."
      timeZone={view.timeZone}
      onSign={open.sign}
      onClose={open.stopSigning}
    >
      <Words kind="small" ink="quiet" numberOfLines={2}>
        {dotted(view.itp.location, view.itp.name)}
      </Words>
      <Tally
        items={stage.items}
        results={shown.results}
        failures={failuresText(view, shown)}
      />
      {failedElsewhere.length > 0 && (
        <Notice
          tone="hold"
          text={`${outstandingText(failedElsewhere)} in other stages.`}
        />
      )}
      {!!open.verification.awaitedFrom && (
        <Notice
          tone="hold"
          text="The subcontractor has not submitted this stage, so their name will not be on it."
        />
      )}
      {blank.length > 0 && (
        <Notice
          tone="hold"
          text={`Lot details left blank: ${blank.map(one => one.label).join(', ')}.`}
        />
      )}
      {conflictedStageIds.includes(stage.id) && (
        <Notice
          tone="hold"
          text="This stage has a conflict that is not settled."
        />
      )}
      <RequestWarnings
        view={view}
        countersignatures={shown.countersignatures}
      />
      {stage.witnessPoint &&
        (shown.witness?.attendance ?? 'awaited') === 'awaited' && (
          <Notice
            tone="hold"
            text={`This is a witness point, and ${shown.witness ? 'attendance is not recorded' : 'no notification is recorded'}.`}
          />
        )}
      <View className="-mb-2 flex-row flex-wrap items-center gap-x-2">
        {checked && (
          <Pill
            tone="pass"
            icon={BadgeCheck}
            label={`Checked by ${checked.signerName}`}
          />
        )}
        {shown.countersignatures.map(({ id, party, name }) => (
          <Pill
            key={id}
            tone="pass"
            icon={BadgeCheck}
            label={`${party}: ${name}`}
          />
        ))}
        <Button
          kind="link"
          icon={UserPlus}
          label="Add a countersignature"
          onPress={open.countersign}
        />
      </View>
    </SignSheet>
  );
}
