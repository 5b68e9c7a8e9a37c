import type { User } from '@paband/core/api/auth';
import type { Device } from '@paband/core/api/devices';
import { toIso } from '@paband/core/time/dates';
import type { DeviceRow } from '../kiosk/tables';
import type { UserRow } from './tables';

function statusOf({ disabledAt, passwordHash }: UserRow): User['status'] {
  if (disabledAt !== null) return 'disabled';
  return passwordHash === null ? 'invited' : 'active';
}

export function presentUser(user: UserRow): User {
  const { id, companyId, role, employeeId, name, email } = user;
  return { id, companyId, authUid: id, role, employeeId, name, email, status: statusOf(user) };
}

export function presentDevice(device: DeviceRow): Device {
  return {
    id: device.id,
    companyId: device.companyId,
    name: device.name,
    locationId: device.locationId,
    pairedAt: toIso(device.pairedAt),
    lastSeenAt: toIso(device.lastSeenAt),
    active: device.unpairedAt === null,
  };
}
