import { randomUUID } from 'node:crypto';
import { getRoster } from '@paband/core/api/roster';
import { syncPunches } from '@paband/core/api/sync';
import type { PunchType } from '@paband/core/attendance/vocabulary';
import { spanMinutes } from '@paband/core/schedules/hours';
import { addDays, DAY, instantAt, MINUTE, SECOND, toIso } from '@paband/core/time/dates';
import type { DateRange, Instant, LocalDate } from '@paband/core/time/dates';
import { groupBy } from 'es-toolkit';
import { syncInput, type TestPunch } from '../sample-punches';
import { Dice } from '../simulation/dice';
import type { Backstage } from './backstage';
import { PLACES } from './cast';
import type { Mill, Person } from './founding';
import { portrait } from './portrait';

const DEGREES_PER_METRE = 1 / 111_195;

export const LONGEST_DELAY = 3 * DAY;

export interface Happening {
  at: Instant;
  happen(): Promise<unknown>;
}

/** One rostered shift, as it was worked. */
export interface Turn {
  person: Person;
  date: LocalDate;
  startsAt: Instant;
  endsAt: Instant;
  punches: Partial<Record<PunchType, Instant>>;
  /** What was amiss with its clock-in. */
  oddity?: { faceScore?: number; metresAway?: number; mocked?: boolean };
}

type Tap = Pick<Turn, 'person' | 'oddity'> & { type: string; at: Instant };

function usualPunches(person: Person, startsAt: Instant, endsAt: Instant): Turn['punches'] {
  const dice = new Dice(startsAt + person.serial);
  const minutes = (least: number, most: number): number =>
    least * MINUTE + dice.below((most - least) * 60) * SECOND;
  const oftenLate = person.serial % 5 === 4;
  return {
    in: startsAt + (dice.oneIn(oftenLate ? 4 : 20) ? minutes(12, 45) : minutes(-9, 4)),
    out: endsAt + (dice.oneIn(person.rotates ? 7 : 15) ? minutes(45, 110) : minutes(0, 7)),
  };
}

/** Everyone works what the roster gives them: mostly on time, and now and then longer. */
export async function usualTurns({ admin, people }: Mill, range: DateRange): Promise<Turn[]> {
  const turns: Turn[] = [];
  for (let from = range.from; from <= range.to; from = addDays(from, 7)) {
    const { items } = await admin.call(getRoster, { query: { from } });
    for (const person of Object.values(people)) {
      const days = items.find(row => row.employeeId === person.id)?.days ?? [];
      for (const { date, kind, hours } of days) {
        if (kind !== 'shift' || !hours) continue;
        const startsAt = instantAt(date, hours.start);
        const endsAt = startsAt + spanMinutes(hours) * MINUTE;
        const punches = usualPunches(person, startsAt, endsAt);
        turns.push({ person, date, startsAt, endsAt, punches });
      }
    }
  }
  return turns;
}

async function asSent(tap: Tap, sentAt: Instant, withPhoto: boolean): Promise<TestPunch> {
  const { person, type, at, oddity } = tap;
  const dice = new Dice(at);
  const { lat, lng } = PLACES[person.place];
  const metres = oddity?.metresAway ?? 8 + dice.below(person.fieldWorker ? 9000 : 60);
  const looks = oddity?.faceScore ? -person.serial : person.serial;
  return {
    id: randomUUID(),
    type,
    at: toIso(at),
    ageMs: sentAt - at,
    lat: lat + metres * DEGREES_PER_METRE,
    lng,
    accuracyM: 6 + dice.below(20),
    mocked: oddity?.mocked,
    platform: 'android',
    qrToken: person.place === 'mill' ? person.qrToken : undefined,
    photo: withPhoto && person.checksFace ? await portrait(looks, !!person.woman, at) : undefined,
  };
}

/** Until `facesFrom` each device hands in several days at once, which keeps the seeding short. */
export function deliveries(
  { dials, present }: Backstage,
  { kiosk }: Mill,
  turns: Turn[],
  facesFrom: Instant,
): Happening[] {
  const taps = turns
    .flatMap(({ person, punches, oddity }) =>
      Object.entries(punches).map(([type, at]) => ({
        person,
        type,
        at,
        oddity: type === 'in' ? oddity : undefined,
        device: person.place === 'mill' ? kiosk : person.api,
      })),
    )
    .filter(({ at }) => at <= present)
    .sort((a, b) => a.at - b.at);
  const batches = groupBy(taps, ({ device, at }) =>
    [device.accessToken, at > facesFrom ? at : Math.floor(at / LONGEST_DELAY)].join(),
  );
  return Object.values(batches).map(batch => {
    const { at, device, oddity } = batch.reduce((_earlier, later) => later);
    async function happen(): Promise<unknown> {
      dials.faceScore = oddity?.faceScore ?? 0.86 + new Dice(at).below(13) / 100;
      const punches = await Promise.all(batch.map(tap => asSent(tap, at, at > facesFrom)));
      return device.call(syncPunches, syncInput(punches));
    }
    return { at, happen };
  });
}
