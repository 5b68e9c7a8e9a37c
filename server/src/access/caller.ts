import type { Role } from '@paband/core/api/endpoint';
import type { Instant } from '@paband/core/time/dates';

interface SignedIn {
  companyId: string;
  sessionId: string;
  name: string;
  /** When a leaver was deactivated, or a former kiosk unpaired. */
  endedAt: Instant | null;
}

export interface Person extends SignedIn {
  kind: Role | 'leaver';
  userId: string;
  /** Null for an owner who is not on the payroll. */
  employeeId: string | null;
}

export interface Kiosk extends SignedIn {
  kind: 'kiosk' | 'former_kiosk';
  deviceId: string;
  locationId: string;
}

export type Caller = Person | Kiosk;

export function isKiosk(caller: Caller): caller is Kiosk {
  return 'deviceId' in caller;
}

export function accountOf(caller: Caller): string {
  return isKiosk(caller) ? caller.deviceId : caller.userId;
}
