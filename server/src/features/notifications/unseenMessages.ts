import { newsOf, nextId } from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { logFault } from '../../logFault';
import { fromNow } from '../../mail/mailRows';
import type { LedgerWatcher } from '../../storage/ledger';
import { addUnseen, markSeen } from '../../storage/unseenMessages';

/** Longer than a write takes to commit, so that a pull which missed a message never counts as seeing it. */
const COMMIT_MS = 2000;

/** Keeps each message that the app would show, until the member's app has pulled it. */
export const keepUnseenMessages: LedgerWatcher = async (writes, tx) => {
  const { companyId, trx } = tx;
  const rows = [];
  for (const { type, record } of writes.filter(
    one => one.type.assignee || one.type.news,
  )) {
    const news = newsOf(type, record, await tx.stored.get(type, record.id));
    if (news) {
      rows.push({
        ...news,
        id: nextId(),
        companyId,
        tableName: type.table,
        recordId: record.id,
        raisedAt: fromNow(0),
      });
    }
  }
  await addUnseen(trx, rows);
};

/** The app pulls only while it is open, and shows what it pulls. */
export function seePulledMessages(
  guarded: FastifyInstance,
  context: ServerContext,
) {
  guarded.addHook('onResponse', async (request, reply) => {
    const pulled =
      request.routeOptions.url === '/sync/pull' && reply.statusCode === 200;
    if (context.mail.send && pulled && request.session.member) {
      const began = fromNow(-reply.elapsedTime - COMMIT_MS);
      await markSeen(context.db, request.session.member.id, began).catch(
        error => logFault('Marking messages as seen', error),
      );
    }
  });
}
