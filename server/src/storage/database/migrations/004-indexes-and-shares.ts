import { chunked } from '@site-records/domain';
import { sql, type Kysely, type Migration } from 'kysely';
import { inSteps, required } from './steps';

const KEYS = ['key2', 'key3'];

const newTables = inSteps(schema => [
  schema.dropIndex('recordsByParent'),
  schema.alterTable('records').renameColumn('parentKey', 'key1'),
  ...[...KEYS, 'firstAt', 'lastAt'].map(column =>
    schema.alterTable('records').addColumn(column, 'text'),
  ),
  ...['key1', ...KEYS].map(column =>
    schema
      .createIndex(`recordsBy_${column}`)
      .on('records')
      .columns(['tableName', column, 'companyId'])
      .where(column, 'is not', null),
  ),
  schema
    .createIndex('recordsByDiary')
    .on('records')
    .columns(['companyId', 'projectId', 'lastAt', 'firstAt'])
    .where('lastAt', 'is not', null),
  schema
    .createIndex('recordsByProjectSeq')
    .on('records')
    .columns(['companyId', 'projectId'])
    .expression(sql`(seq + 0)`),
  schema
    .createTable('projectAccess')
    .addColumn('companyId', 'text', required)
    .addColumn('memberId', 'text', required)
    .addColumn('projectId', 'text', required)
    .addColumn('held', 'integer', required)
    .addColumn('seq', 'integer', required)
    .addPrimaryKeyConstraint('projectAccessKey', [
      'companyId',
      'memberId',
      'projectId',
    ]),
  schema
    .createIndex('accessByProject')
    .on('projectAccess')
    .columns(['companyId', 'projectId']),
  schema
    .createTable('shares')
    .addColumn('companyId', 'text', required)
    .addColumn('memberId', 'text', required)
    .addColumn('tableName', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('via', 'text', required)
    .addColumn('held', 'integer', required)
    .addColumn('seq', 'integer', required)
    .addPrimaryKeyConstraint('sharesKey', [
      'companyId',
      'id',
      'tableName',
      'memberId',
      'via',
    ]),
  schema
    .createIndex('sharesBySeq')
    .on('shares')
    .columns(['companyId', 'memberId', 'seq']),
  schema.createIndex('sharesByVia').on('shares').columns(['companyId', 'via']),
]);

interface Tables {
  subcontractorViews: { companyId: string; memberId: string; contents: string };
  shares: Record<string, string | number>;
}

/** The new columns and tables are filled when the server starts. */
export const indexesAndShares: Migration = {
  async up(db: Kysely<Tables>) {
    await newTables.up(db);
    const views = await db
      .selectFrom('subcontractorViews')
      .selectAll()
      .execute();
    // A device may hold whatever its member was ever shown, so each is taken back unless it is shared anew.
    for (const { companyId, memberId, contents } of views) {
      const rows = Object.keys(JSON.parse(contents).marks).map(key => {
        const [tableName = '', id = ''] = key.split('/');
        return { companyId, memberId, tableName, id, via: '', held: 0, seq: 1 };
      });
      for (const some of chunked(rows)) {
        await db.insertInto('shares').values(some).execute();
      }
    }
    await db.schema.dropTable('subcontractorViews').execute();
  },
};
