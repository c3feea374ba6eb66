import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { apiClient } from './apiClient';

const reply = (responseCode, message) =>
  Object.assign(new Error(message), { responseCode });

/** A real SMTP server on loopback. `treat[address]` makes it 'stall', 'defer' or 'refuse' for that address, take only 'small' mail, or 'quote' a link as it refuses. */
export async function mailServer() {
  const inbox = [];
  const treat = {};
  const tried = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss'
        ? done(null, { user: username })
        : done(new Error('Wrong password')),
    onRcptTo({ address }, _session, done) {
      tried.push(address);
      if (treat[address] !== 'stall') {
        done(
          {
            defer: reply(451, 'Greylisted'),
            refuse: reply(550, 'No such user'),
          }[treat[address]],
        );
      }
    },
    async onData(stream, { envelope }, done) {
      const raw = (await text(stream)).replaceAll('=\r\n', '');
      const [{ address: first }] = envelope.rcptTo;
      if (treat[first] === 'small' && raw.length > 10_000) {
        return done(reply(552, 'Message too large'));
      }
      if (treat[first] === 'quote') {
        return done(reply(554, `Blocked: ${/http\S+/.exec(raw)}`));
      }
      inbox.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address).join(),
        raw,
      });
      done();
    },
  });
  // A sender that gives up cuts its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const mailsTo = email => inbox.filter(mail => mail.to === email);
  return {
    inbox,
    treat,
    tried,
    mailsTo,
    settings: (password = 'p%40ss') => ({
      SMTP_URL: `smtp://records:${password}@127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'records@example.com',
    }),
    /** Signs in to the server at `url` with a code that it mails. */
    async signIn(url, email) {
      await apiClient(url).post('/auth/code', { email });
      const code = mailsTo(email)
        .flatMap(mail => /Enter (\d{6})/.exec(mail.raw)?.[1] ?? [])
        .pop();
      const { body } = await apiClient(url).post('/auth/verify', {
        email,
        code,
      });
      return apiClient(url, body);
    },
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
