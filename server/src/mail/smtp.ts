import { Socket } from 'node:net';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Attachment {
  filename: string;
  contentType: string;
  content: string | Buffer;
}

export interface Message {
  to: string;
  subject: string;
  text: string;
  attachments?: Attachment[];
  /** The same at every try, so that a mailbox can tell a repeat. */
  id?: string;
}

/** Resolves once the mail server has accepted the message. The signal cuts the connection. */
export type SendMail = (message: Message, signal: AbortSignal) => Promise<void>;

/** What nodemailer adds to an error that the mail server's reply caused. */
interface SmtpError {
  responseCode?: number;
  response?: string;
  command?: string;
}

/** The mail server's own words, if it answered. */
export const replyIn = (error: unknown) => (error as SmtpError).response;

/** Whether it refused this message for good. A refused login or sender is the operator's to mend, so mail waits for that. */
export function isFinal(error: unknown): boolean {
  const { responseCode = 0, command = '' } = error as SmtpError;
  return responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);
}

/** Undefined where the operator has set no mail server. */
export function smtpSender(settings: Settings): SendMail | undefined {
  const { smtpUrl: url, publicUrl, mailFrom } = settings;
  if (!url) {
    return undefined;
  }
  const host = publicUrl ? new URL(publicUrl).hostname : 'localhost';
  const from = {
    name: 'Site Records',
    address: mailFrom ?? `no-reply@${host}`,
  };
  return ({ to, subject, text, attachments, id }, signal) =>
    new Promise((resolve, reject) => {
      const socket = new Socket({ signal }).on('error', reject);
      createTransport({ url, socket })
        .sendMail({
          from,
          to: { name: '', address: to },
          subject,
          text,
          attachments,
          messageId: id && `<${id}@${host}>`,
        })
        .then(() => resolve(), reject);
    });
}
