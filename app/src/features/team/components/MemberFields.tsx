import type { Role } from '@site-records/domain';
import { View } from 'react-native';
import { CheckField } from '../../../components/fields/CheckField';
import { FormField } from '../../../components/fields/FormField';
import { Labelled } from '../../../components/fields/Labelled';
import type { FieldsForm } from '../../../hooks/useFieldsForm';
import type { MemberDetails } from '../application/changeTeam';
import { useProjectChoices } from '../hooks/useMemberForm';

const ROLE_HINTS: Record<Role, string> = {
  admin:
    'Does everything, and manages projects, templates, drawings and the team.',
  member: 'Reads every project, and records and signs work on site.',
  subcontractor:
    'Sees only their own defects, and the SWMS and drawings of their projects.',
};

export function MemberFields<Values extends MemberDetails>({
  form,
}: {
  form: FieldsForm<Values>;
}) {
  const projects = useProjectChoices();
  const { role, projectIds } = form.values;
  const choose = (id: string, chosen: boolean) =>
    form.set(
      'projectIds',
      chosen ? [...projectIds, id] : projectIds.filter(one => one !== id),
    );
  return (
    <>
      <FormField form={form} name="displayName" />
      <FormField form={form} name="role" hint={ROLE_HINTS[role]} />
      {role === 'subcontractor' && (
        <Labelled
          label="Projects"
          hint="They also get any project in which a defect is assigned to them."
        >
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
