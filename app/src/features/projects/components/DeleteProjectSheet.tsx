import { RESTORE_DAYS, type Project } from '@site-records/domain';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/fields/FormField';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useDeleteProject } from '../hooks/useDeleteProject';

interface Props {
  project: Seen<Project>;
  onExport(): void;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteProjectSheet({ project, ...on }: Props) {
  const form = useDeleteProject(project, on.onDeleted);
  return (
    <Sheet
      title="Delete this project?"
      onClose={on.onClose}
      bar={
        <>
          {!!form.failure && <Notice tone="fail" text={form.failure} />}
          <Button
            kind="danger"
            label="Delete project"
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      <Words>
        It can be restored for {RESTORE_DAYS} days. After that its records,
        photos and sealed PDFs are erased for everyone, for good.
      </Words>
      <Button icon={FileArchive} label="Export first" onPress={on.onExport} />
      <FormField
        form={form}
        name="typedName"
        hint={`Type “${project.name}” to confirm.`}
        input={{ autoCorrect: false }}
      />
    </Sheet>
  );
}
