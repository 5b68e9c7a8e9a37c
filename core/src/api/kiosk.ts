import { mixed, object, type InferType } from 'yup';
import { PUNCH_TYPES, VERIFY_MODES } from '../attendance/vocabulary';
import { instant, text, upTo, uuid } from '../input/fields';
import type { Assignment, ShiftSources } from '../schedules/model';
import { correctionShape } from './corrections';
import { endpoint } from './endpoint';
import { bool, choice, int, listOf, str } from './shapes';

const badgeHolderShape = object({
  tokenHash: str,
  name: str,
  verify: choice(VERIFY_MODES),
  /** Everything that `verify` asks for is enrolled. */
  enrolled: bool,
  assignments: mixed<Assignment[]>()
    .defined()
    .meta({ jsonSchema: { type: 'array' } }),
  /** From their last clock-in on, with `at` in milliseconds since 1970. */
  punches: listOf(object({ type: choice(PUNCH_TYPES), at: int, pinnedDay: str.nullable() })),
});
export type BadgeHolder = InferType<typeof badgeHolderShape>;

/** The badges are dealt into up to 256 groups. A group's tag changes whenever its content may have. */
const badgeGroupShape = object({ id: str, tag: str, holders: listOf(badgeHolderShape) });
export type BadgeGroup = InferType<typeof badgeGroupShape>;

const kioskFactsShape = object({
  serverTime: str,
  companyName: str,
  deviceName: str,
  pinHash: str,
  schedules: mixed<ShiftSources['schedules']>()
    .defined()
    .meta({ jsonSchema: { type: 'object' } }),
});
export type KioskFacts = InferType<typeof kioskFactsShape>;

export const getKioskCache = endpoint({
  method: 'POST',
  path: '/kiosk/cache',
  summary: 'What a kiosk needs to work offline, without the groups whose tags it already holds',
  allow: ['kiosk'],
  body: object({ tags: upTo(256, text(40).required()).default([]) }),
  response: object({ facts: kioskFactsShape, groups: listOf(badgeGroupShape) }),
});

export const reportScan = endpoint({
  method: 'POST',
  path: '/kiosk/scans',
  summary:
    'Hand in a scan that made no punch. If its badge is good, it becomes a correction request',
  allow: ['kiosk', 'former_kiosk'],
  body: object({
    id: uuid,
    qrToken: text(200).required(),
    requestedAt: instant.required(),
    reason: text(500).required(),
  }),
  response: correctionShape,
  creates: true,
});

export const leaveKiosk = endpoint({
  method: 'POST',
  path: '/kiosk/leave',
  summary: 'Unpair this kiosk, with the key that the Admin PIN gives',
  allow: ['kiosk', 'former_kiosk'],
  body: object({ pinKey: text(64).required() }),
});
