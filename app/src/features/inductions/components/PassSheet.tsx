import { standingWords, type Project } from '@site-records/domain';
import { afterClosing } from '../../../components/afterClosing';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useMoveWorker, useStanding } from '../hooks/usePass';

interface Props {
  project: Project;
  passId: string;
  onRenew(passId: string): void;
  onMoved(news: string): void;
  onClose(): void;
}

/** Whose pass it is, with the one thing that they can do next. */
export function PassSheet({
  project,
  passId,
  onRenew,
  onMoved,
  onClose,
}: Props) {
  const standing = useStanding(passId);
  const move = useMoveWorker(project, passId, onMoved);
  if (!standing) {
    return null;
  }
  const { pass, inducted, openVisits } = standing;
  const way = openVisits.length > 0 ? 'out' : 'in';
  return (
    <Sheet
      title={pass.personName}
      onClose={onClose}
      bar={
        inducted || way === 'out' ? (
          <Button
            label={`Sign ${way}`}
            busy={move.busy}
            onPress={() => move.run(way)}
          />
        ) : (
          <Button
            label="Take the induction again"
            onPress={() => {
              onClose();
              afterClosing(() => onRenew(passId));
            }}
          />
        )
      }
    >
      {!!pass.company && <Words ink="quiet">{pass.company}</Words>}
      <Notice
        tone={way === 'out' ? 'pass' : 'quiet'}
        text={standingWords(standing, project)}
      />
      {!inducted && (
        <Notice
          tone="hold"
          text="The induction has changed, and must be taken again before the next sign-in."
        />
      )}
    </Sheet>
  );
}
