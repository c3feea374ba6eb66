import {
  field,
  memberType,
  projectType,
  type Member,
} from '@site-records/domain';
import { useState } from 'react';
import { tell, useAction } from '../../../hooks/useAction';
import { useChangesForm } from '../../../hooks/useChangesForm';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useRecordList } from '../../../hooks/useRecords';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import {
  bringBack,
  changeMember,
  inviteMember,
  removeMember,
  type Invitation,
  type MemberDetails,
} from '../application/changeTeam';

// The name goes on what they sign, so the form asks for one though the API does not.
const fields = { ...memberType.fields, displayName: field.text('Name') };

export const useProjectChoices = () =>
  useRecordList(projectType, { statuses: ['active', 'archived'] }).data ?? [];

export function useInviteMember() {
  const { projectId } = useParams<'InviteMember'>();
  const device = useDevice();
  const { back } = useGo();
  const form = useDraftForm<Invitation>('invitation', {
    fields,
    initial: {
      email: '',
      displayName: '',
      role: 'member',
      allProjects: true,
      projectIds: projectId ? [projectId] : [],
    },
    async onSubmit(details) {
      await inviteMember(device, details);
      tell(`Invited. They sign in with ${details.email}.`);
      back();
    },
  });
  return { form, back };
}

export function useChangeMember(member: Seen<Member>) {
  const device = useDevice();
  const { back } = useGo();
  const [removing, setRemoving] = useState(false);
  const { id, displayName, role, allProjects, projectIds } = member;
  const form = useChangesForm<MemberDetails>(`member ${id}`, {
    fields,
    seen: { displayName, role, allProjects, projectIds },
    seq: member.seq,
    onSave: ({ changed, seq }) =>
      changeMember(device, { id, seq }, changed).then(back),
  });
  return {
    form,
    removing,
    setRemoving,
    remove: () => removeMember(device, member),
    bringBack: useAction(() => bringBack(device, member)),
    back,
  };
}
