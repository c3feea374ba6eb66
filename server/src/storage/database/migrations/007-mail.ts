import { inSteps, key, required } from './steps';

export const mail = inSteps(schema => [
  schema
    .createTable('mailQueue')
    .addColumn('id', 'text', key)
    .addColumn('companyId', 'text', required)
    .addColumn('message', 'text', required)
    .addColumn('toOutsider', 'integer', required)
    .addColumn('queuedAt', 'text', required)
    .addColumn('dueAt', 'text')
    .addColumn('tries', 'integer', required),
  schema.createIndex('mailByDue').on('mailQueue').column('dueAt'),
  schema
    .createIndex('mailByCompany')
    .on('mailQueue')
    .columns(['companyId', 'queuedAt']),
  schema
    .createTable('unseenMessages')
    .addColumn('id', 'text', key)
    .addColumn('companyId', 'text', required)
    .addColumn('memberId', 'text', required)
    .addColumn('tableName', 'text', required)
    .addColumn('recordId', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('raisedAt', 'text', required),
  schema.createIndex('unseenByMember').on('unseenMessages').column('memberId'),
  schema
    .createTable('mornings')
    .addColumn('memberId', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('date', 'text', required)
    .addPrimaryKeyConstraint('morningsKey', ['memberId', 'timeZone']),
  schema.createTable('noMorningMail').addColumn('memberId', 'text', key),
]);
