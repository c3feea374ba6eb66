import {
  companyType,
  invitationText,
  memberName,
  memberType,
  type Member,
} from '@site-records/domain';
import type { ServerContext } from '../../context';
import type { LedgerWatcher } from '../../storage/ledger';

const isInvitation = (member: Member, before?: Member) =>
  before
    ? member.status !== 'removed' &&
      (before.status === 'removed' ||
        before.email !== member.email ||
        before.invitedAt !== member.invitedAt)
    : member.status === 'invited';

/** Mails someone who is invited, invited again, brought back, or whose address is corrected. */
export const mailInvitations =
  ({ mail, settings }: ServerContext): LedgerWatcher =>
  async (writes, tx) => {
    for (const { record } of writes.filter(one => one.type === memberType)) {
      const member = record as Member;
      if (isInvitation(member, await tx.stored.get(memberType, member.id))) {
        const inviter = await tx.get(memberType, member.createdBy);
        const company = await tx.get(companyType, tx.companyId);
        await mail.add(tx, {
          to: member.email,
          subject: 'You are invited to Site Records',
          text: invitationText({
            inviter: inviter ? memberName(inviter) : 'An admin',
            company: company?.name ?? '',
            address: settings.publicUrl,
            email: member.email,
          }),
          projectId: null,
          aboutId: member.id,
          senderId: member.createdBy,
          toOutsider: true,
        });
      }
    }
  };
