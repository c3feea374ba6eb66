import { inSteps, required } from './steps';

export const restores = inSteps(schema => [
  schema
    .createTable('lastChanges')
    .addColumn('companyId', 'text', required)
    .addColumn('recordId', 'text', required)
    .addColumn('changeId', 'text', required)
    .addColumn('memberId', 'text', required)
    .addPrimaryKeyConstraint('lastChangesKey', ['companyId', 'recordId']),
  schema
    .createTable('devices')
    .addColumn('companyId', 'text', required)
    .addColumn('memberId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('answered', 'integer', required)
    .addPrimaryKeyConstraint('devicesKey', ['companyId', 'memberId', 'id']),
  schema.alterTable('sessions').addColumn('removedAt', 'text'),
]);
