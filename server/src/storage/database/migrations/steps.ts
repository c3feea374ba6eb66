import type { ColumnDefinitionBuilder, Kysely, Migration } from 'kysely';

export const required = (column: ColumnDefinitionBuilder) => column.notNull();

export const key = (column: ColumnDefinitionBuilder) =>
  column.notNull().primaryKey();

export const inSteps = (
  steps: (schema: Kysely<unknown>['schema']) => { execute(): Promise<void> }[],
): Migration => ({
  async up({ schema }) {
    for (const step of steps(schema)) {
      await step.execute();
    }
  },
});
