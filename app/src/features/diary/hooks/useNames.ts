import {
  field,
  looseName,
  Names,
  readNames,
  type NameList,
} from '@site-records/domain';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import { useRead } from '../../../hooks/useRead';
import { readNameList } from '../../../infrastructure/records/typedNames';
import { mergeSpelling, partSpelling } from '../application/mergeSpellings';

const UNMERGED = { firms: new Names([]), plant: new Names([]) };

/** The project's merged spellings; none until they are read. */
export const useNames = (projectId: string) =>
  useRead(readNames, projectId).data ?? UNMERGED;

export function useNameList(projectId: string) {
  const [list, setList] = useState<NameList>('firms');
  const [openName, open] = useState<string | null>(null);
  const read = useRead(readNameList, projectId, list);
  const rows =
    read.data &&
    [...read.data].sort((a, b) =>
      looseName(a.name) < looseName(b.name) ? -1 : 1,
    );
  const opened = rows?.find(one => one.name === openName);
  return { list, setList, read, rows, opened, open };
}

export interface MergeProps {
  projectId: string;
  list: NameList;
  name: string;
  onClose(): void;
}

const fields = { sameAs: field.text('Same as') };

export function useMergeForm({ onClose, ...spelling }: MergeProps) {
  const device = useDevice();
  const form = useFieldsForm({
    fields,
    initial: { sameAs: '' },
    onSubmit: ({ sameAs }) =>
      mergeSpelling(device, spelling, sameAs).then(onClose),
  });
  const part = useAction((name: string) =>
    partSpelling(device, { ...spelling, name }),
  );
  return { form, part: part.run };
}
