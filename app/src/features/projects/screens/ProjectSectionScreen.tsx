import { Screen } from '../../../components/Screen';
import { SectionRow } from '../components/SectionCards';
import { useProjectSection } from '../hooks/useProjectSection';

export function ProjectSectionScreen() {
  const { projectId, title, links, projectName, open, back } =
    useProjectSection();
  return (
    <Screen title={title} subtitle={projectName} onBack={back}>
      {links.map(link => (
        <SectionRow
          key={link.title}
          link={link}
          projectId={projectId}
          open={() => open(link)}
        />
      ))}
    </Screen>
  );
}
