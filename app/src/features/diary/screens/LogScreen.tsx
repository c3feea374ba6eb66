import { projectType, type Project } from '@site-records/domain';
import { WithRecord } from '../../../components/records/WithRecord';
import { useParams } from '../../../navigation/useGo';
import { LogForm } from '../components/LogForm';
import { forLoggable } from '../components/screenMakers';
import type { Loggable } from '../hooks/loggables';
import { useLogForm } from '../hooks/useLogOnSite';

function NewEntry({
  loggable,
  project,
}: {
  loggable: Loggable;
  project: Project;
}) {
  const form = useLogForm(loggable, project);
  return (
    <LogForm
      title={loggable.action}
      submitLabel={loggable.save}
      form={form}
      names={Object.keys(form.values)}
      projectId={project.id}
    />
  );
}

export const LogScreen = forLoggable(function Log({ loggable }) {
  return (
    <WithRecord type={projectType} id={useParams<'LogOnSite'>().projectId}>
      {project => <NewEntry loggable={loggable} project={project} />}
    </WithRecord>
  );
});
