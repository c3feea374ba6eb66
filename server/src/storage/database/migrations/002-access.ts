import { inSteps, key, required } from './steps';

export const access = inSteps(schema => [
  schema
    .createTable('signInCodes')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', required)
    .addColumn('codeHash', 'text')
    .addColumn('tries', 'integer', required)
    .addColumn('createdAt', 'text', required),
  schema.createIndex('codesByEmail').on('signInCodes').column('email'),
  schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', key)
    .addColumn('email', 'text', required)
    .addColumn('companyId', 'text')
    .addColumn('memberId', 'text')
    .addColumn('expiresAt', 'text', required),
  schema
    .createTable('rateLimits')
    .addColumn('key', 'text', key)
    .addColumn('hits', 'integer', required)
    .addColumn('until', 'text', required),
  schema
    .createTable('subcontractorViews')
    .addColumn('companyId', 'text', required)
    .addColumn('memberId', 'text', required)
    .addColumn('counter', 'integer', required)
    .addColumn('version', 'integer', required)
    .addColumn('contents', 'text', required)
    .addPrimaryKeyConstraint('viewsKey', ['companyId', 'memberId']),
]);
