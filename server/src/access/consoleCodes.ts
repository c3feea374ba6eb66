import { timingSafeEqual } from 'node:crypto';
import type { ServerContext } from '../context';
import type { Installation } from '../storage/database/installation';

/** Twelve digits, as `1234 5678 9012`, that only someone at the server's console sees. The same purpose always gives the same code. */
export const consoleCode = ({ mac }: Installation, ...purpose: string[]) =>
  BigInt(`0x${mac('console', ...purpose)}`)
    .toString()
    .slice(-12)
    .replace(/\d{4}\B/g, '$& ');

export function isCode(typed: string, code: string): boolean {
  const digits = (text: string) => Buffer.from(text.replace(/\D/g, ''));
  const [given, wanted] = [digits(typed), digits(code)];
  return given.length === wanted.length && timingSafeEqual(given, wanted);
}

/** Once codes go by mail, strangers can get them. So there is only one company, which takes the setup code. */
export const isSignUpClosed = ({ settings }: ServerContext) =>
  !!settings.smtpUrl && !settings.openSignup;

export const setupCode = ({ installation }: ServerContext) =>
  consoleCode(installation, 'setup');

export const awaitsFirstCompany = async (context: ServerContext) =>
  isSignUpClosed(context) &&
  !(await context.db.selectFrom('companies').select('id').executeTakeFirst());
