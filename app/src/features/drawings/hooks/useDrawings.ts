import { drawingType, siteDateTime, type Revision } from '@site-records/domain';
import { useEffect, useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useSetting } from '../../../hooks/useSetting';
import { useRead } from '../../../hooks/useRead';
import { useMay, useSiteZone } from '../../../hooks/useRecords';
import { useServerContact } from '../../../hooks/useSyncStatus';
import { useGo, useParams } from '../../../navigation/useGo';
import {
  addRevision,
  readDrawing,
  readDrawings,
  type DrawingInHand,
} from '../application/drawings';
import { LAST_CHECKED_SETTING } from '../application/keepDrawingsAtHand';

/** On a weak signal, the viewer waits no longer than this before it opens what it has. */
const PATIENCE_MS = 4000;

export function useDrawingList() {
  const { projectId } = useParams<'Drawings'>();
  return {
    projectId,
    read: useRead(readDrawings, projectId),
    admin: useMay('edit', drawingType),
  };
}

/** The drawing, held back until the server has been asked whether it has changed. */
export function useCheckedDrawing() {
  const { sync } = useDevice();
  const read = useRead(readDrawing, useParams<'Drawing'>().drawingId);
  const { refetch } = read;
  const [check, setCheck] = useState<'waiting' | 'unanswered' | 'over'>(
    sync.contact === 'offline' ? 'unanswered' : 'waiting',
  );
  useEffect(() => {
    const patience = setTimeout(() => setCheck('unanswered'), PATIENCE_MS);
    void sync.syncRecordsNow().then(async () => {
      await refetch();
      clearTimeout(patience);
      setCheck('over');
    });
    return () => clearTimeout(patience);
  }, [sync, refetch]);
  return {
    read,
    drawing: check === 'waiting' ? undefined : read.data,
    confirmed: useServerContact() === 'online' && check === 'over',
    back: useGo().back,
  };
}

export function useDrawing(drawing: DrawingInHand) {
  const device = useDevice();
  const go = useGo();
  const { revisionId } = useParams<'Drawing'>();
  const [checkedAt] = useSetting<string>(LAST_CHECKED_SETTING);
  const timeZone = useSiteZone(drawing.projectId);
  const [listing, setListing] = useState(false);
  const { id: drawingId, current, superseded, rivals } = drawing;
  const shown =
    [...superseded, ...rivals].find(({ id }) => id === revisionId) ?? current;
  return {
    shown,
    lastChecked:
      checkedAt && timeZone ? siteDateTime(checkedAt, timeZone) : 'never',
    admin: useMay('edit', drawingType) && !drawing.withdrawn,
    listing,
    setListing,
    show(revision: Revision) {
      setListing(false);
      go.change({ revisionId: revision === current ? undefined : revision.id });
    },
    choose: useAction((revision: Revision) =>
      addRevision(device, drawing, revision),
    ).run,
    upload: () => go.to('NewRevision', { drawingId }),
    edit: () => go.to('EditDrawing', { drawingId }),
    back: go.back,
  };
}
