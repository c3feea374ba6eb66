import { memberType, type Member } from '@site-records/domain';
import { useState } from 'react';
import { tell, useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useFieldsForm } from '../../../hooks/useFieldsForm';
import { useRead } from '../../../hooks/useRead';
import type { Seen } from '../../../infrastructure/records/localRecords';
import {
  inviteAgain,
  readInvitationMails,
  shareInvitation,
} from '../application/invitations';

export const useInvitationMails = () => useRead(readInvitationMails).data ?? {};

export function useInvitation(member: Seen<Member>) {
  const device = useDevice();
  const [resending, setResending] = useState(false);
  const form = useFieldsForm({
    fields: memberType.fields,
    initial: { email: member.email },
    async onSubmit({ email }) {
      await inviteAgain(device, member, email);
      setResending(false);
      tell(`Invited again. They sign in with ${email}.`);
    },
  });
  return {
    mail: useInvitationMails()[member.id],
    form,
    resending,
    resend() {
      form.setAll({ email: member.email });
      setResending(true);
    },
    cancel: () => setResending(false),
    share: useAction(async () => {
      if ((await shareInvitation(device, member)) === 'copied') {
        tell('Copied. Paste it into a message to them.');
      }
    }),
  };
}
