import Share from 'lucide-react-native/icons/share';
import { IconButton } from '../../../components/Button';
import { StoredPdf } from '../../../components/media/StoredPdf';
import { ScreenFrame } from '../../../components/Screen';
import { usePdfScreen } from '../hooks/usePdfScreen';

export function PdfScreen() {
  const { fileId, title, back, share } = usePdfScreen();
  return (
    <ScreenFrame
      wide
      title="PDF"
      subtitle={title}
      onBack={back}
      actions={
        <IconButton
          icon={Share}
          label="Share"
          busy={share.busy}
          onPress={share.run}
        />
      }
    >
      <StoredPdf id={fileId} />
    </ScreenFrame>
  );
}
