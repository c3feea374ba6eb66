import { drawingType } from '@site-records/domain';
import FileUp from 'lucide-react-native/icons/file-up';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { StoredPdf } from '../../../components/media/StoredPdf';
import { WithdrawnNotice } from '../../../components/records/Withdrawal';
import { ScreenFrame } from '../../../components/Screen';
import { WaitingScreen } from '../../../components/Waiting';
import type { DrawingInHand } from '../application/drawings';
import { RevisionBanner } from '../components/RevisionBanner';
import { RevisionsSheet } from '../components/RevisionsSheet';
import { useCheckedDrawing, useDrawing } from '../hooks/useDrawings';

function Viewer({
  drawing,
  confirmed,
}: {
  drawing: DrawingInHand;
  confirmed: boolean;
}) {
  const {
    shown,
    lastChecked,
    admin,
    listing,
    setListing,
    show,
    choose,
    upload,
    edit,
    back,
  } = useDrawing(drawing);
  return (
    <ScreenFrame
      wide
      title={drawing.number}
      subtitle={drawing.title}
      onBack={back}
      actions={
        admin && <IconButton icon={Pencil} label="Edit" onPress={edit} />
      }
      pinned={
        <>
          <WithdrawnNotice type={drawingType} record={drawing} />
          {!drawing.withdrawn && (
            <RevisionBanner
              drawing={drawing}
              shown={shown}
              lastChecked={confirmed ? null : lastChecked}
            />
          )}
          <ConflictNotice recordId={drawing.id} />
        </>
      }
      bar={
        <View className="flex-row gap-2">
          <Button
            kind="plain"
            icon={Layers}
            label="Revisions"
            onPress={() => setListing(true)}
            className="flex-1"
          />
          {admin && (
            <Button
              icon={FileUp}
              label="Upload"
              spoken="Upload new revision"
              onPress={upload}
              className="flex-1"
            />
          )}
        </View>
      }
    >
      {/* Keyed, so that one revision's pages never show under another's banner. */}
      <StoredPdf key={shown.fileId} id={shown.fileId} />
      {listing && (
        <RevisionsSheet
          drawing={drawing}
          onShow={show}
          onChoose={admin ? choose : undefined}
          onClose={() => setListing(false)}
        />
      )}
    </ScreenFrame>
  );
}

export function DrawingScreen() {
  const { read, drawing, confirmed, back } = useCheckedDrawing();
  return drawing ? (
    <Viewer drawing={drawing} confirmed={confirmed} />
  ) : (
    <WaitingScreen
      title={read.data?.number ?? 'Drawing'}
      read={read}
      onBack={back}
    />
  );
}
