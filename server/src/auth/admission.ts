import { randomInt } from 'node:crypto';
import { createTransport } from 'nodemailer';
import type { Admission } from '../context';
import type { Settings } from '../settings';

function mailCodes(smtpUrl: string, publicUrl = 'http://localhost') {
  const transport = createTransport(smtpUrl);
  const address = `no-reply@${new URL(publicUrl).hostname}`;
  return async (email: string, code: string) => {
    await transport.sendMail({
      from: { name: 'Site Records', address },
      to: { name: '', address: email },
      subject: `Your sign-in code is ${code}`,
      text: `Enter ${code} in Site Records to sign in. It works once, for 10 minutes.\n\nIf you did not ask for it, ignore this message.`,
    });
  };
}

const printCodes = async (email: string, code: string) =>
  console.log(`Sign-in code for ${email}: ${code}`);

/** Random codes, mailed if there is an SMTP server and otherwise printed for the operator to pass on. */
export const admitByCode = ({ smtpUrl, publicUrl }: Settings): Admission => ({
  newCode: () => String(randomInt(1_000_000)).padStart(6, '0'),
  deliverCode: smtpUrl ? mailCodes(smtpUrl, publicUrl) : printCodes,
  accountFor: email => email,
});
