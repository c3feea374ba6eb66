import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';

/** The address that people reach this server by. */
export const originOf = (
  { settings }: ServerContext,
  request: FastifyRequest,
): string => settings.publicUrl ?? `${request.protocol}://${request.host}`;
