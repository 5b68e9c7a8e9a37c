import { randomUUID } from 'node:crypto';
import type { pairDevice, startPairing } from '@paband/core/api/devices';
import type { Part } from '@paband/core/api/endpoint';
import { hashPin } from '@paband/core/attendance/kiosk-pin';
import { toIso } from '@paband/core/time/dates';
import { recordAudit, type Acting } from '../audit/record';
import { findCode, issueCode, spendCode } from '../auth/codes';
import { presentDevice } from '../auth/present-account';
import { openSession } from '../auth/sessions';
import { holdCompany } from '../company/locks';
import { refusedField, type Problem } from '../http/problem';
import type { Call } from '../http/route';
import { checkPlacement } from '../people/employee-checks';
import { readWorkplace } from '../people/workplace';
import type { DeviceRow } from './tables';

/** What a pairing code stands for. */
interface Offer extends Pick<DeviceRow, 'locationId' | 'pinHash'> {
  admin: Acting['caller'];
}

function codeRefusal(): Problem {
  return refusedField('code', 'pairing_code_invalid');
}

export async function offerPairing(
  call: Call<typeof startPairing>,
): Promise<Part<typeof startPairing, 'response'>> {
  const { db, caller, body } = call;
  checkPlacement(await readWorkplace(db), body);
  const payload: Offer = {
    locationId: body.locationId,
    pinHash: await hashPin(body.pin, randomUUID()),
    admin: { userId: caller.userId, name: caller.name },
  };
  const { code, expiresAt } = await issueCode(db, call, 'pairing', { payload });
  return { pairingCode: code, expiresAt: toIso(expiresAt) };
}

export async function completePairing(
  call: Call<typeof pairDevice>,
): Promise<Part<typeof pairDevice, 'response'>> {
  const { services, body, now } = call;
  const code = await findCode<Offer>(call, ['pairing'], body.code);
  if (!code) throw codeRefusal();
  const { admin, ...offered } = code.payload;
  const device: DeviceRow = {
    ...offered,
    companyId: code.companyId,
    id: randomUUID(),
    name: body.name,
    pairedAt: now,
    lastSeenAt: now,
    unpairedAt: null,
  };

  return services.database.forCompany(code.companyId).transaction(async tx => {
    await holdCompany(tx);
    const location = (await readWorkplace(tx)).locations.get(device.locationId);
    if (!location || location.archived || !(await spendCode(tx, code))) throw codeRefusal();
    await tx.insert('devices', device).execute();
    await recordAudit(
      tx,
      { caller: admin, now },
      { action: 'kiosk_paired', subject: device, after: { locationId: location.name } },
    );
    const tokens = await openSession(tx, call, { deviceId: device.id });
    return { ...tokens, device: presentDevice(device) };
  });
}
