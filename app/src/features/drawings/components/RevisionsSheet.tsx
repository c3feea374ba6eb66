import type { Revision } from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment } from 'react';
import { Button } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { Detail } from '../../../components/Detail';
import { SectionLabel } from '../../../components/SectionLabel';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useByline } from '../../../hooks/useByline';
import type { DrawingInHand } from '../application/drawings';

interface Props {
  drawing: DrawingInHand;
  onShow(revision: Revision): void;
  /** Makes one of the rivals current. Only for an admin. */
  onChoose?(revision: Revision): void;
  onClose(): void;
}

export function RevisionsSheet({ drawing, onShow, onChoose, onClose }: Props) {
  const { number, projectId, current, arriving, superseded, rivals } = drawing;
  const bylineOf = useByline(projectId);
  const row = (revision: Revision) => ({
    title: `Rev ${revision.rev}`,
    detail: bylineOf(revision.uploadedBy, revision.uploadedAt),
    onPress: () => onShow(revision),
  });
  return (
    <Sheet title={`Revisions of ${number}`} onClose={onClose}>
      {onChoose && rivals.length > 0 && (
        <Card flagged>
          <Words kind="small">
            Each of these was uploaded without knowing of the other. Choose the
            one to build from.
          </Words>
          {rivals.map(rival => (
            <Fragment key={rival.id}>
              <Detail label={row(rival).title} value={row(rival).detail} />
              <Button
                kind="plain"
                label={`Make rev ${rival.rev} current`}
                onPress={() => onChoose(rival)}
              />
            </Fragment>
          ))}
        </Card>
      )}
      {rivals.length > 0 && <SectionLabel text="Awaiting a choice" />}
      {rivals.map(rival => (
        <RowCard
          key={rival.id}
          icon={TriangleAlert}
          tone="hold"
          {...row(rival)}
        />
      ))}
      {!rivals.includes(current) && (
        <>
          <SectionLabel text={arriving ? 'Being replaced' : 'Current'} />
          <RowCard
            icon={CircleCheck}
            tone={arriving ? 'hold' : 'pass'}
            {...row(current)}
          />
        </>
      )}
      {superseded.length > 0 && (
        <SectionLabel text="Superseded" count={superseded.length} />
      )}
      {superseded.map(revision => (
        <RowCard
          key={revision.id}
          icon={CircleX}
          tone="fail"
          {...row(revision)}
        />
      ))}
    </Sheet>
  );
}
