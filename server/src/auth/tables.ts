import type { Role } from '@paband/core/api/endpoint';
import type { Instant } from '@paband/core/time/dates';
import type { Json } from '../database/columns';

export interface UserRow {
  companyId: string;
  id: string;
  role: Role;
  employeeId: string | null;
  name: string;
  email: string | null;
  phone: string | null;
  /** Null until the invite is accepted. */
  passwordHash: string | null;
  disabledAt: Instant | null;
}

/** A way to reach a person, and so also to name them at sign-in. */
export type Channel = 'email' | 'phone';

interface SessionRow {
  companyId: string;
  id: string;
  userId: string | null;
  deviceId: string | null;
  /** The number of the newest refresh token. */
  generation: number;
  expiresAt: Instant;
}

export type CodePurpose = 'invite' | 'reset' | 'pairing';

interface CodeRow {
  companyId: string;
  /** The code's keyed hash. */
  id: string;
  purpose: CodePurpose;
  userId: string | null;
  payload: Json<unknown>;
  expiresAt: Instant;
}

/** A code that has yet to be sent. The row goes when the code does. */
export interface OutboxRow {
  companyId: string;
  codeId: string;
  channel: Channel;
  sealedCode: string;
  tries: number;
  dueAt: Instant;
}

interface AttemptCountRow {
  /** A keyed hash of what was tried, and by which account or address. */
  id: string;
  count: number;
  resetsAt: Instant;
}

export interface AccountTables {
  users: UserRow;
  sessions: SessionRow;
  codes: CodeRow;
  outbox: OutboxRow;
  attemptCounts: AttemptCountRow;
}
