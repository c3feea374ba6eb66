import {
  NIGHT_CHOICES,
  standingWords,
  type PassStanding,
  type Project,
} from '@site-records/domain';
import { afterClosing } from '../../../components/afterClosing';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useMoveWorker, useStanding } from '../hooks/usePass';

const RETAKE = 'Take the induction again';

interface Props {
  project: Project;
  passId: string;
  onRenew(passId: string): void;
  onMoved(news: string): void;
  onClose(): void;
}

/** What a pass's holder can do next. */
export function PassAction({
  project,
  standing: { pass, inducted, openVisits, nightVisits },
  onRenew,
  onMoved,
}: Pick<Props, 'project' | 'onMoved'> & {
  standing: PassStanding;
  onRenew(): void;
}) {
  const move = useMoveWorker(project, pass.id, onMoved);
  const way = openVisits.length > 0 ? 'out' : 'in';
  if (nightVisits.length > 0) {
    return (
      <>
        <Button
          kind="plain"
          label={NIGHT_CHOICES.out}
          onPress={() => move.run('out')}
        />
        <Button
          kind="plain"
          label={inducted ? NIGHT_CHOICES.in : RETAKE}
          onPress={inducted ? () => move.run('in') : onRenew}
        />
      </>
    );
  }
  return inducted || way === 'out' ? (
    <Button
      label={`Sign ${way}`}
      busy={move.busy}
      onPress={() => move.run(way)}
    />
  ) : (
    <Button label={RETAKE} onPress={onRenew} />
  );
}

export const RetakeNotice = () => (
  <Notice
    tone="hold"
    text="The induction has changed, and must be taken again before the next sign-in."
  />
);

/** Whose pass it is, as it is presented. */
export function PassSheet({
  project,
  passId,
  onRenew,
  onMoved,
  onClose,
}: Props) {
  const standing = useStanding(passId);
  if (!standing) {
    return null;
  }
  const { pass, inducted, openVisits } = standing;
  function renew() {
    onClose();
    afterClosing(() => onRenew(passId));
  }
  return (
    <Sheet
      title={pass.personName}
      onClose={onClose}
      bar={<PassAction {...{ project, standing, onMoved }} onRenew={renew} />}
    >
      {!!pass.company && <Words ink="quiet">{pass.company}</Words>}
      <Notice
        tone={openVisits.length > 0 ? 'pass' : 'quiet'}
        text={standingWords(standing, project)}
      />
      {!inducted && <RetakeNotice />}
    </Sheet>
  );
}
