import type { Instant } from '@paband/core/time/dates';
import type { Logger } from 'pino';
import type { Database } from './database/database';
import type { MediaStore } from './media/media-store';
import type { Mailer, SmsSender } from './messaging/senders';
import type { Keys } from './secrets/keys';
import type { Matchers } from './verification/matcher';

/** Everything outside the server's own logic, handed in so that it can be exchanged. */
export interface Services {
  database: Database;
  /** Encrypts what it is given. */
  media: MediaStore;
  matchers: Matchers;
  mail: Mailer | null;
  sms: SmsSender | null;
  keys: Keys;
  now: () => Instant;
  log: Logger;
  /** The built folder that holds the web console, workers, models and fonts. */
  assetsDir: string;
  policy: {
    requestsPerMinute: number;
    messagesPerDay: { company: number; server: number };
    /** Addresses or ranges whose X-Forwarded-For is believed. */
    trustedProxies: string[];
    /** Where people reach this server, for the links in invites. */
    publicUrl: string | null;
  };
}
