import { object, type InferType } from 'yup';
import { accessCode, pin, text, uuid } from '../input/fields';
import { ADMINS, endpoint } from './endpoint';
import { bool, str } from './shapes';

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
