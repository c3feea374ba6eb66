import { dotted, field, itpAttachmentType } from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useGo, useParams } from '../../../navigation/useGo';
import { attachToItp } from '../application/runItp';
import { useItp } from './useItp';

const fields = {
  ...itpAttachmentType.fields,
  pdfId: field.file('PDF', 'pdf').optional(),
  photoIds: field.files('Photos', 'photo'),
};

export function useAttachToItp() {
  const { itpId } = useParams<'AttachToItp'>();
  const device = useDevice();
  const go = useGo();
  const itp = useItp(itpId).run?.itp;
  const form = useDraftForm(`attach to ITP ${itpId}`, {
    fields,
    initial: {
      title: '',
      pdfId: null as string | null,
      photoIds: [] as string[],
    },
    async onSubmit(values) {
      if (!itp || (!values.pdfId && values.photoIds.length === 0)) {
        throw new Error('Choose a PDF or add a photo first.');
      }
      await attachToItp(device, itp, values);
      go.back();
    },
  });
  return {
    form,
    projectId: itp?.projectId,
    subtitle: itp && dotted(itp.location, itp.name),
    back: go.back,
  };
}
