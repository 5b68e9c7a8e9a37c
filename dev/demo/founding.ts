import { createGroupAssignment } from '@paband/core/api/assignments';
import { acceptInvite, signUp } from '@paband/core/api/auth';
import { createEmployee } from '@paband/core/api/employees';
import { createLocation } from '@paband/core/api/locations';
import { createSchedule } from '@paband/core/api/schedules';
import { addDays, type LocalDate } from '@paband/core/time/dates';
import { pick } from 'es-toolkit';
import type { ApiClient } from '../api-client';
import { TEST_PASSWORD as password } from '../sample-company';
import { badgeOf, pairKiosk } from '../sample-kiosk';
import type { Backstage } from './backstage';
import { CAST, COMPANY, PLACES, ROTATION, SHIFTS, type Character, type Who } from './cast';

export interface Person extends Character {
  id: string;
  /** From 1, in the order hired. */
  serial: number;
  api: ApiClient;
  qrToken: string;
}

export interface Mill {
  admin: ApiClient;
  kiosk: ApiClient;
  people: Record<Who, Person>;
}

async function inTurn<Key extends string, From, To>(
  record: Record<Key, From>,
  make: (value: From, earlier: To[]) => Promise<To>,
): Promise<Record<Key, To>> {
  const made: Record<string, To> = {};
  for (const key in record) made[key] = await make(record[key], Object.values(made));
  return made;
}

async function startRotation(
  { admin, people }: Mill,
  ids: string[],
  from: LocalDate,
): Promise<void> {
  const rotation = ids.flatMap(scheduleId => [
    { scheduleId, days: 6 },
    { scheduleId: null, days: 1 },
  ]);
  for (const [turn, shift] of ROTATION.entries()) {
    const crew = Object.values(people).filter(person => person.rotates && person.shift === shift);
    await admin.call(createGroupAssignment, {
      body: {
        employeeIds: crew.map(({ id }) => id),
        rotation,
        everyDay: true,
        // A day more than a week apart, so that the crews rest on different days.
        from: addDays(from, -8 * turn),
      },
    });
  }
}

/** All that an owner does on the first day. Attendance counts from `trackedFrom`. */
export async function foundMill(stage: Backstage, trackedFrom: LocalDate): Promise<Mill> {
  const signedUp = await stage.api.call(signUp, { body: { ...COMPANY, password } });
  const admin = await stage.lasting(signedUp);
  const locations = await inTurn(PLACES, body => admin.call(createLocation, { body }));
  const schedules = await inTurn(SHIFTS, body => admin.call(createSchedule, { body }));
  const gate = {
    admin,
    owner: signedUp.user,
    location: locations.mill,
    schedule: schedules.morning,
  };

  const people = await inTurn(CAST, async (character, earlier: Person[]): Promise<Person> => {
    const serial = earlier.length + 1;
    const { id, inviteCode } = await admin.call(createEmployee, {
      body: {
        ...pick(character, ['name', 'code', 'phone', 'role', 'fieldWorker']),
        cnic: String(3_520_000_000_000 + serial),
        monthlySalaryPaisa: character.rupees * 100,
        locationId: locations[character.place].id,
        scheduleId: schedules[character.shift].id,
        managerId: earlier.find(({ role }) => role === 'manager')?.id,
        joinedOn: addDays(trackedFrom, 53 * serial - 1500),
        trackedFrom,
      },
    });
    const session = await stage.api.call(acceptInvite, { body: { code: inviteCode, password } });
    const api = await stage.lasting(session);
    return { ...character, id, serial, api, qrToken: await badgeOf(gate, { id }) };
  });

  const mill = { admin, people, kiosk: await stage.lasting(await pairKiosk(gate, 'Mill gate')) };
  await startRotation(
    mill,
    ROTATION.map(shift => schedules[shift].id),
    trackedFrom,
  );
  return mill;
}
