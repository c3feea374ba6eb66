import type { ColumnDefinitionBuilder, Migration } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();

export const views: Migration = {
  up: ({ schema }) =>
    schema
      .createTable('subcontractorViews')
      .addColumn('companyId', 'text', required)
      .addColumn('memberId', 'text', required)
      .addColumn('counter', 'integer', required)
      .addColumn('version', 'integer', required)
      .addColumn('contents', 'text', required)
      .addPrimaryKeyConstraint('viewsKey', ['companyId', 'memberId'])
      .execute(),
};
