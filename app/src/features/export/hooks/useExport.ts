import {
  counted,
  field,
  fileType,
  projectType,
  refuse,
  type ArchiveScope,
  type Project,
} from '@site-records/domain';
import { Platform } from 'react-native';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import { useRead } from '../../../hooks/useRead';
import { useMay, useRecordList } from '../../../hooks/useRecords';
import { deviceTimeZone } from '../../../infrastructure/deviceTimeZone';
import { useGo, useParams } from '../../../navigation/useGo';
import { countNotUploaded } from '../application/readForArchive';
import { useArchiveJob } from './useArchiveJob';

/** The zip library on iOS stores names as Apple's file system gives them: decomposed. */
const nameForm = Platform.OS === 'ios' ? 'NFD' : 'NFC';

const fields = {
  projectId: field.project().optional(),
  from: field.date('From').optional(),
  to: field.date('To').optional(),
  localCopies: field.flag('Include local copies'),
};

type Values = Pick<ArchiveScope, keyof ArchiveScope> & { localCopies: boolean };

const choiceOf = ({ id, name, status }: Project) =>
  [id, status === 'active' ? name : `${name} (${status})`] as const;

export function useExport() {
  const { projectId = null } = useParams<'Export'>();
  const job = useArchiveJob();
  const form = useFieldsForm<Values>({
    fields,
    initial: { projectId, from: null, to: null, localCopies: true },
    async onSubmit(values) {
      if (values.from && values.to && values.from > values.to) {
        throw refuse.invalid('“From” is after “To”. Swap the dates.');
      }
      await job.build({ ...values, timeZone: deviceTimeZone(), nameForm });
    },
  });
  const projects = (useRecordList(projectType).data ?? [])
    .filter(project => project.status !== 'erased')
    .sort((a, b) => a.name.localeCompare(b.name));
  const { here = 0, elsewhere = 0 } =
    useRead(countNotUploaded, form.values.projectId).data ?? {};
  return {
    form,
    job,
    allowed: useMay('read', fileType),
    projects: [[null, 'All projects'] as const, ...projects.map(choiceOf)],
    warning:
      here + elsewhere > 0
        ? `${counted(here + elsewhere, 'file')} not yet uploaded`
        : null,
    elsewhere,
    hasLocalCopies: here > 0,
    back: useGo().back,
  };
}
