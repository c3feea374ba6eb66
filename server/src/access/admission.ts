import { randomInt } from 'node:crypto';
import type { Admission } from '../context';
import { smtpSender } from '../mail/smtp';
import type { Settings } from '../settings';

/** Someone is waiting for the answer, so a code is not queued. */
const PATIENCE_MS = 12_000;

/** Random codes, mailed if there is an SMTP server and otherwise printed for the operator to pass on. */
export function admitByCode(settings: Settings): Admission {
  const send = smtpSender(settings);
  return {
    newCode: () => String(randomInt(1_000_000)).padStart(6, '0'),
    accountFor: email => email,
    async deliverCode(to, code) {
      if (!send) {
        return console.log(`Sign-in code for ${to}: ${code}`);
      }
      const subject = `Your sign-in code is ${code}`;
      const text = `Enter ${code} in Site Records to sign in. It works once, for 10 minutes.\n\nIf you did not ask for it, ignore this message.`;
      await send({ to, subject, text }, AbortSignal.timeout(PATIENCE_MS));
    },
  };
}
