import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  FILE_FORMATS,
  fileType,
  LIMITS,
  MEGABYTE,
  refuse,
  releaseRequestType,
} from '@site-records/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../../context';
import { intactBytes, thumbnail } from '../../../files/pictures';
import { sendPage, serveForms } from '../../../publicPages/formPages';
import {
  ANSWER_SCRIPT,
  answerPage,
  lotsPage,
  type PageVisit,
} from './answerPage';
import { LINK_PAGES, readLink } from './links';
import { readSubject } from './readSubject';
import { readAnswer, saveAnswer } from './saveAnswer';
import { noSuchLink, openVisit } from './visit';

interface LinkRoute {
  Params: { token: string; id?: string; fileId?: string };
  Querystring: { small?: string };
  Body: URLSearchParams;
}

type Asked = FastifyRequest<LinkRoute>;

const LINK = `${LINK_PAGES}/:token`;
const ONE = `${LINK}/:id`;

/** For each address. */
const limited = (max: number) => ({
  config: { rateLimit: { max, timeWindow: '10 minutes' } },
});

const SMALL_EDGE = 240;

/** The outside party's pages. They need no account, and only a POST changes anything. */
export function answerRoutes(open: FastifyInstance, context: ServerContext) {
  const { ledger, installation, blobs } = context;
  serveForms(
    open,
    ({ code }) =>
      code === 'not_found' && [
        'This link does not work',
        'It may be incomplete, or have lapsed or been cancelled. Ask whoever sent it for a new one.',
      ],
  );

  async function visitOf({ params: { token } }: Asked): Promise<PageVisit> {
    const link = readLink(installation, token);
    if (!link) {
      throw noSuchLink();
    }
    const visit = await openVisit(ledger.read(link.companyId), link);
    return { ...visit, path: `${LINK_PAGES}/${token}` };
  }

  async function subjectOf(asked: Asked) {
    const visit = await visitOf(asked);
    const request = visit.requests.find(({ id }) => id === asked.params.id);
    const subject = request && (await readSubject(visit.reader, request));
    if (!request || !subject) {
      throw noSuchLink();
    }
    return { visit, request, subject };
  }

  async function bytesOf({ reader }: PageVisit, fileId: string) {
    const file = await reader.get(fileType, fileId);
    const bytes = file?.uploaded && (await intactBytes(blobs, file));
    if (!bytes) {
      throw refuse.waitingFor('the phone that holds this file to upload it');
    }
    return bytes;
  }

  const sendFile = (reply: FastifyReply, kind: 'photo' | 'pdf', body: Buffer) =>
    reply
      .header('cache-control', 'private, max-age=600')
      .type(FILE_FORMATS[kind].mediaType)
      .send(body);

  open.get(ANSWER_SCRIPT, async (_request, reply) =>
    reply
      .type('text/javascript')
      .send(await readFile(join(context.assetsDir, ANSWER_SCRIPT))),
  );

  open.get(`${LINK_PAGES}/*`, limited(1000), async () => {
    throw noSuchLink();
  });

  open.get<LinkRoute>(LINK, limited(1000), async (asked, reply) => {
    const visit = await visitOf(asked);
    const [first, second] = visit.requests;
    return second
      ? sendPage(reply, 200, lotsPage(visit))
      : reply
          .header('cache-control', 'no-store')
          .redirect(`${visit.path}/${first?.id}`);
  });

  open.get<LinkRoute>(ONE, limited(1000), async (asked, reply) => {
    const { visit, request, subject } = await subjectOf(asked);
    return sendPage(reply, 200, answerPage(visit, request, subject));
  });

  open.post<LinkRoute>(
    ONE,
    { ...limited(120), bodyLimit: MEGABYTE },
    async (asked, reply) => {
      const { visit, request } = await subjectOf(asked);
      let sent = readAnswer(asked.body ?? new URLSearchParams());
      const outcome =
        Object.keys(sent.errors).length === 0 &&
        (await saveAnswer(context, visit.link, request, sent));
      if (outcome === 'kept') {
        return reply.redirect(`${visit.path}/${request.id}`, 303);
      }
      if (typeof outcome === 'object') {
        const errors = { signature: outcome.badSignature };
        sent = { ...sent, signature: '', errors };
      }
      const now = await subjectOf(asked);
      const page = answerPage(now.visit, now.request, now.subject, sent);
      return sendPage(reply, outcome === 'changed' ? 409 : 422, page);
    },
  );

  // The page sends this when it is first touched or scrolled, which no mail scanner does.
  open.post<LinkRoute>(`${ONE}/opened`, limited(1000), async (asked, reply) => {
    const { link, requests } = await visitOf(asked);
    if (requests.some(one => !one.openedAt)) {
      await ledger.write(link.companyId, async tx => {
        const openedAt = new Date().toISOString();
        (await openVisit(tx, link)).requests
          .filter(one => !one.openedAt)
          .forEach(one => tx.put(releaseRequestType, { ...one, openedAt }));
      });
    }
    return reply.status(204).send();
  });

  open.get<LinkRoute>(
    `${ONE}/photos/:fileId`,
    limited(5000),
    async (asked, reply) => {
      const { visit, subject } = await subjectOf(asked);
      const { fileId = '' } = asked.params;
      if (!subject.lines.some(line => line.photoIds.includes(fileId))) {
        throw noSuchLink();
      }
      const edge =
        asked.query.small === undefined ? LIMITS.photoLongEdge : SMALL_EDGE;
      const bytes = await bytesOf(visit, fileId);
      const jpeg = await thumbnail({ kind: 'photo' }, bytes, edge);
      return sendFile(reply, 'photo', jpeg);
    },
  );

  open.get<LinkRoute>(
    `${ONE}/sealed.pdf`,
    limited(1000),
    async (asked, reply) => {
      const { visit, request, subject } = await subjectOf(asked);
      if (!subject.pdfId || request.answers.length === 0) {
        throw noSuchLink();
      }
      const bytes = await bytesOf(visit, subject.pdfId);
      return sendFile(
        reply.header('content-disposition', 'attachment'),
        'pdf',
        bytes,
      );
    },
  );
}
