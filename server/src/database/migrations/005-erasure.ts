import type { Migration } from 'kysely';

export const erasure: Migration = {
  async up({ schema }) {
    await schema
      .createTable('erasedRecords')
      .addColumn('companyId', 'text', column => column.notNull())
      .addColumn('id', 'text', column => column.notNull())
      .addColumn('hasBytes', 'integer', column => column.notNull())
      .addPrimaryKeyConstraint('erasedRecordsKey', ['companyId', 'id'])
      .execute();
  },
};
