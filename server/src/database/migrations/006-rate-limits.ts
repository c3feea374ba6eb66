import type { Migration } from 'kysely';

export const rateLimits: Migration = {
  up: ({ schema }) =>
    schema
      .createTable('rateLimits')
      .addColumn('key', 'text', column => column.notNull().primaryKey())
      .addColumn('hits', 'integer', column => column.notNull())
      .addColumn('until', 'text', column => column.notNull())
      .execute(),
};
