import {
  companyType,
  counted,
  may,
  memberType,
  recordTypeOf,
} from '@site-records/domain';
import { currentActor } from '../../access/projectAccess';
import type { ServerContext } from '../../context';
import { fromNow } from '../../mail/mailRows';
import { repeatEvery } from '../../repeatEvery';
import type { LedgerTransaction } from '../../storage/ledger';
import { membersWithUnseen, takeUnseen } from '../../storage/unseenMessages';
import { keepUnseenMessages } from './unseenMessages';

/** How long a message waits to be seen in the app. */
const UNSEEN_MS = 10 * 60_000;
const MOST_LINES = 50;

/** Takes a member's messages off the list, and gives those whose records are still theirs, and not closed. */
async function takeMessages(tx: LedgerTransaction, memberId: string) {
  const member = await tx.get(memberType, memberId);
  const actor = member && (await currentActor(tx.trx, member));
  const rows = await takeUnseen(tx.trx, memberId);
  const lines = new Map<string, string>();
  for (const row of rows.sort((a, b) => a.id.localeCompare(b.id))) {
    const type = recordTypeOf(row.tableName);
    const record = await tx.get(type, row.recordId);
    const theirs =
      record &&
      (!type.assignee || type.assignee(record) === memberId) &&
      !type.isClosed?.(record);
    if (theirs && actor && may(actor, 'read', type, record)) {
      lines.set(row.recordId, row.text);
    }
  }
  return [...lines.values()];
}

/** Sends each member who has not opened the app one mail, with all that they have missed. */
export async function mailUnseenMessages(context: ServerContext) {
  const { db, ledger, mail, settings } = context;
  const due = await membersWithUnseen(db, fromNow(-UNSEEN_MS));
  for (const { companyId, memberId } of due) {
    await ledger.write(companyId, async tx => {
      const lines = await takeMessages(tx, memberId);
      const member = await tx.get(memberType, memberId);
      const company = await tx.get(companyType, companyId);
      if (member && company && member.status !== 'removed' && lines.length) {
        const more = lines.splice(MOST_LINES).length;
        await mail.add(tx, {
          to: member.email,
          subject: `${counted(lines.length + more, 'message')} in Site Records`,
          text: [
            `From ${company.name}:\n`,
            ...lines,
            ...(more > 0 ? [`And ${more} more`] : []),
            `\nOpen ${settings.publicUrl ?? 'Site Records'} to see more.`,
          ].join('\n'),
          projectId: null,
          aboutId: company.id,
          senderId: memberId,
          toOutsider: member.status === 'invited',
        });
      }
    });
  }
}

export function startMailingUnseen(context: ServerContext) {
  if (context.mail.send) {
    context.ledger.watch(keepUnseenMessages);
  }
  return repeatEvery(60_000, 'Mailing unseen messages', () =>
    mailUnseenMessages(context),
  );
}
