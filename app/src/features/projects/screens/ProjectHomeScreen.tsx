import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { MenuSheet } from '../../../components/MenuSheet';
import { RoundAddButton } from '../../../components/RoundAddButton';
import { Screen } from '../../../components/Screen';
import { SyncBanner } from '../../../components/SyncBanner';
import { WaitingScreen } from '../../../components/Waiting';
import { ProjectStanding } from '../components/ProjectStanding';
import { SectionTile } from '../components/SectionCards';
import { useProjectHome } from '../hooks/useProjectHome';

export function ProjectHomeScreen() {
  const { projectId, project, cards, tiles, back, ...view } = useProjectHome();
  const { mayAdd, adding, setAdding, openSettings } = view;
  if (!project.data) {
    return <WaitingScreen title="Project" read={project} onBack={back} />;
  }
  return (
    <Screen
      title={project.data.name}
      subtitle={project.data.siteAddress}
      onBack={back}
      actions={
        openSettings && (
          <IconButton
            icon={Settings}
            label="Project settings"
            onPress={openSettings}
          />
        )
      }
      floating={
        mayAdd && (
          <RoundAddButton label="Quick add" onPress={() => setAdding(true)} />
        )
      }
    >
      <SyncBanner />
      <ProjectStanding project={project.data} />
      {cards.map((HomeCard, index) => (
        <HomeCard key={index} projectId={projectId} />
      ))}
      <View className="-m-1.5 flex-row flex-wrap">
        {tiles.map(tile => (
          <SectionTile key={tile.section} {...tile} projectId={projectId} />
        ))}
      </View>
      {adding && (
        <MenuSheet
          title="Add"
          options={view.additions}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
