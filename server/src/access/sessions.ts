import { createHash, randomBytes } from 'node:crypto';
import {
  may,
  memberType,
  reachesProject,
  refuse,
  type Actor,
  type Member,
  type RecordType,
  type SignInReply,
} from '@site-records/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { awaitsFirstCompany } from './consoleCodes';
import { currentActor } from './projectAccess';

const LIFETIME_MS = 180 * 24 * 60 * 60_000;
const FRESH_MS = 100;

export interface Session {
  tokenHash: string;
  email: string;
  /** Null until the person creates or joins a company. */
  member: Member | null;
  actor: Actor | null;
  /** By `performance.now()`. */
  readAt: number;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes behind `requireSession`. */
    session: Session;
  }
}

const hashOf = (token: string) =>
  createHash('sha256').update(token).digest('hex');

export async function openSession(
  context: ServerContext,
  email: string,
  member: Member | null,
): Promise<SignInReply> {
  const { db, installation } = context;
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      tokenHash: hashOf(token),
      email,
      companyId: member?.companyId ?? null,
      memberId: member?.id ?? null,
      expiresAt: new Date(Date.now() + LIFETIME_MS).toISOString(),
    })
    .execute();
  const reply = { token, member, installationId: installation.id };
  return !member && (await awaitsFirstCompany(context))
    ? { ...reply, needsSetupCode: true }
    : reply;
}

/** The row stays, with no token that fits it, for `lastCompanyOf`. */
export async function closeSession(
  { db }: ServerContext,
  { tokenHash }: Session,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ tokenHash: `closed ${tokenHash}` })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

/** The company that an email last signed in or switched to. */
export async function lastCompanyOf({ db }: ServerContext, email: string) {
  const last = await db
    .selectFrom('sessions')
    .select('companyId')
    .where('email', '=', email)
    .where('companyId', 'is not', null)
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.companyId;
}

async function findSession(
  { db, ledger }: ServerContext,
  authorization = '',
): Promise<Session> {
  const tokenHash = hashOf(authorization.replace(/^Bearer /i, ''));
  const row = await db
    .selectFrom('sessions')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!row) {
    throw refuse.signedOut();
  }
  const { email, companyId, memberId, expiresAt } = row;
  // The member is read on every request, so a removal or a new role counts at once.
  const member =
    companyId && memberId
      ? await ledger.read(companyId).get(memberType, memberId)
      : null;
  if (member?.status === 'removed') {
    throw refuse.removed();
  }
  if (member && row.removedAt) {
    throw refuse.broughtBack();
  }
  const live = member === null || member?.status === 'active';
  if (!live || expiresAt <= new Date().toISOString()) {
    throw refuse.signedOut();
  }
  return {
    tokenHash,
    email,
    member: member ?? null,
    actor: member ? await currentActor(db, member) : null,
    readAt: performance.now(),
  };
}

/** Refuses every request in this scope that has no live token, before its body is read. */
export function requireSession(
  scope: FastifyInstance,
  context: ServerContext,
): void {
  scope.decorateRequest('session');
  const admit = async (request: FastifyRequest) => {
    request.session = await findSession(context, request.headers.authorization);
  };
  scope.addHook('onRequest', admit);
  // A slow body must not carry a role past the moment that it was taken away.
  scope.addHook('preHandler', async request => {
    if (performance.now() - request.session.readAt > FRESH_MS) {
      await admit(request);
    }
  });
}

export function actorIn({ session }: FastifyRequest): Actor {
  if (!session.actor) {
    throw refuse.noCompany();
  }
  return session.actor;
}

/** The caller, if they may read records of this type, and those of this project where one is given. */
export function readerOf(
  request: FastifyRequest,
  type: RecordType,
  projectId?: string,
): Actor {
  const actor = actorIn(request);
  if (!may(actor, 'read', type)) {
    throw refuse.notAllowed(`Your role cannot read this ${type.noun}.`);
  }
  if (projectId && !reachesProject(actor, projectId)) {
    throw refuse.notFound('That project');
  }
  return actor;
}
