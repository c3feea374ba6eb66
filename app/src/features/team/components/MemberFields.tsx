import { hasProjectList, type Role } from '@site-records/domain';
import { View } from 'react-native';
import { CheckField } from '../../../components/fields/CheckField';
import { ChipsField } from '../../../components/fields/ChipsField';
import { FormField } from '../../../components/fields/FormField';
import { Labelled } from '../../../components/fields/Labelled';
import type { FieldsForm } from '../../../hooks/useFieldsForm';
import type { MemberDetails } from '../application/changeTeam';
import { useProjectChoices } from '../hooks/useMemberForm';

const ROLE_HINTS: Record<Role, string> = {
  admin:
    'Does everything, and manages projects, templates, drawings and the team.',
  member: 'Records and signs work on site.',
  subcontractor:
    'Sees only their own defects, and the SWMS and drawings of their projects.',
};

const SCOPES = [
  ['all', 'All projects'],
  ['chosen', 'Only some'],
] as const;

const PROJECT_HINTS: Partial<Record<Role, string>> = {
  member: 'The others leave their phone when it next syncs. Unsent work stays.',
  subcontractor:
    'They also get any project in which a defect is assigned to them.',
};

export function MemberFields<Values extends MemberDetails>({
  form,
}: {
  form: FieldsForm<Values>;
}) {
  const projects = useProjectChoices();
  const { role, allProjects, projectIds } = form.values;
  const choose = (id: string, chosen: boolean) =>
    form.set(
      'projectIds',
      chosen ? [...projectIds, id] : projectIds.filter(one => one !== id),
    );
  return (
    <>
      <FormField form={form} name="displayName" />
      <FormField form={form} name="role" hint={ROLE_HINTS[role]} />
      {role === 'member' && (
        <ChipsField
          label="Access"
          choices={SCOPES}
          value={allProjects ? 'all' : 'chosen'}
          onChange={scope => form.set('allProjects', scope === 'all')}
        />
      )}
      {hasProjectList(form.values) && (
        <Labelled label="Projects" hint={PROJECT_HINTS[role]}>
          <View>
            {projects.map(({ id, name }) => (
              <CheckField
                key={id}
                label={name}
                value={projectIds.includes(id)}
                onChange={chosen => choose(id, chosen)}
              />
            ))}
          </View>
        </Labelled>
      )}
    </>
  );
}
