import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback. `url` is for SMTP_URL, and `to(address)` lists what it accepted for an address, parsed
 * by postal-mime. `refuse(address, '550 No such user', stage)` turns mail down at RCPT or DATA until `accept(address)`.
 */
export async function startSmtp({ port = 0 } = {}) {
  const messages = [];
  const refusals = new Map();
  const refusal = (address, stage) => {
    const { reply, at } = refusals.get(address) ?? {};
    return at === stage ? Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) }) : null;
  };

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onRcptTo: ({ address }, _session, done) => done(refusal(address, 'RCPT')),
    onData: async (stream, { envelope }, done) => {
      // A sender that is killed halfway has delivered nothing.
      const raw = await stream.toArray().then(Buffer.concat, () => undefined);
      if (!raw) return;
      const recipient = envelope.rcptTo[0].address;
      const refused = refusal(recipient, 'DATA');
      if (!refused) messages.push({ ...(await PostalMime.parse(raw)), raw, recipient });
      done(refused);
    },
  });
  // A client that hangs up is no failure of the listener.
  server.on('error', () => {});
  await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));

  const address = server.server.address();
  return {
    port: address.port,
    url: `smtp://127.0.0.1:${address.port}`,
    messages,
    to: (recipient) => messages.filter((message) => message.recipient === recipient),
    refuse: (recipient, reply, at = 'RCPT') => void refusals.set(recipient, { reply, at }),
    accept: (recipient) => void refusals.delete(recipient),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
