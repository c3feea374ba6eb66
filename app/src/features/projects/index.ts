import type { Project } from '@site-records/domain';
import type { Feature, Section } from '../../navigation/feature';
import { NewProjectScreen } from './screens/NewProjectScreen';
import { ProjectHomeScreen } from './screens/ProjectHomeScreen';
import { ProjectSectionScreen } from './screens/ProjectSectionScreen';
import { ProjectSettingsScreen } from './screens/ProjectSettingsScreen';
import { ProjectsScreen } from './screens/ProjectsScreen';

export { useSections } from './hooks/useSections';

declare module '../../navigation/routes' {
  interface Routes {
    Projects: undefined;
    NewProject: undefined;
    ProjectHome: { projectId: string };
    ProjectSettings: { projectId: string };
    ProjectSection: { projectId: string; section: Section };
  }
}

const tab = 'ProjectsTab';

export const projectsFeature: Feature = {
  screens: [
    {
      name: 'Projects',
      component: ProjectsScreen,
      path: 'projects',
      title: 'Projects',
      tab,
    },
    {
      name: 'ProjectHome',
      component: ProjectHomeScreen,
      path: 'projects/:projectId',
      title: 'Project',
      tab,
    },
    {
      name: 'ProjectSection',
      component: ProjectSectionScreen,
      path: 'projects/:projectId/in/:section',
      title: 'Project',
      tab,
    },
    {
      name: 'ProjectSettings',
      component: ProjectSettingsScreen,
      path: 'projects/:projectId/settings',
      title: 'Project settings',
    },
    {
      name: 'NewProject',
      component: NewProjectScreen,
      path: 'new-project',
      title: 'New project',
    },
  ],
  opens: { project: ({ id }: Project) => ['ProjectHome', { projectId: id }] },
};
