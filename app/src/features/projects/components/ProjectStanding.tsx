import { erasureTime, siteDateTime, type Project } from '@site-records/domain';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash-2';
import { Notice } from '../../../components/Notice';

export function erasureWarning(project: Project): string {
  const due = erasureTime(project);
  return due
    ? `Deleted. It will be erased on ${siteDateTime(due, project.timeZone)}.`
    : 'Deleted.';
}

/** Says so where a project is not active. */
export function ProjectStanding({ project }: { project: Project }) {
  switch (project.status) {
    case 'archived':
      return <Notice icon={Archive} text="Archived. Its records are kept." />;
    case 'deleted':
      return <Notice tone="fail" icon={Trash} text={erasureWarning(project)} />;
    case 'erased':
      return (
        <Notice tone="fail" icon={Trash} text="This project was erased." />
      );
    default:
      return null;
  }
}
