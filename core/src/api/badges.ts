import { object } from 'yup';
import { uuid, uuids } from '../input/fields';
import { ADMINS, endpoint } from './endpoint';
import { byId, str } from './shapes';

export const issueBadge = endpoint({
  method: 'POST',
  path: '/employees/:id/badge',
  summary: 'A new badge. The last one stops working',
  allow: ADMINS,
  params: byId,
  response: object({ qrToken: str }),
  creates: true,
});

export const printBadges = endpoint({
  method: 'POST',
  path: '/badges/sheet',
  summary: 'Badges to print: of all active employees, unless narrowed. Whoever has none gets one',
  allow: ADMINS,
  body: object({ employeeIds: uuids.optional(), locationId: uuid.nullable() }),
  download: ['application/pdf'],
});
