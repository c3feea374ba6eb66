import type { Project } from '@site-records/domain';
import type { Feature, Section } from '../../navigation/feature';
import { NewProjectScreen } from './screens/NewProjectScreen';
import { ProjectHomeScreen } from './screens/ProjectHomeScreen';
import { ProjectSectionScreen } from './screens/ProjectSectionScreen';
import { ProjectsScreen } from './screens/ProjectsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Projects: undefined;
    NewProject: undefined;
    ProjectHome: { projectId: string };
    ProjectSection: { projectId: string; section: Section };
  }
}

const tab = 'ProjectsTab';

export const projectsFeature: Feature = {
  screens: [
    {
      name: 'Projects',
      component: ProjectsScreen,
      path: '',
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
      name: 'NewProject',
      component: NewProjectScreen,
      path: 'new-project',
      title: 'New project',
    },
  ],
  opens: { project: ({ id }: Project) => ['ProjectHome', { projectId: id }] },
};
