import { mixed, object, type InferType } from 'yup';
import { BIOMETRIC_KINDS, VERIFY_MODES } from '../attendance/vocabulary';
import type { WorkCalendar } from '../schedules/model';
import { correctionShape } from './corrections';
import { endpoint, PEOPLE } from './endpoint';
import { locationShape } from './locations';
import { punchShape } from './punches';
import { bool, choice, listOf, rangeShape, str } from './shapes';

const clockFactsShape = object({
  serverTime: str,
  employee: object({
    id: str,
    name: str,
    fieldWorker: bool,
    verify: choice(VERIFY_MODES),
    enrolled: listOf(choice(BIOMETRIC_KINDS)),
  }),
  location: locationShape,
  mapEnabled: bool,
  browserPunches: bool,
  calendar: mixed<WorkCalendar>()
    .defined()
    .meta({ jsonSchema: { type: 'object' } }),
  /** The pay period that holds today. */
  period: rangeShape,
  lockedRanges: listOf(rangeShape),
  /** Both go back to the period's start, and at least a week. */
  punches: listOf(punchShape),
  corrections: listOf(correctionShape),
});
export type ClockFacts = InferType<typeof clockFactsShape>;

export const getClockFacts = endpoint({
  method: 'GET',
  path: '/me/clock',
  summary: "All that the caller's phone needs to work without signal",
  allow: PEOPLE,
  response: clockFactsShape,
});
