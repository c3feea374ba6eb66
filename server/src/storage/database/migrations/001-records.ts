import { inSteps, key, required } from './steps';

export const records = inSteps(schema => [
  schema
    .createTable('installation')
    .addColumn('name', 'text', key)
    .addColumn('value', 'text', required),
  schema
    .createTable('companies')
    .addColumn('id', 'text', key)
    .addColumn('counter', 'integer', required),
  schema
    .createTable('records')
    .addColumn('companyId', 'text', required)
    .addColumn('tableName', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('seq', 'integer', required)
    .addColumn('projectId', 'text')
    .addColumn('parentKey', 'text')
    .addColumn('assigneeId', 'text')
    .addColumn('data', 'text', required)
    .addColumn('stamps', 'text', required)
    .addPrimaryKeyConstraint('recordsKey', ['companyId', 'tableName', 'id']),
  schema
    .createIndex('recordsBySeq')
    .on('records')
    .columns(['companyId', 'seq'])
    .unique(),
  schema
    .createIndex('recordsByParent')
    .on('records')
    .columns(['tableName', 'parentKey', 'companyId']),
  schema
    .createIndex('recordsByProject')
    .on('records')
    .columns(['companyId', 'projectId', 'tableName']),
  schema
    .createIndex('recordsByAssignee')
    .on('records')
    .columns(['companyId', 'assigneeId'])
    .where('assigneeId', 'is not', null),
  schema
    .createTable('changes')
    .addColumn('companyId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('memberId', 'text', required)
    .addColumn('tableName', 'text', required)
    .addColumn('recordId', 'text', required)
    .addColumn('op', 'text', required)
    .addColumn('payload', 'text', required)
    .addColumn('device', 'text', required)
    .addColumn('deviceTime', 'text', required)
    .addColumn('clockSkewMs', 'double precision')
    .addColumn('receivedAt', 'text', required)
    .addColumn('result', 'text', required)
    .addPrimaryKeyConstraint('changesKey', ['companyId', 'memberId', 'id']),
  schema
    .createTable('fileClaims')
    .addColumn('companyId', 'text', required)
    .addColumn('fileId', 'text', required)
    .addColumn('claim', 'text', required),
  schema
    .createIndex('fileClaimsByFile')
    .on('fileClaims')
    .columns(['companyId', 'fileId']),
  schema
    .createTable('erasedRecords')
    .addColumn('companyId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('hasBytes', 'integer', required)
    .addPrimaryKeyConstraint('erasedRecordsKey', ['companyId', 'id']),
]);
