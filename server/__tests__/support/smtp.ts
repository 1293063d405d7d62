import { randomUUID } from 'node:crypto';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const QUOTA_SPENT = '550 5.4.5 Daily user sending limit exceeded';
const errorOf = (reply) => Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) });

/**
 * A real SMTP server on loopback. `url` is for SMTP_URL, and `to(address)` lists what it accepted for an address, parsed
 * by postal-mime. `refuse(address, '550 No such user', stage)` turns mail down at RCPT or DATA until `accept(address)`.
 * With `account` it demands that sign-in, with `key` and `cert` it offers TLS, and with `rewritesMessageId` it does as
 * Amazon SES does. Other options are smtp-server's.
 */
export async function startSmtp({ port = 0, account = undefined, rewritesMessageId = false, ...options } = {}) {
  const messages = [];
  const signIns = [];
  let quota = Infinity;
  const refusals = new Map();
  const refusal = (address, stage) => {
    const { reply, at } = refusals.get(address) ?? {};
    return at === stage ? errorOf(reply) : null;
  };

  const server = new SMTPServer({
    ...options,
    authOptional: !account,
    disabledCommands: options.cert ? [] : ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onAuth: ({ username, password }, { secure }, done) => {
      signIns.push({ secure });
      const isRight = username === account?.user && password === account.password;
      done(isRight ? null : errorOf('535 5.7.8 Bad credentials'), { user: username });
    },
    onRcptTo: ({ address }, _session, done) => done(refusal(address, 'RCPT')),
    onData: async (stream, { envelope }, done) => {
      // A sender that is killed halfway has delivered nothing.
      const sent = await stream.toArray().then(Buffer.concat, () => undefined);
      if (!sent) return;
      const recipient = envelope.rcptTo[0].address;
      const refused = stream.sizeExceeded ? errorOf('552 5.3.4 Message too big') : refusal(recipient, 'DATA');
      if (refused || quota === 0) return done(refused ?? errorOf(QUOTA_SPENT));
      quota -= 1;
      const id = randomUUID();
      const raw = rewritesMessageId
        ? Buffer.from(sent.toString().replace(/^Message-ID:\s+\S+/im, `Message-ID: <${id}@provider.example>`))
        : sent;
      messages.push({ ...(await PostalMime.parse(raw)), raw, recipient });
      done(null, rewritesMessageId ? `Ok ${id}` : undefined);
    },
  });
  // A client that hangs up is no failure of the listener.
  server.on('error', () => {});
  await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));

  const address = server.server.address();
  return {
    port: address.port,
    url: `${options.secure ? 'smtps' : 'smtp'}://127.0.0.1:${address.port}`,
    messages,
    signIns,
    setQuota: (messagesLeft) => void (quota = messagesLeft),
    to: (recipient) => messages.filter((message) => message.recipient === recipient),
    refuse: (recipient, reply, at = 'RCPT') => void refusals.set(recipient, { reply, at }),
    accept: (recipient) => void refusals.delete(recipient),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
