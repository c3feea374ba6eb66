import { newId, restorationsIn, restorationType } from '@site-records/domain';

/** The restores that a test did not ask for. `apiClient` leaves them out of a pull. */
export const UNASKED_RESTORES = new Set();

/**
 * Gives a function that puts a new company where a restore has just ended, at its most lenient.
 * A server is really lost and restored for its first company. For the rest that would disturb the
 * test, so each gets the same record of it. Tokens are carried over.
 */
export function restoringEachCompany(server) {
  let restore;
  return async ({ companyId }) => {
    if (!restore) {
      const sessions = () => server.context.db.selectFrom('sessions');
      const rows = await sessions().selectAll().execute();
      const loseAndRestore = await server.backUp();
      await loseAndRestore();
      await server.context.db.insertInto('sessions').values(rows).execute();
      [restore] = await restorationsIn(server.context.ledger.read(companyId));
    }
    const id = restore.companyId === companyId ? restore.id : newId();
    UNASKED_RESTORES.add(id);
    await server.context.ledger.write(companyId, async tx =>
      tx.put(restorationType, {
        ...restore,
        id,
        companyId,
        status: 'confirmed',
        confirmedAt: new Date().toISOString(),
      }),
    );
  };
}
