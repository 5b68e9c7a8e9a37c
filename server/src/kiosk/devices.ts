import { randomUUID } from 'node:crypto';
import type { Device, listDevices, updateDevice } from '@paband/core/api/devices';
import type { leaveKiosk } from '@paband/core/api/kiosk';
import type { Page } from '@paband/core/api/shapes';
import { hashPin, pinKeyFits } from '@paband/core/attendance/kiosk-pin';
import { sortBy } from 'es-toolkit';
import { recordAudit, type Acting } from '../audit/record';
import { limitFailures } from '../auth/attempts';
import { presentDevice } from '../auth/present-account';
import { holdCompany } from '../company/locks';
import type { CompanyDb } from '../database/company-db';
import { slicePage } from '../database/paging';
import { found, invalidField } from '../http/problem';
import type { Call } from '../http/route';
import { checkPlacement } from '../people/employee-checks';
import { readWorkplace } from '../people/workplace';
import type { DeviceRow } from './tables';

async function holdDevice(tx: CompanyDb, id: string): Promise<DeviceRow> {
  await holdCompany(tx);
  return found(await tx.selectFrom('devices').selectAll().where('id', '=', id).executeTakeFirst());
}

export async function pageOfDevices({
  db,
  query,
}: Call<typeof listDevices>): Promise<Page<Device>> {
  const rows = await db.selectFrom('devices').selectAll().execute();
  const devices = sortBy(rows.map(presentDevice), [({ active }) => !active, 'name', 'id']);
  return slicePage(devices, query);
}

export async function changeDevice(call: Call<typeof updateDevice>): Promise<Device> {
  const { db, params, body } = call;
  const newPinHash = body.pin && (await hashPin(body.pin, randomUUID()));
  return db.transaction(async tx => {
    const before = await holdDevice(tx, params.id);
    const { name = before.name, locationId = before.locationId } = body;
    const workplace = await readWorkplace(tx);
    if (locationId !== before.locationId) checkPlacement(workplace, { locationId });
    const changes = { name, locationId, pinHash: newPinHash ?? before.pinHash };
    await tx.update('devices').set(changes).where('id', '=', before.id).execute();

    const after = { ...before, ...changes };
    const placeOf = (device: DeviceRow): string | undefined =>
      workplace.locations.get(device.locationId)?.name;
    await recordAudit(tx, call, {
      action: 'kiosk_changed',
      subject: after,
      before: { name: before.name, locationId: placeOf(before) },
      after: { name, locationId: placeOf(after), newPin: newPinHash ? true : null },
    });
    return presentDevice(after);
  });
}

/** Its sign-in stays, since it may still hold punches. Safe to repeat. */
export function unpair(db: CompanyDb, acting: Acting, id: string): Promise<Device> {
  return db.transaction(async tx => {
    const device = await holdDevice(tx, id);
    if (device.unpairedAt !== null) return presentDevice(device);
    await tx.update('devices').set({ unpairedAt: acting.now }).where('id', '=', id).execute();
    await recordAudit(tx, acting, { action: 'kiosk_unpaired', subject: device });
    return presentDevice({ ...device, unpairedAt: acting.now });
  });
}

export async function unpairWithPin(call: Call<typeof leaveKiosk>): Promise<void> {
  const { db, caller, body, now } = call;
  const fits = await limitFailures(call, { kind: 'pin', account: caller.deviceId }, async () => {
    const device = db.selectFrom('devices').select('pinHash').where('id', '=', caller.deviceId);
    return pinKeyFits(found(await device.executeTakeFirst()).pinHash, body.pinKey);
  });
  if (!fits) throw invalidField('pinKey', 'wrong_pin');
  await unpair(db, { caller: { userId: null, name: caller.name }, now }, caller.deviceId);
}
