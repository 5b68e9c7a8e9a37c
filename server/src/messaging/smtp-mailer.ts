import { SECOND } from '@paband/core/time/dates';
import { once } from 'es-toolkit';
import type { Mailer } from './senders';

const TIMEOUT = 20 * SECOND;

/** `url` is `smtp://user:password@host:587`, or `smtps://` for TLS from the first byte. */
export function smtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = once(async () => {
    const { createTransport } = await import('nodemailer');
    return createTransport({
      url,
      connectionTimeout: TIMEOUT,
      greetingTimeout: TIMEOUT,
      socketTimeout: TIMEOUT,
    });
  });
  return {
    async send({ to, subject, text }) {
      await (await transport()).sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
