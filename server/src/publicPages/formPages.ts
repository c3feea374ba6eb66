import type { Refusal } from '@site-records/domain';
import type {
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import { asRefusal } from '../http/errors';
import { html, type Html } from './html';
import { pageFrame } from './pageFrame';

export const sendPage = (
  reply: FastifyReply,
  status: number,
  { markup }: Html,
) =>
  reply
    .status(status)
    .header('cache-control', 'no-store')
    .type('text/html; charset=utf-8')
    .send(markup);

/** Makes a scope take web forms, and answer each error with a page. `explain` words those that have a page of their own. */
export function serveForms(
  scope: FastifyInstance,
  explain: (refusal: Refusal) => [title: string, advice: string] | false,
) {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request: FastifyRequest, body: string) => new URLSearchParams(body),
  );
  scope.setErrorHandler<FastifyError>((error, request, reply) => {
    const refusal = asRefusal(error, request);
    const [title, advice] = explain(refusal) || [
      'That did not work',
      refusal.message,
    ];
    const page = pageFrame(title, '', html`<p>${advice}</p>`);
    return sendPage(reply, refusal.status, page);
  });
}
