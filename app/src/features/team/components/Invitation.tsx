import { MAIL_STATUSES, type Mail, type Member } from '@site-records/domain';
import MailIcon from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share-2';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/fields/FormField';
import { SubmitBar } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { Sheet } from '../../../components/Sheet';
import type { Seen } from '../../../infrastructure/records/localRecords';
import type { Tone } from '../../../pages/theme';
import { useInvitation } from '../hooks/useInvitation';

const LOOKS: Record<Mail['status'], { tone: Tone; short: string }> = {
  waiting: { tone: 'hold', short: 'Mail waiting' },
  accepted: { tone: 'pass', short: 'Mailed' },
  refused: { tone: 'fail', short: 'Mail refused' },
  no_server: { tone: 'quiet', short: 'Not mailed' },
};

export const MailPill = ({ mail }: { mail?: Mail }) =>
  mail && (
    <Pill tone={LOOKS[mail.status].tone} label={LOOKS[mail.status].short} />
  );

function inWords({ status, reason }: Mail): string {
  return status === 'no_server'
    ? `${reason} Share the invitation yourself.`
    : `Invitation: ${MAIL_STATUSES[status].toLowerCase()}. ${reason}`.trim();
}

/** How the invitation went, with the ways to mend it. */
export function Invitation({ member }: { member: Seen<Member> }) {
  const { mail, form, share, ...view } = useInvitation(member);
  const again = mail?.status === 'no_server' ? 'Change email' : 'Send again';
  return (
    <>
      <Notice
        icon={MailIcon}
        tone={mail && LOOKS[mail.status].tone}
        text={mail ? inWords(mail) : 'Invited. They have not signed in yet.'}
      />
      <Button
        kind="plain"
        icon={Share}
        label="Share invitation"
        onPress={share.run}
      />
      <Button
        kind="plain"
        icon={MailIcon}
        label={again}
        onPress={view.resend}
      />
      {view.resending && (
        <Sheet
          title={again}
          onClose={view.cancel}
          bar={<SubmitBar form={form} label="Invite this address" />}
        >
          <FormField form={form} name="email" input={{ autoComplete: 'off' }} />
        </Sheet>
      )}
    </>
  );
}
