import {
  counted,
  dotted,
  OUTCOMES,
  photosOf,
  siteDateTime,
  type ChecklistItem,
  type ItemResult,
  type Submission,
} from '@site-records/domain';
import Check from 'lucide-react-native/icons/check';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { PhotoStrip } from '../../../components/media/PhotoStrip';
import { Notice } from '../../../components/Notice';
import { ReasonSheet } from '../../../components/ReasonSheet';
import { Words } from '../../../components/Words';
import { useMemberNames } from '../../../hooks/useRecords';
import type { StageView } from '../hooks/useStage';
import type { Verification } from '../hooks/useVerification';
import { SignOffRow } from './SignOffRow';
import { Tally } from './Tally';

export function SubmissionRow({
  submission: { by, at, signerName, returned },
  timeZone,
  children,
}: {
  submission: Submission;
  timeZone: string;
  children?: ReactNode;
}) {
  const nameOf = useMemberNames();
  const when = (instant: string) => siteDateTime(instant, timeZone);
  return returned ? (
    <SignOffRow
      icon={Undo}
      tone="fail"
      title={`Returned to ${nameOf(by)}`}
      lines={[returned.reason, dotted(nameOf(returned.by), when(returned.at))]}
    />
  ) : (
    <SignOffRow
      icon={Check}
      tone="pass"
      title={`Checked by ${nameOf(by)}`}
      lines={[signerName !== nameOf(by) && signerName, when(at)]}
    >
      {children}
    </SignOffRow>
  );
}

/** An open stage's submissions and returns, and whose check is still to come. */
export function SubmissionRows({
  view,
  verification,
}: {
  view: StageView;
  verification: Verification;
}) {
  const { submissions, standing, awaitedFrom, begun, returning, setReturning } =
    verification;
  const nameOf = useMemberNames();
  return (
    <>
      {submissions
        .filter(one => one.returned || one === standing)
        .map(one => (
          <SubmissionRow key={one.id} submission={one} timeZone={view.timeZone}>
            <Button
              kind="plain"
              icon={Undo}
              label="Return with a reason"
              onPress={() => setReturning(true)}
            />
          </SubmissionRow>
        ))}
      {!!awaitedFrom && (
        <SignOffRow
          icon={HardHat}
          tone="hold"
          title={`${nameOf(awaitedFrom)} to check`}
          lines={[
            submissions[0]
              ? 'Not yet submitted again'
              : `${begun} of ${counted(view.stage.items.length, 'item')} begun`,
          ]}
        />
      )}
      {returning && (
        <ReasonSheet
          title={`Return to ${nameOf(returning.by)}`}
          consequence="They are told, and can change the stage and submit it again. The reason is printed in its PDF."
          label="Reason"
          confirmLabel="Return stage"
          onConfirm={verification.sendBack}
          onClose={() => setReturning(false)}
        />
      )}
    </>
  );
}

/** Under an item, where the subcontractor's outcome is not the stage's. It is null for most items. */
export function otherOutcome(
  theirs: ItemResult | undefined,
  ours: ItemResult | undefined,
) {
  const outcome = theirs?.outcome;
  const differs = outcome !== ours?.outcome;
  return outcome && differs && (ours?.outcome || outcome === 'fail') ? (
    <Notice
      tone="hold"
      text={`The subcontractor marked this ${OUTCOMES[outcome]}.${ours?.outcome ? ' Both are kept.' : ''}`}
    />
  ) : null;
}

const MOST_PHOTOS = 6;

/** In place of the items of a stage that has been checked. */
export function FoldedItems({
  items,
  results,
  onShow,
}: {
  items: readonly ChecklistItem[];
  results: readonly ItemResult[];
  onShow(): void;
}) {
  return (
    <Card className="gap-3 px-4 pb-4 pt-1">
      <View className="-mb-2 flex-row items-center justify-between">
        <Words kind="strong">{counted(items.length, 'item')}</Words>
        <Button kind="link" label="Show" spoken="Show items" onPress={onShow} />
      </View>
      <Tally items={items} results={results} />
      <PhotoStrip ids={results.flatMap(photosOf).slice(0, MOST_PHOTOS)} />
    </Card>
  );
}
