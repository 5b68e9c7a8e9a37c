import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

async function portOf(server: Server) {
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

function readMail(raw: string) {
  const headers = raw.slice(0, raw.indexOf('\r\n\r\n'));
  const encoded = raw.slice(headers.length);
  const body = /Transfer-Encoding: base64/.test(headers)
    ? Buffer.from(encoded, 'base64').toString()
    : decodeURIComponent(encoded.replaceAll('=\r\n', '').replaceAll('=', '%'));
  return { headers, body };
}

/** A real SMTP server and an SMS gateway on loopback, which keep what they are given. */
export async function openPostOffice() {
  const office = {
    mails: [] as { to: string[]; headers: string; body: string }[],
    texts: [] as { to: string; text: string; authorization?: string }[],
    /** Awaited before a mail is taken. If it rejects, the mail is refused. */
    beforeMail: async () => {},
    smsStatus: 200,
  };

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const mail = { to: envelope.rcptTo.map(to => to.address), ...readMail(await text(stream)) };
      office.beforeMail().then(() => {
        office.mails.push(mail);
        done();
      }, done);
    },
  });
  const gateway = createServer(async (request, response) => {
    const sms = (await json(request)) as { to: string; text: string };
    const { authorization } = request.headers;
    if (office.smsStatus === 200) office.texts.push({ ...sms, authorization });
    response.writeHead(office.smsStatus).end();
  });

  return Object.assign(office, {
    smtpUrl: `smtp://127.0.0.1:${await portOf(smtp.listen(0, '127.0.0.1'))}`,
    smsUrl: `http://127.0.0.1:${await portOf(gateway.listen(0, '127.0.0.1'))}/send`,
    close() {
      smtp.close();
      gateway.close();
    },
  });
}
