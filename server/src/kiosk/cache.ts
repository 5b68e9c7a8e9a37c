import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Part } from '@paband/core/api/endpoint';
import type { BadgeHolder, getKioskCache } from '@paband/core/api/kiosk';
import { kindsNeeded } from '@paband/core/attendance/verification';
import type { Assignment } from '@paband/core/schedules/model';
import { DAY, localDate, toIso, type Instant } from '@paband/core/time/dates';
import { chunk, groupBy, union } from 'es-toolkit';
import { sql } from 'kysely';
import { companyFacts } from '../company/facts';
import { fromJson } from '../database/columns';
import type { CompanyDb } from '../database/company-db';
import { found } from '../http/problem';
import type { Call } from '../http/route';
import { noteContact } from '../punches/last-contact';
import { enrolledKinds } from '../verification/enrolled-kinds';

/** No stint stays open for longer. */
const RECENT = 2 * DAY;
const HOLDERS_PER_QUERY = 500;

const groupOfEmployee = sql<string>`substr("employees"."id", 1, 2)`;
const groupOfTag = (tag: string): string => tag.slice(0, 2);

/** Whatever changes a holder raises their `version`, so a group's sum never comes back. */
async function currentTags(db: CompanyDb): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('employees')
    .select([groupOfEmployee.as('group'), sql<number>`sum("version" + 1)`.as('changes')])
    .groupBy(groupOfEmployee)
    .execute();
  return new Map(rows.map(({ group, changes }) => [group, `${group}.${changes}`]));
}

async function latestStints(
  db: CompanyDb,
  employeeIds: string[],
  now: Instant,
): Promise<(employeeId: string) => BadgeHolder['punches']> {
  const rows = await db
    .selectFrom('punches')
    .select(['employeeId', 'type', 'at', 'pinnedDay', 'syncState'])
    .where('employeeId', 'in', employeeIds)
    .where('at', '>=', now - RECENT)
    .where(eb => eb('syncState', '<>', 'rejected').or('reason', '=', 'bad_sequence'))
    .execute();
  const rowsOf = groupBy(rows, row => row.employeeId);
  return employeeId => {
    const own = rowsOf[employeeId] ?? [];
    const arrivals = own.filter(({ type, syncState }) => type === 'in' && syncState === 'synced');
    const since = Math.max(0, ...arrivals.map(({ at }) => at));
    return own
      .filter(({ at }) => at >= since)
      .map(({ type, at, pinnedDay }) => ({ type, at, pinnedDay }))
      .sort((a, b) => a.at - b.at);
  };
}

/** The first assignment always stays, since it covers every date that no other does. */
function stillInForce(assignments: Assignment[], now: Instant): Assignment[] {
  const since = localDate(now - 2 * RECENT);
  return assignments
    .filter(({ to }, index) => index === 0 || to === null || to >= since)
    .map(assignment => ({ ...assignment, id: '' }));
}

async function holdersIn(
  db: CompanyDb,
  groups: string[],
  now: Instant,
): Promise<Map<string, BadgeHolder[]>> {
  const holders = new Map(groups.map((group): [string, BadgeHolder[]] => [group, []]));
  if (groups.length === 0) return holders;
  const employees = await db
    .selectFrom('employees')
    .innerJoin('badges', join =>
      join
        .onRef('badges.companyId', '=', 'employees.companyId')
        .onRef('badges.employeeId', '=', 'employees.id'),
    )
    .select([groupOfEmployee.as('group'), 'id', 'tokenHash', 'name', 'verify', 'assignments'])
    .where(groupOfEmployee, 'in', groups)
    .where('deactivatedAt', 'is', null)
    .where('replacedAt', 'is', null)
    .execute();

  for (const some of chunk(employees, HOLDERS_PER_QUERY)) {
    const ids = some.map(({ id }) => id);
    const enrolled = await enrolledKinds(db, ids);
    const punchesOf = await latestStints(db, ids, now);
    for (const { group, id, assignments, ...holder } of some) {
      holders.get(group)?.push({
        ...holder,
        enrolled: kindsNeeded(holder.verify).every(kind => enrolled.get(id)?.includes(kind)),
        assignments: stillInForce(fromJson(assignments), now),
        punches: punchesOf(id),
      });
    }
    await nextTurn();
  }
  return holders;
}

export async function kioskCache(
  call: Call<typeof getKioskCache>,
): Promise<Part<typeof getKioskCache, 'response'>> {
  const { db, caller, body, now } = call;
  await noteContact(call);

  // Tags are read first: a change that slips in after them is then only sent twice.
  const current = await currentTags(db);
  // After a restore from a backup, the kiosk may hold a group that no longer has anyone.
  const tagOf = (group: string): string => current.get(group) ?? `${group}.0`;
  const groups = union([...current.keys()], body.tags.map(groupOfTag));
  const stale = groups.filter(group => !body.tags.includes(tagOf(group)));
  const changed = await holdersIn(db, stale, now);

  const { company, schedules } = await companyFacts(db);
  const device = await db
    .selectFrom('devices')
    .select(['name as deviceName', 'pinHash'])
    .where('id', '=', caller.deviceId)
    .executeTakeFirst();
  return {
    facts: { ...found(device), serverTime: toIso(now), companyName: company.name, schedules },
    groups: [...changed].map(([id, holders]) => ({ id, tag: tagOf(id), holders })),
  };
}
