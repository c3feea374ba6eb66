import type { MorningMailReply } from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { actorIn } from '../../access/sessions';
import type { ServerContext } from '../../context';
import { chooseMorningMail, wantsMorningMail } from './mornings';

const body = Joi.object({ wanted: Joi.boolean().required() });

export function todayRoutes(
  guarded: FastifyInstance,
  { db, mail, ledger }: ServerContext,
) {
  const replyFor = async (memberId: string): Promise<MorningMailReply> => ({
    offered: !!mail.send,
    wanted: await wantsMorningMail(db, memberId),
  });

  guarded.get('/morning-mail', request => replyFor(actorIn(request).memberId));

  guarded.post<{ Body: { wanted: boolean } }>(
    '/morning-mail',
    { schema: { body } },
    async request => {
      const { memberId, companyId } = actorIn(request);
      await ledger.write(companyId, ({ trx }) =>
        chooseMorningMail(trx, memberId, request.body.wanted),
      );
      return replyFor(memberId);
    },
  );
}
