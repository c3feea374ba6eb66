import { drawingType, type Revision } from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { Detail } from '../../../components/Detail';
import type { Glyph } from '../../../components/Icon';
import { RecordFooter } from '../../../components/records/RecordFooter';
import { WithdrawableParts } from '../../../components/records/WithdrawnParts';
import { WithdrawPartButton } from '../../../components/records/WithdrawPartButton';
import { SectionLabel } from '../../../components/SectionLabel';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useByline } from '../../../hooks/useByline';
import type { Tone } from '../../../pages/theme';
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
  const listed = (revision: Revision, icon: Glyph, tone: Tone) => (
    <View key={revision.id} className="flex-row items-center gap-1">
      <View className="flex-1">
        <RowCard icon={icon} tone={tone} {...row(revision)} />
      </View>
      <WithdrawPartButton id={revision.id} what={`rev ${revision.rev}`} />
    </View>
  );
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
      <WithdrawableParts type={drawingType} record={drawing}>
        {rivals.length > 0 && <SectionLabel text="Awaiting a choice" />}
        {rivals.map(rival => listed(rival, TriangleAlert, 'hold'))}
        {!rivals.includes(current) && (
          <>
            <SectionLabel text={arriving ? 'Being replaced' : 'Current'} />
            {listed(current, CircleCheck, arriving ? 'hold' : 'pass')}
          </>
        )}
        {arriving && !rivals.includes(arriving) && (
          <>
            <SectionLabel text="Still uploading" />
            {listed(arriving, CloudUpload, 'hold')}
          </>
        )}
        {superseded.length > 0 && (
          <SectionLabel text="Superseded" count={superseded.length} />
        )}
        {superseded.map(revision => listed(revision, CircleX, 'fail'))}
      </WithdrawableParts>
      <RecordFooter type={drawingType} record={drawing} />
    </Sheet>
  );
}
