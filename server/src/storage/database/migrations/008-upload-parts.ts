import { inSteps, key, required } from './steps';

export const uploadParts = inSteps(schema => [
  schema
    .createTable('uploadParts')
    .addColumn('id', 'text', key)
    .addColumn('companyId', 'text', required)
    .addColumn('fileId', 'text', required)
    .addColumn('memberId', 'text', required)
    .addColumn('start', 'integer', required)
    .addColumn('size', 'integer', required)
    .addColumn('stored', 'integer', required)
    .addColumn('receivedAt', 'text', required),
  schema
    .createIndex('partsByFile')
    .on('uploadParts')
    .columns(['companyId', 'fileId']),
]);
