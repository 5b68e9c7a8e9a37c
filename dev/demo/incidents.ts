import { approveCorrection, requestCorrection } from '@paband/core/api/corrections';
import { createHoliday } from '@paband/core/api/holidays';
import { approveLeave, createLeave } from '@paband/core/api/leaves';
import type { PunchType } from '@paband/core/attendance/vocabulary';
import { addDays, HOUR, localDate, MINUTE, toIso, weekdayOf } from '@paband/core/time/dates';
import type { Instant, LocalDate } from '@paband/core/time/dates';
import { LONGEST_DELAY, type Happening, type Turn } from './attendance';
import type { Mill, Person } from './founding';

function saturdayAfter(date: LocalDate, days: number): LocalDate {
  return addDays(date, days + 6 - weekdayOf(addDays(date, days)));
}

/** Holidays and granted leave, which the roster must know before anyone works it. */
export async function grantDaysOff(
  { admin, people }: Mill,
  firstDay: LocalDate,
  today: LocalDate,
): Promise<void> {
  for (const body of [
    { date: saturdayAfter(firstDay, 14), name: 'Annual maintenance' },
    { date: saturdayAfter(today, 10), name: 'Founding day' },
  ]) {
    await admin.call(createHoliday, { body });
  }
  for (const [person, from, paid, reason] of [
    [people.ayesha, addDays(firstDay, 8), true, 'Fever'],
    [people.asif, addDays(firstDay, 22), false, 'Harvest at the village'],
    [people.usman, addDays(today, -1), true, 'بہن کی شادی'],
  ] as const) {
    const body = { from, to: addDays(from, 2), paid, reason };
    const { id } = await person.api.call(createLeave, { body });
    await people.imran.api.call(approveLeave, { params: { id }, body: {} });
  }
}

/** The punch is never made, and is asked for after the shift. */
function missed(turn: Turn, type: PunchType, reason: string, approver?: Person): Happening {
  const { person, date, punches, startsAt, endsAt } = turn;
  delete punches[type];
  const wholeShift = type === 'in';
  if (wholeShift) delete punches.out;
  const body = {
    date,
    requestedType: type,
    requestedAt: toIso(wholeShift ? startsAt : endsAt),
    until: wholeShift ? toIso(endsAt) : null,
    reason,
  };
  async function happen(): Promise<void> {
    const { id } = await person.api.call(requestCorrection, { body });
    await approver?.api.call(approveCorrection, { params: { id }, body: {} });
  }
  return { at: endsAt + (approver ? LONGEST_DELAY : 2 * HOUR), happen };
}

/** Works the mishaps of an ordinary month into the turns, and gives the requests that follow. */
export function addIncidents({ people }: Mill, turns: Turn[], present: Instant): Happening[] {
  /** 0 is the shift that began last. From 1 they are long over. */
  function turnOf(person: Person, shiftsAgo: number): Turn {
    const begun = turns.filter(turn => turn.person === person && turn.startsAt + HOUR < present);
    return begun.at(-1 - shiftsAgo) as Turn;
  }

  // Whoever tries the demo makes the field worker's next clock-in.
  for (const turn of turns) {
    if (turn.person === people.bilal && turn.endsAt + 2 * HOUR > present) turn.punches = {};
  }
  for (const absence of [
    turnOf(people.nasreen, 0),
    turnOf(people.faisal, 12),
    turnOf(people.danish, 19),
  ]) {
    absence.punches = {};
  }
  for (const late of [turnOf(people.sunil, 0), turnOf(people.saima, 0), turnOf(people.ayesha, 2)]) {
    late.punches.in = late.startsAt + (16 + late.person.serial) * MINUTE;
  }
  const stocktaking = turnOf(people.ayesha, 1);
  Object.assign(stocktaking.punches, {
    break_start: stocktaking.startsAt + 245 * MINUTE,
    break_end: stocktaking.startsAt + 305 * MINUTE,
    out: stocktaking.endsAt + 95 * MINUTE,
  });
  delete turnOf(people.kashif, 2).punches.out;
  turnOf(people.javed, 0).oddity = { faceScore: 0.41 };
  turnOf(people.zainab, 1).oddity = { metresAway: 420 };
  turnOf(people.danish, 1).oddity = { mocked: true };

  const asking = (person: Person, inDays: number, reason: string): Happening => {
    const from = addDays(localDate(present), inDays);
    const body = { from, to: addDays(from, 1), reason };
    return { at: present - inDays * HOUR, happen: () => person.api.call(createLeave, { body }) };
  };
  return [
    missed(turnOf(people.ayesha, 14), 'out', 'I left with the auditors', people.imran),
    missed(turnOf(people.hina, 1), 'out', 'My phone’s battery had died'),
    missed(turnOf(people.rafiq, 2), 'in', 'بیج گھر پر رہ گیا تھا'),
    asking(people.ayesha, 6, 'My cousin’s wedding in Multan'),
    asking(people.ghulam, 9, 'والدہ کا آپریشن ہے'),
  ];
}
