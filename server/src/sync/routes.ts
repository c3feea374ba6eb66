import {
  instantSchema,
  keySchema,
  LIMITS,
  refuse,
  textSchema,
  type PullQuery,
  type PushReply,
  type PushRequest,
} from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { actorIn } from '../access/sessions';
import type { ServerContext } from '../context';
import { pullPage } from './pull';
import { pushItems, type RawItem, type Sender } from './push';
import { hasId } from './readChange';

const pushBody = Joi.object({
  items: Joi.array()
    .max(LIMITS.pushItems)
    .custom((items: unknown[], helpers) => {
      const place = items.findIndex(item => !hasId(item));
      const custom = `items.${place}.id must be a lower-case UUID`;
      return place < 0 ? items : helpers.message({ custom });
    })
    .required(),
  device: Joi.object({
    id: keySchema.required(),
    label: textSchema.max(200).required(),
    answered: Joi.number().integer().min(0),
  }),
  sentAt: instantSchema,
  epoch: keySchema,
});

const pullQuery = Joi.object<PullQuery>({
  since: Joi.string().allow('').default(''),
  order: Joi.string().valid('oldest', 'newest'),
  pageBytes: Joi.number().integer().min(1).prefs({ convert: true }),
});

export function syncRoutes(guarded: FastifyInstance, context: ServerContext) {
  guarded.post<{ Body: Omit<PushRequest, 'items'> & { items: RawItem[] } }>(
    '/sync/push',
    { bodyLimit: LIMITS.pushBytes, schema: { body: pushBody } },
    async (request): Promise<PushReply> => {
      const { items, device, sentAt, epoch } = request.body;
      const actor = actorIn(request);
      // New work must not overtake the older work that the device has yet to replay.
      if (epoch && epoch !== context.installation.epoch) {
        throw refuse.restored();
      }
      const sender: Sender = {
        actor,
        device: device ?? {
          id: request.session.tokenHash.slice(0, 16),
          label: 'API client',
        },
        clockSkewMs: sentAt ? Date.parse(sentAt) - Date.now() : null,
        receiptsFrom: epoch ? context.installation : undefined,
      };
      const results = await pushItems(context, items, sender);
      return { results, answered: sender.device.answered, epoch };
    },
  );

  guarded.get<{ Querystring: PullQuery }>(
    '/sync/pull',
    { schema: { querystring: pullQuery } },
    async (request, reply) =>
      reply
        .type('application/json')
        .send(await pullPage(context, actorIn(request), request.query)),
  );
}
