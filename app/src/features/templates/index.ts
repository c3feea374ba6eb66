import type { ItpTemplate } from '@site-records/domain';
import type { Feature } from '../../navigation/feature';
import { TemplateEditorScreen } from './screens/TemplateEditorScreen';
import { TemplatesScreen } from './screens/TemplatesScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Templates: undefined;
    TemplateEditor: { templateId?: string } | undefined;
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
    },
  ],
  opens: {
    itpTemplate: ({ id }: ItpTemplate) => [
      'TemplateEditor',
      { templateId: id },
    ],
  },
};
