import { inSteps, key, required } from './steps';

export const reports = inSteps(schema => [
  schema
    .createTable('reports')
    .addColumn('id', 'text', key)
    .addColumn('companyId', 'text', required)
    .addColumn('projectId', 'text', required)
    .addColumn('memberId', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('choices', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('askedAt', 'text', required)
    .addColumn('dueAt', 'text')
    .addColumn('attempts', 'integer', required)
    .addColumn('percent', 'integer', required)
    .addColumn('outcome', 'text')
    .addColumn('expiresAt', 'text', required),
  schema.createIndex('reportsByMember').on('reports').column('memberId'),
  schema.alterTable('handouts').addColumn('blobId', 'text'),
]);
