import type { Database } from '../storage/database/schema';

interface Series {
  companyId: string;
  projectId: string;
  epoch: string;
}

/** The place that the project's next seal takes. */
export async function nextInChain(db: Database, series: Series) {
  const last = await db
    .selectFrom('sealChain')
    .select(['number', 'sha256'])
    .where(eb => eb.and(series))
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    number: (last?.number ?? 0) + 1,
    previousSha256: last?.sha256 ?? null,
  };
}
