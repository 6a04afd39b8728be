import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { createSmtpMailer } from '@evenkeel/server/adapters/mailer';
import { SMTPServer } from 'smtp-server';

const EMAIL = { to: 'sam@example.com', subject: 'Your code', text: 'Your code is 123456' };
let smtpServer;

async function startSmtpServer(handlers) {
  smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    ...handlers,
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  return `smtp://127.0.0.1:${socketServer.address().port}`;
}

afterEach(() => new Promise((resolve) => smtpServer.close(resolve)));

test('delivers an email over SMTP', async () => {
  const receivedMessages = [];
  const smtpUrl = await startSmtpServer({
    async onData(stream, session, callback) {
      receivedMessages.push({ to: session.envelope.rcptTo[0].address, source: await text(stream) });
      callback();
    },
  });

  await createSmtpMailer(smtpUrl, 'Evenkeel <hello@evenkeel.example>').sendEmail(EMAIL);

  expect(receivedMessages).toEqual([
    { to: EMAIL.to, source: expect.stringMatching(/From: Evenkeel.*Your code is 123456/s) },
  ]);
});

test('rejects when the SMTP server refuses the recipient', async () => {
  const smtpUrl = await startSmtpServer({
    onRcptTo: (_address, _session, callback) => callback(new Error('Unknown mailbox')),
  });

  await expect(
    createSmtpMailer(smtpUrl, 'hello@evenkeel.example').sendEmail(EMAIL),
  ).rejects.toThrow('Unknown mailbox');
});
