import type { Device } from '../../../infrastructure/di/device';
import { endSession } from './endSession';
import { askForCode, checkCode } from './signIn';

/** Emails the signed-in member a code, by which to prove that the device is in their hands. */
export const sendOwnerCode = ({ platform, account }: Device) =>
  askForCode(platform, account.serverUrl, account.email);

/** Throws unless the code is the one that was sent. The device's own session goes on. */
export async function checkOwnerCode(
  { platform, account }: Device,
  code: string,
) {
  const { serverUrl, email } = account;
  const { token } = await checkCode(platform, serverUrl, email, code);
  await endSession(platform, { serverUrl, token });
}
