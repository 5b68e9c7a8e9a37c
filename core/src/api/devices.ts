import { object, type InferType } from 'yup';
import { accessCode, pin, text, uuid } from '../input/fields';
import { ADMINS, endpoint } from './endpoint';
import { bool, byId, pageOf, paging, str } from './shapes';

export const deviceShape = object({
  id: str,
  companyId: str,
  name: str,
  locationId: str,
  pairedAt: str,
  lastSeenAt: str,
  active: bool,
});
export type Device = InferType<typeof deviceShape>;

export const startPairing = endpoint({
  method: 'POST',
  path: '/devices',
  summary: 'Get a code that pairs one tablet as a kiosk',
  allow: ADMINS,
  body: object({ locationId: uuid.required(), pin: pin.required() }),
  response: object({ pairingCode: str, expiresAt: str }),
  creates: true,
});

export const pairDevice = endpoint({
  method: 'POST',
  path: '/devices/pair',
  summary: 'Sign a tablet in as a kiosk',
  allow: 'anyone',
  body: object({ code: accessCode.required(), name: text(80).required() }),
  response: object({ accessToken: str, refreshToken: str, device: deviceShape }),
});

export const listDevices = endpoint({
  method: 'GET',
  path: '/devices',
  summary: 'The kiosks: those in use first, then by name',
  allow: ADMINS,
  query: object(paging),
  response: pageOf(deviceShape),
});

export const updateDevice = endpoint({
  method: 'PATCH',
  path: '/devices/:id',
  summary: "Change a kiosk's name, location or Admin PIN",
  allow: ADMINS,
  params: byId,
  body: object({ name: text(80), locationId: uuid, pin }),
  response: deviceShape,
});

export const revokeDevice = endpoint({
  method: 'POST',
  path: '/devices/:id/revoke',
  summary: 'Unpair a kiosk. It can still hand in the punches that it holds',
  allow: ADMINS,
  params: byId,
  response: deviceShape,
});
