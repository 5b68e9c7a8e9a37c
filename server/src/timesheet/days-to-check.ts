import { employeeDay, type EmployeeDay } from '@paband/core/api/day-figures';
import type { confirmDay, listDaysToCheck } from '@paband/core/api/review';
import type { Page } from '@paband/core/api/shapes';
import { isDateLocked, periodHolding } from '@paband/core/payroll/periods';
import { addDays, localDate, type DateRange, type LocalDate } from '@paband/core/time/dates';
import { orderBy } from 'es-toolkit';
import { recordAudit } from '../audit/record';
import { assertUnlocked, companyFacts, type CompanyFacts } from '../company/facts';
import type { CompanyDb } from '../database/company-db';
import { slicePage } from '../database/paging';
import { Problem } from '../http/problem';
import type { Call } from '../http/route';
import { CALENDAR_COLUMNS } from '../schedules/calendars';
import { saveConfirmation } from './confirmations';
import { decideOn } from './deciding';
import { loadDays, loadDaysOf } from './load-days';
import { assertFilterInReach, byName, peopleInReach } from './people-in-reach';

const DAYS_SEARCHED = 365;
const FIRST_PART_DAYS = 5;

/** Every check needs a punch that counts, on its own day or the next. */
async function firstDayWorthChecking(db: CompanyDb, from: LocalDate): Promise<LocalDate | null> {
  const first = await db
    .selectFrom('punches')
    .select('workDay')
    .where('workDay', '>=', from)
    .where('syncState', '=', 'synced')
    .orderBy('workDay')
    .limit(1)
    .executeTakeFirst();
  if (!first) return null;
  return first.workDay === from ? from : addDays(first.workDay, -1);
}

/** The range's open dates, newest first, in parts that grow: a large firm fills a page in days. */
function* openParts({ rule, finalized }: CompanyFacts, range: DateRange): Generator<DateRange> {
  let { to } = range;
  for (let days = FIRST_PART_DAYS; to >= range.from; days = Math.min(2 * days, DAYS_SEARCHED)) {
    const period = periodHolding(to, rule.cutoffDay, finalized);
    const from = [period.from, range.from, addDays(to, 1 - days)].sort().at(-1)!;
    if (!isDateLocked(to, finalized)) yield { from, to };
    to = addDays(from, -1);
  }
}

export async function pageOfDaysToCheck(
  call: Call<typeof listDaysToCheck>,
): Promise<Page<EmployeeDay>> {
  const { db, query, now } = call;
  await assertFilterInReach(call);
  const employees = await byName(peopleInReach(call, 'decide'))
    .select([...CALENDAR_COLUMNS, 'name'])
    .execute();
  const facts = await companyFacts(db);
  // Tomorrow's shift can claim a punch made tonight.
  const tomorrow = addDays(localDate(now), 1);
  const to = query.to && query.to < tomorrow ? query.to : tomorrow;
  const yearBefore = addDays(to, -DAYS_SEARCHED);
  const from = await firstDayWorthChecking(
    db,
    query.from && query.from > yearBefore ? query.from : yearBefore,
  );

  let toCheck: EmployeeDay[] = [];
  for (const part of from ? openParts(facts, { from, to }) : []) {
    for await (const page of loadDays({ db, facts, now }, employees, part)) {
      for (const { employee, unconfirmed } of page) {
        toCheck.push(...unconfirmed.map(day => employeeDay(employee, day)));
      }
    }
    toCheck = orderBy(toCheck, ['date'], ['desc']);
    if (slicePage(toCheck, query).nextCursor) break;
  }
  return slicePage(toCheck, query);
}

export function confirm(call: Call<typeof confirmDay>): Promise<void> {
  const { employeeId, date } = call.body;
  return decideOn(call, employeeId, async ({ tx, employee, facts }) => {
    assertUnlocked(facts, date);
    const reading = { db: tx, facts, now: call.now };
    const [day] = (await loadDaysOf(reading, employee, { from: date, to: date })).unconfirmed;
    if (!day) throw new Problem(409, 'nothing_to_confirm');
    await saveConfirmation(tx, employeeId, day);
    const { workedMin, lateMin, otMin } = day;
    await recordAudit(tx, call, {
      action: 'day_confirmed',
      subject: employee,
      after: { date, workedMin, lateMin, otMin },
    });
  });
}
