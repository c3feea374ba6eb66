import {
  counted,
  formEntryType,
  type FormEntry,
  type FormTemplate,
} from '@site-records/domain';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { Feature } from '../../navigation/feature';
import { FillFormScreen } from './screens/FillFormScreen';
import { FormEntryScreen } from './screens/FormEntryScreen';
import { FormListScreen } from './screens/FormListScreen';
import { FormTemplateScreen } from './screens/FormTemplateScreen';
import { FormTemplatesScreen } from './screens/FormTemplatesScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Forms: { projectId: string };
    /** With a project, a tap fills one in. Without, it edits the template. */
    FormTemplates: { projectId?: string } | undefined;
    FormTemplate: { templateId?: string } | undefined;
    FillForm: { projectId: string; templateId: string };
    FormEntry: { entryId: string };
  }
}

export const formsFeature: Feature = {
  screens: [
    {
      name: 'Forms',
      component: FormListScreen,
      path: 'projects/:projectId/forms',
      title: 'Forms',
    },
    {
      name: 'FormTemplates',
      component: FormTemplatesScreen,
      path: 'form-templates',
      title: 'Form templates',
    },
    {
      name: 'FormTemplate',
      component: FormTemplateScreen,
      path: 'form-template',
      title: 'Form template',
    },
    {
      name: 'FillForm',
      component: FillFormScreen,
      path: 'projects/:projectId/fill-form/:templateId',
      title: 'Fill in a form',
    },
    {
      name: 'FormEntry',
      component: FormEntryScreen,
      path: 'forms/:entryId',
      title: 'Form',
    },
  ],
  sectionLinks: [
    {
      section: 'documents',
      order: 40,
      title: 'Forms',
      icon: ClipboardPen,
      to: projectId => ['Forms', { projectId }],
      summary: async (records, projectId) =>
        counted(
          await records.count(formEntryType, { projectId }),
          'filled form',
        ),
    },
  ],
  diaryLooks: {
    formFilled: {
      icon: ClipboardPen,
      tone: 'primary',
      many: 'forms filled in',
    },
  },
  opens: {
    formEntry: ({ id }: FormEntry) => ['FormEntry', { entryId: id }],
    formTemplate: ({ id }: FormTemplate) => [
      'FormTemplate',
      { templateId: id },
    ],
  },
};
