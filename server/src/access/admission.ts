import { randomInt } from 'node:crypto';
import { createTransport } from 'nodemailer';
import type { Admission } from '../context';
import type { Settings } from '../settings';

type Delivery = Pick<Admission, 'deliverCode' | 'deliverInvitation'>;

function byMail(smtpUrl: string, { publicUrl, mailFrom }: Settings): Delivery {
  const transport = createTransport(smtpUrl);
  const host = publicUrl ? new URL(publicUrl).hostname : 'localhost';
  async function send(address: string, subject: string, text: string) {
    await transport.sendMail({
      from: { name: 'Site Records', address: mailFrom ?? `no-reply@${host}` },
      to: { name: '', address },
      subject,
      text,
    });
  }
  return {
    deliverCode: (email, code) =>
      send(
        email,
        `Your sign-in code is ${code}`,
        `Enter ${code} in Site Records to sign in. It works once, for 10 minutes.\n\nIf you did not ask for it, ignore this message.`,
      ),
    deliverInvitation: (email, inviter, company) =>
      send(
        email,
        'You are invited to Site Records',
        `${inviter} has added you to ${company}.\n\nOpen ${publicUrl ?? 'Site Records'} and sign in with this email address. There is no password: you get a one-time code.`,
      ),
  };
}

const byConsole: Delivery = {
  deliverCode: async (email, code) =>
    console.log(`Sign-in code for ${email}: ${code}`),
};

/** Random codes, mailed if there is an SMTP server and otherwise printed for the operator to pass on. */
export const admitByCode = (settings: Settings): Admission => ({
  newCode: () => String(randomInt(1_000_000)).padStart(6, '0'),
  accountFor: email => email,
  ...(settings.smtpUrl ? byMail(settings.smtpUrl, settings) : byConsole),
});
