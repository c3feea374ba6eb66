import Building from 'lucide-react-native/icons/building-2';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Plus from 'lucide-react-native/icons/plus';
import { Button, IconButton } from '../../../components/Button';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { SectionLabel } from '../../../components/SectionLabel';
import { ProjectCountsCard } from '../components/ProjectCountsCard';
import { useProjectList } from '../hooks/useProjectList';

export function ProjectsScreen() {
  const { projects, company, activeCount, caughtUp, create, open } =
    useProjectList();
  return (
    <ListScreen
      title="Projects"
      subtitle={company}
      actions={
        create && (
          <IconButton icon={Plus} label="New project" onPress={create} />
        )
      }
      read={projects}
      rows={projects.data}
      keyOf={row => row.project.id}
      renderRow={row => (
        <ProjectCountsCard {...row} onPress={() => open(row.project.id)} />
      )}
      empty={
        caughtUp ? (
          <NothingYet
            icon={Building}
            title="No projects yet"
            advice={
              create
                ? 'Create your first job. Its inspections and diary are kept there.'
                : 'Projects appear here once an admin adds them.'
            }
          >
            {create && (
              <Button icon={Plus} label="Create project" onPress={create} />
            )}
          </NothingYet>
        ) : (
          <NothingYet
            icon={CloudDownload}
            title="Fetching your projects"
            advice="This first time needs a connection. After it, everything works without one."
          />
        )
      }
    >
      {activeCount > 0 && <SectionLabel text="Active" count={activeCount} />}
    </ListScreen>
  );
}
