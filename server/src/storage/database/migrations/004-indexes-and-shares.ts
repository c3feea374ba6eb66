import { inSteps } from './steps';

const KEYS = ['key2', 'key3'];

/** The new columns are filled when the server starts. */
export const indexesAndShares = inSteps(schema => [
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
]);
