import { dotted, photoTimes } from '@site-records/domain';
import { useDevice } from '../../hooks/useDevice';
import { useFileFacts } from '../../hooks/useFile';
import { useMemberNames, useSiteZone } from '../../hooks/useRecords';
import { Words } from '../Words';

const SOURCES = { camera: 'with the camera', library: 'from the library' };

/** When a photo was taken and added, by whom, and from where. */
export function PhotoFacts({ id }: { id: string }) {
  const { account } = useDevice();
  const photo = useFileFacts(id);
  const timeZone = useSiteZone(photo?.projectId);
  const name = useMemberNames()(photo?.createdBy ?? account.memberId);
  if (!photo || !timeZone) {
    return null;
  }
  const who = [name, photo.source && SOURCES[photo.source]];
  return (
    <Words kind="small" ink="quiet">
      {dotted(...photoTimes(photo, timeZone), who.filter(Boolean).join(', '))}
    </Words>
  );
}
