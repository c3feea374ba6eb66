import {
  codeCheckFields,
  codeRequestFields,
  idSchema,
  newCompanyFields,
  objectSchema,
  refuse,
  type NewCompany,
  type ValuesOf,
} from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { ServerContext } from '../context';
import { issueCode, redeemCode } from './codes';
import {
  companiesOf,
  foundCompany,
  joinCompany,
  membershipsOf,
} from './memberships';
import { closeSession, lastCompanyOf, openSession } from './sessions';

// A whole crew may sign in from behind one address.
const config = { rateLimit: { max: 300, timeWindow: '10 minutes' } };

export function signInRoutes(open: FastifyInstance, context: ServerContext) {
  open.post<{ Body: ValuesOf<typeof codeRequestFields> }>(
    '/auth/code',
    { config, schema: { body: objectSchema(codeRequestFields) } },
    async ({ body }) => {
      await issueCode(context, body.email);
      return { sent: true };
    },
  );

  open.post<{ Body: ValuesOf<typeof codeCheckFields> }>(
    '/auth/verify',
    { config, schema: { body: objectSchema(codeCheckFields) } },
    async ({ body }) => {
      await redeemCode(context, body.email, body.code.replace(/\s/g, ''));
      const email = context.admission.accountFor(body.email);
      const places = await membershipsOf(context, email);
      const last = await lastCompanyOf(context, email);
      const place = places.find(one => one.companyId === last) ?? places[0];
      const member = place ? await joinCompany(context, place) : null;
      return openSession(context, email, member);
    },
  );
}

export function accountRoutes(
  guarded: FastifyInstance,
  context: ServerContext,
) {
  guarded.post<{ Body: NewCompany }>(
    '/companies',
    {
      config,
      schema: {
        body: objectSchema(newCompanyFields).keys({ requestId: idSchema }),
      },
    },
    async ({ body, session }) =>
      openSession(
        context,
        session.email,
        await foundCompany(context, session, body),
      ),
  );

  guarded.get('/companies', async ({ session }) => ({
    companies: await companiesOf(context, session.email),
  }));

  guarded.post<{ Body: { companyId: string } }>(
    '/auth/switch',
    {
      config,
      schema: { body: Joi.object({ companyId: idSchema.required() }) },
    },
    async ({ body, session: { email } }) => {
      const member = (await membershipsOf(context, email)).find(
        ({ companyId }) => companyId === body.companyId,
      );
      if (!member) {
        throw refuse.notFound('That company');
      }
      return openSession(context, email, await joinCompany(context, member));
    },
  );

  guarded.post('/auth/sign-out', async ({ session }) => {
    await closeSession(context, session);
    return { signedOut: true };
  });
}
