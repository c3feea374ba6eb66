import { countersignatureFields, field } from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useGo, useParams } from '../../../navigation/useGo';
import { countersign } from '../application/runItp';
import { useCountersignerForm } from './useCountersigner';
import { useItp, useStageResult } from './useItp';

const fields = {
  ...countersignatureFields,
  pdfId: field.file('Certificate', 'pdf').optional(),
  photoId: field.file('Or a photo of it', 'photo').optional(),
};

const initial: Record<'pdfId' | 'photoId', string | null> = {
  pdfId: null,
  photoId: null,
};

export function useAttachCertificate() {
  const { covers, ...place } = useParams<'AttachCertificate'>();
  const device = useDevice();
  const go = useGo();
  const itp = useItp(place.itpId).run?.itp;
  const seen = useStageResult(place.itpId, place.stageId).data;
  const form = useCountersignerForm(
    place,
    { fields, initial },
    async (who, { pdfId, photoId }) => {
      const certificateId = pdfId ?? photoId;
      if (!itp || !certificateId) {
        throw new Error('Choose the certificate’s PDF, or take a photo of it.');
      }
      if (pdfId && photoId) {
        throw new Error(
          'A certificate is one file. Remove the photo to use the PDF.',
        );
      }
      await countersign(
        device,
        { itp, stageId: place.stageId, seen },
        { ...who, covers },
        { certificateId },
      );
      go.back();
    },
  );
  return { form, party: place.party, projectId: itp?.projectId, back: go.back };
}
