import { projectType, type SiteLocation } from '@site-records/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useReadWhileShown } from '../../../hooks/useRead';
import { useRecord } from '../../../hooks/useRecords';
import { useGo } from '../../../navigation/useGo';
import { readLocation } from '../application/readLocation';

export function useLocation({ id: locationId, projectId }: SiteLocation) {
  const go = useGo();
  const read = useReadWhileShown(readLocation, projectId, locationId);
  const project = useRecord(projectType, projectId).data;
  const here = { projectId, locationId };
  return {
    read,
    subtitle: read.data?.parent?.fullName ?? project?.name,
    open: {
      location: (id: string) => go.to('Location', { locationId: id }),
      itp: (itpId: string) => go.to('ItpRun', { itpId }),
      defect: (defectId: string) => go.to('Defect', { defectId }),
      day: (date: string) => go.to('DiaryDay', { projectId, date }),
      photos: () => go.to('Photos', here),
      grid: () => go.to('Lots', here),
    },
    additions: [
      {
        title: 'Start ITP',
        icon: ClipboardCheck,
        onPress: () => go.to('StartItp', here),
      },
      {
        title: 'New defect',
        icon: Wrench,
        onPress: () =>
          go.to('NewDefect', { ...here, location: read.data?.fullName }),
      },
      {
        title: 'Add locations inside',
        icon: MapPinPlus,
        onPress: () =>
          go.to('AddLocations', { projectId, insideId: locationId }),
      },
    ],
    edit: () => go.to('EditLocation', { locationId }),
    back: go.back,
  };
}
