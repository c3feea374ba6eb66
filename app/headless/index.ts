import {
  accountOf,
  askForCode,
  checkCode,
  createCompany,
} from '../src/features/account/application/signIn';
import { openDevice, type Device } from '../src/infrastructure/di/device';
import type { Platform } from '../src/infrastructure/platform';

export { nodePlatform } from './nodePlatform';

interface SignInAs {
  serverUrl: string;
  email: string;
  readCode(): string | Promise<string>;
  /** Created if the email has no company. */
  company?: { name: string; displayName: string };
}

/** Signs in as the app does, and opens the device with its first sync done. It syncs only when told to. */
export async function signInHeadless(
  platform: Platform,
  as: SignInAs,
): Promise<Device> {
  const { serverUrl, email, company } = as;
  await askForCode(platform, serverUrl, email);
  let reply = await checkCode(platform, serverUrl, email, await as.readCode());
  if (!reply.member && company) {
    reply = await createCompany(platform, serverUrl, reply.token, {
      setupCode: '',
      ...company,
    });
  }
  const account = accountOf(serverUrl, reply);
  if (!account) {
    throw new Error(`${email} has no company.`);
  }
  const device = await openDevice(platform, account);
  await device.sync.syncNow();
  return device;
}
