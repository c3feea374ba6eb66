import { Refusal } from '@site-records/domain';
import { ServerApi } from '../../../infrastructure/api/serverApi';
import type { SignedIn } from '../../../infrastructure/di/device';
import type { Platform } from '../../../infrastructure/platform';

type Session = Pick<SignedIn, 'serverUrl' | 'token'>;

/** Sessions that were left, and that the server has not yet heard of. */
const ENDED_SECRET = 'endedSessions';

const readEnded = async ({ secrets }: Platform): Promise<Session[]> =>
  JSON.parse((await secrets.read(ENDED_SECRET)) ?? '[]');

const writeEnded = ({ secrets }: Platform, sessions: Session[]) =>
  sessions.length > 0
    ? secrets.write(ENDED_SECRET, JSON.stringify(sessions))
    : secrets.erase(ENDED_SECRET);

/** Revokes each ended session's token. One whose server cannot be reached waits for the next try. */
export async function revokeEndedSessions(platform: Platform): Promise<void> {
  for (const { serverUrl, token } of await readEnded(platform)) {
    const revoked = await new ServerApi(platform, serverUrl, token)
      .post<{ signedOut: true }>('/auth/sign-out', {}, 'signedOut')
      .then(
        () => true,
        error => error instanceof Refusal && error.status === 401,
      );
    if (revoked) {
      const ended = await readEnded(platform);
      await writeEnded(
        platform,
        ended.filter(one => one.token !== token),
      );
    }
  }
}

/** Revokes a token now, or at the next contact. It does not wait for the server. */
export async function endSession(
  platform: Platform,
  { serverUrl, token }: Session,
): Promise<void> {
  await writeEnded(platform, [
    ...(await readEnded(platform)),
    { serverUrl, token },
  ]);
  void revokeEndedSessions(platform);
}
