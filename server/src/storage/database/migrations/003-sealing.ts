import { inSteps, key, required } from './steps';

export const sealing = inSteps(schema => [
  schema
    .createTable('sealJobs')
    .addColumn('companyId', 'text', required)
    .addColumn('recordId', 'text', required)
    .addColumn('tableName', 'text', required)
    .addColumn('projectId', 'text', required)
    .addColumn('dueAt', 'text')
    .addColumn('waitingFor', 'text')
    .addColumn('draftId', 'text')
    .addColumn('failures', 'integer', required)
    .addColumn('damagedIds', 'text', required)
    .addPrimaryKeyConstraint('sealJobsKey', [
      'companyId',
      'recordId',
      'tableName',
    ]),
  schema.createIndex('sealJobsByDue').on('sealJobs').column('dueAt'),
  schema.createIndex('sealJobsByFile').on('sealJobs').column('waitingFor'),
  schema
    .createTable('sealChain')
    .addColumn('id', 'text', key)
    .addColumn('companyId', 'text', required)
    .addColumn('projectId', 'text', required)
    .addColumn('epoch', 'text', required)
    .addColumn('number', 'integer', required)
    .addColumn('sha256', 'text', required)
    .addColumn('facts', 'text', required)
    .addUniqueConstraint('sealNumbers', [
      'companyId',
      'projectId',
      'epoch',
      'number',
    ]),
  schema
    .createTable('sealCertificates')
    .addColumn('fingerprint', 'text', key)
    .addColumn('pem', 'text', required),
  schema
    .createTable('handouts')
    .addColumn('id', 'text', key)
    .addColumn('companyId', 'text', required)
    .addColumn('mediaType', 'text', required)
    .addColumn('expiresAt', 'text', required),
]);
