import { projectType, type Project } from '@site-records/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ComponentType } from 'react';
import { NothingYet } from '../../../components/NothingYet';
import { WithRecord } from '../../../components/records/WithRecord';
import { Screen } from '../../../components/Screen';
import { useGo, useParams } from '../../../navigation/useGo';
import { loggableOf, type Loggable } from '../hooks/loggables';

export interface ProjectProps {
  project: Project;
  onBack(): void;
}

/** Makes a screen for the project that its URL names. */
export const forProject = (Shown: ComponentType<ProjectProps>) =>
  function ProjectScreen() {
    const { back } = useGo();
    return (
      <WithRecord type={projectType} id={useParams<'DiaryDay'>().projectId}>
        {project => <Shown project={project} onBack={back} />}
      </WithRecord>
    );
  };

/** Makes a screen for whichever of the diary's own records its URL names. */
export const forLoggable = (Shown: ComponentType<{ loggable: Loggable }>) =>
  function LoggableScreen() {
    const loggable = loggableOf(useParams<'LogOnSite'>().table);
    const { back } = useGo();
    return loggable ? (
      <Shown loggable={loggable} />
    ) : (
      <Screen title="Diary" onBack={back}>
        <NothingYet
          icon={CircleAlert}
          title="No such page"
          advice="Check the link, or go back to the diary."
        />
      </Screen>
    );
  };
