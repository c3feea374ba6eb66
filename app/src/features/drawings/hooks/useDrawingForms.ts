import {
  drawingType,
  revisionFields,
  type Drawing,
} from '@site-records/domain';
import { useState } from 'react';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { addDrawing, addRevision } from '../application/drawings';

const fields = { ...drawingType.fields, ...revisionFields };

const NO_UPLOAD = { rev: '', fileId: '' };

export function useNewDrawing() {
  const { projectId } = useParams<'NewDrawing'>();
  const device = useDevice();
  const { back } = useGo();
  const initial = { number: '', title: '', ...NO_UPLOAD };
  const form = useDraftForm(`drawing ${projectId}`, {
    fields,
    initial,
    onSubmit: values => addDrawing(device, { projectId, ...values }).then(back),
  });
  return { form, projectId, asked: Object.keys(initial) };
}

export function useNewRevision(drawing: Seen<Drawing>) {
  const device = useDevice();
  const { back } = useGo();
  // A revision that arrives while the form is open was not seen, so it is a rival.
  const [seen] = useState(drawing);
  const form = useDraftForm(`drawing ${drawing.id} revision`, {
    fields,
    initial: NO_UPLOAD,
    onSubmit: upload => addRevision(device, seen, upload).then(back),
  });
  return { form, projectId: drawing.projectId, asked: Object.keys(NO_UPLOAD) };
}
