// An SMTP server on a free loopback port. Prints its port, then one line of JSON per message.
// Usage: node smtp-relay.mjs starttls|tls|none KEY_FILE CERTIFICATE_FILE
import { readFileSync } from 'node:fs';
import { argv, stdout } from 'node:process';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const [security, keyFile, certificateFile] = argv.slice(2);

const server = new SMTPServer({
  secure: security === 'tls',
  disabledCommands: security === 'none' ? ['STARTTLS'] : [],
  disableReverseLookup: true,
  key: readFileSync(keyFile),
  cert: readFileSync(certificateFile),
  onAuth({ username, password }, _session, callback) {
    const isValid = username === 'relay-user' && password === 'relay-password';
    callback(isValid ? null : new Error('Invalid credentials'), { user: username });
  },
  async onData(stream, session, callback) {
    const recipients = session.envelope.rcptTo.map(({ address }) => address);
    stdout.write(`${JSON.stringify({ recipients, source: await text(stream) })}\n`);
    callback();
  },
});

// A client that refuses the certificate causes an error event, which must not end the process.
server.on('error', () => {});
server.listen(0, '127.0.0.1', () => stdout.write(`${server.server.address().port}\n`));
