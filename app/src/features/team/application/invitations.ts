import {
  companyType,
  invitationText,
  mailType,
  memberName,
  memberType,
  type Mail,
  type Member,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import type {
  LocalRecords,
  Seen,
} from '../../../infrastructure/records/localRecords';

/** The last mail to each invited member's present address, by member. */
export async function readInvitationMails(records: LocalRecords) {
  const last: Record<string, Mail | undefined> = {};
  const invited = await records.list(memberType, { statuses: ['invited'] });
  for (const { id, email } of invited) {
    const mails = await records.list(mailType, { by: { aboutId: id } });
    last[id] = mails.filter(mail => mail.to === email).pop();
  }
  return last;
}

export const inviteAgain = (
  { writer, platform }: Device,
  member: Seen<Member>,
  email: string,
) =>
  writer.update(memberType, member, {
    email,
    invitedAt: platform.now().toISOString(),
  });

export async function shareInvitation(
  { records, account, platform }: Device,
  { email }: Member,
) {
  const inviter = await records.get(memberType, account.memberId);
  const company = await records.get(companyType, account.companyId);
  return platform.shareText(
    invitationText({
      inviter: inviter ? memberName(inviter) : account.email,
      company: company?.name ?? '',
      address: account.serverUrl,
      email,
    }),
  );
}
