import { MEGABYTE, refuse, Refusal } from '@site-records/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { logFault } from '../logFault';

/** As the file system, SQLite and PostgreSQL each say it. */
const FULL_DISK = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', '53100'];

export const isFullDisk = (error: unknown): boolean =>
  FULL_DISK.includes((error as NodeJS.ErrnoException).code ?? '');

export function asRefusal(
  error: FastifyError,
  request: FastifyRequest,
): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const megabytes = (request.routeOptions.bodyLimit ?? 0) / MEGABYTE;
    return refuse.tooLarge(`This request is limited to ${megabytes} MB.`);
  }
  if (status === 429) {
    return refuse.tooManyRequests();
  }
  if (status < 500) {
    return refuse.malformed(error.message);
  }
  logFault(`${request.method} ${request.routeOptions.url}`, error);
  if (isFullDisk(error)) {
    return refuse.serverFull();
  }
  return refuse.serverFault();
}

/** Every error leaves as `{code, message}` from the catalogue. */
export function replyWithRefusal(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, code, message } = asRefusal(error, request);
  return reply.status(status).type('application/json').send({ code, message });
}
