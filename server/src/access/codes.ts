import { newId, refuse } from '@site-records/domain';
import type { ServerContext } from '../context';
import { logFault } from '../logFault';

const LIFETIME_MS = 10 * 60_000;
const TRIES = 5;
const CODES_PER_LIFETIME = 10;
const DAY_MS = 24 * 60 * 60_000;

/** Without it, a month of asking for codes and guessing would get in one time in five. */
const TRIES_PER_DAY = 100;

const ago = (ms: number) => new Date(Date.now() - ms).toISOString();

/** Sends a new code, which replaces any earlier one. */
export async function issueCode(
  { db, installation, admission }: ServerContext,
  email: string,
): Promise<void> {
  const [id, code] = [newId(), admission.newCode()];
  await db.transaction().execute(async trx => {
    await trx
      .deleteFrom('signInCodes')
      .where('createdAt', '<', ago(DAY_MS))
      .execute();
    const earlier = await trx
      .updateTable('signInCodes')
      .set({ codeHash: null })
      .where('email', '=', email)
      .returning(['createdAt', 'tries'])
      .execute();
    const lately = earlier.filter(one => one.createdAt >= ago(LIFETIME_MS));
    if (lately.length >= CODES_PER_LIFETIME) {
      throw refuse.tooManyRequests();
    }
    if (earlier.reduce((sum, one) => sum + one.tries, 0) >= TRIES_PER_DAY) {
      throw refuse.tooManyCodesToday();
    }
    await trx
      .insertInto('signInCodes')
      .values({
        id,
        email,
        codeHash: installation.mac('code', email, code),
        tries: 0,
        createdAt: ago(0),
      })
      .execute();
  });
  await admission.deliverCode(email, code).catch(async (error: unknown) => {
    logFault('Mailing a sign-in code', error);
    // It does not count against the person, unless someone has been guessing it.
    await db
      .deleteFrom('signInCodes')
      .where(eb => eb.and({ id, tries: 0 }))
      .execute();
    throw refuse.unavailable(
      'The code could not be mailed. Try again, or tell whoever runs this server.',
    );
  });
}

/** Uses up the code, or one of its tries. */
export async function redeemCode(
  { db, installation }: ServerContext,
  email: string,
  code: string,
): Promise<void> {
  const hash = installation.mac('code', email, code);
  const tried = await db
    .updateTable('signInCodes')
    .set(eb => ({
      tries: eb('tries', '+', 1),
      codeHash: eb.fn<string | null>('nullif', ['codeHash', eb.val(hash)]),
    }))
    .where('email', '=', email)
    .where('codeHash', 'is not', null)
    .where('tries', '<', TRIES)
    .where('createdAt', '>=', ago(LIFETIME_MS))
    .returning('codeHash')
    .execute();
  if (!tried.some(row => row.codeHash === null)) {
    throw refuse.codeNotRecognised();
  }
}
