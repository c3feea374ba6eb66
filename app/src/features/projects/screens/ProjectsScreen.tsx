import Building from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { Button, IconButton } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { NothingYet } from '../../../components/NothingYet';
import { OnceFetched } from '../../../components/OnceFetched';
import { SectionLabel } from '../../../components/SectionLabel';
import { SyncBanner } from '../../../components/SyncBanner';
import { Invitations } from '../../account';
import { TeamCheck } from '../../restores';
import { ProjectCountsCard } from '../components/ProjectCountsCard';
import { erasureWarning } from '../components/ProjectStanding';
import { useProjectList } from '../hooks/useProjectList';

export function ProjectsScreen() {
  const { projects, company, create, ...view } = useProjectList();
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
      rows={view.rows}
      keyOf={row => ('heading' in row ? row.heading : row.project.id)}
      renderRow={row => {
        if ('heading' in row) {
          return <SectionLabel text={row.heading} count={row.count} />;
        }
        const { project } = row;
        return project.status === 'deleted' ? (
          <RowCard
            icon={Trash}
            tone="fail"
            title={project.name}
            detail={erasureWarning(project)}
            onPress={() => view.openSettings(project.id)}
          />
        ) : (
          <ProjectCountsCard
            {...row}
            showsItps={view.showsItps}
            onPress={() => view.open(project.id)}
          />
        );
      }}
      empty={
        <OnceFetched what="projects">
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
        </OnceFetched>
      }
    >
      {view.cutOff && <SyncBanner />}
      <TeamCheck />
      <Invitations />
    </ListScreen>
  );
}
