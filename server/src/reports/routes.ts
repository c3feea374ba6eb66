import { setTimeout as sleep } from 'node:timers/promises';
import {
  idSchema,
  isStaff,
  newId,
  objectSchema,
  projectType,
  refuse,
  Refusal,
  reportFields,
  type Handout,
  type RecordType,
} from '@site-records/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Joi from 'joi';
import { actorIn, readerOf } from '../access/sessions';
import type { ServerContext } from '../context';
import { expireHandouts, linkTo } from '../files/handouts';
import { byId, type ById } from '../http/byId';
import { documentSourceOf } from '../sealing/documentSource';
import type { ReportKind } from './reportKind';
import {
  fromNow,
  jobOf,
  KEPT_MS,
  outcomeOf,
  type ReportRow,
} from './reportRows';

/** Of one member's, across their projects. Past `kept`, the oldest goes. */
const MOST = { unfinished: 5, kept: 20 };

const LOOK_AGAIN_MS = 25;

export type InProject = { Params: { projectId: string } };

export const inProject = Joi.object({ projectId: idSchema });

export const choicesSchema = ({ fields }: Pick<ReportKind, 'fields'>) =>
  objectSchema({ ...fields, ...reportFields });

/** A report draws on whole records, so it is never for those who read only parts of them. */
export function reportReader(
  request: FastifyRequest,
  type: RecordType,
  projectId?: string,
) {
  if (!isStaff(actorIn(request))) {
    throw refuse.notAllowed('Reports are made by the builder.');
  }
  return readerOf(request, type, projectId);
}

function ownReports({ db }: ServerContext, request: FastifyRequest) {
  const { companyId, memberId } = actorIn(request);
  return db
    .selectFrom('reports')
    .selectAll()
    .where(eb => eb.and({ companyId, memberId }))
    .where('expiresAt', '>', fromNow(0))
    .orderBy('askedAt', 'desc');
}

/** One of the caller's, while they may still ask for it. */
async function ownReport(
  context: ServerContext,
  request: FastifyRequest,
  id: string,
) {
  const row = await ownReports(context, request)
    .where('id', '=', id)
    .executeTakeFirst();
  const kind = context.reports.kinds.find(one => one.name === row?.name);
  if (!row || !kind) {
    throw refuse.notFound('That report');
  }
  reportReader(request, kind.reads, row.projectId);
  return row;
}

async function drop(context: ServerContext, { id }: ReportRow) {
  const gone = await context.db
    .deleteFrom('reports')
    .where('id', '=', id)
    .returning('outcome')
    .execute();
  await expireHandouts(
    context,
    gone.flatMap(row => outcomeOf(row).volumes),
  );
}

async function ask<Choices>(
  context: ServerContext,
  request: FastifyRequest<InProject>,
  kind: ReportKind<Choices>,
  choices: Choices,
): Promise<ReportRow> {
  const { projectId } = request.params;
  const { companyId, memberId } = reportReader(request, kind.reads, projectId);
  const source = await documentSourceOf(context.ledger.read(companyId), {
    companyId,
    projectId,
  });
  const title = await kind.title(choices, source);
  const asked = {
    name: kind.name,
    projectId,
    choices: JSON.stringify(choices),
  };
  const earlier = await ownReports(context, request).execute();
  const unfinished = earlier.filter(row => !row.outcome);
  if (unfinished.length >= MOST.unfinished) {
    throw refuse.conflict(
      `You have ${MOST.unfinished} reports being made. Wait for one, or cancel it.`,
    );
  }
  for (const row of earlier.filter(one => one.outcome).slice(MOST.kept - 1)) {
    await drop(context, row);
  }
  const row: ReportRow = {
    ...asked,
    id: newId(),
    companyId,
    memberId,
    title,
    askedAt: fromNow(0),
    dueAt: fromNow(0),
    expiresAt: fromNow(KEPT_MS),
    attempts: 0,
    percent: 0,
    outcome: null,
  };
  await context.db.insertInto('reports').values(row).execute();
  context.reports.nudge();
  return row;
}

/** Makes a report while the request waits. Any volumes after the first are in `moreVolumes`. */
export async function reportNow<Choices>(
  context: ServerContext,
  request: FastifyRequest<InProject>,
  kind: ReportKind<Choices>,
  choices: Choices,
) {
  let row = await ask(context, request, kind, choices);
  while (!row.outcome) {
    await sleep(LOOK_AGAIN_MS);
    row = await ownReport(context, request, row.id);
  }
  const { volumes, refusal } = outcomeOf(row);
  if (refusal) {
    throw new Refusal(refusal.status, refusal.code, refusal.message);
  }
  const [first, ...moreVolumes] = await Promise.all(
    volumes.map(volume => linkTo(context, request, volume)),
  );
  return { ...(first as Handout), moreVolumes };
}

export function reportRoutes(guarded: FastifyInstance, context: ServerContext) {
  for (const kind of context.reports.kinds) {
    guarded.post<InProject>(
      `/projects/:projectId/reports/${kind.name}`,
      { schema: { params: inProject, body: choicesSchema(kind) } },
      async request => jobOf(await ask(context, request, kind, request.body)),
    );
  }

  guarded.get<InProject>(
    '/projects/:projectId/reports',
    { schema: { params: inProject } },
    async request => {
      const { projectId } = request.params;
      const { companyId } = readerOf(request, projectType, projectId);
      if (!(await context.ledger.read(companyId).get(projectType, projectId))) {
        throw refuse.notFound('That project');
      }
      const rows = await ownReports(context, request)
        .where('projectId', '=', projectId)
        .execute();
      return { reports: rows.map(jobOf) };
    },
  );

  guarded.get<ById>('/reports/:id', byId, async request =>
    jobOf(await ownReport(context, request, request.params.id)),
  );

  guarded.post<ById>('/reports/:id/remove', byId, async request => {
    await drop(context, await ownReport(context, request, request.params.id));
    return { removed: true };
  });

  guarded.post<{ Params: { id: string; volume: string } }>(
    '/reports/:id/volumes/:volume',
    {
      schema: {
        params: Joi.object({ id: idSchema, volume: Joi.string().max(6) }),
      },
    },
    async request => {
      const { id, volume } = request.params;
      const { volumes } = outcomeOf(await ownReport(context, request, id));
      const kept = volumes[Number(volume) - 1];
      if (!kept) {
        throw refuse.notFound('That volume');
      }
      return linkTo(context, request, kept);
    },
  );
}
