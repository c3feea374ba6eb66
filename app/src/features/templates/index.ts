import type { ItpTemplate } from '@site-records/domain';
import type { Feature } from '../../navigation/feature';
import { StartersScreen } from './screens/StartersScreen';
import { TemplateEditorScreen } from './screens/TemplateEditorScreen';
import { TemplateImportScreen } from './screens/TemplateImportScreen';
import { TemplatesScreen } from './screens/TemplatesScreen';
import { VersionScreen } from './screens/VersionScreen';
import { VersionsScreen } from './screens/VersionsScreen';

export { ItemListEditor } from './components/ItemEditor';

declare module '../../navigation/routes' {
  interface Routes {
    Templates: undefined;
    TemplateEditor:
      { templateId?: string; copyOf?: string; starter?: string } | undefined;
    TemplateStarters: undefined;
    TemplateImport: undefined;
    TemplateVersions: { templateId: string };
    TemplateVersion: { templateId: string; version: string };
  }
}

export const templatesFeature: Feature = {
  screens: [
    {
      name: 'Templates',
      component: TemplatesScreen,
      path: 'templates',
      title: 'Templates',
      tab: 'TemplatesTab',
    },
    {
      name: 'TemplateEditor',
      component: TemplateEditorScreen,
      path: 'template',
      title: 'Template',
      wide: 'whole',
    },
    {
      name: 'TemplateStarters',
      component: StartersScreen,
      path: 'template/starters',
      title: 'Starter templates',
    },
    {
      name: 'TemplateImport',
      component: TemplateImportScreen,
      path: 'template/import',
      title: 'Import a template',
      wide: 'whole',
    },
    {
      name: 'TemplateVersions',
      component: VersionsScreen,
      path: 'template/:templateId/versions',
      title: 'Versions',
    },
    {
      name: 'TemplateVersion',
      component: VersionScreen,
      path: 'template/:templateId/versions/:version',
      title: 'Version',
    },
  ],
  opens: {
    itpTemplate: ({ id }: ItpTemplate) => [
      'TemplateEditor',
      { templateId: id },
    ],
  },
};
