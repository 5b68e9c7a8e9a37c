import type { Punch } from '@paband/core/api/punches';
import type { TimedPunch } from '@paband/core/attendance/sequence';
import type { WorkCalendar } from '@paband/core/schedules/model';
import { MINUTE, type LocalDate } from '@paband/core/time/dates';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { companyFacts } from '../company/facts';
import type { CompanyDb } from '../database/company-db';
import type { EmployeeRow } from '../people/tables';
import { presentPunch } from '../punches/present-punch';
import type { PunchRow } from '../punches/tables';
import { CALENDAR_COLUMNS, loadCalendars } from '../schedules/calendars';
import { loadCountedPunches } from './counted-punches';

// An open board asks again every few seconds, and little has changed in between. Whatever changes
// someone's day takes their lock, which raises their `version`, so only those people are read
// again, on whichever server made the change.

const EMPLOYEES_PER_QUERY = 500;

/** What a board needs of one employee. None of it depends on the time or on who is looking. */
export interface BoardEntry extends Pick<EmployeeRow, 'id' | 'name' | 'version'> {
  calendar: WorkCalendar;
  counted: TimedPunch[];
  /** Their punches that some page has listed. */
  listed: Punch[];
}

export type BoardEntries = Map<string, BoardEntry>;

const boards = new LRUCache<string, BoardEntries>({
  maxSize: 20_000,
  sizeCalculation: entries => entries.size + 1,
  ttl: MINUTE,
  ttlAutopurge: true,
  noUpdateTTL: true,
});

async function readEntries(db: CompanyDb, date: LocalDate, ids: string[]): Promise<BoardEntry[]> {
  // The versions first: what is read after them can be newer, but never older.
  const employees = await db
    .selectFrom('employees')
    .select([...CALENDAR_COLUMNS, 'name', 'version'])
    .where('id', 'in', ids)
    .execute();
  const range = { from: date, to: date };
  const calendarOf = await loadCalendars(db, await companyFacts(db), range);
  const countedOf = await loadCountedPunches(db, ids, range);
  return employees.map(employee => {
    const { id, name, version } = employee;
    return {
      id,
      name,
      version,
      calendar: calendarOf(employee),
      counted: countedOf(id),
      listed: [],
    };
  });
}

/** Entries that are up to date for `people`. It may hold other people's too. */
export async function boardEntries(
  db: CompanyDb,
  date: LocalDate,
  people: Pick<EmployeeRow, 'id' | 'version'>[],
): Promise<BoardEntries> {
  const key = db.companyId + date;
  const known = boards.get(key) ?? new Map<string, BoardEntry>();
  const changed = people
    .filter(({ id, version }) => known.get(id)?.version !== version)
    .map(({ id }) => id);
  if (changed.length === 0) return known;

  // A copy, so that a request which is under way keeps the entries that it checked.
  const entries = new Map(known);
  for (const ids of chunk(changed, EMPLOYEES_PER_QUERY)) {
    for (const entry of await readEntries(db, date, ids)) entries.set(entry.id, entry);
    await nextTurn();
  }
  boards.set(key, entries);
  return entries;
}

/** These punches in full. Someone who has just left the filter has no entry, and is left out. */
export async function listedPunches(
  db: CompanyDb,
  entries: BoardEntries,
  keys: Pick<PunchRow, 'id' | 'employeeId'>[],
): Promise<Punch[]> {
  const recall = ({ id, employeeId }: (typeof keys)[number]): Punch | undefined =>
    entries.get(employeeId)?.listed.find(punch => punch.id === id);
  const unread = keys.filter(key => !recall(key)).map(({ id }) => id);
  if (unread.length > 0) {
    for (const row of await db
      .selectFrom('punches')
      .selectAll()
      .where('id', 'in', unread)
      .execute()) {
      const entry = entries.get(row.employeeId);
      entry?.listed.push(presentPunch(row, entry.name));
    }
  }
  return keys.map(recall).filter(punch => punch !== undefined);
}
